import { and, gt, not } from 'drizzle-orm';
import { isAhead } from '@portal/contract/exams';
import type { Tx } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import { attachRetakeExam, type SeatedRetake } from '../retakes';
import { waitingRetakes } from './retakeSeats';
import { saveExam } from './schedule';
import { isSitting, lockExam, selectExam, standingsAt } from './sittings';
import { stateOf } from './standing';
import { exams, sittings } from './tables';

/** Whoever pays after a retake exam was scheduled joins the first one still ahead. */
export async function seatLatePayers(portal: Portal): Promise<void> {
  const ahead = await portal.db
    .select()
    .from(exams)
    .where(and(exams.isRetake, not(exams.cancelled), gt(exams.startsAt, portal.clock.iso())))
    .orderBy(exams.startsAt);
  for (const each of ahead) {
    if ((await waitingRetakes(portal.db, each)).length === 0) continue;
    await portal.transaction(async (tx) => {
      const exam = await lockExam(tx, each.id);
      await saveExam(portal, tx, exam, exam);
    });
  }
}

/** Takes back a seat that has not been used, so that only a new payment brings another. */
export async function unseatRetaker(portal: Portal, tx: Tx, retake: SeatedRetake): Promise<void> {
  const [exam] = await selectExam(tx, retake.examId).for('update');
  const standing = exam && (await standingsAt(tx, exam)).get(retake.studentId);
  if (!standing || standing.attempt) return;
  const state = stateOf(standing, portal.clock.now());
  if (isAhead(state) || state === 'cancelled') {
    await tx.delete(sittings).where(isSitting(retake));
    await saveExam(portal, tx, exam, exam);
  } else if (state !== 'missed') return;
  await attachRetakeExam(portal, tx, [retake.id], null);
}
