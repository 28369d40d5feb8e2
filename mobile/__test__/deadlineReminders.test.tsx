import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useDeadlineReminders } from '@/hooks/useDeadlineReminders';
import { usePushMessages } from '@/hooks/usePushMessages';
import { signIn, signOut } from '@/services/account';
import { alarms } from '@/services/alarms';
import { boot } from '@/services/boot';
import { changeSettings } from '@/services/preferences';
import { queueSubmission } from '@/services/submissions';
import { refreshTopics, store } from '@/store';
import { installFakeNetwork, signedIn } from './support/fakeNetwork';
import { at } from './support/timetables';

jest.mock('expo-router', () => ({}));
jest.mock('@/services/alarms', () => jest.requireActual('./support/fakeAlarms'));

const network = installFakeNetwork();
const iso = (time) => new Date(at(time)).toISOString();
const work = (id, state, deadline) => ({
  id,
  state,
  deadline: iso(deadline),
  subjectId: 's',
  subjectName: 'Algebra',
  title: 'Limits',
  maxScore: 10,
  allowLate: true,
  score: null,
  late: false,
});
const scheduled = () => [...alarms.all.values()].sort((a, b) => a.fireAt - b.fireAt);
// The clock's offset moves by a few milliseconds with each reply.
const expectAlarmsAt = (...times) =>
  waitFor(() =>
    expect(scheduled().map(({ fireAt }) => fireAt)).toEqual(
      times.map((time) => expect.closeTo(at(time), -4)),
    ),
  );
let assignments;

beforeEach(async () => {
  jest.useFakeTimers({ now: at('2027-02-09 08:00') });
  assignments = [
    work('a', 'open', '2027-02-12 18:00'),
    work('b', 'submitted', '2027-02-13 18:00'),
    work('c', 'graded', '2027-02-14 18:00'),
    work('d', 'overdue', '2027-02-08 18:00'),
  ];
  network.answer = ({ path, body }) =>
    path === '/auth/login' ? signedIn(body) : [200, { assignments }];
  await boot();
  await signOut();
  await signIn({ login: 'aziza', password: 'x' });
  changeSettings({ locale: 'en', reminderLeadHours: 24 });
  renderHook(useDeadlineReminders, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await expectAlarmsAt('2027-02-11 18:00', '2027-02-12 17:00');
});

test('only open work is reminded of, by name and with its deadline', () => {
  const shared = { body: 'Algebra · Due 12 February, 18:00', targetRoute: '/assignment/a' };
  expect(scheduled()).toMatchObject([
    { ...shared, title: 'Due soon: Limits' },
    { ...shared, title: 'Due within an hour: Limits' },
  ]);
});

test('reminders move with the deadline and the lead time, and never fire twice at once', async () => {
  assignments = [work('a', 'open', '2027-02-15 09:00')];
  await act(() => refreshTopics(['assignments']));
  await expectAlarmsAt('2027-02-14 09:00', '2027-02-15 08:00');
  await act(async () => changeSettings({ reminderLeadHours: 1 }));
  await expectAlarmsAt('2027-02-15 08:00');
});

test('reminders stay while work waits on the phone, and end once the server has it', async () => {
  network.answer = () => undefined;
  await act(() => queueSubmission('aziza', 'a', { text: 'x', files: [], pages: [] }, ''));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(scheduled()).toHaveLength(2);

  // The signal lasts for the submission alone, so the list cannot be read again.
  const stored = { id: 'n', assignmentId: 'a', clientId: null, text: 'x', files: [] };
  const outcome = { createdAt: iso('2027-02-09 08:00'), late: false, score: null, feedback: null };
  network.answer = ({ method }) =>
    method === 'POST' ? [200, { ...stored, ...outcome }] : undefined;
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await expectAlarmsAt();
});

test('signing out cancels them', async () => {
  const done = async () => {};
  const gateway = { register: done, unregister: done, onMessage: () => () => {} };
  renderHook(() => usePushMessages(gateway));
  await act(signOut);
  await expectAlarmsAt();
});
