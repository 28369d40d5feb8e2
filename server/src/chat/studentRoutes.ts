import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import {
  conversationSchema,
  messageSchema,
  newMessageSchema,
  teacherListSchema,
  threadListSchema,
  threadSchema,
} from '@portal/contract/chat';
import { idParamsSchema, nameSchema, OK, okSchema } from '@portal/contract/common';
import { nameKey } from '../imports';
import { notFound } from '../platform/errors';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { teachersOfStudent } from '../timetable';
import { messageLimitOf } from './messageLimit';
import { postMessage } from './postMessage';
import { threads } from './tables';
import {
  ensureThread,
  markRead,
  PAGE_SUMMARY,
  pageQuerySchema,
  readConversation,
  seqSchema,
} from './threads';

const accessOf = ({ studentId, params }: { studentId: string; params: { id: string } }) => ({
  studentId,
  threadId: params.id,
});

export function studentRoutes(student: Api, portal: Portal): void {
  const countMessage = messageLimitOf(portal);
  const threadsQuery = portal.db
    .select()
    .from(threads)
    .where(and(eq(threads.studentId, sql.placeholder('studentId')), gt(threads.lastSeq, 0)))
    .orderBy(desc(threads.lastMessageAt))
    .prepare('threads_of_student');

  student.get(
    '/chat/threads',
    {
      schema: {
        summary: 'The threads that hold a message, latest first',
        response: { 200: threadListSchema },
      },
    },
    async ({ studentId }) => ({ threads: await threadsQuery.execute({ studentId }) }),
  );

  student.get(
    '/chat/teachers',
    { schema: { summary: 'Whom the student may write to', response: { 200: teacherListSchema } } },
    async ({ studentId }) => ({ teachers: await teachersOfStudent(portal, studentId) }),
  );

  student.post(
    '/chat/threads',
    {
      schema: {
        summary: "The thread with one of the student's teachers, created if it is new",
        body: z.object({ teacherName: nameSchema }),
        response: { 200: threadSchema },
      },
    },
    async ({ studentId, body }) => {
      const teachers = await teachersOfStudent(portal, studentId);
      const teacher = teachers.find(({ name }) => nameKey(name) === nameKey(body.teacherName));
      if (!teacher) throw notFound('teacher in your timetable');
      return ensureThread(portal.db, studentId, teacher.name);
    },
  );

  student.get(
    '/chat/threads/:id/messages',
    {
      schema: {
        summary: PAGE_SUMMARY,
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: conversationSchema },
      },
    },
    (request) => readConversation(portal.db, accessOf(request), request.query),
  );

  student.post(
    '/chat/threads/:id/messages',
    {
      schema: {
        summary: 'Send a message without the socket',
        params: idParamsSchema,
        body: newMessageSchema,
        response: { 200: messageSchema },
      },
    },
    (request) => {
      countMessage(request.studentId);
      return once(portal, request, (tx) =>
        postMessage(portal, tx, accessOf(request), request.body),
      );
    },
  );

  student.post(
    '/chat/threads/:id/read',
    {
      schema: {
        summary: 'Mark a thread read up to a seq',
        params: idParamsSchema,
        body: z.object({ upTo: seqSchema }),
        response: { 200: okSchema },
      },
    },
    async (request) => {
      await portal.transaction((tx) => markRead(portal, tx, accessOf(request), request.body.upTo));
      return OK;
    },
  );
}
