import sharp from 'sharp';
import { expect, expectAccessible, ok, signIn, test } from './support/fixtures';
import { unreliableLink } from './support/link';

async function openThread(uni) {
  const student = await uni.addStudent();
  await uni.addLessons(student.group, [{ date: '2027-02-10' }]);
  const { id } = await ok(student.post('/chat/threads', { teacherName: 'N. Karimova' }));
  const path = `/office/chat/threads/${id}/messages`;
  return {
    student,
    id,
    reply: (text) => ok(uni.office.post(path, { text })),
    stored: async (query = '') => (await ok(uni.office.get(path + query))).messages,
  };
}

async function say(page, text) {
  await page.getByTestId('message-input').fill(text);
  await page.getByTestId('send-message').click();
  await expect(page.getByTestId('message-input')).toHaveValue('');
}

/** From top to bottom: the list reuses its rows, so the document's order says nothing. */
const textsOn = (page) =>
  page
    .getByTestId('message-text')
    .evaluateAll((nodes) =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((node) => node.textContent),
    );

test('a student writes to a teacher, with a photo, and is told of the reply', async ({
  page,
  uni,
}) => {
  const { student, reply, stored } = await openThread(uni);
  await signIn(page, uni, student, '/chat');
  await page.getByTestId('new-thread').click();
  await expect(page.getByTestId('teacher-row')).toContainText('N. KarimovaAlgebra');
  await expectAccessible(page);
  await page.getByTestId('teacher-row').click();

  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('attach-photo').click();
  const create = { width: 300, height: 200, channels: 3, background: 'teal' };
  const buffer = await sharp({ create }).png().toBuffer();
  await (await chooser).setFiles({ name: 'page.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Remove the photo' })).toBeVisible();
  await say(page, 'Is <i>this</i> right?');
  await expect(page.getByTestId('message')).toContainText(/Is <i>this<\/i> right\?.*Sent/);
  await expect(page.getByTestId('message').locator('img')).toHaveJSProperty('naturalWidth', 300);
  expect(await stored()).toMatchObject([{ imageUrl: expect.stringMatching(/^\/uploads\//) }]);
  await expectAccessible(page);

  await page.getByTestId('thread-screen').getByTestId('back-button').click();
  await reply('Yes, it is');
  await expect(page.getByTestId('thread-row').getByLabel('1 unread')).toBeVisible();
  await expectAccessible(page);
  await page.goto(`${uni.url}/app/notifications`);
  await page.getByText('Yes, it is').click();
  await expect(page.getByTestId('message')).toHaveCount(2);
  await expect.poll(async () => (await ok(student.get('/chat/threads'))).threads[0].unread).toBe(0);
});

test('a connection cut in mid-chat loses, doubles and reorders nothing', async ({ page, uni }) => {
  const { student, id, reply, stored } = await openThread(uni);
  const link = await unreliableLink(uni.url);
  const frames = [];
  page.on('websocket', (socket) => {
    for (const event of ['framesent', 'framereceived']) {
      socket.on(event, ({ payload }) => frames.push(JSON.parse(payload).type));
    }
  });
  await signIn(page, link, student, `/thread/${id}`);
  let greetings = 0;
  await expect
    .poll(async () => frames.includes('message:new') || void (await reply(`hello ${++greetings}`)))
    .toBe(true);
  await say(page, 'one');
  await expect.poll(() => frames).toEqual(expect.arrayContaining(['message:send', 'message:ack']));

  // The server stores this one, but its acknowledgement never arrives.
  link.deaf = true;
  await say(page, 'two');
  await expect.poll(async () => (await stored()).at(-1).text).toBe('two');
  link.cut();
  await say(page, 'three');
  await say(page, 'four');
  await expect(page.getByTestId('message').filter({ hasText: 'two' })).toContainText('Not sent');
  await reply('missed');

  link.mend();
  const expected = ['one', 'two', 'missed', 'three', 'four'];
  await expect
    .poll(async () => (await textsOn(page)).slice(-5), { timeout: 60_000 })
    .toEqual(expected);
  await expect(page.getByText(/Not sent|Sending/)).toHaveCount(0);
  expect((await stored(`?after=${greetings}`)).map(({ text }) => text)).toEqual(expected);
  link.close();
});

test('a long thread opens at its end, follows new messages and reaches its start', async ({
  page,
  uni,
}) => {
  const { student, id, reply } = await openThread(uni);
  for (let number = 1; number <= 55; number++) await reply(`note ${number}.`);
  await signIn(page, uni, student, `/thread/${id}`);
  await expect(page.getByText('note 55.')).toBeInViewport();
  await reply('newest');
  await expect(page.getByText('newest')).toBeInViewport();
  // A reply that was read here is no news in the feed.
  await expect
    .poll(async () => (await ok(student.get('/notifications'))).notifications[0])
    .toMatchObject({ body: 'newest', read: true });

  async function scrollUpTo(target) {
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -5000);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  }
  const earlier = page.getByRole('button', { name: 'Show earlier messages' });
  await scrollUpTo(earlier);
  await earlier.click();
  await scrollUpTo(page.getByText('note 1.'));
  await expect(earlier).toHaveCount(0);
  await say(page, 'thanks');
  await expect(page.getByText('thanks')).toBeInViewport();
});
