import { z } from 'zod';
import { parseSoum } from '@portal/contract/money';
import type { Tx } from '../../platform/database/types';
import type { Portal } from '../../platform/portal';
import { markPending } from '../invoices';
import {
  canCredit,
  cancel,
  changePayment,
  credit,
  findPayment,
  knownAs,
  recordSurplus,
  startPayment,
} from '../ledger';
import type { ClickSettings } from '../settings';
import type { InvoiceRecord } from '../tables';

export const CODE = {
  success: 0,
  badSignature: -1,
  wrongAmount: -2,
  unknownAction: -3,
  alreadyPaid: -4,
  unknownInvoice: -5,
  unknownTransaction: -6,
  notStored: -7,
  badRequest: -8,
  cancelled: -9,
} as const;

const MAX_NOTE_LENGTH = 300;
const field = z.string().regex(/^\P{Cc}{1,100}$/u);
const digits = z.string().regex(/^\d{1,19}$/);

export const clickCallSchema = z.object({
  click_trans_id: digits,
  service_id: field,
  click_paydoc_id: digits,
  merchant_trans_id: field,
  merchant_prepare_id: field.optional(),
  amount: field,
  action: field,
  error: z
    .string()
    .regex(/^(0|-\d{1,9})$/)
    .transform(Number),
  error_note: z
    .string()
    .transform((note) => note.replace(/\p{Cc}/gu, ' ').slice(0, MAX_NOTE_LENGTH))
    .optional(),
  sign_time: field,
  sign_string: field,
});

/** A call whose signature has passed, about an invoice that is locked. */
export interface Call {
  portal: Portal;
  tx: Tx;
  settings: ClickSettings;
  invoice: InvoiceRecord;
  fields: z.infer<typeof clickCallSchema>;
}

export interface Outcome {
  code: (typeof CODE)[keyof typeof CODE];
  paymentId?: number;
}

export async function prepare({ portal, tx, invoice, fields }: Call): Promise<Outcome> {
  if (invoice.state === 'paid') return { code: CODE.alreadyPaid };
  if (parseSoum(fields.amount) !== invoice.amountTiyin) return { code: CODE.wrongAmount };
  if (invoice.state === 'void' || fields.error < 0) return { code: CODE.cancelled };

  const stored = await findPayment(tx, knownAs('click', fields.click_trans_id));
  if (stored) {
    if (stored.invoiceId !== invoice.id) return { code: CODE.badRequest };
    if (stored.state !== 'started') return { code: CODE.cancelled };
    return { code: CODE.success, paymentId: stored.id };
  }
  await markPending(portal, tx, invoice, 'click');
  const payment = await startPayment(portal, tx, invoice, {
    provider: 'click',
    externalId: fields.click_trans_id,
    documentNo: fields.click_paydoc_id,
  });
  return { code: CODE.success, paymentId: payment.id };
}

export async function complete({ portal, tx, settings, invoice, fields }: Call): Promise<Outcome> {
  const payment = await findPayment(tx, knownAs('click', fields.click_trans_id));
  if (payment?.invoiceId !== invoice.id || String(payment.id) !== fields.merchant_prepare_id) {
    return { code: CODE.unknownTransaction };
  }
  const outcome = (code: Outcome['code']) => ({ code, paymentId: payment.id });
  const attempt = { invoice, payment };
  const failure = fields.error < 0 && { reason: fields.error, note: fields.error_note };

  if (payment.state === 'paid') {
    if (!failure) return outcome(CODE.alreadyPaid);
    // `error` is not signed, so it alone never takes a payment back.
    const review = payment.review ?? 'cancelled_after_payment';
    await changePayment(tx, payment, { ...failure, review });
    return outcome(settings.lateCancelCode);
  }
  if (parseSoum(fields.amount) !== payment.amountTiyin) return outcome(CODE.wrongAmount);
  if (payment.state !== 'started') return outcome(CODE.cancelled);
  if (failure) {
    await cancel(portal, tx, attempt, failure);
    return outcome(CODE.cancelled);
  }
  // Click has taken the money by now, and reads "Already paid" as leave to keep it.
  await (canCredit(attempt) ? credit : recordSurplus)(portal, tx, attempt);
  return outcome(CODE.success);
}
