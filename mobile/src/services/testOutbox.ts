import type { z } from 'zod';
import { answerSchema, testSchema, type Answer, type Test } from '@portal/contract/quizzes';
import { refreshTopics, store } from '@/store';
import { amendCopy } from '@/store/copies';
import type { OutboxItem } from '@/store/outbox';
import { testRead } from '@/store/reads/quizzes';
import { Failure } from '@/utils/failure';
import { latestAnswers } from '@/utils/quizzes';
import { enqueue, type KindHandling } from './outbox';
import { request } from './session';

export const ANSWER_KIND = 'answer';
export const SUBMIT_KIND = 'test submission';

const acknowledged = new Map<string, Answer[]>();

/** Kept beside the copy: a read that set out before an answer was saved can arrive after it. */
export const acknowledgedAnswers = (testId: string): Answer[] => acknowledged.get(testId) ?? [];

function withAnswer(test: Test, answer: Answer): Test {
  const known = [...test.answers, ...acknowledgedAnswers(test.id), answer];
  const answers = [...latestAnswers(known).values()];
  acknowledged.set(test.id, answers);
  return { ...test, answers };
}

// A test's id names its lane, so that the submission follows the answers.
export const queueAnswer = (testId: string, answer: Answer) =>
  enqueue({
    kind: ANSWER_KIND,
    lane: testId,
    slot: `answer ${testId} ${answer.questionId}`,
    method: 'PUT',
    path: `${testRead(testId).path}/answers/${answer.questionId}`,
    body: answer,
  });

export const queueSubmission = (testId: string) =>
  enqueue({
    kind: SUBMIT_KIND,
    lane: testId,
    slot: `submit ${testId}`,
    method: 'POST',
    path: `${testRead(testId).path}/submit`,
    body: {},
  });

/** Sends a kind of item, and writes the reply into the test's copy before the item leaves. */
function handlingWith<Reply>(
  schema: z.ZodType<Reply>,
  amend: (test: Test, reply: Reply) => Test,
): KindHandling {
  async function deliver({ method, path, body, lane }: OutboxItem) {
    try {
      const reply = await request({ method, path, body }, schema);
      await store.dispatch(amendCopy(testRead(lane), (test) => amend(test, reply)));
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      // A pause passes, so the answer waits for its end.
      if (error.code === 'test_held') throw new Failure(error.code);
      if (error.code !== 'test_over' && error.code !== 'not_found') throw error;
      // No retry can help. The result says how many answers came too late.
      await refreshTopics(['tests']);
    }
  }
  return { deliver };
}

export const answerHandling = handlingWith(answerSchema, withAnswer);
export const submitHandling = handlingWith(testSchema, (_test, finished) => finished);
