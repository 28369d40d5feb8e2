import { isHeld, type TimedLesson } from './schedule';

export type Progress = 'past' | 'current' | 'coming';

export type TimelineEntry =
  | { kind: 'lesson'; key: string; lesson: TimedLesson; progress: Progress }
  | { kind: 'gap'; key: string; length: number }
  | { kind: 'now'; key: string };

function progressOf({ startsAt, endsAt }: TimedLesson, now: number): Progress {
  if (now < startsAt) return 'coming';
  return now < endsAt ? 'current' : 'past';
}

/** A day's lessons, the free time before each that is held, and a marker where now falls. */
export function timelineOf(lessons: readonly TimedLesson[], now: number): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  let marked = lessons.some((lesson) => isHeld(lesson) && progressOf(lesson, now) === 'current');
  let busyUntil = Infinity;
  for (const lesson of lessons) {
    if (isHeld(lesson) && lesson.startsAt > busyUntil) {
      entries.push({ kind: 'gap', key: `gap ${lesson.id}`, length: lesson.startsAt - busyUntil });
    }
    if (!marked && lesson.startsAt > now) {
      entries.push({ kind: 'now', key: 'now' });
      marked = true;
    }
    entries.push({ kind: 'lesson', key: lesson.id, lesson, progress: progressOf(lesson, now) });
    if (isHeld(lesson)) {
      busyUntil = busyUntil === Infinity ? lesson.endsAt : Math.max(busyUntil, lesson.endsAt);
    }
  }
  return marked ? entries : [...entries, { kind: 'now', key: 'now' }];
}
