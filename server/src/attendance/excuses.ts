import { and, eq } from 'drizzle-orm';
import {
  excuseCovers,
  isExcusableRange,
  isExplained,
  MAX_EXCUSE_DAYS,
  MAX_EXCUSE_DAYS_AHEAD,
  MAX_EXCUSE_DAYS_BACK,
  type Excuse,
  type NewExcuse,
} from '@portal/contract/attendance';
import { tellStudents } from '../live';
import { notify } from '../notifications';
import { takeTurn } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { conflict, found, invalid, PortalError } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { keepFiles } from '../uploads';
import { absenceTotalsOf, announceAbsences } from './announcements';
import { decisionNotice } from './notices';
import { EXCUSE_FIELDS, selectMarkedLessons } from './queries';
import { excuses, marks } from './tables';

const MAX_WAITING = 30;

type Scope = Pick<Excuse, 'lessonId' | 'from' | 'to'>;

async function scopeOf({ clock }: Portal, tx: Tx, studentId: string, given: NewExcuse) {
  const { lessonId, from = '', to = '' } = given;
  if (!lessonId) {
    if (isExcusableRange(from, to, clock.today())) return { lessonId: null, from, to };
    throw new PortalError(
      422,
      'excuse_dates',
      `An excuse runs forwards for at most ${MAX_EXCUSE_DAYS} days, between ${MAX_EXCUSE_DAYS_BACK} days ago and ${MAX_EXCUSE_DAYS_AHEAD} days ahead.`,
    );
  }
  const own = and(eq(marks.studentId, studentId), eq(marks.lessonId, lessonId));
  const { mark, lesson } = found(await selectMarkedLessons(tx, own), 'absence');
  if (mark.status !== 'absent' || mark.excusedBy) {
    throw conflict('nothing_to_excuse', 'That lesson is not an unexcused absence.');
  }
  const day = clock.dayAt(lesson.start);
  return { lessonId, from: day, to: day };
}

const includes = (outer: Scope, inner: Scope) =>
  [inner.from, inner.to].every((day) => excuseCovers(outer, inner.lessonId ?? '', day));

async function refuseNeedless(tx: Tx, studentId: string, scope: Scope) {
  const sent = await tx.select().from(excuses).where(eq(excuses.studentId, studentId));
  if (sent.some((each) => each.state === 'accepted' && includes(each, scope))) {
    throw conflict('nothing_to_excuse', 'An accepted excuse covers this already.');
  }
  const waiting = sent.filter(({ state }) => state === 'waiting');
  if (waiting.some((each) => includes(each, scope))) {
    throw conflict('excuse_waiting', 'An excuse for this is waiting already.');
  }
  if (waiting.length >= MAX_WAITING) {
    throw conflict('too_many_excuses', `${MAX_WAITING} excuses are waiting already.`);
  }
}

export async function sendExcuse(portal: Portal, tx: Tx, studentId: string, given: NewExcuse) {
  if (!isExplained(given)) throw invalid('An excuse needs text or a file.');
  await takeTurn(tx, `excuses ${studentId}`);
  const scope = await scopeOf(portal, tx, studentId, given);
  await refuseNeedless(tx, studentId, scope);
  const files = await keepFiles(tx, studentId, given.files);
  const createdAt = portal.clock.iso();
  const rows = await tx
    .insert(excuses)
    .values({ ...given, ...scope, studentId, files, state: 'waiting', createdAt })
    .returning(EXCUSE_FIELDS);
  await tellStudents(portal, tx, [studentId], 'attendance');
  return found(rows, 'excuse');
}

/** Its files stay, since another record of the student's may use them too. */
export async function withdrawExcuse(portal: Portal, tx: Tx, studentId: string, id: string) {
  const own = and(eq(excuses.id, id), eq(excuses.studentId, studentId));
  const { state } = found(await tx.delete(excuses).where(own).returning(), 'excuse');
  if (state !== 'waiting') throw conflict('excuse_decided', 'The office has decided already.');
  await tellStudents(portal, tx, [studentId], 'attendance');
}

/** The absences on which this excuse bears. */
export async function absencesUnder(portal: Portal, db: Db, studentId: string, excuseId: string) {
  return (await absenceTotalsOf(portal, db, [studentId]))
    .flatMap(({ totals }) => totals.subjects)
    .flatMap(({ subjectName, records }) => records.map((record) => ({ ...record, subjectName })))
    .filter((record) => record.excuseId === excuseId)
    .sort((a, b) => a.start.localeCompare(b.start));
}

/** A decision can be changed. The same one again changes only the comment, and tells nobody. */
export async function decideExcuse(
  portal: Portal,
  tx: Tx,
  id: string,
  { state, comment = null }: { state: 'accepted' | 'rejected'; comment?: string | null },
): Promise<void> {
  const byId = eq(excuses.id, id);
  const before = found(await tx.select().from(excuses).where(byId).for('update'), 'excuse');
  const { studentId } = before;
  const isNews = before.state !== state;
  const change = { state, comment, decidedAt: isNews ? portal.clock.iso() : before.decidedAt };
  await tx.update(excuses).set(change).where(byId);
  await tellStudents(portal, tx, [studentId], 'attendance');
  if (!isNews) return;
  await notify(portal, tx, [
    { ...decisionNotice({ ...before, ...change }), studentIds: [studentId] },
  ]);
  if (before.state !== 'accepted') return;
  const countedAgain = await absencesUnder(portal, tx, studentId, id);
  await announceAbsences(
    portal,
    tx,
    countedAgain.map(({ lessonId }) => ({ studentId, lessonId })),
  );
}
