import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { QuestionRunner } from '@/components/quizzes/QuestionRunner';
import { TestStanding } from '@/components/study/TestStanding';
import { useCachedRead } from '@/hooks/useCachedRead';
import { refreshTopics } from '@/store';
import { testRead } from '@/store/reads/quizzes';
import { topicRead } from '@/store/reads/study';

function Outcome({ topicId }: Readonly<{ topicId: string }>) {
  const { t } = useTranslation();
  const test = useCachedRead(topicRead(topicId)).data?.test;
  useEffect(() => void refreshTopics(['study']), []);
  // Until it has been read again, the topic's copy does not know that the attempt is over.
  const upToDate = test?.attempts.every(({ state }) => state !== 'inProgress');
  return (
    <>
      {test && upToDate && <TestStanding test={test} />}
      <Button
        testID="back-to-topic"
        variant="secondary"
        label={t('study.test.backToTopic')}
        onPress={() => router.dismissTo(`/topic/${topicId}`)}
      />
    </>
  );
}

export function TopicTestScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const examId = useCachedRead(testRead(id)).data?.examId;
  // An exam is drawn only by its own screen, which has the watermark and blocks capture.
  if (examId) return <Redirect href={`/exam/${examId}`} />;
  return (
    <QuestionRunner
      testId={id}
      afterResult={({ topicId }) => topicId && <Outcome topicId={topicId} />}
    />
  );
}
