import formBody from '@fastify/formbody';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import type { Api } from '../../platform/http/types';
import type { Portal } from '../../platform/portal';
import { sameSecret } from '../../platform/secrets';
import { lockInvoices } from '../invoices';
import { providerSettingsOf } from '../settings';
import { clickCallSchema, CODE, complete, prepare, type Outcome } from './actions';
import { ACTION, signClickCall } from './signatures';

const MAX_BODY_BYTES = 16 * 1024;

const NOTES: Record<Outcome['code'], string> = {
  [CODE.success]: 'Success',
  [CODE.badSignature]: 'SIGN CHECK FAILED!',
  [CODE.wrongAmount]: 'Incorrect parameter amount',
  [CODE.unknownAction]: 'Action not found',
  [CODE.alreadyPaid]: 'Already paid',
  [CODE.unknownInvoice]: 'User does not exist',
  [CODE.unknownTransaction]: 'Transaction does not exist',
  [CODE.notStored]: 'Failed to update user',
  [CODE.badRequest]: 'Error in request from click',
  [CODE.cancelled]: 'Transaction cancelled',
};

const STEPS = [
  { name: 'prepare', run: prepare, idField: 'merchant_prepare_id' },
  { name: 'complete', run: complete, idField: 'merchant_confirm_id' },
] as const;
type Step = (typeof STEPS)[number];

const echoSchema = clickCallSchema.pick({ click_trans_id: true, merchant_trans_id: true });
const replySchema = z.looseObject({ error: z.number(), error_note: z.string() });

function reply(step: Step, body: unknown, { code, paymentId }: Outcome) {
  const { data: echo } = echoSchema.safeParse(body);
  const id = Number(echo?.click_trans_id);
  return {
    // An id too long for a JavaScript number goes back as the text that came.
    click_trans_id: Number.isSafeInteger(id) ? id : (echo?.click_trans_id ?? null),
    merchant_trans_id: echo?.merchant_trans_id ?? null,
    [step.idField]: paymentId ?? null,
    error: code,
    error_note: NOTES[code],
  };
}

async function answer(portal: Portal, step: Step, body: unknown): Promise<Outcome> {
  const { data: fields } = clickCallSchema.safeParse(body);
  if (!fields || (fields.action === ACTION.complete && !fields.merchant_prepare_id)) {
    return { code: CODE.badRequest };
  }
  const settings = providerSettingsOf(portal).click;
  if (
    fields.service_id !== settings?.serviceId ||
    !sameSecret(fields.sign_string, signClickCall(fields, settings.secret))
  ) {
    return { code: CODE.badSignature };
  }
  if (fields.action !== ACTION[step.name]) return { code: CODE.unknownAction };
  return portal.transaction(async (tx) => {
    const [invoice] = await lockInvoices(tx, fields.merchant_trans_id);
    if (!invoice) return { code: CODE.unknownInvoice };
    return step.run({ portal, tx, settings, invoice, fields });
  });
}

export function serveClick(scope: Api, portal: Portal): void {
  void scope.register(formBody, { bodyLimit: MAX_BODY_BYTES });
  for (const step of STEPS) {
    scope.post(
      `/payments/click/${step.name}`,
      {
        schema: {
          summary: `Click's SHOP API: ${step.name}`,
          consumes: ['application/x-www-form-urlencoded'],
          response: { 200: replySchema },
        },
        errorHandler(error: FastifyError, { body }, response) {
          const unreadable = error.code?.startsWith('FST_ERR_CTP');
          if (!unreadable) portal.log.error({ err: error }, 'a Click callback failed');
          const code = unreadable ? CODE.badRequest : CODE.notStored;
          void response.status(200).send(reply(step, body, { code }));
        },
      },
      async ({ body }) => reply(step, body, await answer(portal, step, body)),
    );
  }
}
