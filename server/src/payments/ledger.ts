/** What can happen to a payment, whoever carries it. The caller holds the invoice's lock. */
import { and, eq, type SQL } from 'drizzle-orm';
import { isPayable, type Channel } from '@portal/contract/payments';
import { tellStudents } from '../live';
import type { Db, Tx } from '../platform/database/types';
import { found } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { invoicePaid, invoiceRefunded } from './events';
import { changeInvoice, lockInvoice, NO_CHECKOUT } from './invoices';
import { announce } from './notices';
import { invoices, payments, type InvoiceRecord, type Payment } from './tables';

export interface Attempt {
  invoice: InvoiceRecord;
  payment: Payment;
}
type Why = Partial<Pick<Payment, 'reason' | 'note'>>;

export const knownAs = (provider: Channel, externalId: string) =>
  and(eq(payments.provider, provider), eq(payments.externalId, externalId));

export const startedWith = (provider: Channel, invoiceId: string) =>
  and(
    eq(payments.invoiceId, invoiceId),
    eq(payments.provider, provider),
    eq(payments.state, 'started'),
  );

export const findPayment = async (db: Db, where: SQL | undefined): Promise<Payment | undefined> =>
  (await db.select().from(payments).where(where))[0];

/** Locks the payment's invoice, and reads the payment as it is once the lock is held. */
export async function lockAttempt(tx: Tx, where: SQL | undefined): Promise<Attempt | undefined> {
  const seen = await findPayment(tx, where);
  if (!seen) return undefined;
  const invoice = await lockInvoice(tx, seen.invoiceId);
  return { invoice, payment: (await findPayment(tx, eq(payments.id, seen.id))) ?? seen };
}

export async function changePayment(db: Db, { id }: Payment, change: Partial<Omit<Payment, 'id'>>) {
  const rows = await db.update(payments).set(change).where(eq(payments.id, id)).returning();
  return found(rows, 'payment');
}

export async function startPayment(
  portal: Portal,
  tx: Tx,
  { id: invoiceId, amountTiyin }: InvoiceRecord,
  details: Pick<
    typeof payments.$inferInsert,
    'provider' | 'externalId' | 'documentNo' | 'providerTime'
  >,
): Promise<Payment> {
  const values = { ...details, invoiceId, amountTiyin, createdAt: portal.clock.iso() };
  return found(await tx.insert(payments).values(values).returning(), 'payment');
}

/** False once the invoice was paid another way, voided or changed. */
export const canCredit = ({ invoice, payment }: Attempt): boolean =>
  isPayable(invoice) && invoice.amountTiyin === payment.amountTiyin;

/** The only way that an invoice becomes paid. */
export async function credit(
  portal: Portal,
  tx: Tx,
  { invoice, payment }: Attempt,
  paidAt = portal.clock.iso(),
): Promise<Payment> {
  const { provider } = payment;
  await changeInvoice(tx, invoice.id, { state: 'paid', provider, paidAt, pendingSince: null });
  await announce(portal, tx, 'paid', [invoice]);
  await portal.events.emit(tx, invoicePaid, { invoiceId: invoice.id });
  return changePayment(tx, payment, { state: 'paid', paidAt });
}

/** Records money that was taken although the invoice cannot accept it, and queues its reversal. */
export async function recordSurplus(portal: Portal, tx: Tx, { invoice, payment }: Attempt) {
  const now = portal.clock.iso();
  await announce(portal, tx, 'surplus', [{ ...invoice, amountTiyin: payment.amountTiyin }]);
  return changePayment(tx, payment, {
    state: 'paid',
    paidAt: now,
    surplus: true,
    review: 'second_debit',
    reversalDueAt: now,
  });
}

/** Ends an attempt that took no money. The invoice can be paid again. */
export async function cancel(portal: Portal, tx: Tx, { invoice, payment }: Attempt, why: Why) {
  const isAwaited =
    invoice.state === 'pending' && invoice.provider === payment.provider && !payment.abandoned;
  if (isAwaited) {
    await changeInvoice(tx, invoice.id, { state: 'failed', pendingSince: null });
    await tellStudents(portal, tx, [invoice.studentId], 'invoices');
  }
  const cancelledAt = portal.clock.iso();
  return changePayment(tx, payment, { ...why, state: 'cancelled', cancelledAt });
}

/** Records that the money has gone back. If it had paid the invoice, that is owed again. */
export async function refund(portal: Portal, tx: Tx, { invoice, payment }: Attempt, why: Why) {
  if (!payment.surplus) {
    await changeInvoice(tx, invoice.id, { ...NO_CHECKOUT, state: 'unpaid' });
    await portal.events.emit(tx, invoiceRefunded, { invoiceId: invoice.id });
  }
  await announce(portal, tx, 'refunded', [{ ...invoice, amountTiyin: payment.amountTiyin }]);
  return changePayment(tx, payment, {
    ...why,
    state: 'refunded',
    cancelledAt: portal.clock.iso(),
    reversalDueAt: null,
    reversalError: null,
  });
}

/** The payment that paid an invoice, with the invoice. */
export async function creditOf(db: Db, invoiceId: string): Promise<Attempt> {
  const rows = await db
    .select({ invoice: invoices, payment: payments })
    .from(payments)
    .innerJoin(invoices, eq(invoices.id, payments.invoiceId))
    .where(
      and(eq(invoices.id, invoiceId), eq(payments.state, 'paid'), eq(payments.surplus, false)),
    );
  return found(rows, 'receipt');
}
