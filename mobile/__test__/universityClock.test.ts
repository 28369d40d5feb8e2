import fc from 'fast-check';
import { DAY, HOUR, MINUTE, SECOND } from '@portal/contract/time';
import { UniversityClock } from '@/utils/universityClock';
import { at } from './support/timetables';

/** A phone, its two clocks and the true time. */
function phoneOffBy(error, memory) {
  const phone = { truth: at('2027-02-09 10:30'), error, monotonic: 0 };
  const read = () => ({ wall: phone.truth + phone.error, monotonic: phone.monotonic });
  const clock = new UniversityClock(read, memory);
  const pass = (time) => {
    phone.truth += time;
    phone.monotonic += time;
  };
  return Object.assign(phone, {
    clock,
    read,
    pass,
    wrongBy: () => clock.now() - phone.truth,
    sync(there = 0, back = 0) {
      const sent = read();
      pass(there);
      const stamp = phone.truth;
      pass(back);
      clock.sync(stamp, sent);
    },
    sleep(time, meanwhile = () => {}) {
      clock.setAwake(false);
      phone.truth += time;
      meanwhile();
      clock.setAwake(true);
    },
  });
}

test('a sync allows for the round trip, and flags a clock over five minutes off', () => {
  const [wrong, nearly] = [phoneOffBy(2 * HOUR), phoneOffBy(4 * MINUTE)];
  [wrong, nearly].forEach((phone) => phone.sync(400, 400));
  expect([wrong.wrongBy(), wrong.clock.trust]).toEqual([0, 'phoneWrong']);
  expect([nearly.wrongBy(), nearly.clock.trust]).toEqual([0, 'good']);
});

test('a slow upload does not spoil a good sync', () => {
  const phone = phoneOffBy(0);
  phone.sync(20, 20);
  phone.sync(25 * SECOND, 20);
  expect(phone.wrongBy()).toBe(0);
});

test.each([2 * HOUR, -2 * HOUR])(
  'a clock moved by %d ms while open and offline moves nothing',
  (by) => {
    const phone = phoneOffBy(0);
    phone.sync();
    phone.error = by;
    phone.pass(MINUTE);
    expect([phone.wrongBy(), phone.clock.trust]).toEqual([0, 'phoneWrong']);
  },
);

test('an hour of sleep, offline, is an hour', () => {
  const phone = phoneOffBy(0);
  phone.sync();
  phone.sleep(HOUR);
  expect([phone.wrongBy(), phone.clock.trust]).toEqual([0, 'good']);
});

test('a phone known to be wrong is unconfirmed after sleep or launch, until it syncs', () => {
  const phone = phoneOffBy(2 * HOUR);
  phone.sync();
  phone.sleep(HOUR);
  expect([phone.wrongBy(), phone.clock.trust]).toEqual([0, 'unconfirmed']);
  const relaunched = phoneOffBy(2 * HOUR, phone.clock.memory);
  expect([relaunched.wrongBy(), relaunched.clock.trust]).toEqual([0, 'unconfirmed']);
  relaunched.sync();
  expect(relaunched.clock.trust).toBe('phoneWrong');
});

test('at launch, time never runs back past the last confirmed instant, and runs on from it', () => {
  const before = phoneOffBy(0);
  before.sync();
  const reset = phoneOffBy(-3000 * DAY, before.clock.memory);
  expect([reset.wrongBy(), reset.clock.trust]).toEqual([0, 'unconfirmed']);
  reset.pass(MINUTE);
  expect(reset.wrongBy()).toBe(0);
});

test('a reply that waited through sleep is not taken for the time', () => {
  const phone = phoneOffBy(0);
  const [sent, stamp] = [phone.read(), phone.truth];
  phone.sleep(HOUR);
  phone.clock.sync(stamp, sent);
  expect(phone.wrongBy()).toBe(0);
});

test('no run of waiting, sleeping and changing the clock in the foreground puts time wrong', () => {
  const size = fc.integer({ min: 3 * SECOND, max: 2 * DAY });
  const steps = fc.array(fc.tuple(fc.constantFrom('pass', 'sleep', 'ahead', 'back', 'sync'), size));
  const property = fc.property(fc.integer({ min: -DAY, max: DAY }), steps, (error, run) => {
    const phone = phoneOffBy(error);
    phone.sync();
    for (const [step, amount] of run) {
      if (step === 'ahead' || step === 'back') phone.error += step === 'ahead' ? amount : -amount;
      else phone[step](step === 'sync' ? 0 : amount);
      expect(phone.wrongBy()).toBe(0);
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});
