import { useMemo } from 'react';
import { markReadSchema, type Notification } from '@portal/contract/notifications';
import { toIso } from '@portal/contract/time';
import { enqueue } from '@/services/outbox';
import { selectLocale } from '@/services/preferences';
import { markRemindersRead } from '@/services/reminders';
import { notificationsRead } from '@/store/reads/notifications';
import { readKey } from '@/store/reminders';
import { dueReminders } from '@/utils/reminders';
import { useAppState } from './useAppState';
import { useCachedRead } from './useCachedRead';
import { useClockValue } from './useNow';
import { useOutbox } from './useOutbox';

const MARK_READ = 'markRead';
const REMINDER = 'reminder';

const sendRead = (body: Record<string, unknown>) =>
  enqueue({
    kind: MARK_READ,
    minor: true,
    method: 'POST',
    path: '/notifications/read',
    body,
    topics: ['notifications'],
  }).catch(() => {});

function useDueReminders(): Notification[] {
  const { lessons, deadlines, read } = useAppState((state) => state.reminders);
  const all = useMemo(() => [...lessons, ...deadlines], [lessons, deadlines]);
  const dueKeys = useClockValue((now) => dueReminders(all, now).map(readKey).join('\n')).split(
    '\n',
  );
  return all
    .filter((reminder) => dueKeys.includes(readKey(reminder)))
    .map((reminder) => ({
      ...reminder,
      id: readKey(reminder),
      type: REMINDER,
      createdAt: toIso(reminder.at),
      read: read.includes(readKey(reminder)),
    }));
}

/** The server's notifications and the phone's own reminders, as one feed that also works offline. */
export function useFeed(older: readonly Notification[] = []) {
  const read = useCachedRead(notificationsRead(useAppState(selectLocale)));
  const reminders = useDueReminders();
  const unsentMarks = useOutbox(MARK_READ).flatMap(
    ({ body }) => markReadSchema.safeParse(body).data ?? [],
  );
  const isMarked = ({ id }: Notification) =>
    unsentMarks.some((mark) =>
      'ids' in mark ? mark.ids.includes(id) : Number(id) <= Number(mark.upTo),
    );

  const stored = [...(read.data?.notifications ?? []), ...older];
  const notices = stored.map((notice) => ({ ...notice, read: notice.read || isMarked(notice) }));
  const unreadIn = (list: Notification[]) => list.filter((item) => !item.read).length;
  const unreadBeyond = unsentMarks.some((mark) => 'upTo' in mark)
    ? 0
    : Math.max(0, (read.data?.unread ?? 0) - unreadIn(stored));
  const items = [...reminders, ...notices].sort((a, b) => b.createdAt.localeCompare(a.createdAt));

  return {
    read,
    items: read.data || reminders.length > 0 ? items : undefined,
    unread: unreadIn(items) + unreadBeyond,
    markRead({ id, type }: Notification) {
      void (type === REMINDER ? markRemindersRead([id]) : sendRead({ ids: [id] }));
    },
    markAllRead() {
      void markRemindersRead(reminders.map(({ id }) => id));
      if (notices[0]) void sendRead({ upTo: notices[0].id });
    },
  };
}
