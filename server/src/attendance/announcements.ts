import { and, desc, eq } from 'drizzle-orm';
import { notify, type Notice } from '../notifications';
import { chunks, isAnyOf } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import type { Portal } from '../platform/portal';
import { absenceNotice, semesterNotice, subjectNotice } from './notices';
import { asStudentLesson, selectMarkedLessons } from './queries';
import { isCounted, rulesOf } from './rules';
import { subjectRowsOf } from './subjectRows';
import { excuses, marks } from './tables';
import { totalAttendance, type Totals } from './totals';

const STUDENTS_PER_BATCH = 500;

export interface NewAbsence {
  studentId: string;
  lessonId: string;
}

/** The limits depend on absences alone, so these totals leave every other lesson out. */
export async function absenceTotalsOf(portal: Portal, db: Db, studentIds: readonly string[]) {
  const absences = await selectMarkedLessons(
    db,
    and(isAnyOf(marks.studentId, studentIds), eq(marks.status, 'absent')),
  );
  const sent = await db
    .select()
    .from(excuses)
    .where(isAnyOf(excuses.studentId, studentIds))
    .orderBy(desc(excuses.number));
  const excusesOf = groupBy(sent, ({ studentId }) => studentId);
  const counted = absences.filter(({ lesson }) => isCounted(lesson));

  return [...groupBy(counted, ({ mark }) => mark.studentId)].flatMap(([studentId, own]) =>
    [...groupBy(own, ({ subject }) => subject.semester)].map(([semester, lessons]) => {
      const byLesson = new Map(lessons.map(({ mark }) => [mark.lessonId, mark]));
      const rows = subjectRowsOf(portal, {
        lessons: lessons.map(asStudentLesson),
        taken: [],
        markOf: (lessonId) => byLesson.get(lessonId),
        excuses: excusesOf.get(studentId) ?? [],
      });
      return { studentId, semester, totals: totalAttendance(rows, rulesOf(portal)) };
    }),
  );
}

function noticesOf(portal: Portal, totals: Totals, semester: number, newIds: ReadonlySet<string>) {
  const notices = totals.subjects.flatMap((subject) => {
    const fresh = subject.records.filter(
      ({ lessonId, excused }) => !excused && newIds.has(lessonId),
    );
    if (fresh.length === 0) return [];
    const ofAbsences = fresh.map((record) => absenceNotice(portal, subject, semester, record));
    const isNear = subject.barred || (subject.atRisk && subject.limitedBy === 'subject');
    return isNear ? [...ofAbsences, subjectNotice(subject, semester)] : ofAbsences;
  });
  const isNear = notices.length > 0 && totals.standing !== 'clear';
  return isNear ? [...notices, semesterNotice(totals, semester)] : notices;
}

/** Tells of each absence that counts against its student, and of the limits that it brings near. */
export async function announceAbsences(portal: Portal, tx: Tx, absences: readonly NewAbsence[]) {
  const byStudent = groupBy(absences, ({ studentId }) => studentId);
  for (const studentIds of chunks([...byStudent.keys()], STUDENTS_PER_BATCH)) {
    const notices = (await absenceTotalsOf(portal, tx, studentIds)).flatMap(
      ({ studentId, semester, totals }): Notice[] => {
        const newIds = new Set(byStudent.get(studentId)?.map(({ lessonId }) => lessonId));
        return noticesOf(portal, totals, semester, newIds).map((notice) => ({
          ...notice,
          studentIds: [studentId],
        }));
      },
    );
    await notify(portal, tx, notices);
  }
}
