import { eq } from 'drizzle-orm';
import { enrolmentsOfStudents, isInForce, subjects } from '../academics';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { grades } from './tables';

/**
 * Finds which group's subject a grade belongs to, where that need not be the student's own group:
 * one already graded (before a move, say), or one taken with another group.
 */
export async function gradedSubjectFinder(db: Db, studentIds: readonly string[], at: string) {
  const place = (studentId: string, semester: number, key: string) =>
    `${studentId} ${semester} ${key}`;
  const known = new Map<string, string>();
  for (const [studentId, enrolments] of await enrolmentsOfStudents(db, studentIds)) {
    for (const enrolment of enrolments.filter((each) => isInForce(each, at))) {
      const { subject } = enrolment;
      if (subject) known.set(place(studentId, subject.semester, subject.key), subject.id);
    }
  }
  const { id, semester, key } = subjects;
  const graded = await db
    .select({ studentId: grades.studentId, id, semester, key })
    .from(grades)
    .innerJoin(subjects, eq(subjects.id, grades.subjectId))
    .where(isAnyOf(grades.studentId, studentIds));
  for (const row of graded) known.set(place(row.studentId, row.semester, row.key), row.id);
  return (studentId: string, semester: number, key: string) =>
    known.get(place(studentId, semester, key));
}
