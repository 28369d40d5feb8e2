import type { Answer, Question } from '@portal/contract/quizzes';
import { toIso } from '@portal/contract/time';

/** The latest answer to each question, by question id. */
export function latestAnswers(answers: readonly Answer[]): Map<string, Answer> {
  const latest = new Map<string, Answer>();
  for (const answer of answers) {
    if (answer.savedAt >= (latest.get(answer.questionId)?.savedAt ?? '')) {
      latest.set(answer.questionId, answer);
    }
  }
  return latest;
}

/** The answer after a tap on an option. It is dated after the last, even if the clock stepped back. */
export function answerAfterTap(
  question: Question,
  optionId: string,
  last: Answer | undefined,
  now: number,
): Answer {
  const kept = question.kind === 'multiple' ? (last?.choice ?? []) : [];
  return {
    questionId: question.id,
    choice: kept.includes(optionId) ? kept.filter((id) => id !== optionId) : [...kept, optionId],
    savedAt: toIso(Math.max(now, last ? Date.parse(last.savedAt) + 1 : now)),
  };
}
