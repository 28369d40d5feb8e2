import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { z } from 'zod';
import {
  conversationSchema,
  messageSchema,
  newMessageSchema,
  threadSchema,
} from '@portal/contract/chat';
import { idParamsSchema, idSchema, nameSchema } from '@portal/contract/common';
import { studentByNo, students } from '../academics';
import { nameKey } from '../imports';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { postMessage } from './postMessage';
import { threads } from './tables';
import { ensureThread, PAGE_SUMMARY, pageQuerySchema, readConversation } from './threads';

const PAGE_SIZE = 200;

const officeThreadSchema = threadSchema.extend({
  studentNo: z.string(),
  fullName: z.string(),
  waiting: z.boolean(),
});

const accessOf = ({ params }: { params: { id: string } }) => ({
  threadId: params.id,
  studentId: null,
});

export function officeRoutes(office: Api, portal: Portal): void {
  const { db } = portal;

  office.get(
    '/chat/threads',
    {
      schema: {
        summary: `Threads by id, ${PAGE_SIZE} at a time; "after" takes the last id`,
        querystring: z
          .object({
            teacherName: nameSchema,
            studentNo: nameSchema,
            waiting: z.stringbool(),
            after: idSchema,
          })
          .partial(),
        response: { 200: z.object({ threads: z.array(officeThreadSchema) }) },
      },
    },
    async ({ query: { teacherName, studentNo, waiting, after = '' } }) => {
      const where = and(
        gt(threads.id, after),
        gt(threads.lastSeq, 0),
        teacherName ? eq(threads.teacherKey, nameKey(teacherName)) : undefined,
        studentNo ? eq(students.key, nameKey(studentNo)) : undefined,
        waiting === undefined ? undefined : eq(threads.waiting, waiting),
      );
      const student = { studentNo: students.studentNo, fullName: students.fullName };
      const page = await db
        .select({ ...getTableColumns(threads), ...student })
        .from(threads)
        .innerJoin(students, eq(students.id, threads.studentId))
        .where(where)
        .orderBy(threads.id)
        .limit(PAGE_SIZE);
      return { threads: page };
    },
  );

  office.post(
    '/chat/threads',
    {
      schema: {
        summary: 'The thread between a student and a teacher, created if it is new',
        body: z.object({ studentNo: nameSchema, teacherName: nameSchema }),
        response: { 200: threadSchema },
      },
    },
    async ({ body }) =>
      ensureThread(db, (await studentByNo(db, body.studentNo)).id, body.teacherName),
  );

  office.get(
    '/chat/threads/:id/messages',
    {
      schema: {
        summary: PAGE_SUMMARY,
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: conversationSchema },
      },
    },
    (request) => readConversation(db, accessOf(request), request.query),
  );

  office.post(
    '/chat/threads/:id/messages',
    {
      schema: {
        summary: 'Write to the student as the teacher',
        params: idParamsSchema,
        body: newMessageSchema,
        response: { 200: messageSchema },
      },
    },
    (request) =>
      once(portal, request, (tx) => postMessage(portal, tx, accessOf(request), request.body)),
  );
}
