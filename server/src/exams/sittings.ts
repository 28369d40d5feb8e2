import { and, eq } from 'drizzle-orm';
import { studentsOfSubject } from '../academics';
import { tellStudents } from '../live';
import type { Db, Tx } from '../platform/database/types';
import { found } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { attempts } from '../quizzes';
import { endOf, type Standing } from './standing';
import { examLog, exams, sittings, type LogKind, type Sitting, type StoredExam } from './tables';

export type SittingKey = Pick<Sitting, 'examId' | 'studentId'>;

export const ATTEMPT_FIELDS = {
  state: attempts.state,
  deadline: attempts.deadline,
  score: attempts.score,
};

export const isSitting = ({ examId, studentId }: SittingKey) =>
  and(eq(sittings.examId, examId), eq(sittings.studentId, studentId));

export const isLogOf = ({ examId, studentId }: SittingKey) =>
  and(eq(examLog.examId, examId), eq(examLog.studentId, studentId));

export const selectExam = (db: Db, id: string) => db.select().from(exams).where(eq(exams.id, id));

/** Waits for the writes of its students, and holds off new ones. */
export const lockExam = async (tx: Tx, id: string): Promise<StoredExam> =>
  found(await selectExam(tx, id).for('update'), 'exam');

export interface LockedStanding extends Standing {
  sitting: Sitting;
}

/** Every change to a sitting begins here, so locks are always taken in one order. */
export async function lockSitting(tx: Tx, key: SittingKey): Promise<LockedStanding> {
  const { examId, studentId } = key;
  const exam = found(await selectExam(tx, examId).for('key share'), 'exam');
  // A retake's sitting is its paid seat, which must not return once a refund has taken it.
  const rows = exam.isRetake
    ? await tx.select().from(sittings).where(isSitting(key)).for('update')
    : await tx
        .insert(sittings)
        .values({ examId, studentId })
        .onConflictDoUpdate({ target: [sittings.examId, sittings.studentId], set: { examId } })
        .returning();
  const sitting = found(rows, 'exam');
  const [attempt = null] = sitting.testId
    ? await tx.select(ATTEMPT_FIELDS).from(attempts).where(eq(attempts.id, sitting.testId))
    : [];
  return { exam, sitting, attempt };
}

/** Stores the change, also in the object given, and tells the student's app. */
export async function changeSitting(
  portal: Portal,
  tx: Tx,
  sitting: Sitting,
  change: Partial<Sitting>,
): Promise<void> {
  await tx.update(sittings).set(change).where(isSitting(sitting));
  Object.assign(sitting, change);
  await tellStudents(portal, tx, [sitting.studentId], 'exams');
}

export async function writeLog(
  portal: Portal,
  db: Db,
  { examId, studentId }: SittingKey,
  kind: LogKind,
  details: Record<string, unknown> = {},
  more: { id?: string; frames?: string[] | null } = {},
): Promise<void> {
  await db
    .insert(examLog)
    .values({ examId, studentId, kind, details, at: portal.clock.iso(), ...more });
}

/** Everyone who sits the exam, by student id. A retake's students are those with a sitting. */
export async function standingsAt(db: Db, exam: StoredExam): Promise<Map<string, Standing>> {
  const rows = await db
    .select({ sitting: sittings, attempt: ATTEMPT_FIELDS })
    .from(sittings)
    .leftJoin(attempts, eq(attempts.id, sittings.testId))
    .where(eq(sittings.examId, exam.id));
  const enrolled = exam.isRetake ? [] : await studentsOfSubject(db, exam.subjectId, endOf(exam));
  return new Map<string, Standing>([
    ...enrolled.map((id) => [id, { exam, sitting: null, attempt: null }] as const),
    ...rows.map((row) => [row.sitting.studentId, { exam, ...row }] as const),
  ]);
}
