import { DAY, HOUR } from '../contract/src/time';
import {
  cutOffApi,
  DEMO_STUDENT,
  expect,
  expectAccessible,
  NOW,
  ok,
  signIn,
  startDemo,
  test,
} from './support/fixtures';

const TODAY = '2027-02-09';

async function studentWith(uni, lessons) {
  const student = await uni.addStudent();
  await uni.addLessons(student.group, lessons);
  const read = await ok(student.get('/lessons?from=2027-02-01T00:00Z&to=2027-06-01T00:00Z'));
  return { ...student, lessons: read.lessons };
}

/** Sets the browser's own clock, which then runs on. */
const setPhoneClock = async (page, uni, error = 0) =>
  page.clock.setSystemTime((await uni.now()) + error);

test('acceptance 01: a fresh install signs in and shows an empty Today', async ({ page, uni }) => {
  await setPhoneClock(page, uni);
  await signIn(page, uni, await uni.addStudent());
  await expect(page.getByRole('heading', { name: 'Tuesday, 9 February' })).toBeVisible();
  await expect(page.getByText('No lessons today')).toBeVisible();
  await expect(page.getByTestId('next-card')).toContainText('No upcoming lessons');
  await expect(page.getByTestId('clock-hint')).toBeHidden();
  await expectAccessible(page);
});

test('acceptance 02: with the phone two hours ahead, Now shows 50 min left', async ({ page }) => {
  // A server of its own, whose clock still reads 10:30.
  const uni = await startDemo(NOW);
  try {
    await setPhoneClock(page, uni, 2 * HOUR);
    await signIn(
      page,
      uni,
      await studentWith(uni, [{ date: TODAY, start: '10:00', end: '11:20' }]),
    );
    await expect(page.getByTestId('now-card')).toContainText(
      /10:00–11:20Algebra.*408.*N. Karimova50 min left/,
    );
    await expect(page.getByTestId('clock-hint')).toContainText('Phone clock is wrong');
    await expectAccessible(page);

    await cutOffApi(page);
    await page.reload();
    await expect(page.getByTestId('clock-hint')).toContainText('Time not confirmed');
    await expect(page.getByTestId('time-left')).toHaveText(/^(50|49) min left$/);
  } finally {
    await uni.stop();
  }
});

test('acceptance 03: with nothing until next Tuesday, Next shows its first lesson', async ({
  page,
  uni,
}) => {
  const student = await studentWith(uni, [
    { date: '2027-02-16', start: '11:30', end: '12:50', subject: 'Physics' },
    { date: '2027-02-16', start: '08:30', end: '09:50', subject: 'Chemistry', room: '212' },
  ]);
  await signIn(page, uni, student);
  await expect(page.getByText('No lessons today')).toBeVisible();
  await expect(page.getByTestId('next-card')).toContainText(
    /Tuesday, 16 February, 08:30.*Chemistry.*212/,
  );
});

test('a room changed by the office shows on an open Today, and its notice opens the lesson', async ({
  page,
  uni,
}) => {
  const student = await studentWith(uni, [{ date: TODAY, start: '15:00', end: '16:20' }]);
  await signIn(page, uni, student);
  await expect(page.getByTestId('next-card')).toContainText('408');
  await ok(uni.office.patch(`/office/lessons/${student.lessons[0].id}`, { room: '212' }));
  await expect(page.getByTestId('next-card')).toContainText(/408 → 212.*Room changed/);

  await page.getByTestId('tab-more').click();
  await expect(page.getByTestId('more-notifications').getByLabel('1 unread')).toBeVisible();
  await page.getByTestId('more-notifications').click();
  await expect(page.getByTestId('notification')).toContainText('212');
  await expectAccessible(page);
  await page.getByTestId('notification').click();
  await expect(page.getByTestId('lesson-details')).toContainText('408 → 212');
  await expect.poll(async () => (await ok(student.get('/notifications'))).unread).toBe(0);

  await page.getByTestId('close-sheet').click();
  await page.getByTestId('tab-more').click();
  await page.getByTestId('more-notifications').click();
  await page.getByTestId('notification').click();
  await expect(page.getByTestId('lesson-details')).toContainText('408 → 212');

  await page.goto(`${uni.url}/app/?lesson=${student.lessons[0].id}`);
  await expect(page.getByTestId('lesson-details')).toContainText('408 → 212');
  await expectAccessible(page);
});

test('a cold start two days later, offline, shows that day and when it was last updated', async ({
  page,
  uni,
}) => {
  const student = await studentWith(uni, [
    { date: '2027-02-11', start: '15:00', end: '16:20', subject: 'Optics' },
  ]);
  await setPhoneClock(page, uni);
  await signIn(page, uni, student);
  await expect(page.getByTestId('next-card')).toContainText('Thursday, 15:00');

  await cutOffApi(page);
  await page.goto('about:blank');
  await setPhoneClock(page, uni, 2 * DAY);
  await page.goto(`${uni.url}/app/`);
  await expect(page.getByRole('heading', { name: 'Thursday, 11 February' })).toBeVisible();
  await expect(page.getByTestId('timeline')).toContainText('Optics');
  await expect(page.getByTestId('offline-banner')).toContainText(
    /Last updated 9 February, 1\d:\d\d/,
  );
});

test('with the server hanging, Today draws from the phone; an unchanged refresh is a 304', async ({
  page,
  uni,
}) => {
  await signIn(page, uni, await studentWith(uni, [{ date: TODAY, start: '09:00', end: '14:00' }]));
  await expect(page.getByTestId('now-card')).toBeVisible();
  const refresh = page.waitForResponse(
    (reply) => reply.url().endsWith('/timetable') && reply.status() === 304,
  );
  await page.reload();
  await refresh;

  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    () => {},
  );
  await page.reload();
  await expect(page.getByTestId('now-card')).toContainText('Algebra');
  await expect(page.getByTestId('offline-banner')).toContainText(/Last updated 1\d:\d\d/);
});

test('the sheet steps and swipes through weeks, jumps to a date and returns to today', async ({
  page,
  uni,
}) => {
  const student = await studentWith(uni, [
    { date: TODAY, start: '15:00', end: '16:20' },
    { date: '2027-02-17', building: 'Block B' },
    { date: '2027-04-14', subject: 'Optics' },
  ]);
  await signIn(page, uni, student);
  await page.getByTestId('next-card').waitFor();
  await page.getByTestId('open-timetable').click();
  const title = page.getByTestId('sheet-title');
  await expect(title).toHaveText('8–13 February');
  await page.getByTestId('step-forward').click();
  await expect(page.getByTestId('lessons-on-2027-02-17')).toContainText('408, Block B');
  await expectAccessible(page);

  const { y } = await page.getByTestId('lessons-on-2027-02-15').boundingBox();
  await page.mouse.move(330, y + 20);
  await page.mouse.down();
  await page.mouse.move(60, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(title).toHaveText('22–27 February');

  await page.getByTestId('pick-date').click();
  await page.getByTestId('step-forward').click();
  await page.getByTestId('step-forward').click();
  await expectAccessible(page);
  await page.getByTestId('day-2027-04-14').click();
  await expect(page.getByTestId('timetable-sheet')).toContainText(/In 9 weeks.*Optics/);

  await page.getByTestId('go-today').click();
  await page.getByTestId('week-lesson').click();
  await expect(page.getByTestId('timetable-sheet')).toContainText(
    /N. Karimova.*Next in this subjectWednesday, 17 February/,
  );
  await page.getByTestId('back-to-week').click();
  await expect(title).toHaveText('8–13 February');
  await page.getByTestId('close-sheet').click();
  await expect(page.getByTestId('timetable-sheet')).toBeHidden();

  await page.getByTestId('next-card').click();
  await expect(page.getByTestId('lesson-details')).toBeVisible();
  await expect(page.getByTestId('back-to-week')).toBeHidden();
});

test('a day that is chosen in a scrolled week shows from its top', async ({ page, uni }) => {
  await signIn(page, uni, DEMO_STUDENT, '/?day=2027-02-15');
  await page.getByTestId('lessons-on-2027-02-20').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('lessons-on-2027-02-16')).not.toBeInViewport();
  await page.getByTestId('day-2027-02-16').click();
  await expect(page.getByRole('heading', { name: 'Tuesday, 16 February' })).toBeInViewport();
});
