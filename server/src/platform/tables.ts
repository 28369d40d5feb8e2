import { index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

/** Facts about this database itself: its mode and its signing secret. */
export const facts = pgTable('facts', { name: text().primaryKey(), value: text().notNull() });

export const completedWrites = pgTable(
  'completed_writes',
  {
    caller: text().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    reply: jsonb().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.caller, table.key] }), index().on(table.createdAt)],
);
