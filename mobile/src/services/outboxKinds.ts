import { MESSAGE_KIND, messageHandling } from './chat';
import { PROGRESS_KIND, progressHandling } from './progressOutbox';
import { SUBMISSION_KIND, submissionHandling } from './submissions';
import { ANSWER_KIND, answerHandling, SUBMIT_KIND, submitHandling } from './testOutbox';

/** The kinds of outbox item that need more than a plain request. */
export const OUTBOX_KINDS = {
  [ANSWER_KIND]: answerHandling,
  [MESSAGE_KIND]: messageHandling,
  [PROGRESS_KIND]: progressHandling,
  [SUBMISSION_KIND]: submissionHandling,
  [SUBMIT_KIND]: submitHandling,
};
