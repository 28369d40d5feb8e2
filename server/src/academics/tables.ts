import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import type { Locale } from '@portal/contract/common';
import { instant, primaryId } from '../platform/database/columns';

// Each `key` is the `nameKey` of the name beside it, by which imports find the record.

export const groups = pgTable('groups', {
  id: primaryId(),
  name: text().notNull(),
  key: text().notNull().unique(),
});

export const groupReference = () =>
  text()
    .notNull()
    .references(() => groups.id);

export const semesters = pgTable(
  'semesters',
  {
    groupId: groupReference(),
    number: integer().notNull(),
    start: date().notNull(),
    end: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.number] })],
);

/** A subject as one group takes it in one semester. */
export const subjects = pgTable(
  'subjects',
  {
    id: primaryId(),
    groupId: groupReference(),
    semester: integer().notNull(),
    name: text().notNull(),
    key: text().notNull(),
    credits: doublePrecision(),
    classroomHours: integer(),
  },
  (table) => [unique().on(table.groupId, table.semester, table.key)],
);
export type Subject = typeof subjects.$inferSelect;

export const subjectReference = () =>
  text()
    .notNull()
    .references(() => subjects.id);

/** A spelling that the office merged away, and the name that it stands for in that group. */
export const subjectSpellings = pgTable(
  'subject_spellings',
  { groupId: groupReference(), key: text().notNull(), name: text().notNull() },
  (table) => [primaryKey({ columns: [table.groupId, table.key] })],
);

export const students = pgTable('students', {
  id: primaryId(),
  studentNo: text().notNull(),
  key: text().notNull().unique(),
  fullName: text().notNull(),
  faculty: text().notNull(),
  semester: integer(),
  hemisId: text(),
  officeLocale: text().$type<Locale>(),
  chosenLocale: text().$type<Locale>(),
  photoUrl: text().notNull().default(''),
  suspended: boolean().notNull().default(false),
});

export const studentReference = () =>
  text()
    .notNull()
    .references(() => students.id);

/** Without a subject, membership of the group. A null bound is open. */
export const enrolments = pgTable(
  'enrolments',
  {
    id: primaryId(),
    studentId: studentReference(),
    groupId: groupReference(),
    subjectId: text().references(() => subjects.id),
    subgroup: text(),
    startsAt: instant(),
    endsAt: instant(),
  },
  (table) => [index().on(table.studentId), index().on(table.groupId)],
);
