import { useEffect } from 'react';
import { alarms } from '@/services/alarms';
import { setReminders, syncAlarms } from '@/services/reminders';
import type { ReminderSource } from '@/store/reminders';
import type { Reminder } from '@/utils/reminders';

/** The system's question is put only once there is something to remind of. */
async function askIfNeverAsked() {
  if ((await alarms.permission()) !== 'undetermined') return;
  await alarms.askPermission();
  await syncAlarms();
}

/** Hands one source's reminders to the scheduler. Undefined means that they are not known yet. */
export function useReminders(source: ReminderSource, reminders: Reminder[] | undefined): void {
  useEffect(() => {
    if (reminders) void setReminders(source, reminders);
  }, [source, reminders]);

  const hasAny = Boolean(reminders?.length);
  useEffect(() => {
    if (hasAny) askIfNeverAsked().catch(() => {});
  }, [hasAny]);
}
