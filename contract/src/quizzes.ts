import { z } from 'zod';
import { idSchema, instantInputSchema, instantSchema } from './common';

const MAX_QUESTIONS = 200;
const MAX_OPTIONS = 10;

const questionKindSchema = z.enum(['single', 'multiple']);

/** A question as the office writes it. With several right options it is `multiple` by itself. */
export const questionInputSchema = z
  .strictObject({
    text: z.string().trim().min(1).max(2000),
    kind: questionKindSchema.optional(),
    points: z.number().positive().max(100).default(1),
    options: z
      .array(
        z.strictObject({
          text: z.string().trim().min(1).max(500),
          correct: z.boolean().default(false),
        }),
      )
      .min(2)
      .max(MAX_OPTIONS),
  })
  .refine(({ options }) => options.some(({ correct }) => correct), 'needs a correct option')
  .refine(
    ({ kind, options }) => kind !== 'single' || options.filter((it) => it.correct).length < 2,
    'a single-choice question has one correct option',
  );
export const questionsInputSchema = z.array(questionInputSchema).min(1).max(MAX_QUESTIONS);
export type QuestionInput = z.infer<typeof questionInputSchema>;

export const questionSchema = z.object({
  id: idSchema,
  kind: questionKindSchema,
  text: z.string(),
  points: z.number(),
  options: z.array(z.object({ id: idSchema, text: z.string() })),
  /** The ids of the right options; present only once they may be seen. */
  correct: z.array(idSchema).optional(),
});
export type Question = z.infer<typeof questionSchema>;

export const answerInputSchema = z.object({
  /** Option ids. An empty list takes the answer back. */
  choice: z.array(idSchema).max(MAX_OPTIONS),
  /** When the student chose it. Of two answers to a question the later stands, in any order of arrival. */
  savedAt: instantInputSchema.optional(),
});

export const answerSchema = z.object({
  questionId: idSchema,
  choice: z.array(idSchema),
  savedAt: instantSchema,
});
export type Answer = z.infer<typeof answerSchema>;

/** One student's attempt at a topic test or an exam. */
export const testSchema = z.object({
  id: idSchema,
  topicId: idSchema.optional(),
  examId: idSchema.optional(),
  title: z.string(),
  /** `submitted` is over, with the score not yet shown. */
  state: z.enum(['inProgress', 'submitted', 'graded', 'voided']),
  startsAt: instantSchema,
  durationSec: z.number(),
  serverDeadline: instantSchema,
  /** In progress, but not yet begun or paused: questions are hidden and answers wait. */
  held: z.boolean(),
  /** Empty while held, and after the end until the right answers may be seen. */
  questions: z.array(questionSchema),
  questionCount: z.number().int(),
  answers: z.array(answerSchema),
  /** From 0 to 100. */
  score: z.number().nullable(),
  /** Whether the deadline ended it, and not the student. */
  timedOut: z.boolean(),
  /** The questions whose answer reached the server after the end, and did not count. */
  lateAnswers: z.number().int(),
});
export type Test = z.infer<typeof testSchema>;

export const isSameChoice = (one: readonly string[], other: readonly string[]): boolean =>
  one.length === other.length && one.every((option) => other.includes(option));
