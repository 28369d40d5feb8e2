import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { studentReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';

export const threads = pgTable(
  'chat_threads',
  {
    id: primaryId(),
    studentId: studentReference(),
    teacherName: text().notNull(),
    /** The name's `nameKey`. */
    teacherKey: text().notNull(),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant(),
    preview: text().notNull().default(''),
    unread: integer().notNull().default(0),
    /** Whether the student wrote last. */
    waiting: boolean().notNull().default(false),
  },
  (table) => [unique().on(table.studentId, table.teacherKey), index().on(table.teacherKey)],
);
export type ThreadRow = typeof threads.$inferSelect;

export const messages = pgTable(
  'chat_messages',
  {
    id: primaryId(),
    threadId: text()
      .notNull()
      .references(() => threads.id),
    seq: integer().notNull(),
    clientId: text(),
    fromStudent: boolean().notNull(),
    text: text().notNull(),
    imageUrl: text(),
    sentAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.threadId, table.seq),
    unique().on(table.threadId, table.fromStudent, table.clientId),
    index('chat_images')
      .on(table.imageUrl)
      .where(sql`${table.imageUrl} is not null`),
  ],
);
