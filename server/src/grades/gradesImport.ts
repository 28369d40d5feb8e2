import { MAX_SCORE } from '@portal/contract/grades';
import type { ImportProblem } from '@portal/contract/imports';
import {
  distinctNames,
  ensureSubjects,
  studentFinder,
  subjectsOfGroups,
  subjectSpeller,
  type Subject,
} from '../academics';
import { COLUMN, defineImporter, distinctRows, withKnownStudents } from '../imports';
import { groupBy } from '../platform/groupBy';
import { gradedSubjectFinder } from './gradedSubjects';
import { setGrades } from './setGrades';

/** A new subject in a semester whose subjects were known is more likely misspelt than new. */
function likelySlips(
  created: readonly Subject[],
  offered: readonly Subject[],
  rowOf: (subject: Subject) => number | undefined,
): ImportProblem[] {
  const termOf = ({ groupId, semester }: Subject) => `${groupId} ${semester}`;
  const byTerm = groupBy(offered, termOf);
  return created.flatMap((subject) => {
    const others = byTerm.get(termOf(subject))?.map(({ name }) => `"${name}"`);
    if (!others) return [];
    const cause = `"${subject.name}" is new in the group's semester ${subject.semester}, which has ${others.join(', ')}; if it is misspelt, merge it`;
    return { row: rowOf(subject), column: 'subject', cause };
  });
}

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
    const keyed = withKnownStudents(allRows, studentOf);
    const groupIds = [...new Set(keyed.map(({ student }) => student.groupId))];
    const spell = await subjectSpeller(tx, groupIds);
    const names = new Map(allRows.map(({ row, subject }) => [row, subject]));
    const rows = distinctRows(
      keyed.map(({ row, student, semester, subject, score }) => {
        const { id: studentId, groupId } = student;
        return { row, studentId, groupId, semester, key: spell(groupId, subject).key, score };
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
    const offered = await subjectsOfGroups(tx, groupIds);
    const unplaced = placed.filter(({ subjectId }) => !subjectId);
    const { subjectFor, created } = await ensureSubjects(tx, unplaced);
    const counts = await setGrades(
      portal,
      tx,
      placed.map((row) => ({ ...row, subjectId: row.subjectId ?? subjectFor(row).id })),
    );
    const rowsBySubject = groupBy(unplaced, subjectFor);
    const warnings = likelySlips(
      created,
      offered,
      (subject) => rowsBySubject.get(subject)?.[0]?.row,
    );
    return { ...counts, newSubjects: distinctNames(created), warnings };
  },
});
