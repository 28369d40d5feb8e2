import { doublePrecision, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { studentReference, subjectReference } from '../academics';
import { instant } from '../platform/database/columns';

export const grades = pgTable(
  'grades',
  {
    studentId: studentReference(),
    subjectId: subjectReference(),
    score: doublePrecision().notNull(),
    /** Stored, so that a later change of the scale does not rewrite a transcript. */
    mark: integer().notNull(),
    gradedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.studentId, table.subjectId] })],
);
