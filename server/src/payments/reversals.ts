import { and, eq, lte } from 'drizzle-orm';
import { MINUTE, toIso } from '@portal/contract/time';
import type { Portal } from '../platform/portal';
import { changePayment, lockAttempt, refund } from './ledger';
import { merchantOf } from './providers';
import { payments, type Payment } from './tables';

/** With waits that double from a minute, the last try comes about 17 hours after the first. */
const MAX_TRIES = 11;
const BATCH_SIZE = 20;
const MAX_ERROR_LENGTH = 300;

/** Books the next try before making this one, so that one server calls and a crash loses nothing. */
async function claim({ db, clock }: Portal, { id, reversalTries }: Payment): Promise<boolean> {
  const nextAt = toIso(clock.now() + MINUTE * 2 ** reversalTries);
  const claimed = await db
    .update(payments)
    .set({
      reversalTries: reversalTries + 1,
      reversalDueAt: reversalTries + 1 < MAX_TRIES ? nextAt : null,
    })
    .where(and(eq(payments.id, id), lte(payments.reversalDueAt, clock.iso())))
    .returning({ id: payments.id });
  return claimed.length > 0;
}

/** Asks the provider to send a payment back, and records what came of it. */
export async function tryReversal(portal: Portal, payment: Payment): Promise<void> {
  if (!(await claim(portal, payment))) return;
  try {
    const merchant = merchantOf(portal, payment.provider);
    if (!merchant?.reverse) throw new Error('The provider has no credentials');
    await merchant.reverse(payment);
  } catch (error) {
    portal.log.warn({ payment: payment.id }, 'a payment could not be reversed');
    const reversalError = (error as Error).message.slice(0, MAX_ERROR_LENGTH);
    await changePayment(portal.db, payment, { reversalError });
    return;
  }
  await portal.transaction(async (tx) => {
    const attempt = await lockAttempt(tx, eq(payments.id, payment.id));
    if (attempt?.payment.state === 'paid') await refund(portal, tx, attempt, {});
  });
}

export async function reverseDuePayments(portal: Portal): Promise<void> {
  const due = await portal.db
    .select()
    .from(payments)
    .where(lte(payments.reversalDueAt, portal.clock.iso()))
    .orderBy(payments.reversalDueAt)
    .limit(BATCH_SIZE);
  await Promise.all(due.map((payment) => tryReversal(portal, payment)));
}
