import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { idParamsSchema, idSchema, nameSchema } from '@portal/contract/common';
import { nameKey, takeImportTurn } from '../imports';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { mergeSubjects } from './merge';
import { subjectById } from './subjects';
import { groups, subjects } from './tables';

const subjectSchema = z.object({
  id: idSchema,
  name: z.string(),
  semester: z.number(),
  credits: z.number().nullable(),
  classroomHours: z.number().nullable(),
});

export function subjectRoutes(office: Api, portal: Portal): void {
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
      const rows = await portal.db
        .select({ subject: subjects })
        .from(subjects)
        .innerJoin(groups, eq(groups.id, subjects.groupId))
        .where(eq(groups.key, nameKey(query.group)))
        .orderBy(subjects.semester, subjects.key);
      return { subjects: rows.map(({ subject }) => subject) };
    },
  );

  office.post(
    '/subjects/:id/merge',
    {
      schema: {
        summary: 'Merge a misspelt subject into the right one of the same group',
        params: idParamsSchema,
        body: z.object({ into: idSchema }),
        response: { 200: subjectSchema },
      },
    },
    (request) =>
      once(portal, request, async (tx) => {
        await takeImportTurn(tx);
        const wrong = await subjectById(tx, request.params.id);
        await mergeSubjects(portal, tx, wrong, await subjectById(tx, request.body.into));
        return subjectById(tx, request.body.into);
      }),
  );
}
