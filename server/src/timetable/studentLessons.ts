import { DAY } from '@portal/contract/time';
import type { Lesson } from '@portal/contract/timetable';
import { attends, type Subject } from '../academics';
import { groupBy } from '../platform/groupBy';
import type { Portal } from '../platform/portal';
import { byStart, type Entry } from './groupTimetable';
import { timetableCache, type Sources } from './timetableCache';

export const MAX_LESSON_LENGTH = DAY;
export const HALF_YEAR_DAYS = 183;

/** How many of these ascending numbers are below the limit. */
export function countBelow(ascending: Float64Array, limit: number): number {
  let [low, high] = [0, ascending.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((ascending[middle] as number) < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The student's lessons that overlap a stretch of time, by start. */
export function entriesOf(sources: Sources, from = -Infinity, to = Infinity): Entry[] {
  const { studentId, membership, groups } = sources;
  const isTheirs = ({ slot, pattern: { studentIds, subject, details } }: Entry) =>
    studentIds?.has(studentId) ??
    attends(membership.enrolments, { subject, subgroup: details.subgroup, at: slot.times.start });
  const lists = groups.map(({ entries, starts }) =>
    entries
      .slice(countBelow(starts, from - MAX_LESSON_LENGTH), countBelow(starts, to))
      .filter((entry) => entry.slot.endsAt > from && isTheirs(entry)),
  );
  return lists.length === 1 ? (lists[0] as Entry[]) : lists.flat().sort(byStart);
}

export interface StudentLesson extends Pick<Lesson, 'id' | 'start' | 'type' | 'status'> {
  startsAt: number;
  endsAt: number;
  subject: Subject;
}

/** Every lesson that is or was the student's, by start. Never call it inside a transaction. */
export async function lessonsOfStudent(
  portal: Portal,
  studentId: string,
): Promise<StudentLesson[]> {
  return entriesOf(await timetableCache(portal).load(studentId)).map(
    ({ id, slot: { times, startsAt, endsAt }, pattern: { details, subject } }) => {
      const { type, status } = details;
      return { id, start: times.start, startsAt, endsAt, type, status, subject };
    },
  );
}

export interface StudentTeacher {
  name: string;
  /** The names of the subjects that they teach the student. */
  subjects: string[];
}

/** Who teaches the student, or did in the last half year, by name. */
export async function teachersOfStudent(
  portal: Portal,
  studentId: string,
): Promise<StudentTeacher[]> {
  const sources = await timetableCache(portal).load(studentId);
  const taught = entriesOf(sources, portal.clock.now() - HALF_YEAR_DAYS * DAY)
    .map(({ pattern }) => pattern.details)
    .filter(({ teacherName }) => teacherName);
  return [...groupBy(taught, ({ teacherName }) => teacherName)]
    .map(([name, theirs]) => ({
      name,
      subjects: [...new Set(theirs.map(({ subjectName }) => subjectName))],
    }))
    .sort((one, other) => one.name.localeCompare(other.name));
}
