import { and, eq, sql } from 'drizzle-orm';
import { FAILURES_THAT_LOCK, type Exam } from '@portal/contract/exams';
import { attends, enrolmentsOfStudents, subjects, type Subject } from '../academics';
import { isBarred } from '../attendance';
import { hasUsablePhoto } from '../faces';
import { found } from '../platform/errors';
import { perPortal, type Portal } from '../platform/portal';
import { attempts } from '../quizzes';
import { ATTEMPT_FIELDS } from './sittings';
import { endOf, isLocked, scoreOf, stateOf, timingOf, type Standing } from './standing';
import { exams, sittings } from './tables';

type Row = Standing & { subject: Subject; hasPhoto: boolean };

/** The exams of the student's groups, and those at which they have a sitting. */
const candidatesOf = perPortal(({ db }) => {
  const studentId = sql.placeholder('studentId');
  return db
    .select({
      exam: exams,
      subject: subjects,
      sitting: sittings,
      attempt: ATTEMPT_FIELDS,
      hasPhoto: hasUsablePhoto(studentId),
    })
    .from(exams)
    .innerJoin(subjects, eq(subjects.id, exams.subjectId))
    .leftJoin(sittings, and(eq(sittings.examId, exams.id), eq(sittings.studentId, studentId)))
    .leftJoin(attempts, eq(attempts.id, sittings.testId))
    .where(
      sql`${exams.id} = any(array(
        select offered.id from ${exams} as offered
          join ${subjects} as taught on taught.id = offered.subject_id
          where taught.group_id = any(${sql.placeholder('groupIds')}::text[])
        union select own.exam_id from ${sittings} as own where own.student_id = ${studentId}))`,
    )
    .orderBy(exams.startsAt, exams.id)
    .prepare('exams_of_student');
});

async function rowsOf(portal: Portal, studentId: string): Promise<Row[]> {
  const enrolments = (await enrolmentsOfStudents(portal.db, [studentId])).get(studentId) ?? [];
  const groupIds = enrolments.map(({ groupId }) => groupId);
  const rows = await candidatesOf(portal).execute({ studentId, groupIds });
  return rows.filter(
    ({ exam, subject, sitting }) =>
      sitting !== null ||
      (!exam.isRetake && attends(enrolments, { subject, subgroup: null, at: endOf(exam) })),
  );
}

async function obstacleOf(portal: Portal, studentId: string, row: Row): Promise<Exam['obstacle']> {
  const { exam, sitting, hasPhoto } = row;
  // A retake is the way back for a barred student, and a mock exam counts for nothing.
  const canBar = !exam.isRetake && exam.mockUntil === null;
  if (canBar && (await isBarred(portal, studentId, exam.subjectId))) return 'barred';
  if (isLocked(sitting)) return 'locked';
  return exam.questionSetId !== null && !hasPhoto ? 'noPhoto' : null;
}

async function asSeenBy(portal: Portal, studentId: string, row: Row): Promise<Exam> {
  const { exam, subject, sitting } = row;
  const state = stateOf(row, portal.clock.now());
  const testId = sitting?.testId ?? null;
  const isAhead = !testId && ['scheduled', 'open', 'inProgress'].includes(state);
  return {
    id: exam.id,
    subjectId: subject.id,
    subjectName: subject.name,
    durationSec: exam.durationSec,
    room: exam.room,
    isRetake: exam.isRetake,
    ...timingOf(row),
    state,
    result: state === 'graded' ? scoreOf(row) : null,
    obstacle: isAhead ? await obstacleOf(portal, studentId, row) : null,
    checksLeft: Math.max(0, FAILURES_THAT_LOCK - (sitting?.failures ?? 0)),
    testId,
    pausedUntil: (state === 'inProgress' && sitting?.pausedUntil) || null,
    flagged: Boolean(sitting?.flags),
  };
}

export async function examsOfStudent(portal: Portal, studentId: string): Promise<Exam[]> {
  const list: Exam[] = [];
  for (const row of await rowsOf(portal, studentId)) {
    list.push(await asSeenBy(portal, studentId, row));
  }
  return list;
}

/** The exam, or a 404 unless it is the student's. */
export async function examOfStudent(portal: Portal, studentId: string, id: string): Promise<Exam> {
  const rows = (await rowsOf(portal, studentId)).filter(({ exam }) => exam.id === id);
  return asSeenBy(portal, studentId, found(rows, 'exam'));
}
