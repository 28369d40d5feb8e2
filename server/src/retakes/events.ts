import { defineEvent } from '../platform/events';

export interface SeatedRetake {
  id: string;
  studentId: string;
  examId: string;
}

/** An application that has an exam is no longer paid: it was refunded, or rejected after all. */
export const retakeLapsed = defineEvent<SeatedRetake>('retake lapsed');
