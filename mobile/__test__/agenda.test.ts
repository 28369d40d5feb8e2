import fc from 'fast-check';
import { DAY, HOUR, MINUTE, toIso } from '@portal/contract/time';
import { agendaAt, lastTurn, moveBetween, nextLessonsOf } from '@/utils/timetable/agenda';
import { scheduleOf } from '@/utils/timetable/schedule';
import { timelineOf } from '@/utils/timetable/timeline';
import { weeksOfMonth, nearness, weekOf } from '@/utils/timetable/weeks';
import { UniversityClock } from '@/utils/universityClock';
import { at, lessonAt, TASHKENT, timetableOf } from './support/timetables';

const schedule = (lessons, fields) => scheduleOf(timetableOf(lessons, fields), TASHKENT);
const cancelled = { status: 'cancelled' };

test('Now and Next match a naive reference, whatever the timetable, clock error and offset', () => {
  const base = at('2027-02-08 00:00');
  const slots = fc.array(
    fc.record({
      slot: fc.nat(40 * 48),
      length: fc.integer({ min: 1, max: 240 }),
      held: fc.boolean(),
    }),
    { maxLength: 60 },
  );
  // On or beside a half hour, where lessons start.
  const moments = fc.tuple(
    fc.nat(20 * 48),
    fc.constantFrom(-1, 0, 1, 20 * MINUTE, 29 * MINUTE + 999),
  );
  const errors = fc.integer({ min: -400 * DAY, max: 400 * DAY });
  const offsets = fc.integer({ min: -24, max: 28 }).map((halves) => (halves * HOUR) / 2);

  const property = fc.property(
    slots,
    moments,
    errors,
    offsets,
    (drawn, [half, extra], error, utcOffset) => {
      const truth = base + (half * HOUR) / 2 + extra;
      const rows = drawn.map(({ slot, length, held }, index) => {
        const start = base + (slot * HOUR) / 2;
        return { id: String(index), start, end: start + length * MINUTE, held };
      });
      const held = rows.filter((row) => row.held);
      const ahead = held.filter(({ start }) => start > truth && start - truth <= 14 * DAY);
      const earliest = Math.min(...ahead.map(({ start }) => start));

      const reading = { wall: truth + error, monotonic: 5 };
      const clock = new UniversityClock(() => reading);
      clock.sync(truth, reading);
      const lessons = rows.map(({ id, start, end, held: isHeld }) =>
        lessonAt('2027-02-08 00:00', {
          id,
          start: toIso(start),
          end: toIso(end),
          ...(!isHeld && cancelled),
        }),
      );
      const arranged = scheduleOf(timetableOf(lessons), utcOffset);
      const agenda = agendaAt(arranged, lastTurn(arranged, clock.now()));

      const ids = (list = []) => list.map(({ id }) => id).sort();
      expect(ids(agenda.phase.lessons)).toEqual(
        ids(held.filter(({ start, end }) => start <= truth && truth < end)),
      );
      expect(ids(nextLessonsOf(agenda))).toEqual(
        ids(ahead.filter(({ start }) => start === earliest)),
      );
      expect(agenda.today).toBe(new Date(truth + utcOffset).toISOString().slice(0, 10));
      expect(agenda.phase).toEqual(agendaAt(arranged, truth).phase);
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 500 });
});

test.each([
  ['2027-02-09 07:00', 'before'],
  ['2027-02-09 08:30', 'lesson'],
  ['2027-02-09 09:50', 'break'],
  ['2027-02-09 14:50', 'done'],
  ['2027-02-10 10:00', 'free'],
  ['2027-03-08 10:00', 'holiday'],
  ['2027-07-01 10:00', 'unknown'],
])('at %s the day stands at "%s"', (moment, name) => {
  const lessons = [lessonAt('2027-02-09 08:30'), lessonAt('2027-02-09 13:30')];
  const holidays = [{ date: '2027-03-08', name: { uz: 'a', ru: 'b', en: 'c' } }];
  expect(agendaAt(schedule(lessons, { holidays }), at(moment)).phase.name).toBe(name);
});

test('near the end of what has loaded, Next is unknown rather than none', () => {
  expect(agendaAt(schedule([]), at('2027-06-16 10:00')).next.name).toBe('none');
  expect(agendaAt(schedule([]), at('2027-06-17 10:00')).next.name).toBe('unknown');
});

test.each([
  [{ room: '408' }, 'stay'],
  [{ room: '212' }, 'room'],
  [{ room: '408', building: 'B' }, 'building'],
  [{ room: '' }, undefined],
])('a break before %j means: %s', (place, move) => {
  expect(moveBetween(lessonAt('2027-02-09 08:30'), lessonAt('2027-02-09 10:00', place))).toBe(move);
});

test('the timeline measures a gap across a cancelled lesson, and marks now', () => {
  const { lessons } = schedule([
    lessonAt('2027-02-09 08:30'),
    lessonAt('2027-02-09 10:00', cancelled),
    lessonAt('2027-02-09 11:30'),
  ]);
  const entries = timelineOf(lessons, at('2027-02-09 09:55'));
  expect(entries.map((entry) => entry.progress ?? entry.length ?? entry.kind)).toEqual([
    'past',
    'now',
    'coming',
    100 * MINUTE,
    'coming',
  ]);
});

test.each([
  ['2027-02-09', '2027-02-09', 'today'],
  ['2027-02-10', '2027-02-09', 'tomorrow'],
  ['2027-02-13', '2027-02-09', 'thisWeek'],
  ['2027-02-15', '2027-02-13', 'far'],
  ['2027-02-15', '2027-02-14', 'tomorrow'],
])('%s seen from %s is "%s"', (day, today, name) => {
  expect(nearness(day, today)).toBe(name);
});

test('Sunday shows only when it has lessons, and a month has whole weeks', () => {
  expect(weekOf(schedule([]), '2027-02-14').at(-1)).toBe('2027-02-13');
  expect(weekOf(schedule([lessonAt('2027-02-14 10:00')]), '2027-02-09').at(-1)).toBe('2027-02-14');
  const may = weeksOfMonth('2027-05-20').flat();
  expect([may[0], may.at(-1)]).toEqual(['2027-04-26', '2027-06-06']);
});
