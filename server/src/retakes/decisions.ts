import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { daySchema, type Locale, type Translated } from '@portal/contract/common';
import { toTiyin } from '@portal/contract/money';
import { MAX_AMOUNT_UZS } from '@portal/contract/payments';
import { retakeNoteSchema } from '@portal/contract/retakes';
import { addDays } from '@portal/contract/time';
import { inEveryLanguage, notify } from '../notifications';
import { formatMoney, raiseInvoice, type InvoiceRecord } from '../payments';
import type { Tx } from '../platform/database/types';
import { conflict } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { changeRetakes, retakeById, type Application } from './applications';
import { retakeFee, retakes } from './tables';

export const DEFAULT_DAYS_TO_PAY = 7;
export const feeUzsSchema = z.number().int().min(0).max(MAX_AMOUNT_UZS);

export const decisionSchema = z.object({
  decision: z.enum(['approved', 'rejected']),
  comment: retakeNoteSchema.optional(),
  /** In place of the usual fee and term. */
  amountUzs: feeUzsSchema.optional(),
  dueDate: daySchema.optional(),
});
type Decision = z.infer<typeof decisionSchema>;

const TITLES: Record<Decision['decision'], Translated> = {
  approved: {
    uz: 'Qayta topshirishga ruxsat berildi',
    ru: 'Пересдача одобрена',
    en: 'Retake approved',
  },
  rejected: {
    uz: 'Qayta topshirish arizasi rad etildi',
    ru: 'В пересдаче отказано',
    en: 'Retake rejected',
  },
};
const TO_PAY: Translated = { uz: 'Toʻlov:', ru: 'К оплате:', en: 'To pay:' };

/** A retake that costs nothing has no invoice. */
async function bill(portal: Portal, tx: Tx, application: Application, decision: Decision) {
  const [fee] = await tx.select().from(retakeFee);
  const amountTiyin =
    decision.amountUzs === undefined ? fee?.amountTiyin : toTiyin(decision.amountUzs);
  if (amountTiyin === undefined) {
    throw conflict('fee_not_set', 'Set the fee with PUT /office/retake-fee, or give amountUzs.');
  }
  if (amountTiyin === 0) return undefined;
  const daysToPay = fee?.daysToPay ?? DEFAULT_DAYS_TO_PAY;
  return raiseInvoice(portal, tx, {
    studentId: application.studentId,
    kind: 'retake',
    description: application.subjectName,
    amountTiyin,
    dueDate: decision.dueDate ?? addDays(portal.clock.today(), daysToPay),
    automatic: true,
  });
}

function noticeOf(application: Application, { decision, comment }: Decision, fee?: InvoiceRecord) {
  const inLanguage = (locale: Locale) => {
    const price = fee && `${TO_PAY[locale]} ${formatMoney(fee.amountTiyin, locale)}`;
    const body = [application.subjectName, price, comment].filter(Boolean).join('. ');
    return { title: TITLES[decision][locale], body };
  };
  return {
    studentIds: [application.studentId],
    type: 'retake',
    targetRoute: '/retakes',
    text: inEveryLanguage(inLanguage),
  };
}

/** The same decision again changes nothing. A rejection can still become an approval. */
export async function decide(portal: Portal, tx: Tx, id: string, decision: Decision) {
  const isThis = eq(retakes.id, id);
  await tx.select().from(retakes).where(isThis).for('update');
  const application = await retakeById(tx, id);
  const approves = decision.decision === 'approved';
  const wasApproved = application.state === 'approved' || application.state === 'paid';
  if (approves ? wasApproved : application.state === 'rejected') return;
  if (wasApproved && application.invoiceId) {
    throw conflict('already_approved', 'This application is approved. Void its invoice first.');
  }

  const invoice = approves ? await bill(portal, tx, application, decision) : undefined;
  await changeRetakes(portal, tx, isThis, {
    state: approves && !invoice ? 'paid' : decision.decision,
    invoiceId: invoice?.id ?? null,
    comment: decision.comment || null,
  });
  await notify(portal, tx, [noticeOf(application, decision, invoice)]);
}
