import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { subjects } from '../academics';
import type { Db } from '../platform/database/types';
import { lessons, type StudentLesson } from '../timetable';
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

type MarkedLesson = Awaited<ReturnType<typeof selectMarkedLessons>>[number];

export const asStudentLesson = ({ lesson, subject }: MarkedLesson): StudentLesson => ({
  ...lesson,
  startsAt: Date.parse(lesson.start),
  endsAt: Date.parse(lesson.end),
  subject,
});
