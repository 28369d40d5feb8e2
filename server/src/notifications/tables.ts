import { bigint, boolean, index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import type { Translated } from '@portal/contract/common';
import { studentReference } from '../academics';
import { instant } from '../platform/database/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    studentId: studentReference(),
    type: text().notNull(),
    // In every language, so that the feed follows a change of language.
    text: jsonb().$type<Translated<{ title: string; body: string }>>().notNull(),
    targetRoute: text().notNull(),
    onceKey: text(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.studentId, table.id), unique().on(table.studentId, table.onceKey)],
);
