import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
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
    /** Whether a record uses it. Others are deleted after a while. */
    kept: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('uploads_loose')
      .on(table.ownerId)
      .where(sql`not ${table.kept}`),
  ],
);
export type Upload = typeof uploads.$inferSelect;
