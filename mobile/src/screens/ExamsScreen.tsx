import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ExamFacts } from '@/components/exams/ExamFacts';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { useExams } from '@/hooks/useExams';
import { useNow } from '@/hooks/useNow';
import { inScheduleOrder } from '@/utils/exams';

export function ExamsScreen() {
  const { t } = useTranslation();
  const read = useExams();
  const now = useNow();
  return (
    <ListScreen
      title={t('exams.title')}
      testID="exams-screen"
      read={read}
      items={read.data && inScheduleOrder(read.data.exams, now)}
      keyOf={({ id }) => id}
      renderItem={(exam) => (
        <ListRow
          testID={`exam-row-${exam.id}`}
          title={exam.subjectName}
          onPress={() => router.push(`/exam/${exam.id}`)}
        >
          <ExamFacts exam={exam} now={now} />
        </ListRow>
      )}
      empty={
        <EmptyState icon="school-outline" title={t('exams.none')} hint={t('exams.noneHint')} />
      }
      below={
        <Button
          testID="open-face-practice"
          variant="secondary"
          icon="scan-outline"
          className="mt-2.5"
          label={t('exams.practice')}
          onPress={() => router.push('/face-practice')}
        />
      }
    />
  );
}
