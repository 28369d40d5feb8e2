import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { studentSchema } from '@portal/contract/accounts';
import { daySchema, idSchema, nameSchema } from '@portal/contract/common';
import { nameKey } from '../imports';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { findGroups } from './groups';
import { semestersOfGroups } from './semesters';
import { selectStudents, studentByNo } from './students';
import { groups, students } from './tables';

const STUDENTS_PER_PAGE = 1000;

export const studentNoParamsSchema = z.object({ studentNo: nameSchema });
const officeStudentSchema = studentSchema.extend({ suspended: z.boolean() });

export function directoryRoutes(office: Api, { db }: Portal): void {
  office.get(
    '/groups',
    {
      schema: {
        summary: 'Every group',
        response: {
          200: z.object({ groups: z.array(z.object({ id: idSchema, name: z.string() })) }),
        },
      },
    },
    async () => ({ groups: await db.select().from(groups).orderBy(groups.key) }),
  );

  office.get(
    '/semesters',
    {
      schema: {
        summary: "A group's semesters",
        querystring: z.object({ group: nameSchema }),
        response: {
          200: z.object({
            semesters: z.array(z.object({ number: z.number(), start: daySchema, end: daySchema })),
          }),
        },
      },
    },
    async ({ query }) => {
      const groupIds = [...(await findGroups(db, [query.group])).values()];
      return { semesters: [...(await semestersOfGroups(db, groupIds)).values()].flat() };
    },
  );

  office.get(
    '/students',
    {
      schema: {
        summary: `Students by number, ${STUDENTS_PER_PAGE} at a time; "after" takes the last number`,
        querystring: z.object({ group: nameSchema.optional(), after: nameSchema.optional() }),
        response: { 200: z.object({ students: z.array(officeStudentSchema) }) },
      },
    },
    async ({ query: { group, after } }) => {
      const where = and(
        group ? eq(groups.key, nameKey(group)) : undefined,
        after ? gt(students.key, nameKey(after)) : undefined,
      );
      return {
        students: await selectStudents(db, where).orderBy(students.key).limit(STUDENTS_PER_PAGE),
      };
    },
  );

  office.get(
    '/students/:studentNo',
    {
      schema: {
        summary: 'One student',
        params: studentNoParamsSchema,
        response: { 200: officeStudentSchema },
      },
    },
    ({ params }) => studentByNo(db, params.studentNo),
  );
}
