import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { studentReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';

export const credentials = pgTable('credentials', {
  studentId: studentReference().primaryKey(),
  passwordHash: text().notNull(),
  /** Whether anyone has signed in with this password. */
  used: boolean().notNull().default(false),
});

/** Tokens are stored only as digests. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    studentId: studentReference(),
    accessDigest: text().notNull().unique(),
    accessExpiresAt: instant().notNull(),
    refreshDigest: text().notNull().unique(),
    previousRefreshDigest: text().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.studentId)],
);
