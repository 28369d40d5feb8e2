import { z } from 'zod';
import { idParamsSchema, idSchema, instantSchema, nameSchema } from '@portal/contract/common';
import { questionSchema, questionsInputSchema } from '@portal/contract/quizzes';
import { openMaterialSchema, youtubeIdOf } from '@portal/contract/study';
import { fileUrlSchema } from '@portal/contract/uploads';

export const MAX_TOPICS = 200;
const MAX_MATERIALS = 50;
const MAX_LECTURE_CHARS = 100_000;
const DAY_IN_SECONDS = 86_400;

const named = { id: idSchema.optional(), title: nameSchema };
const timed = { ...named, durationSec: z.number().int().min(1).max(DAY_IN_SECONDS).nullish() };

const materialInputSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    ...named,
    kind: z.literal('lecture'),
    body: z.string().min(1).max(MAX_LECTURE_CHARS),
  }),
  z.strictObject({ ...named, kind: z.literal('pdf'), url: fileUrlSchema }),
  z.strictObject({ ...timed, kind: z.enum(['video', 'audio']), url: fileUrlSchema }),
  z.strictObject({
    ...timed,
    kind: z.literal('youtube'),
    url: z.string().trim().max(500).refine(youtubeIdOf, 'is not the address of a YouTube video'),
  }),
]);
export type MaterialInput = z.infer<typeof materialInputSchema>;

const testRulesSchema = z.strictObject({
  durationSec: z.number().int().min(1).max(DAY_IN_SECONDS),
  passScore: z.number().min(0).max(100).default(60),
  maxAttempts: z.number().int().min(1).max(100).default(3),
});

export const newTopicSchema = z.strictObject({
  title: nameSchema,
  /** The place in the path, from 1. */
  order: z.number().int().min(1).max(MAX_TOPICS).optional(),
  materials: z.array(materialInputSchema).max(MAX_MATERIALS).optional(),
  test: testRulesSchema.extend({ questions: questionsInputSchema }).nullish(),
});
/** What is left out stays as it is. */
export const topicChangeSchema = newTopicSchema.partial();
export type TopicChange = z.infer<typeof topicChangeSchema>;

export const officeTopicSummarySchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  order: z.number(),
  title: z.string(),
});

export const officeTopicSchema = officeTopicSummarySchema.extend({
  materials: z.array(
    openMaterialSchema.pick({
      id: true,
      kind: true,
      title: true,
      url: true,
      body: true,
      durationSec: true,
    }),
  ),
  test: z.object({ ...testRulesSchema.shape, questions: z.array(questionSchema) }).nullable(),
});

export const officeAttemptSchema = z.object({
  id: idSchema,
  studentNo: z.string(),
  state: z.string(),
  startsAt: instantSchema,
  score: z.number().nullable(),
});

/** The schema of a route under `/:id`. */
export const aboutRecord = <Reply>(summary: string, reply: Reply) => ({
  summary,
  params: idParamsSchema,
  response: { 200: reply },
});
