import { and, eq, lt } from 'drizzle-orm';
import { toSoum } from '@portal/contract/money';
import type { Channel, Invoice } from '@portal/contract/payments';
import { HOUR, toIso } from '@portal/contract/time';
import { tellStudents } from '../live';
import type { Tx } from '../platform/database/types';
import { conflict, found } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { invoiceVoided } from './events';
import { announce } from './notices';
import { invoices, type InvoiceRecord } from './tables';

/** As long as Payme keeps a transaction open. */
const CHECKOUT_LIFETIME = 12 * HOUR;

export const NO_CHECKOUT = { provider: null, pendingSince: null, paidAt: null };

export const showInvoice = (invoice: InvoiceRecord): Invoice => ({
  ...invoice,
  amountUzs: toSoum(invoice.amountTiyin),
  receiptUrl: invoice.state === 'paid' ? `/invoices/${invoice.id}/receipt` : null,
});

/** Every change to an invoice or its payments takes this lock first, so they happen in turn. */
export const lockInvoices = (tx: Tx, id: string): Promise<InvoiceRecord[]> =>
  tx.select().from(invoices).where(eq(invoices.id, id)).for('update');

export const lockInvoice = async (tx: Tx, id: string): Promise<InvoiceRecord> =>
  found(await lockInvoices(tx, id), 'invoice');

export async function changeInvoice(tx: Tx, id: string, change: Partial<InvoiceRecord>) {
  const rows = await tx.update(invoices).set(change).where(eq(invoices.id, id)).returning();
  return found(rows, 'invoice');
}

export function requirePayable({ state }: InvoiceRecord): void {
  if (state === 'paid') throw conflict('already_paid', 'This invoice is paid already.');
  if (state === 'void') throw conflict('invoice_void', 'This invoice was cancelled.');
}

export type NewInvoice = Omit<typeof invoices.$inferInsert, 'createdAt'>;

/** Stores an invoice. Telling the student why is left to the caller. */
export async function raiseInvoice(portal: Portal, tx: Tx, invoice: NewInvoice) {
  const createdAt = portal.clock.iso();
  await tellStudents(portal, tx, [invoice.studentId], 'invoices');
  const rows = await tx
    .insert(invoices)
    .values({ ...invoice, createdAt })
    .returning();
  return found(rows, 'invoice');
}

export async function markPending(
  portal: Portal,
  tx: Tx,
  invoice: InvoiceRecord,
  provider: Channel,
): Promise<void> {
  const pendingSince = portal.clock.iso();
  await changeInvoice(tx, invoice.id, { state: 'pending', provider, pendingSince });
  await tellStudents(portal, tx, [invoice.studentId], 'invoices');
}

export async function voidInvoice(portal: Portal, tx: Tx, invoice: InvoiceRecord) {
  if (invoice.state === 'void') return;
  if (invoice.state === 'paid') {
    throw conflict('already_paid', 'This invoice is paid. Refund its payment first.');
  }
  await changeInvoice(tx, invoice.id, { ...NO_CHECKOUT, state: 'void' });
  await announce(portal, tx, 'voided', [invoice]);
  await portal.events.emit(tx, invoiceVoided, { invoiceId: invoice.id });
}

/** A checkout that nobody finished stops reading as pending. */
export const closeStaleCheckouts = (portal: Portal): Promise<void> =>
  portal.transaction(async (tx) => {
    const oldest = toIso(portal.clock.now() - CHECKOUT_LIFETIME);
    const closed = await tx
      .update(invoices)
      .set({ ...NO_CHECKOUT, state: 'unpaid' })
      .where(and(eq(invoices.state, 'pending'), lt(invoices.pendingSince, oldest)))
      .returning({ studentId: invoices.studentId });
    const studentIds = closed.map(({ studentId }) => studentId);
    await tellStudents(portal, tx, studentIds, 'invoices');
  });
