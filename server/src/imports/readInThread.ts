import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@portal/contract/time';
import { workerFile } from '../platform/paths';
import { refuseOn } from './problems';
import type { Table, TableRequest } from './table';

const MAX_READ_TIME = 2 * MINUTE;
const MAX_HEAP_MB = 3072;
const OVER_BUDGET = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

/** Reads the file off the event loop, within a budget of time and memory, or refuses it. */
export async function readInThread(request: TableRequest): Promise<Table> {
  const worker = new Worker(workerFile('table'), {
    workerData: request,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const signal = AbortSignal.timeout(MAX_READ_TIME);
    const [message] = await once(worker, 'message', { signal });
    const { pieces, ...table } = message as Omit<Table, 'rows'> & { pieces: string[] };
    refuseOn(table.problems);
    const rows: Table['rows'] = [];
    for (const piece of pieces) {
      rows.push(...(JSON.parse(piece) as Table['rows']));
      await nextTurn();
    }
    return { ...table, rows };
  } catch (error) {
    if (OVER_BUDGET.includes((error as NodeJS.ErrnoException).code ?? '')) {
      refuseOn([{ cause: 'reading the file takes too much time or memory; split it' }]);
    }
    throw error;
  } finally {
    await worker.terminate();
  }
}
