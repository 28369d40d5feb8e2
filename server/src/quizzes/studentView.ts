import { eq } from 'drizzle-orm';
import type { Test } from '@portal/contract/quizzes';
import { SECOND } from '@portal/contract/time';
import type { Db } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import { answersOfAttempt, isHeld } from './attempts';
import { presentationOf } from './owners';
import { questionsOfSet } from './questionSets';
import { lateAnswers, type Attempt } from './tables';

/** An attempt as its student may see it now. The only way by which questions leave the server. */
export async function testOf(portal: Portal, db: Db, attempt: Attempt): Promise<Test> {
  const { id, state, startsAt, deadline } = attempt;
  const { title, showScore, showAnswers } = await presentationOf(portal, db, attempt);
  const questions = await questionsOfSet(db, attempt.questionSetId);
  const running = state === 'inProgress';
  const held = running && isHeld(attempt, portal.clock.iso());
  const asked = running && !held ? questions.map(({ correct, ...question }) => question) : [];
  return {
    id,
    [`${attempt.ownerKind}Id`]: attempt.ownerId,
    title,
    state: state === 'graded' && !showScore ? 'submitted' : state,
    startsAt,
    durationSec: Math.round((Date.parse(deadline) - Date.parse(startsAt)) / SECOND),
    serverDeadline: deadline,
    held,
    questions: state === 'graded' && showAnswers ? questions : asked,
    questionCount: questions.length,
    answers: await answersOfAttempt(db, id),
    score: showScore ? attempt.score : null,
    timedOut: attempt.finishedAt === deadline,
    lateAnswers: running ? 0 : await db.$count(lateAnswers, eq(lateAnswers.attemptId, id)),
  };
}
