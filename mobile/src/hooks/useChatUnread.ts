export const useChatUnread = (): number => 0;
