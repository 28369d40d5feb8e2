import { and, eq, sql } from 'drizzle-orm';
import { canBeBarred, FAILURES_THAT_LOCK, isAhead, type Exam } from '@portal/contract/exams';
import { attends, memberships, subjects, type Subject } from '../academics';
import { isBarred } from '../attendance';
import { hasUsablePhoto } from '../faces';
import { listParameter } from '../platform/database/queries';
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
      sql`${exams.id} in (
        select offered.id from ${exams} as offered
          join ${subjects} as taught on taught.id = offered.subject_id
          where taught.group_id = any(${listParameter('groupIds')})
        union select own.exam_id from ${sittings} as own where own.student_id = ${studentId})`,
    )
    .orderBy(exams.startsAt, exams.id)
    .prepare('exams_of_student');
});

async function rowsOf(portal: Portal, studentId: string): Promise<Row[]> {
  const { enrolments, groupIds } = await memberships(portal).get(studentId);
  const rows = await candidatesOf(portal).execute({ studentId, groupIds });
  return rows.filter(
    ({ exam, subject, sitting }) =>
      sitting !== null ||
      (!exam.isRetake && attends(enrolments, { subject, subgroup: null, at: endOf(exam) })),
  );
}

function obstacleOf({ exam, sitting, hasPhoto }: Row): Exam['obstacle'] {
  if (isLocked(sitting)) return 'locked';
  return exam.questionSetId !== null && !hasPhoto ? 'noPhoto' : null;
}

function asSeen(portal: Portal, row: Row): Exam {
  const { exam, subject, sitting } = row;
  const state = stateOf(row, portal.clock.now());
  const testId = sitting?.testId ?? null;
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
    obstacle: !testId && isAhead(state) ? obstacleOf(row) : null,
    checksLeft: Math.max(0, FAILURES_THAT_LOCK - (sitting?.failures ?? 0)),
    testId,
    pausedUntil: (state === 'inProgress' && sitting?.pausedUntil) || null,
    flagged: Boolean(sitting?.flags),
  };
}

/** Leaves bars by attendance out, since each takes a reckoning of the whole semester. */
export const examsOfStudent = async (portal: Portal, studentId: string): Promise<Exam[]> =>
  (await rowsOf(portal, studentId)).map((row) => asSeen(portal, row));

/** The exam, or a 404 unless it is the student's. */
export async function examOfStudent(portal: Portal, studentId: string, id: string): Promise<Exam> {
  const own = (await examsOfStudent(portal, studentId)).filter((each) => each.id === id);
  const exam = found(own, 'exam');
  const barred = canBeBarred(exam) && (await isBarred(portal, studentId, exam.subjectId));
  return barred ? { ...exam, obstacle: 'barred' } : exam;
}
