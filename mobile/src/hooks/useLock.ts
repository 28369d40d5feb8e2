import { useSyncExternalStore } from 'react';
import { appLock } from '@/services/appLock';
import { useSetting } from './useAppState';

/** Anything that draws in a window of its own, as a Modal does, must hide while `concealed`. */
export function useLock() {
  const enabled = useSetting('lockEnabled');
  const { due, active, round } = useSyncExternalStore(appLock.subscribe, appLock.state);
  return { enabled, active, round, locked: enabled && due, concealed: enabled && (due || !active) };
}
