import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { MINUTE, SECOND } from '@portal/contract/time';
import type { Copy } from '@/storage/copies';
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

function useLongerThan(delay: number, active: boolean): boolean {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    if (!active) return undefined;
    const timer = setTimeout(() => setElapsed(true), delay);
    return () => {
      clearTimeout(timer);
      setElapsed(false);
    };
  }, [active, delay]);
  return active && elapsed;
}

/** Shows the phone's copy of a read at once, and keeps it up to date. Null reads nothing. */
export function useCachedRead<Data>(read: Read<Data> | null): CachedRead<Data> {
  const signedIn = useAppState((state) => state.account.student !== null);
  const wanted = signedIn && read ? read : skipToken;
  const { error, isFetching } = api.endpoints.read.useQueryState(wanted);
  const { refetch } = api.endpoints.read.useQuerySubscription(wanted, {
    pollingInterval: error ? RETRY_EVERY : POLL_EVERY,
    skipPollingIfUnfocused: true,
  });
  const copy = useAppState((state) => read && state.copies[read.path]) as Copy<Data> | null;
  const reachable = useAppState((state) => state.account.reachable);
  const slow = useLongerThan(SLOW_AFTER, isFetching);

  const errorCode = error === undefined || typeof error === 'string' ? error : 'unknown';
  // What the server says is gone must not live on as a copy.
  const shown = errorCode === 'not_found' ? null : copy;
  return {
    data: shown?.data,
    staleSince: errorCode || slow || !reachable ? shown?.updatedAt : undefined,
    errorCode,
    refresh: async () => (wanted === skipToken ? undefined : refetch()),
  };
}
