import { describe, expect, test } from 'vitest';
import { DEMO_PASSWORD, DEMO_STUDENT } from '../../src/demo/university';
import { ok } from '../support/client';
import { runPortal } from '../support/process';
import { OPENED_AT, readFixture, RELEASES, unpackServer } from '../support/releases';
import { scratchFolder, scratchServer, scratchStorage } from '../support/scratch';

describe.each(RELEASES)('what release %s stored', (release) => {
  async function expectWhole(storage) {
    const uni = await scratchServer(storage, ['--demo', '--now', OPENED_AT]);
    const student = await uni.signIn(DEMO_STUDENT.studentNo, DEMO_PASSWORD);
    for (const [path, reply] of Object.entries(readFixture(release, 'replies'))) {
      expect(await ok(student.get(path)), path).toMatchObject(reply);
    }
    expect((await student.get(student.photoUrl)).status).toBe(200);
  }

  test('opens as a data folder', () => expectWhole(unpackServer(release, scratchFolder())));

  test('restores from its backup', async () => {
    const { backup } = unpackServer(release, scratchFolder());
    // A new folder, since the one that comes with the storage has today's tables already.
    const [dataDir, { env }] = [scratchFolder(), await scratchStorage()];
    const restored = await runPortal(['restore', backup, '--data', dataDir], { env });
    expect(restored).toMatchObject({ code: 0 });
    await expectWhole({ dataDir, env });
  });
});
