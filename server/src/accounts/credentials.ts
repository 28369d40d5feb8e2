import { and, eq, ne } from 'drizzle-orm';
import type { Login, PasswordChange } from '@portal/contract/accounts';
import { studentById, students } from '../academics';
import { nameKey } from '../imports';
import { PortalError } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { limitGuesses } from './guessLimit';
import { checkPassword, hashPassword } from './passwords';
import { endSessions, startSession } from './sessions';
import { credentials, sessions } from './tables';

const wrongLogin = () => new PortalError(401, 'wrong_login', 'Wrong login or password.');

async function verifiedAccount(portal: Portal, { login, password }: Login, address: string) {
  const key = nameKey(login);
  const [account] = await portal.db
    .select({ studentId: credentials.studentId, passwordHash: credentials.passwordHash })
    .from(credentials)
    .innerJoin(students, eq(students.id, credentials.studentId))
    .where(eq(students.key, key));
  const check = () => checkPassword(account?.passwordHash, password);
  return (await limitGuesses(portal, key, address, check)) ? account : undefined;
}

/** Matches only while the checked password stands: the office may have reset it meanwhile. */
const stillHolds = ({ studentId, passwordHash }: { studentId: string; passwordHash: string }) =>
  and(eq(credentials.studentId, studentId), eq(credentials.passwordHash, passwordHash));

export async function signIn(portal: Portal, login: Login, address: string) {
  const account = await verifiedAccount(portal, login, address);
  if (!account) throw wrongLogin();
  return portal.transaction(async (tx) => {
    const held = await tx
      .update(credentials)
      .set({ used: true })
      .where(stillHolds(account))
      .returning({ id: credentials.studentId });
    if (held.length === 0) throw wrongLogin();
    const student = await studentById(tx, account.studentId);
    if (student.suspended) {
      throw new PortalError(403, 'suspended', 'This account is suspended. Contact the office.');
    }
    return { ...(await startSession(portal, tx, student.id)), student };
  });
}

/** Refuses with 403, since a 401 would tell the app that the session is over. */
export async function confirmPassword(
  portal: Portal,
  studentId: string,
  password: string,
  address: string,
) {
  const { studentNo } = await studentById(portal.db, studentId);
  const account = await verifiedAccount(portal, { login: studentNo, password }, address);
  if (!account) throw new PortalError(403, 'wrong_password', 'The password is wrong.');
  return account;
}

/** Signs out every other device. */
export async function changePassword(
  portal: Portal,
  { studentId, sessionId, ip }: { studentId: string; sessionId: string; ip: string },
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const account = await confirmPassword(portal, studentId, currentPassword, ip);
  const passwordHash = await hashPassword(newPassword);
  await portal.transaction(async (tx) => {
    const changed = await tx
      .update(credentials)
      .set({ passwordHash, used: true })
      .where(stillHolds(account))
      .returning({ id: credentials.studentId });
    if (changed.length === 0) throw wrongLogin();
    const others = and(eq(sessions.studentId, studentId), ne(sessions.id, sessionId));
    if (others) await endSessions(portal, tx, others);
  });
}
