import type { TFunction } from 'i18next';
import { MINUTE, timeOf } from '@portal/contract/time';
import { placeOf } from '@portal/contract/timetable';
import { dotted } from '../dotted';
import type { Reminder } from '../reminders';
import { isHeld, type Schedule } from './schedule';

/** A reminder for each lesson still to be held. A null lead turns them off. */
export function lessonReminders(
  t: TFunction,
  schedule: Schedule,
  leadMinutes: number | null,
  now: number,
): Reminder[] {
  if (leadMinutes === null) return [];
  return schedule.lessons
    .filter((lesson) => isHeld(lesson) && lesson.startsAt > now)
    .map((lesson) => ({
      id: `lesson ${lesson.id}`,
      at: lesson.startsAt - leadMinutes * MINUTE,
      until: lesson.startsAt,
      title: lesson.subjectName,
      body: dotted([
        t('timetable.startsAt', { time: timeOf(lesson.startsAt, schedule.utcOffset) }),
        placeOf(lesson),
      ]),
      targetRoute: `/?lesson=${lesson.id}`,
    }));
}
