import type { FastifyReply, FastifyRequest } from 'fastify';
import { lessonListSchema, timetableSchema } from '@portal/contract/timetable';
import { acceptsGzip, type PreparedReply } from '../platform/http/preparedReply';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { replyCache } from './replies';
import { rangeSchema, readRange } from './schemas';
import { timetableCache, type Sources } from './timetableCache';

export function studentRoutes(student: Api, portal: Portal): void {
  const cache = timetableCache(portal);
  const replies = replyCache(portal);

  /** With everything in memory, as it nearly always is, it replies without a promise. */
  function answer(
    request: FastifyRequest,
    reply: FastifyReply,
    replyFrom: (sources: Sources) => PreparedReply | Promise<PreparedReply>,
  ): void {
    const sources = cache.peek(request.studentId);
    const made = sources ? replyFrom(sources) : cache.load(request.studentId).then(replyFrom);
    if (!(made instanceof Promise)) return made.send(request, reply);
    made.then((json) => json.send(request, reply)).catch((error: unknown) => reply.send(error));
  }

  student.get(
    '/lessons',
    {
      schema: {
        summary: 'The lessons between two instants up to 366 days apart, by start',
        querystring: rangeSchema,
        response: { 200: lessonListSchema },
      },
    },
    (request, reply) => {
      const { from, to } = readRange(request.query);
      const gzip = acceptsGzip(request);
      answer(request, reply, (sources) => replies.lessonsBetween(sources, from, to, gzip));
    },
  );

  student.get(
    '/timetable',
    {
      schema: {
        summary: 'The whole semester and its holidays, for the phone to keep',
        response: { 200: timetableSchema },
      },
    },
    (request, reply) => answer(request, reply, replies.timetable),
  );
}
