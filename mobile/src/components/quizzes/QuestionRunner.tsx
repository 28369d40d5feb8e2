import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Test } from '@portal/contract/quizzes';
import { useTest } from '@/hooks/useTest';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import type { HeaderProps } from '../ScreenHeader';
import { Questions } from './Questions';
import { TestResult } from './TestResult';
import { TestTimer } from './TestTimer';

const WAIT_ICONS = {
  timeUp: 'timer-outline',
  submitting: 'cloud-upload-outline',
  paused: 'pause-circle-outline',
  notBegun: 'hourglass-outline',
} as const;

function Wait({ reason }: Readonly<{ reason: keyof typeof WAIT_ICONS }>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      testID={`test-${reason}`}
      icon={WAIT_ICONS[reason]}
      title={t(`quizzes.wait.${reason}.title`)}
      hint={t(`quizzes.wait.${reason}.hint`)}
    />
  );
}

type QuestionRunnerProps = Readonly<{
  testId: string;
  onBack?: HeaderProps['onBack'];
  /** Above the questions. */
  above?: ReactNode;
  /** In place of the questions while the timer runs on: an exam's face check, for example. */
  cover?: ReactNode;
  /** What the owner adds under the score. */
  afterResult?: (test: Test) => ReactNode;
}>;

/** The whole screen of an attempt, from its first question to its result. */
export function QuestionRunner({ testId, onBack, above, cover, afterResult }: QuestionRunnerProps) {
  const { t } = useTranslation();
  const { read, test, timeUp, begun, submitting } = useTest(testId);
  const frame = { title: test?.title ?? t('quizzes.title'), onBack, testID: 'test-screen' };
  if (test?.state !== 'inProgress') {
    return (
      <Screen {...frame} read={read}>
        {test && <TestResult test={test}>{afterResult?.(test)}</TestResult>}
      </Screen>
    );
  }

  const ending = (submitting || timeUp) && <Wait reason={submitting ? 'submitting' : 'timeUp'} />;
  const hold = test.held && <Wait reason={begun ? 'paused' : 'notBegun'} />;
  const action = begun && <TestTimer deadline={test.serverDeadline} />;
  return (
    <Questions
      key={test.id}
      test={test}
      frame={{ ...frame, action }}
      above={above}
      cover={ending || cover || hold}
    />
  );
}
