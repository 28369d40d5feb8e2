import { readFile, readlink, rm, unlink, writeFile } from 'node:fs/promises';
import lockfile from 'proper-lockfile';
import { SECOND } from '@portal/contract/time';

export class FolderInUse extends Error {
  constructor(folder: string, cause?: unknown) {
    super(`Another server is using the database in ${folder}.`, { cause });
  }
}

const readText = (path: string) => readFile(path, 'utf8').catch(() => '');

/** The start time tells a process from a later one with its id. Empty once it has ended. */
async function startTimeOf(pid: number | string): Promise<string> {
  const [state, ...fields] = (await readText(`/proc/${pid}/stat`)).split(') ').pop()!.split(' ');
  return state === 'Z' ? '' : (fields[18] ?? '');
}

/** Process ids mean the same wherever this is the same. Only Linux tells; elsewhere it is empty. */
async function processSpace(): Promise<string> {
  const boot = (await readText('/proc/sys/kernel/random/boot_id')).trim();
  return boot && `${boot}/${await readlink('/proc/self/ns/pid').catch(() => process.pid)}`;
}

/**
 * Two processes on one folder would silently lose data. A holder that this process can see keeps
 * the lock while it lives, even if paused, and not a moment longer. Any other holder's lock goes
 * stale ten seconds after it was last renewed.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const [lockfilePath, holderFile] = [`${folder}.lock`, `${folder}.holder`];
  const space = await processSpace();
  const [holderSpace, pid = '', startTime] = (await readText(holderFile)).split(' ');
  if (space && holderSpace === space) {
    if ((await startTimeOf(pid)) === startTime) throw new FolderInUse(folder);
    // Of servers that start together, only the one that removes the note may break the lock.
    await unlink(holderFile).then(
      () => rm(lockfilePath, { recursive: true, force: true }),
      () => {},
    );
  }

  const retries = { retries: 24, factor: 1, minTimeout: SECOND / 2 };
  const unlock = await lockfile
    .lock(folder, { lockfilePath, stale: 10 * SECOND, update: SECOND, retries })
    .catch((cause: unknown) => Promise.reject(new FolderInUse(folder, cause)));
  await writeFile(holderFile, `${space} ${process.pid} ${await startTimeOf(process.pid)}`);
  return async () => {
    await rm(holderFile, { force: true });
    await unlock();
  };
}
