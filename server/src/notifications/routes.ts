import { and, desc, eq, lt, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import { localeSchema, OK, okSchema } from '@portal/contract/common';
import { markReadSchema, notificationPageSchema } from '@portal/contract/notifications';
import { studentById } from '../academics';
import { tellStudents } from '../live';
import { isAnyOf } from '../platform/database/queries';
import type { Feature } from '../platform/http/types';
import { notifications } from './tables';

const PAGE_SIZE = 30;

export const notificationsFeature: Feature = ({ student }, portal) => {
  const { db } = portal;
  const ofStudent = eq(notifications.studentId, sql.placeholder('studentId'));
  const unreadOnly = eq(notifications.read, false);
  const pageQuery = db
    .select()
    .from(notifications)
    .where(and(ofStudent, lt(notifications.id, sql.placeholder('before'))))
    .orderBy(desc(notifications.id))
    .limit(PAGE_SIZE + 1)
    .prepare('notification_page');
  const unreadQuery = db
    .select({ count: sql<number>`count(*)::int` })
    .from(notifications)
    .where(and(ofStudent, unreadOnly))
    .prepare('unread_notifications');

  student.get(
    '/notifications',
    {
      schema: {
        summary: `The feed, newest first, ${PAGE_SIZE} at a time`,
        querystring: z.object({
          before: z.coerce.number().int().optional(),
          locale: localeSchema.optional(),
        }),
        response: { 200: notificationPageSchema },
      },
    },
    async ({ studentId, query }) => {
      const locale = query.locale ?? (await studentById(db, studentId)).locale;
      const before = query.before ?? Number.MAX_SAFE_INTEGER;
      const rows = await pageQuery.execute({ studentId, before });
      const [unread] = await unreadQuery.execute({ studentId });
      const page = rows
        .slice(0, PAGE_SIZE)
        .map((row) => ({ ...row, ...row.text[locale], id: String(row.id) }));
      const next = rows.length > PAGE_SIZE ? (page.at(-1)?.id ?? null) : null;
      return { notifications: page, unread: unread?.count ?? 0, next };
    },
  );

  student.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark some notifications read, or all up to one',
        body: markReadSchema,
        response: { 200: okSchema },
      },
    },
    ({ studentId, body }) =>
      portal.transaction(async (tx) => {
        const chosen =
          'ids' in body
            ? isAnyOf(notifications.id, body.ids.map(Number))
            : lte(notifications.id, Number(body.upTo));
        await tx
          .update(notifications)
          .set({ read: true })
          .where(and(eq(notifications.studentId, studentId), unreadOnly, chosen));
        await tellStudents(portal, tx, [studentId], 'notifications');
        return OK;
      }),
  );
};
