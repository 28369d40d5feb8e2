import { claimOf, CODE_LIFETIME, idCodeAt } from '@portal/contract/idCode';
import { SECOND } from '@portal/contract/time';
import { studentById, type StudentRecord } from '../academics';
import { isSessionOpen } from '../accounts';
import { PortalError } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { sameSecret } from '../platform/secrets';
import { keyOf } from './card';

/** For a scan just as the code changes, and for a phone's clock that drifted while offline. */
const LEEWAY = 15 * SECOND;

const refusal = (code: string, message: string) => new PortalError(422, code, message);

export async function verifyCode(portal: Portal, code: string): Promise<StudentRecord> {
  const { serial = '', shownFrom = 0 } = claimOf(code) ?? {};
  if (!sameSecret(code, idCodeAt({ serial, key: keyOf(portal, serial) }, shownFrom))) {
    throw refusal('code_invalid', 'This is not a student ID of this university.');
  }
  const [studentId = '', sessionId = ''] = serial.split('-');
  const student = await studentById(portal.db, studentId);
  if (student.suspended) throw refusal('student_suspended', 'This student is suspended.');
  if (!(await isSessionOpen(portal, sessionId))) {
    throw refusal('code_revoked', 'The phone that made this code has been signed out.');
  }
  const age = portal.clock.now() - shownFrom;
  if (age < -LEEWAY || age >= CODE_LIFETIME + LEEWAY) {
    throw refusal('code_expired', "This is not this minute's code. Ask for the live card.");
  }
  return student;
}
