import { SECOND } from '@portal/contract/time';

const LONGEST_WAIT = 30 * SECOND;

/** The wait before another try, scattered so that a campus does not return all at once. */
export const backoff = (failures: number): number =>
  Math.min(LONGEST_WAIT, (SECOND / 2) * 2 ** failures) * (0.5 + Math.random() / 2);
