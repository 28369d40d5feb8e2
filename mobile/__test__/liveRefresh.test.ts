import { z } from 'zod';
import { SECOND } from '@portal/contract/time';
import { signIn, signOut } from '@/services/account';
import { network as signal } from '@/services/presence';
import { openSocket } from '@/services/socket';
import { refreshTopics, store } from '@/store';
import { api } from '@/store/api';
import { installFakeNetwork, signedIn } from './support/fakeNetwork';

const network = installFakeNetwork();
const settle = (time = 0) => jest.advanceTimersByTimeAsync(time);
const watch = (topic) =>
  store.dispatch(api.endpoints.read.initiate({ path: `/${topic}`, topic, schema: z.string() }));
const copyOf = (topic) => store.getState().copies[`/${topic}`].data;

beforeEach(async () => {
  jest.useFakeTimers();
  network.answer = ({ body }) => signedIn(body);
  await signOut();
  await signIn({ login: 'aziza', password: 'x' });
});

test('a read that hangs does not hold up a change to another topic', async () => {
  let room = '408';
  network.answer = ({ path }) => (path === '/timetable' ? [200, room] : new Promise(() => {}));
  watch('timetable');
  watch('grades');
  await settle();
  room = '212';
  const refreshed = jest.fn();
  refreshTopics(['timetable']).then(refreshed);
  await settle(SECOND);
  expect([copyOf('timetable'), refreshed.mock.calls.length]).toEqual(['212', 1]);
});

test('a change during a read is fetched after it, before the refresh counts as over', async () => {
  const rooms = ['408', '212'];
  network.answer = () =>
    new Promise((resolve) => setTimeout(resolve, SECOND, [200, rooms.shift()]));
  watch('timetable');
  await settle();
  const roomWhenOver = refreshTopics(['timetable']).then(() => copyOf('timetable'));
  await settle(3 * SECOND);
  expect(await roomWhenOver).toBe('212');
});

test('when the signal returns, the socket forgets its long wait', async () => {
  let tries = 0;
  globalThis.WebSocket = class {
    constructor() {
      tries++;
      setTimeout(() => this.onclose?.());
    }
    close() {}
  };
  network.answer = () => undefined;
  const socket = openSocket('/events', {});
  await settle(600 * SECOND);

  // The first try fails, since the token has expired meanwhile.
  tries = 0;
  signal.emit(true);
  await settle(SECOND);
  socket.close();
  expect(tries).toBeGreaterThan(1);
});
