import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const MAX_RETAKE_NOTE_LENGTH = 1000;
export const retakeNoteSchema = z.string().trim().max(MAX_RETAKE_NOTE_LENGTH);

export const retakeStateSchema = z.enum(['submitted', 'approved', 'rejected', 'paid']);
export type RetakeState = z.infer<typeof retakeStateSchema>;

export const retakeSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  subjectName: z.string(),
  state: retakeStateSchema,
  /** The student's words, and the office's. */
  note: z.string().nullable(),
  comment: z.string().nullable(),
  createdAt: instantSchema,
  invoiceId: idSchema.nullable(),
  examId: idSchema.nullable(),
});
export type Retake = z.infer<typeof retakeSchema>;

export const failedSubjectSchema = z.object({
  subjectId: idSchema,
  subjectName: z.string(),
  semester: z.number(),
  score: z.number(),
});
export type FailedSubject = z.infer<typeof failedSubjectSchema>;

export const retakeListSchema = z.object({
  retakes: z.array(retakeSchema),
  /** The failed subjects that the student can apply for now. */
  eligible: z.array(failedSubjectSchema),
  /** Null until the office has set it. */
  feeUzs: z.number().nullable(),
});
export type RetakeList = z.infer<typeof retakeListSchema>;

export const retakeRequestSchema = z.object({
  subjectId: idSchema,
  note: retakeNoteSchema.optional(),
});
