import { useChatUnread } from './useChatUnread';
import { useFeed } from './useFeed';

export const useUnreadCounts = () => ({ notifications: useFeed().unread, chat: useChatUnread() });
