import { z } from 'zod';
import { idSchema, instantInputSchema, instantSchema } from './common';

const count = z.number().int();

export const subjectSchema = z.object({
  id: idSchema,
  name: z.string(),
  semester: count,
  /** Done topics as a share of all, from 0 to 100; 0 with no topics. */
  mastery: count,
  topicCount: count,
  doneCount: count,
});
export type StudySubject = z.infer<typeof subjectSchema>;

export const subjectListSchema = z.object({
  /** The one that `subjects` belong to, and all in which the student has any. */
  semester: count,
  semesters: z.array(count),
  subjects: z.array(subjectSchema),
});
export type SubjectList = z.infer<typeof subjectListSchema>;

export const topicSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  order: count,
  title: z.string(),
  state: z.enum(['locked', 'open', 'done']),
});
export type Topic = z.infer<typeof topicSchema>;

export const subjectPathSchema = subjectSchema.extend({ topics: z.array(topicSchema) });

export const progressSchema = z.object({
  positionSec: count.min(0).max(1_000_000),
  /** A PDF's page, or a lecture's paragraph at the top of the screen; from 1. */
  pagePos: count.min(1).max(1_000_000),
  percent: count.min(0).max(100),
  /** Once true, it stays true. */
  finished: z.boolean(),
  /** Null until the material has been opened. */
  savedAt: instantSchema.nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export const NO_PROGRESS: Progress = {
  positionSec: 0,
  pagePos: 1,
  percent: 0,
  finished: false,
  savedAt: null,
};

export const progressInputSchema = progressSchema.extend({ savedAt: instantInputSchema }).partial();

export const materialSchema = progressSchema.extend({
  id: idSchema,
  topicId: idSchema,
  kind: z.enum(['lecture', 'pdf', 'video', 'youtube', 'audio']),
  title: z.string(),
  /** A stored file or a YouTube address; empty for a lecture. */
  url: z.string(),
  durationSec: count.nullable(),
});
export type Material = z.infer<typeof materialSchema>;

/** `body` is a lecture's Markdown, and empty for the other kinds. */
export const openMaterialSchema = materialSchema.extend({ body: z.string() });
export type OpenMaterial = z.infer<typeof openMaterialSchema>;

export const topicTestSchema = z.object({
  questionCount: count,
  durationSec: count,
  passScore: z.number(),
  maxAttempts: count,
  /** How many more may be started; none once the test is passed. */
  attemptsLeft: count,
  passed: z.boolean(),
  attempts: z.array(
    z.object({
      id: idSchema,
      state: z.enum(['inProgress', 'graded', 'voided']),
      startsAt: instantSchema,
      score: z.number().nullable(),
    }),
  ),
});
export type TopicTest = z.infer<typeof topicTestSchema>;

export const openTopicSchema = topicSchema.extend({
  subjectName: z.string(),
  materials: z.array(materialSchema),
  test: topicTestSchema.nullable(),
});

const YOUTUBE_ADDRESS =
  /^(?:https?:\/\/)?(?:(?:www|m)\.)?(?:youtu\.be\/|youtube(?:-nocookie)?\.com\/(?:watch\?(?:[^#]*&)?v=|(?:embed|shorts|live)\/))([\w-]{11})(?![\w-])/;

export const youtubeIdOf = (url: string): string | undefined => YOUTUBE_ADDRESS.exec(url)?.[1];
