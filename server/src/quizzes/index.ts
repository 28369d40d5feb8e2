import { SECOND } from '@portal/contract/time';
import type { Feature } from '../platform/http/types';
import { gradeOverdueAttempts } from './grading';
import { testRoutes } from './routes';

// The question runner. An owner (a topic, an exam) calls `ownAttempts` once, stores the id from
// `saveQuestionSet`, calls `startAttempt` for a student who may start, and hears `attemptGraded`.
export {
  attemptById,
  attemptsOfOwners,
  extendAttempt,
  holdAttempt,
  releaseAttempt,
  startAttempt,
  voidAttempt,
} from './attempts';
export { attemptGraded, gradeIfOverdue } from './grading';
export { ownAttempts } from './owners';
export { questionsOfSet, saveQuestionSet } from './questionSets';
export { testOf } from './studentView';
export { attempts, questionSetReference, type Attempt } from './tables';

export const quizzesFeature: Feature = ({ student }, portal) => {
  testRoutes(student, portal);
  portal.jobs.every(5 * SECOND, 'grade overdue attempts', () => gradeOverdueAttempts(portal));
};
