import { and, eq, getTableColumns, gt, isNull, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { submissionSchema } from '@portal/contract/assignments';
import { idParamsSchema, idSchema } from '@portal/contract/common';
import { students } from '../academics';
import { tellStudents } from '../live';
import { notify } from '../notifications';
import type { Db, Tx } from '../platform/database/types';
import { found, invalid } from '../platform/errors';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { feedbackNotice } from './notices';
import { selectAssignment } from './setWork';
import { submissions } from './tables';

const PAGE_SIZE = 200;

const officeSubmissionSchema = submissionSchema
  .omit({ clientId: true })
  .extend({ studentNo: z.string(), fullName: z.string(), attempt: z.number().int() });

const reviewSchema = z
  .strictObject({
    score: z.number().min(0).nullable(),
    feedback: z.string().trim().max(20_000).nullable(),
  })
  .partial();

const selectSubmissions = (db: Db, where: SQL | undefined) =>
  db
    .select({
      ...getTableColumns(submissions),
      studentNo: students.studentNo,
      fullName: students.fullName,
    })
    .from(submissions)
    .innerJoin(students, eq(students.id, submissions.studentId))
    .where(where);

async function review(portal: Portal, tx: Tx, id: string, given: z.infer<typeof reviewSchema>) {
  const isIt = eq(submissions.id, id);
  const { assignmentId } = found(await selectSubmissions(tx, isIt), 'submission');
  // Reviews take turns with each other, and with a change of maxScore.
  const assignment = found(await selectAssignment(tx, assignmentId).for('update'), 'assignment');
  const before = found(await selectSubmissions(tx, isIt), 'submission');
  const after = { ...before, ...given };
  const { score, feedback, studentId } = after;
  if (score !== null && score > assignment.maxScore) {
    throw invalid(`score: must be at most ${assignment.maxScore}`);
  }
  if (score === before.score && feedback === before.feedback) return before;

  await tx.update(submissions).set({ score, feedback }).where(isIt);
  await tellStudents(portal, tx, [studentId], 'assignments');
  if (score !== null || feedback) {
    await notify(portal, tx, [{ ...feedbackNotice(assignment, after), studentIds: [studentId] }]);
  }
  return after;
}

export function gradingRoutes(office: Api, portal: Portal): void {
  office.get(
    '/assignments/:id/submissions',
    {
      schema: {
        summary: `Submissions by id, ${PAGE_SIZE} at a time; "after" takes the last id`,
        params: idParamsSchema,
        querystring: z.object({ ungraded: z.stringbool().optional(), after: idSchema.optional() }),
        response: { 200: z.object({ submissions: z.array(officeSubmissionSchema) }) },
      },
    },
    async ({ params, query: { ungraded, after = '' } }) => {
      found(await selectAssignment(portal.db, params.id), 'assignment');
      const where = and(
        eq(submissions.assignmentId, params.id),
        gt(submissions.id, after),
        ungraded ? isNull(submissions.score) : undefined,
      );
      const page = selectSubmissions(portal.db, where).orderBy(submissions.id).limit(PAGE_SIZE);
      return { submissions: await page };
    },
  );

  office.patch(
    '/submissions/:id',
    {
      schema: {
        summary: 'Give a score, feedback or both; null takes one back',
        params: idParamsSchema,
        body: reviewSchema,
        response: { 200: officeSubmissionSchema },
      },
    },
    ({ params, body }) => portal.transaction((tx) => review(portal, tx, params.id, body)),
  );
}
