import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, OK, okSchema } from '@portal/contract/common';
import { studentByNo, studentNoParamsSchema, students, subjectById } from '../academics';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { attempts } from '../quizzes';
import {
  addTopic,
  changeTopic,
  removeTopic,
  topicById,
  topicsOfSubject,
  wholeTopic,
} from './editTopics';
import {
  aboutRecord,
  newTopicSchema,
  officeAttemptSchema,
  officeTopicSchema,
  officeTopicSummarySchema,
  topicChangeSchema,
} from './schemas';
import { resetTopicTest } from './topicTests';

const ATTEMPTS_PER_PAGE = 1000;

export function topicRoutes(office: Api, portal: Portal): void {
  const { db } = portal;
  const listSchema = z.object({ topics: z.array(officeTopicSummarySchema) });

  office.get(
    '/subjects/:id/topics',
    { schema: aboutRecord("A subject's topics, in order", listSchema) },
    async ({ params }) => ({
      topics: await topicsOfSubject(db, (await subjectById(db, params.id)).id),
    }),
  );

  office.post(
    '/subjects/:id/topics',
    {
      schema: {
        ...aboutRecord('Add a topic with its materials and test', officeTopicSchema),
        body: newTopicSchema,
      },
    },
    (request) =>
      once(portal, request, (tx) => addTopic(portal, tx, request.params.id, request.body)),
  );

  office.get(
    '/topics/:id',
    { schema: aboutRecord('A whole topic, right answers included', officeTopicSchema) },
    ({ params }) => wholeTopic(db, params.id),
  );

  office.patch(
    '/topics/:id',
    {
      schema: {
        ...aboutRecord("Replace a topic's title, place, materials or test", officeTopicSchema),
        body: topicChangeSchema,
      },
    },
    ({ params, body }) => portal.transaction((tx) => changeTopic(portal, tx, params.id, body)),
  );

  office.delete(
    '/topics/:id',
    { schema: aboutRecord("Remove a topic, and the students' progress in it", okSchema) },
    ({ params }) => portal.transaction((tx) => removeTopic(portal, tx, params.id)).then(() => OK),
  );
}

export function attemptRoutes(office: Api, portal: Portal): void {
  office.get(
    '/topics/:id/attempts',
    {
      schema: {
        ...aboutRecord(
          `Attempts at a topic's test, ${ATTEMPTS_PER_PAGE} at a time; "after" takes the last id`,
          z.object({ attempts: z.array(officeAttemptSchema) }),
        ),
        querystring: z.object({ after: idSchema.default('') }),
      },
    },
    async ({ params, query }) => {
      const topic = await topicById(portal.db, params.id);
      const { id, state, startsAt, score } = attempts;
      return {
        attempts: await portal.db
          .select({ id, studentNo: students.studentNo, state, startsAt, score })
          .from(attempts)
          .innerJoin(students, eq(students.id, attempts.studentId))
          .where(and(eq(attempts.ownerId, topic.id), gt(id, query.after)))
          .orderBy(id)
          .limit(ATTEMPTS_PER_PAGE),
      };
    },
  );

  office.post(
    '/topics/:id/reset',
    {
      schema: {
        ...aboutRecord("Void a student's attempts, so that they can start again", okSchema),
        body: studentNoParamsSchema,
      },
    },
    (request) =>
      once(portal, request, async (tx) => {
        const student = await studentByNo(tx, request.body.studentNo);
        await resetTopicTest(portal, tx, student.id, (await topicById(tx, request.params.id)).id);
        return OK;
      }),
  );
}
