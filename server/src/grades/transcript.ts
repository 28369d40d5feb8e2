import { eq, sql } from 'drizzle-orm';
import type { GradeList } from '@portal/contract/grades';
import { subjects } from '../academics';
import { perDb } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import type { Portal } from '../platform/portal';
import { FAILING_MARK, gpaOf } from './scale';
import { grades } from './tables';

const gradesOf = perDb((db) =>
  db
    .select({
      subjectId: grades.subjectId,
      subject: subjects,
      score: grades.score,
      mark: grades.mark,
      failed: sql<boolean>`${grades.mark} = ${sql.raw(String(FAILING_MARK))}`,
      gradedAt: grades.gradedAt,
    })
    .from(grades)
    .innerJoin(subjects, eq(subjects.id, grades.subjectId))
    .where(eq(grades.studentId, sql.placeholder('studentId')))
    .orderBy(subjects.semester, subjects.key)
    .prepare('grades_of_student'),
);

/** By semester, then by subject. */
export const gradesOfStudent = (db: Db, studentId: string) => gradesOf(db).execute({ studentId });
export type StudentGrade = Awaited<ReturnType<typeof gradesOfStudent>>[number];

export async function transcriptOf(portal: Portal, studentId: string): Promise<GradeList> {
  const rows = await gradesOfStudent(portal.db, studentId);
  const list = rows.map(({ subject, ...grade }) => ({
    ...grade,
    subjectName: subject.name,
    semester: subject.semester,
    credits: subject.credits,
    letter: String(grade.mark),
  }));
  const semesters = [...groupBy(list, ({ semester }) => semester)].map(([semester, marks]) => ({
    semester,
    gpa: gpaOf(marks),
  }));
  return { grades: list, gpa: gpaOf(list), semesters };
}
