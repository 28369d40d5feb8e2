import { useMemo } from 'react';
import { timetableRead } from '@/store/reads/timetable';
import { agendaAt, lastTurn, type Agenda } from '@/utils/timetable/agenda';
import { scheduleOf, type Schedule } from '@/utils/timetable/schedule';
import { useCachedRead } from './useCachedRead';
import { useClockValue, useUtcOffset } from './useNow';

export function useSchedule() {
  const read = useCachedRead(timetableRead);
  const utcOffset = useUtcOffset();
  return { read, schedule: read.data && scheduleOf(read.data, utcOffset) };
}

/** Now and Next. It redraws its component when a lesson or a day turns, not on every minute. */
export function useAgenda(schedule: Schedule): Agenda {
  const turn = useClockValue((now) => lastTurn(schedule, now));
  return useMemo(() => agendaAt(schedule, turn), [schedule, turn]);
}
