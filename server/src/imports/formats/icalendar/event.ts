import type { VEvent } from 'node-ical';
import { UnreadableFile } from '../../problems';
import { lineNamed, refuseLine, type EventLines, type Line } from './lines';
import { DURATION, parse, readAddedDate, timeLine, zoneOf } from './times';

// node-ical drops or guesses at what it does not understand. So it is given one event at a time,
// with only lines that were checked here, and a zone on every time.

const TEXTS = ['SUMMARY', 'LOCATION'];
const TIMES = ['DTSTART', 'DTEND', 'EXDATE', 'RECURRENCE-ID'];
const AT_MOST_ONCE = [...TEXTS, 'DTSTART', 'DTEND', 'DURATION', 'RECURRENCE-ID', 'RRULE'];
const RULE_PART =
  /^(FREQ=[A-Z]+|UNTIL=\d{8}(T\d{6}Z?)?|(COUNT|INTERVAL)=0*[1-9]\d*|WKST=[A-Z]{2}|BY(DAY|MONTHDAY|YEARDAY|WEEKNO|MONTH|SETPOS|HOUR|MINUTE|SECOND)=[-+,\w]+)$/;
const TOO_OFTEN = /^FREQ=(SECOND|MINUTE|HOUR)LY|^BY(SECOND|MINUTE)=.*,/;
export const LIST_EACH = 'export the calendar with each lesson as an event of its own';

export interface AddedDate {
  line: Line;
  /** Not read until it is needed, so that a flood of dates is refused quickly. */
  read(): { start: number; end?: number };
}

export interface CalendarEvent {
  row: number;
  uid: string | undefined;
  cancelled: boolean;
  sequence: number;
  rule: Line | undefined;
  /** Its RDATEs, one for each date. */
  added: AddedDate[];
  /** Whether its change to one occurrence holds for the later ones too. */
  onwards: boolean;
  parsed: VEvent;
}

function ruleLine(line: Line): string {
  const parts = line.value.toUpperCase().split(';').filter(Boolean);
  const tooOften = parts.find((part) => TOO_OFTEN.test(part));
  if (tooOften) throw refuseLine(line, `${tooOften.slice(0, 40)} recurs too often for a lesson`);
  const unknown = parts.find((part) => !RULE_PART.test(part));
  if (unknown) throw refuseLine(line, `${unknown.slice(0, 40)} is not supported; ${LIST_EACH}`);
  if (!parts.some((part) => part.startsWith('FREQ='))) throw refuseLine(line, 'it has no FREQ');
  // node-ical ignores whatever comes before FREQ.
  parts.sort((a, b) => Number(b.startsWith('FREQ=')) - Number(a.startsWith('FREQ=')));
  return `RRULE:${parts.join(';').replace(/UNTIL=\d{8}(?!T)/, '$&T235959')}`;
}

function checkedLine(line: Line, usualZone: string): string[] {
  const { name, value } = line;
  if (name === 'EXRULE') throw refuseLine(line, `${name} is not supported; ${LIST_EACH}`);
  if (name === 'DURATION' && !DURATION.test(value)) throw refuseLine(line, 'it is not a duration');
  if (name === 'RRULE') return [ruleLine(line)];
  if (TIMES.includes(name)) return [timeLine(line, usualZone)];
  return name === 'DURATION' || TEXTS.includes(name) ? [`${name}:${value}`] : [];
}

function holdsOnwards(change: Line | undefined): boolean {
  const range = /;RANGE="?([^;"]*)/i.exec(change?.parameters ?? '')?.[1]?.toUpperCase();
  if (!change || range === undefined) return false;
  if (range === 'THISANDFUTURE') return true;
  throw refuseLine(change, `RANGE=${range.slice(0, 40)} is not supported; ${LIST_EACH}`);
}

/** A time without a zone takes that of the event's start, or else `calendarZone`. */
export function readEvent({ row, lines }: EventLines, calendarZone: string): CalendarEvent {
  for (const name of AT_MOST_ONCE) {
    const [, second] = lines.filter((line) => line.name === name);
    if (second) throw refuseLine(second, `a second ${name} in one event is not supported`);
  }
  // The cancellation of one occurrence may name nothing but that occurrence.
  const start = lineNamed(lines, 'DTSTART') ?? lineNamed(lines, 'RECURRENCE-ID');
  if (!start) throw new UnreadableFile({ row, column: 'DTSTART', cause: 'the event has no start' });
  const zone = zoneOf(start) ?? calendarZone;
  const rule = lineNamed(lines, 'RRULE');
  const checked = [
    { ...start, name: 'DTSTART' },
    ...lines.filter(({ name }) => name !== 'DTSTART'),
  ].flatMap((line) => checkedLine(line, zone));
  const onwards = holdsOnwards(lineNamed(lines, 'RECURRENCE-ID'));
  const added = lines
    .filter(({ name }) => name === 'RDATE')
    .flatMap((line) =>
      line.value
        .split(',')
        .map((value) => ({ line, read: () => readAddedDate({ ...line, value }, start, zone) })),
    );
  try {
    return {
      row,
      rule,
      added,
      onwards,
      uid: lineNamed(lines, 'UID')?.value,
      cancelled: lineNamed(lines, 'STATUS')?.value.toUpperCase() === 'CANCELLED',
      sequence: Number(lineNamed(lines, 'SEQUENCE')?.value) || 0,
      parsed: parse(checked),
    };
  } catch (error) {
    throw refuseLine(rule ?? start, `it cannot be read: ${(error as Error).message}`);
  }
}
