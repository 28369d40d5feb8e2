import { describe, expect, onTestFinished, test } from 'vitest';
import { scheduleExam, teachersOfStudent } from '../../src/timetable';
import { ok, openSocket, startUniversity } from '../support/server';
import { at, classOf, lessonsOf, noticesOf, WHOLE_YEAR } from './support';

const uni = await startUniversity();
const WEEK = [{ date: '2027-02-10' }, { date: '2027-02-11' }, { date: '2027-02-12' }];

async function classWith(rows = WEEK, fields = {}) {
  const c = await classOf(uni, fields);
  await ok(c.send(rows));
  return { ...c, stored: await c.lessons() };
}

describe('editing', () => {
  test('room and time edited: one row, in the right place, with the old values', async () => {
    const c = await classWith();
    const [first, second, third] = c.stored;
    await ok(c.edit(first, { room: '12' }));
    await ok(c.edit(first, { start: '2027-02-11T13:30+05:00' }));
    const previous = { room: '408', start: first.start, end: first.end };
    const edited = { ...first, room: '12', start: at(11, '13:30'), end: at(11, '14:50'), previous };
    expect(await c.lessons()).toEqual([second, edited, third]);
    await ok(c.edit(first, previous));
    expect(await c.lessons()).toEqual(c.stored);
  });

  test('a bad or misspelt edit is refused', async () => {
    const c = await classWith([WEEK[0]]);
    const times = [{ end: at(10, '09:00') }, { end: at(12, '11:00') }, { start: '10:00' }];
    for (const change of [...times, { rooom: '12' }, { status: 'gone' }]) {
      expect((await c.edit(c.stored[0], change)).status).toBe(400);
    }
    expect(await c.lessons()).toEqual(c.stored);
  });

  test('only the office edits, and only what exists', async () => {
    const c = await classWith([WEEK[0]]);
    const path = `/office/lessons/${c.stored[0].id}`;
    expect((await c.student.patch(path, { room: '1' })).status).toBe(401);
    expect((await c.edit({ id: 'none' }, { room: '1' })).status).toBe(404);
    const lesson = { group: 'none', subject: 'A', start: at(10, '10:00'), end: at(10, '11:00') };
    expect((await uni.office.post('/office/lessons', lesson)).status).toBe(404);
  });

  test('a shared lecture is added once, and edited or deleted for one group or all', async () => {
    const [a, b, elsewhere] = [await classOf(uni), await classOf(uni), await classOf(uni)];
    const lecture = {
      subject: 'Falsafa',
      start: at(10, '10:00'),
      end: at(10, '11:20'),
      room: 'H1',
    };
    const add = () =>
      uni.office.post(
        '/office/lessons',
        { ...lecture, group: [a.group, b.group] },
        { 'idempotency-key': a.group },
      );
    const { lessons } = await ok(add());
    expect((await ok(add())).lessons).toEqual(lessons);
    await ok(
      uni.office.post('/office/lessons', { ...lecture, group: elsewhere.group, room: 'H2' }),
    );
    const [own] = await a.lessons();

    await ok(a.edit(own, { room: 'H3' }, 'allGroups=true'));
    await ok(a.edit(own, { status: 'cancelled' }));
    expect(await b.lessons()).toMatchObject([{ room: 'H3', status: 'scheduled', change: 'added' }]);
    await ok(uni.office.delete(`/office/lessons/${own.id}?allGroups=true`));
    expect([await a.lessons(), await b.lessons()]).toEqual([[], []]);
    expect(await elsewhere.lessons()).toMatchObject([{ room: 'H2' }]);
  });

  test('a lesson with marks cannot be deleted', async () => {
    const c = await classWith([{ date: '2027-02-08' }]);
    const mark = { date: '2027-02-08', start: '10:00', status: 'absent' };
    await ok(uni.importFile('attendance', [{ studentNo: c.student.studentNo, ...mark }]));
    expect(await uni.office.delete(`/office/lessons/${c.stored[0].id}`)).toMatchObject({
      status: 409,
      body: { code: 'lesson_marked' },
    });
    expect(await c.lessons()).toEqual(c.stored);
  });

  test('the office lists lessons, and goes on after the last that it has', async () => {
    const c = await classWith();
    const list = async (query) =>
      (await ok(uni.office.get(`/office/lessons?${WHOLE_YEAR}&group=${c.group}${query}`))).lessons;
    expect(await list('')).toMatchObject(c.stored.map((each) => ({ ...each, imported: true })));
    expect(await list(`&after=${c.stored[0].id}`)).toMatchObject(c.stored.slice(1));
  });
});

describe('notifications', () => {
  test('each change makes one notice, which says what changed', async () => {
    const c = await classWith([{ ...WEEK[0], teacher: 'A', building: 'B bino' }]);
    const [lesson] = c.stored;
    const changes = [
      { room: '12' },
      { room: '12' },
      { teacherName: 'B' },
      { type: 'seminar' },
      { start: at(11, '08:30') },
      { status: 'cancelled' },
      { room: '13' },
      { status: 'scheduled' },
    ];
    for (const change of changes) await ok(c.edit(lesson, change));
    await ok(uni.office.delete(`/office/lessons/${lesson.id}`));
    const notices = await c.notices();
    expect(notices.map(({ title, body }) => [title, ...body.split('\n')])).toEqual([
      ['Room changed: Algebra', '10 February, 10:00–11:20', 'Room: 408, B bino → 12, B bino'],
      [
        'Teacher changed: Algebra',
        '10 February, 10:00–11:20',
        'Room: 12, B bino',
        'Teacher: A → B',
      ],
      [
        'Lesson moved: Algebra',
        '10 February, 10:00–11:20 → 11 February, 08:30–09:50',
        'Room: 12, B bino',
      ],
      ['Lesson cancelled: Algebra', '11 February, 08:30–09:50'],
      ['Lesson back on: Algebra', '11 February, 08:30–09:50', 'Room: 13, B bino'],
      ['Lesson removed: Algebra', '11 February, 08:30–09:50'],
    ]);
    expect(notices[0].targetRoute).toBe(`/?lesson=${lesson.id}`);
    expect(notices.at(-1).targetRoute).toBe('/?day=2027-02-11');
  });

  test("a notice is in the student's language, and only for those whose lesson it is", async () => {
    const c = await classWith([{ ...WEEK[0], subgroup: 1 }], { subgroup: 1, locale: 'ru' });
    const mate = await uni.addStudent({ group: c.group, subgroup: 1, locale: 'uz' });
    const other = await uni.addStudent({ group: c.group, subgroup: 2 });
    await ok(c.edit(c.stored[0], { status: 'cancelled' }));
    expect(await c.notices()).toMatchObject([
      { title: 'Занятие отменено: Algebra', body: '10 февраля, 10:00–11:20' },
    ]);
    expect(await noticesOf(mate)).toMatchObject([{ title: 'Dars bekor qilindi: Algebra' }]);
    expect(await noticesOf(other)).toEqual([]);
  });

  test('only the next 14 days are news, whichever way a lesson moves', async () => {
    const c = await classWith([{ date: '2027-02-08' }, WEEK[0], { date: '2027-02-24' }]);
    const [past, near, far] = c.stored;
    await ok(c.edit(past, { room: '1' }));
    await ok(c.edit(far, { room: '1' }));
    expect(await c.notices()).toEqual([]);
    await ok(c.edit(near, { start: at(27, '10:00') }));
    await ok(c.edit(far, { start: at(15, '10:00') }));
    expect(await c.notices()).toHaveLength(2);
  });

  test('an import that changes many lessons makes one summary', async () => {
    const c = await classWith();
    const rows = [WEEK[0], { ...WEEK[1], room: '1' }, { ...WEEK[2], status: 'cancelled' }];
    await ok(c.send([...rows, { date: '2027-02-13' }, { date: '2027-02-16' }]));
    expect(await c.notices()).toMatchObject([
      {
        body: '4 lessons have changed. The first is on Thursday, 11 February.',
        targetRoute: '/?day=2027-02-11',
      },
    ]);
    expect((await c.lessons()).slice(3).map(({ change }) => change)).toEqual(['added', undefined]);
  });

  test("a later term's first import makes none either", async () => {
    const c = await classWith([{ date: '2026-12-01', semester: 3 }]);
    await ok(c.send(WEEK.map((row) => ({ ...row, semester: 4 }))));
    expect(await c.notices()).toEqual([]);
  });

  test('an open app is told, and what it then reads is new', async () => {
    const c = await classWith([WEEK[0]]);
    const socket = await openSocket(uni.url, '/events', c.student.accessToken);
    onTestFinished(() => socket.close());
    await ok(c.student.get('/timetable'));
    await ok(c.edit(c.stored[0], { room: '12' }));
    await expect
      .poll(() => socket.messages, { timeout: 20_000 })
      .toContainEqual({ type: 'changed', topics: ['timetable'] });
    expect((await ok(c.student.get('/timetable'))).lessons).toMatchObject([{ room: '12' }]);
  });
});

describe('holidays', () => {
  const name = { uz: 'Bayram', ru: 'Праздник', en: 'Feast' };
  const statuses = async (c) => (await c.lessons()).map(({ status }) => status);
  async function setHoliday(path) {
    await ok(uni.office.put(`/office/holidays/${path}`, { name }));
    onTestFinished(() => uni.office.delete(`/office/holidays/${path}`));
  }

  test("one cancels its day's lessons, also later imports, and its removal restores them", async () => {
    const early = { date: '2027-02-17', start: '02:00', end: '03:00' };
    const off = { date: '2027-02-17', start: '15:00', end: '16:00', status: 'cancelled' };
    const rows = [{ date: '2027-02-16' }, early, off];
    const c = await classWith(rows);
    await setHoliday('2027-02-17');
    expect(await c.notices()).toMatchObject([
      { title: 'Feast', body: 'No lessons: 17 February', targetRoute: '/?day=2027-02-17' },
    ]);
    expect(await ok(c.send([...rows, { date: '2027-02-17' }]))).toMatchObject({ unchanged: 3 });
    expect(await statuses(c)).toEqual(['scheduled', 'cancelled', 'cancelled', 'cancelled']);
    const holidays = [{ date: '2027-02-17', name }];
    expect((await ok(c.student.get('/timetable'))).holidays).toEqual(holidays);
    expect(await ok(uni.office.get('/office/holidays'))).toEqual({ holidays });

    await ok(uni.office.delete('/office/holidays/2027-02-17'));
    expect(await statuses(c)).toEqual(['scheduled', 'scheduled', 'scheduled', 'cancelled']);
    expect((await ok(c.student.get('/timetable'))).holidays).toEqual([]);
    expect(await c.notices()).toHaveLength(2);
    expect((await uni.office.delete('/office/holidays/2027-02-17')).status).toBe(404);
  });

  test('a lesson can be moved off one, or held in spite of it', async () => {
    const c = await classWith([{ date: '2027-02-18' }, { date: '2027-02-19' }]);
    await setHoliday('2027-02-18?through=2027-02-19');
    expect(await c.notices()).toMatchObject([{ body: 'No lessons: 18 February – 19 February' }]);
    await ok(c.edit(c.stored[0], { status: 'scheduled' }));
    await ok(c.edit(c.stored[0], { room: '1' }));
    await ok(c.edit(c.stored[1], { start: at(20, '10:00') }));
    await setHoliday('2027-02-18');
    expect(await statuses(c)).toEqual(['scheduled', 'scheduled']);
  });

  test('a student with no lessons that day still learns its name', async () => {
    const c = await classWith([WEEK[0]]);
    await ok(c.student.get('/timetable'));
    await setHoliday('2027-02-21');
    expect((await ok(c.student.get('/timetable'))).holidays).toHaveLength(1);
    expect(await c.notices()).toEqual([]);
  });
});

test('an exam is a lesson of those who sit it, which only its own feature changes', async () => {
  const c = await classWith([WEEK[0], WEEK[2]]);
  const mate = await uni.addStudent({ group: c.group });
  const exam = {
    examId: 'exam-1',
    subjectId: c.stored[0].subjectId,
    studentIds: [c.student.id],
    start: at(11, '09:00'),
    end: at(11, '11:00'),
    room: '5',
    cancelled: false,
  };
  const schedule = (change) =>
    uni.portal.transaction((tx) => scheduleExam(uni.portal, tx, { ...exam, ...change }));
  await schedule({});
  const [, sitting] = await c.lessons();
  expect(sitting).toMatchObject({ type: 'exam', examId: 'exam-1', room: '5' });
  expect(await lessonsOf(mate)).toEqual(c.stored);
  expect((await c.edit(sitting, { room: '6' })).status).toBe(409);
  expect(await ok(c.send([WEEK[0], WEEK[2]]))).toMatchObject({ unchanged: 2 });
  await schedule({ studentIds: null, room: '6' });
  expect((await lessonsOf(mate))[1]).toMatchObject({ id: sitting.id, previous: { room: '5' } });
  expect(await teachersOfStudent(uni.portal, mate.id)).toEqual([
    { name: `Teacher of ${c.group}`, subjects: ['Algebra'] },
  ]);
});
