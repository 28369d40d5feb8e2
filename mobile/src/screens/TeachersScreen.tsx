import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { threadSchema } from '@portal/contract/chat';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { useAction } from '@/hooks/useAction';
import { useCachedRead } from '@/hooks/useCachedRead';
import { request } from '@/services/session';
import { teachersRead, threadsRead } from '@/store/reads/chat';

async function openThreadWith(teacherName: string) {
  const call = { method: 'POST', path: threadsRead.path, body: { teacherName } } as const;
  router.replace(`/thread/${(await request(call, threadSchema)).id}`);
}

export function TeachersScreen() {
  const { t } = useTranslation();
  const read = useCachedRead(teachersRead);
  const opening = useAction(openThreadWith);
  return (
    <ListScreen
      testID="teachers-screen"
      title={t('chat.writeToTeacher')}
      read={read}
      items={read.data?.teachers}
      keyOf={({ name }) => name}
      renderItem={({ name, subjects }) => (
        <ListRow
          testID="teacher-row"
          icon="person-circle-outline"
          title={name}
          detail={subjects.join(', ')}
          onPress={() => opening.run(name)}
        />
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('chat.noTeachers')}
          hint={t('chat.noTeachersHint')}
        />
      }
      footer={opening.errorCode && <ErrorBanner code={opening.errorCode} />}
    />
  );
}
