import { and, eq } from 'drizzle-orm';
import type { Exam, ExamDevice } from '@portal/contract/exams';
import { conflict, PortalError } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { isLogOf, writeLog, type SittingKey } from './sittings';
import { examLog } from './tables';

export const REFUSALS = {
  barred: () => conflict('exam_barred', 'Too many unexcused absences bar this exam.'),
  locked: () => conflict('exam_locked', 'The face check failed three times. Contact the office.'),
  noPhoto: () => conflict('no_photo', 'The office has no usable photo of this student.'),
  notOpen: () => conflict('exam_not_open', 'This exam is not open.'),
  notDue: () => conflict('check_not_due', 'No face check is due.'),
};

/** Refuses a face check unless the exam is open for one, or is paused for one. */
export function requireCheckDue(exam: Exam, now: string): void {
  if (exam.testId && exam.state === 'inProgress') {
    if (!exam.pausedUntil || exam.pausedUntil <= now) throw REFUSALS.notDue();
  } else if (exam.state !== 'open') throw REFUSALS.notOpen();
  else if (exam.obstacle) throw REFUSALS[exam.obstacle]();
}

function faultOf({ config }: Portal, { platform, rooted }: ExamDevice) {
  if (rooted) {
    return new PortalError(403, 'rooted_device', 'A rooted or jailbroken phone cannot sit exams.');
  }
  return platform === 'web' && !config.demo
    ? new PortalError(403, 'browser_refused', 'A browser cannot protect the screen. Use the app.')
    : undefined;
}

/** The first refusal is logged for the office. */
export async function requireFitDevice(portal: Portal, key: SittingKey, device: ExamDevice) {
  const fault = faultOf(portal, device);
  if (!fault) return;
  const logged = and(isLogOf(key), eq(examLog.kind, 'deviceRefused'));
  if ((await portal.db.$count(examLog, logged)) === 0) {
    await writeLog(portal, portal.db, key, 'deviceRefused', device);
  }
  throw fault;
}
