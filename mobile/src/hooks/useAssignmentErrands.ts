import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { handleKind } from '@/services/outbox';
import { SUBMISSION_KIND, submissionHandling } from '@/services/submissions';
import { assignmentsRead } from '@/store/reads/assignments';
import { deadlineReminders } from '@/utils/deadlineReminders';
import { useSetting } from './useAppState';
import { useCachedRead } from './useCachedRead';
import { useFormat } from './useFormat';
import { useReminders } from './useReminders';

export function useAssignmentErrands(): void {
  useEffect(() => handleKind(SUBMISSION_KIND, submissionHandling), []);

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
