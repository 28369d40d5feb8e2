import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { idParamsSchema, idSchema } from '@portal/contract/common';
import { toSoum, toTiyin } from '@portal/contract/money';
import { retakeSchema, retakeStateSchema } from '@portal/contract/retakes';
import { tellStudents } from '../live';
import { found } from '../platform/errors';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { retakeById, selectRetakes } from './applications';
import { decide, decisionSchema, DEFAULT_DAYS_TO_PAY, feeUzsSchema } from './decisions';
import { retakeFee, retakes } from './tables';

const PAGE_SIZE = 500;
const officeRetakeSchema = retakeSchema.extend({ studentNo: z.string() });
const feeSchema = z.object({
  amountUzs: feeUzsSchema,
  daysToPay: z.number().int().min(1).max(365).default(DEFAULT_DAYS_TO_PAY),
});

export function officeRoutes(office: Api, portal: Portal): void {
  const { db } = portal;

  office.get(
    '/retakes',
    {
      schema: {
        summary: `Retake applications by id, ${PAGE_SIZE} at a time; "after" takes the last id`,
        querystring: z
          .object({ state: retakeStateSchema, subjectId: idSchema, after: idSchema })
          .partial(),
        response: { 200: z.object({ retakes: z.array(officeRetakeSchema) }) },
      },
    },
    async ({ query: { state, subjectId, after } }) => {
      const where = and(
        state && eq(retakes.state, state),
        subjectId ? eq(retakes.subjectId, subjectId) : undefined,
        after ? gt(retakes.id, after) : undefined,
      );
      return { retakes: await selectRetakes(db, where).orderBy(retakes.id).limit(PAGE_SIZE) };
    },
  );

  office.post(
    '/retakes/:id/decision',
    {
      schema: {
        summary: 'Approve an application, which raises its invoice, or reject it',
        params: idParamsSchema,
        body: decisionSchema,
        response: { 200: officeRetakeSchema },
      },
    },
    ({ params, body }) =>
      portal.transaction(async (tx) => {
        await decide(portal, tx, params.id, body);
        return retakeById(tx, params.id);
      }),
  );

  office.get(
    '/retake-fee',
    { schema: { summary: 'The fee for one retake', response: { 200: feeSchema } } },
    async () => {
      const { amountTiyin, daysToPay } = found(await db.select().from(retakeFee), 'fee');
      return { amountUzs: toSoum(amountTiyin), daysToPay };
    },
  );

  office.put(
    '/retake-fee',
    {
      schema: {
        summary: 'Set the fee for retakes approved from now on',
        body: feeSchema,
        response: { 200: feeSchema },
      },
    },
    ({ body }) =>
      portal.transaction(async (tx) => {
        const fee = { amountTiyin: toTiyin(body.amountUzs), daysToPay: body.daysToPay };
        await tx
          .insert(retakeFee)
          .values(fee)
          .onConflictDoUpdate({ target: retakeFee.single, set: fee });
        await tellStudents(portal, tx, 'all', 'retakes');
        return body;
      }),
  );
}
