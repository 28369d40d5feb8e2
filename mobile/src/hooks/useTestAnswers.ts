import { useState } from 'react';
import { answerSchema, type Question, type Test } from '@portal/contract/quizzes';
import { clock } from '@/services/clock';
import { acknowledgedAnswers, ANSWER_KIND, queueAnswer } from '@/services/testOutbox';
import { codeOf } from '@/utils/failure';
import { answerAfterTap, latestAnswers } from '@/utils/quizzes';
import { useOutbox } from './useOutbox';

export type AnswerState = 'unanswered' | 'saving' | 'saved';

/** The student's answers: those that the server holds, overlaid with those still on their way. */
export function useTestAnswers(test: Test) {
  const items = useOutbox(ANSWER_KIND).filter(({ lane }) => lane === test.id);
  const waiting = items.map(({ body }) => answerSchema.parse(body));
  const [errorCode, setErrorCode] = useState<string>();
  const answers = latestAnswers([...test.answers, ...acknowledgedAnswers(test.id), ...waiting]);
  const choiceOf = (questionId: string) => answers.get(questionId)?.choice ?? [];

  return {
    choiceOf,
    /** How many answers wait behind one that could not be sent. */
    stalledCount: items.some((item) => item.errorCode) ? items.length : 0,
    errorCode: errorCode ?? items.find(({ state }) => state === 'refused')?.errorCode,
    stateOf(questionId: string): AnswerState {
      if (waiting.some((answer) => answer.questionId === questionId)) return 'saving';
      return choiceOf(questionId).length > 0 ? 'saved' : 'unanswered';
    },
    choose(question: Question, optionId: string) {
      const answer = answerAfterTap(question, optionId, answers.get(question.id), clock.now());
      queueAnswer(test.id, answer).then(
        () => setErrorCode(undefined),
        (error: unknown) => setErrorCode(codeOf(error)),
      );
    },
  };
}
