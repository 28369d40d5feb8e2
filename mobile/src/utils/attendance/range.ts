import { isExcusableRange } from '@portal/contract/attendance';
import type { Day } from '@portal/contract/time';

export interface DayRange {
  from: Day;
  to: Day;
}

/** A tap beside a single day makes a range of the two; any other tap starts afresh. */
export function extendRange(range: DayRange | undefined, day: Day, today: Day): DayRange {
  const first = range && range.from === range.to ? range.from : day;
  const [from, to] = first < day ? [first, day] : [day, first];
  return isExcusableRange(from, to, today) ? { from, to } : { from: day, to: day };
}
