import type { ExamGuard } from '@/types/exams';

/** A browser cannot block capture, so the server admits one only in the demo. */
export const examGuard: ExamGuard = {
  device: () => ({ platform: 'web', rooted: false }),
  blockCapture: null,
};
