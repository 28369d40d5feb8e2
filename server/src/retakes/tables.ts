import { bigint, boolean, index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import type { RetakeState } from '@portal/contract/retakes';
import { studentReference, subjectReference } from '../academics';
import { invoices } from '../payments';
import { instant, primaryId } from '../platform/database/columns';

export const retakes = pgTable(
  'retakes',
  {
    id: primaryId(),
    studentId: studentReference(),
    subjectId: subjectReference(),
    /** The semester that the student was in when applying. */
    appliedInSemester: integer().notNull(),
    state: text().$type<RetakeState>().notNull().default('submitted'),
    note: text(),
    comment: text(),
    invoiceId: text()
      .unique()
      .references(() => invoices.id),
    // No foreign key: exams depend on retakes, not the other way round.
    examId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.studentId, table.subjectId, table.appliedInSemester),
    index().on(table.subjectId),
  ],
);
export type RetakeRecord = typeof retakes.$inferSelect;

/** It has one row, or none until the office sets the fee. */
export const retakeFee = pgTable('retake_fee', {
  single: boolean().primaryKey().default(true),
  amountTiyin: bigint({ mode: 'number' }).notNull(),
  daysToPay: integer().notNull(),
});
