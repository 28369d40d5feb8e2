import { fsyncSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded } from '../../src/platform/database/embedded';
import { createLog } from '../../src/platform/log';
import { runPortal } from '../support/process';
import { scratchServer, scratchStorage } from '../support/scratch';
import { POSTGRES_URL } from '../support/storage';

vi.mock('node:fs', async (importOriginal) => {
  const real = await importOriginal();
  return { ...real, fsyncSync: vi.fn(real.fsyncSync) };
});

describe.skipIf(POSTGRES_URL)('the embedded database', () => {
  test('asks the disk to keep each commit before it returns', async () => {
    const { dataDir } = await scratchStorage();
    const { db, close } = await openEmbedded(join(dataDir, 'db'), createLog('error'));
    onTestFinished(close);
    for (const name of ['a', 'b', 'c']) {
      fsyncSync.mockClear();
      await db.execute(sql`insert into facts values (${name}, '')`);
      expect(fsyncSync).toHaveBeenCalled();
    }
  });

  test('is refused to a second server, even while the first is paused', async () => {
    const storage = await scratchStorage();
    const first = await scratchServer(storage);
    const second = () => runPortal(['serve', '--port', '0', '--data', storage.dataDir]);
    const refusal = { code: 1, output: expect.stringContaining('Another server is using') };
    expect(await second()).toMatchObject(refusal);

    // Only Linux shows that a silent holder still lives.
    if (process.platform !== 'linux') return;
    process.kill(first.pid, 'SIGSTOP');
    utimesSync(join(storage.dataDir, 'db.lock'), 0, 0);
    expect(await second()).toMatchObject(refusal);
  });
});
