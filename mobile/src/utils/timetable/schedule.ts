import { dayOf, type Day } from '@portal/contract/time';
import type { Holiday, Lesson, Timetable } from '@portal/contract/timetable';

export interface TimedLesson extends Lesson {
  startsAt: number;
  endsAt: number;
  day: Day;
}

/** A timetable arranged for lookups. */
export interface Schedule {
  from: Day;
  to: Day;
  utcOffset: number;
  /** By start; in one slot, what is held comes before what is cancelled. */
  lessons: TimedLesson[];
  lessonsOn(day: Day): readonly TimedLesson[];
  holidayOn(day: Day): Holiday | undefined;
  /** Whether the day's lessons are known. An unknown day must never read as a free one. */
  covers(day: Day): boolean;
}

const NO_LESSONS: readonly TimedLesson[] = [];

export const isHeld = (lesson: Lesson): boolean => lesson.status === 'scheduled';

function arrange({ from, to, ...timetable }: Timetable, utcOffset: number): Schedule {
  const lessons = timetable.lessons
    .map((lesson) => {
      const startsAt = Date.parse(lesson.start);
      return {
        ...lesson,
        startsAt,
        endsAt: Date.parse(lesson.end),
        day: dayOf(startsAt, utcOffset),
      };
    })
    .sort((a, b) => a.startsAt - b.startsAt || Number(isHeld(b)) - Number(isHeld(a)));
  const byDay = new Map<Day, TimedLesson[]>();
  for (const lesson of lessons) byDay.set(lesson.day, [...(byDay.get(lesson.day) ?? []), lesson]);
  return {
    from,
    to,
    utcOffset,
    lessons,
    lessonsOn: (day) => byDay.get(day) ?? NO_LESSONS,
    holidayOn: (day) => timetable.holidays.find(({ date }) => date === day),
    covers: (day) => from <= day && day <= to,
  };
}

const arranged = new WeakMap<Timetable, Schedule>();

/** The same copy of a timetable always gives the same schedule. */
export function scheduleOf(timetable: Timetable, utcOffset: number): Schedule {
  const known = arranged.get(timetable);
  const schedule = known?.utcOffset === utcOffset ? known : arrange(timetable, utcOffset);
  arranged.set(timetable, schedule);
  return schedule;
}
