import { and, desc, eq, getTableColumns, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { enrolments, semesters, students, subjects } from '../academics';
import { listOf } from '../platform/database/listOf';
import { perPortal } from '../platform/portal';
import { EXCUSE_FIELDS } from './queries';
import { excuses, marks } from './tables';

/** All that a student's read needs from the database, in one round trip. */
export const studentFactsOf = perPortal(({ db }) => {
  const student = sql.placeholder('studentId');
  const ownMark = eq(marks.studentId, student);
  const ownEnrolment = eq(enrolments.studentId, student);
  const enrolledIn = (column: PgColumn, where?: SQL) =>
    db.select({ column }).from(enrolments).where(and(ownEnrolment, where));
  const inForce = isNull(enrolments.endsAt);
  const ownGroup = enrolledIn(enrolments.groupId, and(inForce, isNull(enrolments.subjectId)));
  const hasBegun = lte(semesters.start, sql.placeholder('today'));
  const begunSemester = db
    .select({ number: semesters.number })
    .from(semesters)
    .where(and(inArray(semesters.groupId, ownGroup), hasBegun))
    .orderBy(desc(semesters.start))
    .limit(1);
  const markedIds = db
    .select({ ids: sql`string_agg(${marks.lessonId}, ' ')` })
    .from(marks)
    .where(ownMark);

  return db
    .select({
      ownSemester: students.semester,
      begunSemester: sql<number | null>`${begunSemester}`,
      markedIds: sql<string | null>`${markedIds}`,
      notPresent: listOf(
        getTableColumns(marks),
        sql`from ${marks} where ${ownMark} and ${marks.status} <> 'present'`,
      ),
      excuses: listOf(
        EXCUSE_FIELDS,
        sql`from ${excuses} where ${eq(excuses.studentId, student)} order by ${excuses.number} desc`,
      ),
      offered: listOf(
        getTableColumns(subjects),
        sql`from ${subjects} where ${inArray(subjects.groupId, enrolledIn(enrolments.groupId))}`,
      ),
    })
    .from(students)
    .where(eq(students.id, student))
    .prepare('attendance_of_student');
});
