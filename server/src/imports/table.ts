import type { ImportProblem } from '@portal/contract/imports';
import { BadCell, cellReader, type Value } from './cells';
import type { Column, Columns } from './columns';
import { formatOf } from './formats';
import { MAX_ROWS, type Cell, type Sheet } from './formats/format';
import { checkHeader, columnNamer, findHeader, missingColumns } from './header';
import { MAX_PROBLEMS_LISTED, UnreadableFile } from './problems';

const QUOTED_LENGTH = 40;

export interface TableRequest {
  bytes: Uint8Array;
  kind: string;
  columns: Columns;
  now: number;
  utcOffset: number;
}

export interface Table {
  format: string;
  rows: Record<string, Value | null>[];
  skipped: ImportProblem[];
  /** Headers that name no column, so that a misspelt one does not pass unseen. */
  ignoredColumns: string[];
  partial?: string;
  problems: ImportProblem[];
}

/** Text pasted from a web page can leave a cell with only a zero-width space. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

const isBlank = (cell: Cell | undefined): cell is null | undefined | '' =>
  cell === null || cell === undefined || (typeof cell === 'string' && !VISIBLE.test(cell));

const DASHES = /^\s*[-‐-―−]+\s*$/;

/** Offices put a dash where they have nothing to say, unless the column gives it a meaning. */
function readsDashAsBlank(column: Column): boolean {
  if (!column.optional || column.type === 'verbatim') return false;
  return column.type !== 'choice' || !Object.values(column.choices).flat().includes('-');
}

function describeBadCell(cell: Cell, column: Column, fault: BadCell): string {
  // Such a column holds passwords, which must not reach a report.
  if (column.type === 'verbatim' || cell instanceof Date) return `the value ${fault.message}`;
  return `"${String(cell).trim().slice(0, QUOTED_LENGTH)}" ${fault.message}`;
}

function readSheet(sheet: Sheet, columns: Columns, table: Table): void {
  const { rows, rowNumbers, skipped = [] } = sheet;
  const header = findHeader(rows, columns);
  checkHeader(rows, header, columns);
  const titles = rows[header.rowIndex] ?? [];
  const nameOf = columnNamer(columns);
  table.skipped = table.skipped.concat(skipped);
  table.partial ??= sheet.partial;
  if (!rowNumbers) {
    const unknown = titles.filter((cell) => !isBlank(cell) && !nameOf(cell)).map(String);
    table.ignoredColumns = [...new Set([...table.ignoredColumns, ...unknown])];
  }
  const fields = header.places.map((place) => {
    const column = columns[place.name] as Column;
    return {
      ...place,
      column,
      dashIsBlank: readsDashAsBlank(column),
      read: cellReader(column, () => rows.map((row) => row[place.index])),
    };
  });

  for (const [rowIndex, cells] of rows.entries()) {
    if (rowIndex <= header.rowIndex || fields.every(({ index }) => isBlank(cells[index]))) continue;
    // Printed tables repeat their header on each page.
    if (fields.every(({ index }) => cells[index] === titles[index])) continue;
    const row = rowNumbers?.[rowIndex] ?? rowIndex + 1;
    if (cells.slice(titles.length).some((cell) => !isBlank(cell))) {
      const cause = 'it has more cells than the header; put quotes around text with a separator';
      table.problems.push({ row, cause });
    }
    const values: Table['rows'][number] = { row };
    for (const { name, index, title, column, dashIsBlank, read } of fields) {
      const given = cells[index];
      const cell = dashIsBlank && typeof given === 'string' && DASHES.test(given) ? null : given;
      try {
        values[name] = isBlank(cell) ? null : read(cell);
        if (values[name] === null && !column.optional) {
          table.problems.push({ row, column: title, cause: 'the cell is empty' });
        }
      } catch (fault) {
        if (!(fault instanceof BadCell)) throw fault;
        const cause = describeBadCell(cell ?? null, column, fault);
        table.problems.push({ row, column: title, cause });
      }
    }
    if (table.problems.length >= MAX_PROBLEMS_LISTED) return;
    if (table.rows.push(values) > MAX_ROWS) {
      throw new UnreadableFile({ row, cause: `the file has over ${MAX_ROWS} rows; split it` });
    }
  }
}

/** Bytes in, plain rows out. Every sheet of a workbook that has the table's columns is read. */
export async function readTable({ bytes, columns, ...context }: TableRequest): Promise<Table> {
  const format = formatOf(bytes);
  const { read } = await format.load();
  const table: Table = {
    format: format.name,
    rows: [],
    skipped: [],
    ignoredColumns: [],
    problems: [],
  };
  try {
    const nameOf = columnNamer(columns);
    const isHeader = (cell: Cell) => nameOf(cell) !== undefined;
    const sheets = await read(bytes, { ...context, isHeader });
    const lacks = sheets.map(
      ({ rows }) => missingColumns(findHeader(rows, columns), columns).length,
    );
    const best = Math.min(...lacks);
    for (const [index, sheet] of sheets.entries()) {
      if (lacks[index] === best) readSheet(sheet, columns, table);
      else if (sheet.rows.length > 0) {
        table.skipped.push({ cause: `sheet ${index + 1} lacks this table's columns` });
      }
    }
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
    table.problems.push(error.problem);
  }
  return table;
}
