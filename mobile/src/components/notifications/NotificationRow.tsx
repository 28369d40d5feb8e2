import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '@portal/contract/notifications';
import { useFormat } from '@/hooks/useFormat';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { StatusBadge } from '../StatusBadge';

type NotificationRowProps = Readonly<{ notification: Notification; onPress: () => void }>;

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, body, createdAt, read } = notification;
  return (
    <ListRow testID="notification" title={title} detail={body} onPress={onPress}>
      <View className="min-h-6 flex-row flex-wrap items-center gap-2">
        <AppText size="caption" tone="muted">
          {format.moment(createdAt)}
        </AppText>
        {!read && <StatusBadge tone="accent" icon="notifications" label={t('notifications.new')} />}
      </View>
    </ListRow>
  );
}
