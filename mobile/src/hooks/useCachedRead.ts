import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { MINUTE, SECOND } from '@portal/contract/time';
import type { Copy } from '@/storage/copies';
import type { AppState } from '@/store';
import { api } from '@/store/api';
import type { Read } from '@/store/copies';
import { useAppState } from './useAppState';

const SLOW_AFTER = 3 * SECOND;
/** The event socket brings changes at once. This is for networks that block it. */
const POLL_EVERY = 5 * MINUTE;
const RETRY_EVERY = 20 * SECOND;

export interface CachedRead<Data> {
  /** The latest copy, from the server or the phone. */
  data: Data | undefined;
  /** When the copy was last confirmed; set only while the server is slow, failing or out of reach. */
  staleSince: number | undefined;
  errorCode: string | undefined;
  refresh(): Promise<unknown>;
}

/** Whether a refresh has been under way for long. A quick one redraws nothing. */
function useSlow(read: Read | null): boolean {
  const store = useStore<AppState>();
  const path = read?.path;
  const [slow, setSlow] = useState(false);
  const selectorOfRead = useEffectEvent(() => api.endpoints.read.select(read ?? skipToken));
  useEffect(() => {
    const select = selectorOfRead();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = () => {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      setSlow(false);
    };
    const check = () => {
      if (select(store.getState()).isLoading) timer ??= setTimeout(() => setSlow(true), SLOW_AFTER);
      else stop();
    };
    check();
    const unsubscribe = store.subscribe(check);
    return () => {
      unsubscribe();
      stop();
    };
  }, [store, path]);
  return slow;
}

const ERROR_ONLY = { selectFromResult: ({ error }: { error?: unknown }) => ({ error }) };

/** Shows the phone's copy of a read at once, and keeps it up to date. Null reads nothing. */
export function useCachedRead<Data>(read: Read<Data> | null): CachedRead<Data> {
  const signedIn = useAppState((state) => state.account.student !== null);
  const wanted = signedIn && read ? read : skipToken;
  const { error } = api.endpoints.read.useQueryState(wanted, ERROR_ONLY);
  const { refetch } = api.endpoints.read.useQuerySubscription(wanted, {
    pollingInterval: error ? RETRY_EVERY : POLL_EVERY,
    skipPollingIfUnfocused: true,
  });
  const slow = useSlow(read);

  const errorCode = error === undefined || typeof error === 'string' ? error : 'unknown';
  // What the server says is gone must not live on as a copy.
  const copyIn = ({ copies }: AppState) =>
    read && errorCode !== 'not_found' ? (copies[read.path] as Copy<Data> | null) : null;
  // Selected apart, so that a refresh which only confirms the copy redraws nothing.
  const data = useAppState((state) => copyIn(state)?.data);
  const staleSince = useAppState((state) =>
    errorCode || slow || !state.account.reachable ? copyIn(state)?.updatedAt : undefined,
  );
  return {
    data,
    staleSince,
    errorCode,
    refresh: async () => (wanted === skipToken ? undefined : refetch()),
  };
}
