import { sql } from 'drizzle-orm';
import { isSameChoice, type Answer } from '@portal/contract/quizzes';
import { conflict, invalid, notFound, PortalError } from '../platform/errors';
import { KeyedCache } from '../platform/keyedCache';
import type { Portal } from '../platform/portal';
import { answersOfAttempt, attemptById, isRunning } from './attempts';
import { gradeIfOverdue } from './grading';
import { questionsOfSet } from './questionSets';
import { answers, attempts, lateAnswers, type KeyedQuestion } from './tables';

const MAX_CACHED_ATTEMPTS = 50_000;
const LOCKED = 423;

/**
 * Stores an answer if its attempt takes answers and holds no later one. "is true" keeps the planner
 * on the primary key: the index of running attempts looks empty until an exam fills it.
 */
function prepareStore({ db }: Portal) {
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  return db
    .insert(answers)
    .select(
      sql`select ${attempts.id}, ${sql.placeholder('questionId')}::text,
            ${sql.placeholder('choice')}::text[], ${sql.placeholder('savedAt')}::timestamptz
          from ${attempts}
          where ${attempts.id} = ${sql.placeholder('attemptId')} and (${isRunning}) is true
            and ${attempts.startsAt} <= ${now} and ${now} < ${attempts.deadline}
            and (${attempts.heldFrom} is null or ${now} < ${attempts.heldFrom}
              or ${attempts.heldUntil} <= ${now})
          for share`,
    )
    .onConflictDoUpdate({
      target: [answers.attemptId, answers.questionId],
      set: { choice: sql`excluded.choice`, savedAt: sql`excluded.saved_at` },
      setWhere: sql`${answers.savedAt} <= excluded.saved_at`,
    })
    .returning({ questionId: answers.questionId })
    .prepare('store_answer');
}

function checkChoice({ kind, options }: KeyedQuestion, choice: readonly string[]): void {
  if (!choice.every((chosen) => options.some(({ id }) => id === chosen))) {
    throw invalid('choice: this question has no such option.');
  }
  if (kind === 'single' && choice.length > 1) {
    throw invalid('choice: this question takes one option.');
  }
}

/** Says why an answer was not stored, or returns the later answer that stands in its place. */
async function explainUnstored(portal: Portal, attemptId: string, answer: Answer) {
  const { questionId, savedAt, choice } = answer;
  const outcome = await portal.transaction(async (tx) => {
    const { state } = await gradeIfOverdue(portal, tx, attemptId);
    const stored = (await answersOfAttempt(tx, attemptId)).find(
      (it) => it.questionId === questionId,
    );
    const superseded = stored !== undefined && stored.savedAt >= savedAt;
    if (state === 'inProgress') {
      return superseded ? stored : new PortalError(LOCKED, 'test_held', 'The test is paused.');
    }
    if (!superseded && !isSameChoice(choice, stored?.choice ?? [])) {
      await tx.insert(lateAnswers).values({ attemptId, questionId }).onConflictDoNothing();
    }
    return conflict('test_over', 'The test is over, and takes no more answers.');
  });
  // Thrown only now, so that the grading and the count of late answers are committed.
  if (outcome instanceof PortalError) throw outcome;
  return outcome;
}

/** Returns the function that saves an answer. After an attempt's first, each is one statement. */
export function answerSaver(portal: Portal) {
  const { db, clock } = portal;
  const store = prepareStore(portal);
  // An attempt's student and questions never change, so no server has to be told to forget them.
  const holders = new KeyedCache<{ studentId: string; questionSetId: string }>({
    max: MAX_CACHED_ATTEMPTS,
  });

  return async (studentId: string, attemptId: string, given: Answer): Promise<Answer> => {
    const holder = await holders.get(attemptId, () => attemptById(db, attemptId));
    if (holder.studentId !== studentId) throw notFound('test');
    const questions = await questionsOfSet(db, holder.questionSetId);
    const question = questions.find(({ id }) => id === given.questionId);
    if (!question) throw notFound('question');
    const answer = { ...given, choice: [...new Set(given.choice)].sort() };
    checkChoice(question, answer.choice);

    const stored = await store.execute({ ...answer, attemptId, now: clock.iso() });
    return stored.length > 0 ? answer : explainUnstored(portal, attemptId, answer);
  };
}
