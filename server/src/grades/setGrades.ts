import { subjects, type Subject } from '../academics';
import { compareRecords } from '../imports';
import { tellStudents } from '../live';
import { notify, type Notice } from '../notifications';
import { isAnyOf, writeRows } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import type { Portal } from '../platform/portal';
import { scaleOf } from './scale';
import { grades } from './tables';

export interface NewGrade {
  studentId: string;
  subjectId: string;
  /** From 0 to 100. */
  score: number;
}

const SUBJECTS_NAMED = 3;
const keyOf = ({ studentId, subjectId }: NewGrade) => `${studentId} ${subjectId}`;

function noticeOf(studentId: string, changes: { subject: Subject; score: number }[]): Notice {
  const named = changes.slice(0, SUBJECTS_NAMED).map((it) => `${it.subject.name}: ${it.score}`);
  const body = `${named.join('; ')}${changes.length > SUBJECTS_NAMED ? '; …' : ''}`;
  const several = changes.length > 1;
  const semester = Math.max(...changes.map(({ subject }) => subject.semester));
  return {
    studentIds: [studentId],
    type: 'grade',
    targetRoute: `/grades?semester=${semester}`,
    text: {
      uz: { title: several ? 'Yangi baholar' : 'Yangi baho', body },
      ru: { title: several ? 'Новые оценки' : 'Новая оценка', body },
      en: { title: several ? 'New grades' : 'New grade', body },
    },
  };
}

/** Stores scores, and gives each student one notification for those that are new or changed. */
export async function setGrades(portal: Portal, tx: Tx, wanted: readonly NewGrade[]) {
  const distinct = new Map(
    wanted.map(({ studentId, subjectId, score }) => {
      const grade = { studentId, subjectId, score };
      return [keyOf(grade), grade];
    }),
  );
  const studentIds = [...new Set(wanted.map(({ studentId }) => studentId))];
  const rows = await tx.select().from(grades).where(isAnyOf(grades.studentId, studentIds));
  const stored = new Map(rows.map((grade) => [keyOf(grade), grade]));
  const { changed, counts } = compareRecords([...distinct.values()], (it) => stored.get(keyOf(it)));

  const markOf = scaleOf(portal);
  const gradedAt = portal.clock.iso();
  await writeRows(
    tx,
    grades,
    changed.map((grade) => ({ ...grade, mark: markOf(grade.score), gradedAt })),
    { onConflict: { key: ['studentId', 'subjectId'], update: ['score', 'mark', 'gradedAt'] } },
  );

  const subjectIds = [...new Set(changed.map(({ subjectId }) => subjectId))];
  const graded = await tx.select().from(subjects).where(isAnyOf(subjects.id, subjectIds));
  const subjectsById = new Map(graded.map((subject) => [subject.id, subject]));
  const byStudent = groupBy(
    changed.map((grade) => ({ ...grade, subject: subjectsById.get(grade.subjectId) as Subject })),
    ({ studentId }) => studentId,
  );
  await notify(
    portal,
    tx,
    [...byStudent].map(([studentId, changes]) => noticeOf(studentId, changes)),
  );
  await tellStudents(portal, tx, [...byStudent.keys()], 'grades', 'retakes');
  return counts;
}
