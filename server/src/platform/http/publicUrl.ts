import type { FastifyRequest } from 'fastify';
import type { Portal } from '../portal';

/** An absolute address on this server, for links that leave the app. */
export const publicUrl = ({ settings }: Portal, request: FastifyRequest, path: string): string =>
  `${settings.publicUrl ?? `${request.protocol}://${request.host}`}${path}`;
