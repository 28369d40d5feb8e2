import { cutOffApi, DEMO_STUDENT, expect, signIn, test } from './support/fixtures';

const SHOWN_AT = {
  '/subjects': /^subject-/,
  '/grades': 'overall-gpa',
  '/exams': /^exam-row-/,
  '/payments': 'balance',
};

test('after one sign-in, the main lists show offline without having been opened', async ({
  page,
  uni,
}) => {
  await signIn(page, uni, DEMO_STUDENT);
  const storedCopies = () =>
    page.evaluate(() => Object.keys(localStorage).map((key) => key.split('/copy/')[1]));
  await expect
    .poll(storedCopies)
    .toEqual(expect.arrayContaining(['subjects', 'grades', 'exams', 'invoices', 'attendance']));
  await cutOffApi(page);
  for (const [route, testId] of Object.entries(SHOWN_AT)) {
    await page.goto(`${uni.url}/app${route}`);
    await expect(page.getByTestId(testId).first()).toBeVisible();
    await expect(page.getByTestId('offline-banner').last()).toContainText('Last updated');
  }
});
