import { renderHook } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addDays, HOUR, MINUTE, toIso } from '@portal/contract/time';
import { usePushMessages } from '@/hooks/usePushMessages';
import { signIn, signOut } from '@/services/account';
import { alarms } from '@/services/alarms';
import { boot } from '@/services/boot';
import { catchUp } from '@/services/catchUp';
import { clock } from '@/services/clock';
import { enqueue } from '@/services/outbox';
import { changeSettings } from '@/services/preferences';
import { syncAlarms } from '@/services/reminders';
import { store } from '@/store';
import { wait } from '@/utils/wait';
import { installFakeNetwork, signedIn } from './support/fakeNetwork';
import { at, lessonAt, timetableOf } from './support/timetables';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn(), canDismiss: () => false },
}));
jest.mock('@/services/alarms', () => jest.requireActual('./support/fakeAlarms'));

const PHONE_AHEAD = 2 * HOUR;
const network = installFakeNetwork();
const served = { lessons: [], assignments: [], notifications: [] };
const scheduled = () => [...alarms.all.values()];

beforeEach(async () => {
  jest.useFakeTimers({ now: at('2027-02-09 08:00') + PHONE_AHEAD });
  Object.assign(served, { lessons: [], assignments: [], notifications: [] });
  network.serverTime = () => Date.now() - PHONE_AHEAD;
  network.answer = ({ path, body }) => {
    if (path === '/auth/login') return signedIn(body);
    if (path === '/assignments') return [200, { assignments: served.assignments }];
    if (path === '/timetable') return [200, timetableOf(served.lessons)];
    return [200, { notifications: served.notifications, unread: 0, next: null }];
  };
  await boot();
  await signOut();
  alarms.all.clear();
  await signIn({ login: 'aziza', password: 'x' });
  changeSettings({ locale: 'en', lessonReminderMinutes: 10 });
});

test('a reminder names the room, and fires at university time on a wrong phone clock', async () => {
  served.lessons = [lessonAt('2027-02-09 10:00')];
  await catchUp();
  expect(scheduled()).toMatchObject([
    {
      title: 'Algebra',
      body: 'Starts at 10:00 · 408, Main',
      fireAt: at('2027-02-09 09:50') + PHONE_AHEAD,
    },
  ]);
});

test('reminders follow a change of room, and go with a cancellation', async () => {
  served.lessons = [lessonAt('2027-02-09 10:00'), lessonAt('2027-02-09 11:30')];
  await catchUp();
  served.lessons = [
    lessonAt('2027-02-09 10:00', { status: 'cancelled' }),
    lessonAt('2027-02-09 11:30', { room: '212' }),
  ];
  await catchUp();
  expect(scheduled().map(({ body }) => body)).toEqual(['Starts at 11:30 · 212, Main']);
});

test('lessons and deadlines share 64 places, soonest first', async () => {
  served.lessons = Array.from({ length: 90 }, (_, day) =>
    lessonAt(`${addDays('2027-02-09', day)} 10:00`),
  );
  const due = (title, moment) => ({
    id: title,
    title,
    deadline: toIso(at(moment)),
    subjectId: 's',
    subjectName: 'Algebra',
    maxScore: 10,
    allowLate: false,
    state: 'open',
    score: null,
    late: false,
  });
  served.assignments = [due('Soon', '2027-02-12 09:00'), due('Far', '2027-06-01 09:00')];
  await catchUp();
  const countOf = (title) =>
    scheduled().filter(({ targetRoute }) => targetRoute === `/assignment/${title}`).length;
  expect([scheduled().length, countOf('Soon'), countOf('Far')]).toEqual([64, 2, 0]);
});

test('alarms are set again when the phone’s clock is changed', async () => {
  served.lessons = [lessonAt('2027-02-09 10:00')];
  await catchUp();
  jest.setSystemTime(Date.now() - PHONE_AHEAD + 5 * MINUTE);
  await syncAlarms();
  expect(clock.now()).toBe(at('2027-02-09 08:00'));
  expect(scheduled()).toMatchObject([{ fireAt: at('2027-02-09 09:55') }]);
});

test('a background refresh shows each new notification once', async () => {
  const notice = {
    type: 'lesson',
    title: 'Room changed',
    body: '',
    targetRoute: '/',
    read: false,
    createdAt: '',
  };
  served.notifications = [{ ...notice, id: '1' }];
  await catchUp();
  expect(scheduled()).toMatchObject([{ title: 'Room changed' }]);
  alarms.all.clear();
  await catchUp();
  expect(scheduled()).toEqual([]);
});

test('a background refresh sends the outbox, and outlasts the sending', async () => {
  const { answer } = network;
  network.answer = () => undefined;
  await enqueue({ kind: 'note', method: 'POST', path: '/notes', body: {} });
  await jest.advanceTimersByTimeAsync(0);

  network.answer = async (call) => (call.path === '/notes' && (await wait(100)), answer(call));
  const leftWhenOver = catchUp().then(() => store.getState().outbox);
  await jest.advanceTimersByTimeAsync(200);
  expect(await leftWhenOver).toEqual([]);
});

test('a session that the server ends while the app is closed leaves no alarm behind', async () => {
  served.lessons = [lessonAt('2027-02-09 10:00')];
  await catchUp();
  network.answer = () => [401, { code: 'unauthorized', message: '' }];
  await expect(catchUp()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(scheduled()).toEqual([]);
});

test('a tapped message opens its target, and sign-out cancels everything', async () => {
  let emit;
  const gateway = {
    register: jest.fn(async () => {}),
    unregister: jest.fn(async () => {}),
    onMessage: (listener) => ((emit = listener), () => {}),
  };
  served.lessons = [lessonAt('2027-02-09 10:00')];
  await catchUp();
  renderHook(() => usePushMessages(gateway));
  emit({ targetRoute: '/grades', opened: false });
  emit({ targetRoute: 'https://example.com', opened: true });
  emit({ targetRoute: '/invoice/7', opened: true });
  emit({ targetRoute: '/?lesson=5', opened: true });
  expect([router.push.mock.calls, router.navigate.mock.calls]).toEqual([
    [['/invoice/7']],
    [['/?lesson=5']],
  ]);

  await signOut();
  await jest.advanceTimersByTimeAsync(0);
  expect([scheduled(), gateway.unregister.mock.calls.length]).toEqual([[], 1]);
});
