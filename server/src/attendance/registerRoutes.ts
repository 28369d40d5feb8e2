import { z } from 'zod';
import { attendanceSchema, MARK_STATUSES, reasonCategorySchema } from '@portal/contract/attendance';
import { idParamsSchema, idSchema, instantSchema } from '@portal/contract/common';
import { studentByNo, studentNoParamsSchema } from '../academics';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { attendanceOf } from './overview';
import { markRegister, registerOf, registerUpdateSchema } from './register';
import { semesterQuerySchema } from './studentRoutes';
import { SOURCES } from './tables';

const markSchema = z
  .object({
    status: z.enum(MARK_STATUSES),
    excused: z.boolean().optional(),
    reasonCategory: reasonCategorySchema.optional(),
    reason: z.string().optional(),
    minutesLate: z.number().optional(),
    hours: z.number().optional(),
  })
  .nullable();

const registerSchema = z.object({
  lessonId: idSchema,
  subjectName: z.string(),
  start: instantSchema,
  students: z.array(z.object({ studentNo: z.string(), fullName: z.string(), mark: markSchema })),
  changes: z.array(
    z.object({
      at: instantSchema,
      source: z.enum(SOURCES),
      markedBy: z.string().nullable(),
      studentNo: z.string(),
      before: markSchema,
      after: markSchema,
    }),
  ),
});

export function registerRoutes(office: Api, portal: Portal): void {
  office.get(
    '/lessons/:id/attendance',
    {
      schema: {
        summary: "A lesson's register, with the record of its changes",
        params: idParamsSchema,
        response: { 200: registerSchema },
      },
    },
    ({ params }) => registerOf(portal.db, params.id),
  );

  office.put(
    '/lessons/:id/attendance',
    {
      schema: {
        summary: "Mark or correct a lesson's register; what is not given stays",
        params: idParamsSchema,
        body: registerUpdateSchema,
        response: {
          200: z.object({ created: z.number(), updated: z.number(), unchanged: z.number() }),
        },
      },
    },
    ({ params, body }) => portal.transaction((tx) => markRegister(portal, tx, params.id, body)),
  );

  office.get(
    '/students/:studentNo/attendance',
    {
      schema: {
        summary: "A student's semester, as the student sees it",
        params: studentNoParamsSchema,
        querystring: semesterQuerySchema,
        response: { 200: attendanceSchema },
      },
    },
    async ({ params, query }) =>
      attendanceOf(portal, (await studentByNo(portal.db, params.studentNo)).id, query.semester),
  );
}
