import { signedInSchema, studentSchema, type Login, type Student } from '@portal/contract/accounts';
import { forgetCopies } from '@/storage/copies';
import { deviceStorage, DRAFTS, studentStorage } from '@/storage/storage';
import { store } from '@/store';
import { studentKnown, studentLeft } from '@/store/account';
import { api } from '@/store/api';
import { loadCopy } from '@/store/copies';
import { timetableRead } from '@/store/reads/timetable';
import { createEmitter } from '@/utils/emitter';
import { appLock } from './appLock';
import { fileShelf } from './fileShelf';
import { restoreOutbox } from './outbox';
import { restoreReminders } from './reminders';
import { dataOf } from './replies';
import { revokeSessions } from './revocations';
import { beginSession, currentSession, dropSession, resumeSession, sessionExpiry } from './session';
import { exchange } from './transport';

const STUDENT_KEY = 'student';

/** Tells that a student's session is over on this phone, by their choice or not. */
export const departures = createEmitter<[{ studentId: string; signedOut: boolean }]>();

export async function rememberStudent(student: Student): Promise<void> {
  store.dispatch(studentKnown(student));
  await deviceStorage.writeIfPossible(STUDENT_KEY, student);
}

/** Loads what Today needs first, so that its first frame already has Now and Next. */
const openShelves = (studentId: string) =>
  Promise.all([
    store.dispatch(loadCopy(timetableRead)),
    restoreOutbox(studentId),
    restoreReminders(studentId),
  ]);

function leave(signedOut: boolean) {
  const { student } = store.getState().account;
  if (!student) return;
  store.dispatch(studentLeft({ expiredLogin: signedOut ? null : student.studentNo }));
  store.dispatch(api.util.resetApiState());
  departures.emit({ studentId: student.id, signedOut });
}

// Drafts and the outbox stay, for when the same student signs in again.
sessionExpiry.subscribe(() => leave(false));

export async function restoreAccount(): Promise<void> {
  revokeSessions();
  const student = await deviceStorage.read(STUDENT_KEY, studentSchema);
  if (!student) return;
  if (await resumeSession(student.id)) {
    await openShelves(student.id);
    store.dispatch(studentKnown(student));
  } else {
    store.dispatch(studentLeft({ expiredLogin: student.studentNo }));
  }
}

export async function signIn(body: Login): Promise<void> {
  const reply = await exchange({ method: 'POST', path: '/auth/login', body });
  const { student, ...tokens } = dataOf(reply, signedInSchema);
  revokeSessions();
  await beginSession(student.id, tokens);
  await openShelves(student.id);
  appLock.open();
  await rememberStudent(student);
}

export async function hasUnsentWork(): Promise<boolean> {
  const studentId = currentSession()?.studentId;
  if (store.getState().outbox.some((item) => !item.minor)) return true;
  return studentId !== undefined && (await studentStorage(studentId).keysUnder(DRAFTS)).length > 0;
}

/** Clears the student's data from the phone, unsent work included. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  revokeSessions(session.refreshToken);
  await dropSession();
  leave(true);
  forgetCopies(session.studentId);
  await Promise.all([
    deviceStorage.remove(STUDENT_KEY),
    studentStorage(session.studentId).clear(),
    fileShelf.clear(session.studentId),
  ]);
}
