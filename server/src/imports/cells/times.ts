import { DAY, MINUTE, timeOf } from '@portal/contract/time';
import type { Cell } from '../formats/format';
import { nameKey } from '../names';
import { BadCell } from './badCell';

const CLOCK = /^(\d{1,2}) ?[:.,h-] ?(\d\d)(?:[:.]\d\d(?:\.0+)?)? ?(?:([ap])\.?m\.?)?$/;
const DAY_FRACTION = /^0[.,]\d{3,}$/;

const fromMilliseconds = (time: number) => timeOf(Math.round(time / MINUTE) * MINUTE, 0);

/** Excel keeps a time as a fraction of a day, and turns a typed 8.30 into the number 8.3. */
export function readTime(cell: Cell): string {
  if (cell instanceof Date) return fromMilliseconds(cell.getTime());
  if (typeof cell === 'number' && cell >= 0 && cell < 1) return fromMilliseconds(cell * DAY);
  const text = typeof cell === 'number' ? cell.toFixed(2) : nameKey(String(cell));
  if (DAY_FRACTION.test(text)) return fromMilliseconds(Number(text.replace(',', '.')) * DAY);

  const [, hourText, minutes, half] = CLOCK.exec(text) ?? [];
  const hour = half ? (Number(hourText) % 12) + (half === 'p' ? 12 : 0) : Number(hourText);
  if (!minutes || hour > 23 || Number(minutes) > 59) {
    throw new BadCell('is not a time; write it like 08:30');
  }
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
