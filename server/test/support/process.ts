import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { OFFICE_KEY } from './client';

const PORTAL_BIN = fileURLToPath(new URL('../../dist/bin/portal.js', import.meta.url));

const launch = (args, { env, cwd }, stdio) =>
  spawn(process.execPath, [PORTAL_BIN, ...args], {
    cwd,
    stdio,
    env: { ...process.env, DATABASE_URL: '', PORTAL_OFFICE_KEY: OFFICE_KEY, ...env },
  });

/** Runs the built `portal serve` on a free port, and resolves once it listens. */
export async function spawnServer(args, options = {}) {
  const child = launch(['serve', '--port', '0', ...args], options, ['ignore', 'pipe', 'inherit']);
  const exited = once(child, 'exit');
  const stop = (signal = 'SIGTERM') => (child.kill(signal), exited);
  for await (const line of createInterface(child.stdout)) {
    const url = /^Listening on (\S+)/.exec(line)?.[1];
    if (url) return { url, pid: child.pid, stop };
  }
  throw new Error('The server stopped before it listened.');
}

/** Runs any other `portal` command to its end. */
export async function runPortal(args, options = {}) {
  const child = launch(args, options, 'pipe');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const [code] = await once(child, 'close');
  return { code, output };
}
