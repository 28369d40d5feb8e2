import type { FastifyRequest } from 'fastify';
import { SOCKET_PROTOCOL } from '@portal/contract/live';
import { PortalError } from '../errors';

const BEARER = /^Bearer +(.*)/i;

export const unauthorized = () =>
  new PortalError(401, 'unauthorized', 'The token or key is missing, wrong or expired.');

export function bearerToken({ headers }: FastifyRequest): string {
  const { authorization } = headers;
  if (authorization) return BEARER.exec(authorization)?.[1] ?? '';
  const [protocol, token = ''] = headers['sec-websocket-protocol']?.split(',') ?? [];
  return protocol === SOCKET_PROTOCOL ? token.trim() : '';
}
