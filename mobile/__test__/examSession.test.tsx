import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import JailMonkey from 'jail-monkey';
import { Provider } from 'react-redux';
import { HOUR, toIso } from '@portal/contract/time';
import { i18n } from '@/locales';
import { ExamScreen } from '@/screens/ExamScreen';
import { signIn, signOut } from '@/services/account';
import { foreground } from '@/services/presence';
import { store } from '@/store';
import { installFakeNetwork, signedIn } from './support/fakeNetwork';

jest.mock('jail-monkey', () => ({ isJailBroken: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  addScreenshotListener: () => ({ remove() {} }),
}));
jest.mock('expo-router', () => ({
  router: {},
  useIsFocused: () => true,
  useLocalSearchParams: () => ({ id: 'exam' }),
}));

const network = installFakeNetwork();
const [startsAt, end] = [toIso(Date.now() - 1000), toIso(Date.now() + HOUR)];
const EXAM = {
  ...{ id: 'exam', subjectId: 's', subjectName: 'Algebra', room: '', testId: 'attempt' },
  ...{ startsAt, closesAt: end, durationSec: 3600, state: 'inProgress', result: null },
  ...{ isOnline: true, isRetake: false, isMock: false },
  ...{ obstacle: null, checksLeft: 3, pausedUntil: null, flagged: false },
};
const ATTEMPT = {
  ...{ id: 'attempt', title: 'Algebra', state: 'inProgress', held: false },
  ...{ startsAt, serverDeadline: end, durationSec: 3600, questionCount: 1, answers: [] },
  ...{ score: null, timedOut: false, lateAnswers: 0 },
  questions: [{ id: '1', kind: 'single', text: 'Which?', points: 1, options: [] }],
};
const REPLIES = { '/exams': { exams: [EXAM], demo: false }, '/tests/attempt': ATTEMPT };
network.answer = ({ path, body }) =>
  path === '/auth/login' ? signedIn(body) : [200, REPLIES[path] ?? { ok: true }];

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
async function open() {
  render(
    <Provider store={store}>
      <ExamScreen />
    </Provider>,
  );
  await settle();
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  JailMonkey.isJailBroken.mockReturnValue(false);
  preventScreenCaptureAsync.mockResolvedValue(undefined);
  await signOut();
  await signIn({ login: '240101', password: 'x' });
  await i18n.changeLanguage('en');
  network.calls.length = 0;
});

test('acceptance 09: capture is blocked before any question is drawn, until the exam closes', async () => {
  let block;
  preventScreenCaptureAsync.mockReturnValue(new Promise((resolve) => (block = resolve)));
  await open();
  expect(screen.queryByText('Which?')).toBeNull();
  block();
  await settle();
  expect(screen.getByText('Which?')).toBeTruthy();
  const marks = screen.getAllByText(/^240101 · \d\d:\d\d:\d\d$/, { includeHiddenElements: true });
  expect(marks.length).toBeGreaterThan(3);
  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();

  screen.unmount();
  await settle();
  expect(allowScreenCaptureAsync.mock.calls).toEqual(preventScreenCaptureAsync.mock.calls);
});

test('a block that fails keeps the questions hidden until a retry works', async () => {
  preventScreenCaptureAsync.mockRejectedValueOnce(new Error('No activity'));
  await open();
  expect(screen.queryByText('Which?')).toBeNull();
  fireEvent.press(screen.getByText('Retry'));
  await settle();
  expect(screen.getByText('Which?')).toBeTruthy();
});

test('a rooted phone is told so, and shown no question', async () => {
  JailMonkey.isJailBroken.mockReturnValue(true);
  await open();
  expect(screen.getByText(/rooted or jailbroken/)).toBeTruthy();
  expect(screen.queryByText('Which?')).toBeNull();
});

test('leaving the app and coming back is logged', async () => {
  await open();
  for (const inFront of [false, true]) {
    act(() => foreground.emit(inFront));
    await settle();
  }
  const events = network.calls.filter(({ path }) => path === '/exams/exam/events');
  expect(events.map(({ body }) => body.kind)).toEqual(['entered', 'left', 'returned']);
});
