import { and, eq, ne, sql } from 'drizzle-orm';
import type { ExamEvent } from '@portal/contract/exams';
import { signOut } from '../accounts';
import type { Tx } from '../platform/database/types';
import { found } from '../platform/errors';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { advance, askForRecheck } from './rechecks';
import {
  changeSitting,
  isLogOf,
  isSitting,
  lockSitting,
  writeLog,
  type SittingKey,
} from './sittings';
import { stateOf } from './standing';
import { examLog, sittings } from './tables';

/** Past this many entries, an attempt's log takes no more from the app. */
const MAX_LOG_ENTRIES = 1000;
const QUESTIONS_ROUTE = '/tests/:id';

/** `entryId` is for what the server saw itself, which is logged however full the log is. */
export async function noteEvent(
  portal: Portal,
  tx: Tx,
  key: SittingKey,
  sessionId: string,
  { kind, at }: ExamEvent,
  entryId?: string,
): Promise<void> {
  found(await tx.select().from(sittings).where(isSitting(key)), 'exam');
  const standing = await lockSitting(tx, key);
  const { sitting } = standing;
  const otherDevice = sitting.testId !== null && sitting.sessionId !== sessionId;
  if (entryId || (await tx.$count(examLog, isLogOf(key))) < MAX_LOG_ENTRIES) {
    await writeLog(portal, tx, key, kind, { happenedAt: at, otherDevice }, { id: entryId });
  }
  if (!otherDevice || sitting.pausedUntil) return;
  const seesQuestions = kind === 'entered' || kind === 'returned';
  if (seesQuestions && stateOf(standing, portal.clock.now()) === 'inProgress') {
    return askForRecheck(portal, tx, standing);
  }
  await changeSitting(portal, tx, sitting, { recheckAt: portal.clock.iso() });
  await advance(portal, tx, standing);
}

const firstReadId = ({ examId }: SittingKey, sessionId: string) => `${examId} ${sessionId}`;

/** A pass ends the pause on every phone, so the others that asked for the questions are signed out. */
export async function signOutOthers(portal: Portal, tx: Tx, key: SittingKey, sessionId: string) {
  const prefix = firstReadId(key, '');
  const entries = await tx
    .select({ id: examLog.id })
    .from(examLog)
    .where(and(isLogOf(key), eq(examLog.kind, 'entered')));
  const others = entries
    .filter(({ id }) => id.startsWith(prefix) && id !== firstReadId(key, sessionId))
    .map(({ id }) => id.slice(prefix.length));
  await signOut(portal, tx, others);
}

/** Once for each sign-in, so that a student whose new phone fails its re-check can still go on. */
async function noteFirstRead(portal: Portal, tx: Tx, key: SittingKey, sessionId: string) {
  if (stateOf(await lockSitting(tx, key), portal.clock.now()) !== 'inProgress') return;
  const entryId = firstReadId(key, sessionId);
  if ((await tx.$count(examLog, eq(examLog.id, entryId))) > 0) return;
  await noteEvent(portal, tx, key, sessionId, { kind: 'entered', at: portal.clock.iso() }, entryId);
}

/** A sign-in that passed no check and asks for the questions has entered, whether it says so or not. */
export function watchOtherSignIns(student: Api, portal: Portal): void {
  const passedElsewhere = portal.db
    .select({ examId: sittings.examId, studentId: sittings.studentId })
    .from(sittings)
    .where(
      and(
        eq(sittings.studentId, sql.placeholder('studentId')),
        eq(sittings.testId, sql.placeholder('testId')),
        ne(sittings.sessionId, sql.placeholder('sessionId')),
      ),
    )
    .prepare('sitting_passed_elsewhere');

  student.addHook('preHandler', async ({ routeOptions, params, studentId, sessionId }) => {
    if (routeOptions.url !== QUESTIONS_ROUTE) return;
    const { id: testId } = params as { id: string };
    const [key] = await passedElsewhere.execute({ studentId, testId, sessionId });
    if (key) await portal.transaction((tx) => noteFirstRead(portal, tx, key, sessionId));
  });
}
