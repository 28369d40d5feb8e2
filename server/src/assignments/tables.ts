import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import type { StoredFile } from '@portal/contract/uploads';
import { studentReference, subjectReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';

export const assignments = pgTable(
  'assignments',
  {
    id: primaryId(),
    subjectId: subjectReference(),
    title: text().notNull(),
    brief: text().notNull(),
    deadline: instant().notNull(),
    maxScore: doublePrecision().notNull(),
    allowLate: boolean().notNull(),
    attachments: jsonb().$type<StoredFile[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.subjectId)],
);
export type AssignmentRow = typeof assignments.$inferSelect;

export const submissions = pgTable(
  'submissions',
  {
    id: primaryId(),
    assignmentId: text()
      .notNull()
      .references(() => assignments.id),
    studentId: studentReference(),
    /** Counts a student's submissions to one assignment, from 1. */
    attempt: integer().notNull(),
    clientId: text(),
    text: text().notNull(),
    files: jsonb().$type<StoredFile[]>().notNull(),
    createdAt: instant().notNull(),
    late: boolean().notNull(),
    score: doublePrecision(),
    feedback: text(),
  },
  (table) => [
    unique().on(table.studentId, table.assignmentId, table.attempt),
    index().on(table.assignmentId, table.id),
  ],
);
