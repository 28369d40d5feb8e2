import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ExamOverview } from '@/components/exams/ExamOverview';
import { ExamSession } from '@/components/exams/ExamSession';
import { Screen } from '@/components/Screen';
import { useExams } from '@/hooks/useExams';
import { examGuard } from '@/services/examGuard';

function deviceFaultOf(demo: boolean) {
  if (examGuard.device().rooted) return 'rooted_device';
  return examGuard.blockCapture || demo ? undefined : 'browser_refused';
}

export function ExamScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const focused = useIsFocused();
  const read = useExams();
  const exam = read.data?.exams.find((each) => each.id === id);
  if (!read.data || !exam) {
    return (
      <Screen title={t('exams.title')} read={read}>
        {read.data && <ErrorBanner code="not_found" onRetry={read.refresh} />}
      </Screen>
    );
  }

  const deviceFault = deviceFaultOf(read.data.demo);
  if (!exam.testId || deviceFault || exam.state === 'cancelled') {
    return <ExamOverview exam={exam} read={read} deviceFault={deviceFault} />;
  }
  // Another screen on top, opened by a notification for example, counts as leaving.
  return focused ? <ExamSession exam={exam} testId={exam.testId} /> : null;
}
