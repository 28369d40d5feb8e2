import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { StudySubject, Topic } from '@portal/contract/study';
import type { Subject } from '../academics';
import { listParameter } from '../platform/database/queries';
import { groupBy } from '../platform/groupBy';
import { perPortal, type Portal } from '../platform/portal';
import { materialProgress, materials, topicPasses, topics, topicTests } from './tables';

const queriesOf = perPortal(({ db }) => {
  const studentId = sql.placeholder('studentId');
  const passed = db
    .select({ topicId: topicPasses.topicId })
    .from(topicPasses)
    .where(eq(topicPasses.studentId, studentId));
  const test = db
    .select({ exists: sql`true` })
    .from(topicTests)
    .where(eq(topicTests.topicId, topics.id));
  const finished = db
    .select({ materialId: materialProgress.materialId })
    .from(materialProgress)
    .where(and(eq(materialProgress.studentId, studentId), materialProgress.finished));
  const allFinished = db
    .select({ all: sql`bool_and(${inArray(materials.id, finished)})` })
    .from(materials)
    .where(eq(materials.topicId, topics.id));
  // Single values, since the planner may answer an EXISTS by reading every row there is.
  const done = sql<boolean>`case when ${inArray(topics.id, passed)} then true
    when ${test} then false else ${allFinished} end`;
  const inSubjects = sql`${topics.subjectId} = any(${listParameter('subjectIds')})`;
  return {
    paths: db
      .select({ id: topics.id, subjectId: topics.subjectId, title: topics.title, done })
      .from(topics)
      .where(inSubjects)
      .orderBy(topics.order, topics.id)
      .prepare('topics_of_student'),
    counts: db
      .select({
        subjectId: topics.subjectId,
        topicCount: count(),
        doneCount: sql`count(*) filter (where ${done})`.mapWith(Number),
      })
      .from(topics)
      .where(inSubjects)
      .groupBy(topics.subjectId)
      .prepare('topic_counts_of_student'),
  };
});

/** The student's topics in these subjects, in order, by subject id. Each done one opens the next. */
export async function pathsOf(portal: Portal, studentId: string, subjectIds: readonly string[]) {
  const rows = await queriesOf(portal).paths.execute({ studentId, subjectIds });
  const paths = new Map<string, Topic[]>();
  for (const [subjectId, path] of groupBy(rows, (row) => row.subjectId)) {
    const stateAt = (index: number) => (index === 0 || path[index - 1]?.done ? 'open' : 'locked');
    paths.set(
      subjectId,
      path.map(({ done, ...topic }, index) => ({
        ...topic,
        order: index + 1,
        state: done ? 'done' : stateAt(index),
      })),
    );
  }
  return paths;
}

export function withMastery(subject: Subject, topicCount = 0, doneCount = 0): StudySubject {
  const mastery = topicCount === 0 ? 0 : Math.round((doneCount * 100) / topicCount);
  return { ...subject, topicCount, doneCount, mastery };
}

export async function masteryOf(portal: Portal, studentId: string, subjects: readonly Subject[]) {
  const subjectIds = subjects.map(({ id }) => id);
  const counts = await queriesOf(portal).counts.execute({ studentId, subjectIds });
  return subjects.map((subject) => {
    const counted = counts.find(({ subjectId }) => subjectId === subject.id);
    return withMastery(subject, counted?.topicCount, counted?.doneCount);
  });
}
