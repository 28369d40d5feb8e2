import type { ExamDevice } from '@portal/contract/exams';

export interface ExamGuard {
  device(): ExamDevice;
  /** Resolves once capture is blocked, with the way to allow it again. Null where it cannot be. */
  blockCapture: ((onScreenshot: () => void) => Promise<() => void>) | null;
}

/** Takes a frame from the front camera, as a base64 JPEG. */
export type TakeFrame = () => Promise<string>;
