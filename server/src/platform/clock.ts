import { dayOf, startOfDay, toIso, type Day } from '@portal/contract/time';

/** The server's time. Rules read it here, never from Date or the database, so `--now` holds. */
export class Clock {
  private shift = 0;
  private written = { instant: NaN, text: '' };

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

  /** Every reply asks, many within one millisecond. */
  iso(): string {
    const instant = this.now();
    if (instant !== this.written.instant) this.written = { instant, text: toIso(instant) };
    return this.written.text;
  }

  /** The university's day on which an instant falls. */
  dayAt(instant: string): Day {
    return dayOf(Date.parse(instant), this.utcOffset);
  }

  /** The instant at which the university's day begins. */
  dawnOf(day: Day): string {
    return toIso(startOfDay(day, this.utcOffset));
  }

  today(): Day {
    return dayOf(this.now(), this.utcOffset);
  }
}
