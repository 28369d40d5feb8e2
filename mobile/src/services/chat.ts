import {
  chatEventSchema,
  MESSAGES_PER_PAGE,
  messageSchema,
  type ChatEvent,
  type Message,
} from '@portal/contract/chat';
import { SECOND } from '@portal/contract/time';
import { refreshTopics, store } from '@/store';
import { amendCopy } from '@/store/copies';
import { conversationRead, threadPath } from '@/store/reads/chat';
import type { LocalFile } from '@/types/device';
import { createEmitter } from '@/utils/emitter';
import { Failure } from '@/utils/failure';
import { mergeMessages } from '@/utils/messages';
import { enqueue, flushOutbox, type KindHandling } from './outbox';
import { request } from './session';
import { openSocket, type Socket } from './socket';

export const MESSAGE_KIND = 'message';
const ACK_TIMEOUT = 10 * SECOND;

const events = createEmitter<[ChatEvent]>();
let socket: Socket | undefined;
let holders = 0;

const remember = (message: Message) =>
  store.dispatch(
    amendCopy(conversationRead(message.threadId), (copy) => ({
      ...copy,
      messages: mergeMessages(copy.messages, [message]).slice(-MESSAGES_PER_PAGE),
    })),
  );

/** Keeps the chat socket open until the function that it returns is called. */
export function holdChatSocket(): () => void {
  holders++;
  socket ??= openSocket('/chat', {
    onOpen() {
      void flushOutbox();
      void refreshTopics(['chat']);
    },
    onMessage(frame) {
      const event = chatEventSchema.safeParse(frame).data;
      if (event?.type === 'message:new') void remember(event.message);
      else if (event) events.emit(event);
    },
  });
  return () => {
    if (--holders > 0) return;
    socket?.close();
    socket = undefined;
  };
}

function acknowledgement(clientId: string): Promise<Message> {
  // An open socket is held until it answers, even if the thread is left.
  const release = holdChatSocket();
  let stopListening: () => void;
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Message>((resolve, reject) => {
    timer = setTimeout(() => reject(new Failure('no_connection')), ACK_TIMEOUT);
    stopListening = events.subscribe((event) => {
      if (event.type === 'message:new' || event.clientId !== clientId) return;
      if (event.type === 'message:ack') resolve(event.message);
      else reject(new Failure(event.error.code, event.status));
    });
  }).finally(() => {
    clearTimeout(timer);
    stopListening();
    release();
  });
}

/** By the socket while it is up, else by HTTP. The server stores a clientId once either way. */
export const messageHandling: KindHandling = {
  deliver({ id: clientId, method, path }, { threadId, text, files }) {
    const body = { clientId, text, imageUrl: (files as string[] | undefined)?.[0] };
    return socket?.send({ type: 'message:send', threadId, ...body })
      ? acknowledgement(clientId)
      : request({ method, path, body }, messageSchema);
  },
  onSent: (_item, message) => remember(message as Message),
};

export const sendMessage = (threadId: string, text: string, image: LocalFile | null) =>
  enqueue({
    kind: MESSAGE_KIND,
    lane: `${MESSAGE_KIND} ${threadId}`,
    method: 'POST',
    path: conversationRead(threadId).path,
    body: { threadId, text },
    files: image ? [image] : [],
  });

export const markThreadRead = (threadId: string, upTo: number) =>
  enqueue({
    kind: 'thread read',
    slot: `thread read ${threadId}`,
    minor: true,
    method: 'POST',
    path: `${threadPath(threadId)}/read`,
    body: { upTo },
    topics: ['chat'],
  });
