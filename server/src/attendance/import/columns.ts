import { REASON_CATEGORY_NAMES } from '@portal/contract/attendance';
import { COLUMN, optional, type RowOf } from '../../imports';
import type { MarkUpdate } from '../markUpdate';
import { MAX_MINUTES_LATE } from '../register';

const MAX_LESSON_HOURS = 24;
const EXCUSED = ['sababli', 'uzrli', 'сабабли', 'уважительная', 'по уважительной причине', 'ув'];
const UNEXCUSED = ['sababsiz', 'uzrsiz', 'сабабсиз', 'неуважительная', 'без уважительной причины'];
const hoursColumn = { type: 'integer', optional: true, min: 0, max: MAX_LESSON_HOURS } as const;

export const ATTENDANCE_COLUMNS = {
  // Either of these two names the student.
  studentNo: optional(COLUMN.studentNo),
  hemisId: { type: 'text', optional: true, aliases: [] },
  studentName: { type: 'text', optional: true, aliases: ['full name', 'F.I.Sh.', 'Ф.И.О.'] },
  date: COLUMN.date,
  start: { ...COLUMN.start, aliases: [...COLUMN.start.aliases, 'time', 'vaqt', 'время'] },
  status: {
    type: 'choice',
    aliases: [
      ...['attendance', 'mark', 'holat', 'holati', 'davomat'],
      ...['статус', 'отметка', 'посещаемость'],
    ],
    choices: {
      present: [
        ...['attended', '+', 'keldi', 'kelgan', 'bor', 'qatnashdi', 'qatnashgan', 'келди'],
        ...['присутствовал', 'присутствовала', 'присутствует', 'был', 'была', 'явка'],
      ],
      absent: [
        ...['missed', '-', 'kelmadi', 'kelmagan', 'yoʻq', 'qatnashmadi', 'qatnashmagan', 'nb'],
        ...['келмади', 'отсутствовал', 'отсутствовала', 'отсутствует', 'не был', 'не была'],
        ...['неявка', 'пропуск', 'н', 'нб'],
      ],
      late: [
        ...['kechikdi', 'kechikkan', 'kech qoldi', 'kech keldi', 'кечикди'],
        ...['опоздал', 'опоздала', 'опоздание'],
      ],
      excused: EXCUSED,
      unexcused: UNEXCUSED,
    },
  },
  subject: optional(COLUMN.subject),
  semester: optional(COLUMN.semester),
  excused: {
    type: 'choice',
    optional: true,
    aliases: ['sababli', 'uzrli', 'уважительная', 'уважительная причина'],
    choices: {
      yes: ['y', 'true', '1', '+', 'ha', 'да', 'истина', 'excused', ...EXCUSED],
      no: ['n', 'false', '0', '-', 'yoʻq', 'нет', 'ложь', 'unexcused', ...UNEXCUSED],
    },
  },
  reason: { type: 'text', optional: true, aliases: ['sabab', 'sababi', 'izoh', 'причина'] },
  reasonCategory: {
    type: 'choice',
    optional: true,
    aliases: ['category', 'sabab turi', 'toifa', 'категория', 'категория причины'],
    choices: REASON_CATEGORY_NAMES,
  },
  minutesLate: {
    type: 'integer',
    optional: true,
    min: 0,
    max: MAX_MINUTES_LATE,
    aliases: ['late minutes', 'kechikish', 'kechikish daqiqasi', 'опоздание', 'минут опоздания'],
  },
  excusedHours: { ...hoursColumn, aliases: [] },
  unexcusedHours: { ...hoursColumn, aliases: [] },
} as const;
export type AttendanceRow = RowOf<typeof ATTENDANCE_COLUMNS>;

function excusedIn({ status, excused, excusedHours, unexcusedHours }: AttendanceRow) {
  if (status === 'excused' || status === 'unexcused') return status === 'excused';
  if (excused) return excused === 'yes';
  return unexcusedHours || excusedHours ? !unexcusedHours : undefined;
}

/** An empty cell says nothing, so it erases nothing. */
export function updateOf(row: AttendanceRow): MarkUpdate {
  const attended = row.status === 'present' || row.status === 'late';
  const isLate = row.status === 'late' || Boolean(row.minutesLate);
  // HEMIS keeps the item of a withdrawn absence, with no hours.
  const isWithdrawn = row.excusedHours === 0 && row.unexcusedHours === 0;
  const attendedAs = isLate ? 'late' : 'present';
  return {
    status: attended || isWithdrawn ? attendedAs : 'absent',
    excused: excusedIn(row),
    reason: row.reason ?? undefined,
    reasonCategory: row.reasonCategory ?? undefined,
    minutesLate: row.minutesLate || undefined,
    hours: row.unexcusedHours || row.excusedHours || undefined,
  };
}
