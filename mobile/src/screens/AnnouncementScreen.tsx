import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useFormat } from '@/hooks/useFormat';
import { announcementRead } from '@/store/reads/announcements';

export function AnnouncementScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useCachedRead(announcementRead(id, format.locale));
  const announcement = read.data;
  return (
    <Screen
      testID="announcement-screen"
      title={t('chat.announcement')}
      subtitle={announcement && format.moment(announcement.createdAt)}
      read={read}
    >
      {announcement && (
        <Card testID="announcement">
          <AppText size="heading" role="heading" aria-level={2}>
            {announcement.title}
          </AppText>
          <AppText selectable>{announcement.body}</AppText>
        </Card>
      )}
    </Screen>
  );
}
