import type { ImportProblem } from '@portal/contract/imports';

export type Cell = string | number | boolean | Date | null;

export interface Sheet {
  /** The first is row 1. A header row comes before the data, perhaps under a title. */
  rows: Cell[][];
  /** Entries left out on purpose, for the report. */
  skipped?: ImportProblem[];
}

export interface ReadContext {
  kind: string;
  now: number;
  utcOffset: number;
  /** Tells whether a cell names a column of the table. */
  isHeader(cell: Cell): boolean;
}

export interface Format {
  name: string;
  /** `opening` is the text at the start of the file. */
  matches(opening: string): boolean;
  read(bytes: Uint8Array, context: ReadContext): Sheet[] | Promise<Sheet[]>;
}

export const decodeText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);
