import { SECOND } from '@portal/contract/time';

/** The clock's offset shifts a little with every sync, which must not reset every alarm. */
const ALARM_PRECISION = 20 * SECOND;

export interface Reminder {
  /** Stays the same for the same reminder. */
  id: string;
  /** When it fires, in university time. */
  at: number;
  /** When it stops being of use: the lesson's start, or the deadline. */
  until: number;
  title: string;
  body: string;
  targetRoute: string;
}

/** iOS keeps no more scheduled notifications than this. */
export const MAX_ALARMS = 64;

/** A notification that the phone shows by itself. */
export interface Alarm extends Pick<Reminder, 'title' | 'body' | 'targetRoute'> {
  /** Differs whenever the alarm has to be set again. */
  key: string;
  /** On the phone's own clock. */
  fireAt: number;
}

/** The soonest reminders of all sources, timed for a phone whose clock may be wrong. */
export function planAlarms(
  reminders: readonly Reminder[],
  now: number,
  toDeviceTime: (instant: number) => number,
): Alarm[] {
  return reminders
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_ALARMS)
    .map(({ id, at, title, body, targetRoute }) => {
      const fireAt = toDeviceTime(at);
      const key = JSON.stringify([id, Math.round(fireAt / ALARM_PRECISION), title, body]);
      return { key, fireAt, title, body, targetRoute };
    });
}

/** The reminders that have fired and still matter, latest first. The feed shows them. */
export const dueReminders = (reminders: readonly Reminder[], now: number): Reminder[] =>
  reminders.filter(({ at, until }) => at <= now && now < until).sort((a, b) => b.at - a.at);
