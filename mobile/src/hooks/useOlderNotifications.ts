import { useEffect, useState } from 'react';
import type { Locale } from '@portal/contract/common';
import type { NotificationPage } from '@portal/contract/notifications';
import { selectLocale } from '@/services/preferences';
import { request } from '@/services/session';
import { notificationsRead } from '@/store/reads/notifications';
import { codeOf } from '@/utils/failure';
import { useAppState } from './useAppState';
import { useCachedRead } from './useCachedRead';

async function pagesAfter(first: NotificationPage, count: number, locale: Locale) {
  const { path, schema } = notificationsRead(locale);
  const pages: NotificationPage[] = [];
  for (let { next } = first; next && pages.length < count; next = pages.at(-1)?.next ?? null) {
    pages.push(await request({ path: `${path}&before=${next}` }, schema));
  }
  return pages;
}

/** The feed's pages after the first. They are read again when the first changes, so none is missed. */
export function useOlderNotifications() {
  const locale = useAppState(selectLocale);
  const first = useCachedRead(notificationsRead(locale)).data;
  const [wanted, setWanted] = useState({ count: 0 });
  const [loaded, setLoaded] = useState<{ pages: NotificationPage[]; errorCode?: string }>({
    pages: [],
  });

  useEffect(() => {
    if (!first || wanted.count === 0) return undefined;
    let current = true;
    pagesAfter(first, wanted.count, locale).then(
      (pages) => current && setLoaded({ pages }),
      (error: unknown) =>
        current && setLoaded(({ pages }) => ({ pages, errorCode: codeOf(error) })),
    );
    return () => void (current = false);
  }, [first, wanted, locale]);

  return {
    notifications: loaded.pages.flatMap((page) => page.notifications),
    errorCode: loaded.errorCode,
    hasMore: Boolean((loaded.pages.at(-1) ?? first)?.next),
    loadMore: () => setWanted({ count: loaded.pages.length + 1 }),
  };
}
