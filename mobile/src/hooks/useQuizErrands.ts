import { useEffect } from 'react';
import { handleProgressItems } from '@/services/progressOutbox';
import { handleTestItems } from '@/services/testOutbox';

/** Answers and saved places left in the outbox are sent whichever screen is open. */
export function useQuizErrands(): void {
  useEffect(handleTestItems, []);
  useEffect(handleProgressItems, []);
}
