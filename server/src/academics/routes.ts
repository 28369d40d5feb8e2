import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { studentSchema } from '@portal/contract/accounts';
import { idSchema, nameSchema } from '@portal/contract/common';
import { nameKey } from '../imports';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { selectStudents, studentByNo } from './students';
import { groups, students, subjects } from './tables';

const STUDENTS_PER_PAGE = 1000;

export const studentNoParamsSchema = z.object({ studentNo: nameSchema });
const officeStudentSchema = studentSchema.extend({ suspended: z.boolean() });
const subjectSchema = z.object({
  id: idSchema,
  name: z.string(),
  semester: z.number(),
  credits: z.number().nullable(),
  classroomHours: z.number().nullable(),
});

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
    '/subjects',
    {
      schema: {
        summary: "A group's subjects",
        querystring: z.object({ group: nameSchema }),
        response: { 200: z.object({ subjects: z.array(subjectSchema) }) },
      },
    },
    async ({ query }) => {
      const rows = await db
        .select({ subject: subjects })
        .from(subjects)
        .innerJoin(groups, eq(groups.id, subjects.groupId))
        .where(eq(groups.key, nameKey(query.group)))
        .orderBy(subjects.semester, subjects.key);
      return { subjects: rows.map(({ subject }) => subject) };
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
