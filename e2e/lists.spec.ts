import { expect, ok, signIn, test } from './support/fixtures';

test('a long list keeps its place, and draws no more rows, while another screen covers it', async ({
  page,
  uni,
}) => {
  const student = await uni.addStudent();
  const { Algebra } = await uni.addLessons(student.group, [{ date: '2027-02-10' }]);
  for (let minute = 10; minute < 50; minute++) {
    const work = { title: `Work ${minute}`, deadline: `2027-02-20T18:${minute}:00+05:00` };
    await ok(
      uni.office.post('/office/assignments', { ...work, subjectId: Algebra.id, maxScore: 10 }),
    );
  }
  await signIn(page, uni, student, '/assignments');
  const rows = page.getByTestId('assignment-row');
  const last = rows.filter({ hasText: 'Work 49' });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();

  await last.click();
  await page.getByTestId('back-button').click();
  await expect(last).toBeInViewport();
  await page.getByTestId('tab-more').click();
  await expect(last).toBeHidden();
  await page.getByTestId('tab-assignments').click();
  await expect(last).toBeInViewport();
  expect(await rows.count()).toBeLessThan(25);
});
