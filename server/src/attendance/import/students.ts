import type { ImportProblem } from '@portal/contract/imports';
import { studentFinder, students } from '../../academics';
import { refuseOn } from '../../imports';
import { isAnyOf } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import { groupBy } from '../../platform/groupBy';
import type { AttendanceRow } from './columns';

const HOW_TO_ADD_HEMIS_IDS = 'import the students again with a hemisId column, then this file';

/** Each row with its student's id. A student who cannot be found is named once, and refuses all. */
export async function withStudents(db: Db, rows: readonly AttendanceRow[]) {
  const distinct = (field: 'studentNo' | 'hemisId') => [
    ...new Set(rows.flatMap((row) => row[field] ?? [])),
  ];
  const withNumber = await studentFinder(db, distinct('studentNo'));
  const withHemisId = groupBy(
    await db
      .select()
      .from(students)
      .where(isAnyOf(students.hemisId, distinct('hemisId'))),
    ({ hemisId }) => hemisId,
  );

  function find({ studentNo, hemisId, studentName }: AttendanceRow): string | ImportProblem {
    if (studentNo) {
      const cause = `no student has the number ${studentNo}`;
      return withNumber(studentNo)?.id ?? { column: 'studentNo', cause };
    }
    if (!hemisId) {
      const hasColumn = studentNo === null || hemisId === null;
      const cause = hasColumn ? 'the cell is empty' : 'the header has no column for studentNo';
      return { column: 'studentNo', cause };
    }
    const [student, twin] = withHemisId.get(hemisId) ?? [];
    if (student && !twin) return student.id;
    const id = `the HEMIS id ${hemisId}${studentName ? ` (${studentName})` : ''}`;
    const cause = student
      ? `students ${student.studentNo} and ${twin?.studentNo} both have ${id}; correct one`
      : `no student has ${id}; ${HOW_TO_ADD_HEMIS_IDS}`;
    return { column: 'hemisId', cause };
  }

  const known = new Map<string, string | ImportProblem>();
  const problems: ImportProblem[] = [];
  const matched = rows.flatMap((row) => {
    const key = `${row.studentNo} ${row.hemisId}`;
    const result = known.get(key) ?? find(row);
    if (typeof result !== 'string' && !known.has(key)) problems.push({ row: row.row, ...result });
    known.set(key, result);
    return typeof result === 'string' ? [{ row, studentId: result }] : [];
  });
  refuseOn(problems);
  return matched;
}
export type StudentRow = Awaited<ReturnType<typeof withStudents>>[number];
