import type { Columns } from './columns';
import type { Cell } from './formats/format';
import { nameKey, wordKey } from './names';
import { UnreadableFile } from './problems';

const ROWS_SEARCHED = 50;
const MAX_HEADER_LENGTH = 100;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat)\w*day|shanba|^juma|^(понед|вторн|сред|четв|пятн|субб)/;
const LONGEST_LINE = 1000;
const WEEKDAYS_OF_A_GRID = 3;

export interface Header {
  rowIndex: number;
  /** Each column that the file has, with its place and its title as written. */
  places: { name: string; index: number; title: string }[];
}

export function columnNamer(columns: Columns): (cell: Cell | undefined) => string | undefined {
  const names = new Map(
    Object.entries(columns).flatMap(([name, { aliases }]) =>
      [name, ...aliases].map((alias) => [wordKey(alias), name] as const),
    ),
  );
  return (cell) =>
    typeof cell === 'string' && cell.length <= MAX_HEADER_LENGTH
      ? names.get(wordKey(cell))
      : undefined;
}

/** The row near the top that names the most columns. */
export function findHeader(rows: readonly Cell[][], columns: Columns): Header {
  const nameOf = columnNamer(columns);
  return rows
    .slice(0, ROWS_SEARCHED)
    .map((cells, rowIndex) => ({
      rowIndex,
      places: cells.flatMap((cell, index) => {
        const name = nameOf(cell);
        return name ? [{ name, index, title: String(cell).trim() }] : [];
      }),
    }))
    .reduce((best, header) => (header.places.length > best.places.length ? header : best), {
      rowIndex: 0,
      places: [],
    });
}

export const missingColumns = ({ places }: Header, columns: Columns): string[] =>
  Object.keys(columns).filter(
    (name) => !columns[name]?.optional && !places.some((place) => place.name === name),
  );

function whyNoHeader(rows: readonly Cell[][], missing: string[]): string {
  const words = rows.slice(0, ROWS_SEARCHED).flat().filter(Boolean).map(String);
  if (words.length === 0) return 'the file is empty';
  if (words.some((word) => word.includes('\uFFFD'))) {
    return 'the text is unreadable; save the file as CSV UTF-8 or XLSX';
  }
  const weekdays = new Set(
    words
      .flatMap((text) => nameKey(text.slice(0, LONGEST_LINE)).split(/\P{L}+/u))
      .filter((word) => WEEKDAY.test(word)),
  );
  const lack = `the header has no column for ${missing.join(', ')}`;
  return missing.includes('subject') && weekdays.size >= WEEKDAYS_OF_A_GRID
    ? `the sheet is a grid of weekdays, and ${lack}; list one lesson on each row instead`
    : lack;
}

export function checkHeader(rows: readonly Cell[][], header: Header, columns: Columns): void {
  const row = header.rowIndex + 1;
  const missing = missingColumns(header, columns);
  if (missing.length > 0) {
    throw new UnreadableFile({ row, column: missing[0], cause: whyNoHeader(rows, missing) });
  }
  for (const place of header.places) {
    const first = header.places.find(({ name }) => name === place.name);
    if (first !== place) {
      const cause = `it and "${first?.title}" both mean ${place.name}; remove one`;
      throw new UnreadableFile({ row, column: place.title, cause });
    }
  }
}
