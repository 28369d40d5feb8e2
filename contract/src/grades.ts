import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const MAX_SCORE = 100;
export const scoreSchema = z.number().min(0).max(MAX_SCORE);

export const gradeSchema = z.object({
  subjectId: idSchema,
  subjectName: z.string(),
  semester: z.number().int(),
  credits: z.number().nullable(),
  score: z.number(),
  /** "5", "4", "3" or, for a failed subject, "2". */
  letter: z.string(),
  failed: z.boolean(),
  gradedAt: instantSchema,
});
export type Grade = z.infer<typeof gradeSchema>;

export const gradeListSchema = z.object({
  grades: z.array(gradeSchema),
  /** Over every semester; null until there is a grade. */
  gpa: z.number().nullable(),
  semesters: z.array(z.object({ semester: z.number().int(), gpa: z.number().nullable() })),
});
export type GradeList = z.infer<typeof gradeListSchema>;
