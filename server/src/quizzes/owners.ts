import type { Db } from '../platform/database/types';
import { perPortal, type Portal } from '../platform/portal';
import type { Attempt } from './tables';

export interface Presentation {
  title: string;
  /** Both apply only once the attempt has been graded. */
  showScore: boolean;
  showAnswers: boolean;
}

type Presenter = (db: Db, attempt: Attempt) => Promise<Presentation>;
const presentersOf = perPortal(() => new Map<string, Presenter>());

/** Declares a kind of owner, which decides what its attempts show their student. */
export function ownAttempts(portal: Portal, kind: string, present: Presenter): void {
  presentersOf(portal).set(kind, present);
}

export function presentationOf(portal: Portal, db: Db, attempt: Attempt): Promise<Presentation> {
  const present = presentersOf(portal).get(attempt.ownerKind);
  if (!present) throw new Error(`Nothing owns attempts of the kind ${attempt.ownerKind}.`);
  return present(db, attempt);
}
