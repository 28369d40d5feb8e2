import {
  assignmentListSchema,
  assignmentSchema,
  newSubmissionSchema,
  submissionSchema,
} from '@portal/contract/assignments';
import { IDEMPOTENCY_HEADER, idParamsSchema } from '@portal/contract/common';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { handIn } from './handIn';
import { assignmentOfStudent, assignmentsOfStudent } from './studentWork';

export function studentRoutes(student: Api, portal: Portal): void {
  student.get(
    '/assignments',
    {
      schema: {
        summary: 'Assignments: overdue first, then by nearest deadline',
        response: { 200: assignmentListSchema },
      },
    },
    async ({ studentId }) => ({ assignments: await assignmentsOfStudent(portal, studentId) }),
  );

  student.get(
    '/assignments/:id',
    {
      schema: {
        summary: 'An assignment with its brief, attachments and submission history',
        params: idParamsSchema,
        response: { 200: assignmentSchema },
      },
    },
    ({ studentId, params }) => assignmentOfStudent(portal, studentId, params.id),
  );

  student.post(
    '/assignments/:id/submissions',
    {
      schema: {
        summary: 'Hand in text, uploaded files or both',
        params: idParamsSchema,
        body: newSubmissionSchema,
        response: { 200: submissionSchema },
      },
    },
    (request) => {
      const work = {
        ...request.body,
        assignmentId: request.params.id,
        studentId: request.studentId,
        clientId: request.headers[IDEMPOTENCY_HEADER]?.toString() ?? null,
        receivedAt: portal.clock.now(),
      };
      return once(portal, request, (tx) => handIn(portal, tx, work));
    },
  );
}
