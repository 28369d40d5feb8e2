import { Readable } from 'node:stream';
import { and, isNotNull, lt } from 'drizzle-orm';
import { z } from 'zod';
import { DAY, toIso } from '@portal/contract/time';
import { readSettings } from '../platform/config';
import { perPortal, type Portal } from '../platform/portal';
import { releaseFiles, saveFile } from '../uploads';
import { examLog } from './tables';

export const frameDaysOf = perPortal(
  ({ config }) =>
    readSettings(config.env, {
      // The clean-up of uploads spares any file for its first week.
      PORTAL_FACE_FRAME_DAYS: z.coerce.number().int().min(7).max(365).default(30),
    }).PORTAL_FACE_FRAME_DAYS,
);

/** As the office's files, which no student can read. */
export const saveFrames = (portal: Portal, frames: readonly string[]): Promise<string[]> =>
  Promise.all(
    frames.map(async (frame) => {
      const content = Readable.from(Buffer.from(frame, 'base64'));
      const file = { name: 'frame.jpg', content, ownerId: null, types: ['image/jpeg'] };
      return (await saveFile(portal, file)).url;
    }),
  );

export function forgetOldFrames(portal: Portal): Promise<void> {
  const oldest = toIso(portal.clock.now() - frameDaysOf(portal) * DAY);
  const isOld = and(isNotNull(examLog.frames), lt(examLog.at, oldest));
  return portal.transaction(async (tx) => {
    const old = await tx.select({ frames: examLog.frames }).from(examLog).where(isOld);
    await releaseFiles(
      tx,
      old.flatMap(({ frames }) => frames ?? []),
    );
    await tx.update(examLog).set({ frames: null }).where(isOld);
  });
}
