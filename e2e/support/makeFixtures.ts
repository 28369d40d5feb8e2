import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { browserPath } from '../../scripts/browser.mjs';
import { ok, universityAt } from '../../server/test/support/client';
import { runPortal, spawnServer } from '../../server/test/support/process';
import * as releases from '../../server/test/support/releases';
import { cutOffApi, DEMO_STUDENT, signIn } from './fixtures';

const SCREENS = ['/subjects', '/assignments', '/attendance', '/grades', '/payments', '/chat'];
const READS = [
  '/me',
  '/timetable',
  '/attendance',
  '/subjects',
  '/grades',
  '/assignments',
  '/invoices',
  '/chat/threads',
];

/** Copies of several screens, a message in the outbox, and a draft. */
async function usePhone(uni) {
  const browser = await chromium.launch({ executablePath: browserPath() });
  const page = await browser.newPage({ locale: 'en-GB', viewport: { width: 390, height: 844 } });
  await page.clock.install({ time: releases.STORED_AT });
  await signIn(page, uni, DEMO_STUDENT);
  for (const route of SCREENS)
    await page.goto(`${uni.url}/app${route}`, { waitUntil: 'networkidle' });
  await page.getByTestId('thread-row').first().click();
  await page.getByTestId('message').first().waitFor();

  await cutOffApi(page);
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.reload();
  await page.getByTestId('message-input').fill(releases.UNSENT_MESSAGE);
  await page.getByTestId('send-message').click();
  await page.getByTestId('message').filter({ hasText: releases.UNSENT_MESSAGE }).waitFor();
  await page.getByTestId('message-input').fill(releases.DRAFT_MESSAGE);
  await page.waitForFunction(
    (text) => JSON.stringify(localStorage).includes(text),
    releases.DRAFT_MESSAGE,
  );
  const phone = {
    threadPath: new URL(page.url()).pathname,
    storage: await page.evaluate(() => ({ ...localStorage })),
  };
  await browser.close();
  return phone;
}

async function readApi(uni) {
  const student = await uni.signIn(DEMO_STUDENT.studentNo, DEMO_STUDENT.password);
  const replies = READS.map(async (path) => [path, await ok(student.get(path))]);
  return Object.fromEntries(await Promise.all(replies));
}

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const folder = mkdtempSync(join(tmpdir(), 'portal-fixtures-'));
const data = ['--data', join(folder, 'data')];
const server = await spawnServer(['--demo', '--now', releases.STORED_AT, ...data]);
try {
  const uni = universityAt(server.url);
  const documents = { phone: await usePhone(uni), replies: await readApi(uni) };
  await server.stop();
  const { code, output } = await runPortal(['backup', join(folder, 'backup'), ...data]);
  if (code !== 0) throw new Error(output);
  console.log(`Wrote ${releases.saveRelease(version, folder, documents)}`);
} finally {
  await server.stop();
  rmSync(folder, { recursive: true, force: true });
}
