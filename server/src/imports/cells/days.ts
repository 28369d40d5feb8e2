import { addDays, type Day } from '@portal/contract/time';
import type { Cell } from '../formats/format';
import { nameKey } from '../names';
import { BadCell } from './badCell';

const MONTH_STEMS = [
  'jan|yan|янв',
  'feb|fev|фев',
  'mar|мар',
  'apr|апр',
  'may|ма[йя]',
  'jun|iyun|июн',
  'jul|iyul|июл',
  'aug|avg|авг',
  'sep|sen|сен',
  'oct|okt|окт',
  'nov|noy|ноя',
  'dec|dek|дек',
].map((stems) => new RegExp(`(?<!\\p{L})(${stems})`, 'u'));

const EXCEL_EPOCH = '1899-12-30';
const EXCEL_SERIAL = /^[3-7]\d{4}$/;
const MIDNIGHT = /[t ]0?0:00(:00(\.0+)?)?z?$/;
const YEAR_FIRST = /^(\d{4})[-./]?(\d{1,2})[-./](\d{1,2})$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})([-./]) ?(\d{1,2})\2 ?(\d{4}|\d\d)(?: ?(?:г|y)\.?)?$/;

/** Which of 03/04/2027's numbers is the day. Dots always put the day first. */
export type DayOrder = 'dayFirst' | 'monthFirst' | 'unknown';

/** The order that a column's own values prove, as 25/04/2027 does. */
export function dayOrderOf(cells: readonly (Cell | undefined)[]): DayOrder {
  const proofs = new Set<DayOrder>();
  for (const cell of new Set(cells)) {
    const [, first, separator, second] = YEAR_LAST.exec(plain(String(cell))) ?? [];
    if (separator === '.') continue;
    if (Number(first) > 12) proofs.add('dayFirst');
    if (Number(second) > 12) proofs.add('monthFirst');
  }
  return proofs.size === 1 ? ([...proofs][0] as DayOrder) : 'unknown';
}

const plain = (text: string) => nameKey(text).replace(MIDNIGHT, '');

function toDay(year: number, month: number, day: number): Day {
  const fullYear = year < 100 ? 2000 + year : year;
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || fullYear < 1970 || fullYear > 2199) {
    throw new BadCell('is not a day of the calendar');
  }
  return date.toISOString().slice(0, 10);
}

function readYearLast([, a, separator, b, year]: RegExpExecArray, order: DayOrder): Day {
  const [first, second] = [Number(a), Number(b)];
  if (separator === '.' || first === second || order === 'dayFirst') {
    return toDay(Number(year), second, first);
  }
  if (order === 'monthFirst') return toDay(Number(year), first, second);
  throw new BadCell(
    'is ambiguous: day and month could be either way round; write 2027-02-09 or 09.02.2027',
  );
}

function readNamedMonth(text: string): Day {
  const month = MONTH_STEMS.findIndex((stem) => stem.test(text)) + 1;
  const [first, second, ...others] = text.match(/\d+/g) ?? [];
  if (!month || !first || !second || others.length > 0) {
    throw new BadCell('is not a date; write it like 2027-02-09 or 09.02.2027');
  }
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return toDay(Number(year), month, Number(day));
}

export function readDay(cell: Cell, order: DayOrder): Day {
  if (cell instanceof Date) {
    return toDay(cell.getUTCFullYear(), cell.getUTCMonth() + 1, cell.getUTCDate());
  }
  const text = plain(String(cell));
  if (EXCEL_SERIAL.test(text)) return addDays(EXCEL_EPOCH, Number(text));
  const [year, month, day] = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean) ?? [];
  if (year) return toDay(Number(year), Number(month), Number(day));
  const yearLast = YEAR_LAST.exec(text);
  return yearLast ? readYearLast(yearLast, order) : readNamedMonth(text);
}
