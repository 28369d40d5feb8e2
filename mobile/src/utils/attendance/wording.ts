import type { TFunction } from 'i18next';
import {
  categoryNamedBy,
  type Attendance,
  type AttendanceSums,
  type ExcuseScope,
  type ReasonCategory,
  type SubjectAttendance,
} from '@portal/contract/attendance';
import type { Status } from '@/components/StatusBadge';
import { dotted } from '../dotted';
import type { Format } from '../format';
import { rowOfLesson, type LessonRow } from './rows';

const LOOKS = {
  present: { icon: 'checkmark', tone: 'good' },
  late: { icon: 'time', tone: 'warning' },
  excused: { icon: 'shield-checkmark', tone: 'info' },
  unexcused: { icon: 'close', tone: 'bad' },
  unmarked: { icon: 'ellipse-outline', tone: 'muted' },
  waiting: { icon: 'hourglass', tone: 'warning' },
  accepted: { icon: 'shield-checkmark', tone: 'good' },
  rejected: { icon: 'close-circle', tone: 'bad' },
  unsent: { icon: 'cloud-upload', tone: 'warning' },
  atRisk: { icon: 'alert-circle', tone: 'bad' },
  barred: { icon: 'ban', tone: 'bad' },
} as const satisfies Record<string, Omit<Status, 'label'>>;

export const statusOf = (t: TFunction, state: keyof typeof LOOKS): Status => ({
  ...LOOKS[state],
  label: t(`attendance.states.${state}`),
});

export function statusOfRow(t: TFunction, { state, minutesLate }: LessonRow): Status {
  const status = statusOf(t, state);
  return minutesLate ? { ...status, label: t('attendance.lateBy', { minutesLate }) } : status;
}

export function statusOfSubject(t: TFunction, { barred, atRisk }: SubjectAttendance) {
  return barred || atRisk ? statusOf(t, barred ? 'barred' : 'atRisk') : undefined;
}

/** The category in the student's language, then the text as it was written. */
export function reasonText(t: TFunction, category?: ReasonCategory, text?: string | null): string {
  const named = text ? categoryNamedBy(text) : undefined;
  const shown = category ?? named;
  return dotted([
    shown && t(`attendance.categories.${shown}`),
    (!named || named !== shown) && text,
  ]);
}

export const excusedAndLate = (t: TFunction, { excusedHours, timesLate }: AttendanceSums) => [
  ...(excusedHours > 0 ? [t('attendance.excusedHours', { hours: excusedHours })] : []),
  ...(timesLate > 0 ? [t('attendance.timesLate', { count: timesLate })] : []),
];

export function hoursText(t: TFunction, subject: SubjectAttendance): string {
  const { unexcusedHours: hours, classroomHours: total, excusedHours, records } = subject;
  if (records.length === 0) return t('attendance.noMarks');
  const none = excusedHours > 0 ? t('attendance.noUnexcused') : t('attendance.noAbsences');
  const some = total
    ? t('attendance.unexcusedOf', { hours, total })
    : t('attendance.unexcusedHours', { hours });
  // No line ends between a number and what it counts.
  return dotted([hours > 0 ? some : none, ...excusedAndLate(t, subject)]).replace(
    /(\d) (?!·)/g,
    '$1\u00A0',
  );
}

export function allowanceText(t: TFunction, subject: SubjectAttendance): string {
  const { barred, lessonsCanMiss: count, limitedBy, barredFromHours: hours } = subject;
  if (barred) return t('attendance.barred', { hours });
  if (count === null) return t('attendance.hoursUnknown');
  if (limitedBy === 'semester') {
    return count === 0
      ? t('attendance.noneBySemester')
      : t('attendance.canMissBySemester', { count });
  }
  return count === 0 ? t('attendance.noneBySubject') : t('attendance.canMiss', { count });
}

/** The lesson or the days that an excuse is for. */
export function scopeText(format: Format, attendance: Attendance | undefined, scope: ExcuseScope) {
  const row = attendance && scope.lessonId ? rowOfLesson(attendance, scope.lessonId) : undefined;
  if (row) return `${row.subjectName}, ${format.moment(row.start)}`;
  const days = [...new Set([scope.from, scope.to])];
  return days.flatMap((day) => (day ? format.day(day) : [])).join(' – ');
}
