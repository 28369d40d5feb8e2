import { MINUTE, SECOND } from '@portal/contract/time';

const WRONG_CLOCK_FROM = 5 * MINUTE;
/** The two device clocks may disagree by this much without either having been changed. */
const JITTER = 2 * SECOND;
const MAX_USABLE_ROUND_TRIP = 30 * SECOND;
/** The server stamps a reply as it leaves, so a slow request says little about the way back. */
const MAX_WAY_BACK = 2 * SECOND;

/** Both device clocks at one moment. The monotonic one cannot be set, but stops during sleep. */
export interface Reading {
  wall: number;
  monotonic: number;
}

/** What is kept between launches. */
export interface ClockMemory {
  /** University time minus the phone's. */
  offset: number;
  /** The last instant that the server vouched for. */
  confirmedAt: number;
}

export type ClockTrust = 'good' | 'phoneWrong' | 'unconfirmed';

const slipBetween = (from: Reading, to: Reading) =>
  to.wall - from.wall - (to.monotonic - from.monotonic);

/** University time: the phone's clock, corrected by the server and guarded against changes. */
export class UniversityClock {
  private last: Reading;
  private awake = true;
  /** The round trip of the reply that time now rests on; unset until one has since waking. */
  private syncedWithin?: number;
  private wentBack = false;

  constructor(
    private readonly read: () => Reading,
    public memory: ClockMemory = { offset: 0, confirmedAt: 0 },
    /** Called when the offset is corrected without the server. */
    private readonly onPhoneClockChange: () => void = () => {},
  ) {
    this.last = read();
  }

  now(): number {
    const reading = this.read();
    const slip = slipBetween(this.last, reading);
    this.last = reading;
    // Out of sight, a wall clock that ran ahead means sleep. One that fell behind was set back.
    if (slip < -JITTER || (this.awake && slip > JITTER)) this.shift(-slip);
    const behind = this.memory.confirmedAt - (reading.wall + this.memory.offset);
    if (behind > JITTER) {
      this.wentBack = true;
      this.shift(behind);
    }
    return Math.max(reading.wall + this.memory.offset, this.memory.confirmedAt);
  }

  get trust(): ClockTrust {
    const wrong = Math.abs(this.memory.offset) > WRONG_CLOCK_FROM;
    if (this.syncedWithin === undefined && (wrong || this.wentBack)) return 'unconfirmed';
    return wrong ? 'phoneWrong' : 'good';
  }

  setAwake(awake: boolean): void {
    this.now();
    this.awake = awake;
    if (!awake) this.syncedWithin = undefined;
  }

  /** Takes the server's time from a reply to a request that left at `sent`. */
  sync(serverTime: number, sent: Reading): void {
    const estimate = this.now();
    const roundTrip = this.last.monotonic - sent.monotonic;
    const slept = Math.abs(slipBetween(sent, this.last)) > JITTER;
    if (slept || roundTrip > MAX_USABLE_ROUND_TRIP) return;

    const agrees = estimate >= serverTime && estimate <= serverTime + roundTrip;
    const keep = agrees && this.syncedWithin !== undefined && this.syncedWithin <= roundTrip;
    const arrival = serverTime + Math.min(roundTrip / 2, MAX_WAY_BACK);
    const offset = keep ? this.memory.offset : Math.round(arrival - this.last.wall);
    this.memory = { offset, confirmedAt: serverTime };
    this.wentBack = false;
    if (!keep) this.syncedWithin = roundTrip;
  }

  private shift(by: number): void {
    this.memory = { ...this.memory, offset: Math.round(this.memory.offset + by) };
    this.onPhoneClockChange();
  }
}
