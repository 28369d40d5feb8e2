import { UnreadableFile } from '../../problems';

const CONTENT_LINE = /^([\w-]+)(;(?:"[^"]*"|[^":])*)?:(.*)$/s;

export interface Line {
  /** Its line in the file. */
  row: number;
  name: string;
  parameters: string;
  value: string;
}

export interface EventLines {
  row: number;
  lines: Line[];
}

export const refuseLine = ({ row, name }: Line, cause: string) =>
  new UnreadableFile({ row, column: name, cause });

/** Unfolds before decoding, since some programs fold a line in the middle of a letter. */
function* unfold(bytes: Uint8Array): Generator<Line> {
  const pieces = Buffer.from(bytes)
    .toString('latin1')
    .split(/\r*\n|\r/);
  for (let at = 0; at < pieces.length;) {
    const row = at + 1;
    let folded = pieces[at++] as string;
    while (/^[ \t]/.test(pieces[at] ?? '')) folded += pieces[at++]?.slice(1);
    const text = Buffer.from(folded, 'latin1').toString().trim();
    if (!text) continue;
    const [, name, parameters = '', value = ''] = CONTENT_LINE.exec(text) ?? [];
    if (!name) throw new UnreadableFile({ row, cause: 'the line is not iCalendar' });
    yield { row, name: name.toUpperCase(), parameters, value };
  }
}

/** The calendar's own lines, and those of each event without its alarms. */
export function splitCalendar(bytes: Uint8Array) {
  const own: Line[] = [];
  const events: EventLines[] = [];
  const open: string[] = [];
  for (const line of unfold(bytes)) {
    if (line.name === 'BEGIN') {
      open.push(line.value.toUpperCase());
      if (open.at(-1) === 'VEVENT') events.push({ row: line.row, lines: [] });
    } else if (line.name === 'END') {
      if (open.pop() !== line.value.toUpperCase()) throw refuseLine(line, 'it matches no BEGIN');
    } else if (open.at(-1) === 'VEVENT') events.at(-1)?.lines.push(line);
    else if (open.at(-1) === 'VCALENDAR') own.push(line);
  }
  if (open.length > 0) throw new UnreadableFile({ cause: 'the calendar is cut short' });
  return { own, events };
}

export const lineNamed = (lines: readonly Line[], name: string): Line | undefined =>
  lines.find((line) => line.name === name);
