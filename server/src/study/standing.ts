import { and, eq, sql } from 'drizzle-orm';
import type { TopicTest } from '@portal/contract/study';
import { perDb } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { attempts } from '../quizzes';
import { topicPasses, topicTests, type TestRules } from './tables';

/** One statement, so that an attempt graded meanwhile is never seen without its pass. */
const standingOf = perDb((db) => {
  const studentId = sql.placeholder('studentId');
  const { id, state, startsAt, score } = attempts;
  return db
    .select({
      rules: topicTests,
      passed: sql<boolean>`${topicPasses.topicId} is not null`,
      attempt: { id, state, startsAt, score },
    })
    .from(topicTests)
    .leftJoin(
      topicPasses,
      and(eq(topicPasses.topicId, topicTests.topicId), eq(topicPasses.studentId, studentId)),
    )
    .leftJoin(
      attempts,
      and(eq(attempts.ownerId, topicTests.topicId), eq(attempts.studentId, studentId)),
    )
    .where(eq(topicTests.topicId, sql.placeholder('topicId')))
    .orderBy(startsAt)
    .prepare('topic_standing');
});

/** A topic's test and how the student stands with it; null if it has none. */
export async function standingIn(
  db: Db,
  studentId: string,
  topicId: string,
): Promise<(TopicTest & TestRules) | null> {
  const rows = await standingOf(db).execute({ studentId, topicId });
  if (!rows[0]) return null;
  const { rules, passed } = rows[0];
  const made = rows.flatMap(({ attempt }) => attempt ?? []);
  const used = made.filter(({ state }) => state !== 'voided').length;
  const attemptsLeft = passed ? 0 : Math.max(0, rules.maxAttempts - used);
  return { ...rules, passed, attempts: made, attemptsLeft };
}
