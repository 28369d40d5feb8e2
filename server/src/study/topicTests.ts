import { and, eq } from 'drizzle-orm';
import type { Test } from '@portal/contract/quizzes';
import { SECOND, toIso } from '@portal/contract/time';
import { tellStudents } from '../live';
import { takeTurn } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { conflict, found, notFound } from '../platform/errors';
import type { Portal } from '../platform/portal';
import {
  attemptGraded,
  attemptsOfOwners,
  gradeIfOverdue,
  ownAttempts,
  startAttempt,
  testOf,
  voidAttempt,
  type Attempt,
} from '../quizzes';
import { standingIn } from './standing';
import { topicPasses, topics, topicTests } from './tables';

const OWNER_KIND = 'topic';

const isRunning = ({ state }: Pick<Attempt, 'state'>) => state === 'inProgress';
const turnOf = (studentId: string, topicId: string) => `topic test ${studentId} ${topicId}`;

/** Starts an attempt, or returns the one that is running, so that a second tap spends none. */
export async function startTopicTest(
  portal: Portal,
  tx: Tx,
  studentId: string,
  topicId: string,
): Promise<Test> {
  await takeTurn(tx, turnOf(studentId, topicId));
  const last = (await attemptsOfOwners(tx, [topicId], studentId)).find(isRunning);
  const current = last && (await gradeIfOverdue(portal, tx, last.id));
  if (current) return testOf(portal, tx, current);

  const standing = await standingIn(tx, studentId, topicId);
  if (!standing) throw notFound('test');
  if (standing.attemptsLeft === 0) {
    throw conflict('no_attempts_left', 'The test is passed, or every attempt has been used.');
  }
  const now = portal.clock.now();
  const attempt = await startAttempt(tx, {
    studentId,
    questionSetId: standing.questionSetId,
    ownerKind: OWNER_KIND,
    ownerId: topicId,
    startsAt: toIso(now),
    deadline: toIso(now + standing.durationSec * SECOND),
  });
  await tellStudents(portal, tx, [studentId], 'study');
  return testOf(portal, tx, attempt);
}

/** Voids a student's attempts and pass, which gives every attempt back. */
export async function resetTopicTest(portal: Portal, tx: Tx, studentId: string, topicId: string) {
  await takeTurn(tx, turnOf(studentId, topicId));
  for (const { id } of await attemptsOfOwners(tx, [topicId], studentId)) {
    await voidAttempt(portal, tx, id);
  }
  await tx
    .delete(topicPasses)
    .where(and(eq(topicPasses.studentId, studentId), eq(topicPasses.topicId, topicId)));
  await tellStudents(portal, tx, [studentId], 'study');
}

export function ownTopicTests(portal: Portal): void {
  ownAttempts(portal, OWNER_KIND, async (db, { studentId, ownerId }) => {
    const { title } = found(await db.select().from(topics).where(eq(topics.id, ownerId)), 'test');
    const standing = await standingIn(db, studentId, ownerId);
    const showAnswers = standing?.attemptsLeft === 0 && !standing.attempts.some(isRunning);
    return { title, showScore: true, showAnswers };
  });

  portal.events.on(attemptGraded, async (tx, { ownerKind, ownerId, studentId, score }) => {
    if (ownerKind !== OWNER_KIND) return;
    const [test] = await tx.select().from(topicTests).where(eq(topicTests.topicId, ownerId));
    if (test && score >= test.passScore) {
      await tx.insert(topicPasses).values({ studentId, topicId: ownerId }).onConflictDoNothing();
    }
    await tellStudents(portal, tx, [studentId], 'study');
  });
}
