import { and, desc, eq, gt, or, sql } from 'drizzle-orm';
import {
  byUrgency,
  standingOf,
  type Assignment,
  type AssignmentSummary,
} from '@portal/contract/assignments';
import { DAY, toIso } from '@portal/contract/time';
import { ownSubjects, subjects } from '../academics';
import { isAnyOf, listParameter } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { found, notFound } from '../platform/errors';
import { perPortal, type Portal } from '../platform/portal';
import { assignments, submissions } from './tables';

/** After this, work that was never handed in stops heading the list. */
const MISSED_WORK_LISTED_FOR = 120 * DAY;

const queriesOf = perPortal(({ db }) => {
  const { id, subjectId, title, deadline, maxScore, allowLate } = assignments;
  const { assignmentId, score, late } = submissions;
  const summary = { id, subjectId, title, deadline, maxScore, allowLate };
  return {
    newestSubmissions: db
      .selectDistinctOn([assignmentId], { assignmentId, score, late })
      .from(submissions)
      .where(eq(submissions.studentId, sql.placeholder('studentId')))
      .orderBy(assignmentId, desc(submissions.attempt))
      .prepare('newest_submissions'),
    summaries: db
      .select({ ...summary, subjectName: subjects.name })
      .from(assignments)
      .innerJoin(subjects, eq(subjects.id, subjectId))
      .where(
        or(
          sql`${id} = any(${listParameter('submittedIds')})`,
          and(
            sql`${subjectId} = any(${listParameter('subjectIds')})`,
            gt(deadline, sql.placeholder('since')),
          ),
        ),
      )
      .prepare('assignment_summaries'),
  };
});

const ownSubjectIds = async (portal: Portal, studentId: string) =>
  (await ownSubjects(portal, studentId)).map(({ id }) => id);

/** The work set in the student's subjects, and any that they handed in with an earlier group. */
export async function assignmentsOfStudent(
  portal: Portal,
  studentId: string,
): Promise<AssignmentSummary[]> {
  const now = portal.clock.now();
  const { newestSubmissions, summaries } = queriesOf(portal);
  const sent = await newestSubmissions.execute({ studentId });
  const newest = new Map(sent.map((each) => [each.assignmentId, each]));
  const rows = await summaries.execute({
    submittedIds: [...newest.keys()],
    subjectIds: await ownSubjectIds(portal, studentId),
    since: toIso(now - MISSED_WORK_LISTED_FOR),
  });
  return byUrgency(
    rows.map((row) => ({ ...row, ...standingOf(row, newest.get(row.id), now) })),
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
  const sent = await queriesOf(portal).newestSubmissions.execute({ studentId });
  const submittedIds = sent.map(({ assignmentId }) => assignmentId);
  const isOwn = or(
    isAnyOf(assignments.subjectId, await ownSubjectIds(portal, studentId)),
    isAnyOf(assignments.id, submittedIds),
  );
  const holdsFile = sql`${assignments.attachments} @> ${JSON.stringify([{ url }])}::text::jsonb`;
  return (await portal.db.$count(assignments, and(isOwn, holdsFile))) > 0;
}
