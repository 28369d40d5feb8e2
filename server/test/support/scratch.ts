import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { universityAt } from './client';
import { spawnServer } from './process';
import { createStorage } from './storage';

// Each of these lasts until the test that asked for it ends.

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'portal-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function scratchStorage() {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  return storage;
}

/** The built server as a process of its own, with the test client's tools. */
export async function scratchServer({ dataDir, env }, args = []) {
  const server = await spawnServer(['--data', dataDir, ...args], { env });
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, ...universityAt(server.url) };
}
