import { useEffect } from 'react';
import { askForAlarms, setReminders } from '@/services/reminders';
import type { ReminderSource } from '@/store/reminders';
import type { Reminder } from '@/utils/reminders';

/** Hands one source's reminders to the scheduler. Undefined means that they are not known yet. */
export function useReminders(source: ReminderSource, reminders: Reminder[] | undefined): void {
  useEffect(() => {
    if (reminders) void setReminders(source, reminders);
  }, [source, reminders]);

  // The system's question is put only once there is something to remind of.
  const hasAny = Boolean(reminders?.length);
  useEffect(() => {
    if (hasAny) askForAlarms().catch(() => {});
  }, [hasAny]);
}
