import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, step } from './run.mjs';
import { subsetIcons } from './subsetIcons.mjs';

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

export async function exportWeb(output, env = {}) {
  const PORTAL_ICON_SUBSET = await subsetIcons(filesIn(join(ROOT, 'mobile/src')));
  step(
    'Building the web app (a minute or two)',
    `npx expo export --platform web --output-dir "${output}"`,
    {
      cwd: join(ROOT, 'mobile'),
      env: { ...EXPO_ENV, PORTAL_WEB_BASE: '/app', PORTAL_ICON_SUBSET, ...env },
    },
  );
  for (const file of filesIn(output).filter((name) => /\.(m?js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

/** Exports the app for the server to serve, unless the last export was of the same source. */
export async function buildWeb() {
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sourceDigest()) return;
  await exportWeb(OUTPUT);
  writeFileSync(STAMP, sourceDigest());
}
