import { shallowEqual } from 'react-redux';
import type { OutboxItem } from '@/store/outbox';
import { useAppState } from './useAppState';

/** The unsent items of one kind, oldest first. */
export const useOutbox = (kind: string): OutboxItem[] =>
  useAppState((state) => state.outbox.filter((item) => item.kind === kind), shallowEqual);
