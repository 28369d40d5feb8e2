import { and, eq, gt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import {
  attendanceRecordSchema,
  EXCUSE_STATES,
  excuseSchema,
  MAX_REASON_LENGTH,
} from '@portal/contract/attendance';
import { idParamsSchema, nameSchema } from '@portal/contract/common';
import { selectStudents, students } from '../academics';
import { nameKey } from '../imports';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { found } from '../platform/errors';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { absencesUnder, decideExcuse } from './excuses';
import { excuses } from './tables';

const EXCUSES_PER_PAGE = 200;

const listedSchema = excuseSchema.extend({
  number: z.number(),
  studentNo: z.string(),
  fullName: z.string(),
  group: z.string(),
});
const detailSchema = listedSchema.extend({
  absences: z.array(attendanceRecordSchema.extend({ subjectName: z.string() })),
});

async function listExcuses(db: Db, where: SQL | undefined) {
  const rows = await db
    .select({ excuse: excuses })
    .from(excuses)
    .innerJoin(students, eq(students.id, excuses.studentId))
    .where(where)
    .orderBy(excuses.number)
    .limit(EXCUSES_PER_PAGE);
  const senderIds = rows.map(({ excuse }) => excuse.studentId);
  const senders = await selectStudents(db, isAnyOf(students.id, senderIds));
  return rows.map(({ excuse }) => {
    const sender = senders.filter(({ id }) => id === excuse.studentId);
    const { studentNo, fullName, group } = found(sender, 'student');
    return { ...excuse, studentNo, fullName, group };
  });
}

export function excuseRoutes(office: Api, portal: Portal): void {
  async function detailOf(id: string) {
    const excuse = found(await listExcuses(portal.db, eq(excuses.id, id)), 'excuse');
    return { ...excuse, absences: await absencesUnder(portal, portal.db, excuse.studentId, id) };
  }

  office.get(
    '/excuses',
    {
      schema: {
        summary: `Excuses, oldest first, ${EXCUSES_PER_PAGE} at a time; "after" takes the last number`,
        querystring: z.object({
          state: z.enum(EXCUSE_STATES).optional(),
          studentNo: nameSchema.optional(),
          after: z.coerce.number().int().min(0).default(0),
        }),
        response: { 200: z.object({ excuses: z.array(listedSchema) }) },
      },
    },
    async ({ query: { state, studentNo, after } }) => {
      const where = and(
        gt(excuses.number, after),
        state ? eq(excuses.state, state) : undefined,
        studentNo ? eq(students.key, nameKey(studentNo)) : undefined,
      );
      return { excuses: await listExcuses(portal.db, where) };
    },
  );

  office.get(
    '/excuses/:id',
    {
      schema: {
        summary: 'One excuse, with the absences that it covers',
        params: idParamsSchema,
        response: { 200: detailSchema },
      },
    },
    ({ params }) => detailOf(params.id),
  );

  office.put(
    '/excuses/:id/decision',
    {
      schema: {
        summary: 'Accept or reject an excuse, or change the decision',
        params: idParamsSchema,
        body: z.object({
          state: z.enum(['accepted', 'rejected']),
          comment: z.string().trim().max(MAX_REASON_LENGTH).nullish(),
        }),
        response: { 200: detailSchema },
      },
    },
    async ({ params, body }) => {
      await portal.transaction((tx) => decideExcuse(portal, tx, params.id, body));
      return detailOf(params.id);
    },
  );
}
