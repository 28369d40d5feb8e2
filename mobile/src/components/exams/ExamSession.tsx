import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exam } from '@portal/contract/exams';
import { useCaptureBlock, useExamWatch } from '@/hooks/useExamSession';
import { useSecondsUntil } from '@/hooks/useNow';
import { examJudge } from '@/services/faceCheck';
import { countdown } from '@/utils/countdown';
import { Banner } from '../Banner';
import { DialogOverlay } from '../ConfirmDialog';
import { ErrorBanner } from '../ErrorBanner';
import { QuestionRunner } from '../quizzes/QuestionRunner';
import { Screen } from '../Screen';
import { Spinner } from '../Spinner';
import { FaceCheck } from './FaceCheck';
import { Watermark } from './Watermark';

const WATERMARK = <Watermark />;

function PauseNotice({ until }: Readonly<{ until: string }>) {
  const { t } = useTranslation();
  return (
    <Banner
      testID="exam-paused"
      tone="warning"
      icon="pause-circle"
      text={t('exams.paused', { time: countdown(useSecondsUntil(until)) })}
      detail={t('exams.pausedHint')}
    />
  );
}

function StartNotice({ at }: Readonly<{ at: string }>) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(at);
  if (seconds === 0) return null;
  const text = t('exams.admitted', { time: countdown(seconds) });
  return <Banner tone="good" icon="checkmark-circle" text={text} />;
}

/** An attempt from the pass to its result. No question is drawn until capture is blocked. */
export function ExamSession({ exam, testId }: Readonly<{ exam: Exam; testId: string }>) {
  const { t } = useTranslation();
  const { shield, retry } = useCaptureBlock(exam.id);
  const judge = useMemo(() => examJudge(exam.id), [exam.id]);
  useExamWatch(exam.id, testId);

  if (shield !== 'up') {
    return (
      <Screen title={exam.subjectName}>
        {shield === 'failed' ? (
          <ErrorBanner code="capture_not_blocked" onRetry={retry} />
        ) : (
          <Spinner />
        )}
      </Screen>
    );
  }
  const notices = (
    <>
      <StartNotice at={exam.startsAt} />
      {exam.flagged && (
        <Banner testID="exam-flagged" tone="warning" icon="flag" text={t('exams.flagged')} />
      )}
    </>
  );
  const recheck = exam.pausedUntil && (
    <>
      <PauseNotice until={exam.pausedUntil} />
      <FaceCheck judge={judge} demo={false} />
    </>
  );
  return (
    <View testID="exam-session" className="flex-1">
      <DialogOverlay value={WATERMARK}>
        <QuestionRunner testId={testId} above={notices} cover={recheck} />
      </DialogOverlay>
      {WATERMARK}
    </View>
  );
}
