import { dayOf, toIso, type Day } from '@portal/contract/time';

/** The server's time. Rules read it here, never from Date or the database, so `--now` holds. */
export class Clock {
  private shift = 0;

  constructor(
    /** The university's distance from UTC, in milliseconds. */
    readonly utcOffset: number,
    startAt?: number,
  ) {
    if (startAt !== undefined) this.set(startAt);
  }

  /** Carries on from this instant. */
  set(instant: number): void {
    this.shift = instant - Date.now();
  }

  now(): number {
    return Date.now() + this.shift;
  }

  iso(): string {
    return toIso(this.now());
  }

  today(): Day {
    return dayOf(this.now(), this.utcOffset);
  }
}
