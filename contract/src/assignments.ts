import { z } from 'zod';
import { idSchema, instantSchema } from './common';
import { fileUrlsSchema, storedFileSchema } from './uploads';

export const MAX_SUBMISSION_CHARACTERS = 50_000;

export const submissionSchema = z.object({
  id: idSchema,
  assignmentId: idSchema,
  /** The Idempotency-Key that it was sent with, by which the app knows its own. */
  clientId: z.string().nullable(),
  text: z.string(),
  files: z.array(storedFileSchema),
  createdAt: instantSchema,
  late: z.boolean(),
  score: z.number().nullable(),
  feedback: z.string().nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const newSubmissionSchema = z
  .object({
    text: z.string().trim().max(MAX_SUBMISSION_CHARACTERS).default(''),
    files: fileUrlsSchema.default([]),
  })
  .refine(({ text, files }) => text !== '' || files.length > 0, 'needs text or a file');
export type NewSubmission = z.infer<typeof newSubmissionSchema>;

export const assignmentSummarySchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  subjectName: z.string(),
  title: z.string(),
  deadline: instantSchema,
  maxScore: z.number(),
  allowLate: z.boolean(),
  state: z.enum(['open', 'submitted', 'graded', 'overdue']),
  /** These two are the newest submission's. */
  score: z.number().nullable(),
  late: z.boolean(),
});
export type AssignmentSummary = z.infer<typeof assignmentSummarySchema>;
export type AssignmentState = AssignmentSummary['state'];

export const assignmentListSchema = z.object({ assignments: z.array(assignmentSummarySchema) });
export type AssignmentList = z.infer<typeof assignmentListSchema>;

export const assignmentSchema = assignmentSummarySchema.extend({
  brief: z.string(),
  attachments: z.array(storedFileSchema),
  /** Newest first. */
  submissions: z.array(submissionSchema),
});
export type Assignment = z.infer<typeof assignmentSchema>;

type Timed = Pick<AssignmentSummary, 'deadline'>;

/** Work that arrives at the deadline's very instant is on time. */
export const isPastDeadline = ({ deadline }: Timed, now: number): boolean =>
  now > Date.parse(deadline);

export const acceptsWork = (assignment: Timed & { allowLate: boolean }, now: number): boolean =>
  assignment.allowLate || !isPastDeadline(assignment, now);

export const awaitsWork = (state: AssignmentState): boolean =>
  state === 'open' || state === 'overdue';

type Outcome = Pick<Submission, 'score' | 'late'>;

/** Where a student stands, which their newest submission decides. */
export function standingOf(assignment: Timed, newest: Outcome | undefined, now: number) {
  const unsent = isPastDeadline(assignment, now) ? 'overdue' : 'open';
  const state: AssignmentState = newest ? (newest.score === null ? 'submitted' : 'graded') : unsent;
  return { state, score: newest?.score ?? null, late: newest?.late ?? false };
}

/** Brings up to date a copy whose deadline may have passed since it was read. */
export const asOf = <Item extends AssignmentSummary>(assignment: Item, now: number): Item =>
  awaitsWork(assignment.state)
    ? { ...assignment, ...standingOf(assignment, undefined, now) }
    : assignment;

/** Overdue, then deadlines ahead, then finished work; within each, the nearest deadline first. */
export function byUrgency<Item extends AssignmentSummary>(items: readonly Item[], now: number) {
  const rank = (item: Item) => (item.state === 'overdue' ? 0 : isPastDeadline(item, now) ? 2 : 1);
  const distance = ({ deadline }: Item) => Math.abs(Date.parse(deadline) - now);
  return items
    .map((item) => ({ item, rank: rank(item), distance: distance(item) }))
    .sort((a, b) => a.rank - b.rank || a.distance - b.distance || (a.item.id < b.item.id ? -1 : 1))
    .map(({ item }) => item);
}
