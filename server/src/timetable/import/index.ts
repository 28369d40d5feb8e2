import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { announceGroups, distinctNames, groups, semesterFinder, subjects } from '../../academics';
import { defineImporter } from '../../imports';
import { Changes } from '../changes';
import { holidayFinder } from '../holidays';
import { lessons } from '../tables';
import { compareBatch, type Run } from './batch';
import { timetableColumns } from './columns';
import { MissingLessons } from './missing';
import { planImport } from './plan';
import { emptySubgroups } from './subgroups';

/** Below this many new lessons, the database's statistics still hold. */
const ANALYZE_FROM = 5000;

export const timetableImport = defineImporter({
  kind: 'timetable',
  columns: timetableColumns,

  async store(tx, rows, job) {
    const { portal } = job;
    const { batches, groupIds, newGroups, span, total, skippedRows } = await planImport(
      tx,
      rows,
      job,
    );
    const changes = new Changes(portal, tx);
    const run: Run = {
      tx,
      job,
      span,
      sourceKind: job.format === 'xlsx' ? 'csv' : job.format,
      changes,
      skippedRows,
      missing: new MissingLessons(job, span, changes),
      counts: { created: 0, updated: 0, unchanged: 0 },
      newSubjects: [],
      isHoliday: await holidayFinder(portal, tx),
      semesterOf: await semesterFinder(tx, groupIds),
    };

    let done = 0;
    let analyzeAt = ANALYZE_FROM;
    const analyze = () => tx.execute(sql`analyze ${groups}, ${subjects}, ${lessons}`);
    for (const batch of batches) {
      await compareBatch(run, batch);
      await nextTurn();
      if (job.options.dryRun || run.missing.needsDecision) changes.discard();
      else await changes.write();
      // Plans made for empty tables would scan them whole for every row as they grow.
      if (run.counts.created >= analyzeAt && !job.options.dryRun) {
        await analyze();
        analyzeAt *= 8;
      }
      done += batch.reduce((sum, { size }) => sum + size, 0);
      job.progress('storing lessons', done, total);
      await nextTurn();
    }

    const missing = run.missing.report();
    if (!job.options.dryRun) {
      if (run.counts.created >= ANALYZE_FROM) await analyze();
      await changes.publish();
      await announceGroups(
        portal,
        tx,
        run.newSubjects.map(({ groupId }) => groupId),
      );
    }
    const newSubjects = distinctNames(run.newSubjects);
    const warnings = await emptySubgroups(tx, batches.flat(), span);
    return { ...run.counts, ...missing, newGroups, newSubjects, skippedRows, warnings };
  },
});
