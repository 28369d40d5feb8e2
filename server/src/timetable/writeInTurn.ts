import type { FastifyRequest } from 'fastify';
import { takeImportTurn } from '../imports';
import type { Tx } from '../platform/database/types';
import { once } from '../platform/http/once';
import type { Portal } from '../platform/portal';

/** Waits for any import, which would otherwise write back what it read before this change. */
export const writeInTurn = <Reply extends object>(
  portal: Portal,
  request: FastifyRequest,
  write: (tx: Tx) => Promise<Reply>,
) =>
  once(portal, request, async (tx) => {
    await takeImportTurn(tx);
    return write(tx);
  });
