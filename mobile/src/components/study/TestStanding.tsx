import { useTranslation } from 'react-i18next';
import type { TopicTest } from '@portal/contract/study';
import { Banner } from '../Banner';

/** Passed, or how many attempts remain. */
export function TestStanding({ test }: Readonly<{ test: TopicTest }>) {
  const { t } = useTranslation();
  const testID = 'test-standing';
  if (test.passed) {
    return (
      <Banner testID={testID} tone="good" icon="checkmark-circle" text={t('study.test.passed')} />
    );
  }
  const failed = test.attempts.some(({ state }) => state === 'graded');
  const remaining =
    test.attemptsLeft > 0
      ? t('study.test.attemptsLeft', { count: test.attemptsLeft })
      : t('study.errors.no_attempts_left');
  return failed ? (
    <Banner
      testID={testID}
      tone="warning"
      icon="close-circle"
      text={t('study.test.notPassed')}
      detail={remaining}
    />
  ) : (
    <Banner testID={testID} tone="info" icon="repeat" text={remaining} />
  );
}
