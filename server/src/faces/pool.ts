import type { Piscina } from 'piscina';
import { MINUTE } from '@portal/contract/time';
import { PortalError } from '../platform/errors';
import { workerFile } from '../platform/paths';
import { perPortal, type Portal } from '../platform/portal';
import { faceSettingsOf } from './settings';
import type { Sighting } from './sighting';

const RETRY_AFTER_SEC = 5;
const IDLE_THREAD_LIFETIME = 15 * MINUTE;
/** Work that is not an exam's may fill this much of the queue. */
const UNHURRIED_SHARE = 0.25;

export class FaceCheckBusy extends PortalError {
  readonly retryAfterSec = RETRY_AFTER_SEC;

  constructor() {
    super(503, 'face_check_busy', 'The face check is busy. Try again shortly.', {
      retryAfterSec: RETRY_AFTER_SEC,
    });
  }
}

async function startThreads(portal: Portal) {
  const { Piscina } = await import('piscina');
  const threads = new Piscina<Uint8Array[], Sighting[]>({
    filename: workerFile('faces'),
    execArgv: [],
    minThreads: 0,
    maxThreads: faceSettingsOf(portal).threads,
    idleTimeout: IDLE_THREAD_LIFETIME,
    // Requests come first when the cores are full.
    niceIncrement: 10,
  });
  threads.on('error', (err) => portal.log.error({ err }, 'a face thread failed'));
  portal.onClose(() => threads.destroy());
  return threads;
}

const poolOf = perPortal((): { jobs: number; threads?: Promise<Piscina> } => ({ jobs: 0 }));

/** Runs the models off the event loop. They are loaded by the first call. */
export async function lookAt(
  portal: Portal,
  pictures: Uint8Array[],
  { urgent }: { urgent: boolean },
): Promise<Sighting[]> {
  const { threads, queuePerThread } = faceSettingsOf(portal);
  const pool = poolOf(portal);
  if (pool.jobs >= threads * queuePerThread * (urgent ? 1 : UNHURRIED_SHARE)) {
    throw new FaceCheckBusy();
  }
  pool.jobs += 1;
  try {
    pool.threads ??= startThreads(portal);
    return await (await pool.threads).run(pictures);
  } finally {
    pool.jobs -= 1;
  }
}
