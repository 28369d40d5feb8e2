import { COLUMN, optional } from '../../src/imports/columns';
import { readTable } from '../../src/imports/table';

const text = { type: 'text', optional: true, aliases: [] };

const LESSON_COLUMNS = {
  date: COLUMN.date,
  start: COLUMN.start,
  end: COLUMN.end,
  subject: COLUMN.subject,
  room: COLUMN.room,
  group: optional(COLUMN.group),
  semester: optional(COLUMN.semester),
  endDate: { ...text, type: 'day' },
  ...{ type: text, building: text, teacher: text, status: text, id: text },
};

/** Reads a file as an import does on 9 February 2027 at +05:00, with no server. */
export const read = (content, { kind = 'timetable', columns = LESSON_COLUMNS } = {}) =>
  readTable({
    bytes: Buffer.from(content),
    kind,
    columns,
    now: Date.parse('2027-02-09T10:30+05:00'),
    utcOffset: 5 * 3_600_000,
  });

export const firstProblem = async (content, options) => (await read(content, options)).problems[0];
