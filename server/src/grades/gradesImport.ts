import { MAX_SCORE } from '@portal/contract/grades';
import { ensureSubjects, studentFinder, type StudentRecord } from '../academics';
import { COLUMN, defineImporter, distinctRows, nameKey, refuseOn } from '../imports';
import { gradedSubjectFinder } from './gradedSubjects';
import { setGrades } from './setGrades';

export const gradesImport = defineImporter({
  kind: 'grades',
  columns: {
    studentNo: COLUMN.studentNo,
    subject: COLUMN.subject,
    semester: COLUMN.semester,
    score: {
      type: 'number',
      min: 0,
      max: MAX_SCORE,
      aliases: ['points', 'total', 'ball', 'bali', 'jami ball', 'балл', 'баллы', 'итоговый балл'],
    },
  },

  async store(tx, allRows, { portal }) {
    const studentOf = await studentFinder(
      tx,
      allRows.map(({ studentNo }) => studentNo),
    );
    const keyed = allRows.map((row) => ({ ...row, student: studentOf(row.studentNo) }));
    refuseOn(
      keyed
        .filter(({ student }) => !student)
        .map(({ row }) => ({ row, column: 'studentNo', cause: 'no student has this number' })),
    );
    const names = new Map(allRows.map(({ row, subject }) => [row, subject]));
    const rows = distinctRows(
      keyed.map(({ row, student, semester, subject, score }) => {
        const { id: studentId, groupId } = student as StudentRecord;
        return { row, studentId, groupId, semester, key: nameKey(subject), score };
      }),
      'score',
      ({ studentId, semester, key }) => `${studentId} ${semester} ${key}`,
    ).map((row) => ({ ...row, name: names.get(row.row) as string }));

    const studentIds = [...new Set(rows.map(({ studentId }) => studentId))];
    const findSubject = await gradedSubjectFinder(tx, studentIds, portal.clock.iso());
    const placed = rows.map((row) => ({
      ...row,
      subjectId: findSubject(row.studentId, row.semester, row.key),
    }));
    // Past semesters often have grades and no timetable, so their subjects are made here.
    const { subjectFor, created } = await ensureSubjects(
      tx,
      placed.filter(({ subjectId }) => !subjectId),
    );
    const counts = await setGrades(
      portal,
      tx,
      placed.map((row) => ({ ...row, subjectId: row.subjectId ?? subjectFor(row).id })),
    );
    return { ...counts, newSubjects: [...new Set(created.map(({ name }) => name))] };
  },
});
