import { z } from 'zod';

/** The kinds of data that the server can tell an open app to read again. */
export const TOPICS = [
  'profile',
  'timetable',
  'attendance',
  'notifications',
  'study',
  'tests',
  'grades',
  'assignments',
  'chat',
  'exams',
  'invoices',
  'retakes',
] as const;
export type Topic = (typeof TOPICS)[number];

export const liveEventSchema = z.object({
  type: z.literal('changed'),
  topics: z.array(z.enum(TOPICS)),
});
export type LiveEvent = z.infer<typeof liveEventSchema>;

/** Browsers cannot set headers on a socket, so it offers the subprotocols [this, access token]. */
export const SOCKET_PROTOCOL = 'bearer';

/** The server sends `{type: 'heartbeat'}` this often, so that a dead link is noticed. */
export const HEARTBEAT_MS = 25_000;
