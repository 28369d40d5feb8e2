import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../../platform/http/types';
import type { Portal } from '../../platform/portal';
import { sameSecret } from '../../platform/secrets';
import { providerSettingsOf } from '../settings';
import { FAULT, Fault } from './faults';
import { METHODS } from './methods';

export const PAYME_PATH = '/payments/payme';
const MAX_BODY_BYTES = 64 * 1024;

const callIdSchema = z.union([z.number(), z.string().max(100)]);
const requestSchema = z.object({
  id: callIdSchema,
  method: z.string().max(100),
  params: z.looseObject({}),
});
const replySchema = z.object({
  jsonrpc: z.literal('2.0'),
  id: callIdSchema.nullable(),
  result: z.unknown().optional(),
  error: z.unknown().optional(),
});

export const paymeAuthorization = (key: string): string =>
  `Basic ${Buffer.from(`Paycom:${key}`).toString('base64')}`;

function reply({ body }: FastifyRequest, outcome: object) {
  const id = requestSchema.pick({ id: true }).safeParse(body).data?.id ?? null;
  return { jsonrpc: '2.0' as const, id, [outcome instanceof Fault ? 'error' : 'result']: outcome };
}

async function answer(portal: Portal, { headers, body }: FastifyRequest): Promise<object> {
  const settings = providerSettingsOf(portal).payme;
  if (!settings || !sameSecret(headers.authorization ?? '', paymeAuthorization(settings.key))) {
    return FAULT.unauthorized;
  }
  const { data, error } = requestSchema.safeParse(body);
  if (!data) return FAULT.badRequest(error.issues[0]?.path.join('.') ?? '');
  const method = METHODS.get(data.method);
  if (!method) return FAULT.unknownMethod(data.method);
  return portal.transaction((tx) => method({ portal, tx, settings }, data.params));
}

/** Payme reads any status but 200 as a fault of ours, so every refusal is a 200 too. */
export function servePayme(scope: Api, portal: Portal): void {
  // Payme labels its JSON as text/json.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    '*',
    { parseAs: 'string', bodyLimit: MAX_BODY_BYTES },
    scope.getDefaultJsonParser('error', 'error'),
  );
  scope.setErrorHandler((error: FastifyError, request, response) => {
    const unreadable = error.code?.startsWith('FST_ERR_CTP');
    if (!unreadable) portal.log.error({ err: error }, 'a Payme callback failed');
    return response.status(200).send(reply(request, unreadable ? FAULT.notJson : FAULT.internal));
  });

  scope.post(
    PAYME_PATH,
    { schema: { summary: "Payme's Merchant API (JSON-RPC)", response: { 200: replySchema } } },
    async (request) => reply(request, await answer(portal, request)),
  );
  scope.route({
    method: ['GET', 'PUT', 'PATCH', 'DELETE'],
    url: PAYME_PATH,
    schema: { hide: true },
    handler: async (request) => reply(request, FAULT.notPost),
  });
}
