import { MINUTE, SECOND } from '@portal/contract/time';
import type { Reading } from './universityClock';

const LOCK_AFTER = MINUTE;
const CLOCK_JITTER = 2 * SECOND;

/** The monotonic clock stops in sleep and the wall clock can be set, so each checks the other. */
export function mustLock(left: Reading, back: Reading): boolean {
  const wall = back.wall - left.wall;
  const monotonic = back.monotonic - left.monotonic;
  const wallWentBack = wall < 0 || wall < monotonic - CLOCK_JITTER;
  return wall >= LOCK_AFTER || monotonic >= LOCK_AFTER || wallWentBack;
}
