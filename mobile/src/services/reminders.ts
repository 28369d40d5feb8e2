import { studentStorage } from '@/storage/storage';
import { store } from '@/store';
import {
  readKey,
  remindersChanged,
  reminderStateSchema,
  type ReminderSource,
  type ReminderState,
} from '@/store/reminders';
import { MAX_ALARMS, planAlarms, type Reminder } from '@/utils/reminders';
import { alarms } from './alarms';
import { clock } from './clock';
import { currentSession } from './session';

const STORAGE_KEY = 'reminders';

let turn = Promise.resolve();

const allReminders = () => {
  const { lessons, deadlines } = store.getState().reminders;
  return [...lessons, ...deadlines];
};

async function matchPlan(afresh: boolean) {
  const plan = planAlarms(allReminders(), clock.now(), clock.toDeviceTime);
  const allowed = (await alarms.permission()) === 'granted';
  const scheduled = await alarms.scheduledKeys();
  const stays = (key: string) => !afresh && plan.some((alarm) => alarm.key === key);
  for (const key of scheduled) if (!stays(key)) await alarms.cancel(key);
  for (const alarm of allowed ? plan : []) {
    if (afresh || !scheduled.includes(alarm.key)) await alarms.set(alarm);
  }
}

/**
 * Makes the phone's alarms match the reminders. `afresh` sets all of them again, which a newly
 * granted exact-alarm permission needs. A failure leaves the reminders in the feed.
 */
export const syncAlarms = (afresh = false): Promise<void> =>
  (turn = turn.then(() => matchPlan(afresh)).catch(() => {}));

/** Puts the system's question, unless it has been answered for good. */
export async function askForAlarms(): Promise<void> {
  if ((await alarms.permission()) !== 'undetermined') return;
  await alarms.askPermission();
  await syncAlarms();
}

async function change(values: Partial<ReminderState>): Promise<void> {
  const studentId = currentSession()?.studentId;
  if (!studentId) return;
  store.dispatch(remindersChanged(values));
  await studentStorage(studentId).writeIfPossible(STORAGE_KEY, store.getState().reminders);
}

/** They are stored so that a background refresh of one source keeps the other's. */
export async function restoreReminders(studentId: string): Promise<void> {
  const stored = await studentStorage(studentId).read(STORAGE_KEY, reminderStateSchema);
  if (stored) store.dispatch(remindersChanged(stored));
}

export async function setReminders(source: ReminderSource, reminders: Reminder[]): Promise<void> {
  const now = clock.now();
  const soonest = reminders
    .filter(({ until }) => until > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, 2 * MAX_ALARMS);
  if (JSON.stringify(soonest) !== JSON.stringify(store.getState().reminders[source])) {
    await change({ [source]: soonest });
  }
  await syncAlarms();
}

export function markRemindersRead(keys: readonly string[]): Promise<void> {
  const read = new Set([...store.getState().reminders.read, ...keys]);
  return change({
    read: allReminders()
      .map(readKey)
      .filter((key) => read.has(key)),
  });
}
