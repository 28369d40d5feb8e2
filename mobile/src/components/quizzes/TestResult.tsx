import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isSameChoice, type Question, type Test } from '@portal/contract/quizzes';
import { useFormat } from '@/hooks/useFormat';
import { latestAnswers } from '@/utils/quizzes';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { SectionTitle } from '../SectionTitle';
import { TopFirst } from '../TopFirst';
import { StatusBadge } from '../StatusBadge';

function ReviewedQuestion(props: Readonly<{ question: Question; choice: readonly string[] }>) {
  const { t } = useTranslation();
  const { text, options, correct = [] } = props.question;
  const right = isSameChoice(props.choice, correct);
  const named = (ids: readonly string[]) =>
    options.flatMap((option) => (ids.includes(option.id) ? [option.text] : [])).join('; ');
  return (
    <Card testID="reviewed-question">
      <AppText strong>{text}</AppText>
      <StatusBadge
        label={t(right ? 'quizzes.right' : 'quizzes.wrong')}
        icon={right ? 'checkmark-circle' : 'close-circle'}
        tone={right ? 'good' : 'bad'}
      />
      <AppText size="small" tone="muted">
        {props.choice.length > 0
          ? t('quizzes.yourAnswer', { answer: named(props.choice) })
          : t('quizzes.answer.unanswered')}
      </AppText>
      {!right && (
        <AppText size="small">{t('quizzes.rightAnswer', { answer: named(correct) })}</AppText>
      )}
    </Card>
  );
}

export function TestResult({ test, children }: Readonly<{ test: Test; children?: ReactNode }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const answers = latestAnswers(test.answers);
  const answered = test.answers.filter(({ choice }) => choice.length > 0).length;
  const tally = t('quizzes.answered', { answered, total: test.questionCount });
  return (
    <View testID="test-result" className="gap-2.5">
      {test.state === 'voided' && (
        <EmptyState icon="ban" title={t('quizzes.voided')} hint={t('quizzes.voidedHint')} />
      )}
      {test.state === 'submitted' && (
        <EmptyState
          icon="checkmark-done"
          title={t('quizzes.submitted')}
          hint={`${tally}. ${t('quizzes.submittedHint')}`}
        />
      )}
      {test.score !== null && (
        <Card variant="brand" className="items-center py-6">
          <AppText tone="on-brand-muted">{t('quizzes.result')}</AppText>
          <AppText size="display" tone="on-brand" testID="test-score">
            {format.number(test.score)}%
          </AppText>
          <AppText size="small" tone="on-brand-muted">
            {tally}
          </AppText>
        </Card>
      )}
      {test.timedOut && <Banner tone="info" icon="timer-outline" text={t('quizzes.timedOut')} />}
      {test.lateAnswers > 0 && (
        <Banner
          testID="late-answers"
          tone="warning"
          icon="cloud-offline"
          text={t('quizzes.late', { count: test.lateAnswers })}
        />
      )}
      {children}
      {test.questions.length > 0 && <SectionTitle>{t('quizzes.review')}</SectionTitle>}
      <TopFirst count={3}>
        {test.questions.map((question) => (
          <ReviewedQuestion
            key={question.id}
            question={question}
            choice={answers.get(question.id)?.choice ?? []}
          />
        ))}
      </TopFirst>
    </View>
  );
}
