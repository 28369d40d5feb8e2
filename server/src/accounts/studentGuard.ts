import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import { z } from 'zod';
import { MINUTE } from '@portal/contract/time';
import { SESSIONS_ENDED } from '../live';
import { readSettings } from '../platform/config';
import { bearerToken, unauthorized } from '../platform/http/bearer';
import { KeyedCache } from '../platform/keyedCache';
import type { Portal } from '../platform/portal';
import { digest } from '../platform/secrets';
import { Tally } from '../platform/tally';
import { sessions } from './tables';

const MAX_CACHED_TOKENS = 300_000;
const FORGET_EVERY = 5 * MINUTE;

interface Access {
  sessionId: string;
  studentId: string;
  expiresAt: number;
}

/** Admits a request by its access token. A token seen before costs no query. */
export function studentGuard(portal: Portal): onRequestHookHandler {
  const { PORTAL_WRITES_PER_MINUTE } = readSettings(portal.config.env, {
    PORTAL_WRITES_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  });
  const writes = new Tally(portal.clock, MINUTE);
  const known = new KeyedCache<Access>({ max: MAX_CACHED_TOKENS });
  portal.signals.on(SESSIONS_ENDED, (studentIds) => {
    if (studentIds === 'all') return known.drop('all');
    const ended = new Set(studentIds);
    known.dropWhere(({ studentId }) => ended.has(studentId));
  });
  // Each renewal leaves a token behind, and every sign-out would have to look through them all.
  portal.jobs.every(FORGET_EVERY, 'forget expired tokens', async () => {
    const now = portal.clock.now();
    known.dropWhere(({ expiresAt }) => expiresAt <= now);
  });
  const sessionByDigest = portal.db
    .select({ id: sessions.id, studentId: sessions.studentId, until: sessions.accessExpiresAt })
    .from(sessions)
    .where(eq(sessions.accessDigest, sql.placeholder('digest')))
    .prepare('session_by_access');

  async function load(token: string): Promise<Access> {
    const [session] = await sessionByDigest.execute({ digest: digest(token) });
    if (!session || session.until <= portal.clock.iso()) throw unauthorized();
    const { id: sessionId, studentId, until } = session;
    return { sessionId, studentId, expiresAt: Date.parse(until) };
  }

  function admit(request: FastifyRequest, { studentId, sessionId }: Access) {
    request.studentId = studentId;
    request.sessionId = sessionId;
    if (request.method !== 'GET') writes.spend(studentId, PORTAL_WRITES_PER_MINUTE);
  }

  return (request, _reply, done) => {
    const token = bearerToken(request);
    if (!token) return done(unauthorized());
    const access = known.peek(token);
    if (access && access.expiresAt > portal.clock.now()) {
      admit(request, access);
      return done();
    }
    if (access) known.drop([token]);
    known
      .get(token, () => load(token))
      .then((loaded) => admit(request, loaded))
      .then(() => done(), done);
  };
}
