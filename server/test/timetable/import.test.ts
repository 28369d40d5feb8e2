import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { ok, startUniversity, unique } from '../support/server';
import { at, classOf, lessonsOf } from './support';

const uni = await startUniversity();
const WEEK = [{ date: '2027-02-10' }, { date: '2027-02-11' }, { date: '2027-02-12' }];
const field = (list, name) => list.map((each) => each[name]);

describe('matching', () => {
  test('a first import is silent, and the same file again changes nothing', async () => {
    const c = await classOf(uni);
    expect(await ok(c.send(WEEK, 'dryRun=true'))).toMatchObject({ created: 3, dryRun: true });
    expect(await c.lessons()).toEqual([]);
    expect(await ok(c.send(WEEK))).toMatchObject({ created: 3, newSubjects: ['Algebra'] });
    const before = await c.lessons();
    expect(before[0]).toEqual({
      id: expect.any(String),
      subjectId: expect.any(String),
      subjectName: 'Algebra',
      start: '2027-02-10T05:00:00.000Z',
      end: '2027-02-10T06:20:00.000Z',
      room: '408',
      building: '',
      teacherName: `Teacher of ${c.group}`,
      type: 'lecture',
      status: 'scheduled',
      subgroup: null,
    });
    expect(await ok(c.send(WEEK))).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 3,
      newSubjects: [],
    });
    expect(await c.lessons()).toEqual(before);
    expect(await c.notices()).toEqual([]);
  });

  test('a lesson with a source id keeps our id when its time and room change', async () => {
    const c = await classOf(uni);
    await ok(c.send([{ date: '2027-02-10', id: 7 }]));
    const [{ id }] = await c.lessons();
    const moved = { date: '2027-03-15', start: '13:30', end: '14:50', room: '12', id: 7 };
    expect(await ok(c.send([moved]))).toMatchObject({ created: 0, updated: 1 });
    expect(await c.lessons()).toMatchObject([
      { id, room: '12', previous: { start: at(10, '10:00'), end: at(10, '11:20'), room: '408' } },
    ]);
  });

  test('HEMIS and a table describe one lesson, and a column left out keeps its values', async () => {
    const c = await classOf(uni);
    const item = {
      id: 1060523,
      lesson_date: Date.parse('2027-02-10') / 1000,
      lessonPair: { start_time: '10:00', end_time: '11:20' },
      subject: { name: 'Oʻzbek tili ' },
      group: { name: c.group },
      semester: { code: '13' },
      trainingType: { code: '12' },
      auditorium: { name: '408', building: { name: 'Bosh bino' } },
      employee: { name: 'N. Karimova' },
    };
    await ok(uni.importFile('timetable', JSON.stringify([item])));
    const [first] = await c.lessons();
    const table = `id,date,start,end,subject,room\nA1,10.02.2027,10.00,11.20,O'ZBEK TILI,409`;
    expect(await ok(uni.importFile('timetable', table, `group=${c.group}`))).toMatchObject({
      created: 0,
      updated: 1,
    });
    expect(await c.lessons()).toEqual([{ ...first, room: '409', previous: { room: '408' } }]);
    expect(await c.subjects()).toMatchObject([{ semester: 3 }]);
  });

  test('parallel lessons with different ids stay apart, in one file or in two', async () => {
    const c = await classOf(uni);
    const [a, b, third] = ['a', 'b', 'c'].map((id) => ({ date: '2027-02-10', id, room: id }));
    await ok(c.send([a, b]));
    const before = await c.lessons();
    expect(await ok(c.send([b, a]))).toMatchObject({ unchanged: 2 });
    expect(await ok(c.send([third], 'missing=keep'))).toMatchObject({ created: 1, kept: 2 });
    expect(await c.lessons()).toEqual(expect.arrayContaining(before));
    const renumbered = [third, b, a].map((row) => ({ ...row, id: `new ${row.id}` }));
    expect(await ok(c.send(renumbered))).toMatchObject({ unchanged: 3 });
  });

  test("ids that are only row numbers do not move last week's lessons to this one", async () => {
    const c = await classOf(uni);
    const week = (monday) =>
      [0, 1, 2, 3, 4].map((day) => ({ id: day + 1, date: `${monday + day}.02.2027` }));
    await ok(c.send(week(1)));
    expect(await c.send(week(8))).toMatchObject({ status: 422, body: { row: 2, column: 'id' } });
  });

  test('a cancelled lesson and its replacement share a slot', async () => {
    const c = await classOf(uni);
    await ok(c.send([WEEK[0]]));
    const [{ id }] = await c.lessons();
    const rows = [
      { ...WEEK[0], room: '12' },
      { ...WEEK[0], status: 'bekor qilindi' },
    ];
    expect(await ok(c.send(rows))).toMatchObject({ created: 1, updated: 1 });
    expect(await ok(c.send(rows))).toMatchObject({ unchanged: 2 });
    expect((await c.lessons()).toSorted((x, y) => x.room.localeCompare(y.room))).toMatchObject([
      { room: '12', status: 'scheduled', change: 'added' },
      { id, room: '408', status: 'cancelled' },
    ]);
  });

  test('an office edit stands until its own source row changes', async () => {
    const c = await classOf(uni);
    await ok(c.send(WEEK));
    const [first] = await c.lessons();
    await ok(c.edit(first, { room: '999', start: at(20, '08:30') }));
    const otherRowChanged = [WEEK[0], { ...WEEK[1], room: '1' }, WEEK[2]];
    expect(await ok(c.send(otherRowChanged))).toMatchObject({ updated: 1, unchanged: 2 });
    expect((await c.lessons())[2]).toMatchObject({ id: first.id, room: '999' });
    await ok(c.send([{ ...WEEK[0], room: '500' }]));
    expect((await c.lessons())[0]).toEqual({ ...first, room: '500', previous: { room: '408' } });
  });

  test('a file that catches up with the office makes no second lesson and no news', async () => {
    const c = await classOf(uni);
    await ok(c.send([WEEK[0]]));
    await ok(c.edit((await c.lessons())[0], { start: at(11, '10:00') }));
    const { room, teacher: teacherName, subject, type } = c.row({});
    const times = { start: at(12, '10:00'), end: at(12, '11:20') };
    const extra = { ...times, group: c.group, subject, type, room, teacherName };
    await ok(uni.office.post('/office/lessons', extra));
    expect(await ok(c.send(WEEK.slice(1)))).toMatchObject({ created: 0, unchanged: 2 });
    expect(await c.notices()).toHaveLength(2);
  });

  test('after a merge, the misspelt name finds the same lessons', async () => {
    const c = await classOf(uni);
    const rows = [WEEK[0], { ...WEEK[1], subject: 'Algebar' }];
    expect((await ok(c.send(rows))).newSubjects).toEqual(['Algebar', 'Algebra']);
    await c.lessons();
    const [wrong, right] = await c.subjects();
    await ok(uni.office.post(`/office/subjects/${wrong.id}/merge`, { into: right.id }));
    expect(field(await c.lessons(), 'subjectName')).toEqual(['Algebra', 'Algebra']);
    expect(await ok(c.send(rows))).toMatchObject({ unchanged: 2, newSubjects: [] });
  });
});

describe('lessons that a file leaves out', () => {
  const WITH_A_GAP = [{ ...WEEK[0], room: '1' }, WEEK[2]];

  test('are listed in a refusal, or kept', async () => {
    const c = await classOf(uni);
    await ok(c.send(WEEK));
    const before = await c.lessons();
    const { status, body } = await c.send(WITH_A_GAP);
    expect(status).toBe(409);
    expect(body.message).toContain('--missing keep or --missing cancel');
    expect(body.missingLessons).toMatchObject([
      { id: before[1].id, date: '2027-02-11', start: '10:00', subject: 'Algebra' },
    ]);
    expect(await c.lessons()).toEqual(before);
    expect(await ok(c.send(WITH_A_GAP, 'missing=keep'))).toMatchObject({ updated: 1, kept: 1 });
    expect((await c.lessons())[1]).toEqual(before[1]);
  });

  test('are cancelled, never deleted, and return with their row', async () => {
    const c = await classOf(uni);
    await ok(c.send(WEEK));
    expect(await ok(c.send(WITH_A_GAP, 'missing=cancel'))).toMatchObject({ cancelled: 1 });
    const [, cancelled] = await c.lessons();
    expect(cancelled.status).toBe('cancelled');
    expect(await ok(c.send(WITH_A_GAP))).toMatchObject({ unchanged: 2, cancelled: 0 });
    await ok(c.send(WEEK));
    expect((await c.lessons())[1]).toEqual({
      ...cancelled,
      status: 'scheduled',
      change: 'restored',
    });
  });

  test("do not include those outside its span, another group's or the office's own", async () => {
    const [c, other] = [await classOf(uni), await classOf(uni)];
    await ok(other.send(WEEK));
    await ok(c.send([{ date: '2027-02-08' }, ...WEEK, { date: '2027-02-15' }]));
    const times = { start: at(11, '15:00'), end: at(11, '16:00') };
    await ok(uni.office.post('/office/lessons', { group: c.group, subject: 'Extra', ...times }));
    expect(await ok(c.send(WEEK))).toMatchObject({ unchanged: 3, missingLessons: [] });
  });
});

describe('reading rows', () => {
  test.each([
    [{ end: '09:00' }, 'end', 'is not after the start'],
    [{ end: '10:00' }, 'end', 'is not after the start'],
    [{ date: '' }, 'date', 'neither a date nor a weekday'],
    [{ date: '', weekday: 'Juma' }, 'date', 'the cell is empty'],
    [{ weekday: 'Juma' }, 'weekday', 'is a thursday, not a friday'],
    [{ group: '' }, 'group', '--group'],
    [{ type: 'party' }, 'type', 'is not one of'],
    [{ endDate: '2027-02-20' }, 'endDate', 'over 24 hours'],
    [{ ...WEEK[0], room: '2', id: '' }, 'subject', 'row 2 has the same group, subject and start'],
    [{ date: '', weekday: 'Juma', weeks: 'all' }, 'weekday', 'import semesters first'],
  ])('%o is refused by row, with nothing stored', async (values, column, cause) => {
    const group = unique('g');
    const usual = { start: '10:00', end: '11:20', group, subject: 'Algebra' };
    const rows = [WEEK[0], { ...WEEK[1], ...values }].map((row) => ({ ...usual, ...row }));
    expect(await uni.importFile('timetable', rows)).toMatchObject({
      status: 422,
      body: { row: 3, column, cause: expect.stringContaining(cause) },
    });
    expect((await uni.office.get(`/office/subjects?group=${group}`)).body.subjects ?? []).toEqual(
      [],
    );
  });

  test('a repeated row is skipped, and an id with two meanings refused', async () => {
    const c = await classOf(uni);
    expect(await ok(c.send([WEEK[0], WEEK[0]]))).toMatchObject({ created: 1, skipped: 1 });
    const { body } = await c.send(WEEK.map((row) => ({ ...row, id: 1 })));
    expect(body).toMatchObject({ row: 3, column: 'id' });
  });

  test.each([
    'Dars jadvali\n\nSana;Boshlanishi;Tugashi;Fan;Mashg‘ulot turi;Xona;Bino;O`qituvchi;Kichik guruh;Holati\n' +
      '10.02.2027;8.30;9.50;Fizika;Ma’ruza;12;B;A. Ali;1-kichik guruh;Bekor qilindi',
    'Дата,День недели,Начало,Конец,Дисциплина,Вид занятия,Ауд.,Корпус,Преподаватель,Подгруппа,Статус\n' +
      '10.02.27,Ср,8:30,9:50,Fizika,ЛЕКЦИЯ,12,B,A. Ali,Подгруппа 1,отменено',
  ])('Uzbek and Russian tables read as an English one does', async (file) => {
    const c = await classOf(uni);
    const report = await ok(uni.importFile('timetable', file, `group=${c.group}`));
    expect(report.ignoredColumns).toEqual([]);
    expect(await c.lessons()).toMatchObject([
      {
        start: at(10, '08:30'),
        end: at(10, '09:50'),
        type: 'lecture',
        room: '12',
        building: 'B',
        teacherName: 'A. Ali',
        subgroup: '1',
        status: 'cancelled',
      },
    ]);
  });

  test('several groups in a cell share a lecture; a comma in brackets is part of a name', async () => {
    const [c, other] = [await classOf(uni), await classOf(uni)];
    const third = `${unique('g')} (rus, kechki)`;
    const rows = [{ ...WEEK[0], id: 1, group: `${c.group}, ${other.group}; ${third}` }];
    expect(await ok(c.send(rows))).toMatchObject({ created: 3, newGroups: [third] });
    expect(await ok(c.send(rows))).toMatchObject({ unchanged: 3 });
    expect(await other.lessons()).toMatchObject([{ start: at(10, '10:00'), room: '408' }]);
  });

  test('a lesson may pass midnight', async () => {
    const c = await classOf(uni);
    await ok(c.send([{ ...WEEK[0], start: '23:00', end: '01:00', endDate: '2027-02-11' }]));
    const range = `from=${at(11, '00:30')}&to=${at(12, '00:00')}`;
    expect(await lessonsOf(c.student, range)).toMatchObject([{ end: at(11, '01:00') }]);
  });
});

test('a subgroup that none of the students is in is imported with a warning', async () => {
  const rows = ['1', '3', '3'].map((subgroup, index) => ({ date: `2027-02-1${index}`, subgroup }));
  const divided = await classOf(uni, { subgroup: '1' });
  expect(await ok(divided.send(rows))).toMatchObject({
    created: 3,
    warnings: [expect.stringMatching(/^row 3, column "subgroup": no student .* subgroup 3/)],
  });
  // Students in no subgroup see them all.
  expect((await ok((await classOf(uni)).send(rows))).warnings).toBeUndefined();
});

describe('weekly rows and semesters', () => {
  const daysOf = (lessons, name) =>
    lessons
      .filter(({ subjectName }) => subjectName === name)
      .map(({ start }) => start.slice(5, 10));

  test('odd and even weeks count from the week in which the semester starts', async () => {
    const c = await classOf(uni);
    await c.setSemester(4, '2027-02-03', '2027-03-02');
    const rows = [
      { weekday: 'Seshanba', weeks: '', subject: 'All' },
      { weekday: 'Пн', weeks: 'нечетная', subject: 'Odd' },
      { weekday: 'Friday', weeks: 'juft', subject: 'Even' },
    ];
    await ok(c.send(rows));
    const lessons = await c.lessons();
    expect(daysOf(lessons, 'All')).toEqual(['02-09', '02-16', '02-23', '03-02']);
    expect(daysOf(lessons, 'Odd')).toEqual(['02-15', '03-01']);
    expect(daysOf(lessons, 'Even')).toEqual(['02-12', '02-26']);
    expect(field(await c.subjects(), 'semester')).toEqual([4, 4, 4]);
    expect(await ok(c.send(rows))).toMatchObject({ created: 0, updated: 0, unchanged: 8 });
  });

  test('a weekly row with an id moves to another weekday from a given day on', async () => {
    const c = await classOf(uni);
    await c.setSemester(4, '2027-02-01', '2027-02-27');
    await ok(c.send([{ weekday: 1, id: 'x' }]));
    const before = await c.lessons();
    expect(await ok(c.send([{ weekday: 3, id: 'x' }], 'from=2027-02-15'))).toMatchObject({
      updated: 2,
    });
    const after = await c.lessons();
    expect(daysOf(after, 'Algebra')).toEqual(['02-01', '02-08', '02-17', '02-24']);
    expect(field(after, 'id')).toEqual(field(before, 'id'));
  });

  test('a new weekly table leaves the lessons that are over as they were held', async () => {
    const c = await classOf(uni);
    await c.setSemester(4, '2027-02-01', '2027-02-20');
    await ok(c.send([{ weekday: 1 }, { weekday: 5, subject: 'Fizika' }]));
    const rows = [{ weekday: 3 }, { weekday: 5, subject: 'Fizika', room: '1' }];
    expect(await ok(c.send(rows, 'missing=cancel'))).toMatchObject({ cancelled: 1, skipped: 1 });
    const shown = ({ start, room, status }) => `${start.slice(8, 10)} ${room} ${status}`;
    expect((await c.lessons()).map(shown)).toEqual([
      '01 408 scheduled',
      '05 408 scheduled',
      '08 408 scheduled',
      '10 408 scheduled',
      '12 1 scheduled',
      '15 408 cancelled',
      '17 408 scheduled',
      '19 1 scheduled',
    ]);
    expect(await ok(c.send(rows))).toMatchObject({ created: 0, updated: 0, unchanged: 5 });
    const wholly = 'from=2027-02-01&missing=cancel';
    expect(await ok(c.send(rows, wholly))).toMatchObject({ created: 1, updated: 1, cancelled: 1 });
  });

  test('between semesters, weekly rows are for the coming one', async () => {
    const c = await classOf(uni);
    await c.setSemester(3, '2026-09-02', '2027-01-20');
    await c.setSemester(4, '2027-03-01', '2027-03-13');
    await ok(c.send([{ weekday: 'Monday' }]));
    expect(daysOf(await c.lessons(), 'Algebra')).toEqual(['03-01', '03-08']);
  });

  test('lessons imported before the semesters are known move to the right ones', async () => {
    const c = await classOf(uni);
    const rows = [{ date: '2026-12-01' }, WEEK[0], { ...WEEK[1], subject: 'Fizika' }];
    await ok(c.send(rows));
    const [, , physics] = await c.lessons();
    const grade = { studentNo: c.student.studentNo, subject: 'Algebra', semester: 1, score: 80 };
    await ok(uni.importFile('grades', [grade]));
    const semesters = [
      { group: c.group, semester: 3, start: '2026-09-02', end: '2027-01-20' },
      { group: c.group, semester: 4, start: '2027-02-01', end: '2027-06-01' },
    ];
    await ok(uni.importFile('semesters', semesters));
    const subjects = await c.subjects();
    const semesterOf = ({ subjectId }) => subjects.find(({ id }) => id === subjectId).semester;
    expect((await c.lessons()).map(semesterOf)).toEqual([3, 4, 4]);
    expect((await c.lessons())[2]).toEqual(physics);
    expect(subjects[0]).toMatchObject({ name: 'Algebra', semester: 1 });
    expect(await ok(c.send(rows))).toMatchObject({ unchanged: 3 });
  });

  test.each(['before', 'after'])(
    'with nothing else known, lessons join the semester of subjects imported %s them',
    async (order) => {
      const c = await classOf(uni);
      const subject = { group: c.group, subject: 'Algebra', semester: 3, classroomHours: 60 };
      const steps = [
        () => uni.importFile('subjects', [subject]),
        () => c.send([WEEK[0], { ...WEEK[1], subject: 'Sport' }]),
      ];
      for (const step of order === 'before' ? steps : steps.reverse()) await ok(step());
      expect(await c.subjects()).toMatchObject([
        { name: 'Algebra', semester: 3, classroomHours: 60 },
        { name: 'Sport', semester: 3 },
      ]);

      // The credits of an earlier semester, for the GPA, move nothing.
      await ok(uni.importFile('subjects', [{ ...subject, subject: 'Tarix', semester: 2 }]));
      expect(field(await c.subjects(), 'semester')).toEqual([2, 3, 3]);
    },
  );

  test('the two templates describe the same lessons', async () => {
    const send = (kind, name = kind) => {
      const file = new URL(`../../../docs/templates/${name}.csv`, import.meta.url);
      return ok(uni.importFile(kind, readFileSync(file)));
    };
    await send('semesters');
    expect(await send('timetable')).toMatchObject({ created: 4, ignoredColumns: [] });
    expect(await send('timetable', 'timetable-weekly')).toMatchObject({
      created: 64,
      unchanged: 3,
      updated: 1,
    });
  });

  test('a file of many batches is still all or nothing', async () => {
    const groups = Array.from({ length: 6 }, () => unique('g'));
    const dates = { semester: 1, start: '2027-01-04', end: '2027-12-31' };
    await ok(
      uni.importFile(
        'semesters',
        groups.map((group) => ({ group, ...dates })),
      ),
    );
    const rows = groups.flatMap((group) =>
      [1, 2, 3, 4, 5].flatMap((weekday) =>
        ['A', 'B'].map((subject) => ({
          group,
          weekday,
          subject,
          start: '9:00',
          end: '9:45',
          room: 1,
        })),
      ),
    );
    const clash = { ...rows.at(-1), room: 2 };
    expect((await uni.importFile('timetable', [...rows, clash])).status).toBe(422);
    expect(await ok(uni.importFile('timetable', rows))).toMatchObject({ created: 60 * 52 });
  });
});
