import { useEffect } from 'react';
import { liveEventSchema, TOPICS } from '@portal/contract/live';
import { rememberStudent } from '@/services/account';
import { enqueue, flushOutbox } from '@/services/outbox';
import { selectLocale } from '@/services/preferences';
import { openSocket } from '@/services/socket';
import { refreshTopics } from '@/store';
import { profileRead } from '@/store/reads/profile';
import { useAppState } from './useAppState';
import { useCachedRead } from './useCachedRead';

/** Keeps a signed-in app and the server in step: live changes, the outbox and the profile. */
export function useServerLink(): void {
  useEffect(() => {
    void flushOutbox();
    const socket = openSocket('/events', {
      onOpen() {
        void flushOutbox();
        void refreshTopics(TOPICS);
      },
      onMessage: (message) =>
        void refreshTopics(liveEventSchema.safeParse(message).data?.topics ?? []),
    });
    return socket.close;
  }, []);

  const profile = useCachedRead(profileRead).data;
  useEffect(() => {
    if (profile) void rememberStudent(profile);
  }, [profile]);

  // The server needs the language for what it writes outside the app: receipts, the calendar feed.
  const locale = useAppState(selectLocale);
  const serverLocale = profile?.locale;
  useEffect(() => {
    if (!serverLocale || serverLocale === locale) return;
    const item = { kind: 'locale', slot: 'locale', minor: true, path: '/me', body: { locale } };
    enqueue({ ...item, method: 'PATCH', topics: ['profile'] }).catch(() => {});
  }, [locale, serverLocale]);
}
