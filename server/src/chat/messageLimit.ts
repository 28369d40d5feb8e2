import { z } from 'zod';
import { MINUTE } from '@portal/contract/time';
import { readSettings } from '../platform/config';
import { perPortal } from '../platform/portal';
import { Tally } from '../platform/tally';

/** Counts a student's message, whether it came by socket or by HTTP, or refuses it with 429. */
export const messageLimitOf = perPortal(({ config, clock }) => {
  const { PORTAL_MESSAGES_PER_MINUTE } = readSettings(config.env, {
    PORTAL_MESSAGES_PER_MINUTE: z.coerce.number().int().positive().default(120),
  });
  const sent = new Tally(clock, MINUTE);
  return (studentId: string) => sent.spend(studentId, PORTAL_MESSAGES_PER_MINUTE);
});
