import { TransactionRollbackError } from 'drizzle-orm';
import type { ImportReport } from '@portal/contract/imports';
import { takeTurn } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { PortalError } from '../platform/errors';
import type { Portal } from '../platform/portal';
import type { Columns, RowOf } from './columns';
import { importersOf, type ImportJob, type ImportOptions, type ImportOutcome } from './importer';
import { describeProblem, refuseOn } from './problems';
import { readInThread } from './readInThread';

const MAX_LISTED = 1000;

function importerOf(portal: Portal, kind: string) {
  const importers = importersOf(portal);
  const importer = importers.get(kind);
  if (importer) return importer;
  const kinds = [...importers.keys()].join(', ');
  throw new PortalError(404, 'not_found', `No such import. The kinds are: ${kinds}.`);
}

/** For an office edit that must not interleave with an import. */
export const takeImportTurn = (tx: Tx) => takeTurn(tx, 'import');

/** Stores rows that are already read, all or nothing. Imports take turns. */
async function storeRows(kind: string, rows: object[], job: ImportJob) {
  const importer = importerOf(job.portal, kind);
  const typedRows = rows as RowOf<Columns>[];
  const prepared = await importer.prepare?.(typedRows, job);
  let outcome: ImportOutcome = { created: 0, updated: 0, unchanged: 0 };
  try {
    await job.portal.transaction(async (tx) => {
      job.progress('storing', 0, rows.length);
      await takeImportTurn(tx);
      outcome = await importer.store(tx, typedRows, job, prepared);
      if (job.options.dryRun) throw new TransactionRollbackError();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return outcome;
}

export async function importFile(
  portal: Portal,
  kind: string,
  bytes: Uint8Array,
  options: ImportOptions,
  progress: ImportJob['progress'],
): Promise<ImportReport> {
  const { columns } = importerOf(portal, kind);
  const { clock } = portal;
  progress('reading', 0, 0);
  const { rows, format, skipped, ignoredColumns, partial } = await readInThread({
    bytes,
    kind,
    columns,
    now: clock.now(),
    utcOffset: clock.utcOffset,
  });
  if (rows.length + skipped.length === 0 && !options.absencesOnly) {
    refuseOn([{ cause: 'the file has no rows under its header' }]);
  }
  if (partial && (options.absencesOnly || options.missing === 'cancel')) {
    refuseOn([{ cause: `${partial}, so it cannot show what is missing; join the pages first` }]);
  }
  const job = { portal, options, format, progress };
  const { warnings = [], ...outcome } = await storeRows(kind, rows, job);
  if (partial) warnings.unshift({ cause: `${partial}; import the other pages too` });
  const skippedRows = [...skipped, ...(outcome.skippedRows ?? [])];
  return {
    ...outcome,
    skipped: skippedRows.length,
    skippedRows: skippedRows.slice(0, MAX_LISTED),
    ignoredColumns,
    ...(warnings.length > 0 && { warnings: warnings.slice(0, MAX_LISTED).map(describeProblem) }),
    dryRun: options.dryRun,
  };
}
