import type { WebSocket } from '@fastify/websocket';
import { eq } from 'drizzle-orm';
import type { FastifyError } from 'fastify';
import pLimit from 'p-limit';
import { z } from 'zod';
import { sendEventSchema, type ChatEvent } from '@portal/contract/chat';
import { idSchema } from '@portal/contract/common';
import { StudentSockets } from '../live';
import { invalid } from '../platform/errors';
import { toRefusal } from '../platform/http/errorReplies';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { messageLimitOf } from './messageLimit';
import { MESSAGE_POSTED, postMessage } from './postMessage';
import { messages } from './tables';

const namedFrameSchema = z.object({ clientId: idSchema });

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function checkFrame(frame: unknown) {
  const { data, error } = sendEventSchema.safeParse(frame);
  if (data) return data;
  const faults = error.issues.map(
    ({ path, message }) => `${path.join('.') || 'frame'}: ${message}`,
  );
  throw invalid(faults.join('; '));
}

/** Answers each frame with an ack or an error. One socket's messages are stored as they came. */
function receiveMessages(portal: Portal, socket: WebSocket, studentId: string) {
  const inTurn = pLimit(1);

  async function answer(frame: unknown): Promise<ChatEvent> {
    try {
      messageLimitOf(portal)(studentId);
      const { threadId, ...given } = checkFrame(frame);
      const message = await inTurn(() =>
        portal.transaction((tx) => postMessage(portal, tx, { threadId, studentId }, given)),
      );
      return { type: 'message:ack', clientId: given.clientId, message };
    } catch (err) {
      const { status, code, message, details } = toRefusal(err as FastifyError);
      if (status >= 500) portal.log.error({ err, route: '/chat' }, code);
      const clientId = namedFrameSchema.safeParse(frame).data?.clientId ?? null;
      return { type: 'message:error', clientId, status, error: { code, message, ...details } };
    }
  }

  socket.on('message', async (data) => {
    // A socket that is closing because its session has ended can still deliver frames.
    if (socket.readyState !== socket.OPEN) return;
    socket.send(JSON.stringify(await answer(readJson(String(data)))));
  });
}

/** Hands each stored message, whichever server took it, to its student's sockets on this one. */
function relayMessages(portal: Portal, sockets: StudentSockets) {
  const inTurn = pLimit(1);
  async function relay(studentId: string, id: string) {
    const [message] = await portal.db.select().from(messages).where(eq(messages.id, id));
    if (message) sockets.send([studentId], { type: 'message:new', message } satisfies ChatEvent);
  }
  portal.signals.on(MESSAGE_POSTED, (keys) => {
    // After a gap in the signals every socket is closed, and its app catches up as it returns.
    for (const key of keys === 'all' ? [] : keys) {
      const [studentId = '', id = ''] = key.split(' ');
      if (!sockets.has(studentId)) continue;
      inTurn(relay, studentId, id).catch((err: unknown) =>
        portal.log.error({ err }, 'a chat message was not relayed'),
      );
    }
  });
}

export function chatSocket(student: Api, portal: Portal): void {
  const sockets = new StudentSockets(portal);
  relayMessages(portal, sockets);
  student.get(
    '/chat',
    { websocket: true, schema: { summary: 'WebSocket: message:send, message:ack, message:new' } },
    (socket, { studentId }) => {
      sockets.add(studentId, socket);
      receiveMessages(portal, socket, studentId);
    },
  );
}
