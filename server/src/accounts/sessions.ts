import { and, eq, gt, lt, or, type SQL } from 'drizzle-orm';
import type { Tokens } from '@portal/contract/accounts';
import { DAY, MINUTE, toIso } from '@portal/contract/time';
import { SESSIONS_ENDED } from '../live';
import { isAnyOf } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { unauthorized } from '../platform/http/bearer';
import type { Portal } from '../platform/portal';
import { digest, randomSecret } from '../platform/secrets';
import { sessions } from './tables';

const ACCESS_LIFETIME = 15 * MINUTE;
/** Counted from the last refresh, so that a summer holiday does not sign a student out. */
const SESSION_LIFETIME = 120 * DAY;

/** The same seed always gives the same tokens, which is how a lost reply is sent again. */
function deriveTokens(portal: Portal, seed: string) {
  const tokens: Tokens = {
    accessToken: portal.sign('access token', seed),
    refreshToken: portal.sign('refresh token', seed),
  };
  const now = portal.clock.now();
  const stored = {
    accessDigest: digest(tokens.accessToken),
    accessExpiresAt: toIso(now + ACCESS_LIFETIME),
    refreshDigest: digest(tokens.refreshToken),
    expiresAt: toIso(now + SESSION_LIFETIME),
  };
  return { tokens, stored };
}

export const holdsRefreshToken = (token: string) =>
  or(
    eq(sessions.refreshDigest, digest(token)),
    eq(sessions.previousRefreshDigest, digest(token)),
  ) as SQL;

export async function startSession(portal: Portal, tx: Tx, studentId: string): Promise<Tokens> {
  const { tokens, stored } = deriveTokens(portal, randomSecret());
  await tx.insert(sessions).values({ studentId, ...stored });
  return tokens;
}

/** A refresh token works until its successor has been used. */
export async function refreshSession(portal: Portal, refreshToken: string): Promise<Tokens> {
  const { tokens, stored } = deriveTokens(portal, refreshToken);
  const renewed = await portal.db
    .update(sessions)
    .set({ ...stored, previousRefreshDigest: digest(refreshToken) })
    .where(and(holdsRefreshToken(refreshToken), gt(sessions.expiresAt, portal.clock.iso())))
    .returning({ id: sessions.id });
  if (renewed.length === 0) throw unauthorized();
  return tokens;
}

export async function endSessions(portal: Portal, tx: Tx, which: SQL): Promise<void> {
  const ended = await tx.delete(sessions).where(which).returning({ id: sessions.studentId });
  await portal.signals.send(tx, SESSIONS_ENDED, [...new Set(ended.map(({ id }) => id))]);
}

export const signOut = (portal: Portal, tx: Tx, sessionIds: readonly string[]): Promise<void> =>
  endSessions(portal, tx, isAnyOf(sessions.id, sessionIds));

export async function forgetExpiredSessions({ db, clock }: Portal): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, clock.iso()));
}

export const isSessionOpen = async ({ db, clock }: Portal, id: string): Promise<boolean> =>
  (await db.$count(sessions, and(eq(sessions.id, id), gt(sessions.expiresAt, clock.iso())))) > 0;
