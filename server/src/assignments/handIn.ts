import { eq } from 'drizzle-orm';
import { acceptsWork, isPastDeadline, type NewSubmission } from '@portal/contract/assignments';
import { toIso } from '@portal/contract/time';
import { requireOwnSubject } from '../academics';
import { tellStudents } from '../live';
import { takeTurn } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { conflict, found } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { keepFiles } from '../uploads';
import { historyOf } from './studentWork';
import { assignments, submissions } from './tables';

const MAX_ATTEMPTS = 30;

interface Work extends NewSubmission {
  assignmentId: string;
  studentId: string;
  clientId: string | null;
  /** When the request arrived, so that a busy server makes nobody late. */
  receivedAt: number;
}

export async function handIn(portal: Portal, tx: Tx, { receivedAt, ...work }: Work) {
  const { assignmentId, studentId } = work;
  const createdAt = toIso(receivedAt);
  // The lock holds the deadline still until this commits.
  const assignment = found(
    await tx.select().from(assignments).where(eq(assignments.id, assignmentId)).for('share'),
    'assignment',
  );
  await requireOwnSubject(tx, studentId, assignment.subjectId, createdAt);
  if (!acceptsWork(assignment, receivedAt)) {
    throw conflict('submission_closed', 'The deadline has passed, and late work is not accepted.');
  }
  await takeTurn(tx, `submission ${studentId} ${assignmentId}`);
  const attempt = (await historyOf(tx, studentId, assignmentId)).length + 1;
  if (attempt > MAX_ATTEMPTS) {
    throw conflict('too_many_submissions', `An assignment takes ${MAX_ATTEMPTS} submissions.`);
  }
  const files = await keepFiles(tx, studentId, work.files);
  const late = isPastDeadline(assignment, receivedAt);
  const stored = await tx
    .insert(submissions)
    .values({ ...work, files, attempt, createdAt, late })
    .returning();
  await tellStudents(portal, tx, [studentId], 'assignments');
  return found(stored, 'submission');
}
