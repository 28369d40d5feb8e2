import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { once } from '../../src/platform/http/once';
import { facts } from '../../src/platform/tables';
import { NOW, startUniversity, unique } from '../support/server';

const uni = await startUniversity();

test("every reply carries the server's time, and every refusal a code", async () => {
  const student = await uni.addStudent();
  const etag = (await student.get('/me')).headers.get('etag');
  const replies = [
    await student.get('/me', { 'if-none-match': etag }),
    await student.patch('/me', { locale: 'xx' }),
    await student.get('/uploads/%E0%A4%A'),
    await uni.anyone.get('/me'),
    await student.get('/nowhere'),
    await student.patch('/me', { locale: 'x'.repeat(1_100_000) }),
    await student.get('/me', { 'x-padding': 'x'.repeat(20_000) }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([304, 400, 400, 401, 404, 413, 431]);
  for (const { status, headers, body } of replies) {
    expect(headers.get('x-server-time'), String(status)).toMatch(
      new Date(NOW).toISOString().slice(0, 15),
    );
    if (status !== 304)
      expect(body).toEqual({ code: expect.any(String), message: expect.any(String) });
  }
});

test('what is not HTTP gets the same kind of refusal', async () => {
  const socket = connect(Number(new URL(uni.url).port), '127.0.0.1');
  socket.write('hello\r\n\r\n');
  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*x-server-time: .*"code":"invalid_request"/s);
});

/** A write that stores one fact under its key, and fails on request. */
function write(key, { studentId = 'a', body = {}, fails = false } = {}) {
  const request = {
    method: 'POST',
    url: '/x',
    studentId,
    body,
    headers: { 'idempotency-key': key },
  };
  return once(uni.portal, request, async (tx) => {
    const name = unique('fact');
    await tx.insert(facts).values({ name, value: key });
    if (fails) throw new Error('failed');
    return { name };
  });
}
const timesWritten = (key) => uni.portal.db.$count(facts, eq(facts.value, key));

test('copies of a write with one Idempotency-Key, even at once, write once and reply alike', async () => {
  const [first, ...copies] = await Promise.all(Array.from({ length: 8 }, () => write('k1')));
  expect(copies).toEqual(Array(7).fill(first));
  expect(await timesWritten('k1')).toBe(1);
});

test('a key belongs to one caller and one request', async () => {
  const first = await write('k2');
  expect(await write('k2', { studentId: 'b' })).not.toEqual(first);
  await expect(write('k2', { body: { other: 1 } })).rejects.toMatchObject({ code: 'key_reused' });
  expect(await timesWritten('k2')).toBe(2);
});

test('a failed write leaves its key free', async () => {
  await expect(write('k3', { fails: true })).rejects.toThrow('failed');
  await write('k3');
  expect(await timesWritten('k3')).toBe(1);
});
