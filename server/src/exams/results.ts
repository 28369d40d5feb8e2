import { eq } from 'drizzle-orm';
import { isAhead } from '@portal/contract/exams';
import { subjectById } from '../academics';
import { gradesOfStudent, setGrades } from '../grades';
import { tellStudents } from '../live';
import { notify } from '../notifications';
import type { Tx } from '../platform/database/types';
import { conflict } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { gradeIfOverdue, voidAttempt } from '../quizzes';
import { noticeOf, type News } from './notices';
import { changeSitting, standingsAt, writeLog, type LockedStanding } from './sittings';
import { scoreOf, stateOf } from './standing';
import { exams, type Sitting, type StoredExam } from './tables';

export async function tell(portal: Portal, tx: Tx, news: News, exam: StoredExam, ids: string[]) {
  const { name } = await subjectById(tx, exam.subjectId);
  await notify(portal, tx, [noticeOf(portal, news, exam, name, ids)]);
  await tellStudents(portal, tx, ids, 'exams', 'tests');
}

async function replaceGrade(portal: Portal, tx: Tx, standing: LockedStanding) {
  const { subjectId } = standing.exam;
  const { sitting } = standing;
  const { studentId } = sitting;
  const score = scoreOf(standing) ?? sitting.gradeBefore;
  if (score === null) return;
  if (sitting.gradeBefore === null) {
    const grade = (await gradesOfStudent(tx, studentId)).find((it) => it.subjectId === subjectId);
    await changeSitting(portal, tx, sitting, { gradeBefore: grade?.score ?? null });
  }
  await setGrades(portal, tx, [{ studentId, subjectId, score }]);
}

/** Only a retake's result is the subject's grade; another exam is one part of it. */
async function publish(portal: Portal, tx: Tx, exam: StoredExam, scored: LockedStanding[]) {
  if (exam.isRetake) for (const standing of scored) await replaceGrade(portal, tx, standing);
  const ids = scored.map(({ sitting }) => sitting.studentId);
  await tell(portal, tx, 'result', exam, ids);
}

export async function enterScore(portal: Portal, tx: Tx, standing: LockedStanding, score: number) {
  const { exam, sitting, attempt } = standing;
  if (exam.cancelled || sitting.voided || exam.startsAt > portal.clock.iso()) {
    throw conflict('no_sitting', 'The exam is cancelled or still ahead, or the attempt is void.');
  }
  if (attempt && stateOf(standing, portal.clock.now()) === 'inProgress') {
    throw conflict('exam_running', 'A student is still sitting it.');
  }
  if (sitting.score === score) return;
  await writeLog(portal, tx, sitting, 'scoreEntered', { score });
  await changeSitting(portal, tx, sitting, { score });
  if (exam.releasedAt) await publish(portal, tx, exam, [standing]);
}

export async function voidSitting(
  portal: Portal,
  tx: Tx,
  standing: LockedStanding,
  reason: string,
) {
  const { exam, sitting } = standing;
  if (sitting.voided) return;
  await writeLog(portal, tx, sitting, 'voided', { reason, score: scoreOf(standing) });
  await changeSitting(portal, tx, sitting, { voided: true, recheckAt: null, pausedUntil: null });
  if (sitting.testId) await voidAttempt(portal, tx, sitting.testId);
  if (exam.isRetake) await replaceGrade(portal, tx, standing);
  await tell(portal, tx, 'voided', exam, [sitting.studentId]);
}

/** Shows scores and right answers, and so waits until nobody can still sit the exam. */
export async function releaseResults(portal: Portal, tx: Tx, exam: StoredExam): Promise<void> {
  if (exam.releasedAt) return;
  if (exam.cancelled) throw conflict('exam_cancelled', 'The exam is cancelled.');
  const now = portal.clock.now();
  const everyone = await standingsAt(tx, exam);
  for (const standing of everyone.values()) {
    if (isAhead(stateOf(standing, now))) {
      throw conflict('exam_running', 'Some of its students can still sit it.');
    }
    if (standing.attempt?.state !== 'inProgress') continue;
    standing.attempt = await gradeIfOverdue(portal, tx, (standing.sitting as Sitting).testId ?? '');
  }
  await tx.update(exams).set({ releasedAt: portal.clock.iso() }).where(eq(exams.id, exam.id));
  const scored = [...everyone.values()].filter((standing) => scoreOf(standing) !== null);
  await publish(portal, tx, exam, scored as LockedStanding[]);
  await tellStudents(portal, tx, [...everyone.keys()], 'exams');
}
