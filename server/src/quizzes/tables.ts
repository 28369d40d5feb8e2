import { sql } from 'drizzle-orm';
import { doublePrecision, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Question } from '@portal/contract/quizzes';
import { studentReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';

export type KeyedQuestion = Required<Question>;

/** Never changed: an edit makes a new set, and attempts keep the one that they began with. */
export const questionSets = pgTable('question_sets', {
  id: primaryId(),
  questions: jsonb().$type<KeyedQuestion[]>().notNull(),
});

export const questionSetReference = () => text().references(() => questionSets.id);

export const attempts = pgTable(
  'attempts',
  {
    id: primaryId(),
    studentId: studentReference(),
    questionSetId: questionSetReference().notNull(),
    ownerKind: text().notNull(),
    ownerId: text().notNull(),
    state: text().$type<'inProgress' | 'graded' | 'voided'>().notNull(),
    startsAt: instant().notNull(),
    deadline: instant().notNull(),
    heldFrom: instant(),
    /** Null holds it until it is released. */
    heldUntil: instant(),
    finishedAt: instant(),
    score: doublePrecision(),
  },
  (table) => [
    index().on(table.ownerId, table.studentId),
    index('attempts_running')
      .on(table.deadline)
      .where(sql`${table.state} = 'inProgress'`),
  ],
);
export type Attempt = typeof attempts.$inferSelect;

const answerKey = () => ({
  attemptId: text()
    .notNull()
    .references(() => attempts.id),
  questionId: text().notNull(),
});

export const answers = pgTable(
  'answers',
  { ...answerKey(), choice: text().array().notNull(), savedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.attemptId, table.questionId] })],
);

export const lateAnswers = pgTable('late_answers', answerKey(), (table) => [
  primaryKey({ columns: [table.attemptId, table.questionId] }),
]);
