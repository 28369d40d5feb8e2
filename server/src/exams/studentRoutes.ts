import { idParamsSchema, OK, okSchema } from '@portal/contract/common';
import {
  examCheckSchema,
  examDeviceSchema,
  examEventSchema,
  examListSchema,
  examSchema,
} from '@portal/contract/exams';
import { faceFramesSchema, facePromptSchema } from '@portal/contract/faces';
import { askForFace } from '../faces';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { requireCheckDue, requireFitDevice } from './admission';
import { askedAt, takeFaceCheck } from './faceChecks';
import { noteEvent } from './presence';
import { examOfStudent, examsOfStudent } from './studentExams';

export function studentRoutes(student: Api, portal: Portal): void {
  const params = idParamsSchema;

  student.get(
    '/exams',
    { schema: { summary: 'The student’s exams, by start', response: { 200: examListSchema } } },
    async ({ studentId }) => ({
      exams: await examsOfStudent(portal, studentId),
      demo: portal.config.demo,
    }),
  );

  student.get(
    '/exams/:id',
    { schema: { summary: 'One exam', params, response: { 200: examSchema } } },
    ({ studentId, params: { id } }) => examOfStudent(portal, studentId, id),
  );

  student.post(
    '/exams/:id/prompt',
    {
      schema: {
        summary: 'The poses for the face check before the start, or for a re-check',
        params,
        body: examDeviceSchema,
        response: { 200: facePromptSchema },
      },
    },
    async ({ studentId, params: { id: examId }, body }) => {
      requireCheckDue(await examOfStudent(portal, studentId, examId), portal.clock.iso());
      await requireFitDevice(portal, { examId, studentId }, body);
      return askForFace(portal, askedAt({ examId, studentId }));
    },
  );

  student.post(
    '/exams/:id/check',
    {
      schema: {
        summary: 'Judge the frames; a pass starts or resumes the attempt. Safe to repeat',
        params,
        body: faceFramesSchema,
        response: { 200: examCheckSchema },
      },
    },
    async ({ studentId, sessionId, params: { id: examId }, body }) => ({
      ...(await takeFaceCheck(portal, { examId, studentId }, sessionId, body)),
      exam: await examOfStudent(portal, studentId, examId),
    }),
  );

  student.post(
    '/exams/:id/events',
    {
      schema: {
        summary: 'Log that the student entered or left the exam, or took a screenshot',
        params,
        body: examEventSchema,
        response: { 200: okSchema },
      },
    },
    (request) => {
      const key = { examId: request.params.id, studentId: request.studentId };
      return once(portal, request, async (tx) => {
        await noteEvent(portal, tx, key, request.sessionId, request.body);
        return OK;
      });
    },
  );
}
