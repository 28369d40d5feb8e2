import { eq, sql } from 'drizzle-orm';
import { HOUR, MINUTE, SECOND } from '@portal/contract/time';
import { subjects } from '../academics';
import { offerImport } from '../imports';
import { tellStudents } from '../live';
import { perDb } from '../platform/database/queries';
import { found } from '../platform/errors';
import type { Feature } from '../platform/http/types';
import { attemptGraded, ownAttempts } from '../quizzes';
import { retakeLapsed } from '../retakes';
import { examsImport } from './examsImport';
import { ATTEMPT_OWNER } from './faceChecks';
import { forgetOldFrames, frameDaysOf } from './frames';
import { warnOfMissingPhotos } from './missingPhotos';
import { officeRoutes } from './officeRoutes';
import { noteOutage } from './outages';
import { watchOtherSignIns } from './presence';
import { runRechecks } from './rechecks';
import { seatLatePayers, unseatRetaker } from './retakePayments';
import { sittingRoutes } from './sittingRoutes';
import { showsScores } from './standing';
import { studentRoutes } from './studentRoutes';
import { exams } from './tables';

const titledExamOf = perDb((db) =>
  db
    .select({ exam: exams, title: subjects.name })
    .from(exams)
    .innerJoin(subjects, eq(subjects.id, exams.subjectId))
    .where(eq(exams.id, sql.placeholder('id')))
    .prepare('titled_exam'),
);

export const examsFeature: Feature = ({ student, office }, portal) => {
  // Read now, so that a bad setting stops the start.
  frameDaysOf(portal);
  studentRoutes(student, portal);
  watchOtherSignIns(student, portal);
  officeRoutes(office, portal);
  sittingRoutes(office, portal);
  offerImport(portal, examsImport);

  ownAttempts(portal, ATTEMPT_OWNER, async (db, { ownerId }) => {
    const { exam, title } = found(await titledExamOf(db).execute({ id: ownerId }), 'exam');
    return { title, showScore: showsScores(exam), showAnswers: exam.releasedAt !== null };
  });
  portal.events.on(attemptGraded, async (tx, { ownerKind, studentId }) => {
    if (ownerKind === ATTEMPT_OWNER) await tellStudents(portal, tx, [studentId], 'exams');
  });
  portal.events.on(retakeLapsed, (tx, retake) => unseatRetaker(portal, tx, retake));

  // A server that has just started was away until now.
  noteOutage(portal);
  portal.jobs.every(2 * SECOND, 'run exam re-checks', () =>
    runRechecks(portal).catch((error: unknown) => {
      noteOutage(portal);
      throw error;
    }),
  );
  portal.jobs.every(MINUTE, 'seat late payers', () => seatLatePayers(portal));
  portal.jobs.every(HOUR, 'warn of missing photos', () => warnOfMissingPhotos(portal));
  portal.jobs.every(HOUR, 'forget old frames', () => forgetOldFrames(portal));
};
