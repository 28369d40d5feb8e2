import { parentPort, workerData } from 'node:worker_threads';
import { chunks } from '../platform/chunks';
import { readTable, type TableRequest } from './table';

const ROWS_PER_PIECE = 2000;

const { rows, ...table } = await readTable(workerData as TableRequest);
// As text, which crosses threads quickly and can be parsed a piece at a time between requests.
const pieces = chunks(table.problems.length > 0 ? [] : rows, ROWS_PER_PIECE);
parentPort?.postMessage({ ...table, pieces: pieces.map((piece) => JSON.stringify(piece)) });
