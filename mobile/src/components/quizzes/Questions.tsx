import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Test } from '@portal/contract/quizzes';
import { useAction } from '@/hooks/useAction';
import { useTestAnswers } from '@/hooks/useTestAnswers';
import { queueSubmission } from '@/services/testOutbox';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { ErrorBanner } from '../ErrorBanner';
import { Screen } from '../Screen';
import type { FrameProps } from '../ScreenFrame';
import { StatusBadge } from '../StatusBadge';
import { QuestionCard } from './QuestionCard';
import { ANSWER_LOOKS, QuestionMap } from './QuestionMap';

type QuestionsProps = Readonly<{
  test: Test;
  frame: FrameProps;
  above?: ReactNode;
  /** Shown in place of the questions, which keep their place. */
  cover?: ReactNode;
}>;

/** A running attempt, one question at a time. */
export function Questions({ test, frame, above, cover }: QuestionsProps) {
  const { t } = useTranslation();
  const { questions, questionCount: total } = test;
  const answers = useTestAnswers(test);
  const open = questions.filter(({ id }) => answers.stateOf(id) === 'unanswered');
  const [index, setIndex] = useState(() => (open[0] ? questions.indexOf(open[0]) : 0));
  const [confirming, setConfirming] = useState(false);
  const submit = useAction(() => {
    setConfirming(false);
    return queueSubmission(test.id);
  });

  const question = questions[index];
  if (cover || !question) {
    return (
      <Screen {...frame}>
        {above}
        {cover}
      </Screen>
    );
  }

  const state = answers.stateOf(question.id);
  const isLast = index === total - 1;
  const footer = (
    <View className="flex-row gap-2">
      <Button
        testID="previous-question"
        variant="secondary"
        className="flex-1"
        label={t('quizzes.previous')}
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Button
        testID={isLast ? 'submit-test' : 'next-question'}
        className="flex-1"
        label={t(isLast ? 'quizzes.submit' : 'quizzes.next')}
        onPress={() => (isLast ? setConfirming(true) : setIndex(index + 1))}
      />
    </View>
  );

  return (
    <Screen {...frame} footer={footer} scrollKey={question.id}>
      {above}
      <ErrorBanner code={answers.errorCode ?? submit.errorCode} />
      <View className="flex-row flex-wrap items-center justify-between gap-2" aria-live="polite">
        <AppText size="small" tone="muted">
          {t('quizzes.questionOf', { number: index + 1, total })}
        </AppText>
        <StatusBadge
          testID="answer-state"
          label={t(`quizzes.answer.${state}`)}
          {...ANSWER_LOOKS[state]}
        />
      </View>
      <QuestionCard
        question={question}
        choice={answers.choiceOf(question.id)}
        onChoose={(optionId) => answers.choose(question, optionId)}
      />
      <QuestionMap
        questions={questions}
        current={index}
        stateOf={answers.stateOf}
        onPick={setIndex}
      />
      {answers.stalledCount > 0 && (
        <Banner
          testID="answers-waiting"
          tone="warning"
          icon="cloud-offline"
          text={t('quizzes.waiting', { count: answers.stalledCount })}
          detail={t('quizzes.waitingHint')}
        />
      )}
      <ConfirmDialog
        open={confirming}
        title={t('quizzes.confirmTitle')}
        message={`${t('quizzes.answered', { answered: total - open.length, total })}. ${t('quizzes.confirmHint')}`}
        confirmLabel={t('quizzes.submit')}
        onConfirm={submit.run}
        onCancel={() => setConfirming(false)}
      />
    </Screen>
  );
}
