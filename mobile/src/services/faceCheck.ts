import { examCheckSchema, type ExamEvent } from '@portal/contract/exams';
import {
  enrolledPhotoSchema,
  facePromptSchema,
  faceVerdictSchema,
  type FaceFrames,
  type FacePrompt,
  type FaceVerdict,
} from '@portal/contract/faces';
import { MINUTE, toIso } from '@portal/contract/time';
import { refreshTopics, store } from '@/store';
import { amendCopy } from '@/store/copies';
import { examsRead } from '@/store/reads/exams';
import { clock } from './clock';
import { examGuard } from './examGuard';
import { enqueue } from './outbox';
import { request } from './session';

/** The two calls of a face check. Only the server judges. */
export interface FaceJudge {
  prompt(): Promise<FacePrompt>;
  check(frames: FaceFrames): Promise<FaceVerdict>;
}

/** Frames may wait in the server's queue. */
const post = (path: string, body?: unknown) =>
  ({ method: 'POST', path, body, patienceMs: MINUTE }) as const;

export const practiceJudge: FaceJudge = {
  prompt: () => request(post('/face-practice/prompt'), facePromptSchema),
  check: (frames) => request(post('/face-practice/check', frames), faceVerdictSchema),
};

export const examJudge = (examId: string): FaceJudge => ({
  prompt: () => request(post(`/exams/${examId}/prompt`, examGuard.device()), facePromptSchema),
  async check(frames) {
    const { exam, ...verdict } = await request(
      post(`/exams/${examId}/check`, frames),
      examCheckSchema,
    );
    await store.dispatch(
      amendCopy(examsRead, (list) => ({
        ...list,
        exams: list.exams.map((each) => (each.id === examId ? exam : each)),
      })),
    );
    return verdict;
  },
});

export async function enrolDemoPhoto(frame: string): Promise<void> {
  await request(post('/demo/photo', { frame }), enrolledPhotoSchema);
  await refreshTopics(['profile', 'exams']);
}

/** Through the outbox, so that going offline first does not hide it. */
export function logExamEvent(examId: string, kind: ExamEvent['kind']): void {
  const item = { kind: 'exam event', method: 'POST', minor: true } as const;
  const body: ExamEvent = { kind, at: toIso(clock.now()) };
  // With no room on the phone, the exam still goes on.
  enqueue({ ...item, path: `/exams/${examId}/events`, body }).catch(() => {});
}
