import { and, eq, gt, lte } from 'drizzle-orm';
import { z } from 'zod';
import { isPastDeadline } from '@portal/contract/assignments';
import { idSchema, instantInputSchema, nameSchema } from '@portal/contract/common';
import { fileUrlsSchema } from '@portal/contract/uploads';
import { studentsOfSubject, subjectById } from '../academics';
import { tellStudents } from '../live';
import { notify } from '../notifications';
import { newId } from '../platform/database/columns';
import type { Db, Tx } from '../platform/database/types';
import { conflict, found, invalid } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { keepFiles, releaseFiles } from '../uploads';
import { deadlineNotice } from './notices';
import { assignments, submissions, type AssignmentRow } from './tables';

const fields = {
  title: nameSchema,
  brief: z.string().trim().max(50_000),
  deadline: instantInputSchema,
  maxScore: z.number().positive().max(1000),
  allowLate: z.boolean(),
  attachments: fileUrlsSchema,
};
export const newAssignmentSchema = z.strictObject({
  ...fields,
  subjectId: idSchema,
  brief: fields.brief.default(''),
  allowLate: fields.allowLate.default(false),
  attachments: fields.attachments.default([]),
});
export const assignmentChangeSchema = z.strictObject(fields).partial();

export const selectAssignment = (db: Db, id: string) =>
  db.select().from(assignments).where(eq(assignments.id, id));

const lockAssignment = async (tx: Tx, id: string) =>
  found(await selectAssignment(tx, id).for('update'), 'assignment');

/** Makes these the assignment's files, and gives up the ones that it had. */
async function attach(
  tx: Tx,
  { id, attachments }: Pick<AssignmentRow, 'id' | 'attachments'>,
  urls: string[],
) {
  const holder = `assignment ${id}`;
  await releaseFiles(
    tx,
    attachments.map(({ url }) => url),
    holder,
  );
  return keepFiles(tx, null, urls, holder);
}

/** Refreshes the subject's students' apps and, given a type, tells them of the deadline. */
async function tellClass(
  portal: Portal,
  tx: Tx,
  assignment: AssignmentRow,
  type?: Parameters<typeof deadlineNotice>[0],
) {
  const studentIds = await studentsOfSubject(tx, assignment.subjectId, portal.clock.iso());
  await tellStudents(portal, tx, studentIds, 'assignments');
  if (!type) return;
  const { name } = await subjectById(tx, assignment.subjectId);
  const notice = deadlineNotice(type, assignment, name, portal.clock.utcOffset);
  await notify(portal, tx, [{ ...notice, studentIds }]);
}

export async function setAssignment(
  portal: Portal,
  tx: Tx,
  given: z.infer<typeof newAssignmentSchema>,
): Promise<AssignmentRow> {
  if (isPastDeadline(given, portal.clock.now())) throw invalid('deadline: has already passed');
  await subjectById(tx, given.subjectId);
  const id = newId();
  const attachments = await attach(tx, { id, attachments: [] }, given.attachments);
  const values = { ...given, id, attachments, createdAt: portal.clock.iso() };
  const assignment = found(await tx.insert(assignments).values(values).returning(), 'assignment');
  await tellClass(portal, tx, assignment, 'assignment_set');
  return assignment;
}

export async function changeAssignment(
  portal: Portal,
  tx: Tx,
  id: string,
  change: z.infer<typeof assignmentChangeSchema>,
): Promise<AssignmentRow> {
  const before = await lockAssignment(tx, id);
  const attachments = change.attachments
    ? await attach(tx, before, change.attachments)
    : before.attachments;
  const after = { ...before, ...change, attachments };
  const itsWork = eq(submissions.assignmentId, id);
  if (await tx.$count(submissions, and(itsWork, gt(submissions.score, after.maxScore)))) {
    throw conflict('score_above_maximum', 'A submission already has a score above that maxScore.');
  }
  await tx.update(assignments).set(after).where(eq(assignments.id, id));
  // An extension forgives lateness, while an earlier deadline never makes accepted work late.
  await tx
    .update(submissions)
    .set({ late: false })
    .where(and(itsWork, eq(submissions.late, true), lte(submissions.createdAt, after.deadline)));
  const moved = after.deadline !== before.deadline;
  await tellClass(portal, tx, after, moved ? 'assignment_moved' : undefined);
  return after;
}

export async function deleteAssignment(portal: Portal, tx: Tx, id: string): Promise<void> {
  const assignment = await lockAssignment(tx, id);
  if (await tx.$count(submissions, eq(submissions.assignmentId, id))) {
    throw conflict('has_submissions', 'Students have handed in work, so this cannot be deleted.');
  }
  await attach(tx, assignment, []);
  await tx.delete(assignments).where(eq(assignments.id, id));
  await tellClass(portal, tx, assignment);
}
