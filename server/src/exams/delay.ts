import { toIso } from '@portal/contract/time';
import type { Tx } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import { extendAttempt } from '../quizzes';
import { pauseUntil } from './rechecks';
import { changeSitting, type LockedStanding } from './sittings';

/**
 * Gives back exam time that the server itself took over a face check. Time before the start cost
 * the student nothing, and no instant is counted twice.
 */
export async function creditDelay(
  portal: Portal,
  tx: Tx,
  standing: LockedStanding,
  span: { from: number; to: number },
): Promise<void> {
  const { exam, sitting } = standing;
  const counted = Date.parse(sitting.delayCountedTo ?? exam.startsAt);
  const delay = span.to - Math.max(span.from, counted);
  if (delay <= 0) return;
  const change = { delayMs: sitting.delayMs + delay, delayCountedTo: toIso(span.to) };
  await changeSitting(portal, tx, sitting, change);
  if (sitting.testId) await extendAttempt(portal, tx, sitting.testId, delay);
  if (sitting.pausedUntil) {
    await pauseUntil(portal, tx, standing, Date.parse(sitting.pausedUntil) + delay);
  }
}
