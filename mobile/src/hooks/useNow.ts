import { useCallback, useSyncExternalStore } from 'react';
import { dayOf, MINUTE, SECOND, type Day } from '@portal/contract/time';
import { clock } from '@/services/clock';
import { isInFront } from '@/services/presence';

/**
 * A value worked out from university time, looked at again on every whole `step`. The component
 * redraws only when the value changes. It sleeps in the background and catches up on return.
 */
export function useClockValue<Value extends string | number | boolean | undefined>(
  select: (now: number) => Value,
  step = MINUTE,
): Value {
  const subscribe = useCallback(
    (check: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = () => {
        clearTimeout(timer);
        check();
        if (isInFront()) timer = setTimeout(tick, step - (clock.now() % step));
      };
      tick();
      const unsubscribe = clock.subscribe(tick);
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
    [step],
  );
  return useSyncExternalStore(subscribe, () => select(Math.floor(clock.now() / step) * step));
}

/** University time, rounded down to the step. */
export const useNow = (step = MINUTE): number => useClockValue((now) => now, step);

export const useSecondsUntil = (instant: string): number =>
  useClockValue((now) => Math.max(0, Math.floor((Date.parse(instant) - now) / SECOND)), SECOND);

export const useToday = (): Day => useClockValue((now) => dayOf(now, clock.utcOffset()));

export const useUtcOffset = (): number => useSyncExternalStore(clock.subscribe, clock.utcOffset);

export const useClockTrust = () => useSyncExternalStore(clock.subscribe, clock.trust);
