import { AppState } from 'react-native';
import { createEmitter } from '@/utils/emitter';
import { mustLock } from '@/utils/lockRule';
import type { Reading } from '@/utils/universityClock';
import { readDeviceClocks } from './clock';

interface LockState {
  /** Whether the student has yet to prove who they are. It counts only while the lock is on. */
  due: boolean;
  /** False in the app switcher and under a system prompt too. */
  active: boolean;
  /** Rises each time that the lock falls due, so that each is met with one prompt. */
  round: number;
}

const changes = createEmitter();
let state: LockState = { due: true, active: AppState.currentState !== 'background', round: 1 };
let leftAt: Reading | undefined;

function change(next: Partial<LockState>) {
  state = { ...state, ...next };
  changes.emit();
}

AppState.addEventListener('change', (appState) => {
  if (appState !== 'active') {
    leftAt ??= readDeviceClocks();
    return change({ active: false });
  }
  const tooLong = leftAt !== undefined && mustLock(leftAt, readDeviceClocks());
  leftAt = undefined;
  // One change, so that no frame shows the app between its return and the lock.
  change({ active: true, ...(tooLong && { due: true, round: state.round + 1 }) });
});

export const appLock = {
  state: () => state,
  subscribe: changes.subscribe,
  /** The student has just proved who they are. */
  open() {
    leftAt &&= readDeviceClocks();
    change({ due: false });
  },
};
