import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useFeed } from '@/hooks/useFeed';
import { useLock } from '@/hooks/useLock';

/** Marks as read the notices about the screen in view, such as a reply in the open thread. */
export function SeenNotices() {
  const path = usePathname();
  const { active, concealed } = useLock();
  const { items = [], markRead } = useFeed();
  // Each only once, since a mark that the server refuses leaves the notice unread.
  const marked = useRef(new Set<string>());

  useEffect(() => {
    // Today is always the first screen, and a change to another day does not show on it.
    if (!active || concealed || path === '/') return;
    for (const notice of items) {
      // One with a query is about a part of the screen, such as a semester, that may not be shown.
      const inView = notice.targetRoute === path;
      if (!inView || notice.read || marked.current.has(notice.id)) continue;
      marked.current.add(notice.id);
      markRead(notice);
    }
  });
  return null;
}
