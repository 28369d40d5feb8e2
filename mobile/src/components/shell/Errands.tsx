import { useAssignmentErrands } from '@/hooks/useAssignmentErrands';
import { useChatErrands } from '@/hooks/useChatErrands';
import { useQuizErrands } from '@/hooks/useQuizErrands';
import { useServerLink } from '@/hooks/useServerLink';

/** What runs for as long as a student is signed in. It draws nothing, so it redraws nothing. */
export function Errands() {
  useAssignmentErrands();
  useChatErrands();
  useQuizErrands();
  // Last, since it starts the outbox, whose kinds the others describe.
  useServerLink();
  return null;
}
