import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { signIn } from '@/services/account';
import { boot } from '@/services/boot';
import { changeSettings } from '@/services/preferences';
import { store } from '@/store';
import { installFakeNetwork, signedIn } from './support/fakeNetwork';
import { at, lessonAt, timetableOf } from './support/timetables';

jest.mock('expo-notifications', () => {
  const subscribe = () => ({ remove() {} });
  return {
    getPermissionsAsync: jest.fn(async () => ({ status: 'denied', canAskAgain: false })),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    getAllScheduledNotificationsAsync: async () => [],
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse() {},
    setNotificationHandler() {},
    addNotificationResponseReceivedListener: subscribe,
    addNotificationReceivedListener: subscribe,
  };
});
jest.mock('@/services/backgroundTask', () => ({ startBackgroundRefresh: async () => {} }));
jest.mock('@/services/socket', () => ({ openSocket: () => ({ close() {} }) }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

const network = installFakeNetwork();
const lesson = lessonAt('2027-02-09 10:00', { id: 'algebra' });
const routes = Object.fromEntries(
  [
    '_layout',
    'sign-in',
    '(student)/_layout',
    '(student)/(tabs)/_layout',
    '(student)/(tabs)/index',
    '(student)/(tabs)/more',
    '(student)/settings',
  ].map((name) => [name, jest.requireActual(`../src/app/${name}`)]),
);

async function launch({ tapped, initialUrl } = {}) {
  Notifications.getLastNotificationResponse.mockReturnValue(
    tapped && { notification: { request: { content: { data: { targetRoute: tapped } } } } },
  );
  renderRouter(routes, { initialUrl });
  for (let step = 0; step < 5; step++) await act(() => jest.advanceTimersByTimeAsync(500));
}

beforeAll(async () => {
  jest.useFakeTimers({ now: at('2027-02-09 09:00') });
  network.serverTime = () => at('2027-02-09 09:00');
  network.answer = ({ path, body }) => {
    if (path === '/auth/login') return signedIn(body);
    return path === '/timetable' ? [200, timetableOf([lesson])] : undefined;
  };
  await boot();
  await signIn({ login: 'aziza', password: 'x' });
  changeSettings({ locale: 'en' });
});

test('a tap that launches the app opens its screen, with Today behind it', async () => {
  await launch({ tapped: '/settings' });
  expect(screen).toHavePathname('/settings');
  act(() => router.back());
  expect(screen.getByTestId('next-card')).toHaveTextContent(/Algebra/);
});

test('a tapped lesson reminder that launches the app opens its lesson over Today', async () => {
  await launch({ tapped: '/?lesson=algebra' });
  expect(store.getState().timetableSheet).toEqual({ open: true, lessonId: 'algebra' });
  expect(screen).toHavePathname('/');
  expect(screen.getSearchParams().lesson).toBeUndefined();
  expect(router.canGoBack()).toBe(false);
});

test('a link that launches the app has Today behind it', async () => {
  await launch({ initialUrl: '/settings' });
  expect(screen).toHavePathname('/settings');
  act(() => router.back());
  expect(screen).toHavePathname('/');
});

test('Android 13, which says denied before it has asked, is asked for notifications', async () => {
  changeSettings({ lessonReminderMinutes: 10 });
  await launch();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  screen.unmount();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  await launch();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
