import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, step } from './run.mjs';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

const OUTPUT = join(ROOT, 'server/dist/web');
const STAMP = join(ROOT, 'server/dist/web.stamp');
const SOURCE_FOLDERS = ['mobile/src', 'contract/src'];
const SOURCE_FILES = [
  'package-lock.json',
  'mobile/index.ts',
  'mobile/app.config.ts',
  'mobile/babel.config.js',
  'mobile/metro.config.js',
];

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

function sourceDigest() {
  const hash = createHash('sha256');
  const files = [
    ...SOURCE_FOLDERS.flatMap((folder) => filesIn(join(ROOT, folder))),
    ...SOURCE_FILES.map((file) => join(ROOT, file)),
  ];
  for (const file of files.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the app for the browser, unless the last export was made from the same source. */
export function buildWeb() {
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sourceDigest()) return;
  step(
    'Building the web app (about a minute)',
    'npx expo export --platform web --output-dir ../server/dist/web',
    { cwd: join(ROOT, 'mobile'), env: { ...EXPO_ENV, PORTAL_WEB_BASE: '/app' } },
  );
  for (const file of filesIn(OUTPUT).filter((name) => /\.(m?js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  writeFileSync(STAMP, sourceDigest());
}
