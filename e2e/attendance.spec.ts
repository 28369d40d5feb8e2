import { daily, decide, PDF, studentWith } from '../server/test/attendance/support';
import {
  cutOffApi,
  DEMO_STUDENT,
  expect,
  expectAccessible,
  ok,
  signIn,
  test,
} from './support/fixtures';

const excusesOf = async (uni, { studentNo }) =>
  (await ok(uni.office.get(`/office/excuses?studentNo=${studentNo}`))).excuses;

test('an absence is explained offline, sent once, accepted, and leaves the total', async ({
  page,
  uni,
}) => {
  const student = await studentWith(uni, daily(2), { hours: { Algebra: 16 } });
  await ok(student.importMarks(daily(2).slice(0, 1), { status: 'present' }));
  await signIn(page, uni, student, '/attendance');
  const summary = page.getByTestId('attendance-summary');
  await expect(summary).toContainText('0 h unexcused');
  await ok(student.register(student.lessons[1], { status: 'absent' }));
  await expect(summary).toContainText('2 h unexcused');
  await expect(page.getByText('One more missed lesson bars you from the final.')).toBeVisible();

  const reconnect = await cutOffApi(page);
  await page.getByTestId('attendance-subject').click();
  const row = page.getByTestId('attendance-row').filter({ hasText: '8 February' });
  await expect(row).toContainText('No reason given');
  await page.getByTestId('explain-button').click();
  await page.getByTestId('category-illness').click();
  await page.getByTestId('send-excuse-button').click();
  await expect(page.getByText('Say what happened, or attach a document.')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('attach-document').click();
  const name = 'Справка oʻquv.pdf';
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(PDF) });
  await expect(page.getByTestId('file-row')).toContainText(name);
  await page.getByTestId('send-excuse-button').click();
  await expect(row).toContainText('Not sent yet');
  await page.reload();
  await expect(row).toContainText('Not sent yet');
  await expect(page.getByTestId('offline-banner').filter({ visible: true })).toBeVisible();

  // The first reply is lost on its way back, so the app has to send the excuse again.
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(`${uni.url}/excuses`, loseReply, { times: 1 });
  await reconnect();
  await page.reload();
  await expect(row).toContainText('Waiting', { timeout: 30_000 });
  const excuses = await excusesOf(uni, student);
  expect(excuses).toMatchObject([{ category: 'illness', files: [{ name }] }]);
  expect(String(await ok(uni.office.get(`/office${excuses[0].files[0].url}`)))).toBe(PDF);

  await decide(uni, excuses[0], 'accepted', 'Get well');
  await expect(row).toContainText('Excused');
  await page.goto(`${uni.url}/app/attendance`);
  await expect(summary).toContainText(/0 h unexcused.*2 h excused/);
  await page.getByTestId('excuses-link').click();
  await expect(page.getByTestId('excuse-card')).toContainText(/Accepted.*Get well/);
});

test('an absence is explained from its lesson in the timetable', async ({ page, uni }) => {
  const student = await studentWith(uni, daily(1));
  await ok(student.importMarks(daily(1)));
  const lessonId = student.lessons[0].id;
  await signIn(page, uni, student, `/?lesson=${lessonId}`);
  await page.getByTestId('explain-lesson').click();
  await page.getByTestId('category-illness').click();
  await page.getByTestId('excuse-text').fill('Isitma');
  await page.getByTestId('send-excuse-button').click();
  await expect(page.getByTestId('today-screen')).toBeVisible();
  await expect.poll(() => excusesOf(uni, student)).toMatchObject([{ lessonId, text: 'Isitma' }]);
});

test('days are picked on a calendar, and a rejection shows its comment', async ({ page, uni }) => {
  const student = await studentWith(uni, daily(4));
  await ok(student.importMarks(daily(4)));
  await signIn(page, uni, student, '/attendance');
  await expect(page.getByText('the office has not entered this subject’s hours')).toBeVisible();
  await page.getByTestId('new-excuse-button').click();
  await page.getByTestId('range-day-2027-02-08').click();
  await page.getByTestId('range-day-2027-02-06').click();
  await expect(page.getByTestId('range-summary')).toContainText('8 February · 3 absences');
  await page.getByTestId('category-family').click();
  await page.getByTestId('excuse-text').fill('Akamning toʻyi');
  await expectAccessible(page);
  await page.getByTestId('send-excuse-button').click();

  const card = page.getByTestId('excuse-card');
  await expect(card.filter({ hasText: 'Waiting' })).toBeVisible();
  const [excuse] = await excusesOf(uni, student);
  expect(excuse).toMatchObject({ from: '2027-02-06', to: '2027-02-08', text: 'Akamning toʻyi' });
  await decide(uni, excuse, 'rejected', 'No document');
  await expect(card.filter({ hasText: 'Rejected' })).toContainText('No document');
  await expectAccessible(page);
});

test('marks and warnings show on the timetable, and all of it reads offline', async ({
  page,
  uni,
}) => {
  await signIn(page, uni, DEMO_STUDENT);
  await expect(page.getByTestId('timeline').getByTestId('lesson-mark')).toContainText('Present');
  await page.goto(`${uni.url}/app/?day=2027-02-15`);
  await expect(page.getByTestId('lesson-risk').first()).toContainText('do not miss');

  await cutOffApi(page);
  await page.goto(`${uni.url}/app/attendance`);
  await expect(page.getByTestId('offline-banner').filter({ visible: true })).toBeVisible();
  const atRisk = page.getByTestId('attendance-subject').first();
  await expect(atRisk).toContainText(/Amaliy mexanika.*At risk/);
  await expectAccessible(page);
  await atRisk.click();
  await page.getByTestId('filter-late').click();
  await expect(page.getByTestId('attendance-row').filter({ visible: true })).toHaveText([
    /12 min late.*Avtobus kechikdi/,
  ]);
  await expectAccessible(page);
});

test('a failed load shows an error and no zeros', async ({ page, uni }) => {
  await page.route(`${uni.url}/attendance`, (route) => route.abort());
  await signIn(page, uni, await uni.addStudent(), '/attendance');
  await expect(page.getByTestId('attendance-screen').getByTestId('error-banner')).toBeVisible();
  await expect(page.getByTestId('attendance-screen')).not.toContainText('0');
});
