import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import type { ExcuseState, MarkStatus, ReasonCategory } from '@portal/contract/attendance';
import type { StoredFile } from '@portal/contract/uploads';
import { studentReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';
import { lessons } from '../timetable';

/** Where marks come from, the least deliberate first. */
export const SOURCES = ['hemis', 'table', 'register'] as const;
export type Source = (typeof SOURCES)[number];

export const marks = pgTable(
  'marks',
  {
    studentId: studentReference(),
    lessonId: text()
      .notNull()
      .references(() => lessons.id),
    /** The lesson's start when it was first marked, which a later move leaves alone. */
    heldAt: instant().notNull(),
    status: text().$type<MarkStatus>().notNull(),
    /** Set when the office itself excused the absence. Accepted excuses are applied on reading. */
    excusedBy: text().$type<Source>(),
    reasonCategory: text().$type<ReasonCategory>(),
    reason: text(),
    minutesLate: integer(),
    /** The hours missed, where the source counts them itself. */
    hours: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.studentId, table.lessonId] }),
    index().on(table.lessonId),
    // Most marks say only "present", so a student's read fetches just the others' rows.
    index('marks_not_present')
      .on(table.studentId)
      .where(sql`${table.status} <> 'present'`),
  ],
);
export type Mark = typeof marks.$inferSelect;

/** A mark as the office reads it. */
export interface MarkView {
  status: MarkStatus;
  excused?: boolean;
  reasonCategory?: ReasonCategory;
  reason?: string;
  minutesLate?: number;
  hours?: number;
}

export interface MarkChange {
  studentId: string;
  before: MarkView | null;
  after: MarkView | null;
}

/** One row for each time that a lesson's register changed. It outlives a deleted lesson. */
export const registerChanges = pgTable(
  'register_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    lessonId: text().notNull(),
    at: instant().notNull(),
    source: text().$type<Source>().notNull(),
    markedBy: text(),
    changes: jsonb().$type<MarkChange[]>().notNull(),
  },
  (table) => [index().on(table.lessonId)],
);

export const excuses = pgTable(
  'excuses',
  {
    id: primaryId(),
    /** The order of arrival, by which the office pages. */
    number: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity().unique(),
    studentId: studentReference(),
    lessonId: text(),
    from: date().notNull(),
    to: date().notNull(),
    category: text().$type<ReasonCategory>().notNull(),
    text: text().notNull(),
    files: jsonb().$type<StoredFile[]>().notNull(),
    state: text().$type<ExcuseState>().notNull(),
    comment: text(),
    createdAt: instant().notNull(),
    decidedAt: instant(),
  },
  (table) => [index().on(table.studentId), index().on(table.state, table.number)],
);
