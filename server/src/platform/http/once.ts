import { and, eq, lt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { IDEMPOTENCY_HEADER } from '@portal/contract/common';
import { DAY, toIso } from '@portal/contract/time';
import { takeTurn } from '../database/queries';
import type { Tx } from '../database/types';
import { conflict, invalid } from '../errors';
import type { Portal } from '../portal';
import { digest } from '../secrets';
import { completedWrites } from '../tables';

const MAX_KEY_LENGTH = 200;
const REMEMBERED_FOR = 180 * DAY;

/**
 * Does a write in a transaction. Sent again with the same Idempotency-Key, the request gets its
 * first reply and the write is not repeated.
 */
export function once<Reply extends object>(
  portal: Portal,
  request: FastifyRequest,
  write: (tx: Tx) => Promise<Reply>,
): Promise<Reply> {
  const key = request.headers[IDEMPOTENCY_HEADER];
  if (typeof key !== 'string' || !key) return portal.transaction(write);
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid(`Idempotency-Key has over ${MAX_KEY_LENGTH} characters.`);
  }
  const caller = request.studentId || 'office';
  const fingerprint = digest(JSON.stringify([request.method, request.url, request.body]));

  return portal.transaction(async (tx) => {
    await takeTurn(tx, `write ${caller} ${key}`);
    const [earlier] = await tx
      .select()
      .from(completedWrites)
      .where(and(eq(completedWrites.caller, caller), eq(completedWrites.key, key)));
    if (earlier?.fingerprint === fingerprint) return earlier.reply as Reply;
    if (earlier) throw conflict('key_reused', 'That Idempotency-Key was used for another request.');
    const reply = await write(tx);
    const createdAt = portal.clock.iso();
    await tx.insert(completedWrites).values({ caller, key, fingerprint, reply, createdAt });
    return reply;
  });
}

export async function forgetOldWrites({ db, clock }: Portal): Promise<void> {
  const oldest = toIso(clock.now() - REMEMBERED_FOR);
  await db.delete(completedWrites).where(lt(completedWrites.createdAt, oldest));
}
