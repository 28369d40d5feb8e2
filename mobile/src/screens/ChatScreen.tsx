import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CountBadge } from '@/components/CountBadge';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useFormat } from '@/hooks/useFormat';
import { threadsRead } from '@/store/reads/chat';

export function ChatScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useCachedRead(threadsRead);
  return (
    <ListScreen
      testID="chat-screen"
      title={t('navigation.chat')}
      read={read}
      items={read.data?.threads}
      keyOf={({ id }) => id}
      renderItem={({ id, teacherName, preview, lastMessageAt, unread }) => (
        <ListRow
          testID="thread-row"
          icon="person-circle-outline"
          title={teacherName}
          trailing={<CountBadge count={unread} />}
          onPress={() => router.push(`/thread/${id}`)}
        >
          <AppText size="small" numberOfLines={2}>
            {preview || t('chat.photo')}
          </AppText>
          <AppText size="caption" tone="muted">
            {lastMessageAt && format.moment(lastMessageAt)}
          </AppText>
        </ListRow>
      )}
      empty={
        <EmptyState icon="chatbubbles-outline" title={t('chat.empty')} hint={t('chat.emptyHint')} />
      }
      footer={
        <Button
          testID="new-thread"
          icon="create-outline"
          label={t('chat.writeToTeacher')}
          onPress={() => router.push('/teachers')}
        />
      }
    />
  );
}
