import { z } from 'zod';
import {
  DEFAULT_UTC_OFFSET,
  MINUTE,
  parseUtcOffset,
  SECOND,
  UTC_OFFSET_PATTERN,
} from '@portal/contract/time';
import { deviceStorage } from '@/storage/storage';
import { createEmitter } from '@/utils/emitter';
import { UniversityClock, type ClockMemory, type Reading } from '@/utils/universityClock';
import { foreground, isInFront } from './presence';

const STORAGE_KEY = 'clock';
const storedSchema = z.object({
  offset: z.number(),
  confirmedAt: z.number(),
  utcOffset: z.number(),
});

export const readDeviceClocks = (): Reading => ({ wall: Date.now(), monotonic: performance.now() });

const changes = createEmitter();
let utcOffset = parseUtcOffset(DEFAULT_UTC_OFFSET);
let saved: z.infer<typeof storedSchema> | undefined;
let time = new UniversityClock(readDeviceClocks);

function remember() {
  const current = { ...time.memory, utcOffset };
  const isNews =
    saved?.utcOffset !== utcOffset ||
    Math.abs(current.offset - saved.offset) > SECOND ||
    Math.abs(current.confirmedAt - saved.confirmedAt) > MINUTE;
  if (isNews) void deviceStorage.writeIfPossible(STORAGE_KEY, (saved = current));
  changes.emit();
}

function start(memory?: ClockMemory) {
  // Deferred, because a change can be noticed in the middle of a render.
  time = new UniversityClock(readDeviceClocks, memory, () => queueMicrotask(remember));
  time.setAwake(isInFront());
}

foreground.subscribe((inFront) => {
  time.setAwake(inFront);
  changes.emit();
});

/** University time for the whole app. Nothing else reads the device's clock for a rule. */
export const clock = {
  now: () => time.now(),
  trust: () => time.trust,
  utcOffset: () => utcOffset,
  /** What the phone's own clock will show at a university instant, for its alarms. */
  toDeviceTime: (instant: number) => instant - time.memory.offset,
  subscribe: changes.subscribe,

  async restore() {
    saved = await deviceStorage.read(STORAGE_KEY, storedSchema);
    utcOffset = saved?.utcOffset ?? utcOffset;
    start(saved);
  },

  sync(serverTime: string | null, serverUtcOffset: string | null, sent: Reading) {
    const instant = Date.parse(serverTime ?? '');
    if (Number.isNaN(instant)) return;
    if (serverUtcOffset && UTC_OFFSET_PATTERN.test(serverUtcOffset)) {
      utcOffset = parseUtcOffset(serverUtcOffset);
    }
    time.sync(instant, sent);
    remember();
  },
};
