/** Invoices and payments as the office reads them. */
import { eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantSchema } from '@portal/contract/common';
import { toSoum } from '@portal/contract/money';
import { channelSchema, invoiceSchema } from '@portal/contract/payments';
import { students } from '../academics';
import type { Db } from '../platform/database/types';
import { found } from '../platform/errors';
import { showInvoice } from './invoices';
import { invoices, PAYMENT_STATES, payments, REVIEW_CAUSES } from './tables';

export const PAGE_SIZE = 500;

export const officePaymentSchema = z.object({
  id: z.number(),
  invoiceId: idSchema,
  studentNo: z.string(),
  provider: channelSchema,
  externalId: z.string(),
  documentNo: z.string().nullable(),
  amountUzs: z.number(),
  state: z.enum(PAYMENT_STATES),
  surplus: z.boolean(),
  createdAt: instantSchema,
  paidAt: instantSchema.nullable(),
  cancelledAt: instantSchema.nullable(),
  reason: z.number().nullable(),
  note: z.string().nullable(),
  review: z.enum(REVIEW_CAUSES).nullable(),
  reversalDueAt: instantSchema.nullable(),
  reversalError: z.string().nullable(),
});

export const officeInvoiceSchema = invoiceSchema.extend({
  studentNo: z.string(),
  reference: z.string().nullable(),
  createdAt: instantSchema,
});
export const officeInvoiceDetailSchema = officeInvoiceSchema.extend({
  payments: z.array(officePaymentSchema),
});

export async function listPayments(db: Db, where: SQL | undefined) {
  const rows = await db
    .select({ payment: payments, studentNo: students.studentNo })
    .from(payments)
    .innerJoin(invoices, eq(invoices.id, payments.invoiceId))
    .innerJoin(students, eq(students.id, invoices.studentId))
    .where(where)
    .orderBy(payments.id)
    .limit(PAGE_SIZE);
  return rows.map(({ payment, studentNo }) => ({
    ...payment,
    studentNo,
    amountUzs: toSoum(payment.amountTiyin),
  }));
}

export const officePayment = async (db: Db, id: number) =>
  found(await listPayments(db, eq(payments.id, id)), 'payment');

export async function listInvoices(db: Db, where: SQL | undefined) {
  const rows = await db
    .select({ invoice: invoices, studentNo: students.studentNo })
    .from(invoices)
    .innerJoin(students, eq(students.id, invoices.studentId))
    .where(where)
    .orderBy(invoices.id)
    .limit(PAGE_SIZE);
  return rows.map(({ invoice, studentNo }) => {
    const shown = showInvoice(invoice);
    const receiptUrl = shown.receiptUrl && `/office${shown.receiptUrl}`;
    return { ...invoice, ...shown, receiptUrl, studentNo };
  });
}

export const officeInvoice = async (db: Db, id: string) => ({
  ...found(await listInvoices(db, eq(invoices.id, id)), 'invoice'),
  payments: await listPayments(db, eq(payments.invoiceId, id)),
});
