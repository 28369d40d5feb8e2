import QRCode from 'qrcode';
import { idCodeAt } from '../contract/src/idCode';
import {
  cutOffApi,
  DEMO_STUDENT,
  expect,
  expectAccessible,
  ok,
  PASSWORD,
  signIn,
  test,
} from './support/fixtures';

/** The dark modules of the QR code on the page, row by row. */
const drawnModules = (page, size) =>
  page
    .getByTestId('id-code')
    .locator('path')
    .evaluate((path, size) => {
      const cell = Number(path.getAttribute('stroke-width'));
      const centre = (index) => (index + 0.5) * cell;
      const isDark = (_, at) =>
        Number(
          path.isPointInStroke(new DOMPoint(centre(at % size), centre(Math.floor(at / size)))),
        );
      return Array.from({ length: size * size }, isDark).join('');
    }, size);

async function shows(page, code) {
  const { modules } = QRCode.create(code, { errorCorrectionLevel: 'M' });
  return (await drawnModules(page, modules.size)) === modules.data.join('');
}

test('a card never opened shows offline, with a code that the office accepts and that changes', async ({
  page,
  uni,
}) => {
  await page.clock.install();
  const fetched = page.waitForResponse(`${uni.url}/student-id`);
  await signIn(page, uni, DEMO_STUDENT);
  const card = await (await fetched).json();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('/student-id')),
  );
  await cutOffApi(page);
  await page.goto(`${uni.url}/app/student-id`);

  await expect(page.getByTestId('id-card')).toContainText('Madina Yoʻldosheva');
  await expect(page.getByTestId('id-card')).toContainText('BTM-201');
  await expect(page.getByTestId('id-photo').locator('img')).toHaveJSProperty('naturalWidth', 270);
  await expect(async () => {
    const code = idCodeAt(card, await uni.now());
    expect(await shows(page, code)).toBe(true);
    const holder = await ok(uni.office.post('/office/student-id/verify', { code }));
    expect(holder.studentNo).toBe(DEMO_STUDENT.studentNo);
  }).toPass();
  await expectAccessible(page);

  await page.clock.fastForward(60_000);
  await expect.poll(async () => shows(page, idCodeAt(card, (await uni.now()) + 60_000))).toBe(true);
});

test('a link opened while the app is locked shows nothing until the password is given', async ({
  page,
  uni,
}) => {
  const student = await uni.addStudent();
  await signIn(page, uni, student, '/settings');
  await page.getByTestId('lock-true').click();
  await expect(page.getByTestId('lock-true')).toBeChecked();

  await page.goto(`${uni.url}/app/student-id`);
  const password = page.getByTestId('lock-password-input');
  await password.fill('not-the-password');
  await password.press('Enter');
  await expect(page.getByText('Wrong password')).toBeVisible();
  await expect(page.getByTestId('id-card')).toBeAttached();
  expect(await page.locator('body').innerText()).not.toContain(student.fullName);
  await expect(page.getByRole('button')).toHaveCount(2);
  await expectAccessible(page);

  await password.fill(PASSWORD);
  await page.getByTestId('lock-password-button').click();
  await expect(page.getByTestId('id-card')).toContainText(student.fullName);
  await expect(page.getByTestId('id-card')).toBeVisible();
});
