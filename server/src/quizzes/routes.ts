import { idParamsSchema, idSchema } from '@portal/contract/common';
import { answerInputSchema, answerSchema, testSchema } from '@portal/contract/quizzes';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { answerSaver } from './answering';
import { attemptById } from './attempts';
import { gradeIfOverdue, isOverdue, submitAttempt } from './grading';
import { testOf } from './studentView';

export function testRoutes(student: Api, portal: Portal): void {
  const { db, clock } = portal;
  const saveAnswer = answerSaver(portal);

  student.get(
    '/tests/:id',
    {
      schema: {
        summary: 'An attempt: its questions while it runs, then its result',
        params: idParamsSchema,
        response: { 200: testSchema },
      },
    },
    async ({ studentId, params: { id } }) => {
      const attempt = await attemptById(db, id, studentId);
      const current = isOverdue(attempt, clock.iso())
        ? await portal.transaction((tx) => gradeIfOverdue(portal, tx, id))
        : attempt;
      return testOf(portal, db, current);
    },
  );

  student.put(
    '/tests/:id/answers/:questionId',
    {
      schema: {
        summary: 'Save an answer; replies with the one that stands, or 409 once the test is over',
        params: idParamsSchema.extend({ questionId: idSchema }),
        body: answerInputSchema,
        response: { 200: answerSchema },
      },
    },
    ({ studentId, params: { id, questionId }, body: { choice, savedAt = clock.iso() } }) =>
      saveAnswer(studentId, id, { questionId, choice, savedAt }),
  );

  student.post(
    '/tests/:id/submit',
    {
      schema: {
        summary: 'End an attempt; safe to repeat',
        params: idParamsSchema,
        response: { 200: testSchema },
      },
    },
    ({ studentId, params: { id } }) =>
      portal.transaction(async (tx) => {
        await attemptById(tx, id, studentId);
        return testOf(portal, tx, await submitAttempt(portal, tx, id));
      }),
  );
}
