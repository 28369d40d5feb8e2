import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { universityAt } from '../server/test/support/client';
import { spawnServer } from '../server/test/support/process';
import * as releases from '../server/test/support/releases';
import { cutOffApi, DEMO_STUDENT, expect, ok, test } from './support/fixtures';

async function expectPhoneWhole(page, uni, { storage, threadPath }) {
  await page.clock.install({ time: releases.OPENED_AT });
  await page.goto(`${uni.url}/health`);
  await page.evaluate((stored) => void Object.assign(localStorage, stored), storage);
  const reconnect = await cutOffApi(page);
  await page.routeWebSocket(/./, (socket) => socket.close());

  await page.goto(`${uni.url}/app/`);
  await expect(page.getByTestId('now-card')).toBeVisible();
  await page.getByTestId('tab-assignments').click();
  await expect(page.getByTestId('assignment-row').first()).toBeVisible();
  await page.goto(`${uni.url}${threadPath}`);
  await expect(page.getByTestId('message-input')).toHaveValue(releases.DRAFT_MESSAGE);
  await expect(page.getByText(releases.UNSENT_MESSAGE)).toBeVisible();

  await reconnect();
  await page.reload();
  const student = await uni.signIn(DEMO_STUDENT.studentNo, DEMO_STUDENT.password);
  const previews = async () =>
    (await ok(student.get('/chat/threads'))).threads.map(({ preview }) => preview);
  await expect.poll(previews).toContain(releases.UNSENT_MESSAGE);
}

for (const release of releases.RELEASES) {
  test(`a phone from release ${release} keeps its session, copies, draft and outbox`, async ({
    page,
  }) => {
    const folder = mkdtempSync(join(tmpdir(), 'portal-e2e-'));
    const { dataDir } = releases.unpackServer(release, folder);
    const server = await spawnServer(['--demo', '--now', releases.OPENED_AT, '--data', dataDir]);
    try {
      await expectPhoneWhole(
        page,
        universityAt(server.url),
        releases.readFixture(release, 'phone'),
      );
    } finally {
      await server.stop();
      rmSync(folder, { recursive: true, force: true });
    }
  });
}
