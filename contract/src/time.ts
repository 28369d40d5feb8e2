/** Days and wall-clock times at the university's fixed UTC offset, whatever the machine's zone. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar day, as YYYY-MM-DD. */
export type Day = string;

export const DEFAULT_UTC_OFFSET = '+05:00';
export const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/** '+05:00' as milliseconds ahead of UTC. */
export const parseUtcOffset = (text: string): number => 0 - Date.parse(`1970-01-01T00:00${text}`);

export const toIso = (instant: number): string => new Date(instant).toISOString();

export const dayOf = (instant: number, utcOffset: number): Day =>
  toIso(instant + utcOffset).slice(0, 10);

/** The wall clock as HH:mm. */
export const timeOf = (instant: number, utcOffset: number): string =>
  toIso(instant + utcOffset).slice(11, 16);

export const instantAt = (day: Day, time: string, utcOffset: number): number =>
  Date.parse(`${day}T${time}Z`) - utcOffset;

export const startOfDay = (day: Day, utcOffset: number): number =>
  instantAt(day, '00:00', utcOffset);

export const addDays = (day: Day, days: number): Day => dayOf(startOfDay(day, 0) + days * DAY, 0);

export const daysBetween = (from: Day, to: Day): number =>
  (startOfDay(to, 0) - startOfDay(from, 0)) / DAY;

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (day: Day): number => new Date(startOfDay(day, 0)).getUTCDay() || 7;

export const mondayOf = (day: Day): Day => addDays(day, 1 - weekdayOf(day));

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

/** The first day of the next or the previous month. */
export const shiftMonth = (day: Day, by: 1 | -1): Day =>
  firstOfMonth(addDays(firstOfMonth(day), by > 0 ? 31 : -1));

export const lastOfMonth = (day: Day): Day => addDays(shiftMonth(day, 1), -1);

/** A Date whose local fields read as the given day, for libraries that format local dates. */
export const asLocalDate = (day: Day): Date => new Date(`${day}T12:00`);
