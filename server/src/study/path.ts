import { and, eq, sql } from 'drizzle-orm';
import type { StudySubject, Topic } from '@portal/contract/study';
import type { Subject } from '../academics';
import { groupBy } from '../platform/groupBy';
import { perPortal, type Portal } from '../platform/portal';
import { listParameter } from './ownSubjects';
import { materialProgress, materials, topicPasses, topics, topicTests } from './tables';

const topicsQueryOf = perPortal(({ db }) => {
  const studentId = sql.placeholder('studentId');
  const pass = db
    .select({ topicId: topicPasses.topicId })
    .from(topicPasses)
    .where(and(eq(topicPasses.studentId, studentId), eq(topicPasses.topicId, topics.id)));
  const unfinished = db
    .select({ id: materials.id })
    .from(materials)
    .leftJoin(
      materialProgress,
      and(eq(materialProgress.studentId, studentId), eq(materialProgress.materialId, materials.id)),
    )
    .where(and(eq(materials.topicId, topics.id), sql`${materialProgress.finished} is not true`));
  return db
    .select({
      id: topics.id,
      subjectId: topics.subjectId,
      title: topics.title,
      done: sql<boolean>`exists ${pass} or (${topicTests.topicId} is null and not exists ${unfinished})`,
    })
    .from(topics)
    .leftJoin(topicTests, eq(topicTests.topicId, topics.id))
    .where(sql`${topics.subjectId} = any(${listParameter('subjectIds')})`)
    .orderBy(topics.order, topics.id)
    .prepare('topics_of_student');
});

/** The student's topics in these subjects, in order, by subject id. Each done one opens the next. */
export async function pathsOf(portal: Portal, studentId: string, subjectIds: readonly string[]) {
  const rows = await topicsQueryOf(portal).execute({ studentId, subjectIds });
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

export function withMastery(subject: Subject, path: readonly Topic[] = []): StudySubject {
  const topicCount = path.length;
  const doneCount = path.filter(({ state }) => state === 'done').length;
  const mastery = topicCount === 0 ? 0 : Math.round((doneCount * 100) / topicCount);
  return { ...subject, topicCount, doneCount, mastery };
}
