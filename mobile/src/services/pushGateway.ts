import * as Notifications from 'expo-notifications';
import type { PushGateway } from '@/types/push';
import { ensureChannel } from './alarms';
import { startBackgroundRefresh, stopBackgroundRefresh } from './backgroundTask';

const targetOf = ({ request }: Notifications.Notification) =>
  String(request.content.data?.targetRoute ?? '/notifications');

/** The local gateway: its messages are the app's own alarms and what a background refresh finds. */
export const pushGateway: PushGateway = {
  async register() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await ensureChannel();
    await startBackgroundRefresh();
  },

  onMessage(listener) {
    const onTap = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      listener({ targetRoute: targetOf(notification), opened: true });
    };
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) onTap(launchedBy);
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(onTap),
      Notifications.addNotificationReceivedListener((notification) =>
        listener({ targetRoute: targetOf(notification), opened: false }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await stopBackgroundRefresh();
  },
};
