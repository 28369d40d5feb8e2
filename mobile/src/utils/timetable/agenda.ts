import { addDays, DAY, dayOf, startOfDay, type Day } from '@portal/contract/time';
import { UPCOMING_DAYS, type Holiday } from '@portal/contract/timetable';
import { isHeld, type Schedule, type TimedLesson } from './schedule';

const LOOK_AHEAD = UPCOMING_DAYS * DAY;

/** Where the student's day stands. */
export type Phase =
  | { name: 'lesson'; lessons: TimedLesson[] }
  | { name: 'before'; first: TimedLesson }
  | { name: 'break'; after: TimedLesson; before: TimedLesson }
  | { name: 'holiday'; holiday: Holiday }
  | { name: 'done' | 'free' | 'unknown' };

export type Next =
  /** More than one lesson only when they start together. */
  | { name: 'lessons'; lessons: TimedLesson[] }
  | { name: 'none'; resumesOn: Day | undefined }
  | { name: 'unknown' };

export interface Agenda {
  at: number;
  today: Day;
  phase: Phase;
  next: Next;
}

function phaseAt(schedule: Schedule, now: number, today: Day): Phase {
  const current = schedule.lessons.filter(
    (lesson) => isHeld(lesson) && lesson.startsAt <= now && now < lesson.endsAt,
  );
  if (current.length > 0) return { name: 'lesson', lessons: current };

  const held = schedule.lessonsOn(today).filter(isHeld);
  const coming = held.find(({ startsAt }) => startsAt > now);
  const [ended] = held.filter(({ endsAt }) => endsAt <= now).sort((a, b) => b.endsAt - a.endsAt);
  if (coming && ended) return { name: 'break', after: ended, before: coming };
  if (coming) return { name: 'before', first: coming };
  if (ended) return { name: 'done' };
  const holiday = schedule.holidayOn(today);
  if (holiday) return { name: 'holiday', holiday };
  return { name: schedule.covers(today) ? 'free' : 'unknown' };
}

function nextAt(schedule: Schedule, now: number, today: Day): Next {
  const ahead = schedule.lessons.filter((lesson) => isHeld(lesson) && lesson.startsAt > now);
  const [first] = ahead;
  if (first && first.startsAt <= now + LOOK_AHEAD) {
    return {
      name: 'lessons',
      lessons: ahead.filter(({ startsAt }) => startsAt === first.startsAt),
    };
  }
  const known = first !== undefined || schedule.covers(addDays(today, UPCOMING_DAYS));
  return known ? { name: 'none', resumesOn: first?.day } : { name: 'unknown' };
}

/** Now and Next at an instant of university time. */
export function agendaAt(schedule: Schedule, now: number): Agenda {
  const today = dayOf(now, schedule.utcOffset);
  return {
    at: now,
    today,
    phase: phaseAt(schedule, now, today),
    next: nextAt(schedule, now, today),
  };
}

/** The last instant at which the agenda could have changed. Between turns nothing needs redrawing. */
export function lastTurn({ lessons, utcOffset }: Schedule, now: number): number {
  let turn = startOfDay(dayOf(now, utcOffset), utcOffset);
  for (const { startsAt, endsAt } of lessons) {
    for (const instant of [startsAt - LOOK_AHEAD, startsAt, endsAt]) {
      if (instant <= now && instant > turn) turn = instant;
    }
  }
  return turn;
}

export const nextLessonsOf = ({ next }: Agenda): TimedLesson[] =>
  next.name === 'lessons' ? next.lessons : [];

/** Where a student has to go between two lessons. Undefined when the next room is not known. */
export function moveBetween(from: TimedLesson, to: TimedLesson) {
  if (from.building && to.building && from.building !== to.building) return 'building';
  if (!to.room) return undefined;
  return from.room === to.room ? 'stay' : 'room';
}
