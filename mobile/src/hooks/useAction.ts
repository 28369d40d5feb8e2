import { useRef, useState } from 'react';
import { codeOf } from '@/utils/failure';

/** Runs something that can fail, one run at a time, and keeps its state for the screen. */
export function useAction<Arguments extends unknown[]>(action: (...values: Arguments) => unknown) {
  const [state, setState] = useState<{ busy: boolean; errorCode?: string }>({ busy: false });
  const running = useRef(false);

  /** Resolves with whether it succeeded. */
  async function run(...values: Arguments): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true });
    try {
      await action(...values);
      setState({ busy: false });
      return true;
    } catch (error) {
      setState({ busy: false, errorCode: codeOf(error) });
      return false;
    } finally {
      running.current = false;
    }
  }
  return { ...state, run };
}
