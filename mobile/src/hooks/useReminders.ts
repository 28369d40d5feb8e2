import type { Reminder } from '@/utils/reminders';

/** Hands one source's reminders to the scheduler. Undefined means that they are not known yet. */
export function useReminders(
  _source: 'lessons' | 'deadlines',
  _reminders: Reminder[] | undefined,
) {}
