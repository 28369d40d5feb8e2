import {
  cutOffApi,
  expect,
  expectAccessible,
  ok,
  PASSWORD,
  signIn,
  test,
} from './support/fixtures';

test('a student makes and revokes a calendar address, changes the password and signs out', async ({
  page,
  uni,
}) => {
  const student = await uni.addStudent();
  await uni.addLessons(student.group, [{ date: '2027-02-10' }]);
  await signIn(page, uni, student, '/settings');
  await page.getByTestId('theme-dark').click();
  await page.getByTestId('create-calendar').click();
  const address = await page.getByTestId('calendar-address').innerText();
  expect(await (await fetch(address)).text()).toContain('Algebra');
  await expectAccessible(page);
  await page.getByTestId('revoke-calendar').click();
  await expect(page.getByTestId('create-calendar')).toBeVisible();
  expect((await fetch(address)).status).toBe(404);

  await page.getByTestId('change-password').click();
  await page.getByTestId('current-password').fill(PASSWORD);
  await page.getByTestId('new-password').fill('short');
  await page.getByTestId('save-password').click();
  await expect(page.getByText('Use 8 to 200 characters')).toBeVisible();
  await page.getByTestId('new-password').fill('a-longer-password');
  await page.getByTestId('save-password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await uni.signIn(student.studentNo, 'a-longer-password');

  await page.goBack();
  const { refreshToken } = await page.evaluate(() => JSON.parse(localStorage['portal.v1.session']));
  await page.getByTestId('sign-out-button').click();
  await page.getByTestId('confirm-button').click();
  await expect(page.getByTestId('login-input')).toHaveValue('');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(student.id);
  await expect
    .poll(async () => (await uni.anyone.post('/auth/refresh', { refreshToken })).status)
    .toBe(401);
});

test('the feed is paged, marks read offline, and shows a reminder that is due', async ({
  page,
  uni,
}) => {
  const student = await uni.addStudent();
  const soon = new Date((await uni.now()) + (5 * 60 + 20) * 60_000).toISOString().slice(11, 16);
  await uni.addLessons(student.group, [{ date: '2027-02-09', start: soon, end: '15:00' }]);
  const { lessons } = await ok(student.get('/timetable'));
  for (let room = 1; room <= 32; room += 1) {
    await ok(uni.office.patch(`/office/lessons/${lessons[0].id}`, { room: `R${room}.` }));
  }
  await signIn(page, uni, student, '/settings');
  await page.getByTestId('lesson-reminder-30').click();
  await page.getByTestId('back-button').click();
  await page.getByTestId('tab-more').click();
  await page.getByTestId('more-notifications').click();
  await expect(page.getByText('33 unread')).toBeVisible();

  const scrollTo = (locator) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 5000);
      await expect(locator).toBeInViewport({ timeout: 500 });
    }).toPass();
  await scrollTo(page.getByTestId('show-older'));
  await page.getByTestId('show-older').click();
  await scrollTo(page.getByText(`Starts at ${soon} · R32.`));
  await scrollTo(page.getByText(/408.*R1\./));

  const reconnect = await cutOffApi(page);
  await page.getByTestId('mark-all-read').click();
  await expect(page.getByText('33 unread')).toBeHidden();
  await expect(page.getByTestId('mark-all-read')).toBeHidden();
  await reconnect();
  await expect.poll(async () => (await ok(student.get('/notifications'))).unread).toBe(0);
});
