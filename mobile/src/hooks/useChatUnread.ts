import { threadsRead } from '@/store/reads/chat';
import { useCachedRead } from './useCachedRead';

export const useChatUnread = (): number =>
  useCachedRead(threadsRead).data?.threads.reduce((sum, { unread }) => sum + unread, 0) ?? 0;
