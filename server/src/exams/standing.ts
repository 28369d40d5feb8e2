import { FAILURES_THAT_LOCK, stateByClock, type ExamState } from '@portal/contract/exams';
import { SECOND, toIso } from '@portal/contract/time';
import type { Attempt } from '../quizzes';
import type { Sitting, StoredExam } from './tables';

/** All that is stored about one student at one exam. */
export interface Standing {
  exam: StoredExam;
  sitting: Sitting | null;
  attempt: Pick<Attempt, 'state' | 'deadline' | 'score'> | null;
}

export const endOf = ({ startsAt, durationSec, mockUntil }: StoredExam): string =>
  mockUntil ?? toIso(Date.parse(startsAt) + durationSec * SECOND);

export const extraTimeOf = (sitting: Sitting | null): number =>
  sitting ? sitting.grantedSec * SECOND + sitting.delayMs : 0;

export const timingOf = ({ exam, sitting }: Pick<Standing, 'exam' | 'sitting'>) => ({
  startsAt: exam.startsAt,
  closesAt: toIso(Date.parse(endOf(exam)) + extraTimeOf(sitting)),
  isOnline: exam.questionSetId !== null,
  isMock: exam.mockUntil !== null,
});

export const isLocked = (sitting: Sitting | null): boolean =>
  sitting !== null && sitting.testId === null && sitting.failures >= FAILURES_THAT_LOCK;

export const scoreOf = ({ sitting, attempt }: Standing): number | null =>
  sitting?.voided ? null : (sitting?.score ?? attempt?.score ?? null);

export const showsScores = ({ releasedAt, mockUntil }: StoredExam): boolean =>
  releasedAt !== null || mockUntil !== null;

export function stateOf(standing: Standing, now: number): ExamState {
  const { exam, sitting, attempt } = standing;
  if (exam.cancelled) return 'cancelled';
  if (sitting?.voided) return 'voided';
  if (scoreOf(standing) !== null) return showsScores(exam) ? 'graded' : 'submitted';
  if (attempt) return now < Date.parse(attempt.deadline) ? 'inProgress' : 'submitted';
  return exam.releasedAt ? 'missed' : stateByClock(timingOf(standing), now);
}
