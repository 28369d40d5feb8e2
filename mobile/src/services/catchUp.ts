import { i18n } from '@/locales';
import { store } from '@/store';
import { refreshCopy } from '@/store/api';
import { loadCopy } from '@/store/copies';
import { assignmentsRead } from '@/store/reads/assignments';
import { notificationsRead } from '@/store/reads/notifications';
import { timetableRead } from '@/store/reads/timetable';
import { deadlineReminders } from '@/utils/deadlineReminders';
import { createFormat } from '@/utils/format';
import { lessonReminders } from '@/utils/timetable/lessonReminders';
import { scheduleOf } from '@/utils/timetable/schedule';
import { alarms } from './alarms';
import { boot } from './boot';
import { clock } from './clock';
import { flushOutbox } from './outbox';
import { selectLocale } from './preferences';
import { setReminders, syncAlarms } from './reminders';
import { currentSession } from './session';

const MAX_SHOWN_AT_ONCE = 5;

async function moveLessonReminders(): Promise<void> {
  const timetable = await store.dispatch(refreshCopy(timetableRead));
  const schedule = scheduleOf(timetable, clock.utcOffset());
  const { lessonReminderMinutes } = store.getState().settings;
  await setReminders(
    'lessons',
    lessonReminders(i18n.t, schedule, lessonReminderMinutes, clock.now()),
  );
}

async function moveDeadlineReminders(): Promise<void> {
  const { reminderLeadHours } = store.getState().settings;
  const { assignments } = await store.dispatch(refreshCopy(assignmentsRead));
  const format = createFormat(i18n.t, selectLocale(store.getState()), clock.utcOffset());
  await setReminders(
    'deadlines',
    deadlineReminders(assignments, reminderLeadHours, i18n.t, format),
  );
}

async function showNews(): Promise<void> {
  const feed = notificationsRead(selectLocale(store.getState()));
  const seen = new Set(
    (await store.dispatch(loadCopy(feed)))?.data.notifications.map(({ id }) => id),
  );
  const { notifications } = await store.dispatch(refreshCopy(feed));
  if ((await alarms.permission()) !== 'granted') return;
  const news = notifications.filter(({ id, read }) => !read && !seen.has(id));
  for (const notice of news.slice(0, MAX_SHOWN_AT_ONCE)) {
    await alarms.set({ ...notice, key: `notice ${notice.id}` });
  }
}

/** What a closed app does when the system wakes it: send, follow changes, and show what is new. */
export async function catchUp(): Promise<void> {
  await boot();
  // Beside the rest, since a large upload can take all the time that the system gives.
  const sending = flushOutbox();
  try {
    if (!currentSession()) return;
    await moveLessonReminders();
    await showNews();
    // Work that has just been handed in needs no reminder.
    await sending;
    await moveDeadlineReminders();
  } finally {
    await sending;
    // Offline, fired alarms still leave places to fill. After a session's end, none may stay.
    await syncAlarms();
  }
}
