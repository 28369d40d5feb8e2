import { sql } from 'drizzle-orm';
import { toSoum } from '@portal/contract/money';
import { retakeListSchema, retakeRequestSchema, retakeSchema } from '@portal/contract/retakes';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { applicationsOf, apply, showRetake, standingOf } from './applications';
import { retakeFee } from './tables';

export function studentRoutes(student: Api, portal: Portal): void {
  const listQuery = applicationsOf(portal.db, sql.placeholder('studentId')).prepare('retakes');
  const feeQuery = portal.db.select().from(retakeFee).prepare('retake_fee');

  student.get(
    '/retakes',
    {
      schema: {
        summary: "The student's applications, and the failed subjects open to apply for",
        response: { 200: retakeListSchema },
      },
    },
    async ({ studentId }) => {
      const applications = await listQuery.execute({ studentId });
      const { eligible } = await standingOf(portal, portal.db, studentId, applications);
      const [fee] = await feeQuery.execute();
      const feeUzs = fee ? toSoum(fee.amountTiyin) : null;
      return { retakes: applications.map(showRetake), eligible, feeUzs };
    },
  );

  student.post(
    '/retakes',
    {
      schema: {
        summary: 'Apply to retake a failed subject',
        body: retakeRequestSchema,
        response: { 200: retakeSchema },
      },
    },
    (request) =>
      once(portal, request, async (tx) => {
        const { studentId, body } = request;
        const wish = { studentId, subjectId: body.subjectId, note: body.note || null };
        return showRetake(await apply(portal, tx, wish));
      }),
  );
}
