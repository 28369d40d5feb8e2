import { createRequire } from 'node:module';
import sharp from 'sharp';
import {
  cutOffApi,
  DEMO_STUDENT,
  expect,
  expectAccessible,
  ok,
  signIn,
  test,
} from './support/fixtures';
import { unreliableLink } from './support/link';
import { installCamera, photograph, readPdf } from './support/pages';

const MEGABYTE = 1024 * 1024;
const A4 = [595, 842];

const pdfOf = (name, bytes) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.concat([Buffer.from('%PDF-1.4\n')], bytes),
});

async function setWork(uni, fields = {}) {
  const student = await uni.addStudent();
  const { Algebra } = await uni.addLessons(student.group, [{ date: '2027-02-10' }]);
  const usual = { title: 'Limits', deadline: '2027-02-20T18:00:00+05:00', maxScore: 10 };
  const { id } = await ok(
    uni.office.post('/office/assignments', { ...usual, subjectId: Algebra.id, ...fields }),
  );
  const stored = async () =>
    (await ok(uni.office.get(`/office/assignments/${id}/submissions`))).submissions;
  const setDeadline = (deadline) => ok(uni.office.patch(`/office/assignments/${id}`, { deadline }));
  return { student, id, stored, setDeadline };
}

async function attach(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('attach-file').click();
  await (await chooser).setFiles(files);
}

test('acceptance 06: three photographed pages are submitted as one A4 PDF', async ({
  page,
  uni,
}) => {
  const { student, stored } = await setWork(uni);
  await installCamera(page);
  await signIn(page, uni, student, '/assignments');
  await page.getByTestId('assignment-row').click();
  await page.getByTestId('open-editor').click();
  await photograph(page, ['lime', 'white', 'red', 'blue']);
  await page.getByTestId('page-remove-2').click();
  await expect(page.getByTestId('page-row')).toHaveCount(3);
  await page.getByTestId('page-up-2').click();
  await page.getByTestId('page-turn-3').click();
  await expect(page.getByTestId('page-turn-3')).toBeEnabled();
  await expectAccessible(page);
  await page.getByTestId('submit-work').click();

  const detail = page.getByTestId('assignment-screen');
  await expect(detail.getByTestId('submission')).toContainText('Handwritten work, 3 pages.pdf');
  await expect(detail.getByTestId('assignment-state')).toContainText('Submitted');
  const [{ id, files }] = await stored();
  expect(await readPdf(await ok(uni.office.get(`/office${files[0].url}`)))).toEqual([
    { size: A4, colour: 'red', heading: 'top' },
    { size: A4, colour: 'lime', heading: 'top' },
    { size: A4, colour: 'blue', heading: 'right' },
  ]);

  await ok(uni.office.patch(`/office/submissions/${id}`, { score: 8.5, feedback: 'Neat <b>' }));
  await expect(detail.getByTestId('submission')).toContainText('Score: 8.5 of 10Neat <b>');
  await expectAccessible(page);
});

test('acceptance 07: a 25 MB file is refused and not added', async ({ page, uni }) => {
  const { student, id } = await setWork(uni);
  await signIn(page, uni, student, `/submit/${id}`);
  await attach(page, pdfOf('scan.pdf', 25 * MEGABYTE));
  await expect(page.getByText('File over 20 MB')).toBeVisible();
  await expect(page.getByTestId('file-row')).toHaveCount(0);
  await expect(page.getByTestId('submit-work')).toBeDisabled();

  await attach(page, { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('x') });
  await expect(page.getByText('Only PDF, DOCX, JPG and PNG')).toBeVisible();
  await attach(
    page,
    Array.from({ length: 11 }, (_, index) => pdfOf(`${index}.pdf`, 100)),
  );
  await expect(page.getByText('No more files can be attached')).toBeVisible();
  await expect(page.getByTestId('file-row')).toHaveCount(10);
});

test('an upload that is cut, and a reply that is lost, end in one submission', async ({
  page,
  uni,
}) => {
  const { student, id, stored } = await setWork(uni);
  const link = await unreliableLink(uni.url);
  await signIn(page, link, student, `/submit/${id}`);
  await attach(page, pdfOf('scan.pdf', 12 * MEGABYTE));
  await expect(page.getByTestId('file-row')).toBeVisible();
  link.stallAfterBytes = MEGABYTE;
  await page.getByTestId('submit-work').click();
  await expect.poll(() => link.stalled).toBe(true);
  await expect(page.getByTestId('upload-progress')).toBeVisible();
  link.cut();
  await expect(page.getByTestId('unsent-submission')).toContainText('No connectionRetry');
  expect(await stored()).toEqual([]);

  let attempts = 0;
  await page.route('**/submissions', async (route) => {
    const response = await route.fetch();
    await (++attempts === 1 ? route.abort() : route.fulfill({ response }));
  });
  link.mend();
  await page.reload();
  await expect.poll(() => attempts).toBe(2);
  await expect(page.getByTestId('submission')).toHaveCount(1);
  await expect(page.getByTestId('unsent-submission')).toHaveCount(0);
  expect(await stored()).toMatchObject([{ files: [{ sizeBytes: 12 * MEGABYTE }] }]);
  link.close();
});

test('a draft with a photo outlives a restart and an ended session', async ({ page, uni }) => {
  const { student, id, stored } = await setWork(uni);
  await installCamera(page);
  await signIn(page, uni, student, `/submit/${id}`);
  await page.getByTestId('answer-input').fill('x = 4');
  await photograph(page, ['noise']);
  await page.reload();
  await expect(page.getByTestId('page-row')).toHaveCount(1);

  const { password } = await ok(uni.office.post(`/office/students/${student.studentNo}/password`));
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signIn(page, uni, { ...student, password }, `/submit/${id}`);
  await expect(page.getByTestId('answer-input')).toHaveValue('x = 4');
  await page.getByTestId('submit-work').click();
  await expect(page.getByTestId('submission')).toContainText('1 page.pdf');
  // No photo compresses worse than noise, and twenty of these still fit.
  const [{ files }] = await stored();
  expect(files[0].sizeBytes * 20).toBeLessThan(20 * MEGABYTE);
  expect(files[0].sizeBytes).toBeGreaterThan(MEGABYTE / 2);
});

test('work that was never opened is read and drafted without a signal', async ({ page, uni }) => {
  const { student } = await setWork(uni, { brief: 'Solve all five.' });
  await signIn(page, uni, student);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Solve all five.'));
  await cutOffApi(page);
  await page.getByTestId('tab-assignments').click();
  await page.getByTestId('assignment-row').click();
  await expect(page.getByText('Solve all five.')).toBeVisible();
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await page.getByTestId('answer-input').fill('x = 4');
  await page.getByTestId('submission-screen').getByTestId('back-button').click();
  await expect(page.getByTestId('open-editor')).toHaveText('Continue your draft');
});

test('work that arrives too late is kept, and can be edited after an extension', async ({
  page,
  uni,
}) => {
  const { student, id, stored, setDeadline } = await setWork(uni);
  await signIn(page, uni, student, `/submit/${id}`);
  await page.getByTestId('open-camera').click();
  await expect(page.getByText('The app needs the camera for this')).toBeVisible();
  await page.getByTestId('camera-done').click();

  await page.getByTestId('answer-input').fill('First try');
  const closeFirst = (route) =>
    setDeadline('2027-02-09T09:00:00+05:00').then(() => route.continue());
  await page.route('**/submissions', closeFirst, { times: 1 });
  await page.getByTestId('submit-work').click();
  await expect(page.getByTestId('unsent-submission')).toContainText('late work is not accepted');
  await expect(page.getByTestId('assignment-state')).toContainText('Overdue');

  await setDeadline('2027-02-21T09:00:00+05:00');
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByTestId('answer-input')).toHaveValue('First try');
  await page.getByTestId('answer-input').fill('Second try');
  await page.getByTestId('submit-work').click();
  await expect(page.getByTestId('submission')).toContainText('Second try');
  expect(await stored()).toHaveLength(1);
});

test('the list is in order of urgency, and filters', async ({ page, uni }) => {
  await signIn(page, uni, DEMO_STUDENT, '/assignments');
  const states = page.getByTestId('assignment-state');
  await expect(states).toContainText(['Overdue', 'Open', 'Submitted', 'Open', 'Graded']);
  await expectAccessible(page);
  for (const [filter, count] of Object.entries({ submitted: 1, open: 3, graded: 1 })) {
    await page.getByTestId(`assignment-filter-${filter}`).click();
    await expect(states.filter({ visible: true })).toHaveCount(count);
  }
  await expect(page.getByText('9 / 10')).toBeVisible();
});

test('a reminder and an announcement reach the feed and open their targets', async ({
  page,
  uni,
}) => {
  const { student } = await setWork(uni, { deadline: '2027-02-10T09:00:00+05:00' });
  const body = `${'Read on. '.repeat(60)}The very end.`;
  const to = { groups: [student.group] };
  await ok(uni.office.post('/office/announcements', { to, title: 'Library hours', body }));
  await signIn(page, uni, student, '/notifications');
  await page.getByText('Library hours').click();
  await expect(page.getByTestId('announcement-screen')).toContainText(body);
  await expectAccessible(page);
  await page.goBack();

  await page.getByText('Due soon: Limits').click();
  await page.getByTestId('open-editor').click();
  await page.getByTestId('answer-input').fill('Done');
  await page.getByTestId('submit-work').click();
  await expect(page.getByTestId('submission')).toBeVisible();
  await page.getByTestId('assignment-screen').getByTestId('back-button').click();
  await expect(page.getByText('New assignment: Limits')).toBeVisible();
  await expect(page.getByText('Due soon: Limits')).toHaveCount(0);
});

test('the page that a phone prints gives one A4 sheet for each photo', async ({ page }) => {
  // The app's package is CommonJS to Node.
  const { pagesAsHtml } = createRequire(import.meta.url)('../mobile/src/utils/pageLayout.ts');
  const shapes = { red: [1414, 2000], lime: [2000, 1500], blue: [500, 2000] };
  const photos = await Promise.all(
    Object.entries(shapes).map(async ([background, [width, height]]) => {
      const jpeg = await sharp({ create: { width, height, channels: 3, background } })
        .jpeg()
        .toBuffer();
      return { width, height, base64: jpeg.toString('base64') };
    }),
  );
  await page.setContent(pagesAsHtml(photos));
  const sheets = await readPdf(await page.pdf({ preferCSSPageSize: true }));
  expect(sheets).toEqual(Object.keys(shapes).map((colour) => ({ size: A4, colour })));
});
