import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Answer } from '@portal/contract/quizzes';
import { tellStudents } from '../live';
import { isAnyOf, perDb } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { found } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { answers, attempts, type Attempt } from './tables';

export type NewAttempt = Pick<
  Attempt,
  'studentId' | 'questionSetId' | 'ownerKind' | 'ownerId' | 'startsAt' | 'deadline'
>;

/** Written out, so that the planner can match it with the index of running attempts. */
export const isRunning = sql`${attempts.state} = 'inProgress'`;

/** The owner has decided that the student may start. Until `startsAt` the attempt is held. */
export async function startAttempt(tx: Tx, attempt: NewAttempt): Promise<Attempt> {
  const rows = await tx
    .insert(attempts)
    .values({ ...attempt, state: 'inProgress' })
    .returning();
  return found(rows, 'test');
}

export const selectAttempt = (db: Db, id: string | Placeholder) =>
  db.select().from(attempts).where(eq(attempts.id, id));

const oneAttemptOf = perDb((db) => selectAttempt(db, sql.placeholder('id')).prepare('attempt'));

/** With a student named, another's attempt is not found. */
export async function attemptById(db: Db, id: string, studentId?: string): Promise<Attempt> {
  const rows = await oneAttemptOf(db).execute({ id });
  return found(
    rows.filter((row) => !studentId || row.studentId === studentId),
    'test',
  );
}

/** Oldest first; of every student unless one is named. */
export const attemptsOfOwners = (
  db: Db,
  ownerIds: readonly string[],
  studentId?: string,
): Promise<Attempt[]> =>
  db
    .select()
    .from(attempts)
    .where(
      and(
        isAnyOf(attempts.ownerId, ownerIds),
        studentId ? eq(attempts.studentId, studentId) : undefined,
      ),
    )
    .orderBy(attempts.startsAt);

const answersOf = perDb((db) =>
  db
    .select({ questionId: answers.questionId, choice: answers.choice, savedAt: answers.savedAt })
    .from(answers)
    .where(eq(answers.attemptId, sql.placeholder('attemptId')))
    .orderBy(answers.savedAt)
    .prepare('answers_of_attempt'),
);

export const answersOfAttempt = (db: Db, attemptId: string): Promise<Answer[]> =>
  answersOf(db).execute({ attemptId });

export const isHeld = ({ startsAt, heldFrom, heldUntil }: Attempt, now: string): boolean =>
  now < startsAt || (heldFrom !== null && heldFrom <= now && (!heldUntil || now < heldUntil));

type Change = PgUpdateSetSource<typeof attempts>;

async function change(portal: Portal, tx: Tx, where: SQL | undefined, values: Change) {
  const [attempt] = await tx.update(attempts).set(values).where(where).returning();
  if (attempt) await tellStudents(portal, tx, [attempt.studentId], 'tests');
  return attempt;
}

// Each of the next three returns the changed attempt, or undefined when it is already over.
const running = (id: string) => and(eq(attempts.id, id), isRunning);

/**
 * Hides the questions and refuses answers for a time, in place of any earlier hold. It may begin
 * in the future, and then takes effect by itself. The deadline does not move.
 */
export const holdAttempt = (
  portal: Portal,
  tx: Tx,
  id: string,
  { from = portal.clock.iso(), until = null }: { from?: string; until?: string | null } = {},
) => change(portal, tx, running(id), { heldFrom: from, heldUntil: until });

export const releaseAttempt = (portal: Portal, tx: Tx, id: string) =>
  change(portal, tx, running(id), { heldFrom: null, heldUntil: null });

export const extendAttempt = (portal: Portal, tx: Tx, id: string, milliseconds: number) =>
  change(portal, tx, running(id), {
    deadline: sql`${attempts.deadline} + ${Math.round(milliseconds)}::float8 * interval '1 ms'`,
  });

/** Ends an attempt, running or graded, with no score. Its answers are kept. */
export const voidAttempt = (portal: Portal, tx: Tx, id: string) =>
  change(portal, tx, eq(attempts.id, id), {
    state: 'voided',
    score: null,
    finishedAt: sql`coalesce(${attempts.finishedAt}, ${portal.clock.iso()})`,
  });
