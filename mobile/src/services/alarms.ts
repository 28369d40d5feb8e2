import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales';
import type { AlarmPermission, Alarms } from '@/types/push';

const CHANNEL = 'reminders';
const ANDROID_12 = 31;

/** Android shows nothing, not even its request for permission, until a channel exists. */
export async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 and later report `denied` before the student has ever been asked. */
const statusOf = ({ status, canAskAgain }: Notifications.NotificationPermissionsStatus) => {
  const given = status as string as AlarmPermission;
  return given === 'denied' && canAskAgain ? 'undetermined' : given;
};

const openExactAlarmSettings = () =>
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });

export const alarms: Alarms = {
  permission: async () => statusOf(await Notifications.getPermissionsAsync()),
  async askPermission() {
    await ensureChannel();
    return statusOf(await Notifications.requestPermissionsAsync());
  },
  scheduledKeys: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async set({ key, fireAt, title, body, targetRoute }) {
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: { title, body, sound: true, data: { targetRoute } },
      trigger:
        fireAt === undefined
          ? { channelId: CHANNEL }
          : {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: fireAt,
              channelId: CHANNEL,
            },
    });
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? openExactAlarmSettings
      : undefined,
};
