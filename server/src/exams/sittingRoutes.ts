import { z } from 'zod';
import { idParamsSchema, instantSchema, nameSchema } from '@portal/contract/common';
import { scoreSchema } from '@portal/contract/grades';
import { SECOND } from '@portal/contract/time';
import { studentByNo, studentFinder } from '../academics';
import type { Db, Tx } from '../platform/database/types';
import { conflict, found, invalid, notFound } from '../platform/errors';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { extendAttempt } from '../quizzes';
import { examReport, examReportSchema, sittingOf, sittingSchema } from './officeViews';
import { enterScore, tell, voidSitting } from './results';
import { MAX_DURATION_SEC } from './schedule';
import {
  changeSitting,
  isLogOf,
  lockExam,
  lockSitting,
  selectExam,
  standingsAt,
  writeLog,
  type LockedStanding,
} from './sittings';
import { isLocked } from './standing';
import { examLog } from './tables';

const MAX_RESULTS = 5000;

const params = idParamsSchema.extend({ studentNo: nameSchema });
type Params = z.infer<typeof params>;

const entrySchema = z.looseObject({
  at: instantSchema,
  kind: z.string(),
  /** To be read under /office. */
  frames: z.array(z.string()).optional(),
});
const response = { 200: sittingSchema.extend({ log: z.array(entrySchema) }) };

const resultsSchema = z.object({
  results: z
    .array(z.object({ studentNo: nameSchema, score: scoreSchema }))
    .min(1)
    .max(MAX_RESULTS),
});

async function findSitting(db: Db, { id: examId, studentNo }: Params) {
  const exam = found(await selectExam(db, examId), 'exam');
  const { id: studentId } = await studentByNo(db, studentNo);
  const standing = (await standingsAt(db, exam)).get(studentId);
  if (!standing) throw notFound('student at this exam');
  return { key: { examId, studentId }, standing };
}

async function sittingReport(portal: Portal, db: Db, named: Params) {
  const { key, standing } = await findSitting(db, named);
  const entries = await db.select().from(examLog).where(isLogOf(key)).orderBy(examLog.position);
  const log = entries.map(({ at, kind, details, frames }) => ({
    at,
    kind,
    ...details,
    ...(frames && { frames }),
  }));
  return { ...sittingOf(portal, standing), log };
}

async function grantTime(portal: Portal, tx: Tx, standing: LockedStanding, grantedSec: number) {
  const { exam, sitting } = standing;
  const more = (grantedSec - sitting.grantedSec) * SECOND;
  if (more === 0) return;
  const isOver = sitting.testId && !(await extendAttempt(portal, tx, sitting.testId, more));
  if (isOver || exam.releasedAt) throw conflict('test_over', 'The attempt is over.');
  await writeLog(portal, tx, sitting, 'timeGranted', { grantedSec });
  await changeSitting(portal, tx, sitting, { grantedSec });
}

export function sittingRoutes(office: Api, portal: Portal): void {
  const path = '/exams/:id/students/:studentNo';
  const act = (named: Params, action: (tx: Tx, standing: LockedStanding) => Promise<void>) =>
    portal.transaction(async (tx) => {
      const { key } = await findSitting(tx, named);
      await action(tx, await lockSitting(tx, key));
      return sittingReport(portal, tx, named);
    });

  office.get(
    path,
    { schema: { summary: 'One student’s attempt, with its log and flags', params, response } },
    (request) => sittingReport(portal, portal.db, request.params),
  );

  office.post(
    `${path}/unlock`,
    { schema: { summary: 'Give a locked student three more face checks', params, response } },
    (request) =>
      act(request.params, async (tx, { exam, sitting }) => {
        if (!isLocked(sitting)) return;
        await writeLog(portal, tx, sitting, 'unlocked');
        await changeSitting(portal, tx, sitting, { failures: 0 });
        await tell(portal, tx, 'unlocked', exam, [sitting.studentId]);
      }),
  );

  office.put(
    `${path}/time`,
    {
      schema: {
        summary: 'Set the student’s extra time, in all',
        params,
        body: z.object({ grantedSec: z.number().int().min(0).max(MAX_DURATION_SEC) }),
        response,
      },
    },
    ({ params: named, body }) =>
      act(named, (tx, standing) => grantTime(portal, tx, standing, body.grantedSec)),
  );

  office.post(
    `${path}/void`,
    {
      schema: {
        summary: 'Void the attempt and its result',
        params,
        body: z.object({ reason: nameSchema }),
        response,
      },
    },
    ({ params: named, body }) =>
      act(named, (tx, standing) => voidSitting(portal, tx, standing, body.reason)),
  );

  office.put(
    '/exams/:id/results',
    {
      schema: {
        summary: 'Enter or correct scores; all of them are stored, or none',
        params: idParamsSchema,
        body: resultsSchema,
        response: { 200: examReportSchema },
      },
    },
    ({ params: { id: examId }, body: { results } }) =>
      portal.transaction(async (tx) => {
        const unscored = new Set((await standingsAt(tx, await lockExam(tx, examId))).keys());
        const numbers = results.map(({ studentNo }) => studentNo);
        const studentOf = await studentFinder(tx, numbers);
        for (const { studentNo, score } of results) {
          const studentId = studentOf(studentNo)?.id ?? '';
          if (!unscored.delete(studentId)) {
            throw invalid(`results: ${studentNo} does not sit this exam, or is listed twice.`);
          }
          await enterScore(portal, tx, await lockSitting(tx, { examId, studentId }), score);
        }
        return examReport(portal, tx, examId);
      }),
  );
}
