import {
  addDays,
  daysBetween,
  firstOfMonth,
  lastOfMonth,
  mondayOf,
  type Day,
} from '@portal/contract/time';
import { nextLessonsOf, type Agenda } from './agenda';
import type { Schedule } from './schedule';

const daysFrom = (first: Day, count: number) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

/** Monday to Saturday, and Sunday when it has lessons. */
export function weekOf(schedule: Schedule, day: Day): Day[] {
  const monday = mondayOf(day);
  return daysFrom(monday, schedule.lessonsOn(addDays(monday, 6)).length > 0 ? 7 : 6);
}

export const weeksBetween = (from: Day, to: Day): number =>
  daysBetween(mondayOf(from), mondayOf(to)) / 7;

/** The whole weeks, Monday to Sunday, that a day's month touches. */
export function weeksOfMonth(day: Day): Day[][] {
  const first = firstOfMonth(day);
  const rows = weeksBetween(first, lastOfMonth(day)) + 1;
  return Array.from({ length: rows }, (_, row) => daysFrom(addDays(mondayOf(first), row * 7), 7));
}

/** Today while a lesson is on; otherwise the day of the next one. */
export const dayWorthOpening = (agenda: Agenda): Day =>
  agenda.phase.name === 'lesson' ? agenda.today : (nextLessonsOf(agenda)[0]?.day ?? agenda.today);

/** How a day is named so that it cannot be taken for another. */
export function nearness(day: Day, today: Day) {
  const distance = daysBetween(today, day);
  if (distance === 0) return 'today';
  if (distance === 1) return 'tomorrow';
  return distance > 1 && weeksBetween(today, day) === 0 ? 'thisWeek' : 'far';
}
