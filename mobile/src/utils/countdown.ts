import { HOUR, SECOND, toIso } from '@portal/contract/time';

/** 04:59 or 1:04:59. */
export function countdown(seconds: number): string {
  const hours = Math.floor((seconds * SECOND) / HOUR);
  return `${hours > 0 ? `${hours}:` : ''}${toIso(seconds * SECOND).slice(14, 19)}`;
}
