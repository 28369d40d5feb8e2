import { useEffect } from 'react';
import { SECOND } from '@portal/contract/time';
import { flushOutbox } from '@/services/outbox';
import { SUBMIT_KIND } from '@/services/testOutbox';
import { refreshTopics } from '@/store';
import { testRead } from '@/store/reads/quizzes';
import { useCachedRead } from './useCachedRead';
import { useClockValue } from './useNow';
import { useOutbox } from './useOutbox';

const ASK_EVERY = 2 * SECOND;

/** An attempt and where it stands on the university clock. */
export function useTest(id: string) {
  const read = useCachedRead(testRead(id));
  const test = read.data;
  const running = test?.state === 'inProgress';
  const reached =
    (instant = '') =>
    (now: number) =>
      running && now >= Date.parse(instant);
  const timeUp = useClockValue(reached(test?.serverDeadline), SECOND);
  const begun = useClockValue(reached(test?.startsAt), SECOND);
  const held = Boolean(test?.held);
  const submitting = useOutbox(SUBMIT_KIND).some(({ lane }) => lane === id);

  // Only the server ends an attempt on time: it may have moved the deadline. Reading it submits it.
  const awaitsServer = timeUp || (held && begun);
  useEffect(() => {
    if (!awaitsServer) return undefined;
    const ask = () => void refreshTopics(['tests']);
    ask();
    const timer = setInterval(ask, ASK_EVERY);
    return () => clearInterval(timer);
  }, [awaitsServer]);

  useEffect(() => {
    if (!held) void flushOutbox();
  }, [held, running]);

  return { read, test, timeUp, begun, submitting };
}
