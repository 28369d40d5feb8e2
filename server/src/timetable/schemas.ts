import { z } from 'zod';
import { instantInputSchema, nameSchema, semesterSchema } from '@portal/contract/common';
import { DAY } from '@portal/contract/time';
import { LESSON_STATUSES, LESSON_TYPES, lessonSchema } from '@portal/contract/timetable';
import { tidy } from '../imports';
import { invalid } from '../platform/errors';

const MAX_RANGE_DAYS = 366;
export const MAX_GROUPS_SHARING = 50;

/** Its instants stay as they were written, which spares the busiest route their rewriting. */
export const rangeSchema = z.object({ from: instantInputSchema.in, to: instantInputSchema.in });

export function readRange(range: z.infer<typeof rangeSchema>): { from: number; to: number } {
  const [from, to] = [Date.parse(range.from), Date.parse(range.to)];
  if (to < from) throw invalid('"to" is before "from".');
  if (to - from > MAX_RANGE_DAYS * DAY) {
    throw invalid(`"from" and "to" are over ${MAX_RANGE_DAYS} days apart.`);
  }
  return { from, to };
}

const textSchema = z.string().max(300).overwrite(tidy);
export const tidyNameSchema = textSchema.min(1);

/** Strict, since a misspelt field would pass for an edit that was made. */
export const lessonEditSchema = z
  .strictObject({
    start: instantInputSchema,
    end: instantInputSchema,
    room: textSchema,
    building: textSchema,
    teacherName: textSchema,
    type: z.enum(LESSON_TYPES).exclude(['exam']),
    status: z.enum(LESSON_STATUSES),
  })
  .partial();
export type LessonEdit = z.infer<typeof lessonEditSchema>;

export const newLessonSchema = lessonEditSchema.required({ start: true, end: true }).extend({
  /** Several groups make a shared lecture. */
  group: z.union([nameSchema, z.array(nameSchema).min(1).max(MAX_GROUPS_SHARING)]),
  subject: tidyNameSchema,
  subgroup: textSchema.nullish(),
  semester: semesterSchema.optional(),
});
export type NewLesson = z.infer<typeof newLessonSchema>;

export const officeLessonsSchema = z.object({
  lessons: z.array(
    lessonSchema.extend({
      group: z.string(),
      semester: z.number(),
      cancelledByHoliday: z.boolean(),
      imported: z.boolean(),
      sourceId: z.string().nullable(),
    }),
  ),
});
