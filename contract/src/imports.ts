import { z } from 'zod';

export const importProblemSchema = z.object({
  row: z.number().int().optional(),
  column: z.string().optional(),
  cause: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

/** Each kind of import adds fields of its own to these. */
export const importReportSchema = z.looseObject({
  created: z.number().int(),
  updated: z.number().int(),
  unchanged: z.number().int(),
  skipped: z.number().int(),
  skippedRows: z.array(importProblemSchema),
  dryRun: z.boolean(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const importProgressSchema = z.object({
  stage: z.string(),
  done: z.number(),
  total: z.number(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;
