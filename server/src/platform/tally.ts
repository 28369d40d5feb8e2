import { LRUCache } from 'lru-cache';
import { SECOND } from '@portal/contract/time';
import type { Clock } from './clock';
import { PortalError } from './errors';

const MAX_KEYS = 200_000;

/** Counts what each key did within a window that opens at its first act. */
export class Tally {
  private readonly windows = new LRUCache<string, { count: number; endsAt: number }>({
    maxSize: MAX_KEYS,
    sizeCalculation: () => 1,
  });

  constructor(
    private readonly clock: Clock,
    private readonly windowMs: number,
  ) {}

  count(key: string): number {
    return this.openWindow(key)?.count ?? 0;
  }

  add(key: string, amount = 1): void {
    const window = this.openWindow(key) ?? { count: 0, endsAt: this.clock.now() + this.windowMs };
    window.count = Math.max(0, window.count + amount);
    this.windows.set(key, window);
  }

  /** Refuses with 429 once the key has reached the limit. */
  check(key: string, limit: number): void {
    const window = this.openWindow(key);
    if (!window || window.count < limit) return;
    const retryAfterSec = Math.ceil((window.endsAt - this.clock.now()) / SECOND);
    const message = `Too many attempts. Try again in ${retryAfterSec} s.`;
    throw new PortalError(429, 'too_many_requests', message, { retryAfterSec });
  }

  /** Counts one more act, unless that is past the limit. */
  spend(key: string, limit: number): void {
    this.check(key, limit);
    this.add(key);
  }

  private openWindow(key: string) {
    const window = this.windows.get(key);
    return window && window.endsAt > this.clock.now() ? window : undefined;
  }
}
