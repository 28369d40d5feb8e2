import { useEffect } from 'react';
import {
  acceptsWork,
  awaitsWork,
  byUrgency,
  type AssignmentSummary,
} from '@portal/contract/assignments';
import { SECOND } from '@portal/contract/time';
import { clock } from '@/services/clock';
import { store } from '@/store';
import { refreshCopy } from '@/store/api';
import { loadCopy } from '@/store/copies';
import { assignmentRead, assignmentsRead } from '@/store/reads/assignments';
import { useCachedRead } from './useCachedRead';

const MOST_KEPT = 10;
const AFTER_THE_LIST = 3 * SECOND;

async function fetchBriefs(assignments: readonly AssignmentSummary[]): Promise<void> {
  const now = clock.now();
  const owed = assignments.filter((each) => awaitsWork(each.state) && acceptsWork(each, now));
  for (const { id, deadline, allowLate } of byUrgency(owed, now).slice(0, MOST_KEPT)) {
    const known = (await store.dispatch(loadCopy(assignmentRead(id))))?.data;
    // These two decide whether the editor opens.
    if (known?.deadline === deadline && known.allowLate === allowLate) continue;
    await store.dispatch(refreshCopy(assignmentRead(id)));
  }
}

/** Fetches ahead the work that is owed, so that it can be read and written without a signal. */
export function useOfflineBriefs(): void {
  const { data, errorCode } = useCachedRead(assignmentsRead);
  useEffect(() => {
    if (!data || errorCode) return undefined;
    const fetchAll = () => void fetchBriefs(data.assignments).catch(() => {});
    const timer = setTimeout(fetchAll, AFTER_THE_LIST);
    return () => clearTimeout(timer);
  }, [data, errorCode]);
}
