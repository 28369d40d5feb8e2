import { and, eq } from 'drizzle-orm';
import { writeRows } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import { attachRetakeExam, paidRetakes } from '../retakes';
import { exams, sittings, type StoredExam } from './tables';

/** The paid retakes of the exam's subject that have no exam which will take place. */
export async function waitingRetakes(db: Db, exam: StoredExam) {
  const cancelled = await db
    .select({ id: exams.id })
    .from(exams)
    .where(and(eq(exams.subjectId, exam.subjectId), exams.cancelled));
  return (await paidRetakes(db, exam.subjectId)).filter(
    ({ examId }) => !examId || cancelled.some(({ id }) => id === examId),
  );
}

export async function seatRetakers(portal: Portal, tx: Tx, exam: StoredExam): Promise<string[]> {
  const waiting = await waitingRetakes(tx, exam);
  const seats = waiting.map(({ studentId }) => ({ examId: exam.id, studentId }));
  await writeRows(tx, sittings, seats, {
    onConflict: { key: ['examId', 'studentId'], update: [] },
  });
  const retakeIds = waiting.map(({ id }) => id);
  await attachRetakeExam(portal, tx, retakeIds, exam.id);
  return seats.map(({ studentId }) => studentId);
}
