import { jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Translated } from '@portal/contract/common';
import { studentReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';

export const announcements = pgTable('announcements', {
  id: primaryId(),
  title: jsonb().$type<Translated>().notNull(),
  body: jsonb().$type<Translated>().notNull(),
  createdAt: instant().notNull(),
});

export const recipients = pgTable(
  'announcement_recipients',
  {
    announcementId: text()
      .notNull()
      .references(() => announcements.id),
    studentId: studentReference(),
  },
  (table) => [primaryKey({ columns: [table.announcementId, table.studentId] })],
);
