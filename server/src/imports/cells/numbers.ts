import type { Cell } from '../formats/format';
import { nameKey } from '../names';
import { BadCell } from './badCell';

const UNIT = /(-| )?(semestr|семестр|й|so'm|сум|uzs|soat|ч|часов|h|min|мин|daqiqa|%)\.?$/;
const GROUPED = /^\d{1,3}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,](\d+))?$/;
const PLAIN = /^-?\d+([.,]\d+)?(e[+-]?\d+)?$/;

/** Reads 1 500 000, 1,500,000.00 and 86,5. Only a whole number can take 1,500 for thousands. */
function parse(cell: Cell, whole: boolean): number {
  if (typeof cell === 'number') return cell;
  const text = nameKey(String(cell)).replace(UNIT, '').replace(/[ ']/g, '');
  const [grouped, separator, fraction] = GROUPED.exec(text) ?? [];
  if (grouped && separator) {
    if (!whole && PLAIN.test(text)) {
      throw new BadCell('is ambiguous: its separator could mark thousands or decimals');
    }
    const digits = text.replaceAll(separator, '');
    return Number(fraction ? digits.replace(',', '.') : digits);
  }
  if (!PLAIN.test(text)) throw new BadCell('is not a number');
  return Number(text.replace(',', '.'));
}

export function readNumber(
  cell: Cell,
  { type, min, max }: { type: 'integer' | 'number'; min: number; max: number },
): number {
  const value = parse(cell, type === 'integer');
  if (type === 'integer' && !Number.isInteger(value)) throw new BadCell('is not a whole number');
  if (value < min || value > max) throw new BadCell(`is not between ${min} and ${max}`);
  return value;
}
