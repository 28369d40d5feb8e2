import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { MINUTE, SECOND, toIso } from '@portal/contract/time';
import { QuestionRunner } from '@/components/quizzes/QuestionRunner';
import { i18n } from '@/locales';
import { signIn, signOut } from '@/services/account';
import { newId } from '@/services/newId';
import { handleKinds } from '@/services/outbox';
import { OUTBOX_KINDS } from '@/services/outboxKinds';
import { refreshTopics, store } from '@/store';
import { countdown } from '@/utils/countdown';
import { answerAfterTap } from '@/utils/quizzes';
import { installFakeNetwork, signedIn } from './support/fakeNetwork';

const network = installFakeNetwork();
handleKinds(OUTBOX_KINDS);

const QUESTION = {
  id: '1',
  kind: 'multiple',
  text: 'Which?',
  points: 1,
  options: [
    { id: 'a', text: 'A' },
    { id: 'b', text: 'B' },
  ],
};
const refusal = (status, code) => [status, { code, message: '' }];
const settle = (time = 0) => act(() => jest.advanceTimersByTimeAsync(time));
const logIn = () => act(() => signIn({ login: 'aziza', password: 'x' }));
const open = () =>
  render(
    <Provider store={store}>
      <QuestionRunner testId={attempt.id} />
    </Provider>,
  );
async function tap(option) {
  fireEvent.press(screen.getByTestId(`option-${option}`));
  await settle();
}

let attempt;
let onAnswer;
const accept = ({ body }) => [200, body];

beforeEach(async () => {
  jest.useFakeTimers();
  // The phone's clock is two hours ahead of the university's.
  network.serverTime = () => Date.now() - 120 * MINUTE;
  attempt = {
    id: newId(),
    title: 'Waves',
    state: 'inProgress',
    startsAt: toIso(network.serverTime() - MINUTE),
    durationSec: 660,
    serverDeadline: toIso(network.serverTime() + 10 * MINUTE),
    held: false,
    questions: [QUESTION],
    questionCount: 1,
    answers: [],
    score: null,
    timedOut: false,
    lateAnswers: 0,
  };
  onAnswer = accept;
  network.answer = (call) => {
    if (call.path === '/auth/login') return signedIn(call.body);
    if (call.path === '/auth/refresh') return refusal(401, 'unauthorized');
    return call.method === 'PUT' ? onAnswer(call) : [200, attempt];
  };
  await signOut();
  await logIn();
  await i18n.changeLanguage('en');
  open();
  await settle();
});

test('the timer follows the university, and a deadline moved at the last moment is kept', async () => {
  expect(screen.getByTestId('test-timer')).toHaveTextContent('10:00');
  const read = attempt;
  await settle(10 * MINUTE - 2 * SECOND);
  attempt = { ...read, serverDeadline: toIso(Date.parse(read.serverDeadline) + 5 * MINUTE) };
  await settle(3 * SECOND);
  await settle(SECOND);
  expect(screen.getByTestId('test-timer')).toHaveTextContent('04:58');
  expect(network.calls.filter(({ path }) => path.endsWith('/submit'))).toEqual([]);
});

test('an answer outlives an expired session', async () => {
  onAnswer = () => refusal(401, 'unauthorized');
  await tap('b');
  expect(store.getState().account.student).toBeNull();
  screen.unmount();

  onAnswer = jest.fn(accept);
  await logIn();
  open();
  await settle(SECOND);
  expect(onAnswer.mock.calls).toMatchObject([[{ body: { choice: ['b'] } }]]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an answer refused during a pause waits, and is saved after it', async () => {
  onAnswer = () => refusal(423, 'test_held');
  await tap('a');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  onAnswer = accept;
  await settle(MINUTE);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a read that lacks a saved answer does not take it off the screen', async () => {
  await tap('a');
  void refreshTopics(['tests']);
  await settle();
  onAnswer = jest.fn(accept);
  await tap('b');
  expect(onAnswer.mock.calls).toMatchObject([[{ body: { choice: ['a', 'b'] } }]]);
});

test('a 409 empties the queue and shows the result', async () => {
  onAnswer = () => refusal(409, 'test_over');
  attempt = { ...attempt, state: 'graded', score: 0, questions: [], lateAnswers: 1 };
  await tap('a');
  await settle(SECOND);
  expect(screen.getByText('1 answer came too late and did not count.')).toBeOnTheScreen();
  expect(store.getState().outbox).toEqual([]);
});

test('a new answer is dated after the last, though the clock stepped back', () => {
  const last = { questionId: '1', choice: ['a'], savedAt: toIso(5000) };
  expect(answerAfterTap(QUESTION, 'a', last, 1000)).toMatchObject({
    choice: [],
    savedAt: toIso(5001),
  });
  expect([0, 59, 3899].map(countdown)).toEqual(['00:00', '00:59', '1:04:59']);
});
