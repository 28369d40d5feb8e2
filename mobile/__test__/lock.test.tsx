import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';
import { AppState, Text, TextInput } from 'react-native';
import { Portal } from 'react-native-paper';
import { Provider } from 'react-redux';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { LockGate } from '@/components/lock/LockGate';
import { LockSetting } from '@/components/lock/LockSetting';
import { appLock } from '@/services/appLock';
import { changeSettings } from '@/services/preferences';
import { request } from '@/services/session';
import { store } from '@/store';
import { Failure } from '@/utils/failure';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  isEnrolledAsync: async () => true,
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: async () => {},
}));
jest.mock('@/services/session', () => ({ request: jest.fn() }));
jest.mock('@/components/Icon', () => ({ Icon: () => null }));

const SECOND = 1000;
const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
const become = (state) => act(async () => appStateListeners.forEach((tell) => tell(state)));
const clocks = { wall: 1_800_000_000_000, monotonic: 0 };

let answerPrompt;
const answer = (result) => act(async () => answerPrompt(result));
const fail = (error = 'authentication_failed') => answer({ success: false, error });

async function stayAway(wallSeconds, monotonicSeconds = wallSeconds) {
  await become('inactive');
  await become('background');
  clocks.wall += wallSeconds * SECOND;
  clocks.monotonic += monotonicSeconds * SECOND;
  await become('active');
}

async function openApp(extra = null) {
  render(
    <Provider store={store}>
      <LockGate>
        <Portal.Host>
          <Text>Grades</Text>
          <TextInput testID="draft" />
          {extra}
        </Portal.Host>
      </LockGate>
    </Provider>,
  );
  await act(async () => {});
}

async function openUnlocked(extra) {
  appLock.open();
  await openApp(extra);
}

/** Neither drawn nor within a screen reader's reach. */
function expectHidden(text) {
  expect(screen.queryByText(text)).toBeNull();
  const mounted = screen.queryByText(text, { includeHiddenElements: true });
  if (mounted) expect(mounted).not.toBeVisible();
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockImplementation(() => clocks.wall);
  jest.spyOn(performance, 'now').mockImplementation(() => clocks.monotonic);
  authenticateAsync.mockReset();
  authenticateAsync.mockImplementation(() => new Promise((resolve) => (answerPrompt = resolve)));
  changeSettings({ lockEnabled: true, locale: 'en' });
});

// First, since only a freshly loaded app is at its launch.
test('at launch the prompt comes before any data', async () => {
  await openApp();
  expectHidden('Grades');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  await answer({ success: true });
  expect(screen.getByText('Grades')).toBeVisible();
});

test('acceptance 11: after 2 minutes in the background, the prompt shows before any data', async () => {
  await openUnlocked();
  const draft = screen.getByTestId('draft');
  await stayAway(120);
  expect(screen.getByText('The app is locked')).toBeVisible();
  expectHidden('Grades');
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
  await answer({ success: true });
  expect(screen.getByText('Grades')).toBeVisible();
  expect(screen.getByTestId('draft') === draft).toBe(true);
});

test.each([
  ['59 s away', 59, 59, false],
  ['60 s away', 60, 60, true],
  ['an hour of sleep, which stops the monotonic clock', 3600, 2, true],
  ['a wall clock held still', 1, 60, true],
  ['a wall clock set back', -5, 1, true],
  ['a wall clock set back by less than the time away', 10, 40, true],
])('%s', async (_, wall, monotonic, locks) => {
  await openUnlocked();
  await stayAway(wall, monotonic);
  expect(screen.queryByTestId('lock-screen') !== null).toBe(locks);
  expect(screen.queryByText('Grades') === null).toBe(locks);
});

test('the app switcher shows no data', async () => {
  await openUnlocked();
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalled();
  await become('inactive');
  expectHidden('Grades');
  await become('active');
  expect(screen.getByText('Grades')).toBeVisible();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('an open sheet and dialog hide while locked, and come back', async () => {
  await openUnlocked(
    <>
      <Portal>
        <Text>Room 408</Text>
      </Portal>
      <ConfirmDialog open title="Submit the test?" confirmLabel="Submit" onCancel={() => {}} />
    </>,
  );
  await stayAway(120);
  expectHidden('Room 408');
  expect(screen.queryByText('Submit the test?', { includeHiddenElements: true })).toBeNull();
  await answer({ success: true });
  expect(screen.getByText('Submit the test?')).toBeVisible();
  expect(screen.getByText('Room 408', { includeHiddenElements: true })).toBeTruthy();
});

test('three failures fall back to the password, which the server checks', async () => {
  await openUnlocked();
  await stayAway(120);
  for (const error of ['authentication_failed', 'user_cancel', 'authentication_failed']) {
    await fail(error);
    fireEvent.press(screen.getByTestId('unlock-button'));
  }
  await fail();
  expect(screen.queryByTestId('unlock-button')).toBeNull();
  await stayAway(120);
  expect(authenticateAsync).toHaveBeenCalledTimes(4);

  const enter = async (password) => {
    fireEvent.changeText(screen.getByTestId('lock-password-input'), password);
    await act(async () => fireEvent.press(screen.getByTestId('lock-password-button')));
  };
  request.mockRejectedValueOnce(new Failure('wrong_password', 403));
  await enter('guess');
  expect(screen.getByText('Wrong password')).toBeVisible();
  expectHidden('Grades');
  await enter('right');
  expect(request.mock.lastCall[0]).toMatchObject({
    path: '/auth/confirm',
    body: { password: 'right' },
  });
  expect(screen.getByText('Grades')).toBeVisible();
});

test('a student who chose the password can go back to the sensor, which works offline', async () => {
  await openUnlocked();
  await stayAway(120);
  await fail('user_cancel');
  fireEvent.press(screen.getByTestId('use-password-button'));
  expect(screen.getByTestId('lock-password-input')).toBeVisible();
  fireEvent.press(screen.getByTestId('unlock-button'));
  await answer({ success: true });
  expect(screen.getByText('Grades')).toBeVisible();
});

test('a sensor that the phone has locked out leads straight to the password', async () => {
  await openUnlocked();
  await stayAway(120);
  await fail('lockout');
  expect(screen.getByTestId('lock-password-input')).toBeVisible();
});

test("the system's own prompt, however long it stays, brings no second one", async () => {
  await openUnlocked();
  await stayAway(120);
  await become('inactive');
  clocks.wall += 90 * SECOND;
  await answer({ success: true });
  await become('active');
  expect(screen.getByText('Grades')).toBeVisible();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('with the lock off nothing hides, and turning it on takes a recognised finger', async () => {
  changeSettings({ lockEnabled: false });
  await openApp(<LockSetting />);
  await stayAway(120);
  expect(screen.getByText('Grades')).toBeVisible();
  const turnOn = () => act(async () => fireEvent.press(screen.getByTestId('lock-true')));
  await turnOn();
  await fail('user_cancel');
  expect(store.getState().settings.lockEnabled).toBe(false);
  await turnOn();
  await answer({ success: true });
  expect(store.getState().settings.lockEnabled).toBe(true);
  expect(screen.getByText('Grades')).toBeVisible();
});
