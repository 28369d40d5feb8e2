/** The Merchant API's methods. A fault is returned, not thrown, so that a timeout is committed. */
import { between } from 'drizzle-orm';
import { z } from 'zod';
import { HOUR } from '@portal/contract/time';
import type { Tx } from '../../platform/database/types';
import type { Portal } from '../../platform/portal';
import { lockInvoices, markPending } from '../invoices';
import {
  canCredit,
  cancel,
  credit,
  findPayment,
  knownAs,
  lockAttempt,
  refund,
  startedWith,
  startPayment,
  type Attempt,
} from '../ledger';
import type { PaymeSettings } from '../settings';
import { payments, type InvoiceRecord, type Payment } from '../tables';
import { ACCOUNT_FIELD, FAULT, Fault } from './faults';

const TIMEOUT = 12 * HOUR;
const REASON = { executionFailed: 3, timeout: 4 };
const STATE = { started: 1, paid: 2, cancelled: -1, refunded: -2 };

export interface Call {
  portal: Portal;
  tx: Tx;
  settings: PaymeSettings;
}
type Method = (call: Call, params: unknown) => Promise<object>;

const method =
  <Params>(
    schema: z.ZodType<Params>,
    run: (call: Call, params: Params) => Promise<object>,
  ): Method =>
  async (call, params) => {
    const parsed = schema.safeParse(params);
    if (parsed.success) return run(call, parsed.data);
    return FAULT.badRequest(parsed.error.issues[0]?.path.join('.') || 'params');
  };

const plainIdSchema = z.string().regex(/^[!-~]{1,64}$/);
const orderSchema = z.object({ amount: z.number(), account: z.looseObject({}) });
const transactionSchema = z.object({ id: plainIdSchema });

const timeOf = (instant: string | null) => (instant ? Date.parse(instant) : 0);

const describe = (payment: Payment) => ({
  create_time: timeOf(payment.createdAt),
  perform_time: timeOf(payment.paidAt),
  cancel_time: timeOf(payment.cancelledAt),
  transaction: String(payment.id),
  state: STATE[payment.state],
  reason: payment.reason,
});

function result(payment: Payment, time: 'create_time' | 'perform_time' | 'cancel_time') {
  const { transaction, state, [time]: value } = describe(payment);
  return { [time]: value, transaction, state };
}

const hasTimedOut = ({ portal }: Call, time: number | null) =>
  portal.clock.now() - (time ?? 0) > TIMEOUT;

async function giveUp({ portal, tx }: Call, attempt: Attempt, reason: number) {
  await cancel(portal, tx, attempt, { reason });
  return FAULT.wrongState;
}

async function lockAccount({ tx }: Call, account: Record<string, unknown>) {
  const { data: id } = plainIdSchema.safeParse(account[ACCOUNT_FIELD]);
  return id === undefined ? undefined : (await lockInvoices(tx, id))[0];
}

/** The invoice that takes this amount, with any dead transaction that still holds it. */
async function checkOrder(call: Call, invoice: InvoiceRecord | undefined, amount: number) {
  const { busyCode } = call.settings;
  if (!invoice || invoice.state === 'void') return FAULT.unknownInvoice;
  if (amount !== invoice.amountTiyin) return FAULT.wrongAmount;
  if (invoice.state === 'paid') return FAULT.invoicePaid(busyCode);
  const earlier = await findPayment(call.tx, startedWith('payme', invoice.id));
  const isAlive = earlier && !earlier.abandoned && !hasTimedOut(call, earlier.providerTime);
  return isAlive ? FAULT.invoiceBusy(busyCode) : { invoice, earlier };
}

const checkPerform = method(orderSchema, async (call, { account, amount }) => {
  const order = await checkOrder(call, await lockAccount(call, account), amount);
  return order instanceof Fault ? order : { allow: true };
});

const create = method(
  orderSchema.extend({ id: plainIdSchema, time: z.number().int().positive() }),
  async (call, { id, time, account, amount }) => {
    const { portal, tx } = call;
    // Locked before the lookup, so that a repeat which races the first call finds its result.
    const invoice = await lockAccount(call, account);
    const stored = await lockAttempt(tx, knownAs('payme', id));
    if (stored) {
      const { payment } = stored;
      if (payment.state !== 'started') return FAULT.wrongState;
      if (hasTimedOut(call, payment.providerTime)) return giveUp(call, stored, REASON.timeout);
      return result(payment, 'create_time');
    }

    const order = await checkOrder(call, invoice, amount);
    if (order instanceof Fault) return order;
    if (hasTimedOut(call, time)) return FAULT.wrongState;
    if (order.earlier) {
      await giveUp(call, { invoice: order.invoice, payment: order.earlier }, REASON.timeout);
    }
    await markPending(portal, tx, order.invoice, 'payme');
    const details = { provider: 'payme', externalId: id, providerTime: time } as const;
    return result(await startPayment(portal, tx, order.invoice, details), 'create_time');
  },
);

const perform = method(transactionSchema, async (call, { id }) => {
  const attempt = await lockAttempt(call.tx, knownAs('payme', id));
  if (!attempt) return FAULT.unknownTransaction;
  const { payment } = attempt;
  if (payment.state === 'paid') return result(payment, 'perform_time');
  if (payment.state !== 'started') return FAULT.wrongState;
  if (hasTimedOut(call, payment.providerTime)) return giveUp(call, attempt, REASON.timeout);
  // Payme keeps no money for a transaction that we refuse to perform.
  if (!canCredit(attempt)) return giveUp(call, attempt, REASON.executionFailed);
  return result(await credit(call.portal, call.tx, attempt), 'perform_time');
});

const cancelOrRefund = method(
  transactionSchema.extend({ reason: z.int32() }),
  async ({ portal, tx }, { id, reason }) => {
    const attempt = await lockAttempt(tx, knownAs('payme', id));
    if (!attempt) return FAULT.unknownTransaction;
    let { payment } = attempt;
    if (payment.state === 'started') payment = await cancel(portal, tx, attempt, { reason });
    else if (payment.state === 'paid') payment = await refund(portal, tx, attempt, { reason });
    return result(payment, 'cancel_time');
  },
);

const check = method(transactionSchema, async ({ tx }, { id }) => {
  const payment = await findPayment(tx, knownAs('payme', id));
  return payment ? describe(payment) : FAULT.unknownTransaction;
});

const statement = method(
  z.object({ from: z.number().int().optional(), to: z.number().int().optional() }),
  async ({ tx }, { from, to }) => {
    if (from === undefined || to === undefined || from >= to) return FAULT.badPeriod;
    const rows = await tx
      .select()
      .from(payments)
      .where(between(payments.providerTime, from, to))
      .orderBy(payments.providerTime, payments.id);
    const transactions = rows.map((payment) => ({
      id: payment.externalId,
      time: payment.providerTime,
      amount: payment.amountTiyin,
      account: { [ACCOUNT_FIELD]: payment.invoiceId },
      ...describe(payment),
      receivers: null,
    }));
    return { transactions };
  },
);

export const METHODS = new Map<string, Method>([
  ['CheckPerformTransaction', checkPerform],
  ['CreateTransaction', create],
  ['PerformTransaction', perform],
  ['CancelTransaction', cancelOrRefund],
  ['CheckTransaction', check],
  ['GetStatement', statement],
]);
