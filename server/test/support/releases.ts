import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';

/**
 * What each release stored, in a folder named by its version: a demo's data folder and its backup,
 * some of the API's replies about them, and the storage of a phone. `npm run fixtures` makes one.
 */
const FOLDER = fileURLToPath(new URL('../../../fixtures', import.meta.url));
const ARCHIVE = 'server.tar.br';

export const RELEASES = existsSync(FOLDER) ? readdirSync(FOLDER) : [];

/** When the fixtures were stored, and a little later, when tests open them. */
export const STORED_AT = '2027-02-09T10:30:00+05:00';
export const OPENED_AT = '2027-02-09T10:40:00+05:00';
export const UNSENT_MESSAGE = 'Written with no connection';
export const DRAFT_MESSAGE = 'Half a thought';

export const readFixture = (release, name) =>
  JSON.parse(readFileSync(join(FOLDER, release, `${name}.json`), 'utf8'));

/** Returns the data folder and the backup. */
export function unpackServer(release, folder) {
  const input = brotliDecompressSync(readFileSync(join(FOLDER, release, ARCHIVE)));
  execFileSync('tar', ['-xf', '-'], { cwd: folder, input });
  return { dataDir: join(folder, 'data'), backup: join(folder, 'backup') };
}

/** `folder` holds `data` and `backup`; each of `documents` becomes a JSON file. */
export function saveRelease(release, folder, documents) {
  const target = join(FOLDER, release);
  mkdirSync(target, { recursive: true });
  const tar = execFileSync('tar', ['-cf', '-', 'data', 'backup'], { cwd: folder, maxBuffer: 1e9 });
  // The wide window finds the database's own near-identical templates.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  writeFileSync(join(target, ARCHIVE), brotliCompressSync(tar, { params }));
  for (const [name, value] of Object.entries(documents)) {
    writeFileSync(join(target, `${name}.json`), `${JSON.stringify(value)}\n`);
  }
  return target;
}
