import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ImportProblem } from '@portal/contract/imports';
import { semestersOfGroups } from '../../academics';
import { refuseOn, type ImportJob } from '../../imports';
import { chunks } from '../../platform/chunks';
import type { Tx } from '../../platform/database/types';
import type { Row } from './columns';
import { occasionReader, type Occasion } from './occasions';
import { resolveGroups, type Group } from './rowGroups';

const MAX_LESSONS = 1_000_000;
const ROWS_PER_TURN = 2000;
const LESSONS_PER_BATCH = 1500;

/** A group's rows, in the file's order, and beside each its occasions. */
export interface GroupPlan extends Group {
  rows: Row[];
  occasions: Occasion[][];
  size: number;
}

/** The file's first and last start. */
export interface Span {
  first: string;
  last: string;
}

/** Whole groups, so many that one batch neither holds up other requests nor takes much memory. */
function inBatches(plans: Iterable<GroupPlan>): GroupPlan[][] {
  const batches: GroupPlan[][] = [];
  let room = 0;
  for (const plan of plans) {
    if (plan.size > room || batches.length === 0) {
      batches.push([]);
      room = LESSONS_PER_BATCH;
    }
    batches.at(-1)?.push(plan);
    room -= plan.size;
  }
  return batches;
}

/** Checks every row, and sorts the rows by group. */
export async function planImport(tx: Tx, rows: readonly Row[], job: ImportJob) {
  const { groupsOf, groupIds, newGroups } = await resolveGroups(tx, rows, job);
  const occasionsOf = occasionReader(job, await semestersOfGroups(tx, groupIds));
  const plans = new Map<string, GroupPlan>();
  const span: Span = { first: '9999', last: '' };
  const skippedRows: ImportProblem[] = [];
  let total = 0;

  for (const some of chunks(rows, ROWS_PER_TURN)) {
    const problems: ImportProblem[] = [];
    for (const row of some) {
      for (const group of groupsOf(row)) {
        const occasions = occasionsOf(row, group);
        if (!Array.isArray(occasions)) {
          problems.push({ row: row.row, ...occasions });
          break;
        }
        if (occasions.length === 0) {
          skippedRows.push({ row: row.row, cause: `it falls on no day for ${group.name}` });
          continue;
        }
        const plan = plans.get(group.id) ?? { ...group, rows: [], occasions: [], size: 0 };
        plans.set(group.id, plan);
        plan.rows.push(row);
        plan.occasions.push(occasions);
        plan.size += occasions.length;
        total += occasions.length;
        for (const { start } of occasions) {
          if (start < span.first) span.first = start;
          if (start > span.last) span.last = start;
        }
      }
    }
    if (total > MAX_LESSONS) {
      problems.push({ cause: `the file makes over ${MAX_LESSONS} lessons; split it` });
    }
    refuseOn(problems);
    await nextTurn();
  }
  return { batches: inBatches(plans.values()), groupIds, newGroups, span, total, skippedRows };
}
