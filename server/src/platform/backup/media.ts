import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { chunks } from '../database/queries';

const COPIES_AT_ONCE = 16;

const sizeOf = (path: string) => statSync(path, { throwIfNoEntry: false })?.size;

async function filesUnder(root: string): Promise<string[]> {
  if (!existsSync(root)) return [];
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(root, join(entry.parentPath, entry.name)));
}

export async function measureMedia(root: string): Promise<{ files: number; bytes: number }> {
  const files = await filesUnder(root);
  const bytes = files.reduce((sum, file) => sum + (sizeOf(join(root, file)) ?? 0), 0);
  return { files: files.length, bytes };
}

export async function copyFile(source: string, target: string): Promise<void> {
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  await pipeline(createReadStream(source), createWriteStream(target, { mode: 0o600, flush: true }));
}

/** Copies the files that the target lacks or has only the start of. A stored file never changes. */
export async function copyMedia(from: string, to: string): Promise<void> {
  async function copyOne(file: string) {
    const [source, target] = [join(from, file), join(to, file)];
    if ((sizeOf(source) ?? -1) <= (sizeOf(target) ?? -1)) return;
    await copyFile(source, target).catch((error: unknown) => {
      // A running server may have cleaned the file up meanwhile.
      if (existsSync(source)) throw error;
    });
  }
  for (const files of chunks(await filesUnder(from), COPIES_AT_ONCE)) {
    await Promise.all(files.map(copyOne));
  }
}
