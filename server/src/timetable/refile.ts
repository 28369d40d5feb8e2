import { and, eq, isNull } from 'drizzle-orm';
import { ensureSubjects, moveSubject, semesterFinder, subjectsOfGroups } from '../academics';
import type { Subject } from '../academics';
import { grades } from '../grades';
import { chunks } from '../platform/chunks';
import { isAnyOf } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import type { Portal } from '../platform/portal';
import { lessons } from './tables';

const GROUPS_PER_BATCH = 20;

/** Whether anything but the guess of an import puts the subject in its semester. */
async function isSettled(
  tx: Tx,
  { id, groupId, credits, classroomHours }: Subject,
): Promise<boolean> {
  if (credits !== null || classroomHours !== null) return true;
  const stated = and(
    eq(lessons.groupId, groupId),
    eq(lessons.subjectId, id),
    eq(lessons.semesterInferred, false),
    isNull(lessons.examId),
  );
  return (
    (await tx.$count(grades, eq(grades.subjectId, id))) + (await tx.$count(lessons, stated)) > 0
  );
}

/**
 * Lessons whose rows named no semester follow their groups' semesters when those become known, so
 * the order of imports does not matter. Returns the groups in which any lesson moved.
 */
export async function refileLessons(portal: Portal, tx: Tx, groupIds: readonly string[]) {
  const semesterOf = await semesterFinder(tx, groupIds);
  const changed = new Set<string>();
  for (const some of chunks(groupIds, GROUPS_PER_BATCH)) {
    const inferred = await tx
      .select({ id: lessons.id, subjectId: lessons.subjectId, start: lessons.start })
      .from(lessons)
      .where(and(isAnyOf(lessons.groupId, some), eq(lessons.semesterInferred, true)));
    const bySubject = groupBy(inferred, ({ subjectId }) => subjectId);
    for (const subject of await subjectsOfGroups(tx, some)) {
      const bySemester = groupBy(bySubject.get(subject.id) ?? [], ({ start }) =>
        semesterOf(subject.groupId, portal.clock.dayAt(start)),
      );
      for (const [semester, theirs] of bySemester) {
        if (semester === subject.semester) continue;
        changed.add(subject.groupId);
        if (bySemester.size === 1 && !(await isSettled(tx, subject))) {
          await moveSubject(portal, tx, subject, { semester });
          continue;
        }
        const named = { ...subject, semester };
        const { subjectFor } = await ensureSubjects(tx, [named]);
        const ids = theirs.map(({ id }) => id);
        await tx
          .update(lessons)
          .set({ subjectId: subjectFor(named).id })
          .where(isAnyOf(lessons.id, ids));
      }
    }
  }
  return [...changed];
}
