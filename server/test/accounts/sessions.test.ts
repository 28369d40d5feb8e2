import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@portal/contract/time';
import { clientOf, NOW, ok, openSocket, PASSWORD, startUniversity } from '../support/server';

const uni = await startUniversity();
const login = (name, password, headers) =>
  uni.anyone.post('/auth/login', { login: name, password }, headers);
const refresh = (refreshToken) => uni.anyone.post('/auth/refresh', { refreshToken });

test('sign-in gives tokens and the student record, whatever the case of the login', async () => {
  const { studentNo, group } = await uni.addStudent({ locale: 'Русский' });
  const { status, body } = await login(` ${studentNo.toUpperCase()} `, PASSWORD);
  expect(status).toBe(200);
  expect(body.student).toEqual({
    id: expect.any(String),
    studentNo,
    fullName: 'Aziza Karimova',
    faculty: 'Fizika',
    group,
    subgroup: null,
    photoUrl: '',
    locale: 'ru',
  });
});

test('a wrong password and an unknown login get the same 401, with the server time', async () => {
  const { studentNo } = await uni.addStudent();
  const [wrong, unknown] = [await login(studentNo, 'nope'), await login('nobody', 'nope')];
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
  expect(wrong.body.code).toBe('wrong_login');
  expect(wrong.headers.get('x-server-time')).toMatch(/^2027-02-09T05:3/);
});

test('an access token expires, and a refresh renews it', async () => {
  const student = await uni.addStudent();
  await ok(student.get('/me'));
  uni.setTime(Date.parse(NOW) + 20 * MINUTE);
  expect((await student.get('/me')).status).toBe(401);
  const { accessToken } = await ok(refresh(student.refreshToken));
  expect((await clientOf(uni.url, accessToken).get('/me')).body.id).toBe(student.id);
});

test('a refresh whose reply was lost can be repeated, until its successor is used', async () => {
  const { refreshToken } = await uni.addStudent();
  const first = await ok(refresh(refreshToken));
  expect(await ok(refresh(refreshToken))).toEqual(first);
  await ok(refresh(first.refreshToken));
  expect((await refresh(refreshToken)).status).toBe(401);
});

test('a session left unused for over 120 days is over', async () => {
  const { refreshToken } = await uni.addStudent();
  uni.setTime(Date.parse(NOW) + 121 * DAY);
  expect((await refresh(refreshToken)).status).toBe(401);
});

test('sign-out revokes both tokens at once, and closes the socket', async () => {
  const student = await uni.addStudent();
  const closed = once(await openSocket(uni.url, '/events', student.accessToken), 'close');
  await ok(uni.anyone.post('/auth/logout', { refreshToken: student.refreshToken }));
  expect((await student.get('/me')).status).toBe(401);
  expect((await refresh(student.refreshToken)).status).toBe(401);
  await closed;
});

test('a change of password needs the old one, and signs out only the other devices', async () => {
  const phone = await uni.addStudent();
  const tablet = await uni.signIn(phone.studentNo);
  const change = (currentPassword) =>
    phone.post('/auth/password', { currentPassword, newPassword: 'a-new-password' });
  expect((await change('nope')).body.code).toBe('wrong_password');
  await ok(change(PASSWORD));
  expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([200, 401]);
  expect((await login(phone.studentNo, PASSWORD)).status).toBe(401);
  await ok(login(phone.studentNo, 'a-new-password'));
});

test('the office resets a password, and suspends and reinstates a student', async () => {
  const student = await uni.addStudent();
  const path = `/office/students/${student.studentNo}`;
  const { password } = await ok(uni.office.post(`${path}/password`));
  expect((await student.get('/me')).status).toBe(401);

  const again = await uni.signIn(student.studentNo, password);
  await ok(uni.office.put(`${path}/suspension`, { suspended: true }));
  expect((await again.get('/me')).status).toBe(401);
  expect((await login(student.studentNo, password)).body.code).toBe('suspended');
  await ok(uni.office.put(`${path}/suspension`, { suspended: false }));
  await ok(login(student.studentNo, password));
});

test('guessing stops at ten tries, without locking out the campus or the owner', async () => {
  const [victim, neighbour] = [await uni.addStudent(), await uni.addStudent()];
  const guesses = await Promise.all(Array.from({ length: 14 }, () => login(victim.studentNo, 'x')));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  const refused = await login(victim.studentNo, PASSWORD);
  expect([refused.status, Number(refused.headers.get('retry-after')) > 0]).toEqual([429, true]);
  await ok(login(neighbour.studentNo, PASSWORD));
  await ok(login(victim.studentNo, PASSWORD, { 'x-forwarded-for': '127.0.0.9' }));
  uni.setTime(Date.parse(NOW) + 20 * MINUTE);
  await ok(login(victim.studentNo, PASSWORD));
});

test.each(['/events', '/health', '/timetable', '/nowhere'])(
  'a socket that %s does not take is answered and closed',
  async (path) => {
    const connection = connect(Number(new URL(uni.url).port), '127.0.0.1');
    connection.write(
      `GET ${path} HTTP/1.1\r\nHost: x\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n`,
    );
    expect(await text(connection)).toMatch(/^HTTP\/1.1 (200|401|404) /);
  },
);
