import { z } from 'zod';
import { daySchema, nameSchema } from '@portal/contract/common';
import type { ImportProblem } from '@portal/contract/imports';
import type { Tx } from '../platform/database/types';
import { perPortal, type Portal } from '../platform/portal';
import type { Columns, RowOf } from './columns';

const flagSchema = z
  .union([z.literal('').transform(() => true), z.stringbool()])
  .optional()
  .transform(Boolean);

export const importOptionsSchema = z.object({
  dryRun: flagSchema,
  /** The group of rows that name none. */
  group: nameSchema.or(z.literal('').transform(() => undefined)).optional(),
  /** What becomes of lessons that a timetable leaves out. */
  missing: z
    .enum(['keep', 'cancel'])
    .or(z.literal('').transform(() => undefined))
    .optional(),
  /** The file lists only the absences of `groups` (comma-separated) between `from` and `to`. */
  absencesOnly: flagSchema,
  groups: z.string().max(20_000).optional(),
  from: daySchema.optional(),
  to: daySchema.optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export interface ImportJob {
  portal: Portal;
  options: ImportOptions;
  /** The name of the format that read the file. */
  format: string;
  progress(stage: string, done: number, total: number): void;
}

/** The counts of the report, and whatever else this kind of import has to tell. */
export interface ImportOutcome extends Record<string, unknown> {
  created: number;
  updated: number;
  unchanged: number;
  skippedRows?: ImportProblem[];
  /** Rows that were stored although they look like slips. */
  warnings?: ImportProblem[];
}

export interface Importer<Table extends Columns = Columns, Prepared = unknown> {
  kind: string;
  columns: Table;
  /** Slow work that needs no transaction, such as hashing. */
  prepare?(rows: RowOf<Table>[], job: ImportJob): Promise<Prepared>;
  /** Runs in a transaction that is rolled back on a refusal or a dry run. */
  store(tx: Tx, rows: RowOf<Table>[], job: ImportJob, prepared: Prepared): Promise<ImportOutcome>;
}

export const defineImporter = <const Table extends Columns, Prepared = undefined>(
  importer: Importer<Table, Prepared>,
) => importer;

export const importersOf = perPortal(() => new Map<string, Importer>());

export function offerImport<Table extends Columns, Prepared>(
  portal: Portal,
  importer: Importer<Table, Prepared>,
): void {
  importersOf(portal).set(importer.kind, importer as unknown as Importer);
}
