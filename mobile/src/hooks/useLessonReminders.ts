import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { startOfDay } from '@portal/contract/time';
import { lessonReminders } from '@/utils/timetable/lessonReminders';
import { useSetting } from './useAppState';
import { useToday } from './useNow';
import { useReminders } from './useReminders';
import { useSchedule } from './useSchedule';

export function useLessonReminders(): void {
  const { t } = useTranslation();
  const { schedule } = useSchedule();
  const lead = useSetting('lessonReminderMinutes');
  const today = useToday();
  const reminders = useMemo(
    () => schedule && lessonReminders(t, schedule, lead, startOfDay(today, schedule.utcOffset)),
    [t, schedule, lead, today],
  );
  useReminders('lessons', reminders);
}
