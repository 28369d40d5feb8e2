import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Day } from '@portal/contract/time';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import { enrolments, semesters, students } from './tables';

export type Semester = typeof semesters.$inferSelect;

export const isCurrentMembership = and(isNull(enrolments.subjectId), isNull(enrolments.endsAt));

/** The dated semesters of these groups, earliest first, by group id. */
export async function semestersOfGroups(db: Db, groupIds: readonly string[]) {
  const rows = await db
    .select()
    .from(semesters)
    .where(isAnyOf(semesters.groupId, groupIds))
    .orderBy(semesters.start);
  return groupBy(rows, (row) => row.groupId);
}

/** A semester runs on through its exams and holidays, until the next one starts. */
export const semesterOn = (dated: readonly Semester[], day: Day): Semester | undefined =>
  dated.findLast(({ start }) => start <= day) ?? dated[0];

/** Tells a group's semester on a day: by its dates, else its students' own, else 1. */
export async function semesterFinder(db: Db, groupIds: readonly string[]) {
  const dated = await semestersOfGroups(db, groupIds);
  const rows = await db
    .select({
      groupId: enrolments.groupId,
      semester: sql<number | null>`mode() within group (order by ${students.semester})`,
    })
    .from(enrolments)
    .innerJoin(students, eq(students.id, enrolments.studentId))
    .where(and(isAnyOf(enrolments.groupId, groupIds), isCurrentMembership))
    .groupBy(enrolments.groupId);
  const own = new Map(rows.map(({ groupId, semester }) => [groupId, semester]));
  return (groupId: string, day: Day): number =>
    semesterOn(dated.get(groupId) ?? [], day)?.number ?? own.get(groupId) ?? 1;
}
