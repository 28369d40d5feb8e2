import { eq, type SQL } from 'drizzle-orm';
import { attends, enrolmentsAroundGroups, subjects, type Enrolment } from '../academics';
import type { Db } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import { lessons } from '../timetable';

const { id, groupId, subgroup, start, end, type, status } = lessons;

/** Lessons with what it takes to tell whose they are. */
export const selectTaught = (db: Db, where: SQL | undefined) =>
  db
    .select({ id, groupId, subgroup, start, end, type, status, subject: subjects })
    .from(lessons)
    .innerJoin(subjects, eq(subjects.id, lessons.subjectId))
    .where(where);
export type Taught = Awaited<ReturnType<typeof selectTaught>>[number];

export const isLessonOf = (enrolments: readonly Enrolment[], lesson: Taught): boolean =>
  attends(enrolments, { subject: lesson.subject, subgroup: lesson.subgroup, at: lesson.start });

/** Returns the lookup from any lesson of these groups to the ids of its students. */
export async function rosterFinder(db: Db, groupIds: readonly string[]) {
  const byStudent = await enrolmentsAroundGroups(db, groupIds);
  const byGroup = groupBy([...byStudent.values()].flat(), (enrolment) => enrolment.groupId);
  return (lesson: Taught): string[] =>
    [...new Set(byGroup.get(lesson.groupId)?.map(({ studentId }) => studentId))].filter((each) =>
      isLessonOf(byStudent.get(each) ?? [], lesson),
    );
}
