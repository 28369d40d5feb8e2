import { selectLocale } from '@/services/preferences';
import { notificationsRead } from '@/store/reads/notifications';
import { useAppState } from './useAppState';
import { useCachedRead } from './useCachedRead';
import { useChatUnread } from './useChatUnread';

export function useUnreadCounts() {
  const feed = useCachedRead(notificationsRead(useAppState(selectLocale))).data;
  return { notifications: feed?.unread ?? 0, chat: useChatUnread() };
}
