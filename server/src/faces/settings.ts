import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { readSettings } from '../platform/config';
import { perPortal } from '../platform/portal';

// A thread holds about 300 MB, and one core is left to the requests.
const DEFAULT_THREADS = Math.max(1, Math.min(4, availableParallelism() - 1));

export const faceSettingsOf = perPortal(({ config }) => {
  const settings = readSettings(config.env, {
    PORTAL_FACE_DISTANCE: z.coerce.number().min(0.2).max(0.8).default(0.5),
    PORTAL_FACE_TURN_DEGREES: z.coerce.number().min(3).max(25).default(10),
    PORTAL_FACE_THREADS: z.coerce.number().int().min(1).max(128).default(DEFAULT_THREADS),
    PORTAL_FACE_QUEUE: z.coerce.number().int().min(1).max(200).default(30),
  });
  return {
    maxDistance: settings.PORTAL_FACE_DISTANCE,
    minTurn: settings.PORTAL_FACE_TURN_DEGREES,
    threads: settings.PORTAL_FACE_THREADS,
    queuePerThread: settings.PORTAL_FACE_QUEUE,
  };
});
