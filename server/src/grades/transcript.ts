import { eq, sql, type Placeholder } from 'drizzle-orm';
import type { GradeList } from '@portal/contract/grades';
import { subjects } from '../academics';
import type { Db } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import { perPortal, type Portal } from '../platform/portal';
import { FAILING_MARK, gpaOf } from './scale';
import { grades } from './tables';

const selectGrades = (db: Db, studentId: string | Placeholder) =>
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
    .where(eq(grades.studentId, studentId))
    .orderBy(subjects.semester, subjects.key);
export type StudentGrade = Awaited<ReturnType<typeof selectGrades>>[number];

/** By semester, then by subject. */
export const gradesOfStudent = (db: Db, studentId: string): Promise<StudentGrade[]> =>
  selectGrades(db, studentId);

const gradesQueryOf = perPortal(({ db }) =>
  selectGrades(db, sql.placeholder('studentId')).prepare('grades_of_student'),
);

export async function transcriptOf(portal: Portal, studentId: string): Promise<GradeList> {
  const rows = await gradesQueryOf(portal).execute({ studentId });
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
