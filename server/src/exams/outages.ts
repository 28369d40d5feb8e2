import { perPortal, type Portal } from '../platform/portal';

const lastOf = perPortal(() => ({ at: 0 }));

/** Records that this server could not have taken a face check just now. */
export function noteOutage(portal: Portal): void {
  lastOf(portal).at = portal.clock.now();
}

export const hadOutageSince = (portal: Portal, instant: number): boolean =>
  lastOf(portal).at > instant;
