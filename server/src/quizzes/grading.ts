import { and, eq, lte } from 'drizzle-orm';
import { tellStudents } from '../live';
import type { Tx } from '../platform/database/types';
import { found } from '../platform/errors';
import { defineEvent } from '../platform/events';
import type { Portal } from '../platform/portal';
import { answersOfAttempt, isRunning, selectAttempt } from './attempts';
import { questionsOfSet, scoreOf } from './questionSets';
import { attempts, type Attempt } from './tables';

export type GradedAttempt = Attempt & { score: number };

/** Sent once for each attempt, to every owner: look at `ownerKind`. */
export const attemptGraded = defineEvent<GradedAttempt>('attempt graded');

export const isOverdue = (attempt: Attempt, now: string): boolean =>
  attempt.state === 'inProgress' && attempt.deadline <= now;

/** The lock waits for answers that are being stored, and makes later ones see the end. */
const lockAttempt = async (tx: Tx, id: string) =>
  found(await selectAttempt(tx, id).for('update'), 'test');

async function grade(portal: Portal, tx: Tx, attempt: Attempt): Promise<Attempt> {
  const now = portal.clock.iso();
  const questions = await questionsOfSet(tx, attempt.questionSetId);
  const outcome = {
    state: 'graded' as const,
    score: scoreOf(questions, await answersOfAttempt(tx, attempt.id)),
    finishedAt: now < attempt.deadline ? now : attempt.deadline,
  };
  await tx.update(attempts).set(outcome).where(eq(attempts.id, attempt.id));
  const graded = { ...attempt, ...outcome };
  await portal.events.emit(tx, attemptGraded, graded);
  await tellStudents(portal, tx, [attempt.studentId], 'tests');
  return graded;
}

/** Ends an attempt now and grades what it has. One that is over is left as it is. */
export async function submitAttempt(portal: Portal, tx: Tx, id: string): Promise<Attempt> {
  const attempt = await lockAttempt(tx, id);
  return attempt.state === 'inProgress' ? grade(portal, tx, attempt) : attempt;
}

/** The same, but only if its deadline has passed. */
export async function gradeIfOverdue(portal: Portal, tx: Tx, id: string): Promise<Attempt> {
  const attempt = await lockAttempt(tx, id);
  return isOverdue(attempt, portal.clock.iso()) ? grade(portal, tx, attempt) : attempt;
}

export async function gradeOverdueAttempts(portal: Portal): Promise<void> {
  const overdue = await portal.db
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(isRunning, lte(attempts.deadline, portal.clock.iso())));
  for (const { id } of overdue) {
    await portal
      .transaction((tx) => gradeIfOverdue(portal, tx, id))
      .catch((err: unknown) => portal.log.error({ err, id }, 'an attempt could not be graded'));
  }
}
