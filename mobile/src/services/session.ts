import type { z } from 'zod';
import { tokensSchema, type Tokens } from '@portal/contract/accounts';
import { createEmitter } from '@/utils/emitter';
import { Failure } from '@/utils/failure';
import { dataOf } from './replies';
import { secretStore } from './secretStore';
import { exchange, type Call, type Reply } from './transport';

const STORE_KEY = 'portal.v1.session';
const UNAUTHORIZED = 401;

interface Session extends Tokens {
  studentId: string;
}

let current: Session | undefined;
let renewal: Promise<void> | undefined;

/** Tells that the server has ended the session. Being offline never does. */
export const sessionExpiry = createEmitter();

export const currentSession = (): Readonly<Session> | undefined => current;

async function storedTokensOf(studentId: string): Promise<Tokens | undefined> {
  const stored = JSON.parse((await secretStore.read(STORE_KEY)) ?? 'null') as Session | null;
  return stored?.studentId === studentId ? tokensSchema.safeParse(stored).data : undefined;
}

export async function resumeSession(studentId: string): Promise<boolean> {
  const tokens = await storedTokensOf(studentId).catch(() => undefined);
  current = tokens && { ...tokens, studentId };
  return current !== undefined;
}

export async function beginSession(studentId: string, tokens: Tokens): Promise<void> {
  const session = { ...tokensSchema.parse(tokens), studentId };
  await secretStore.write(STORE_KEY, JSON.stringify(session));
  current = session;
}

export async function dropSession(): Promise<void> {
  current = undefined;
  await secretStore.remove(STORE_KEY);
}

async function renew(session: Session): Promise<void> {
  // Another tab may have renewed since this one read its tokens.
  const { refreshToken } = (await storedTokensOf(session.studentId)) ?? session;
  const reply = await exchange({ method: 'POST', path: '/auth/refresh', body: { refreshToken } });
  if (session !== current) return;
  if (reply.status === UNAUTHORIZED) {
    await dropSession();
    return sessionExpiry.emit();
  }
  Object.assign(session, dataOf(reply, tokensSchema));
  await secretStore.write(STORE_KEY, JSON.stringify(session));
}

/** Sends a call as the signed-in student, renewing the token silently when it has expired. */
export async function exchangeAsStudent(call: Call): Promise<Reply> {
  const session = current;
  const attempt = async () => {
    // One student's call is never sent, or answered, in another's session.
    if (!session || session !== current) throw new Failure('unauthorized', UNAUTHORIZED);
    const headers = { ...call.headers, authorization: `Bearer ${session.accessToken}` };
    const reply = await exchange({ ...call, headers });
    if (session !== current) throw new Failure('unauthorized', UNAUTHORIZED);
    return reply;
  };

  const usedToken = session?.accessToken;
  const reply = await attempt();
  if (reply.status !== UNAUTHORIZED || !session) return reply;
  if (session.accessToken === usedToken) {
    await (renewal ??= renew(session).finally(() => (renewal = undefined)));
  }
  return attempt();
}

/** Calls the API as the student, and returns the checked reply or throws a Failure. */
export const request = async <Data>(call: Call, schema: z.ZodType<Data>): Promise<Data> =>
  dataOf(await exchangeAsStudent(call), schema);
