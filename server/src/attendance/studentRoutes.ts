import { z } from 'zod';
import { attendanceSchema, excuseSchema, newExcuseSchema } from '@portal/contract/attendance';
import { idParamsSchema, OK, okSchema, semesterSchema } from '@portal/contract/common';
import { once } from '../platform/http/once';
import { PreparedReply } from '../platform/http/preparedReply';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { sendExcuse, withdrawExcuse } from './excuses';
import { attendanceOf } from './overview';

export const semesterQuerySchema = z.object({
  semester: z
    .string()
    .transform((text) => (text === '' ? undefined : Number(text)))
    .pipe(semesterSchema.optional())
    .optional(),
});

export function studentRoutes(student: Api, portal: Portal): void {
  student.get(
    '/attendance',
    {
      schema: {
        summary: 'A whole semester: totals, limits, every mark and the excuses',
        querystring: semesterQuerySchema,
        response: { 200: attendanceSchema },
      },
    },
    async (request, reply) => {
      const attendance = await attendanceOf(portal, request.studentId, request.query.semester);
      // Checking hundreds of records against the schema would cost as much as finding them.
      new PreparedReply(JSON.stringify(attendance)).send(request, reply);
      return reply;
    },
  );

  student.post(
    '/excuses',
    {
      schema: {
        summary: 'Explain one absence, or every absence in a range of days',
        body: newExcuseSchema,
        response: { 200: excuseSchema },
      },
    },
    (request) =>
      once(portal, request, (tx) => sendExcuse(portal, tx, request.studentId, request.body)),
  );

  student.delete(
    '/excuses/:id',
    {
      schema: {
        summary: 'Take back an excuse that is still waiting',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    async ({ studentId, params }) => {
      await portal.transaction((tx) => withdrawExcuse(portal, tx, studentId, params.id));
      return OK;
    },
  );
}
