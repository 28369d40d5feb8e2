import type { Message } from '@portal/contract/chat';

/** Each message once and in order, whatever way and however often it arrived. */
export const mergeMessages = (known: readonly Message[], arrived: readonly Message[]): Message[] =>
  [...new Map([...known, ...arrived].map((message) => [message.seq, message])).values()].sort(
    (a, b) => a.seq - b.seq,
  );

/** Of messages in order, the first whose predecessor is missing between two that are known. */
export const afterFirstGap = (messages: readonly Message[]): Message | undefined =>
  messages.find(({ seq }, index) => index > 0 && messages[index - 1]?.seq !== seq - 1);
