import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { invalid, PortalError } from '../errors';
import type { Log } from '../log';

const MAX_FAULTS_NAMED = 5;
const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};
// PostgreSQL's classes for a lost connection, a shutdown, a deadlock and a lack of resources.
const DATABASE_AWAY = /^(08|57|40|53|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
const CONNECTION_LOST = /Connection terminated|not queryable|timeout exceeded/;

function rootCause(error: Error): Error & { code?: unknown; syscall?: unknown } {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

function describeValidation({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, MAX_FAULTS_NAMED)
    .map(({ instancePath, message }) => {
      const field = instancePath.split('/').filter(Boolean).join('.');
      return `${field || validationContext}: ${message}`;
    })
    .join('; ');
}

export function toRefusal(error: FastifyError): PortalError {
  if (error instanceof PortalError) return error;
  if (error.validation) return invalid(describeValidation(error));
  const status = error.statusCode ?? 500;
  if (status < 500) {
    return new PortalError(status, CODE_BY_STATUS[status] ?? 'invalid_request', error.message);
  }
  const cause = rootCause(error);
  const code = String(cause.code);
  if (/^22...$/.test(code)) return invalid('A value is out of range or has a forbidden character.');
  if (code === '23505') return new PortalError(409, 'conflict', 'That exists already.');
  if (code === '23503') {
    return new PortalError(409, 'conflict', 'A record that this names is missing or still in use.');
  }
  if (code === 'ENOSPC' || code === 'EDQUOT') {
    return new PortalError(507, 'storage_full', 'The server has no room for files. Try later.');
  }
  if (
    DATABASE_AWAY.test(code) ||
    cause.syscall === 'connect' ||
    CONNECTION_LOST.test(cause.message)
  ) {
    return new PortalError(503, 'unavailable', 'The database is unavailable. Try again shortly.');
  }
  return new PortalError(500, 'server_error', 'The server failed to handle this request.');
}

export const replyWithError =
  (log: Log) => (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const { status, code, message, details } = toRefusal(error);
    if (status >= 500) {
      log.error({ err: error, method: request.method, route: request.routeOptions.url }, code);
    }
    if (details.retryAfterSec) reply.header('retry-after', details.retryAfterSec);
    return reply
      .status(status)
      .type('application/json')
      .send(JSON.stringify({ code, message, ...details }));
  };
