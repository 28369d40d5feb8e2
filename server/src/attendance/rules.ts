import { z } from 'zod';
import { MINUTE } from '@portal/contract/time';
import { readSettings } from '../platform/config';
import { perPortal } from '../platform/portal';

export interface Rules {
  /** The minutes of a lesson that count as one hour. */
  hourMinutes: number;
  /** Unexcused absence of this share of a subject's classroom hours bars its final. */
  subjectPercent: number;
  /** More unexcused hours than this in a semester are grounds for expulsion. */
  semesterHours: number;
}

export const rulesOf = perPortal(({ config }): Rules => {
  const settings = readSettings(config.env, {
    PORTAL_ACADEMIC_HOUR_MINUTES: z.coerce.number().min(10).max(120).default(40),
    PORTAL_SUBJECT_ABSENCE_PERCENT: z.coerce.number().min(1).max(100).default(25),
    PORTAL_SEMESTER_ABSENCE_HOURS: z.coerce.number().int().min(1).max(2000).default(74),
  });
  return {
    hourMinutes: settings.PORTAL_ACADEMIC_HOUR_MINUTES,
    subjectPercent: settings.PORTAL_SUBJECT_ABSENCE_PERCENT,
    semesterHours: settings.PORTAL_SEMESTER_ABSENCE_HOURS,
  };
});

export function hoursOf(lesson: { startsAt: number; endsAt: number }, rules: Rules): number {
  const minutes = (lesson.endsAt - lesson.startsAt) / MINUTE;
  return Math.max(1, Math.round(minutes / rules.hourMinutes));
}

/** Cancelled lessons and exams have no attendance. */
export const isCounted = ({ status, type }: { status: string; type: string }): boolean =>
  status !== 'cancelled' && type !== 'exam';
