import { beforeEach, expect, test } from 'vitest';
import { questionsInputSchema } from '@portal/contract/quizzes';
import { MINUTE, toIso } from '@portal/contract/time';
import {
  attemptById,
  attemptGraded,
  extendAttempt,
  holdAttempt,
  ownAttempts,
  releaseAttempt,
  saveQuestionSet,
  startAttempt,
  voidAttempt,
} from '../../src/quizzes';
import { NOW, ok, startUniversity } from '../support/server';

const uni = await startUniversity();
const { portal } = uni;
const [student, other] = [await uni.addStudent(), await uni.addStudent()];

const options = (...right) => right.map((correct) => ({ text: 'Option', correct }));
const QUESTIONS = questionsInputSchema.parse([
  { text: 'First', options: options(true, false, false) },
  { text: 'Second', options: options(false, true, true), points: 2 },
  { text: 'Third', options: options(false, true) },
]);

let shown;
beforeEach(() => void (shown = { showScore: true, showAnswers: false }));
ownAttempts(portal, 'drill', async () => ({ title: 'Drill', ...shown }));
const gradedIds = [];
portal.events.on(attemptGraded, async (_tx, { id }) => void gradedIds.push(id));

const minute = (count) => toIso(Date.parse(NOW) + count * MINUTE);

async function begin(startsAt = minute(0)) {
  const { id } = await portal.transaction(async (tx) =>
    startAttempt(tx, {
      studentId: student.id,
      questionSetId: await saveQuestionSet(tx, QUESTIONS),
      ownerKind: 'drill',
      ownerId: 'drill',
      startsAt,
      deadline: minute(5),
    }),
  );
  return {
    id,
    read: () => ok(student.get(`/tests/${id}`)),
    answer: (question, choice, savedAt) =>
      student.put(`/tests/${id}/answers/${question}`, { choice, savedAt }),
    submit: () => ok(student.post(`/tests/${id}/submit`)),
    asOwner: (act, ...values) => portal.transaction((tx) => act(portal, tx, id, ...values)),
  };
}

test('points are won only by a wholly right choice, and an attempt is graded once', async () => {
  const { id, answer, submit } = await begin();
  await ok(answer(1, ['a']));
  await ok(answer(2, ['b']));
  const results = await Promise.all([submit(), submit()]);
  expect(results).toMatchObject([{ state: 'graded', score: 25, timedOut: false }, { score: 25 }]);
  expect(gradedIds.filter((each) => each === id)).toHaveLength(1);
});

test('a delayed retry never overwrites a newer answer', async () => {
  const { answer, read } = await begin();
  await ok(answer(1, ['b'], minute(2)));
  expect(await ok(answer(1, ['a'], minute(1)))).toMatchObject({ choice: ['b'] });
  await Promise.all([3, 4, 1, 2].map((at) => ok(answer(2, at === 4 ? ['c'] : ['a'], minute(at)))));
  expect((await read()).answers.map(({ choice }) => choice)).toEqual([['b'], ['c']]);
});

test('past the deadline answers get 409, and only the new ones count as late', async () => {
  const { answer, read } = await begin();
  await ok(answer(2, ['c', 'b'], minute(1)));
  uni.setTime(minute(5));
  for (const [question, choice] of [
    [2, ['b', 'c']],
    [1, ['a']],
    [1, ['a']],
    [3, ['b']],
  ]) {
    expect(await answer(question, choice, minute(1))).toMatchObject({
      status: 409,
      body: { code: 'test_over' },
    });
  }
  expect(await read()).toMatchObject({ score: 50, lateAnswers: 2, timedOut: true });
});

test('every answer that races the end is either graded or refused', async () => {
  for (let round = 0; round < 10; round++) {
    const { answer, submit } = await begin();
    const [{ score }, { status }] = await Promise.all([submit(), answer(1, ['a'])]);
    expect(score).toBe(status === 200 ? 25 : 0);
  }
});

test('an attempt is graded though the app never returns', async () => {
  const { id, answer } = await begin();
  await ok(answer(3, ['b']));
  uni.setTime(minute(6));
  await portal.jobs.run('grade overdue attempts');
  expect(await attemptById(portal.db, id)).toMatchObject({ score: 25, finishedAt: minute(5) });
});

test('the owner decides when the score and the right answers are shown', async () => {
  const { read, submit } = await begin();
  shown = { showScore: true, showAnswers: true };
  expect(JSON.stringify(await read())).not.toContain('correct');
  shown = { showScore: false, showAnswers: false };
  expect(await submit()).toMatchObject({ state: 'submitted', score: null, questions: [] });
  shown = { showScore: true, showAnswers: true };
  expect((await read()).questions.map(({ correct }) => correct)).toEqual([
    ['a'],
    ['b', 'c'],
    ['b'],
  ]);
});

test('before its start and while held, an attempt hides questions and takes no answers', async () => {
  const { read, answer, asOwner } = await begin(minute(1));
  const state = async () => [(await read()).questions.length, (await answer(1, ['a'])).status];
  const [HELD, OPEN] = [
    [0, 423],
    [3, 200],
  ];
  expect(await state()).toEqual(HELD);
  await asOwner(holdAttempt, { from: minute(2), until: minute(3) });
  for (const [at, expected] of [
    [1, OPEN],
    [2, HELD],
    [3, OPEN],
  ]) {
    uni.setTime(minute(at));
    expect(await state()).toEqual(expected);
  }
  await asOwner(holdAttempt);
  expect(await state()).toEqual(HELD);
  await asOwner(releaseAttempt);
  expect(await state()).toEqual(OPEN);
});

test('the owner extends and voids an attempt', async () => {
  const { read, answer, asOwner } = await begin();
  await asOwner(extendAttempt, 2 * MINUTE);
  uni.setTime(minute(6));
  await ok(answer(1, ['a']));
  await asOwner(voidAttempt);
  expect((await answer(3, ['b'])).status).toBe(409);
  expect(await read()).toMatchObject({ state: 'voided', score: null, serverDeadline: minute(7) });
});

test("bad choices are refused, and another student's attempt does not exist", async () => {
  const { id, answer } = await begin();
  const replies = [
    await answer(1, ['a', 'b']),
    await answer(3, ['c']),
    await answer(4, ['a']),
    await other.get(`/tests/${id}`),
    await other.put(`/tests/${id}/answers/1`, { choice: ['a'] }),
    await other.post(`/tests/${id}/submit`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 404, 404, 404, 404]);
});
