import { z } from 'zod';
import { idSchema, instantInputSchema, instantSchema } from './common';
import { faceVerdictSchema } from './faces';
import { MINUTE } from './time';

const OPENS_BEFORE_START = 10 * MINUTE;
export const RECHECK_PAUSE = 2 * MINUTE;
export const FAILURES_THAT_LOCK = 3;

/** `submitted` is over, with no result yet; `missed` is over, and was never sat. */
export const EXAM_STATES = [
  'scheduled',
  'open',
  'inProgress',
  'submitted',
  'graded',
  'voided',
  'missed',
  'cancelled',
] as const;
export type ExamState = (typeof EXAM_STATES)[number];

export const examSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  subjectName: z.string(),
  startsAt: instantSchema,
  durationSec: z.number().int(),
  /** Until when this student may start it: its end, plus any time that they were granted. */
  closesAt: instantSchema,
  room: z.string(),
  isOnline: z.boolean(),
  isRetake: z.boolean(),
  /** A rehearsal: sat at any time until it closes, and never graded for the record. */
  isMock: z.boolean(),
  /** From 0 to 100, once released. */
  result: z.number().nullable(),
  state: z.enum(EXAM_STATES),
  /** What keeps the student from starting. The list leaves `barred` to `/attendance`. */
  obstacle: z.enum(['barred', 'locked', 'noPhoto']).nullable(),
  checksLeft: z.number().int(),
  /** The attempt, at `/tests/:id`, once the face check has been passed. */
  testId: idSchema.nullable(),
  /** Set while the exam is paused for a re-check. */
  pausedUntil: instantSchema.nullable(),
  /** Whether a re-check was not passed in time. */
  flagged: z.boolean(),
});
export type Exam = z.infer<typeof examSchema>;

export const examListSchema = z.object({
  exams: z.array(examSchema),
  /** Only the demo lets a browser sit an exam, and a student set their own photo. */
  demo: z.boolean(),
});
export type ExamList = z.infer<typeof examListSchema>;

export const examDeviceSchema = z.object({
  platform: z.enum(['android', 'ios', 'web']),
  rooted: z.boolean(),
});
export type ExamDevice = z.infer<typeof examDeviceSchema>;

export const examCheckSchema = faceVerdictSchema.extend({ exam: examSchema });

const APP_EVENTS = ['entered', 'left', 'returned', 'screenshot'] as const;
export const examEventSchema = z.object({
  kind: z.enum(APP_EVENTS),
  /** When it happened, since a phone may report it later. */
  at: instantInputSchema,
});
export type ExamEvent = z.infer<typeof examEventSchema>;

/** Whether the exam is still to be sat, or being sat. */
export const isAhead = (state: ExamState): boolean =>
  state === 'scheduled' || state === 'open' || state === 'inProgress';

/** A retake is the way back for a barred student, and a mock exam counts for nothing. */
export const canBeBarred = ({ isRetake, isMock, testId, state }: Exam): boolean =>
  !isRetake && !isMock && !testId && isAhead(state);

type Timed = Pick<Exam, 'startsAt' | 'closesAt' | 'isOnline' | 'isMock'>;

export const opensAt = ({ startsAt, isOnline, isMock }: Timed): number =>
  Date.parse(startsAt) - (isOnline && !isMock ? OPENS_BEFORE_START : 0);

/** The state of an exam of which the student has no attempt or result, by the clock alone. */
export function stateByClock(exam: Timed, now: number): ExamState {
  if (now < opensAt(exam)) return 'scheduled';
  if (now < Date.parse(exam.closesAt)) return exam.isOnline ? 'open' : 'inProgress';
  return exam.isOnline ? 'missed' : 'submitted';
}
