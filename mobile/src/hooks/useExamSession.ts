import { useCallback, useEffect, useState } from 'react';
import type { Test } from '@portal/contract/quizzes';
import { SECOND } from '@portal/contract/time';
import { examGuard } from '@/services/examGuard';
import { logExamEvent } from '@/services/faceCheck';
import { foreground } from '@/services/presence';
import type { Copy } from '@/storage/copies';
import { refreshTopics, store } from '@/store';
import { testRead } from '@/store/reads/quizzes';
import { useCachedRead } from './useCachedRead';

/** The socket announces a re-check at once. This is for networks that block it. */
const ASK_EVERY = 30 * SECOND;

type Shield = 'pending' | 'up' | 'failed';

/** Blocks screen capture for as long as the caller is on screen. */
export function useCaptureBlock(examId: string) {
  const [shield, setShield] = useState<Shield>(examGuard.blockCapture ? 'pending' : 'up');
  const [tries, setTries] = useState(0);
  useEffect(() => {
    const blocking = examGuard.blockCapture?.(() => logExamEvent(examId, 'screenshot'));
    blocking?.then(
      () => setShield('up'),
      () => setShield('failed'),
    );
    return () =>
      void blocking?.then(
        (allow) => allow(),
        () => {},
      );
  }, [examId, tries]);
  return { shield, retry: useCallback(() => setTries((count) => count + 1), []) };
}

/** While an attempt runs: logs coming and going, and keeps the exam's pauses up to date. */
export function useExamWatch(examId: string, testId: string): void {
  const test = useCachedRead(testRead(testId)).data;
  const running = test?.state === 'inProgress';
  const held = test?.held;
  useEffect(() => void refreshTopics(['exams']), [running, held]);

  useEffect(() => {
    if (!running) return undefined;
    logExamEvent(examId, 'entered');
    const timer = setInterval(() => void refreshTopics(['tests']), ASK_EVERY);
    const stop = foreground.subscribe((back) => logExamEvent(examId, back ? 'returned' : 'left'));
    return () => {
      clearInterval(timer);
      stop();
      const copy = store.getState().copies[testRead(testId).path] as Copy<Test> | null | undefined;
      // The screen closed with the attempt still running.
      if (copy?.data.state === 'inProgress') logExamEvent(examId, 'left');
    };
  }, [examId, testId, running]);
}
