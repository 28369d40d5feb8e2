import { randomInt } from 'node:crypto';
import { lte, or } from 'drizzle-orm';
import { RECHECK_PAUSE } from '@portal/contract/exams';
import { MINUTE, SECOND, toIso } from '@portal/contract/time';
import type { Tx } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import { holdAttempt, releaseAttempt } from '../quizzes';
import { hadOutageSince } from './outages';
import { changeSitting, lockSitting, writeLog, type LockedStanding } from './sittings';
import { stateOf } from './standing';
import { sittings, type StoredExam } from './tables';

const LONGEST_USUAL_GAP = 20 * MINUTE;
const USUAL_GAPS_IN_EXAM = 3;
/** No random pause begins this near the deadline, so that answers which it held up still arrive. */
const QUIET_END = RECHECK_PAUSE + MINUTE;

export function nextRecheck({ clock }: Portal, exam: StoredExam): string {
  const mean = exam.recheckEverySec
    ? exam.recheckEverySec * SECOND
    : Math.min(LONGEST_USUAL_GAP, (exam.durationSec * SECOND) / USUAL_GAPS_IN_EXAM);
  const from = Math.max(clock.now(), Date.parse(exam.startsAt));
  return toIso(from + mean / 2 + randomInt(Math.ceil(mean)));
}

export async function pauseUntil(portal: Portal, tx: Tx, { sitting }: LockedStanding, end: number) {
  const pausedUntil = toIso(end);
  await holdAttempt(portal, tx, sitting.testId as string, { until: pausedUntil });
  await changeSitting(portal, tx, sitting, { pausedUntil, recheckAt: null });
}

export async function askForRecheck(portal: Portal, tx: Tx, standing: LockedStanding) {
  await writeLog(portal, tx, standing.sitting, 'recheckDue');
  await pauseUntil(portal, tx, standing, portal.clock.now() + RECHECK_PAUSE);
}

export async function endPause(portal: Portal, tx: Tx, { exam, sitting }: LockedStanding) {
  await releaseAttempt(portal, tx, sitting.testId as string);
  const recheckAt = nextRecheck(portal, exam);
  await changeSitting(portal, tx, sitting, { pausedUntil: null, failures: 0, recheckAt });
}

/** The exam goes on; the office decides later what the flag means. */
export async function flagAndGoOn(portal: Portal, tx: Tx, standing: LockedStanding) {
  const { sitting } = standing;
  const reason = sitting.failures > 0 ? 'recheckFailed' : 'recheckUnanswered';
  await writeLog(portal, tx, sitting, 'flagged', { reason });
  await changeSitting(portal, tx, sitting, { flags: sitting.flags + 1 });
  await endPause(portal, tx, standing);
}

/** Silence during our own outage is not the student's, so the re-check is asked for again. */
async function expirePause(portal: Portal, tx: Tx, standing: LockedStanding, endedAt: string) {
  const { sitting } = standing;
  const unheard =
    sitting.failures === 0 && hadOutageSince(portal, Date.parse(endedAt) - RECHECK_PAUSE);
  if (!unheard) return flagAndGoOn(portal, tx, standing);
  await endPause(portal, tx, standing);
  await changeSitting(portal, tx, sitting, { recheckAt: endedAt });
}

/** Does whatever has come due for one sitting. */
export async function advance(portal: Portal, tx: Tx, standing: LockedStanding): Promise<void> {
  const { sitting, attempt } = standing;
  const [now, nowIso] = [portal.clock.now(), portal.clock.iso()];
  // Also after a submission, which is no way out of a re-check.
  if (sitting.pausedUntil && sitting.pausedUntil <= nowIso) {
    await expirePause(portal, tx, standing, sitting.pausedUntil);
  }
  if (!sitting.recheckAt || sitting.recheckAt > nowIso) return;
  const timeLeft = attempt ? Date.parse(attempt.deadline) - now : 0;
  if (stateOf(standing, now) !== 'inProgress' || timeLeft < QUIET_END) {
    return changeSitting(portal, tx, sitting, { recheckAt: null });
  }
  await askForRecheck(portal, tx, standing);
}

/** The server's own clock drives this, so an app that stays silent is paused and flagged too. */
export async function runRechecks(portal: Portal): Promise<void> {
  const now = portal.clock.iso();
  const due = await portal.db
    .select({ examId: sittings.examId, studentId: sittings.studentId })
    .from(sittings)
    .where(or(lte(sittings.recheckAt, now), lte(sittings.pausedUntil, now)));
  for (const key of due) {
    await portal.transaction(async (tx) => advance(portal, tx, await lockSitting(tx, key)));
  }
}
