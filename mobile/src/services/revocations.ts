import { z } from 'zod';
import { onFreshChance } from './presence';
import { dataOf } from './replies';
import { secretStore } from './secretStore';
import { exchange } from './transport';

const STORE_KEY = 'portal.v1.unrevoked';

let turn: Promise<unknown> = Promise.resolve();

/** One at a time, so that a slow revocation cannot erase a newer sign-out's token. */
function changeStored(change: (tokens: string[]) => string[]): Promise<string[]> {
  const changed = turn.then(async () => {
    const stored = await secretStore.read(STORE_KEY);
    const tokens = change(z.array(z.string()).parse(JSON.parse(stored ?? '[]')));
    if (tokens.length > 0) await secretStore.write(STORE_KEY, JSON.stringify(tokens));
    else if (stored) await secretStore.remove(STORE_KEY);
    return tokens;
  });
  turn = changed.catch(() => {});
  return changed;
}

async function revokeAll(newTokens: string[]): Promise<void> {
  for (const refreshToken of await changeStored((tokens) => [...tokens, ...newTokens])) {
    const reply = await exchange({ method: 'POST', path: '/auth/logout', body: { refreshToken } });
    dataOf(reply, z.unknown());
    await changeStored((tokens) => tokens.filter((token) => token !== refreshToken));
  }
}

/** Ends on the server the sessions that were signed out of. Those it cannot are kept for later. */
export const revokeSessions = (...refreshTokens: string[]): void =>
  void revokeAll(refreshTokens).catch(() => {});

onFreshChance(revokeSessions);
