import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './common';
import { daysBetween, type Day } from './time';
import { LESSON_TYPES } from './timetable';
import { fileUrlsSchema, storedFileSchema } from './uploads';

export const MARK_STATUSES = ['present', 'late', 'absent'] as const;
export type MarkStatus = (typeof MARK_STATUSES)[number];

export const REASON_CATEGORIES = ['illness', 'family', 'duty', 'other'] as const;
export const reasonCategorySchema = z.enum(REASON_CATEGORIES);
export type ReasonCategory = z.infer<typeof reasonCategorySchema>;

/** What offices call each category, in lower case. */
export const REASON_CATEGORY_NAMES = {
  illness: ['sick', 'sickness', 'kasallik', 'kasal', 'betoblik', 'болезнь', 'по болезни'],
  family: ['oila', 'oilaviy', 'oilaviy sharoit', 'семья', 'семейные', 'семейные обстоятельства'],
  duty: ['university duty', 'universitet topshirigʻi', 'поручение университета'],
  other: ['boshqa', 'другое', 'прочее'],
} as const satisfies Record<ReasonCategory, readonly string[]>;

/** The category of a reason that says no more than the category's name. */
export function categoryNamedBy(reason: string): ReasonCategory | undefined {
  const word = reason.trim().toLowerCase();
  return REASON_CATEGORIES.find((each) =>
    [each, ...REASON_CATEGORY_NAMES[each]].includes(word as never),
  );
}

export const EXCUSE_STATES = ['waiting', 'accepted', 'rejected'] as const;
export type ExcuseState = (typeof EXCUSE_STATES)[number];

export const MAX_REASON_LENGTH = 1000;
export const MAX_EXCUSE_DAYS = 120;
export const MAX_EXCUSE_DAYS_BACK = 366;
export const MAX_EXCUSE_DAYS_AHEAD = 120;

export const excuseSchema = z.object({
  id: idSchema,
  /** The one lesson that it explains; null for every lesson of its days. */
  lessonId: idSchema.nullable(),
  from: daySchema,
  to: daySchema,
  category: reasonCategorySchema,
  text: z.string(),
  files: z.array(storedFileSchema),
  state: z.enum(EXCUSE_STATES),
  /** The office's word on its decision. */
  comment: z.string().nullable(),
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable(),
});
export type Excuse = z.infer<typeof excuseSchema>;

export const newExcuseSchema = z
  .object({
    lessonId: idSchema.optional(),
    from: daySchema.optional(),
    to: daySchema.optional(),
    category: reasonCategorySchema,
    text: z.string().trim().max(MAX_REASON_LENGTH).default(''),
    files: fileUrlsSchema.default([]),
  })
  .refine(
    ({ lessonId, from, to }) => (lessonId ? !from && !to : from && to),
    'give either lessonId, or from and to',
  );
export type NewExcuse = z.infer<typeof newExcuseSchema>;

/** Whether an excuse says anything beyond its category. */
export const isExplained = ({ text, files }: { text: string; files: readonly unknown[] }) =>
  text.trim() !== '' || files.length > 0;

export const isExcusableRange = (from: Day, to: Day, today: Day): boolean =>
  from <= to &&
  daysBetween(from, to) < MAX_EXCUSE_DAYS &&
  daysBetween(from, today) <= MAX_EXCUSE_DAYS_BACK &&
  daysBetween(today, to) <= MAX_EXCUSE_DAYS_AHEAD;

export type ExcuseScope = { lessonId?: string | null; from?: Day; to?: Day };

export const excuseCovers = (scope: ExcuseScope, lessonId: string, day: Day): boolean =>
  scope.lessonId
    ? scope.lessonId === lessonId
    : day >= (scope.from ?? day) && day <= (scope.to ?? day);

const heldLessonSchema = z.object({
  lessonId: idSchema,
  start: instantSchema,
  type: z.enum(LESSON_TYPES),
  hours: z.number(),
  /** The excuse that bears on it: an accepted one, else a waiting one, else the latest. */
  excuseId: idSchema.optional(),
});
export type HeldLesson = z.infer<typeof heldLessonSchema>;

export const attendanceRecordSchema = heldLessonSchema.extend({
  status: z.enum(MARK_STATUSES),
  excused: z.boolean(),
  reason: z.string().nullable(),
  reasonCategory: reasonCategorySchema.optional(),
  minutesLate: z.number().optional(),
});
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;

const sumsSchema = z.object({
  attendedHours: z.number(),
  unexcusedHours: z.number(),
  excusedHours: z.number(),
  timesLate: z.number(),
  /** The share of the marked hours attended; null while there is nothing to measure. */
  attendedPercent: z.number().nullable(),
});
export type AttendanceSums = z.infer<typeof sumsSchema>;

export const subjectAttendanceSchema = sumsSchema.extend({
  subjectId: idSchema,
  subjectName: z.string(),
  /** The same subject in the groups that the student has left. */
  formerSubjectIds: z.array(idSchema),
  classroomHours: z.number().nullable(),
  /** This many unexcused hours bar the final. Null while the classroom hours are unknown. */
  barredFromHours: z.number().nullable(),
  barred: z.boolean(),
  atRisk: z.boolean(),
  /** Before either limit is broken; `limitedBy` names the nearer one. */
  lessonsCanMiss: z.number().nullable(),
  limitedBy: z.enum(['subject', 'semester']).nullable(),
  /** Marked lessons, by start. */
  records: z.array(attendanceRecordSchema),
  /** Past lessons that nobody has marked. They count neither way. */
  unmarked: z.array(heldLessonSchema),
});
export type SubjectAttendance = z.infer<typeof subjectAttendanceSchema>;

export const attendanceSchema = sumsSchema.extend({
  semester: z.number(),
  /** Every semester that the student can choose. */
  semesters: z.array(z.number()),
  /** More unexcused hours than this in a semester are grounds for expulsion. */
  limitHours: z.number(),
  standing: z.enum(['clear', 'nearLimit', 'atLimit', 'overLimit']),
  /** The day of the latest marked lesson. */
  markedUpTo: daySchema.nullable(),
  /** Most at risk first. */
  subjects: z.array(subjectAttendanceSchema),
  /** Newest first. */
  excuses: z.array(excuseSchema),
});
export type Attendance = z.infer<typeof attendanceSchema>;
