import { z } from 'zod';
import { semesterSchema } from '@portal/contract/common';
import { testSchema } from '@portal/contract/quizzes';
import {
  materialSchema,
  openMaterialSchema,
  openTopicSchema,
  progressInputSchema,
  subjectListSchema,
  subjectPathSchema,
} from '@portal/contract/study';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { ownPath, requireOpenTopic } from './access';
import { materialsOfTopic, openMaterial, saveProgress } from './materials';
import { withMastery } from './path';
import { aboutRecord } from './schemas';
import { standingIn } from './standing';
import { subjectListOf } from './subjectList';
import { startTopicTest } from './topicTests';

export function studentRoutes(student: Api, portal: Portal): void {
  student.get(
    '/subjects',
    {
      schema: {
        summary: "A semester's subjects with their mastery; the current semester by default",
        querystring: z.object({ semester: z.coerce.number().pipe(semesterSchema).optional() }),
        response: { 200: subjectListSchema },
      },
    },
    ({ studentId, query }) => subjectListOf(portal, studentId, query.semester),
  );

  student.get(
    '/subjects/:id',
    { schema: aboutRecord("A subject's learning path", subjectPathSchema) },
    async ({ studentId, params }) => {
      const { subject, path } = await ownPath(portal, studentId, params.id);
      const done = path.filter(({ state }) => state === 'done');
      return { ...withMastery(subject, path.length, done.length), topics: path };
    },
  );

  student.get(
    '/topics/:id',
    {
      schema: aboutRecord("A topic's materials and test; 403 while it is locked", openTopicSchema),
    },
    async ({ studentId, params: { id } }) => ({
      ...(await requireOpenTopic(portal, studentId, id)),
      materials: await materialsOfTopic(portal, studentId, id),
      test: await standingIn(portal.db, studentId, id),
    }),
  );

  student.post(
    '/topics/:id/attempts',
    {
      schema: aboutRecord("Start the topic's test, or return to the attempt under way", testSchema),
    },
    async (request) => {
      const { studentId, params } = request;
      await requireOpenTopic(portal, studentId, params.id);
      return once(portal, request, (tx) => startTopicTest(portal, tx, studentId, params.id));
    },
  );

  student.get(
    '/materials/:id',
    {
      schema: aboutRecord(
        "A material, with a lecture's text and the saved place",
        openMaterialSchema,
      ),
    },
    ({ studentId, params }) => openMaterial(portal, studentId, params.id),
  );

  student.put(
    '/materials/:id/progress',
    {
      schema: {
        ...aboutRecord('Save the place reached', materialSchema),
        body: progressInputSchema,
      },
    },
    ({ studentId, params, body }) => saveProgress(portal, studentId, params.id, body),
  );
}
