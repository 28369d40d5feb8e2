import { useEffect } from 'react';
import { MINUTE } from '@portal/contract/time';
import { departures } from '@/services/account';
import { clock } from '@/services/clock';
import { foreground } from '@/services/presence';
import { syncAlarms } from '@/services/reminders';
import { openTarget } from '@/services/targets';
import { refreshTopics } from '@/store';
import type { PushGateway } from '@/types/push';
import { useClockValue } from './useNow';

/** Connects the gateway while a student is signed in, and keeps the phone's alarms right. */
export function usePushMessages(gateway: PushGateway): void {
  useEffect(() => {
    gateway.register().catch(() => {});
    const stops = [
      gateway.onMessage(({ targetRoute, opened }) => {
        void refreshTopics(['notifications']);
        if (opened) openTarget(targetRoute);
      }),
      departures.subscribe(() => {
        void syncAlarms();
        gateway.unregister().catch(() => {});
      }),
      // Alarms that have fired leave places for later ones, and permission may have changed.
      foreground.subscribe((inFront) => inFront && void syncAlarms()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [gateway]);

  const clockError = useClockValue(() => Math.round(clock.toDeviceTime(0) / MINUTE));
  useEffect(() => void syncAlarms(), [clockError]);
}
