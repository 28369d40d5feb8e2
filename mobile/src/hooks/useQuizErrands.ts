import { useEffect } from 'react';
import { handleTestItems } from '@/services/testOutbox';

/** Answers left in the outbox are sent whichever screen is open. */
export function useQuizErrands(): void {
  useEffect(handleTestItems, []);
}
