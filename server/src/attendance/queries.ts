import { and, desc, eq, getTableColumns, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { enrolments, semesters, students, subjects } from '../academics';
import type { Db } from '../platform/database/types';
import { perPortal } from '../platform/portal';
import { lessons } from '../timetable';
import { excuses, marks } from './tables';

const { number: _number, studentId: _studentId, ...fieldsOfExcuse } = getTableColumns(excuses);
/** An excuse as its student reads it. */
export const EXCUSE_FIELDS = fieldsOfExcuse;

const { id, start, end, type, status } = lessons;
const LESSON_FIELDS = { id, start, end, type, status };

export const selectMarkedLessons = (db: Db, where: SQL | undefined) =>
  db
    .select({ mark: marks, lesson: LESSON_FIELDS, subject: subjects })
    .from(marks)
    .innerJoin(lessons, eq(lessons.id, marks.lessonId))
    .innerJoin(subjects, eq(subjects.id, lessons.subjectId))
    .where(where)
    .orderBy(lessons.start);

/** The statements of a student's read. Each takes `studentId`. */
export const statementsOf = perPortal(({ db }) => {
  const student = sql.placeholder('studentId');
  const ownGroups = db
    .select({ id: enrolments.groupId })
    .from(enrolments)
    .where(and(eq(enrolments.studentId, student), isNull(enrolments.endsAt)));
  const begunSemester = db
    .select({ number: semesters.number })
    .from(semesters)
    .where(
      and(
        eq(semesters.groupId, enrolments.groupId),
        lte(semesters.start, sql.placeholder('today')),
      ),
    )
    .orderBy(desc(semesters.start))
    .limit(1);
  return {
    markedIds: db
      .select({ ids: sql<string | null>`string_agg(${marks.lessonId}, ' ')` })
      .from(marks)
      .where(eq(marks.studentId, student))
      .prepare('attendance_marked_ids'),
    notPresent: db
      .select()
      .from(marks)
      .where(and(eq(marks.studentId, student), sql`${marks.status} <> 'present'`))
      .prepare('attendance_not_present'),
    excuses: db
      .select(EXCUSE_FIELDS)
      .from(excuses)
      .where(eq(excuses.studentId, student))
      .orderBy(desc(excuses.number))
      .prepare('attendance_excuses'),
    enrolments: db
      .select({
        ...getTableColumns(enrolments),
        subject: { id: subjects.id, key: subjects.key, semester: subjects.semester },
        ownSemester: students.semester,
        begunSemester: sql<number | null>`${begunSemester}`,
      })
      .from(enrolments)
      .innerJoin(students, eq(students.id, enrolments.studentId))
      .leftJoin(subjects, eq(subjects.id, enrolments.subjectId))
      .where(eq(enrolments.studentId, student))
      .prepare('attendance_enrolments'),
    offeredSubjects: db
      .select()
      .from(subjects)
      .where(inArray(subjects.groupId, ownGroups))
      .prepare('attendance_subjects'),
  };
});
