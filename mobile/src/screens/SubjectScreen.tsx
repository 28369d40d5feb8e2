import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Topic } from '@portal/contract/study';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ProgressRing } from '@/components/ProgressRing';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { StatusBadge } from '@/components/StatusBadge';
import { TopFirst } from '@/components/TopFirst';
import { useCachedRead } from '@/hooks/useCachedRead';
import { subjectRead } from '@/store/reads/study';

const STATE_LOOKS = {
  done: { icon: 'checkmark-circle', tone: 'good' },
  open: { icon: 'play-circle', tone: 'accent' },
  locked: { icon: 'lock-closed', tone: 'muted' },
} as const;

function TopicRow({ id, order, title, state }: Readonly<Topic>) {
  const { t } = useTranslation();
  const locked = state === 'locked';
  return (
    <ListRow
      testID={`topic-${state}-${order}`}
      title={title}
      detail={locked ? t('study.opensAfter', { number: order - 1 }) : undefined}
      leading={
        <AppText
          size="title"
          tone={locked ? 'muted' : 'accent'}
          tabular
          className="min-w-7 text-center"
        >
          {order}
        </AppText>
      }
      onPress={locked ? undefined : () => router.push(`/topic/${id}`)}
    >
      <StatusBadge label={t(`study.state.${state}`)} {...STATE_LOOKS[state]} />
    </ListRow>
  );
}

export function SubjectScreen() {
  const { t } = useTranslation();
  const read = useCachedRead(subjectRead(useLocalSearchParams<{ id: string }>().id));
  const subject = read.data;
  return (
    <Screen
      testID="subject-screen"
      title={subject?.name ?? t('study.subject')}
      subtitle={subject && t('common.semester', { number: subject.semester })}
      read={read}
    >
      {subject?.topicCount === 0 && (
        <EmptyState
          icon="book-outline"
          title={t('study.noTopics')}
          hint={t('study.noTopicsHint')}
        />
      )}
      {subject && subject.topicCount > 0 && (
        <>
          <Card variant="brand">
            <View className="flex-row items-center gap-4">
              <ProgressRing
                onBrand
                size={84}
                percent={subject.mastery}
                label={t('study.mastery')}
              />
              <View className="flex-1">
                <AppText size="heading" tone="on-brand">
                  {t('study.mastery')}
                </AppText>
                <AppText tone="on-brand-muted">
                  {t('study.topicsDone', {
                    doneCount: subject.doneCount,
                    topicCount: subject.topicCount,
                  })}
                </AppText>
              </View>
            </View>
          </Card>
          <SectionTitle>{t('study.path')}</SectionTitle>
          <TopFirst count={7}>
            {subject.topics.map((topic) => (
              <TopicRow key={topic.id} {...topic} />
            ))}
          </TopFirst>
        </>
      )}
    </Screen>
  );
}
