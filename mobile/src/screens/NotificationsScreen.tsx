import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListScreen } from '@/components/ListScreen';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { RoundButton } from '@/components/RoundButton';
import { useFeed } from '@/hooks/useFeed';
import { useOlderNotifications } from '@/hooks/useOlderNotifications';
import { openTarget } from '@/services/targets';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const older = useOlderNotifications();
  const { read, items, unread, markRead, markAllRead } = useFeed(older.notifications);
  return (
    <ListScreen
      testID="notifications-screen"
      title={t('navigation.notifications')}
      subtitle={unread > 0 && t('navigation.unread', { count: unread })}
      action={
        unread > 0 && (
          <RoundButton
            icon="checkmark-done"
            testID="mark-all-read"
            label={t('notifications.markAllRead')}
            onPress={markAllRead}
          />
        )
      }
      read={read}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => {
            if (!notification.read) markRead(notification);
            openTarget(notification.targetRoute);
          }}
        />
      )}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t('notifications.empty')}
          hint={t('notifications.emptyHint')}
        />
      }
      below={
        older.hasMore ? (
          <View className="gap-2.5 pt-2.5">
            <ErrorBanner code={older.errorCode} />
            <Button
              variant="secondary"
              testID="show-older"
              label={t('notifications.older')}
              onPress={older.loadMore}
            />
          </View>
        ) : null
      }
    />
  );
}
