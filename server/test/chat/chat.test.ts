import { once } from 'node:events';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createServer } from '../../src/server';
import { ok, openSocket, startUniversity } from '../support/server';
import { POSTGRES_URL } from '../support/storage';

const LIMIT = 40;
const uni = await startUniversity({ env: { PORTAL_MESSAGES_PER_MINUTE: String(LIMIT) } });
const PNG = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

async function conversation() {
  const student = await uni.addStudent({ locale: 'en' });
  await uni.addLessons(student.group, [{ date: '2027-02-10' }]);
  const { id } = await ok(student.post('/chat/threads', { teacherName: 'n. karimova' }));
  const path = `/chat/threads/${id}/messages`;
  return {
    student,
    id,
    path,
    reply: (body) => ok(uni.office.post(`/office${path}`, body)),
    stored: async (query = '') => (await ok(student.get(path + query))).messages,
    frame: (text) => JSON.stringify({ type: 'message:send', threadId: id, clientId: text, text }),
  };
}

async function connect({ accessToken }, url = uni.url) {
  const socket = await openSocket(url, '/chat', accessToken);
  onTestFinished(() => socket.terminate());
  const eventsOf = (type) => socket.messages.filter((event) => event.type === `message:${type}`);
  async function heard(type, count) {
    await vi.waitFor(() => expect(eventsOf(type)).toHaveLength(count), { timeout: 20_000 });
    return eventsOf(type);
  }
  return Object.assign(socket, { heard });
}
const numbers = (count) => Array.from({ length: count }, (_, index) => index + 1);

test('a student has one thread with each of their own teachers', async () => {
  const { student, id } = await conversation();
  expect((await ok(student.get('/chat/teachers'))).teachers).toEqual([
    { name: 'N. Karimova', subjects: ['Algebra'] },
  ]);
  const start = (teacherName) => student.post('/chat/threads', { teacherName });
  expect(await ok(start('N. Karimova'))).toMatchObject({ id, teacherName: 'N. Karimova' });
  expect((await start('B. Usmonov')).status).toBe(404);
  expect((await ok(student.get('/chat/threads'))).threads).toEqual([]);
});

test('a message is acknowledged, answered, counted unread and marked read', async () => {
  const { student, id, frame, reply } = await conversation();
  const socket = await connect(student);
  socket.send(frame('Salom'));
  expect(await socket.heard('ack', 1)).toMatchObject([{ clientId: 'Salom', message: { seq: 1 } }]);
  const waiting = `/office/chat/threads?waiting=true&studentNo=${student.studentNo}`;
  expect((await ok(uni.office.get(waiting))).threads).toMatchObject([{ id, preview: 'Salom' }]);

  const answers = [await reply({ text: 'Yes' }), await reply({ text: 'And?' })];
  expect((await socket.heard('new', 3)).slice(1).map(({ message }) => message)).toEqual(answers);
  expect((await ok(uni.office.get(waiting))).threads).toEqual([]);
  expect((await ok(student.get('/notifications'))).notifications[0]).toMatchObject({
    title: 'N. Karimova',
    body: 'And?',
    targetRoute: `/thread/${id}`,
  });

  async function unreadAfter(upTo) {
    await ok(student.post(`/chat/threads/${id}/read`, { upTo }));
    return (await ok(student.get('/chat/threads'))).threads[0].unread;
  }
  for (const [upTo, unread] of [
    [1, 2],
    [2, 1],
    [3, 0],
    [1, 0],
  ]) {
    expect(await unreadAfter(upTo)).toBe(unread);
  }
});

test('a connection cut in mid-chat loses, doubles and reorders nothing', async () => {
  const { student, path, frame, reply, stored } = await conversation();
  const texts = numbers(12).map((number) => `m${number}`);
  const first = await connect(student);
  texts.forEach((text) => first.send(frame(text)));
  await once(first, 'message');
  first.terminate();

  const second = await connect(student);
  texts.forEach((text) => second.send(frame(text)));
  await second.heard('ack', texts.length);
  await ok(student.post(path, { clientId: 'm12', text: 'm12' }));
  second.terminate();
  await reply({ clientId: 'm12', text: 'while away' });
  expect((await stored()).map(({ text }) => text)).toEqual([...texts, 'while away']);
  expect(await stored('?after=12')).toMatchObject([{ seq: 13, fromStudent: false }]);
});

test('messages written at once are numbered without a gap, and paged both ways', async () => {
  const { reply, stored } = await conversation();
  await Promise.all(numbers(55).map((number) => reply({ text: `r${number}` })));
  const seqs = async (query) => (await stored(query)).map(({ seq }) => seq);
  expect([...(await seqs('?before=6')), ...(await seqs())]).toEqual(numbers(55));
  expect(await seqs('?after=0')).toEqual(numbers(50));
});

test("a frame is checked like a request, and cannot reach another's thread", async () => {
  const [mine, theirs] = [await conversation(), await conversation()];
  const socket = await connect(mine.student);
  const base = JSON.parse(mine.frame('c'));
  const frames = [
    ['not json', null, 400],
    [JSON.stringify({ ...base, text: ' ' }), 'c', 400],
    [JSON.stringify({ ...base, text: 'x'.repeat(4001) }), 'c', 400],
    [JSON.stringify({ ...base, text: 'a\u0000b' }), 'c', 400],
    [theirs.frame('c'), 'c', 404],
  ];
  for (const [index, [frame, clientId, status]] of frames.entries()) {
    socket.send(frame);
    expect((await socket.heard('error', index + 1))[index]).toMatchObject({ clientId, status });
  }
  expect((await mine.student.get(theirs.path)).status).toBe(404);
  expect((await mine.student.post(`/chat/threads/${theirs.id}/read`, { upTo: 1 })).status).toBe(
    404,
  );

  await theirs.reply({ text: 'private' });
  socket.send(mine.frame('still open'));
  expect(await socket.heard('new', 1)).toMatchObject([{ message: { text: 'still open' } }]);
});

test('the socket and HTTP share one rate limit', async () => {
  const { student, path, frame } = await conversation();
  const socket = await connect(student);
  numbers(LIMIT + 1).forEach((number) => socket.send(frame(`m${number}`)));
  expect(await socket.heard('error', 1)).toMatchObject([
    { clientId: `m${LIMIT + 1}`, status: 429, error: { code: 'too_many_requests' } },
  ]);
  expect((await student.post(path, { text: 'one more' })).status).toBe(429);
  await socket.heard('ack', LIMIT);
});

test('images go both ways, and open only within the thread', async () => {
  const { student, path, reply } = await conversation();
  const stranger = await conversation();
  const own = await ok(student.upload('/uploads', 'a.png', PNG));
  expect((await ok(student.post(path, { imageUrl: own.url }))).imageUrl).toBe(own.url);
  expect((await stranger.student.post(stranger.path, { imageUrl: own.url })).status).toBe(422);
  const pdf = await ok(student.upload('/uploads', 'a.pdf', '%PDF-1.4\n%%EOF'));
  expect((await student.post(path, { imageUrl: pdf.url })).status).toBe(415);

  const { url } = await ok(uni.office.upload('/office/uploads', 'b.png', PNG));
  await reply({ imageUrl: url });
  expect(await ok(student.get(url))).toEqual(PNG);
  expect((await stranger.student.get(url)).status).toBe(404);
});

test.runIf(POSTGRES_URL)('a message crosses from one server to a socket on another', async () => {
  const second = await createServer(uni.portal.config);
  onTestFinished(() => second.close());
  const url = await second.app.listen({ port: 0, host: '127.0.0.1' });
  const { student, frame, reply, stored } = await conversation();
  const [here, there] = [await connect(student), await connect(student, url)];
  [here, there].forEach((socket) => socket.send(frame('from both')));
  await Promise.all([here.heard('ack', 1), there.heard('ack', 1)]);
  await reply({ text: 'answer' });
  const messages = await stored();
  expect(messages.map(({ text }) => text)).toEqual(['from both', 'answer']);
  for (const socket of [here, there]) {
    const heard = (await socket.heard('new', 2)).map(({ message }) => message);
    expect(heard).toEqual(expect.arrayContaining(messages));
  }
});
