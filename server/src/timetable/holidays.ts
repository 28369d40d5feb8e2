import { and, between, gte, isNull, lt } from 'drizzle-orm';
import { addDays, DAY, daysBetween, startOfDay, type Day } from '@portal/contract/time';
import type { Holiday } from '@portal/contract/timetable';
import { tellStudents } from '../live';
import { writeRows } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { notFound } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { Changes } from './changes';
import { ownStatus, revise, statusOn } from './revisions';
import { holidays, lessons } from './tables';
import { LESSONS_CHANGED } from './timetableCache';

/** From one day to another, both included. */
export interface Days {
  from: Day;
  to: Day;
}

export const holidaysIn = (db: Db, days?: Days): Promise<Holiday[]> =>
  db
    .select()
    .from(holidays)
    .where(days && between(holidays.date, days.from, days.to))
    .orderBy(holidays.date);

/** Returns the test of whether an instant falls on a holiday. */
export async function holidayFinder({ clock }: Portal, db: Db) {
  const dayNumber = (instant: number) => Math.floor((instant + clock.utcOffset) / DAY);
  const known = new Set(
    (await holidaysIn(db)).map(({ date }) => dayNumber(startOfDay(date, clock.utcOffset))),
  );
  return (instant: string) => known.has(dayNumber(Date.parse(instant)));
}

/** Cancels or restores the lessons of these days. Exams keep the dates that they were given. */
async function applyToLessons(portal: Portal, tx: Tx, days: Day[], name?: Holiday['name']) {
  const { clock } = portal;
  const changes = new Changes(portal, tx);
  for (const day of days) {
    const onThatDay = and(
      gte(lessons.start, clock.dawnOf(day)),
      lt(lessons.start, clock.dawnOf(addDays(day, 1))),
    );
    const held = await tx
      .select()
      .from(lessons)
      .where(and(onThatDay, isNull(lessons.examId)));
    for (const lesson of held) {
      const status = statusOn(name !== undefined, ownStatus(lesson));
      if (status.status !== lesson.status) changes.update(lesson, revise(lesson, status));
    }
    await changes.write();
  }
  // Every timetable names the holidays, whether or not it had lessons then.
  await portal.signals.send(tx, LESSONS_CHANGED, 'all');
  await tellStudents(portal, tx, 'all', 'timetable');
  await changes.publish(name);
}

export async function setHolidays(portal: Portal, tx: Tx, days: Days, name: Holiday['name']) {
  const known = new Set((await holidaysIn(tx, days)).map(({ date }) => date));
  const wanted = Array.from({ length: daysBetween(days.from, days.to) + 1 }, (_, index) => ({
    date: addDays(days.from, index),
    name,
  }));
  await writeRows(tx, holidays, wanted, { onConflict: { key: ['date'], update: ['name'] } });
  const fresh = wanted.map(({ date }) => date).filter((date) => !known.has(date));
  await applyToLessons(portal, tx, fresh, name);
  return wanted;
}

export async function removeHolidays(portal: Portal, tx: Tx, days: Days): Promise<Holiday[]> {
  const removed = await tx
    .delete(holidays)
    .where(between(holidays.date, days.from, days.to))
    .returning();
  if (removed.length === 0) throw notFound('holiday');
  await applyToLessons(
    portal,
    tx,
    removed.map(({ date }) => date),
  );
  return removed;
}
