import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { OFFICE_KEY } from '../support/client';
import { ok, startUniversity, unique } from '../support/server';

const uni = await startUniversity();
const FEBRUARY = '/lessons?from=2027-02-01T00:00Z&to=2027-03-01T00:00Z';
const lessonsOf = async (student) => (await ok(student.get(FEBRUARY))).lessons;
const sendJson = (kind, json, query) => uni.importFile(kind, JSON.stringify(json), query);

const COMMON = {
  subject: { id: 7, name: 'Fizika' },
  semester: { code: '13', name: '3-semestr' },
  trainingType: { code: '12', name: 'Laboratoriya' },
  lessonPair: { start_time: '8:30', end_time: '9:50' },
  lesson_date: Date.parse('2027-02-08') / 1000,
};
const scheduleItem = (group, fields = {}) => ({
  ...COMMON,
  id: 501,
  group: { name: group },
  auditorium: { name: '408  MTF', building: { name: 'Bosh bino' } },
  employee: { name: 'KARIMOVA N.' },
  ...fields,
});

describe('HEMIS', () => {
  test('a schedule reads the same in each envelope, with midnight in UTC or here', async () => {
    const student = await uni.addStudent();
    const items = [scheduleItem(student.group)];
    expect(await ok(sendJson('timetable', items))).toMatchObject({
      created: 1,
      ignoredColumns: [],
    });
    const localMidnight = [
      { ...items[0], lesson_date: Date.parse('2027-02-08T00:00+05:00') / 1000 },
    ];
    const pagination = { totalCount: 1, page: 1, pageCount: 1 };
    for (const json of [{ data: items }, { data: { items, pagination } }, localMidnight]) {
      const report = await ok(sendJson('timetable', json));
      expect(report).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
      expect(report.warnings).toBeUndefined();
    }
    expect(await lessonsOf(student)).toMatchObject([
      {
        start: '2027-02-08T03:30:00.000Z',
        end: '2027-02-08T04:50:00.000Z',
        subjectName: 'Fizika',
        type: 'lab',
        room: '408 MTF',
        building: 'Bosh bino',
        teacherName: 'KARIMOVA N.',
      },
    ]);
  });

  test('one page of several says so, and may cancel nothing', async () => {
    const items = [scheduleItem(unique('g'), { auditorium: null, employee: null })];
    const json = { data: { items, pagination: { totalCount: 450, page: 1, pageCount: 3 } } };
    expect((await ok(sendJson('timetable', json))).warnings).toEqual([
      'the file holds only page 1 of 3; import the other pages too',
    ]);
    expect((await sendJson('timetable', json, 'missing=cancel')).status).toBe(422);
  });

  test('an absence finds its student by HEMIS id, and its lesson', async () => {
    const student = await uni.addStudent({ hemisId: '9001', semester: 3 });
    await ok(sendJson('timetable', [scheduleItem(student.group)]));
    const absence = { ...COMMON, student: { id: 9001, name: 'A' }, absent_on: 0, absent_off: 2 };
    expect(await ok(sendJson('attendance', { data: [absence] }))).toMatchObject({ created: 1 });
    expect((await ok(student.get('/attendance'))).subjects).toMatchObject([{ unexcusedHours: 2 }]);
  });

  test.each([
    [
      'timetable',
      [scheduleItem('g'), scheduleItem('g', { lessonPair: null })],
      { row: 2, column: 'lessonPair' },
    ],
    ['timetable', [scheduleItem('g', { lesson_date: 1.8e12 })], { column: 'lesson_date' }],
    [
      'timetable',
      [scheduleItem('g', { absent_off: 2 })],
      { cause: expect.stringMatching(/import it as attendance/) },
    ],
    ['attendance', [scheduleItem('g')], { row: 1, column: 'student' }],
    ['timetable', { success: false }, { cause: expect.stringMatching(/no HEMIS export/) }],
    ['students', [], { cause: expect.stringMatching(/timetable and attendance only/) }],
  ])('a wrong %s file is refused (%#)', async (kind, json, body) => {
    expect(await sendJson(kind, json)).toMatchObject({ status: 422, body });
  });
});

test("a calendar's occurrence that moves stays the same lesson", async () => {
  const student = await uni.addStudent();
  const event = (lines) =>
    `BEGIN:VEVENT\nUID:u\nSUMMARY:Fizika\nDURATION:PT80M\n${lines}\nEND:VEVENT\n`;
  const send = (events) =>
    ok(
      uni.importFile(
        'timetable',
        `BEGIN:VCALENDAR\n${events}END:VCALENDAR`,
        `group=${student.group}`,
      ),
    );
  const series = event('DTSTART:20270209T100000\nRRULE:FREQ=WEEKLY;COUNT=3');
  expect(await send(series)).toMatchObject({ created: 3 });
  const before = await lessonsOf(student);

  const moved = event('RECURRENCE-ID:20270216T100000\nDTSTART:20270217T233000');
  expect(await send(series + moved)).toMatchObject({ created: 0, updated: 1, unchanged: 2 });
  expect((await lessonsOf(student))[1]).toMatchObject({
    id: before[1].id,
    start: '2027-02-17T18:30:00.000Z',
    end: '2027-02-17T19:50:00.000Z',
  });
});

describe('past a limit', () => {
  test('a file over 100 MB is refused by its declared length, before it is sent', async () => {
    const request = httpRequest(`${uni.url}/office/imports/students`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${OFFICE_KEY}`,
        'content-type': 'multipart/form-data; boundary=a',
        'content-length': 101 * 2 ** 20,
      },
    });
    request.flushHeaders();
    const [reply] = await once(request, 'response');
    expect([reply.statusCode, (await readJson(reply)).message]).toEqual([413, 'File over 100 MB.']);
    request.destroy();
  });

  test('weekly rows that make over a million lessons are refused', async () => {
    const groups = Array.from({ length: 20 }, () => unique('g'));
    const year = { semester: 1, start: '2027-01-04', end: '2027-12-31' };
    const semesters = groups.map((group) => ({ group, ...year }));
    await ok(uni.importFile('semesters', semesters));
    const row = { weekday: 'Monday', start: '10:00', end: '11:20', subject: 'Fizika' };
    const rows = Array(1000).fill({ ...row, group: groups.join() });
    const { body } = await uni.importFile('timetable', rows);
    expect(body).toMatchObject({ code: 'bad_file', cause: expect.stringMatching(/over 1000000/) });
  });
});

test('every template imports whole, and a second time changes nothing', async () => {
  const folder = new URL('../../../docs/templates/', import.meta.url);
  const order = [
    'students',
    'semesters',
    'subjects',
    'timetable',
    'enrolments',
    'attendance',
    'exams',
    'grades',
    'invoices',
  ];
  const kindOf = (file) => file.split(/[-.]/)[0];
  const files = readdirSync(folder).sort(
    (a, b) => order.indexOf(kindOf(a)) - order.indexOf(kindOf(b)) || a.length - b.length,
  );
  expect(files[0]).toBe('students.csv');
  for (const file of files) {
    const send = () =>
      ok(uni.importFile(kindOf(file), readFileSync(new URL(file, folder)), 'missing=keep'));
    const first = await send();
    expect(first, file).toMatchObject({ skipped: 0, ignoredColumns: [] });
    expect(first.created, file).toBeGreaterThan(0);
    expect(await send(), file).toMatchObject({ created: 0, updated: 0 });
  }
});
