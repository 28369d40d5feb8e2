import { useRef, useState } from 'react';
import { answerSchema, type Answer, type Question, type Test } from '@portal/contract/quizzes';
import { clock } from '@/services/clock';
import { ANSWER_KIND, queueAnswer } from '@/services/testOutbox';
import { codeOf } from '@/utils/failure';
import { answerAfterTap, latestAnswers } from '@/utils/quizzes';
import { useOutbox } from './useOutbox';

export type AnswerState = 'unanswered' | 'saving' | 'saved';

/** The student's answers: those that the server holds, overlaid with those still on their way. */
export function useTestAnswers(test: Test) {
  const items = useOutbox(ANSWER_KIND).filter(({ lane }) => lane === test.id);
  const waiting = items.map(({ body }) => answerSchema.parse(body));
  const [errorCode, setErrorCode] = useState<string>();
  // A read that set out before an answer was saved may arrive after it, without that answer.
  const acknowledged = useRef<Answer[]>([]);
  acknowledged.current = [...latestAnswers([...acknowledged.current, ...test.answers]).values()];
  const answers = latestAnswers([...acknowledged.current, ...waiting]);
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
export type TestAnswers = ReturnType<typeof useTestAnswers>;
