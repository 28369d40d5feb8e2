import { readFileSync } from 'node:fs';
import { drawHandout, drawOscillation, drawTones } from '../server/src/demo/studyContent/media';
import { cutOffApi, expect, expectAccessible, ok, signIn, test } from './support/fixtures';

// Not the demo's MP4, since some builds of Chromium have no H.264.
const OSCILLATION_VIDEO = readFileSync(new URL('./support/oscillation.webm', import.meta.url));

const question = (text, ...right) => ({
  text,
  options: right.map((correct, index) => ({ text: `Option ${index + 1}`, correct })),
});
const QUESTIONS = [
  question('First?', true, false),
  question('Second?', true, true, false),
  question('Third?', false, true),
];

/** A new student whose one subject has these topics. */
async function enrol(uni, ...contents) {
  const student = await uni.addStudent();
  const { Algebra } = await uni.addLessons(student.group, [{ date: '2027-02-09' }]);
  const topics = [];
  for (const content of contents) {
    const path = `/office/subjects/${Algebra.id}/topics`;
    topics.push(await ok(uni.office.post(path, { title: 'Topic', ...content })));
  }
  const stored = ({ id }) => ok(student.get(`/materials/${id}`));
  return { student, topics, stored, materials: topics[0].materials };
}
const upload = async (uni, content) =>
  (await ok(uni.office.upload('/office/uploads', 'file', await content))).url;

async function startTest(page) {
  await page.getByTestId('start-test').click();
  await page.getByTestId('confirm-button').click();
  await expect(page.getByTestId('question-text')).toHaveText('First?');
}
async function answer(page, number, ...options) {
  await page.getByTestId(`question-${number}`).click();
  for (const option of options) await page.getByTestId(`option-${option}`).click();
}
const questionsThatAre = (page, state) =>
  page.getByRole('button', { name: new RegExp(`^Question \\d of 3: ${state}`) });

test('acceptance 04: answers given offline show "Saving…", survive a restart and are saved', async ({
  page,
  context,
  uni,
}) => {
  const { student } = await enrol(
    uni,
    { test: { durationSec: 900, questions: QUESTIONS } },
    { materials: [{ kind: 'lecture', title: 'Later', body: 'Text' }] },
  );
  await signIn(page, uni, student, '/subjects');
  await page.getByRole('button', { name: /Algebra/ }).click();
  await expect(page.getByTestId('topic-locked-2')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('topic-open-1').click();
  await startTest(page);

  await context.setOffline(true);
  await answer(page, 1, 'b', 'a');
  await answer(page, 2, 'a', 'b');
  await answer(page, 3, 'b');
  await expect(page.getByTestId('answer-state')).toContainText('Saving…');
  await expect(questionsThatAre(page, 'Saving…')).toHaveCount(3);
  await expectAccessible(page);

  const restoreApi = await cutOffApi(page);
  await context.setOffline(false);
  await page.reload();
  await expect(questionsThatAre(page, 'Saving…')).toHaveCount(3);
  await context.setOffline(true);
  await restoreApi();
  await context.setOffline(false);
  await expect(questionsThatAre(page, 'Saved')).toHaveCount(3);

  await page.getByTestId('question-3').click();
  await page.getByTestId('submit-test').click();
  await page.getByTestId('confirm-button').click();
  await expect(page.getByTestId('test-score')).toHaveText('100%');
  await expect(page.getByTestId('test-result').getByTestId('test-standing')).toContainText(
    'Test passed',
  );
  await expect(page.getByTestId('reviewed-question')).toHaveCount(3);
  await expectAccessible(page);
  await page.getByTestId('back-to-topic').click();
  await expect(page.getByTestId('topic-done')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 05: at zero the test submits itself, on the university clock', async ({
  page,
  uni,
}) => {
  const { student, topics } = await enrol(uni, { test: { durationSec: 12, questions: QUESTIONS } });
  await signIn(page, uni, student, `/topic/${topics[0].id}`);
  await startTest(page);
  await answer(page, 1, 'a');
  await expect(page.getByTestId('test-timer')).toHaveText(/^00:[01]\d$/);
  await expect(questionsThatAre(page, 'Saved')).toHaveCount(1);
  await page.route('**/answers/*', (route) => route.abort());
  await answer(page, 3, 'b');

  await expect(page.getByTestId('test-score')).toHaveText('33.33%');
  await expect(page.getByTestId('test-result').getByTestId('test-standing')).toContainText(
    '2 attempts left',
  );
  await expect(page.getByTestId('reviewed-question')).toHaveCount(0);
  await page.unroute('**/answers/*');
  await page.reload();
  await expect(page.getByTestId('late-answers')).toContainText('1 answer came too late');
});

test('a lecture keeps its place, size and theme, and reads offline with its image', async ({
  page,
  uni,
}) => {
  const paragraphs = Array.from({ length: 60 }, (_, index) => `Paragraph ${index} of the text.`);
  const body = [
    `![Graph](${await upload(uni, drawOscillation())})`,
    '<img src=x onerror=alert(1)>',
    '[unsafe](javascript:alert(1)) and [safe](https://example.org) &amp; **bold**',
    ...paragraphs,
  ].join('\n\n');
  const { student, materials, stored } = await enrol(uni, {
    materials: [{ kind: 'lecture', title: 'Waves', body }],
  });
  await signIn(page, uni, student, `/material/${materials[0].id}`);
  const lecture = page.getByTestId('lecture');
  const imageWidth = () => lecture.locator('img').evaluate((image) => image.naturalWidth);
  await expect.poll(imageWidth).toBe(800);
  await expect(lecture).toContainText('<img src=x onerror=alert(1)>');
  await expect(lecture).toContainText('unsafe and safe & bold');
  await expect(lecture.getByRole('link')).toHaveText(['safe']);

  const middle = page.getByText(paragraphs[30]);
  await middle.evaluate((element) => element.scrollIntoView());
  await expect.poll(async () => (await stored(materials[0])).pagePos).toBe(34);
  await page.getByTestId('reader-settings').click();
  await page.getByTestId('reader-theme-sepia').click();
  await page.getByTestId('size-slider').click();
  await expect(middle).toHaveCSS('font-size', '21px');
  await expectAccessible(page);

  const restoreApi = await cutOffApi(page);
  await page.reload();
  await expect(middle).toBeInViewport();
  await expect(page.getByText(paragraphs[28])).not.toBeInViewport();
  await expect(middle).toHaveCSS('font-size', '21px');
  await expect(page.getByTestId('material-screen')).toHaveCSS(
    'background-color',
    'rgb(244, 236, 216)',
  );
  await expect.poll(imageWidth).toBe(800);

  await page.getByText(paragraphs[59]).scrollIntoViewIfNeeded();
  await expect(page.getByText('Lecture · Finished')).toBeVisible();
  await restoreApi();
  await expect.poll(async () => (await stored(materials[0])).finished).toBe(true);
});

test('a lecture opens from its copy at once, and follows a later place from another device', async ({
  page,
  uni,
}) => {
  const paragraphs = Array.from({ length: 90 }, (_, index) => `Paragraph ${index} of the text.`);
  const { student, materials, stored } = await enrol(uni, {
    materials: [{ kind: 'lecture', title: 'Waves', body: paragraphs.join('\n\n') }],
  });
  const path = `/materials/${materials[0].id}`;
  await signIn(page, uni, student, `/material/${materials[0].id}`);
  await expect(page.getByText(paragraphs[89])).toBeAttached();
  await ok(student.put(`${path}/progress`, { pagePos: 41 }));

  const held = [];
  await page.route(`**${path}`, (route) => void held.push(route));
  await page.reload();
  await expect(page.getByText(paragraphs[0])).toBeInViewport();
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await held[0].continue();
  await expect(page.getByText(paragraphs[40])).toBeInViewport();
  await expect(page.getByText(paragraphs[38])).not.toBeInViewport();
  expect(await stored(materials[0])).toMatchObject({ pagePos: 41, finished: false });
});

test('a PDF, a video and an audio file resume after a reload, and from another device', async ({
  page,
  uni,
}) => {
  const pages = ['One', 'Two', 'Three'].map((title) => [title, 'Text']);
  const { student, materials, stored } = await enrol(uni, {
    materials: [
      { kind: 'pdf', title: 'Sheet', url: await upload(uni, drawHandout(pages)) },
      { kind: 'video', title: 'Film', url: await upload(uni, OSCILLATION_VIDEO) },
      { kind: 'audio', title: 'Tones', url: await upload(uni, drawTones()) },
    ],
  });
  const [pdf, video, audio] = materials;
  const open = ({ id }) => page.goto(`${uni.url}/app/material/${id}`);
  const expectStored = (material, place) =>
    expect.poll(() => stored(material)).toMatchObject(place);

  await signIn(page, uni, student, `/material/${pdf.id}`);
  await page.getByTestId('next-page').click();
  await expectStored(pdf, { pagePos: 2, finished: false });
  await page.reload();
  await expect(page.getByTestId('page-number')).toHaveText('Page 2 of 3');
  await expect(page.getByTestId('pdf-page').getByRole('img')).toHaveAccessibleName(/^Two/);
  await expectAccessible(page);
  await page.getByTestId('next-page').click();
  await expectStored(pdf, { finished: true });

  const film = page.locator('video');
  const filmSecond = () => film.evaluate((element) => element.currentTime);
  await open(video);
  await expect.poll(() => film.evaluate((element) => element.readyState)).toBe(4);
  await film.evaluate((element) => (element.currentTime = 8));
  await expectStored(video, { positionSec: 8, percent: 40 });
  await page.reload();
  await expect.poll(filmSecond).toBe(8);
  await ok(student.put(`/materials/${video.id}/progress`, { positionSec: 19 }));
  await page.reload();
  await expect.poll(filmSecond).toBe(19);
  await film.evaluate((element) => Object.assign(element, { muted: true }).play());
  await expectStored(video, { positionSec: 0, finished: true });

  await open(audio);
  await expect(page.getByTestId('audio-length')).toHaveText('00:30');
  await page.getByTestId('skip-forward').click();
  await expectStored(audio, { positionSec: 10 });
  await page.reload();
  await expect(page.getByTestId('audio-position')).toHaveText('00:10');
  await expectAccessible(page);
  await page.getByTestId('play-button').click();
  await expect(page.getByTestId('audio-position')).toHaveText(/00:1[1-9]/);
});

test('a YouTube video loads only when asked, and resumes (against a stand-in)', async ({
  page,
  uni,
}) => {
  const { student, materials, stored } = await enrol(uni, {
    materials: [{ kind: 'youtube', title: 'Talk', url: 'https://youtu.be/abcDEF_12-3' }],
  });
  const asked = [];
  const info = { currentTime: 42.5, duration: 100, playerState: 2 };
  const reply = JSON.stringify(JSON.stringify({ event: 'infoDelivery', info }));
  await page.route(/^https:\/\/[^/]*youtube/, (route) => {
    asked.push(route.request().url());
    const body = `<script>onmessage = () => parent.postMessage(${reply}, '*')</script>`;
    return route.fulfill({ contentType: 'text/html', body });
  });
  await signIn(page, uni, student, `/material/${materials[0].id}`);
  await expect(page.getByTestId('play-button')).toBeVisible();
  expect(asked).toEqual([]);
  await page.getByTestId('play-button').click();
  await expect.poll(() => stored(materials[0])).toMatchObject({ positionSec: 42 });
  await page.reload();
  await page.getByTestId('play-button').click();
  await expect.poll(() => asked[1]).toMatch(/embed\/abcDEF_12-3\?.*start=42/);
});

test('grades show by semester, arrive live, and stay when the server is away', async ({
  page,
  uni,
}) => {
  const student = await uni.addStudent();
  const grade = (subject, semester, score) => ({
    studentNo: student.studentNo,
    subject,
    semester,
    score,
  });
  await signIn(page, uni, student, '/grades');
  await expect(page.getByText('No grades yet')).toBeVisible();
  await ok(
    uni.importFile('grades', [
      grade('Algebra', 1, 95),
      grade('Optics', 2, 40),
      grade('Logic', 2, 75),
    ]),
  );
  await expect(page.getByTestId('semester-gpa')).toHaveText('3');
  await expect(page.getByTestId('overall-gpa')).toHaveText('3.67');
  await expect(page.getByText('Failed')).toBeVisible();
  await expectAccessible(page);

  await cutOffApi(page);
  await page.reload();
  await expect(page.getByTestId('grades-screen').getByTestId('offline-banner')).toContainText(
    'Last updated',
  );
  await page.getByTestId('semester-1').click();
  await expect(page.getByRole('img', { name: 'Grade: 5' })).toBeVisible();
});
