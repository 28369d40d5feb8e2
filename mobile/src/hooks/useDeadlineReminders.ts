import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { assignmentsRead } from '@/store/reads/assignments';
import { deadlineReminders } from '@/utils/deadlineReminders';
import { useSetting } from './useAppState';
import { useCachedRead } from './useCachedRead';
import { useFormat } from './useFormat';
import { useReminders } from './useReminders';

export function useDeadlineReminders(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const leadHours = useSetting('reminderLeadHours');
  const assignments = useCachedRead(assignmentsRead).data?.assignments;
  const reminders = useMemo(
    () => assignments && deadlineReminders(assignments, leadHours, t, format),
    [assignments, leadHours, t, format],
  );
  useReminders('deadlines', reminders);
}
