import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Portal } from '../portal';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in student and their session. Empty outside the student routes. */
    studentId: string;
    sessionId: string;
  }
}

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Routes {
  /** Anyone may call these. */
  open: Api;
  /** These need a student's access token. */
  student: Api;
  /** Like `student`, less forms and sockets, whose hooks run on every request of a scope. */
  busyRead: Api;
  /** These lie under /office and need the office key. */
  office: Api;
}

/** Adds a feature's routes, imports, event handlers and jobs to a starting server. */
export type Feature = (routes: Routes, portal: Portal) => void;
