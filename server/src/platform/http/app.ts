import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyReply, type onRequestHookHandler } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { SERVER_TIME_HEADER, UTC_OFFSET_HEADER } from '@portal/contract/common';
import { HOUR, MINUTE } from '@portal/contract/time';
import { notFound } from '../errors';
import type { Portal } from '../portal';
import { sameSecret } from '../secrets';
import { bearerToken, unauthorized } from './bearer';
import { replyWithError } from './errorReplies';
import { refuseFormsInPlaceOfJson } from './multipart';
import { forgetOldWrites } from './once';
import { prepareJsonReads } from './preparedReply';
import type { Api, Feature } from './types';
import { refuseUnreadable } from './unreadable';
import { serveWebApp } from './webApp';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 64 * 1024;
// Long enough for 20 MB over a poor signal.
const REQUEST_TIMEOUT = 30 * MINUTE;

interface AppParts {
  features: readonly Feature[];
  officeKey: string;
  /** Sets the request's student and session, or refuses it. */
  requireStudent: onRequestHookHandler;
}

async function registerPlugins(app: Api) {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'University Student Portal', version: '1' },
      components: { securitySchemes: { student: bearer, office: bearer } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(staticFiles, { serve: false, cacheControl: false, preCompressed: true });
}

// These two add hooks to every request of a scope, so only the scopes that need them have them.
async function acceptForms(scope: Api) {
  await scope.register(multipart, { limits: { fields: 20, fieldSize: 4096, parts: 40 } });
  scope.addHook('onRoute', refuseFormsInPlaceOfJson);
}

async function acceptSockets(scope: Api) {
  await scope.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
}

/** A scope whose every route passes the guard, and says so in the OpenAPI document. */
async function guardedScope(
  app: Api,
  caller: 'student' | 'office',
  guard: onRequestHookHandler,
  abilities: ((scope: Api) => Promise<void>)[] = [],
) {
  let api = app;
  await app.register(
    async (scope: Api) => {
      scope.addHook('onRequest', guard);
      scope.addHook('onRoute', (route) => {
        route.schema = { ...route.schema, security: [{ [caller]: [] }], tags: [caller] };
      });
      for (const add of abilities) await add(scope);
      api = scope;
    },
    { prefix: caller === 'office' ? '/office' : '' },
  );
  // Wrapped, because a Fastify instance is thenable.
  return { api };
}

function serviceRoutes(app: Api, portal: Portal) {
  const healthSchema = z.object({ status: z.literal('ok'), demo: z.boolean() });
  app.get(
    '/health',
    { schema: { summary: 'Whether the server is ready', response: { 200: healthSchema } } },
    async () => {
      await portal.db.execute(sql`select 1`);
      return { status: 'ok' as const, demo: portal.config.demo };
    },
  );
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}

export async function createApp(portal: Portal, parts: AppParts): Promise<{ app: Api }> {
  const onError = replyWithError(portal.log);
  const stamp = (reply: FastifyReply) =>
    reply
      .header(SERVER_TIME_HEADER, portal.clock.iso())
      .header(UTC_OFFSET_HEADER, portal.settings.utcOffsetText)
      .header('x-content-type-options', 'nosniff');

  const app: Api = Fastify({
    // Fastify's own log would record addresses, some of which hold a secret.
    logger: false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT,
    trustProxy: portal.settings.trustProxy,
    return503OnClosing: false,
    clientErrorHandler: refuseUnreadable(portal.clock),
    frameworkErrors: (error, request, reply) => void onError(error, request, stamp(reply)),
  });
  app.setValidatorCompiler(validatorCompiler);
  // The provider's own serializer encodes, which takes zod four times as long as parsing.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  );
  app.setErrorHandler(onError);
  app.setNotFoundHandler(() => Promise.reject(notFound('route')));
  app.decorateRequest('studentId', '');
  app.decorateRequest('sessionId', '');
  app.addHook('onSend', (request, reply, payload, done) => {
    if (!stamp(reply).hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // Node lets go of a connection that asks for an upgrade, so a plain reply must end it.
    if (request.headers.upgrade) reply.raw.once('finish', () => request.raw.socket.destroySoon());
    prepareJsonReads.call(app, request, reply, payload, done);
  });
  await registerPlugins(app);

  const student = await guardedScope(app, 'student', parts.requireStudent, [
    acceptForms,
    acceptSockets,
  ]);
  const requireOffice: onRequestHookHandler = (request, _reply, done) => {
    done(sameSecret(bearerToken(request), parts.officeKey) ? undefined : unauthorized());
  };
  const office = await guardedScope(app, 'office', requireOffice, [acceptForms]);
  const busyRead = await guardedScope(app, 'student', parts.requireStudent);
  serviceRoutes(app, portal);
  if (portal.config.web) serveWebApp(app, portal);
  for (const feature of parts.features) {
    feature(
      { open: app, student: student.api, busyRead: busyRead.api, office: office.api },
      portal,
    );
  }
  portal.jobs.every(HOUR, 'forget old writes', () => forgetOldWrites(portal));
  await app.ready();
  return { app };
}
