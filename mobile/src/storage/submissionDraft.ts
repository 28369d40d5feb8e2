import { z } from 'zod';
import { localFileSchema } from './localFile';

export const submissionDraftName = (assignmentId: string) => `submission/${assignmentId}`;

export const submissionDraftSchema = z.object({
  text: z.string(),
  files: z.array(localFileSchema),
  /** Upright JPEGs with their size in pixels, in the order of the PDF. */
  pages: z.array(localFileSchema.extend({ width: z.number(), height: z.number() })),
});
