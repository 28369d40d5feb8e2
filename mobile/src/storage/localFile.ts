import { z } from 'zod';

/** A file on this device that waits in a draft or the outbox. */
export const localFileSchema = z.object({
  /** The student's id, a slash and the file's own. */
  key: z.string(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});
