import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAhead, opensAt, type Exam, type ExamList } from '@portal/contract/exams';
import { SECOND } from '@portal/contract/time';
import type { CachedRead } from '@/hooks/useCachedRead';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { examJudge } from '@/services/faceCheck';
import { stateAt } from '@/utils/exams';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { ExamFacts } from './ExamFacts';
import { ExamRules } from './ExamRules';
import { FaceCheck } from './FaceCheck';

const OBSTACLE_ERRORS = { barred: 'exam_barred', locked: 'exam_locked', noPhoto: 'no_photo' };

type ExamOverviewProps = Readonly<{
  exam: Exam;
  read: CachedRead<ExamList>;
  /** Why this device cannot sit an online exam, as an error code. */
  deviceFault: string | undefined;
}>;

/** An exam's facts and rules, and from there its face check. */
export function ExamOverview({ exam, read, deviceFault }: ExamOverviewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(SECOND);
  const [checking, setChecking] = useState(false);
  const state = stateAt(exam, now);
  const ahead = isAhead(state);
  const hindrance = exam.obstacle ? OBSTACLE_ERRORS[exam.obstacle] : exam.isOnline && deviceFault;
  const canStart = state === 'open' && !hindrance;

  if (checking && canStart) {
    return (
      <Screen
        title={t('exams.face.title')}
        subtitle={exam.subjectName}
        onBack={() => setChecking(false)}
      >
        <FaceCheck
          judge={examJudge(exam.id)}
          note={t('exams.checksLeft', { left: exam.checksLeft })}
          demo={Boolean(read.data?.demo)}
        />
      </Screen>
    );
  }

  const footer = exam.isOnline && ahead && !hindrance && (
    <Button
      testID="begin-exam"
      label={
        canStart ? t('exams.begin') : t('exams.opensAt', { when: format.moment(opensAt(exam)) })
      }
      disabled={!canStart}
      onPress={() => setChecking(true)}
    />
  );
  return (
    <Screen title={exam.subjectName} read={read} footer={footer} testID="exam-screen">
      <Card>
        <ExamFacts exam={exam} now={now} />
      </Card>
      {ahead && hindrance ? (
        <Banner
          testID="exam-obstacle"
          tone="bad"
          icon={exam.obstacle === 'locked' ? 'lock-closed' : 'alert-circle'}
          text={format.error(hindrance)}
        />
      ) : null}
      {ahead && <ExamRules exam={exam} />}
      {ahead && exam.isOnline && (
        <Button
          variant="secondary"
          icon="scan-outline"
          label={t('exams.practice')}
          onPress={() => router.push('/face-practice')}
        />
      )}
    </Screen>
  );
}
