import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { MINUTE } from '@portal/contract/time';
import { calendarFeedSchema } from '@portal/contract/timetable';
import { studentById } from '../academics';
import { found, PortalError } from '../platform/errors';
import { once } from '../platform/http/once';
import { publicUrl } from '../platform/http/publicUrl';
import type { Routes } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { randomSecret } from '../platform/secrets';
import { Tally } from '../platform/tally';
import { calendarReplies } from './calendarReplies';
import { calendarFeeds } from './tables';
import { timetableCache } from './timetableCache';

const FETCHES_PER_MINUTE = 30;

const feedPath = (token: string) => `/calendars/${token}/timetable.ics`;

export function feedRoutes({ open, student }: Routes, portal: Portal): void {
  const { db, clock } = portal;
  const response = { 200: calendarFeedSchema };
  const calendarOf = calendarReplies(clock);
  const fetches = new Tally(clock, MINUTE);
  const ownFeed = ({ studentId }: FastifyRequest) => eq(calendarFeeds.studentId, studentId);
  const address = (request: FastifyRequest, token?: string) => ({
    url: token ? publicUrl(portal, request, feedPath(token)) : null,
  });

  student.get(
    '/calendar-feed',
    { schema: { summary: "The address of the student's calendar feed, if any", response } },
    async (request) => {
      const [feed] = await db.select().from(calendarFeeds).where(ownFeed(request));
      return address(request, feed?.token);
    },
  );

  student.post(
    '/calendar-feed',
    { schema: { summary: 'Make a new feed address, which revokes the old one', response } },
    (request) =>
      once(portal, request, async (tx) => {
        const token = randomSecret();
        await tx
          .insert(calendarFeeds)
          .values({ studentId: request.studentId, token })
          .onConflictDoUpdate({ target: calendarFeeds.studentId, set: { token } });
        return address(request, token);
      }),
  );

  student.delete(
    '/calendar-feed',
    { schema: { summary: 'Revoke the feed address', response } },
    async (request) => {
      await db.delete(calendarFeeds).where(ownFeed(request));
      return address(request);
    },
  );

  open.get(
    feedPath(':token'),
    {
      schema: {
        summary: "A student's lessons as iCalendar; the address is the only key",
        params: z.object({ token: z.string().max(64) }),
        produces: ['text/calendar'],
        response: { 200: z.string() },
      },
    },
    async (request, reply) => {
      const { token } = request.params;
      const { studentId } = found(
        await db.select().from(calendarFeeds).where(eq(calendarFeeds.token, token)),
        'calendar',
      );
      fetches.spend(token, FETCHES_PER_MINUTE);
      const { suspended, locale } = await studentById(db, studentId);
      if (suspended) throw new PortalError(403, 'suspended', 'This account is suspended.');
      const sources = await timetableCache(portal).load(studentId);
      calendarOf(sources, locale).send(request, reply.header('x-robots-tag', 'noindex'));
      return reply;
    },
  );
}
