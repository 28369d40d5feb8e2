import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { digest } from './secrets';

async function syncFolder(path: string) {
  // Windows cannot sync a folder, and does not need to.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Files by id in the media folder, which several servers may share. */
export class FileStore {
  constructor(readonly root: string) {}

  /** In hex, so that two ids which differ only in case stay apart on any file system. */
  relativePathOf(id: string): string {
    const name = Buffer.from(digest(id), 'base64url').toString('hex', 0, 16);
    return join(name.slice(0, 2), name);
  }

  pathOf(id: string): string {
    return join(this.root, this.relativePathOf(id));
  }

  /** Resolves with the size once the bytes are on the disk. A failed write leaves nothing. */
  async write(id: string, content: Readable): Promise<number> {
    const path = this.pathOf(id);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    const target = createWriteStream(path, { flush: true, mode: 0o600 });
    try {
      await pipeline(content, target);
      await syncFolder(dirname(path));
    } catch (error) {
      await this.remove(id);
      throw error;
    }
    return target.bytesWritten;
  }

  async remove(id: string): Promise<void> {
    await rm(this.pathOf(id), { force: true });
  }
}
