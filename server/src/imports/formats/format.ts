import type { ImportProblem } from '@portal/contract/imports';

export type Cell = string | number | boolean | Date | null;

export interface Sheet {
  /** The first is row 1. A header row comes before the data, perhaps under a title. */
  rows: Cell[][];
  /** Where each row came from, in a file that is not a table itself. */
  rowNumbers?: number[];
  /** Entries left out on purpose, for the report. */
  skipped?: ImportProblem[];
  /** Set when the file says that it is only a part of an export. */
  partial?: string;
}

export interface ReadContext {
  kind: string;
  now: number;
  utcOffset: number;
  /** Tells whether a cell names a column of the table. */
  isHeader(cell: Cell): boolean;
}

/** Bytes in, sheets out. */
export type Reader = (bytes: Uint8Array, context: ReadContext) => Sheet[] | Promise<Sheet[]>;

export const MAX_ROWS = 500_000;

export const decodeText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

/** Lays records out as a table, each keeping its own `row` number. */
export function sheetOf<Entry extends { row: number } & Record<string, Cell>>(
  header: (keyof Entry & string)[],
  entries: readonly Entry[],
): Sheet {
  return {
    rows: [header, ...entries.map((entry) => header.map((name) => entry[name] as Cell))],
    rowNumbers: [0, ...entries.map(({ row }) => row)],
  };
}
