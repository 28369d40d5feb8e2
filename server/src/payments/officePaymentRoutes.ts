import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import { idParamsSchema, instantInputSchema, nameSchema } from '@portal/contract/common';
import { toSoum, toTiyin } from '@portal/contract/money';
import { amountUzsSchema, channelSchema } from '@portal/contract/payments';
import { nameKey } from '../imports';
import type { Tx } from '../platform/database/types';
import { conflict, invalid, notFound, PortalError } from '../platform/errors';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { lockInvoice, requirePayable } from './invoices';
import {
  changePayment,
  credit,
  findPayment,
  knownAs,
  lockAttempt,
  refund,
  startPayment,
} from './ledger';
import {
  listPayments,
  officeInvoice,
  officeInvoiceDetailSchema,
  officePayment,
  officePaymentSchema,
  PAGE_SIZE,
} from './officeViews';
import { merchantOf } from './providers';
import { tryReversal } from './reversals';
import { PAYMENT_STATES, payments } from './tables';

const paymentIdSchema = z.coerce.number().pipe(z.int32());
const bankPaymentSchema = z.object({
  documentNo: nameSchema,
  amountUzs: amountUzsSchema,
  paidAt: instantInputSchema.optional(),
});
const refundSchema = z.object({
  /** The money went back by other means, so no provider is asked. */
  alreadyReturned: z.boolean().optional(),
  note: nameSchema.optional(),
});

async function recordBankPayment(
  portal: Portal,
  tx: Tx,
  invoiceId: string,
  { documentNo, amountUzs, paidAt }: z.infer<typeof bankPaymentSchema>,
) {
  const invoice = await lockInvoice(tx, invoiceId);
  if (toTiyin(amountUzs) !== invoice.amountTiyin) {
    const message = `The invoice is for ${toSoum(invoice.amountTiyin)} UZS, and is paid whole.`;
    throw conflict('wrong_amount', message);
  }
  if (paidAt && paidAt > portal.clock.iso()) throw invalid('paidAt: lies in the future');
  // One transfer, a sponsor's for example, may pay several invoices.
  const externalId = `${invoice.id}/${nameKey(documentNo)}`;
  const known = await findPayment(tx, knownAs('bank', externalId));
  if (known?.state === 'paid') return;
  if (known) throw conflict('already_refunded', 'This transfer was recorded, and then refunded.');
  requirePayable(invoice);
  const details = { provider: 'bank', externalId, documentNo } as const;
  const payment = await startPayment(portal, tx, invoice, details);
  await credit(portal, tx, { invoice, payment }, paidAt);
}

/** Records the refund, or returns the payment with its reversal due. */
async function beginRefund(portal: Portal, tx: Tx, id: number, ask: z.infer<typeof refundSchema>) {
  const attempt = await lockAttempt(tx, eq(payments.id, id));
  if (!attempt) throw notFound('payment');
  const { payment } = attempt;
  const { note, alreadyReturned } = ask;
  if (payment.state === 'refunded') return payment;
  if (payment.state !== 'paid') throw conflict('not_paid', 'This attempt took no money.');
  if (payment.provider === 'bank') return refund(portal, tx, attempt, { note });
  // Such a provider reports the refund itself, and checks our record against its own.
  if (!merchantOf(portal, payment.provider)?.reverse) {
    throw conflict('refund_in_cabinet', "Refund this payment in the provider's own cabinet.");
  }
  if (alreadyReturned) return refund(portal, tx, attempt, { note });
  return changePayment(tx, payment, {
    note,
    review: payment.review ?? 'refund',
    reversalTries: 0,
    reversalDueAt: portal.clock.iso(),
  });
}

export function officePaymentRoutes(office: Api, portal: Portal): void {
  const params = z.object({ id: paymentIdSchema });
  const response = { 200: officePaymentSchema };

  office.post(
    '/invoices/:id/bank-payment',
    {
      schema: {
        summary: 'Record the bank transfer that pays an invoice; repeating it changes nothing',
        params: idParamsSchema,
        body: bankPaymentSchema,
        response: { 200: officeInvoiceDetailSchema },
      },
    },
    ({ params: { id }, body }) =>
      portal.transaction(async (tx) => {
        await recordBankPayment(portal, tx, id, body);
        return officeInvoice(tx, id);
      }),
  );

  office.get(
    '/payments',
    {
      schema: {
        summary: `Payments by id, ${PAGE_SIZE} at a time; review=true lists those to look at`,
        querystring: z
          .object({
            review: z.stringbool(),
            provider: channelSchema,
            state: z.enum(PAYMENT_STATES),
            after: paymentIdSchema,
          })
          .partial(),
        response: { 200: z.object({ payments: z.array(officePaymentSchema) }) },
      },
    },
    async ({ query: { review, provider, state, after = 0 } }) => {
      const where = and(
        review ? isNotNull(payments.review) : undefined,
        provider && eq(payments.provider, provider),
        state && eq(payments.state, state),
        gt(payments.id, after),
      );
      return { payments: await listPayments(portal.db, where) };
    },
  );

  office.post(
    '/payments/:id/refund',
    {
      schema: {
        summary: 'Send a payment back through Click, or record that it went back another way',
        params,
        body: refundSchema.nullish(),
        response,
      },
    },
    async ({ params: { id }, body }) => {
      const begun = await portal.transaction((tx) => beginRefund(portal, tx, id, body ?? {}));
      if (begun.state === 'paid') await tryReversal(portal, begun);
      const payment = await officePayment(portal.db, id);
      if (payment.state === 'refunded') return payment;
      const cause = payment.reversalError ?? 'no answer yet';
      const message = `The money has not gone back (${cause}). The server will try again.`;
      throw new PortalError(502, 'reversal_failed', message);
    },
  );

  office.post(
    '/payments/:id/reviewed',
    { schema: { summary: 'Take a payment off the list to look at', params, response } },
    async ({ params: { id } }) => {
      await portal.db.update(payments).set({ review: null }).where(eq(payments.id, id));
      return officePayment(portal.db, id);
    },
  );
}
