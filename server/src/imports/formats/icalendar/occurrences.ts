import { DAY, toIso } from '@portal/contract/time';
import { groupBy } from '../../../platform/groupBy';
import { UnreadableFile } from '../../problems';
import { LIST_EACH, type CalendarEvent } from './event';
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

function startsByRule({ rule, parsed }: CalendarEvent, horizon: number): number[] {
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

/** Each start, with its end where that is not the event's usual length away. */
function timesOf(event: CalendarEvent, horizon: number): Map<number, number | undefined> {
  const tooMany = event.added[MAX_OCCURRENCES];
  if (tooMany) throw refuseLine(tooMany.line, `it recurs over ${MAX_OCCURRENCES} times`);
  const times = new Map<number, number | undefined>();
  for (const start of startsByRule(event, horizon)) times.set(start, undefined);
  for (const { start, end } of event.added.map(({ read }) => read())) times.set(start, end);
  return times;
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

const slotOf = ({ parsed }: CalendarEvent) => (parsed.recurrenceid ?? parsed.start).getTime();

function checkChange(change: CalendarEvent, series: CalendarEvent | undefined): void {
  const { row, onwards, rule, parsed } = change;
  const recurrence = series?.rule ?? series?.added[0]?.line;
  if (recurrence && parsed.recurrenceid?.dateOnly && !series?.parsed.start.dateOnly) {
    throw refuseLine(recurrence, `the RECURRENCE-ID near row ${row} has no time`);
  }
  if (!onwards) return;
  if (!series) {
    const cause = 'RANGE=THISANDFUTURE needs its series; export the whole calendar';
    throw new UnreadableFile({ row, column: 'RECURRENCE-ID', cause });
  }
  if (rule && rule.value !== series.rule?.value) {
    throw refuseLine(rule, `RANGE=THISANDFUTURE with another rule is not supported; ${LIST_EACH}`);
  }
}

/** The occurrences of the events that share one UID: a series and its changed occurrences. */
export function occurrencesOf(
  events: readonly CalendarEvent[],
  { horizon, utcOffset }: { horizon: number; utcOffset: number },
): Occurrence[] {
  const standing = latestVersions(events);
  const originals = standing.filter(({ parsed }) => !parsed.recurrenceid);
  const changes = standing.filter(({ parsed }) => parsed.recurrenceid);
  const lasting = latestVersions(events.filter(({ onwards }) => onwards)).sort(
    (a, b) => slotOf(a) - slotOf(b),
  );
  const [series] = originals;
  for (const change of [...changes, ...lasting]) checkChange(change, series);

  const uid = events[0]?.uid;
  const changedSlots = new Set(changes.map(slotOf));
  // Without a rule the event's own start goes by the bare UID, also once dates are added to it.
  const bareSlot = series && !series.rule && slotOf(series);
  const idAt = (slot: number) => {
    if (!uid) return null;
    return slot === bareSlot ? uid : `${uid}/${toIso(slot)}`;
  };

  /** The occurrence moves as far as the change moved its own. */
  function changedBy(change: CalendarEvent, slot: number): Occurrence {
    const own = occurrenceOf(
      change,
      idAt(slot),
      change.parsed.start.getTime() + slot - slotOf(change),
    );
    const usual = series ? occurrenceOf(series, own.id, own.start) : own;
    if (own.cancelled && own.end === own.start) return { ...usual, cancelled: true };
    return {
      ...own,
      summary: own.summary || usual.summary,
      cancelled: own.cancelled || usual.cancelled,
    };
  }

  const regular = originals.flatMap((event) => {
    const isExcluded = exclusionTest(event, utcOffset);
    return [...timesOf(event, horizon)]
      .filter(([start]) => !changedSlots.has(start) && !isExcluded(start))
      .map(([start, end]) => {
        const change = lasting.findLast((each) => slotOf(each) < start);
        if (change) return changedBy(change, start);
        return { ...occurrenceOf(event, idAt(start), start), ...(end && { end }) };
      });
  });

  const isExcluded = series && exclusionTest(series, utcOffset);
  const changed = changes
    .filter((change) => !isExcluded?.(slotOf(change)))
    .map((change) => changedBy(change, slotOf(change)));
  return [...regular, ...changed];
}
