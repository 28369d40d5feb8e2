import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import type { Material } from '@portal/contract/study';
import { studentReference, subjectReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';
import { questionSetReference } from '../quizzes';

export const topics = pgTable(
  'topics',
  {
    id: primaryId(),
    subjectId: subjectReference(),
    order: integer().notNull(),
    title: text().notNull(),
  },
  (table) => [index().on(table.subjectId)],
);

const topicReference = () =>
  text()
    .notNull()
    .references(() => topics.id, { onDelete: 'cascade' });

export const topicTests = pgTable('topic_tests', {
  topicId: topicReference().primaryKey(),
  questionSetId: questionSetReference().notNull(),
  questionCount: integer().notNull(),
  durationSec: integer().notNull(),
  passScore: doublePrecision().notNull(),
  maxAttempts: integer().notNull(),
});
export type TestRules = typeof topicTests.$inferSelect;

/** A pass is judged once, at grading, so that a later edit of the test cannot take it away. */
export const topicPasses = pgTable(
  'topic_passes',
  { studentId: studentReference(), topicId: topicReference() },
  (table) => [primaryKey({ columns: [table.studentId, table.topicId] }), index().on(table.topicId)],
);

export const materials = pgTable(
  'materials',
  {
    id: primaryId(),
    topicId: topicReference(),
    order: integer().notNull(),
    kind: text().$type<Material['kind']>().notNull(),
    title: text().notNull(),
    url: text().notNull(),
    body: text().notNull(),
    durationSec: integer(),
  },
  // With the id, mastery is reckoned from the index alone.
  (table) => [index().on(table.topicId, table.id)],
);

/** The stored files that an open topic lets its students read. */
export const topicFiles = pgTable(
  'topic_files',
  { topicId: topicReference(), url: text().notNull() },
  (table) => [primaryKey({ columns: [table.topicId, table.url] }), index().on(table.url)],
);

export const materialProgress = pgTable(
  'material_progress',
  {
    studentId: studentReference(),
    materialId: text()
      .notNull()
      .references(() => materials.id, { onDelete: 'cascade' }),
    positionSec: integer().notNull(),
    pagePos: integer().notNull(),
    percent: integer().notNull(),
    finished: boolean().notNull(),
    savedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.studentId, table.materialId] }),
    index().on(table.materialId),
    index('material_progress_finished')
      .on(table.studentId, table.materialId)
      .where(sql`${table.finished}`),
  ],
);
