import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Day } from '@portal/contract/time';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import { enrolments, semesters, students, subjects } from './tables';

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

/** The semester that most of each group's students are listed in, where any is. */
export async function ownSemesters(db: Db, groupIds: readonly string[]) {
  const rows = await db
    .select({
      groupId: enrolments.groupId,
      semester: sql<number>`mode() within group (order by ${students.semester})`,
    })
    .from(enrolments)
    .innerJoin(students, eq(students.id, enrolments.studentId))
    .where(
      and(isAnyOf(enrolments.groupId, groupIds), isCurrentMembership, isNotNull(students.semester)),
    )
    .groupBy(enrolments.groupId);
  return new Map(rows.map(({ groupId, semester }) => [groupId, semester]));
}

/** Each group's earliest semester with a subject, and the earliest that has credits or hours. */
export async function firstSemesters(db: Db, groupIds: readonly string[]) {
  const { groupId, semester, credits, classroomHours } = subjects;
  const isDescribed = or(isNotNull(credits), isNotNull(classroomHours));
  const rows = await db
    .select({
      groupId,
      any: sql<number>`min(${semester})`,
      described: sql<number | null>`min(${semester}) filter (where ${isDescribed})`,
    })
    .from(subjects)
    .where(isAnyOf(groupId, groupIds))
    .groupBy(groupId);
  return new Map(rows.map((row) => [row.groupId, row]));
}

/** What the office has said of these groups' semesters, and the groups of which it has said nothing. */
export async function statedSemesters(db: Db, groupIds: readonly string[]) {
  const dated = await semestersOfGroups(db, groupIds);
  const own = await ownSemesters(db, groupIds);
  return { dated, own, unstated: groupIds.filter((id) => !dated.has(id) && !own.has(id)) };
}

/** Tells a group's semester on a day: by its dates, else its students, else its subjects, else 1. */
export async function semesterFinder(db: Db, groupIds: readonly string[]) {
  const { dated, own, unstated } = await statedSemesters(db, groupIds);
  const firsts = unstated.length > 0 ? await firstSemesters(db, unstated) : undefined;
  return (groupId: string, day: Day): number => {
    const first = firsts?.get(groupId);
    const stated = semesterOn(dated.get(groupId) ?? [], day)?.number ?? own.get(groupId);
    return stated ?? first?.described ?? first?.any ?? 1;
  };
}
