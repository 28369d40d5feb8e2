import fc from 'fast-check';
import ICAL from 'ical.js';
import { request } from 'undici';
import { describe, expect, test } from 'vitest';
import { ok, PASSWORD, startUniversity, unique } from '../support/server';
import { at, classOf, lessonsOf } from './support';

const uni = await startUniversity();
const roomsOf = async (student) => (await lessonsOf(student)).map(({ room }) => room);

describe('GET /lessons', () => {
  test('any range gives the lessons that overlap it, whatever was asked before', async () => {
    const c = await classOf(uni);
    const clock = (quarter) =>
      `${Math.floor(quarter / 4)}:${quarter % 4 ? (quarter % 4) * 15 : '00'}`;
    const slots = fc.tuple(fc.nat(2), fc.nat(60), fc.integer({ min: 1, max: 30 }));
    const rows = fc.sample(slots, { numRuns: 25, seed: 1 }).map(([day, from, length], id) => ({
      id,
      date: `2027-02-1${day}`,
      start: clock(from),
      end: clock(from + length),
    }));
    await ok(c.send(rows));
    const all = await c.lessons();
    expect(all.map(({ start }) => start)).toEqual(all.map(({ start }) => start).sort());
    const edge = fc.constantFrom(...all.flatMap(({ start, end }) => [start, end]));
    const instant = fc
      .tuple(edge, fc.integer({ min: -1, max: 1 }))
      .map(([time, nudge]) => new Date(Date.parse(time) + nudge).toISOString());
    await fc.assert(
      fc.asyncProperty(instant, instant, async (one, other) => {
        const [from, to] = [one, other].sort();
        expect(await lessonsOf(c.student, `from=${from}&to=${to}`)).toEqual(
          all.filter(({ start, end }) => end > from && start < to),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('a bad range gets a clear refusal, and no token gets nothing', async () => {
    const { student } = await classOf(uni);
    const refusals = {
      'from=2027-02-09T00:00:00Z': 'to: must be an ISO 8601 time',
      'from=yesterday&to=2027-02-09T00:00:00Z': 'from: must be an ISO 8601 time',
      'from=2027-02-09T00:00:00Z&to=2027-02-08T00:00:00Z': 'before "from"',
      'from=2027-01-01T00:00:00Z&to=2028-01-02T00:00:01Z': 'over 366 days',
    };
    for (const [query, message] of Object.entries(refusals)) {
      expect(await student.get(`/lessons?${query}`)).toMatchObject({
        status: 400,
        body: { code: 'invalid_request', message: expect.stringContaining(message) },
      });
    }
    const year = 'from=2027-01-01T00:00:00Z&to=2028-01-02T00:00:00Z';
    expect(await lessonsOf(student, year)).toEqual([]);
    expect((await uni.anyone.get(`/lessons?${year}`)).status).toBe(401);
  });
});

describe('whose lessons', () => {
  test('each subgroup sees its own lab, and a true clash shows both lessons', async () => {
    const c = await classOf(uni, { subgroup: 1 });
    const second = await uni.addStudent({ group: c.group, subgroup: 2 });
    const unplaced = await uni.addStudent({ group: c.group });
    await ok(
      c.send([
        { date: '2027-02-10', subgroup: 1, room: 'lab 1' },
        { date: '2027-02-10', subgroup: 2, room: 'lab 2' },
        { date: '2027-02-11', room: 'one' },
        { date: '2027-02-11', room: 'two', subject: 'Fizika', start: '10:30' },
      ]),
    );
    expect(await roomsOf(c.student)).toEqual(['lab 1', 'one', 'two']);
    expect(await roomsOf(second)).toEqual(['lab 2', 'one', 'two']);
    expect(await roomsOf(unplaced)).toHaveLength(4);
  });

  test("an elective or a retake adds another group's subject, with its changes", async () => {
    const [c, juniors] = [await classOf(uni, { semester: 4 }), await classOf(uni, { semester: 2 })];
    const mate = await uni.addStudent({ group: c.group, semester: 4 });
    await ok(c.send([{ date: '2027-02-11', room: 'own' }]));
    await ok(
      juniors.send([
        { date: '2027-02-10', room: 'retake' },
        { date: '2027-02-12', room: 'elective', subject: 'Koreys tili' },
        { date: '2027-02-13', room: 'not theirs', subject: 'Tarix' },
      ]),
    );
    expect(await roomsOf(c.student)).toEqual(['own']);
    const joins = { studentNo: c.student.studentNo, group: juniors.group };
    const enrolments = ['Algebra', 'Koreys tili'].map((subject) => ({ ...joins, subject }));
    await ok(uni.importFile('enrolments', enrolments));
    await ok(c.edit((await c.lessons())[2], { room: 'moved' }));
    expect(await roomsOf(c.student)).toEqual(['retake', 'own', 'moved']);
    expect(await roomsOf(mate)).toEqual(['own']);
    expect(await c.notices()).toMatchObject([{ title: 'Room changed: Koreys tili' }]);
  });

  test('a student who changes group keeps the past and takes the new future', async () => {
    const [c, next] = [await classOf(uni), await classOf(uni)];
    const twoDays = (room) => ['2027-02-08', '2027-02-10'].map((date) => ({ date, room }));
    await ok(c.send(twoDays('old')));
    await ok(next.send(twoDays('new')));
    const [, left] = await c.lessons();
    await uni.addStudent({ studentNo: c.student.studentNo, group: next.group });
    await ok(c.edit(left, { status: 'cancelled' }));
    expect(await roomsOf(c.student)).toEqual(['old', 'new']);
    expect(await c.notices()).toEqual([]);
  });
});

describe('GET /timetable', () => {
  const timetableOn = async (c, instant) => {
    uni.setTime(instant);
    return (await uni.signIn(c.student.studentNo, PASSWORD)).get('/timetable');
  };

  test('holds the whole semester in under 10 kB, and is a 304 until it changes', async () => {
    const c = await classOf(uni);
    await c.setSemester(4, '2027-01-13', '2027-05-29');
    const rows = [1, 2, 3, 4, 5, 6].flatMap((weekday) =>
      ['08', '10', '12', '14'].map((hour) => ({
        weekday,
        start: `${hour}:00`,
        end: `${hour}:50`,
        subject: `Тиббиёт қурилмалари ва тизимлари ${(weekday + Number(hour)) % 9}`,
        room: `${weekday}${hour}`,
        teacher: unique('Oʻqituvchi'),
      })),
    );
    const { created } = await ok(c.send(rows));
    const { body, headers } = await c.student.get('/timetable');
    expect(body).toMatchObject({ from: '2027-01-11', to: '2027-05-30' });
    expect(body.lessons).toEqual(await c.lessons());
    expect(body.lessons).toHaveLength(created);

    const wire = async (encoding) => {
      const authorization = `Bearer ${c.student.accessToken}`;
      const sent = { authorization, 'accept-encoding': encoding };
      return Buffer.from(
        await (await request(`${uni.url}/timetable`, { headers: sent })).body.arrayBuffer(),
      );
    };
    expect((await wire('gzip')).length).toBeLessThan(10_000);
    expect(JSON.parse(await wire('identity'))).toEqual(body);

    uni.setTime('2027-03-20T09:00+05:00');
    const later = await uni.signIn(c.student.studentNo);
    const refresh = () => later.get('/timetable', { 'if-none-match': headers.get('etag') });
    expect((await refresh()).status).toBe(304);
    await ok(c.edit(body.lessons.at(-1), { room: '1' }));
    expect((await refresh()).status).toBe(200);
  });

  test('reaches past a long break to the day on which lessons resume', async () => {
    const c = await classOf(uni);
    await c.setSemester(4, '2027-01-11', '2027-02-13');
    const dates = ['2026-11-02', '2027-02-10', '2027-09-06', '2027-12-20'];
    await ok(c.send(dates.map((date) => ({ date }))));
    const { lessons, to } = await ok(c.student.get('/timetable'));
    expect(lessons.map(({ start }) => start.slice(0, 10))).toEqual(dates.slice(1, 3));
    expect(to).toBe('2027-10-03');
  });

  test("without semester dates, spans the semester's lessons and stays the same", async () => {
    const c = await classOf(uni);
    const rows = ['2027-01-05', '2027-02-25', '2027-03-10', '2027-05-20'].map((date) => ({ date }));
    await ok(
      c.send([{ date: '2026-12-01', semester: 3 }, ...rows.map((r) => ({ ...r, semester: 4 }))]),
    );
    const { body } = await c.student.get('/timetable');
    expect(body).toMatchObject({ from: '2027-01-04', to: '2027-05-23', lessons: { length: 4 } });
    expect((await timetableOn(c, '2027-02-17T02:00+05:00')).body).toEqual(body);
  });

  test('always covers today and the next 14 days, even with no lessons', async () => {
    const c = await classOf(uni);
    for (const [today, needed] of [
      ['2027-02-28', '2027-03-14'],
      ['2027-12-31', '2028-01-14'],
    ]) {
      const { from, to } = (await timetableOn(c, `${today}T02:00+05:00`)).body;
      expect([from <= today, to >= needed]).toEqual([true, true]);
    }
  });
});

describe('the calendar feed', () => {
  const eventsAt = async (url) => {
    const response = await fetch(url);
    expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    return new ICAL.Component(ICAL.parse(await response.text()))
      .getAllSubcomponents('vevent')
      .map((event) =>
        Object.fromEntries(
          event.getAllProperties().map((p) => [p.name, String(p.getFirstValue())]),
        ),
      );
  };

  test('keeps its ids through changes, shows cancellations, and keeps text as text', async () => {
    const c = await classOf(uni);
    const subject = `Oʻzbek tili; "А, Б" \\ ${'Жуда узун 😀 '.repeat(12)}END:VEVENT`;
    await ok(c.send([{ date: '2027-02-10', subject, teacher: 'A; B', building: 'B,1' }]));
    const { url } = await ok(c.student.post('/calendar-feed'));
    const [event] = await eventsAt(url);
    expect(event).toMatchObject({
      summary: subject,
      location: '408, B,1',
      description: 'Lecture\nA; B',
      dtstart: '2027-02-10T05:00:00Z',
      dtend: '2027-02-10T06:20:00Z',
      status: 'CONFIRMED',
    });
    const change = { status: 'cancelled', start: at(11, '10:00'), room: '1\r\nBEGIN:VEVENT' };
    await ok(c.edit((await c.lessons())[0], change));
    expect(await eventsAt(url)).toMatchObject([
      {
        uid: event.uid,
        sequence: '1',
        status: 'CANCELLED',
        summary: `Lesson cancelled: ${subject}`,
        dtstart: '2027-02-11T05:00:00Z',
        location: '1 BEGIN:VEVENT, B,1',
      },
    ]);
  });

  test('is private, replaceable and revocable, and closed while a student is suspended', async () => {
    const { student } = await classOf(uni);
    const statusAt = async ({ url }) => (await fetch(url)).status;
    expect(await ok(student.get('/calendar-feed'))).toEqual({ url: null });
    const old = await ok(student.post('/calendar-feed'));
    const feed = await ok(student.post('/calendar-feed'));
    expect(await ok(student.get('/calendar-feed'))).toEqual(feed);
    expect(await ok((await uni.addStudent()).get('/calendar-feed'))).toEqual({ url: null });
    expect([await statusAt(old), await statusAt(feed)]).toEqual([404, 200]);

    const suspend = (suspended) =>
      ok(uni.office.put(`/office/students/${student.studentNo}/suspension`, { suspended }));
    await suspend(true);
    expect(await statusAt(feed)).toBe(403);
    await suspend(false);
    await ok((await uni.signIn(student.studentNo)).delete('/calendar-feed'));
    expect(await statusAt(feed)).toBe(404);
  });
});
