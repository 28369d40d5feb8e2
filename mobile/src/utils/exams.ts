import { isAhead, stateByClock, type Exam, type ExamState } from '@portal/contract/exams';

/** The copy's state, brought up to date where only the clock decides it. */
export const stateAt = (exam: Exam, now: number): ExamState =>
  !exam.testId && isAhead(exam.state) ? stateByClock(exam, now) : exam.state;

/** Those ahead, soonest first, then the rest, latest first. */
export function inScheduleOrder(exams: readonly Exam[], now: number): Exam[] {
  const ahead = exams.filter((exam) => isAhead(stateAt(exam, now)));
  return [...ahead, ...exams.filter((exam) => !ahead.includes(exam)).reverse()];
}
