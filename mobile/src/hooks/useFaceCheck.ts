import { useEffect, useRef, useState } from 'react';
import type { FaceFrames, FaceVerdict, Pose } from '@portal/contract/faces';
import { SECOND } from '@portal/contract/time';
import type { FaceJudge } from '@/services/faceCheck';
import type { TakeFrame } from '@/types/exams';
import { codeOf, Failure } from '@/utils/failure';
import { wait } from '@/utils/wait';
import { useAction } from './useAction';

/** Long enough to read the prompt and turn. */
const TIME_TO_POSE = 2.5 * SECOND;
const DEFAULT_RETRY_SEC = 3;
const MAX_RESENDS = 20;

type Stage =
  | { name: 'ready'; verdict?: FaceVerdict }
  | { name: 'posing'; pose: Pose; step: number }
  | { name: 'judging'; delayCode?: string };

/** Walks the student through the server's prompt, and sends the frames until there is a verdict. */
export function useFaceCheck(judge: FaceJudge) {
  const [stage, setStage] = useState<Stage>({ name: 'ready' });
  const onScreen = useRef(false);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  async function send(frames: FaceFrames, resends = 0): Promise<FaceVerdict> {
    try {
      return await judge.check(frames);
    } catch (error) {
      const mayPass = error instanceof Failure && error.passing;
      if (!mayPass || !onScreen.current || resends === MAX_RESENDS) throw error;
      setStage({ name: 'judging', delayCode: codeOf(error) });
      await wait(Number(error.details.retryAfterSec ?? DEFAULT_RETRY_SEC) * SECOND);
      return send(frames, resends + 1);
    }
  }

  const { run, busy, errorCode } = useAction(async (takeFrame: TakeFrame) => {
    let verdict: FaceVerdict | undefined;
    try {
      const { promptId, poses } = await judge.prompt();
      const frames: string[] = [];
      for (const pose of poses) {
        setStage({ name: 'posing', pose, step: frames.length + 1 });
        await wait(TIME_TO_POSE);
        if (!onScreen.current) return;
        frames.push(await takeFrame());
      }
      setStage({ name: 'judging' });
      verdict = await send({ promptId, frames });
    } finally {
      setStage({ name: 'ready', verdict });
    }
  });
  return { stage, start: run, busy, errorCode };
}
