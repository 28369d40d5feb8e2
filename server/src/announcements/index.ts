import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { announcementSchema } from '@portal/contract/announcements';
import { idParamsSchema, idSchema, localeSchema } from '@portal/contract/common';
import { studentById } from '../academics';
import { found } from '../platform/errors';
import { once } from '../platform/http/once';
import type { Feature } from '../platform/http/types';
import { announce, newAnnouncementSchema } from './announce';
import { announcements, recipients } from './tables';

export const announcementsFeature: Feature = ({ student, office }, portal) => {
  const { db } = portal;

  office.post(
    '/announcements',
    {
      schema: {
        summary: "Put an announcement in students' feeds",
        body: newAnnouncementSchema,
        response: { 200: z.object({ id: idSchema, recipients: z.number().int() }) },
      },
    },
    (request) => once(portal, request, (tx) => announce(portal, tx, request.body)),
  );

  student.get(
    '/announcements/:id',
    {
      schema: {
        summary: "An announcement's whole text",
        params: idParamsSchema,
        querystring: z.object({ locale: localeSchema.optional() }),
        response: { 200: announcementSchema },
      },
    },
    async ({ studentId, params, query }) => {
      const rows = await db
        .select({ announcement: announcements })
        .from(announcements)
        .innerJoin(recipients, eq(recipients.announcementId, announcements.id))
        .where(and(eq(announcements.id, params.id), eq(recipients.studentId, studentId)));
      const { title, body, ...rest } = found(rows, 'announcement').announcement;
      const locale = query.locale ?? (await studentById(db, studentId)).locale;
      return { ...rest, title: title[locale], body: body[locale] };
    },
  );
};
