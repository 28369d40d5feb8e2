import { describe, expect, test } from 'vitest';
import { firstProblem, read } from './reading';

const event = (...lines) => ['BEGIN:VEVENT', 'UID:u', 'SUMMARY:Fizika', ...lines, 'END:VEVENT'];
const calendar = (...parts) => ['BEGIN:VCALENDAR', ...parts.flat(), 'END:VCALENDAR'].join('\r\n');
const TUESDAY = ['DTSTART:20270209T050000Z', 'DTEND:20270209T062000Z'];
const startsIn = (zone, stamp) => [`DTSTART;TZID=${zone}:${stamp}`, 'DURATION:PT80M'];

async function lessons(...parts) {
  const { rows, problems } = await read(calendar(...parts));
  expect(problems).toEqual([]);
  return rows;
}
const starts = async (...parts) =>
  (await lessons(...parts)).map(({ date, start }) => `${date.slice(5)} ${start}`).sort();

test('an event becomes a lesson in university time', async () => {
  const alarm = ['BEGIN:VALARM', 'SUMMARY:Wake up', 'DURATION:PT5M', 'END:VALARM'];
  expect(await lessons(event(...TUESDAY, 'LOCATION;LANGUAGE=uz:408\\, B', alarm).flat())).toEqual([
    {
      row: 2,
      id: 'u',
      date: '2027-02-09',
      start: '10:00',
      endDate: '2027-02-09',
      end: '11:20',
      subject: 'Fizika',
      room: '408, B',
      status: 'scheduled',
    },
  ]);
});

test('a line folded in the middle of a letter is whole again', async () => {
  const bytes = Buffer.from(calendar(event(...TUESDAY, 'LOCATION:Зал')));
  const cut = bytes.indexOf('З') + 1;
  const folded = Buffer.concat([bytes.subarray(0, cut), Buffer.from('\r\n '), bytes.subarray(cut)]);
  expect((await read(folded)).rows).toMatchObject([{ room: 'Зал' }]);
});

test('an event may pass midnight', async () => {
  expect(await lessons(event('DTSTART:20270209T183000Z', 'DURATION:PT1H'))).toMatchObject([
    { date: '2027-02-09', start: '23:30', endDate: '2027-02-10', end: '00:30' },
  ]);
});

test('all-day, zero-length and over-12-hour events are skipped and listed', async () => {
  const odd = [
    ['DTSTART;VALUE=DATE:20270209', 'RRULE:FREQ=YEARLY'],
    ['DTSTART:20270209T050000Z'],
    ['DTSTART:20270209T050000Z', 'DURATION:PT12H1M'],
  ].map((lines, index) => event(...lines).with(1, `UID:${index}`));
  const { rows, skipped } = await read(calendar(...odd));
  expect(rows).toEqual([]);
  expect(skipped.map(({ cause }) => cause)).toEqual([
    '"Fizika" is an all-day event',
    '"Fizika" has no length',
    '"Fizika" lasts over 12 hours',
  ]);
});

describe('zones', () => {
  test.each([
    ['Asia/Tashkent', '10:00'],
    ['"Europe/Moscow"', '12:00'],
    ['West Asia Standard Time', '10:00'],
    ['"(UTC+03:00) Moscow, St. Petersburg"', '12:00'],
  ])('%s', async (zone, start) => {
    expect(await starts(event(...startsIn(zone, '20270209T100000')))).toEqual([`02-09 ${start}`]);
  });

  test("a zoneless time is the calendar's, or else the university's", async () => {
    const zoneless = event(
      ...['DTSTART:20270209T020000', 'DTEND:20270209T032000', 'EXDATE:20270216T020000'],
      'RRULE:FREQ=WEEKLY;BYDAY=TU;UNTIL=20270223T020000',
    );
    expect(await starts(zoneless)).toEqual(['02-09 02:00', '02-23 02:00']);
    expect(await starts('X-WR-TIMEZONE:Europe/Moscow', zoneless)).toEqual([
      '02-09 04:00',
      '02-23 04:00',
    ]);
  });

  test("a rule follows its zone's summer time", async () => {
    const berlin = event(
      ...startsIn('Europe/Berlin', '20270323T100000'),
      'RRULE:FREQ=WEEKLY;COUNT=2',
    );
    expect(await starts(berlin)).toEqual(['03-23 14:00', '03-30 13:00']);
  });
});

describe('recurrence', () => {
  test.each([
    ['FREQ=WEEKLY;INTERVAL=2;COUNT=2', ['02-09', '02-23']],
    ['COUNT=2;FREQ=DAILY', ['02-09', '02-10']],
    ['FREQ=WEEKLY;UNTIL=20270216', ['02-09', '02-16']],
    ['FREQ=WEEKLY;BYDAY=TH;COUNT=2', ['02-09', '02-11']],
    ['FREQ=MONTHLY;BYDAY=2TU;COUNT=3', ['02-09', '03-09', '04-13']],
  ])('%s', async (rule, days) => {
    expect(await starts(event(...TUESDAY, `RRULE:${rule}`))).toEqual(
      days.map((day) => `${day} 10:00`),
    );
  });

  test('an endless rule stops six months ahead', async () => {
    expect((await starts(event(...TUESDAY, 'RRULE:FREQ=WEEKLY'))).at(-1)).toBe('08-10 10:00');
  });

  test('an exception may name a whole day', async () => {
    const series = event(
      ...startsIn('Asia/Tashkent', '20270209T020000'),
      'RRULE:FREQ=DAILY;COUNT=3',
      'EXDATE;VALUE=DATE:20270210',
    );
    expect(await starts(series)).toEqual(['02-09 02:00', '02-11 02:00']);
  });

  test('a moved or cancelled occurrence keeps its id', async () => {
    const series = event(...TUESDAY, 'RRULE:FREQ=WEEKLY;COUNT=3');
    const moved = event(
      'RECURRENCE-ID:20270216T050000Z',
      'DTSTART:20270217T090000Z',
      'DURATION:PT1H',
    );
    const cancelled = event('RECURRENCE-ID;TZID=Asia/Tashkent:20270223T100000', 'STATUS:CANCELLED');
    const ids = (await lessons(series)).map(({ id }) => id);
    expect(new Set(ids).size).toBe(3);
    expect(await lessons(moved, series, cancelled)).toMatchObject([
      { id: ids[0], date: '2027-02-09', status: 'scheduled' },
      { id: ids[1], date: '2027-02-17', start: '14:00', end: '15:00' },
      { id: ids[2], date: '2027-02-23', end: '11:20', status: 'cancelled' },
    ]);
  });

  test('added dates join the rule, each once, unless they are excepted', async () => {
    const series = event(
      ...startsIn('Asia/Tashkent', '20270209T100000'),
      'RRULE:FREQ=WEEKLY;COUNT=2',
      'RDATE:20270216T050000Z,20270211T090000Z,20270212T090000Z',
      'RDATE;TZID=Europe/Moscow:20270213T100000',
      'RDATE;VALUE=DATE:20270218',
      'RDATE;VALUE=PERIOD:20270219T080000/PT2H,20270220T080000/20270220T083000',
      'EXDATE:20270212T090000Z',
    );
    const rows = await lessons(series);
    expect(rows.map(({ date, start, end }) => `${date.slice(8)} ${start}-${end}`).sort()).toEqual([
      '09 10:00-11:20',
      '11 14:00-15:20',
      '13 12:00-13:20',
      '16 10:00-11:20',
      '18 10:00-11:20',
      '19 08:00-10:00',
      '20 08:00-08:30',
    ]);
    expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
  });

  test('a single lesson stays the same lesson when a date is added to it', async () => {
    const [{ id }] = await lessons(event(...TUESDAY));
    const rows = await lessons(event(...TUESDAY, 'RDATE:20270211T050000Z'));
    expect(rows.filter((row) => row.id === id)).toMatchObject([{ date: '2027-02-09' }]);
  });

  test('a change that names an added date without its time is refused', async () => {
    const series = event(...TUESDAY, 'RDATE:20270211T050000Z');
    const moved = ['DTSTART:20270212T050000Z', 'DURATION:PT1H'];
    const change = event('RECURRENCE-ID;VALUE=DATE:20270211', ...moved);
    expect((await firstProblem(calendar(series, change))).cause).toMatch(/has no time/);
  });

  test('a change to this and future occurrences holds until the next such change', async () => {
    const series = event(...TUESDAY, 'RRULE:FREQ=WEEKLY;COUNT=6', 'LOCATION:408');
    const from = (stamp) => `RECURRENCE-ID;RANGE=THISANDFUTURE:${stamp}T050000Z`;
    const changes = [
      event(from('20270316'), 'STATUS:CANCELLED'),
      event(from('20270216'), 'DTSTART:20270217T090000Z', 'DURATION:PT1H', 'LOCATION:101'),
      event('RECURRENCE-ID:20270302T050000Z', 'DTSTART:20270304T050000Z', 'DURATION:PT1H'),
    ];
    const ids = (await lessons(series)).map(({ id }) => id);
    const changed = await lessons(series, ...changes);
    expect(changed.sort((a, b) => a.id.localeCompare(b.id))).toMatchObject([
      { id: ids[0], date: '2027-02-09', start: '10:00', room: '408' },
      { id: ids[1], date: '2027-02-17', start: '14:00', end: '15:00', room: '101' },
      { id: ids[2], date: '2027-02-24', start: '14:00', end: '15:00', room: '101' },
      { id: ids[3], date: '2027-03-04', start: '10:00' },
      { id: ids[4], date: '2027-03-10', start: '14:00', status: 'scheduled' },
      { id: ids[5], status: 'cancelled' },
    ]);

    const newRule = event(from('20270216'), ...TUESDAY, 'RRULE:FREQ=DAILY;COUNT=2');
    expect(await firstProblem(calendar(series, newRule))).toMatchObject({ column: 'RRULE' });
  });

  test('the latest version of an event stands', async () => {
    const newer = event(...TUESDAY, 'SEQUENCE:2', 'STATUS:CANCELLED');
    expect(await lessons(newer, event(...TUESDAY))).toMatchObject([{ status: 'cancelled' }]);
  });
});

test.each([
  [[...TUESDAY, 'RDATE:20270230T050000Z'], 'RDATE', /not a date/],
  [[...TUESDAY, 'RDATE;VALUE=PERIOD:20270211T050000Z/PX'], 'RDATE', /not a date/],
  [[...TUESDAY, 'EXRULE:FREQ=DAILY'], 'EXRULE', /EXRULE is not supported/],
  [
    [...TUESDAY, 'RECURRENCE-ID;RANGE=THISANDPRIOR:20270209T050000Z'],
    'RECURRENCE-ID',
    /THISANDPRIOR/,
  ],
  [
    [...TUESDAY, 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270209T050000Z'],
    'RECURRENCE-ID',
    /THISANDFUTURE .* series/,
  ],
  [[...TUESDAY, 'RRULE:FREQ=WEEKLY', 'RRULE:FREQ=MONTHLY'], 'RRULE', /second RRULE/],
  [startsIn('Mars/Olympus', '20270209T100000'), 'DTSTART', /"Mars\/Olympus" is unknown/],
  [startsIn('Customized Time Zone', '20270209T100000'), 'DTSTART', /is unknown/],
  [startsIn('"(UTC+01:00) Somewhere"', '20270209T100000'), 'DTSTART', /is unknown/],
  [startsIn('Asia/Tashkent', '20270230T100000'), 'DTSTART', /not a date/],
  [[...TUESDAY, 'RRULE:FREQ=SECONDLY'], 'RRULE', /too often/],
  [[...TUESDAY, 'RRULE:FREQ=DAILY;BYSECOND=1,2,3'], 'RRULE', /too often/],
  [[...TUESDAY, 'RRULE:FREQ=DAILY;COUNT=999999999'], 'RRULE', /over 5000 times/],
  [[...TUESDAY, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'], 'RRULE', /cannot be expanded/],
  [[...TUESDAY, 'RRULE:FREQ=WEEKLY;BYDAY=XX'], 'RRULE', /./],
  [[...TUESDAY, 'RRULE:FREQ=FORTNIGHTLY'], 'RRULE', /./],
  [[...TUESDAY, 'RRULE:FREQ=WEEKLY;INTERVAL=0'], 'RRULE', /INTERVAL=0/],
  [['DTEND:20270209T062000Z'], 'DTSTART', /no start/],
])('%j is refused by name', async (lines, column, cause) => {
  const problem = await firstProblem(calendar(event(...lines)));
  expect(problem).toMatchObject({ column, cause: expect.stringMatching(cause) });
});

test('a flood of added dates is refused', async () => {
  const flood = event(...TUESDAY, `RDATE:${Array(5001).fill('20270211')}`);
  expect((await firstProblem(calendar(flood))).cause).toMatch(/over 5000 times/);
});

test('a calendar that is cut short is refused', async () => {
  const cut = calendar(event(...TUESDAY)).replace('END:VCALENDAR', '');
  expect((await firstProblem(cut)).cause).toBe('the calendar is cut short');
});
