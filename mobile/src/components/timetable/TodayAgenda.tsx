import { memo } from 'react';
import { useAgenda } from '@/hooks/useSchedule';
import type { Schedule } from '@/utils/timetable/schedule';
import { NextCard } from './NextCard';
import { PhaseCard } from './PhaseCard';
import { Timeline } from './Timeline';

export const TodayAgenda = memo(function TodayAgenda({
  schedule,
}: Readonly<{ schedule: Schedule }>) {
  const { at, today, phase, next } = useAgenda(schedule);
  const lessons = schedule.lessonsOn(today);
  return (
    <>
      <PhaseCard phase={phase} />
      {phase.name !== 'unknown' && <NextCard next={next} today={today} />}
      {lessons.length > 0 && <Timeline lessons={lessons} at={at} />}
    </>
  );
});
