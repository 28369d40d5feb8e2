import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './common';

export const LESSON_TYPES = ['lecture', 'practice', 'lab', 'seminar', 'other', 'exam'] as const;
export type LessonType = (typeof LESSON_TYPES)[number];

export const LESSON_STATUSES = ['scheduled', 'cancelled'] as const;

/** Next looks this far ahead, and changes this near are announced. */
export const UPCOMING_DAYS = 14;

/** The values that a change replaced. Only the fields that now differ are present. */
export const previousValuesSchema = z
  .object({
    start: instantSchema,
    end: instantSchema,
    room: z.string(),
    building: z.string(),
    teacherName: z.string(),
  })
  .partial();
export type PreviousValues = z.infer<typeof previousValuesSchema>;

export const lessonSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  subjectName: z.string(),
  start: instantSchema,
  end: instantSchema,
  room: z.string(),
  building: z.string(),
  teacherName: z.string(),
  type: z.enum(LESSON_TYPES),
  status: z.enum(LESSON_STATUSES),
  subgroup: z.string().nullable(),
  previous: previousValuesSchema.optional(),
  /** Set when the lesson was added to a timetable that students had already seen, or restored. */
  change: z.enum(['added', 'restored']).optional(),
  examId: idSchema.optional(),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const placeOf = ({ room, building }: Pick<Lesson, 'room' | 'building'>): string =>
  [room, building].filter(Boolean).join(', ');

export const lessonListSchema = z.object({ lessons: z.array(lessonSchema) });

export const holidaySchema = z.object({
  date: daySchema,
  name: z.object({ uz: z.string(), ru: z.string(), en: z.string() }),
});
export type Holiday = z.infer<typeof holidaySchema>;

/** What the phone keeps: every lesson of the student's from day `from` to day `to`, inclusive. */
export const timetableSchema = z.object({
  from: daySchema,
  to: daySchema,
  lessons: z.array(lessonSchema),
  holidays: z.array(holidaySchema),
});
export type Timetable = z.infer<typeof timetableSchema>;

/** The private address of the student's iCalendar feed; null while there is none. */
export const calendarFeedSchema = z.object({ url: z.string().nullable() });
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;
