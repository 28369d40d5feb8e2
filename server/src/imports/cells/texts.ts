import type { Cell } from '../formats/format';
import { tidy } from '../names';
import { BadCell } from './badCell';

const MAX_TEXT_LENGTH = 500;
const AS_TEXT = 'format the column as text';
const ROUNDED_BY_EXCEL = /^\d[.,]\d+E\+\d+$/i;
const FORMULA_ERROR = /^#(N\/A|Н\/Д|DIV\/0!|ДЕЛ\/0!|\p{Lu}+[!?]|#+)$/u;
/** How a program that reads a column as numbers writes 408 back. */
const WHOLE_AS_FLOAT = /^([1-9]\d\d+)\.0$/;
const NUMBER_FORMATTED = /^(\d+|[1-9]\d{0,2}([ ,])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/;
const GROUPED_BY_POINTS = /^[1-9]\d{0,2}(\.\d{3})+$/;
const PLACEHOLDER = /^(nan|n\/a|null|none|inf|infinity)$/i;

function checked(cell: Cell, clean: (text: string) => string): string {
  if (cell instanceof Date)
    throw new BadCell(`was turned into a date by the spreadsheet; ${AS_TEXT}`);
  const text = clean(String(cell));
  if (text.includes('\uFFFD')) {
    throw new BadCell('has unreadable letters; save the file as CSV UTF-8 or XLSX');
  }
  if (ROUNDED_BY_EXCEL.test(text))
    throw new BadCell(`lost its digits in the spreadsheet; ${AS_TEXT}`);
  if (FORMULA_ERROR.test(text)) throw new BadCell("is a spreadsheet's error, not a value");
  if (text.length > MAX_TEXT_LENGTH) throw new BadCell(`has over ${MAX_TEXT_LENGTH} characters`);
  return text;
}

export const readVerbatim = (cell: Cell): string => checked(cell, (text) => text.trim());

export const readText = (cell: Cell): string => checked(cell, tidy).replace(WHOLE_AS_FLOAT, '$1');

/** A number format must not make a second student of 250 001, or a second invoice of 17.0. */
export function readIdentifier(cell: Cell): string {
  const text = checked(cell, (raw) => tidy(raw.normalize('NFKC')));
  if (PLACEHOLDER.test(text)) throw new BadCell('stands for a missing value');
  if (GROUPED_BY_POINTS.test(text)) {
    throw new BadCell(`is ambiguous: its points could mark thousands; write it without them`);
  }
  return NUMBER_FORMATTED.exec(text)?.[1]?.replace(/[ ,]/g, '') ?? text;
}
