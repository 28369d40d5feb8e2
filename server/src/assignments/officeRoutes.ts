import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { assignmentSchema } from '@portal/contract/assignments';
import { idParamsSchema, idSchema, OK, okSchema } from '@portal/contract/common';
import { found } from '../platform/errors';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import {
  assignmentChangeSchema,
  changeAssignment,
  deleteAssignment,
  newAssignmentSchema,
  selectAssignment,
  setAssignment,
} from './setWork';
import { assignments } from './tables';

const PAGE_SIZE = 200;

const officeAssignmentSchema = assignmentSchema.omit({
  subjectName: true,
  state: true,
  score: true,
  late: true,
  submissions: true,
});
const response = { 200: officeAssignmentSchema };

export function officeRoutes(office: Api, portal: Portal): void {
  office.post(
    '/assignments',
    {
      schema: { summary: "Set work for a subject's students", body: newAssignmentSchema, response },
    },
    (request) => once(portal, request, (tx) => setAssignment(portal, tx, request.body)),
  );

  office.get(
    '/assignments',
    {
      schema: {
        summary: `A subject's assignments by id, ${PAGE_SIZE} at a time; "after" takes the last id`,
        querystring: z.object({ subjectId: idSchema, after: idSchema.optional() }),
        response: { 200: z.object({ assignments: z.array(officeAssignmentSchema) }) },
      },
    },
    async ({ query: { subjectId, after = '' } }) => ({
      assignments: await portal.db
        .select()
        .from(assignments)
        .where(and(eq(assignments.subjectId, subjectId), gt(assignments.id, after)))
        .orderBy(assignments.id)
        .limit(PAGE_SIZE),
    }),
  );

  office.get(
    '/assignments/:id',
    { schema: { summary: 'One assignment', params: idParamsSchema, response } },
    async ({ params }) => found(await selectAssignment(portal.db, params.id), 'assignment'),
  );

  office.patch(
    '/assignments/:id',
    {
      schema: {
        summary: 'Change an assignment; students are told of a new deadline',
        params: idParamsSchema,
        body: assignmentChangeSchema,
        response,
      },
    },
    ({ params, body }) => portal.transaction((tx) => changeAssignment(portal, tx, params.id, body)),
  );

  office.delete(
    '/assignments/:id',
    {
      schema: {
        summary: 'Delete an assignment that has no submissions',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    async ({ params }) => {
      await portal.transaction((tx) => deleteAssignment(portal, tx, params.id));
      return OK;
    },
  );
}
