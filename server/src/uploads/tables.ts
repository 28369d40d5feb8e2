import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';
import { students } from '../academics';
import { instant, primaryId } from '../platform/database/columns';

export const uploads = pgTable(
  'uploads',
  {
    id: primaryId(),
    /** Null for the office's files. */
    ownerId: text().references(() => students.id),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    /** Who has claimed it. A file that nobody holds is deleted after a while. */
    holders: text().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('uploads_loose')
      .on(table.ownerId)
      .where(sql`${table.holders} = '{}'`),
  ],
);
export type Upload = typeof uploads.$inferSelect;
