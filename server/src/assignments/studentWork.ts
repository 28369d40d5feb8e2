import { and, desc, eq, gt, inArray, notInArray, or, sql, type Placeholder } from 'drizzle-orm';
import {
  byUrgency,
  standingOf,
  type Assignment,
  type AssignmentSummary,
} from '@portal/contract/assignments';
import { DAY, toIso } from '@portal/contract/time';
import { ownSubjects, students, subjects } from '../academics';
import { listOf } from '../platform/database/listOf';
import { isAnyOf, listParameter } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { found, notFound } from '../platform/errors';
import { perPortal, type Portal } from '../platform/portal';
import { assignments, submissions } from './tables';

/** After this, work that was never handed in stops heading the list. */
const MISSED_WORK_LISTED_FOR = 120 * DAY;

const sentIdsOf = (db: Db, studentId: string | Placeholder) =>
  db
    .select({ id: submissions.assignmentId })
    .from(submissions)
    .where(eq(submissions.studentId, studentId));

/** The work that the student handed in, with its newest outcome, and the rest that is set lately. */
const listsOf = perPortal(({ db }) => {
  const studentId = sql.placeholder('studentId');
  const { id, subjectId, title, deadline, maxScore, allowLate } = assignments;
  const summary = {
    id,
    subjectId,
    subjectName: subjects.name,
    title,
    deadline,
    maxScore,
    allowLate,
  };
  const withSubjects = sql`${assignments} join ${subjects} on ${eq(subjects.id, subjectId)}`;
  const { assignmentId, attempt, score, late } = submissions;
  const newest = db
    .selectDistinctOn([assignmentId], { assignmentId, score, late })
    .from(submissions)
    .where(eq(submissions.studentId, studentId))
    .orderBy(assignmentId, desc(attempt));
  const isUnsent = and(
    sql`${subjectId} = any(${listParameter('subjectIds')})`,
    gt(deadline, sql.placeholder('since')),
    notInArray(id, sentIdsOf(db, studentId)),
  );
  return db
    .select({
      sent: listOf(
        { ...summary, score, late },
        sql`from ${withSubjects} join ${newest} as ${submissions} on ${eq(assignmentId, id)}`,
      ),
      unsent: listOf(summary, sql`from ${withSubjects} where ${isUnsent}`),
    })
    .from(students)
    .where(eq(students.id, studentId))
    .prepare('assignments_of_student');
});

const ownSubjectIds = async (portal: Portal, studentId: string) =>
  (await ownSubjects(portal, studentId)).map(({ id }) => id);

/** The work set in the student's subjects, and any that they handed in with an earlier group. */
export async function assignmentsOfStudent(
  portal: Portal,
  studentId: string,
): Promise<AssignmentSummary[]> {
  const now = portal.clock.now();
  const lists = await listsOf(portal).execute({
    studentId,
    subjectIds: await ownSubjectIds(portal, studentId),
    since: toIso(now - MISSED_WORK_LISTED_FOR),
  });
  const { sent, unsent } = found(lists, 'student');
  return byUrgency(
    [
      ...sent.map((row) => Object.assign(row, standingOf(row, row, now))),
      ...unsent.map((row) => Object.assign(row, standingOf(row, undefined, now))),
    ],
    now,
  );
}

export const historyOf = (db: Db, studentId: string, assignmentId: string) =>
  db
    .select()
    .from(submissions)
    .where(and(eq(submissions.studentId, studentId), eq(submissions.assignmentId, assignmentId)))
    .orderBy(desc(submissions.attempt));

export async function assignmentOfStudent(
  portal: Portal,
  studentId: string,
  id: string,
): Promise<Assignment> {
  const { db, clock } = portal;
  const rows = await db
    .select({ assignment: assignments, subjectName: subjects.name })
    .from(assignments)
    .innerJoin(subjects, eq(subjects.id, assignments.subjectId))
    .where(eq(assignments.id, id));
  const { assignment, subjectName } = found(rows, 'assignment');
  const history = await historyOf(db, studentId, id);
  const isOwn =
    history.length > 0 || (await ownSubjectIds(portal, studentId)).includes(assignment.subjectId);
  if (!isOwn) throw notFound('assignment');
  const standing = standingOf(assignment, history[0], clock.now());
  return { ...assignment, ...standing, subjectName, submissions: history };
}

export async function isOwnAttachment(portal: Portal, studentId: string, url: string) {
  const isOwn = or(
    isAnyOf(assignments.subjectId, await ownSubjectIds(portal, studentId)),
    inArray(assignments.id, sentIdsOf(portal.db, studentId)),
  );
  const holdsFile = sql`${assignments.attachments} @> ${JSON.stringify([{ url }])}::text::jsonb`;
  return (await portal.db.$count(assignments, and(isOwn, holdsFile))) > 0;
}
