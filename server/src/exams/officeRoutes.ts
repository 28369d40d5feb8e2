import { and, eq, gte } from 'drizzle-orm';
import { z } from 'zod';
import {
  idParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
} from '@portal/contract/common';
import { questionsInputSchema, type QuestionInput } from '@portal/contract/quizzes';
import { groups } from '../academics';
import { nameKey } from '../imports';
import { newId } from '../platform/database/columns';
import type { Tx } from '../platform/database/types';
import { invalid } from '../platform/errors';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { saveQuestionSet } from '../quizzes';
import { examsLackingPhotos } from './missingPhotos';
import {
  examReport,
  examReportSchema,
  officeExamOf,
  officeExamSchema,
  selectOfficeExams,
} from './officeViews';
import { releaseResults } from './results';
import { MAX_DURATION_SEC, PAPER_EXAM, saveExam } from './schedule';
import { lockExam } from './sittings';
import { exams } from './tables';

const EXAMS_PER_PAGE = 500;

const changeSchema = z
  .strictObject({
    startsAt: instantInputSchema,
    durationSec: z.number().int().min(60).max(MAX_DURATION_SEC),
    room: z.string().trim().max(300),
    /** With questions the exam is online; null puts it on paper. */
    questions: questionsInputSchema.nullable(),
    recheckEverySec: z.number().int().min(10).max(MAX_DURATION_SEC).nullable(),
    mockUntil: instantInputSchema,
    cancelled: z.boolean(),
  })
  .partial();

const newExamSchema = changeSchema
  .omit({ cancelled: true })
  .required({ startsAt: true, durationSec: true })
  .extend({ subjectId: idSchema, isRetake: z.boolean().optional() });

const missingPhotosSchema = z.object({
  exams: z.array(
    z.object({
      id: idSchema,
      subjectName: z.string(),
      startsAt: instantSchema,
      students: z.array(z.object({ studentNo: z.string(), fullName: z.string() })),
    }),
  ),
});

const storedQuestions = async (tx: Tx, questions: QuestionInput[] | null | undefined) =>
  questions !== undefined && { questionSetId: questions && (await saveQuestionSet(tx, questions)) };

export function officeRoutes(office: Api, portal: Portal): void {
  const params = idParamsSchema;
  const response = { 200: examReportSchema };

  office.post(
    '/exams',
    { schema: { summary: 'Schedule an exam', body: newExamSchema, response } },
    (request) =>
      once(portal, request, async (tx) => {
        const { questions, ...given } = request.body;
        const exam = { ...PAPER_EXAM, ...given, ...(await storedQuestions(tx, questions)) };
        const id = newId();
        await saveExam(portal, tx, { ...exam, id });
        return examReport(portal, tx, id);
      }),
  );

  office.patch(
    '/exams/:id',
    { schema: { summary: 'Change or cancel an exam', params, body: changeSchema, response } },
    ({ params: { id }, body: { questions, ...change } }) =>
      portal.transaction(async (tx) => {
        const before = await lockExam(tx, id);
        if (change.mockUntil && !before.mockUntil) throw invalid('mockUntil: it is no mock exam.');
        const exam = { ...before, ...change, ...(await storedQuestions(tx, questions)) };
        await saveExam(portal, tx, exam, before);
        return examReport(portal, tx, id);
      }),
  );

  office.get(
    '/exams',
    {
      schema: {
        summary: `Exams by start, ${EXAMS_PER_PAGE} a page`,
        querystring: z.object({
          group: nameSchema.optional(),
          from: instantInputSchema.optional(),
          page: z.coerce.number().int().min(1).max(10_000).default(1),
        }),
        response: { 200: z.object({ exams: z.array(officeExamSchema) }) },
      },
    },
    async ({ query: { group, from, page } }) => {
      const wanted = and(
        group ? eq(groups.key, nameKey(group)) : undefined,
        from ? gte(exams.startsAt, from) : undefined,
      );
      const rows = await selectOfficeExams(portal.db, wanted)
        .orderBy(exams.startsAt, exams.id)
        .limit(EXAMS_PER_PAGE)
        .offset((page - 1) * EXAMS_PER_PAGE);
      return { exams: rows.map(officeExamOf) };
    },
  );

  office.get(
    '/exams/:id',
    { schema: { summary: 'An exam, with each student’s state and flags', params, response } },
    ({ params: { id } }) => examReport(portal, portal.db, id),
  );

  office.post(
    '/exams/:id/release',
    { schema: { summary: 'Show students their scores and the right answers', params, response } },
    ({ params: { id } }) =>
      portal.transaction(async (tx) => {
        await releaseResults(portal, tx, await lockExam(tx, id));
        return examReport(portal, tx, id);
      }),
  );

  office.get(
    '/missing-photos',
    {
      schema: {
        summary: 'Students who have an online exam within two weeks and no usable photo',
        response: { 200: missingPhotosSchema },
      },
    },
    async () => ({
      exams: (await examsLackingPhotos(portal)).map(({ exam, ...rest }) => ({ ...exam, ...rest })),
    }),
  );
}
