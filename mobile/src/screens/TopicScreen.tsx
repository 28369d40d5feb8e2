import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { loadLectureText } from '@/components/study/LectureReader';
import { MaterialRow } from '@/components/study/MaterialRow';
import { TopicTestCard } from '@/components/study/TopicTestCard';
import { useCachedRead } from '@/hooks/useCachedRead';
import { topicRead } from '@/store/reads/study';

export function TopicScreen() {
  const { t } = useTranslation();
  const read = useCachedRead(topicRead(useLocalSearchParams<{ id: string }>().id));
  // A topic that has been locked again must not live on as a copy.
  const topic = read.errorCode === 'topic_locked' ? undefined : read.data;
  useEffect(loadLectureText, []);
  const goal = topic?.test ? 'study.goalTest' : 'study.goalMaterials';
  return (
    <Screen
      testID="topic-screen"
      title={topic?.title ?? t('study.topic')}
      subtitle={topic?.subjectName}
      read={{ ...read, data: topic }}
    >
      {topic?.state === 'done' && (
        <Banner
          testID="topic-done"
          tone="good"
          icon="checkmark-circle"
          text={t('study.topicDone')}
        />
      )}
      {topic?.state === 'open' && <Banner tone="info" icon="flag" text={t(goal)} />}
      {topic && topic.materials.length > 0 && <SectionTitle>{t('study.materials')}</SectionTitle>}
      {topic?.materials.map((material) => (
        <MaterialRow key={material.id} material={material} />
      ))}
      {topic?.test && (
        <>
          <SectionTitle>{t('quizzes.title')}</SectionTitle>
          <TopicTestCard topicId={topic.id} test={topic.test} />
        </>
      )}
    </Screen>
  );
}
