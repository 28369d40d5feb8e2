import { and, eq, gte } from 'drizzle-orm';
import { faceVerdictSchema, type FaceFrames, type FaceVerdict } from '@portal/contract/faces';
import { SECOND, toIso } from '@portal/contract/time';
import { checkFace, FaceCheckBusy, spendPrompt } from '../faces';
import type { Tx } from '../platform/database/types';
import { PortalError } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { startAttempt } from '../quizzes';
import { keepFiles } from '../uploads';
import { REFUSALS, requireCheckDue } from './admission';
import { creditDelay } from './delay';
import { saveFrames } from './frames';
import { noteOutage } from './outages';
import { signOutOthers } from './presence';
import { endPause, flagAndGoOn, nextRecheck } from './rechecks';
import {
  changeSitting,
  isLogOf,
  lockSitting,
  writeLog,
  type LockedStanding,
  type SittingKey,
} from './sittings';
import { extraTimeOf, isLocked, stateOf } from './standing';
import { examOfStudent } from './studentExams';
import { examLog } from './tables';

export const ATTEMPT_OWNER = 'exam';
/** Bounds the frames that one pause can store. */
const FAILURES_THAT_END_A_PAUSE = 6;

export const askedAt = ({ examId, studentId }: SittingKey) => ({ studentId, purpose: examId });

async function admit(portal: Portal, tx: Tx, { exam, sitting }: LockedStanding) {
  const startsAt = exam.mockUntil ? portal.clock.iso() : exam.startsAt;
  const deadline = Date.parse(startsAt) + exam.durationSec * SECOND + extraTimeOf(sitting);
  const { id: testId } = await startAttempt(tx, {
    studentId: sitting.studentId,
    questionSetId: exam.questionSetId as string,
    ownerKind: ATTEMPT_OWNER,
    ownerId: exam.id,
    startsAt,
    deadline: toIso(deadline),
  });
  const recheckAt = nextRecheck(portal, exam);
  await changeSitting(portal, tx, sitting, { testId, failures: 0, recheckAt });
}

/** A pass that arrived in time also takes back a flag that was raised while it waited its turn. */
async function passRecheck(portal: Portal, tx: Tx, standing: LockedStanding, arrivedAt: number) {
  const { sitting } = standing;
  const withdrawn = await tx
    .delete(examLog)
    .where(and(isLogOf(sitting), eq(examLog.kind, 'flagged'), gte(examLog.at, toIso(arrivedAt))))
    .returning({ id: examLog.id });
  await changeSitting(portal, tx, sitting, { flags: sitting.flags - withdrawn.length });
  await endPause(portal, tx, standing);
}

async function countFailure(portal: Portal, tx: Tx, standing: LockedStanding) {
  const { sitting } = standing;
  if (sitting.testId && !sitting.pausedUntil) return;
  await changeSitting(portal, tx, sitting, { failures: sitting.failures + 1 });
  if (isLocked(sitting)) await writeLog(portal, tx, sitting, 'locked');
  if (sitting.failures >= FAILURES_THAT_END_A_PAUSE) await flagAndGoOn(portal, tx, standing);
}

async function earlierVerdict({ db }: Portal, key: SittingKey, promptId: string) {
  const [entry] = await db
    .select({ details: examLog.details })
    .from(examLog)
    .where(and(isLogOf(key), eq(examLog.id, promptId), eq(examLog.kind, 'faceCheck')));
  return entry && faceVerdictSchema.parse(entry.details);
}

/** A full queue gives no verdict, and the wait that it asks for is given back. */
async function judgeOrCredit(portal: Portal, key: SittingKey, given: FaceFrames, from: number) {
  try {
    return await checkFace(portal, askedAt(key), given);
  } catch (error) {
    if (error instanceof FaceCheckBusy) {
      const span = { from, to: portal.clock.now() + error.retryAfterSec * SECOND };
      await portal.transaction(async (tx) =>
        creditDelay(portal, tx, await lockSitting(tx, key), span),
      );
    } else if (!(error instanceof PortalError) || error.status >= 500) noteOutage(portal);
    throw error;
  }
}

/** The check before the start, or a re-check. Sent again, it gets its first verdict. */
export async function takeFaceCheck(
  portal: Portal,
  key: SittingKey,
  sessionId: string,
  given: FaceFrames,
): Promise<FaceVerdict> {
  const arrivedAt = portal.clock.now();
  const earlier = await earlierVerdict(portal, key, given.promptId);
  if (earlier) return earlier;
  requireCheckDue(await examOfStudent(portal, key.studentId, key.examId), toIso(arrivedAt));
  const judgement = await judgeOrCredit(portal, key, given, arrivedAt);
  const passed = judgement.outcome === 'pass';
  const frames = passed ? null : await saveFrames(portal, given.frames);

  await portal.transaction(async (tx) => {
    const standing = await lockSitting(tx, key);
    const { sitting } = standing;
    // The office may have acted while the frames were judged.
    if (!sitting.testId && stateOf(standing, arrivedAt) !== 'open') throw REFUSALS.notOpen();
    if (isLocked(sitting)) throw REFUSALS.locked();
    await spendPrompt(tx, askedAt(key), given.promptId);
    if (frames) await keepFiles(tx, null, frames);
    await writeLog(portal, tx, key, 'faceCheck', { ...judgement }, { id: given.promptId, frames });
    await creditDelay(portal, tx, standing, { from: arrivedAt, to: portal.clock.now() });
    if (!passed) return countFailure(portal, tx, standing);
    await changeSitting(portal, tx, sitting, { sessionId });
    await signOutOthers(portal, tx, key, sessionId);
    if (sitting.testId) await passRecheck(portal, tx, standing, arrivedAt);
    else await admit(portal, tx, standing);
  });
  return judgement;
}
