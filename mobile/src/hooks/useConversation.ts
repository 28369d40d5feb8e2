import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Message } from '@portal/contract/chat';
import { holdChatSocket, markThreadRead, MESSAGE_KIND } from '@/services/chat';
import { request } from '@/services/session';
import { conversationRead } from '@/store/reads/chat';
import { codeOf } from '@/utils/failure';
import { afterFirstGap, mergeMessages } from '@/utils/messages';
import { useCachedRead } from './useCachedRead';
import { useOutbox } from './useOutbox';

/** A thread's messages, live: the newest page, the earlier ones asked for, and any missed between. */
export function useConversation(threadId: string) {
  const read = useCachedRead(conversationRead(threadId));
  const newest = read.data?.messages;
  const [known, setKnown] = useState({ newest, messages: newest ?? [] });
  const [errorCode, setErrorCode] = useState<string>();
  // The newest page moves on as messages arrive, and what leaves it stays on screen.
  if (newest && newest !== known.newest) {
    setKnown({ newest, messages: mergeMessages(known.messages, newest) });
  }
  const { messages } = known;

  async function loadBefore({ seq }: Message) {
    const { path, schema } = conversationRead(threadId);
    try {
      const page = await request({ path: `${path}?before=${seq}` }, schema);
      setKnown((old) => ({ ...old, messages: mergeMessages(old.messages, page.messages) }));
      setErrorCode(undefined);
    } catch (error) {
      setErrorCode(codeOf(error));
    }
  }
  const afterGap = afterFirstGap(messages);
  const fillGap = useEffectEvent(loadBefore);
  useEffect(() => {
    if (afterGap) void fillGap(afterGap);
  }, [afterGap]);

  useFocusEffect(holdChatSocket);
  const lastSeq = messages.at(-1)?.seq ?? 0;
  const hasUnread = Boolean(read.data?.thread.unread);
  useFocusEffect(
    useCallback(() => {
      if (hasUnread) markThreadRead(threadId, lastSeq).catch(() => {});
    }, [threadId, lastSeq, hasUnread]),
  );

  const unsent = useOutbox(MESSAGE_KIND).filter(
    ({ id, body }) =>
      body.threadId === threadId && !messages.some(({ clientId }) => clientId === id),
  );
  const frontier = afterGap ?? messages[0];
  return {
    read,
    messages,
    unsent,
    errorCode,
    loadEarlier: frontier && frontier.seq > 1 ? () => loadBefore(frontier) : undefined,
  };
}
