import { useMemo } from 'react';
import { EXCUSE_KIND, type UnsentExcuse } from '@/services/excuses';
import { useOutbox } from './useOutbox';

export function useUnsentExcuses(): UnsentExcuse[] {
  const items = useOutbox(EXCUSE_KIND);
  return useMemo(
    () => items.map((item) => ({ ...(item.body as UnsentExcuse), item })).reverse(),
    [items],
  );
}
