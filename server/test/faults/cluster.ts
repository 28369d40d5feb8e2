import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../support/scratch';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Where Debian keeps PostgreSQL's server programs, if they are installed. */
export const POSTGRES_PROGRAMS = (existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
  .map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
  .findLast((folder) => existsSync(join(folder, 'initdb')));

/** A PostgreSQL of the test's own, which it may stop. It listens only inside its folder. */
export async function privateCluster() {
  const folder = scratchFolder();
  const options = { cwd: folder };
  if (process.getuid() === 0) {
    // PostgreSQL refuses to run as root.
    const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
    Object.assign(options, { uid: idOf('-u'), gid: idOf('-g') });
    chownSync(folder, options.uid, options.gid);
  }
  const run = (program, ...args) =>
    promisify(execFile)(join(POSTGRES_PROGRAMS, program), ['-D', 'data', ...args], options);
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', `-h '' -p 5432 -k ${folder}`);
  const stop = (mode) => run('pg_ctl', 'stop', '-m', mode);

  await run('initdb', '-U', 'portal', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  onTestFinished(() => stop('immediate').catch(() => {}));
  return { url: `postgres://portal@localhost:5432/postgres?host=${folder}`, start, stop };
}
