import { PHOTO, POSED } from '../server/test/exams/portraits';
import { expect, expectAccessible, ok, signIn, test } from './support/fixtures';

const QUESTIONS = [
  { text: 'What is 2 + 2?', options: [{ text: '4', correct: true }, { text: '5' }] },
];

/** Gives the page a camera that shows, for each pose that the app prompts, the picture given. */
async function installCamera(page, pictures) {
  const encoded = Object.entries(pictures).map(([pose, jpeg]) => [pose, jpeg.toString('base64')]);
  await page.context().grantPermissions(['camera']);
  await page.addInitScript((entries) => {
    const images = entries.map(([pose, data]) => [
      pose,
      Object.assign(new globalThis.Image(), { src: `data:image/jpeg;base64,${data}` }),
    ]);
    navigator.mediaDevices.getUserMedia = async () => {
      const { document } = globalThis;
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
      const paint = canvas.getContext('2d');
      await Promise.all(images.map(([, image]) => image.decode()));
      const draw = () => {
        const prompt = document.querySelector('[data-testid=face-prompt]')?.textContent ?? '';
        const shown = images.find(([pose]) => prompt.includes(pose)) ?? images.at(-1);
        paint.fillRect(0, 0, 480, 480);
        if (shown) paint.drawImage(shown[1], 0, 0);
      };
      draw();
      setInterval(draw, 100);
      return canvas.captureStream();
    };
  }, encoded);
}

/** A student with an enrolled photo, whose online exam has just started. */
async function candidate(uni, photo = PHOTO.own) {
  const student = await uni.addStudent();
  const { Algebra } = await uni.addLessons(student.group, [{ date: '2027-02-08' }]);
  await ok(uni.office.upload(`/office/students/${student.studentNo}/photo`, 'a.jpg', photo));
  const exam = { subjectId: Algebra.id, durationSec: 3600, questions: QUESTIONS };
  const startsAt = new Date(await uni.now()).toISOString();
  const { id } = await ok(uni.office.post('/office/exams', { ...exam, startsAt }));
  const report = () => ok(uni.office.get(`/office/exams/${id}/students/${student.studentNo}`));
  return { student, id, report };
}

const CHECK_TIME = { timeout: 90_000 };

test('acceptance 08: three checks with a covered camera lock the exam', async ({ page, uni }) => {
  const { student, id, report } = await candidate(uni);
  await installCamera(page, {});
  await signIn(page, uni, student);
  await expect(page.getByTestId('timeline')).toContainText('Exam · Online');
  await page.goto(`${uni.url}/app/exams`);
  await expect(page.getByText('Open now')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId(`exam-row-${id}`).click();
  await page.getByTestId('begin-exam').click();
  for (const left of [2, 1]) {
    await page.getByTestId('start-face-check').click();
    await expect(page.getByText(`Attempts left: ${left}`)).toBeVisible(CHECK_TIME);
    await expect(page.getByText('No face was seen')).toBeVisible();
  }
  await expectAccessible(page);
  await page.getByTestId('start-face-check').click();
  await expect(page.getByText('The exam is locked')).toContainText(
    'Contact the office',
    CHECK_TIME,
  );
  await expect(page.getByTestId('begin-exam')).toHaveCount(0);
  await expectAccessible(page);
  expect(await report()).toMatchObject({ locked: true });
});

test('an exam shows on the schedule as barred once absences bar its subject', async ({
  page,
  uni,
}) => {
  const student = await uni.addStudent();
  const { studentNo, group } = student;
  await uni.addLessons(group, [{ date: '2027-02-08' }]);
  const subject = { group, subject: 'Algebra' };
  await ok(uni.importFile('subjects', [{ ...subject, semester: 1, classroomHours: 8 }]));
  await ok(
    uni.importFile('exams', [{ ...subject, date: '2027-02-11', start: '09:00', end: '11:00' }]),
  );
  await signIn(page, uni, student, '/exams');
  await expect(page.getByTestId('exam-state')).toContainText('In 1 day');
  await ok(
    uni.importFile('attendance', [
      { studentNo, date: '2027-02-08', start: '10:00', status: 'absent' },
    ]),
  );
  await expect(page.getByText('Barred by absences')).toBeVisible();
});

test('acceptance 09: the watermark lies over the whole exam', async ({ page, uni }) => {
  const { student, id, report } = await candidate(uni, PHOTO.stranger);
  await installCamera(page, { right: POSED.right, left: POSED.left, straight: POSED.straight });
  await signIn(page, uni, student, `/exam/${id}`);
  await page.getByTestId('begin-exam').click();
  await page.waitForFunction(() => globalThis.document.querySelector('video')?.currentTime > 0.5);
  await page.getByTestId('enrol-own-photo').click();
  await expect(page.getByText('Your face is now')).toBeVisible(CHECK_TIME);
  await page.getByTestId('start-face-check').click();
  await expect(page.getByText('What is 2 + 2?')).toBeVisible(CHECK_TIME);

  const watermark = page.getByTestId('watermark');
  await expect(watermark).toContainText(new RegExp(`${student.studentNo} · \\d\\d:\\d\\d:\\d\\d`));
  expect(await watermark.boundingBox()).toMatchObject(page.viewportSize());
  await page.getByTestId('option-a').click();
  await expect(page.getByTestId('answer-state')).toContainText('Saved');

  // The same student on a second sign-in is asked for a re-check.
  const at = new Date(await uni.now()).toISOString();
  await ok(student.post(`/exams/${id}/events`, { kind: 'entered', at }));
  await expect(page.getByTestId('exam-paused')).toBeVisible();
  await expect(page.getByText('What is 2 + 2?')).toHaveCount(0);
  await page.getByTestId('start-face-check').click();
  await expect(page.getByText('What is 2 + 2?')).toBeVisible(CHECK_TIME);

  // A restart, by the address of a topic test, which must not escape the watermark.
  await page.goto(`${uni.url}/app/test/${(await ok(student.get(`/exams/${id}`))).testId}`);
  await expect(page.getByTestId('option-a')).toBeChecked();
  await page.getByTestId('submit-test').click();
  await expect(page.getByRole('dialog').getByTestId('watermark')).toBeVisible();
  await page.getByTestId('confirm-button').click();
  await expect(page.getByText('The result will appear once it is released')).toBeVisible();
  expect(await report()).toMatchObject({ state: 'submitted', score: 100, flags: 0 });
});
