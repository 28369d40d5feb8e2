import ical, { type VEvent } from 'node-ical';
import { timeOf } from '@portal/contract/time';
import { refuseLine, type Line } from './lines';

const STAMP = /^(\d{4})(\d\d)(\d\d)(T([01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/;
export const DURATION = /^\+?P(?=.*\d)(\d+W)?(\d+D)?(T(\d+H)?(\d+M)?(\d+S)?)?$/;
const GUESSED_ZONE = /^(tzone:|Customized Time Zone|\(no TZ)/;

export const parse = (lines: string[]) =>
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

export function zoneOf({ parameters, value }: Line): string | undefined {
  if (/Z$/i.test(value)) return 'UTC';
  const [, quoted, bare] = /;TZID=(?:"([^"]*)"|([^;]*))/i.exec(parameters) ?? [];
  return quoted ?? bare;
}

function isRealStamp(stamp: string): boolean {
  const [, year, month, day] = STAMP.exec(stamp) ?? [];
  return new Date(`${year}-${month}-${day}`).getUTCDate() === Number(day);
}

export function timeLine(line: Line, usualZone: string): string {
  const value = line.value.toUpperCase().replaceAll(' ', '');
  const bad = value.split(',').find((stamp) => !isRealStamp(stamp));
  if (bad !== undefined) throw refuseLine(line, `"${bad.slice(0, 40)}" is not a date or a time`);
  if (!value.includes('T') || value.endsWith('Z')) return `${line.name}:${value}`;
  const zone = zoneOf(line) ?? usualZone;
  checkZone(line, zone);
  return `${line.name};TZID="${zone}":${value}`;
}

/** A day alone takes the time of the event's start, and a period has its own end or length. */
export function readAddedDate(line: Line, start: Line, usualZone: string) {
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
