import { DAY, toIso } from '@portal/contract/time';
import { groupBy } from '../../../platform/groupBy';
import type { CalendarEvent } from './event';
import { refuseLine } from './lines';

const MAX_OCCURRENCES = 5000;
const LAST_INSTANT = Date.parse('2199-12-31');

export interface Occurrence {
  row: number;
  /** The same in every export, even after the occurrence is moved. */
  id: string | null;
  start: number;
  end: number;
  allDay: boolean;
  cancelled: boolean;
  summary: string;
  location: string;
}

function startsOf({ rule, parsed }: CalendarEvent, horizon: number): number[] {
  const first = parsed.start.getTime();
  if (!rule || !parsed.rrule || parsed.start.dateOnly) return [first];
  const count = Number(/COUNT=(\d+)/i.exec(rule.value)?.[1] ?? Infinity);
  const last = /COUNT=|UNTIL=/i.test(rule.value) ? LAST_INSTANT : horizon;
  const starts = new Set([first]);
  try {
    parsed.rrule.all((date) => {
      if (date.getTime() > last || starts.size >= count) return false;
      return starts.add(date.getTime()).size <= MAX_OCCURRENCES;
    });
  } catch (error) {
    throw refuseLine(rule, `it cannot be expanded: ${(error as Error).message}`);
  }
  if (starts.size > MAX_OCCURRENCES) {
    throw refuseLine(rule, `it recurs over ${MAX_OCCURRENCES} times; give it an earlier end`);
  }
  return [...starts];
}

/** An EXDATE names an instant, or a whole day in the event's zone. */
function exclusionTest({ parsed: { exdate = {}, start } }: CalendarEvent, utcOffset: number) {
  const timeZone = start.tz?.startsWith('(') ? undefined : start.tz;
  const hasWholeDays = Object.values(exdate).some(({ dateOnly }) => dateOnly);
  const dayIn = (at: number) =>
    timeZone
      ? new Date(at).toLocaleDateString('sv', { timeZone })
      : toIso(at + utcOffset).slice(0, 10);
  return (at: number) => toIso(at) in exdate || (hasWholeDays && exdate[dayIn(at)]?.dateOnly);
}

function occurrenceOf(event: CalendarEvent, id: string | null, start: number): Occurrence {
  const { row, cancelled, parsed } = event;
  const allDay = Boolean(parsed.start.dateOnly);
  const length = allDay ? DAY : (parsed.end ?? parsed.start).getTime() - parsed.start.getTime();
  const texts = { summary: String(parsed.summary ?? ''), location: String(parsed.location ?? '') };
  return { row, id, start, end: start + length, allDay, cancelled, ...texts };
}

/** Of an event's several versions, those of the highest SEQUENCE stand. */
function latestVersions(events: readonly CalendarEvent[]): CalendarEvent[] {
  const versions = groupBy(events, ({ parsed }) => parsed.recurrenceid?.getTime());
  return [...versions.values()].flatMap((all) => {
    const highest = all.reduce((most, { sequence }) => Math.max(most, sequence), -Infinity);
    return all.filter(({ sequence }) => sequence === highest);
  });
}

/** The occurrences of the events that share one UID: a series and its changed occurrences. */
export function occurrencesOf(
  events: readonly CalendarEvent[],
  { horizon, utcOffset }: { horizon: number; utcOffset: number },
): Occurrence[] {
  const standing = latestVersions(events);
  const originals = standing.filter(({ parsed }) => !parsed.recurrenceid);
  const changes = standing.filter(({ parsed }) => parsed.recurrenceid);
  const [series] = originals;
  const uid = events[0]?.uid;
  const slotOf = ({ parsed }: CalendarEvent) => (parsed.recurrenceid ?? parsed.start).getTime();
  const changedSlots = new Set(changes.map(slotOf));
  // The first occurrence goes by the bare UID only while the event does not recur.
  const idAt = (slot: number) => {
    if (!uid) return null;
    return series && !series.rule && slot === slotOf(series) ? uid : `${uid}/${toIso(slot)}`;
  };

  const regular = originals.flatMap((event) => {
    const isExcluded = exclusionTest(event, utcOffset);
    return startsOf(event, horizon)
      .filter((start) => !changedSlots.has(start) && !isExcluded(start))
      .map((start) => occurrenceOf(event, idAt(start), start));
  });

  const isExcluded = series && exclusionTest(series, utcOffset);
  const changed = changes
    .filter((change) => !isExcluded?.(slotOf(change)))
    .map((change) => {
      if (series?.rule && change.parsed.recurrenceid?.dateOnly && !series.parsed.start.dateOnly) {
        throw refuseLine(series.rule, `the RECURRENCE-ID near row ${change.row} has no time`);
      }
      const own = occurrenceOf(change, idAt(slotOf(change)), change.parsed.start.getTime());
      const usual = series ? occurrenceOf(series, own.id, own.start) : own;
      if (own.cancelled && own.end === own.start) return { ...usual, cancelled: true };
      return {
        ...own,
        summary: own.summary || usual.summary,
        cancelled: own.cancelled || usual.cancelled,
      };
    });
  return [...regular, ...changed];
}
