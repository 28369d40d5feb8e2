import ical, { type VEvent } from 'node-ical';
import { timeOf } from '@portal/contract/time';
import { UnreadableFile } from '../../problems';
import { lineNamed, refuseLine, type EventLines, type Line } from './lines';

// node-ical drops or guesses at what it does not understand. So it is given one event at a time,
// with only lines that were checked here, and a zone on every time.

const TEXTS = ['SUMMARY', 'LOCATION'];
const TIMES = ['DTSTART', 'DTEND', 'EXDATE', 'RECURRENCE-ID'];
const AT_MOST_ONCE = [...TEXTS, 'DTSTART', 'DTEND', 'DURATION', 'RECURRENCE-ID', 'RRULE'];
const STAMP = /^(\d{4})(\d\d)(\d\d)(T([01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/;
const DURATION = /^\+?P(?=.*\d)(\d+W)?(\d+D)?(T(\d+H)?(\d+M)?(\d+S)?)?$/;
const RULE_PART =
  /^(FREQ=[A-Z]+|UNTIL=\d{8}(T\d{6}Z?)?|(COUNT|INTERVAL)=0*[1-9]\d*|WKST=[A-Z]{2}|BY(DAY|MONTHDAY|YEARDAY|WEEKNO|MONTH|SETPOS|HOUR|MINUTE|SECOND)=[-+,\w]+)$/;
const TOO_OFTEN = /^FREQ=(SECOND|MINUTE|HOUR)LY|^BY(SECOND|MINUTE)=.*,/;
const GUESSED_ZONE = /^(tzone:|Customized Time Zone|\(no TZ)/;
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

const parse = (lines: string[]) =>
  ical.sync.parseICS(['BEGIN:VEVENT', 'UID:event', ...lines, 'END:VEVENT'].join('\n'))
    .event as VEvent;

/** A fixed offset, as node-ical takes it in place of a zone. */
export const zoneAtOffset = (utcOffset: number) =>
  `(UTC${utcOffset < 0 ? '-' : '+'}${timeOf(Math.abs(utcOffset), 0)})`;

const knownZones = new Set<string>();

function checkZone(line: Line, zone: string): void {
  if (knownZones.has(zone) || /^\(UTC[+-]\d\d:\d\d\)$/.test(zone)) return;
  try {
    if (GUESSED_ZONE.test(zone)) throw new RangeError(zone);
    const timeZone = parse([`DTSTART;TZID="${zone}":20270101T000000`]).start.tz ?? '';
    new Intl.DateTimeFormat('en', { timeZone });
    knownZones.add(zone);
  } catch {
    throw refuseLine(line, `the time zone (TZID) "${zone}" is unknown; use one like Asia/Tashkent`);
  }
}

function zoneOf({ parameters, value }: Line): string | undefined {
  if (/Z$/i.test(value)) return 'UTC';
  const [, quoted, bare] = /;TZID=(?:"([^"]*)"|([^;]*))/i.exec(parameters) ?? [];
  return quoted ?? bare;
}

function isRealStamp(stamp: string): boolean {
  const [, year, month, day] = STAMP.exec(stamp) ?? [];
  return new Date(`${year}-${month}-${day}`).getUTCDate() === Number(day);
}

function timeLine(line: Line, usualZone: string): string {
  const value = line.value.toUpperCase().replaceAll(' ', '');
  const bad = value.split(',').find((stamp) => !isRealStamp(stamp));
  if (bad !== undefined) throw refuseLine(line, `"${bad.slice(0, 40)}" is not a date or a time`);
  if (!value.includes('T') || value.endsWith('Z')) return `${line.name}:${value}`;
  const zone = zoneOf(line) ?? usualZone;
  checkZone(line, zone);
  return `${line.name};TZID="${zone}":${value}`;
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

/** A day alone takes the time of the event's start, and a period has its own end or length. */
function readAddedDate(line: Line, start: Line, usualZone: string) {
  const [stamp = '', until] = line.value.toUpperCase().trim().split('/');
  const timed = stamp.includes('T')
    ? { ...line, value: stamp }
    : { ...line, parameters: '', value: stamp + start.value.slice(8) };
  const as = (name: string, time: Line) => timeLine(time, usualZone).replace(line.name, name);
  const lines = [as('DTSTART', timed)];
  if (until) {
    lines.push(DURATION.test(until) ? `DURATION:${until}` : as('DTEND', { ...line, value: until }));
  }
  const parsed = parse(lines);
  return { start: parsed.start.getTime(), end: until ? parsed.end?.getTime() : undefined };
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
