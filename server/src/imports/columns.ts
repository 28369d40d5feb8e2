/** A table's columns as plain data, so that they can be sent to the reader's thread. */

type ColumnType =
  | { type: 'text' | 'identifier' | 'verbatim' | 'day' | 'time' }
  | { type: 'integer' | 'number'; min: number; max: number }
  | { type: 'choice'; choices: Record<string, readonly string[]> };

export type Column = ColumnType & {
  /** Other headers for it, beside its own name. */
  aliases: readonly string[];
  optional?: true;
};
export type Columns = Record<string, Column>;

type ValueOf<C extends Column> = C extends { choices: infer Choices }
  ? keyof Choices
  : C['type'] extends 'integer' | 'number'
    ? number
    : string;

/**
 * A day reads YYYY-MM-DD and a time HH:mm. An optional value is null where its cell is empty, and
 * undefined where the file has no such column. `row` is the row's number in the file.
 */
export type RowOf<Table extends Columns> = { row: number } & {
  [Name in keyof Table]: Table[Name] extends { optional: true }
    ? ValueOf<Table[Name]> | null | undefined
    : ValueOf<Table[Name]>;
};

export const optional = <C extends Column>(column: C) => ({ ...column, optional: true as const });

/** Columns that several tables share. */
export const COLUMN = {
  studentNo: {
    type: 'identifier',
    aliases: [
      ...['student number', 'student id', 'login', 'talaba raqami', 'talaba id', 'talaba kodi'],
      ...['номер студента', 'id студента', 'студенческий билет', 'номер зачётки', 'логин'],
    ],
  },
  group: {
    type: 'text',
    aliases: ['group name', 'guruh', 'guruhi', 'guruh nomi', 'группа', 'гуруҳ'],
  },
  subgroup: {
    type: 'identifier',
    optional: true,
    aliases: ['kichik guruh', 'guruhcha', 'podguruh', 'подгруппа'],
  },
  subject: {
    type: 'text',
    aliases: ['subject name', 'course', 'fan', 'fan nomi', 'предмет', 'дисциплина', 'фан'],
  },
  semester: { type: 'integer', min: 1, max: 20, aliases: ['term', 'semestr', 'семестр'] },
  date: { type: 'day', aliases: ['sana', 'sanasi', 'дата', 'сана'] },
  firstDay: {
    type: 'day',
    aliases: [
      ...['start', 'start date', 'from', 'boshlanish', 'boshlanishi', 'boshlanish sanasi', 'dan'],
      ...['начало', 'дата начала', 'с'],
    ],
  },
  lastDay: {
    type: 'day',
    aliases: [
      ...['end', 'end date', 'to', 'until', 'tugash', 'tugashi', 'tugash sanasi', 'gacha'],
      ...['конец', 'окончание', 'дата окончания', 'по'],
    ],
  },
  start: {
    type: 'time',
    aliases: [
      ...['start time', 'starts', 'from', 'boshlanish', 'boshlanishi', 'boshlanish vaqti'],
      ...['начало', 'время начала'],
    ],
  },
  end: {
    type: 'time',
    aliases: [
      ...['end time', 'ends', 'to', 'tugash', 'tugashi', 'tugash vaqti'],
      ...['конец', 'окончание', 'время окончания'],
    ],
  },
  room: {
    type: 'text',
    optional: true,
    aliases: ['classroom', 'xona', 'auditoriya', 'аудитория', 'ауд', 'кабинет', 'хона'],
  },
} as const satisfies Columns;
