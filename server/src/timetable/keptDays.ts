import {
  addDays,
  dayOf,
  firstOfMonth,
  lastOfMonth,
  mondayOf,
  shiftMonth,
  startOfDay,
  type Day,
} from '@portal/contract/time';
import { UPCOMING_DAYS } from '@portal/contract/timetable';
import { isInForce, semesterOn } from '../academics';
import type { Clock } from '../platform/clock';
import type { Entry } from './groupTimetable';
import type { Days } from './holidays';
import { entriesOf, HALF_YEAR_DAYS } from './studentLessons';
import type { Sources } from './timetableCache';

/** So that a phone that stays offline for a week still knows its next 14 days. */
const SPARE_DAYS = 7;

const later = (one: Day, other: Day): Day => (one > other ? one : other);

/** The own group's semester by the office's dates. Once it has ended, it takes in the next. */
function datedSemester({ membership, groups }: Sources, clock: Clock): Days | undefined {
  const [now, today] = [clock.iso(), clock.today()];
  const own = membership.enrolments.find((each) => !each.subject && isInForce(each, now));
  const semesters = groups[membership.groupIds.indexOf(own?.groupId ?? '')]?.semesters ?? [];
  const current = semesterOn(semesters, today);
  const unfinished = semesters.find(({ end }) => end >= today);
  return current && unfinished && { from: current.start, to: unfinished.end };
}

/** The days that the lessons of the next lesson's semester span, within half a year each way. */
function spanOfLessons(sources: Sources, clock: Clock): Days | undefined {
  const today = clock.today();
  const dawn = (day: Day) => startOfDay(day, clock.utcOffset);
  const near = entriesOf(
    sources,
    dawn(firstOfMonth(addDays(today, -HALF_YEAR_DAYS))),
    dawn(shiftMonth(addDays(today, HALF_YEAR_DAYS), 1)),
  );
  const midnight = dawn(today);
  const anchor = near.find(({ slot }) => slot.startsAt >= midnight) ?? near.at(-1);
  const isOfIt = ({ pattern }: Entry) =>
    pattern.subject.semester === anchor?.pattern.subject.semester;
  const [first, last] = [near.find(isOfIt), near.findLast(isOfIt)];
  const day = ({ slot }: Entry) => dayOf(slot.startsAt, clock.utcOffset);
  return first && last && { from: day(first), to: day(last) };
}

/**
 * The whole weeks that a phone keeps: the semester, the coming days and, past any break, the
 * return to lessons. They move by months, so that the reply is the same from one day to the next.
 */
export function keptDays(sources: Sources, clock: Clock): Days {
  const today = clock.today();
  const semester = datedSemester(sources, clock) ?? spanOfLessons(sources, clock);
  const from = semester && semester.from <= today ? semester.from : firstOfMonth(today);

  const lookout = addDays(today, UPCOMING_DAYS);
  const resumes = entriesOf(sources, startOfDay(lookout, clock.utcOffset)).find(
    ({ pattern }) => pattern.details.status === 'scheduled',
  );
  const resumesOn = resumes ? dayOf(resumes.slot.startsAt, clock.utcOffset) : lookout;
  const to = later(semester?.to ?? today, lastOfMonth(addDays(resumesOn, SPARE_DAYS)));
  return { from: mondayOf(from), to: addDays(mondayOf(to), 6) };
}
