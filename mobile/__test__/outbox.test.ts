import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE } from '@portal/contract/time';
import { hasUnsentWork, signIn, signOut } from '@/services/account';
import { enqueue, flushOutbox } from '@/services/outbox';
import { network as signal } from '@/services/presence';
import { store } from '@/store';
import { installFakeNetwork, signedIn } from './support/fakeNetwork';

const network = installFakeNetwork();
const note = (text, fields) =>
  enqueue({ kind: 'note', method: 'POST', path: '/notes', body: { text }, ...fields });
const settle = (time = 0) => jest.advanceTimersByTimeAsync(time);
const notesSent = () => network.calls.filter(({ path }) => path === '/notes');
const unauthorized = [401, { code: 'unauthorized', message: '' }];

function serve(answer) {
  network.calls.length = 0;
  network.answer = (call) => (call.path === '/auth/login' ? signedIn(call.body) : answer(call));
}
const offline = () => serve(() => undefined);
const online = () => serve(() => [200, {}]);

beforeEach(async () => {
  jest.useFakeTimers();
  online();
  await signOut();
  await signIn({ login: 'aziza', password: 'x' });
  await settle();
});

test('what is queued offline is sent in order, each retry under the same key', async () => {
  offline();
  const ids = [await note('one'), await note('two')];
  await settle(MINUTE);
  expect(new Set(notesSent().map(({ headers }) => headers['idempotency-key']))).toEqual(
    new Set([ids[0]]),
  );
  expect(store.getState().account.student).not.toBeNull();

  online();
  await settle(MINUTE);
  expect(notesSent().map(({ headers }) => headers['idempotency-key'])).toEqual(ids);
  expect(await hasUnsentWork()).toBe(false);
});

test('a newer item takes the slot of an older one', async () => {
  offline();
  await note('old', { slot: 'a' });
  await note('new', { slot: 'a' });
  await settle();
  online();
  await settle(MINUTE);
  expect(notesSent().map(({ body }) => body.text)).toEqual(['new']);
});

test('a refused item is kept with its reason, and does not hold up the next', async () => {
  serve(({ body }) =>
    body.text === 'late' ? [409, { code: 'too_late', message: '' }] : [200, {}],
  );
  await note('late');
  await note('fine');
  await settle(MINUTE);
  expect(store.getState().outbox).toMatchObject([{ state: 'refused', errorCode: 'too_late' }]);
  expect(notesSent()).toHaveLength(2);
});

test('work outlives an expired session, and is never sent as another student', async () => {
  serve(() => unauthorized);
  await note('mine');
  await settle();
  expect(store.getState().account).toMatchObject({ student: null, expiredLogin: 'aziza' });

  online();
  await signIn({ login: 'bobur', password: 'x' });
  flushOutbox();
  await settle(MINUTE);
  expect([notesSent(), store.getState().outbox]).toEqual([[], []]);

  await signOut();
  await signIn({ login: 'aziza', password: 'x' });
  flushOutbox();
  await settle();
  expect(notesSent()).toMatchObject([
    { body: { text: 'mine' }, headers: { authorization: 'Bearer access aziza' } },
  ]);
});

test('an expired token with no way to renew it does not sign the student out', async () => {
  serve(({ path }) => (path === '/auth/refresh' ? undefined : unauthorized));
  await note('mine');
  await settle(MINUTE);
  expect(store.getState().account.student.id).toBe('aziza');
  expect(await hasUnsentWork()).toBe(true);
});

test('sign-out leaves nothing of the student on the phone', async () => {
  offline();
  await note('mine');
  await signOut();
  await settle(MINUTE);
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('aziza');
});

test('an offline sign-out ends the session on the server once the signal returns', async () => {
  offline();
  await signOut();
  await settle();
  online();
  for (const up of [true, false, true]) {
    signal.emit(up);
    await settle();
  }
  expect(network.calls).toMatchObject([
    { path: '/auth/logout', body: { refreshToken: 'refresh aziza' } },
  ]);
});
