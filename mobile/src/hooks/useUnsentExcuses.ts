import { useMemo } from 'react';
import { EXCUSE_KIND, type UnsentExcuse } from '@/services/excuses';
import { coveringOf, type LessonRow } from '@/utils/attendance/rows';
import { useFormat } from './useFormat';
import { useOutbox } from './useOutbox';

export function useUnsentExcuses(): UnsentExcuse[] {
  const items = useOutbox(EXCUSE_KIND);
  return useMemo(
    () => items.map((item) => ({ ...(item.body as UnsentExcuse), item })).reverse(),
    [items],
  );
}

/** The reason for an absence that has yet to leave the phone. */
export function useUnsentExcuseFor(row: LessonRow): UnsentExcuse | undefined {
  const unsent = useUnsentExcuses();
  const day = useFormat().dayOf(row.start);
  return row.state === 'unexcused' ? coveringOf(unsent, row, day) : undefined;
}
