import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import type { Channel, InvoiceKind, InvoiceState } from '@portal/contract/payments';
import { studentReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';

const tiyin = () => bigint({ mode: 'number' }).notNull();

export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    studentId: studentReference(),
    kind: text().$type<InvoiceKind>().notNull(),
    description: text(),
    amountTiyin: tiyin(),
    dueDate: date().notNull(),
    /** The office's own id for it, and that id's `nameKey`. */
    reference: text(),
    referenceKey: text().unique(),
    /** Raised by another feature, so a row without an id never corrects it. */
    automatic: boolean().notNull().default(false),
    state: text().$type<InvoiceState>().notNull().default('unpaid'),
    provider: text().$type<Channel>(),
    pendingSince: instant(),
    paidAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.studentId),
    index()
      .on(table.pendingSince)
      .where(sql`${table.pendingSince} is not null`),
  ],
);
export type InvoiceRecord = typeof invoices.$inferSelect;

export const PAYMENT_STATES = ['started', 'paid', 'cancelled', 'refunded'] as const;
export const REVIEW_CAUSES = ['second_debit', 'cancelled_after_payment', 'refund'] as const;

/** One attempt to pay an invoice. */
export const payments = pgTable(
  'payments',
  {
    // A number, because Click's protocol takes nothing else.
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    invoiceId: text()
      .notNull()
      .references(() => invoices.id),
    provider: text().$type<Channel>().notNull(),
    /** The provider's id of the attempt. */
    externalId: text().notNull(),
    /** The number that the payer knows it by, where that is another. */
    documentNo: text(),
    /** Payme's own time of the attempt, in milliseconds. */
    providerTime: bigint({ mode: 'number' }),
    amountTiyin: tiyin(),
    state: text({ enum: PAYMENT_STATES }).notNull().default('started'),
    /** The student has opened a newer checkout with the same provider. */
    abandoned: boolean().notNull().default(false),
    /** Taken when the invoice could no longer accept it. */
    surplus: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    paidAt: instant(),
    cancelledAt: instant(),
    /** The provider's code for why it was cancelled. */
    reason: integer(),
    note: text(),
    /** Why the office should look at it. */
    review: text({ enum: REVIEW_CAUSES }),
    reversalDueAt: instant(),
    reversalTries: integer().notNull().default(0),
    reversalError: text(),
  },
  (table) => [
    unique().on(table.provider, table.externalId),
    index().on(table.invoiceId),
    index().on(table.providerTime),
    index()
      .on(table.reversalDueAt)
      .where(sql`${table.reversalDueAt} is not null`),
    uniqueIndex('payments_one_credit_per_invoice')
      .on(table.invoiceId)
      .where(sql`${table.state} = 'paid' and not ${table.surplus}`),
  ],
);
export type Payment = typeof payments.$inferSelect;
