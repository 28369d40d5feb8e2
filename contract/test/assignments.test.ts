import fc from 'fast-check';
import { expect, test } from 'vitest';
import { acceptsWork, asOf, byUrgency } from '../src/assignments';
import { DAY, toIso } from '../src/time';

const NOW = Date.parse('2027-02-09T05:30:00Z');

test('the deadline is on time, and its next millisecond is not', () => {
  const strict = { deadline: toIso(NOW), allowLate: false, state: 'open' };
  expect([acceptsWork(strict, NOW), acceptsWork(strict, NOW + 1)]).toEqual([true, false]);
  expect([asOf(strict, NOW).state, asOf(strict, NOW + 1).state]).toEqual(['open', 'overdue']);
  expect(acceptsWork({ ...strict, allowLate: true }, NOW + DAY)).toBe(true);
});

test('overdue work leads, and deadlines ahead follow it from the nearest', () => {
  const assignment = fc.record({
    id: fc.uuid(),
    state: fc.constantFrom('open', 'submitted', 'graded'),
    deadline: fc.integer({ min: NOW - 9 * DAY, max: NOW + 9 * DAY }).map(toIso),
  });
  const holds = fc.property(fc.array(assignment), (given) => {
    const sorted = byUrgency(
      given.map((each) => asOf(each, NOW)),
      NOW,
    );
    const isAhead = ({ deadline }) => deadline >= toIso(NOW);
    const overdue = given.filter((each) => each.state === 'open' && !isAhead(each)).length;
    const ahead = given
      .filter(isAhead)
      .map(({ deadline }) => deadline)
      .sort();
    expect(sorted.findLastIndex(({ state }) => state === 'overdue')).toBe(overdue - 1);
    expect(sorted.slice(overdue, overdue + ahead.length).map(({ deadline }) => deadline)).toEqual(
      ahead,
    );
  });
  fc.assert(holds, { seed: 6 });
});
