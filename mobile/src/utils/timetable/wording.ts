import type { TFunction } from 'i18next';
import type { Day } from '@portal/contract/time';
import type { Lesson } from '@portal/contract/timetable';
import type { Status } from '@/components/StatusBadge';
import type { Format } from '../format';
import { isHeld } from './schedule';
import { nearness } from './weeks';

/** A teacher to add to the end of a line, with initials kept beside the name. */
export const andTeacher = ({ teacherName }: Lesson): string =>
  teacherName && ` · ${teacherName.replaceAll('. ', '.\u00A0')}`;

/** Today, Tomorrow, a weekday of this week, or else a weekday with its date. */
export function dayLabel(t: TFunction, format: Format, day: Day, today: Day): string {
  const near = nearness(day, today);
  if (near === 'today' || near === 'tomorrow') return t(`timetable.${near}`);
  return format.dayTitle(day, near === 'thisWeek' ? 'weekday' : 'full');
}

const changedPlace = ({ previous }: Lesson) => (previous?.room ?? previous?.building) !== undefined;

/** What has happened to a lesson, most important first. */
export function changesOf(t: TFunction, format: Format, lesson: Lesson): Status[] {
  if (!isHeld(lesson)) return [{ label: t('timetable.cancelled'), icon: 'close', tone: 'bad' }];
  const when = formerTime(format, lesson);
  const changes: (Status | false | undefined)[] = [
    when !== undefined && {
      label: t('timetable.movedFrom', { when }),
      icon: 'time',
      tone: 'warning',
    },
    changedPlace(lesson) && {
      label: t('timetable.roomChanged'),
      icon: 'swap-horizontal',
      tone: 'warning',
    },
    lesson.previous?.teacherName !== undefined && {
      label: t('timetable.teacherChanged'),
      icon: 'person',
      tone: 'info',
    },
    lesson.change && { label: t(`timetable.${lesson.change}`), icon: 'add-circle', tone: 'info' },
  ];
  return changes.filter((change) => !!change);
}

/** When a moved lesson was to be, with its day if that changed too. */
export function formerTime(format: Format, lesson: Lesson): string | undefined {
  if (!lesson.previous?.start && !lesson.previous?.end) return undefined;
  const { start, end } = { ...lesson, ...lesson.previous };
  const day = format.dayOf(start);
  const span = format.timeSpan(start, end);
  return day === format.dayOf(lesson.start) ? span : `${format.day(day)}, ${span}`;
}
