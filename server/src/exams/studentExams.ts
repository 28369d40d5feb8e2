import { and, eq, sql } from 'drizzle-orm';
import { canBeBarred, FAILURES_THAT_LOCK, isAhead, type Exam } from '@portal/contract/exams';
import { attends, memberships, subjects, type Membership, type Subject } from '../academics';
import { isBarred } from '../attendance';
import { hasUsablePhoto } from '../faces';
import { listParameter } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { found } from '../platform/errors';
import { perPortal, type Portal } from '../platform/portal';
import { attempts } from '../quizzes';
import { ATTEMPT_FIELDS } from './sittings';
import { endOf, isLocked, scoreOf, stateOf, timingOf, type Standing } from './standing';
import { exams, sittings } from './tables';

type Row = Standing & { subject: Subject; hasPhoto: boolean };

const STUDENT = sql.placeholder('studentId');

const selectRows = (db: Db) =>
  db
    .select({
      exam: exams,
      subject: subjects,
      sitting: sittings,
      attempt: ATTEMPT_FIELDS,
      hasPhoto: hasUsablePhoto(STUDENT),
    })
    .from(exams)
    .innerJoin(subjects, eq(subjects.id, exams.subjectId))
    .leftJoin(sittings, and(eq(sittings.examId, exams.id), eq(sittings.studentId, STUDENT)))
    .leftJoin(attempts, eq(attempts.id, sittings.testId));

const candidatesOf = perPortal(({ db }) => ({
  /** The exams of the student's groups, and those at which they have a sitting. */
  all: selectRows(db)
    .where(
      sql`${exams.id} in (
        select offered.id from ${exams} as offered
          join ${subjects} as taught on taught.id = offered.subject_id
          where taught.group_id = any(${listParameter('groupIds')})
        union select own.exam_id from ${sittings} as own where own.student_id = ${STUDENT})`,
    )
    .orderBy(exams.startsAt, exams.id)
    .prepare('exams_of_student'),
  one: selectRows(db)
    .where(eq(exams.id, sql.placeholder('examId')))
    .prepare('exam_of_student'),
}));

const ownOf = (rows: Row[], { enrolments }: Membership) =>
  rows.filter(
    ({ exam, subject, sitting }) =>
      sitting !== null ||
      (!exam.isRetake && attends(enrolments, { subject, subgroup: null, at: endOf(exam) })),
  );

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
export async function examsOfStudent(portal: Portal, studentId: string): Promise<Exam[]> {
  const membership = await memberships(portal).get(studentId);
  const rows = await candidatesOf(portal).all.execute({ studentId, groupIds: membership.groupIds });
  return ownOf(rows, membership).map((row) => asSeen(portal, row));
}

/** The exam, or a 404 unless it is the student's. */
export async function examOfStudent(
  portal: Portal,
  studentId: string,
  examId: string,
): Promise<Exam> {
  const membership = await memberships(portal).get(studentId);
  const rows = await candidatesOf(portal).one.execute({ studentId, examId });
  const exam = asSeen(portal, found(ownOf(rows, membership), 'exam'));
  const barred = canBeBarred(exam) && (await isBarred(portal, studentId, exam.subjectId));
  return barred ? { ...exam, obstacle: 'barred' } : exam;
}
