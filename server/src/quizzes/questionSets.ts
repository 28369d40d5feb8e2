import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { isSameChoice, type Answer, type QuestionInput } from '@portal/contract/quizzes';
import type { Db, Tx } from '../platform/database/types';
import { found } from '../platform/errors';
import { digest } from '../platform/secrets';
import { questionSets, type KeyedQuestion } from './tables';

const MAX_CACHED_QUESTIONS = 50_000;

const optionId = (index: number) => String.fromCodePoint('a'.charCodeAt(0) + index);

function keyed({ text, kind, points, options }: QuestionInput, index: number): KeyedQuestion {
  const correct = options.flatMap((option, place) => (option.correct ? [optionId(place)] : []));
  return {
    id: String(index + 1),
    kind: kind ?? (correct.length > 1 ? 'multiple' : 'single'),
    text,
    points,
    options: options.map((option, place) => ({ id: optionId(place), text: option.text })),
    correct,
  };
}

/** Returns the set's id. The same questions are stored once, so the id must stay on the server. */
export async function saveQuestionSet(tx: Tx, given: readonly QuestionInput[]): Promise<string> {
  const questions = given.map(keyed);
  const id = digest(JSON.stringify(questions));
  await tx.insert(questionSets).values({ id, questions }).onConflictDoNothing();
  return id;
}

// A set's id is the digest of its questions, so a copy is never out of date.
const knownSets = new LRUCache<string, KeyedQuestion[]>({
  maxSize: MAX_CACHED_QUESTIONS,
  sizeCalculation: (questions) => questions.length + 1,
});

/** With their right answers: not for a student's eyes. */
export async function questionsOfSet(db: Db, id: string): Promise<KeyedQuestion[]> {
  const known = knownSets.get(id);
  if (known) return known;
  const rows = await db.select().from(questionSets).where(eq(questionSets.id, id));
  const { questions } = found(rows, 'test');
  knownSets.set(id, questions);
  return questions;
}

/** The share of points won, from 0 to 100. A question counts only when wholly right. */
export function scoreOf(questions: readonly KeyedQuestion[], given: readonly Answer[]): number {
  const choices = new Map(given.map(({ questionId, choice }) => [questionId, choice]));
  const pointsOf = (list: readonly KeyedQuestion[]) => list.reduce((sum, it) => sum + it.points, 0);
  const right = questions.filter(({ id, correct }) => isSameChoice(correct, choices.get(id) ?? []));
  return Math.round((pointsOf(right) / pointsOf(questions)) * 10_000) / 100;
}
