import { describe, expect, test } from 'vitest';
import { attendanceSchema } from '@portal/contract/attendance';
import { isBarred } from '../../src/attendance';
import { ok, startUniversity, unique } from '../support/server';
import { daily, decide, PDF, studentWith, YESTERDAY } from './support';

const uni = await startUniversity();
const SIXTY_HOURS = { hours: { Algebra: 60 } };
const lessonPath = ({ id }) => `/office/lessons/${id}`;
const transfer = ({ studentNo, fullName, faculty }, group) =>
  ok(uni.importFile('students', [{ studentNo, fullName, faculty, group }]));

describe('limits', () => {
  test('of 60 hours, 4 unexcused leave 5 lessons, 14 leave none, and 15 bar the final', async () => {
    const rows = daily(7);
    const short = { date: YESTERDAY, start: '14:00', end: '14:40' };
    const student = await studentWith(uni, [...rows, short], SIXTY_HOURS);
    const { subjectId } = student.lessons[0];

    await ok(student.importMarks(rows.slice(0, 2)));
    expect(await student.subject()).toMatchObject({ lessonsCanMiss: 5, limitedBy: 'subject' });
    await ok(student.importMarks(rows));
    const atTheEdge = { unexcusedHours: 14, barred: false, atRisk: true, lessonsCanMiss: 0 };
    expect(await student.subject()).toMatchObject(atTheEdge);
    expect(await isBarred(uni.portal, student.id, subjectId)).toBe(false);
    await ok(student.importMarks([short]));
    expect(await student.subject()).toMatchObject({ unexcusedHours: 15, barred: true });
    expect(await isBarred(uni.portal, student.id, subjectId)).toBe(true);
  });

  test('72 hours in the semester leave one lesson, 74 are at its limit and 76 over', async () => {
    const algebra = daily(2);
    const physics = daily(36, { subject: 'Fizika', start: '12:00', end: '13:20' });
    const student = await studentWith(uni, [...algebra, ...physics], SIXTY_HOURS);

    await ok(student.importMarks([...algebra, ...physics.slice(0, 34)]));
    expect(await student.attendance()).toMatchObject({ unexcusedHours: 72, standing: 'nearLimit' });
    expect(await student.subject()).toMatchObject({ lessonsCanMiss: 1, limitedBy: 'semester' });
    await ok(student.importMarks([physics[34]]));
    expect(await student.attendance()).toMatchObject({ unexcusedHours: 74, standing: 'atLimit' });
    await ok(student.importMarks([physics[35]]));
    expect(await student.attendance()).toMatchObject({ unexcusedHours: 76, standing: 'overLimit' });
    const titles = (await student.notices()).map(({ title }) => title);
    expect(titles.filter((title) => title.includes('semester'))).toEqual([
      'Over the semester’s absence limit',
      'Close to the semester’s absence limit',
    ]);
  });

  test('no limit is invented while the classroom hours are unknown', async () => {
    const student = await studentWith(uni, daily(3));
    await ok(student.importMarks(daily(3)));
    const unknown = { classroomHours: null, barred: false, lessonsCanMiss: null };
    expect(await student.subject()).toMatchObject({ ...unknown, unexcusedHours: 6 });
  });
});

describe('what counts', () => {
  test('lateness is attended; an unmarked, cancelled or coming lesson counts neither way', async () => {
    const hours = { Algebra: 60, Falsafa: 30 };
    const student = await studentWith(uni, daily(5, {}, '2027-02-09'), { hours });
    const [late, absent, cancelled, unmarked] = student.lessons;
    await ok(student.register(late, { status: 'late', minutesLate: 12 }));
    await ok(student.register(absent, { status: 'absent' }));
    await ok(student.register(cancelled, { status: 'absent' }));
    await ok(uni.office.patch(lessonPath(cancelled), { status: 'cancelled' }));

    const attendance = await student.attendance();
    expect(attendanceSchema.parse(attendance)).toEqual(attendance);
    expect(attendance).toMatchObject({
      attendedPercent: 50,
      timesLate: 1,
      markedUpTo: '2027-02-06',
    });
    expect(attendance.subjects).toMatchObject([
      {
        unexcusedHours: 2,
        records: [
          { lessonId: late.id, status: 'late', minutesLate: 12 },
          { lessonId: absent.id, status: 'absent', reason: null, excused: false, hours: 2 },
        ],
        unmarked: [{ lessonId: unmarked.id }],
      },
      { subjectName: 'Falsafa', attendedPercent: null, records: [], lessonsCanMiss: 3 },
    ]);
  });

  test('one name in two semesters is not pooled, and the later one is shown first', async () => {
    const autumn = daily(2, { semester: 3 }, '2026-12-10');
    const coming = { date: '2027-06-01', semester: 5 };
    const student = await studentWith(uni, [...autumn, ...daily(1, { semester: 4 }), coming]);
    await ok(student.importMarks([...autumn, ...daily(1, { semester: 4 })]));
    const current = { semester: 4, semesters: [3, 4, 5], unexcusedHours: 2 };
    expect(await student.attendance()).toMatchObject(current);
    expect(await student.attendance('?semester=3')).toMatchObject({ unexcusedHours: 4 });
    expect((await student.get('/attendance?semester=x')).status).toBe(400);
  });

  test("without lessons, the semester is the dated one, else the student's own", async () => {
    const student = await studentWith(uni, [], { semester: 5 });
    expect(await student.attendance()).toMatchObject({ semester: 5, attendedPercent: null });
    const dates = { group: student.group, semester: 6, start: '2027-02-01', end: '2027-05-30' };
    await ok(uni.importFile('semesters', [dates]));
    expect((await student.attendance()).semester).toBe(6);
  });

  test('hours carry over a move to another group', async () => {
    const student = await studentWith(uni, daily(2), SIXTY_HOURS);
    await ok(student.importMarks(daily(2)));
    const group = unique('g');
    const later = { date: '2027-02-09', start: '10:35', end: '11:55', subject: 'ALGEBRA' };
    const { ALGEBRA } = await uni.addLessons(group, [later]);
    await transfer(student, group);
    await ok(student.importMarks([later]));
    expect((await student.attendance()).subjects).toMatchObject([
      {
        subjectId: ALGEBRA.id,
        formerSubjectIds: [student.lessons[0].subjectId],
        classroomHours: 60,
        unexcusedHours: 6,
      },
    ]);
  });

  test("a mark stays when its lesson moves, even out of the student's timetable", async () => {
    const student = await studentWith(uni, daily(2));
    await ok(student.importMarks(daily(2)));
    await decide(uni, await ok(student.explain({ from: YESTERDAY, to: YESTERDAY })), 'accepted');
    await transfer(student, unique('g'));
    for (const [index, lesson] of student.lessons.entries()) {
      const [start, end] = ['05:00', '06:20'].map((time) => `2027-02-1${index}T${time}:00Z`);
      await ok(uni.office.patch(lessonPath(lesson), { start, end }));
    }
    expect((await ok(student.get('/timetable'))).lessons).toEqual([]);
    expect(await student.subject()).toMatchObject({ unexcusedHours: 2, excusedHours: 2 });
    expect(await ok(student.importMarks(daily(2)))).toMatchObject({ unchanged: 2 });
  });
});

describe('the register', () => {
  test('is marked and corrected, with a record of each change', async () => {
    const student = await studentWith(uni, daily(1), { studentNo: unique('a') });
    const classmate = await uni.addStudent({ group: student.group });
    const path = `${lessonPath(student.lessons[0])}/attendance`;
    const marks = [{ studentNo: student.studentNo, status: 'absent' }];
    const given = { marks, othersPresent: true, markedBy: 'N. Karimova' };
    expect(await ok(uni.office.put(path, given))).toEqual({ created: 2, updated: 0, unchanged: 0 });
    expect(await ok(uni.office.put(path, given))).toMatchObject({ created: 0, updated: 0 });

    const reason = { excused: true, reasonCategory: 'duty', reason: 'Olimpiada <b>' };
    await ok(student.register(student.lessons[0], { status: 'absent', ...reason }));
    expect(await student.subject()).toMatchObject({ unexcusedHours: 0, records: [reason] });
    expect(await ok(uni.office.get(path))).toMatchObject({
      students: [{ mark: reason }, { studentNo: classmate.studentNo, mark: { status: 'present' } }],
      changes: [
        { markedBy: 'N. Karimova', before: null, after: { status: 'absent' } },
        { studentNo: classmate.studentNo },
        { source: 'register', before: { excused: false }, after: reason },
      ],
    });
    const asOffice = uni.office.get(`/office/students/${student.studentNo}/attendance`);
    expect(await ok(asOffice)).toEqual(await student.attendance());
  });

  test('refuses a stranger, a coming lesson and a cancelled one', async () => {
    const student = await studentWith(uni, daily(3, {}, '2027-02-10'));
    const [held, cancelled, coming] = student.lessons;
    await ok(uni.office.patch(lessonPath(cancelled), { status: 'cancelled' }));
    const codeOf = async (who, lesson) =>
      (await who.register(lesson, { status: 'absent' })).body.code;
    expect(await codeOf(await studentWith(uni, []), held)).toBe('not_in_lesson');
    expect(await codeOf(student, coming)).toBe('lesson_not_begun');
    expect(await codeOf(student, cancelled)).toBe('lesson_not_counted');
  });

  test('keeps a marked lesson from being deleted', async () => {
    const student = await studentWith(uni, daily(1));
    const [lesson] = student.lessons;
    await ok(student.register(lesson, { status: 'present' }));
    expect((await uni.office.delete(lessonPath(lesson))).body.code).toBe('lesson_marked');
    await ok(student.register(lesson, { status: 'unmarked' }));
    expect((await uni.office.delete(lessonPath(lesson))).status).toBe(200);
  });
});

describe('excuses', () => {
  test('one for three days covers nine lessons and 18 hours, marked before or after', async () => {
    const times = [
      { start: '08:30', end: '09:50' },
      { start: '10:00', end: '11:20' },
      { start: '11:30', end: '12:50' },
    ];
    const ill = times.flatMap((time) => daily(3, time));
    const dayBefore = { date: '2027-02-05' };
    const student = await studentWith(uni, [dayBefore, ...ill]);
    await ok(student.importMarks([dayBefore, ...ill.slice(0, 4)]));
    const { url } = await ok(student.upload('/uploads', 'справка.pdf', PDF));
    const excuse = await ok(student.explain({ from: '2027-02-06', to: YESTERDAY, files: [url] }));
    expect(await student.attendance()).toMatchObject({ unexcusedHours: 10, excuses: [excuse] });

    const waiting = `/office/excuses?state=waiting&studentNo=${student.studentNo}`;
    const listed = { id: excuse.id, group: student.group, files: [{ name: 'справка.pdf' }] };
    expect((await ok(uni.office.get(waiting))).excuses).toMatchObject([listed]);
    expect((await decide(uni, excuse, 'accepted')).absences).toHaveLength(4);
    expect(await student.attendance()).toMatchObject({ unexcusedHours: 2, excusedHours: 8 });

    await ok(student.importMarks(ill));
    const { records, ...totals } = await student.subject();
    expect(totals).toMatchObject({ unexcusedHours: 2, excusedHours: 18 });
    const covered = {
      excused: true,
      reason: 'Gripp',
      reasonCategory: 'illness',
      excuseId: excuse.id,
    };
    expect(records.slice(1)).toMatchObject(Array(9).fill(covered));
    expect((await ok(uni.office.get(waiting))).excuses).toEqual([]);
  });

  test('is stored once, shows its rejection, and can then be sent afresh', async () => {
    const student = await studentWith(uni, daily(1));
    const scope = { lessonId: student.lessons[0].id };
    await ok(student.importMarks(daily(1)));
    const key = { 'idempotency-key': unique('key') };
    const [excuse, repeat] = await Promise.all([1, 2].map(() => ok(student.explain(scope, key))));
    expect(repeat).toEqual(excuse);
    expect((await student.explain(scope)).body.code).toBe('excuse_waiting');

    await decide(uni, excuse, 'rejected', 'Muhr yoʻq');
    await decide(uni, excuse, 'rejected', 'Muhr yoʻq');
    const rejected = { state: 'rejected', comment: 'Muhr yoʻq' };
    expect(await student.attendance()).toMatchObject({ unexcusedHours: 2, excuses: [rejected] });
    expect((await student.notices()).filter(({ type }) => type === 'excuse_decided')).toMatchObject(
      [{ title: 'Your reason was rejected', body: '8 February: Muhr yoʻq' }],
    );
    expect((await student.delete(`/excuses/${excuse.id}`)).body.code).toBe('excuse_decided');

    const second = await ok(student.explain(scope));
    expect((await student.subject()).records[0].excuseId).toBe(second.id);
    await ok(student.delete(`/excuses/${second.id}`));
    expect((await student.attendance()).excuses).toMatchObject([rejected]);
  });

  test("refuses another student's lesson, file or excuse, and bad days", async () => {
    const [owner, other] = [await studentWith(uni, daily(1)), await studentWith(uni, [])];
    await ok(owner.importMarks(daily(1)));
    const lessonId = owner.lessons[0].id;
    const { url } = await ok(owner.upload('/uploads', 'note.pdf', PDF));
    const { id } = await ok(owner.explain({ lessonId, files: [url] }));
    const days = { from: YESTERDAY, to: YESTERDAY };
    const codes = [];
    for (const given of [
      { lessonId },
      { ...days, files: [url] },
      { ...days, text: ' ' },
      { ...days, lessonId },
      { ...days, from: '2027-02-09' },
      { ...days, from: '2026-09-01' },
    ]) {
      codes.push((await other.explain(given)).body.code);
    }
    expect(codes).toEqual([
      ...['not_found', 'unknown_file', 'invalid_request', 'invalid_request'],
      ...['excuse_dates', 'excuse_dates'],
    ]);
    expect((await other.delete(`/excuses/${id}`)).status).toBe(404);
    expect((await other.get('/office/excuses')).status).toBe(401);
  });
});

describe('notices', () => {
  test('tell once of a new absence, and once of a limit that is near', async () => {
    const student = await studentWith(uni, daily(3), { hours: { Algebra: 24 } });
    const [first, second, third] = student.lessons;
    for (const status of ['absent', 'present', 'absent'])
      await ok(student.register(first, { status }));
    await ok(student.register(second, { status: 'absent' }));
    await ok(student.register(third, { status: 'absent' }));
    expect(
      (await student.notices()).map(({ body, title }) => `${title}: ${body}`).reverse(),
    ).toEqual([
      'You were marked absent: Algebra, 6 February, 10:00. You can give a reason.',
      'Close to the absence limit: Algebra: 2 h unexcused. The final is barred from 6 h.',
      'You were marked absent: Algebra, 7 February, 10:00. You can give a reason.',
      'You were marked absent: Algebra, 8 February, 10:00. You can give a reason.',
      'Barred from the final: Algebra: 6 h unexcused. The final is barred from 6 h.',
    ]);
  });

  test('a load of history tells only of its last week', async () => {
    const rows = [...daily(20, {}, '2027-02-01'), ...daily(1)];
    const student = await studentWith(uni, rows);
    await ok(student.importMarks(rows));
    expect(await student.notices()).toMatchObject([{ body: expect.stringMatching(/8 February/) }]);
  });
});

describe('the import', () => {
  const declaring = ({ group }) => `absencesOnly&groups=${group}&from=2027-02-01&to=2027-02-10`;
  const hemisItem = (id, date, excusedHours = 0, unexcusedHours = 2) => ({
    student: { id, name: 'KARIMOVA AZIZA' },
    subject: { name: 'Algebra' },
    lessonPair: { start_time: '10:00' },
    lesson_date: Date.parse(date) / 1000,
    absent_on: excusedHours,
    absent_off: unexcusedHours,
  });
  const importHemis = (items, query) =>
    uni.importFile('attendance', JSON.stringify({ data: { items } }), query);

  test('reads a table as an office types it', async () => {
    const student = await studentWith(uni, daily(3));
    const lines = [
      'Davomat jurnali',
      'Talaba raqami;Sana;Boshlanish;Holat;Sababli;Sabab;Kechikish',
      `${student.studentNo};06.02.2027;10:00;Kelmadi;ha;Kasallik;`,
      '',
      `${student.studentNo.toUpperCase()};07.02.2027;10:00;опоздал;;;12 min`,
      `${student.studentNo};08.02.2027;10:00;+;;;`,
    ];
    expect(await ok(uni.importFile('attendance', lines.join('\r\n')))).toMatchObject({
      created: 3,
    });
    expect((await student.subject()).records).toMatchObject([
      { status: 'absent', excused: true, reason: 'Kasallik' },
      { status: 'late', minutesLate: 12 },
      { status: 'present' },
    ]);
  });

  test('names a row with no lesson or with two, and stores nothing', async () => {
    const clash = { date: YESTERDAY, subject: 'Fizika' };
    const student = await studentWith(uni, [...daily(2), clash]);
    const rows = [...daily(2), { date: '2027-02-01' }, { date: '2027-02-07', subject: 'Kimyo' }];
    const { status, body } = await student.importMarks(rows);
    expect([status, ...body.problems.map(({ row, cause }) => `${row} ${cause}`)]).toEqual([
      422,
      expect.stringMatching(/^3 .* has 2 lessons on 2027-02-08 at 10:00, .*name the subject/),
      expect.stringMatching(/^4 .* has no lesson on 2027-02-01 at 10:00/),
      expect.stringMatching(/^5 .* is "Algebra", not "Kimyo"/),
    ]);
    const disagreeing = await student.importMarks([clash, { ...clash, status: 'late' }]);
    expect(disagreeing.body).toMatchObject({ row: 3, cause: 'repeats row 2 with other values' });
    await ok(student.importMarks([clash], {}, 'dryRun'));
    expect((await student.attendance()).markedUpTo).toBeNull();
  });

  test('marks the replacement of a cancelled lesson, and skips one that has none', async () => {
    const cancelled = daily(2, { status: 'cancelled' });
    const student = await studentWith(uni, [...cancelled, { date: YESTERDAY, subject: 'Fizika' }]);
    expect(await ok(student.importMarks(daily(2)))).toMatchObject({ created: 1, skipped: 1 });
    expect((await student.subject('Fizika')).unexcusedHours).toBe(2);
  });

  test('HEMIS keeps reasons and accepted excuses, fills in the present, and clears', async () => {
    const hemisId = unique('h');
    const student = await studentWith(uni, daily(7, {}, '2027-02-10'), { hemisId });
    const classmate = await uni.addStudent({ group: student.group });
    const [explained, excused, , late] = student.lessons;
    const days = ['2027-02-04', '2027-02-05', '2027-02-06'];
    const items = days.map((day) => hemisItem(hemisId, day));
    await ok(importHemis(items));
    expect((await student.attendance()).attendedPercent).toBeNull();
    await decide(uni, await ok(student.explain({ lessonId: explained.id })), 'accepted');
    await ok(student.register(excused, { status: 'absent', excused: true, reason: 'Toʻy' }));
    await ok(student.register(late, { status: 'late' }));

    const next = [...items.slice(0, 2), hemisItem(hemisId, YESTERDAY, 1, 0)];
    expect(await ok(importHemis(next, declaring(student)))).toMatchObject({ absencesCleared: 1 });
    const records = [
      { excused: true, reason: 'Gripp' },
      { excused: true, reason: 'Toʻy' },
      { status: 'present' },
      { status: 'late' },
      { excused: true, hours: 1 },
    ];
    expect((await student.subject()).records).toMatchObject(records);
    expect(await ok(classmate.get('/attendance'))).toMatchObject({ attendedHours: 10 });

    await ok(importHemis([], declaring(student)));
    expect((await student.attendance()).attendedPercent).toBe(100);
    await ok(importHemis(next, declaring(student)));
    expect((await student.subject()).records).toMatchObject(records);
  });

  test("the same file again does not undo a register's correction", async () => {
    const rows = daily(2);
    const student = await studentWith(uni, rows);
    const statuses = async () => (await student.subject()).records.map(({ status }) => status);
    const send = () => ok(student.importMarks([rows[0]], {}, declaring(student)));
    await send();
    await ok(student.register(student.lessons[0], { status: 'present' }));
    await ok(student.register(student.lessons[1], { status: 'absent' }));

    expect(await send()).toMatchObject({ updated: 0, unchanged: 2, absencesCleared: 0 });
    expect(await statuses()).toEqual(['present', 'absent']);
    await ok(student.importMarks(rows, { status: 'late' }));
    expect(await statuses()).toEqual(['late', 'late']);
  });

  test('a dash says nothing, so it erases no reason', async () => {
    const rows = daily(1);
    const student = await studentWith(uni, rows);
    await ok(student.importMarks(rows, { reason: 'Gripp' }));
    const dashes = { status: '–', reason: '-', reasonCategory: '—', minutesLate: '-' };
    expect(await ok(student.importMarks(rows, dashes))).toMatchObject({ unchanged: 1 });
    expect((await student.subject()).records).toMatchObject([{ reason: 'Gripp' }]);
  });

  test('a declared group may have a comma in its name', async () => {
    const student = await studentWith(uni, daily(1), { group: `${unique('g')} (rus, kechki)` });
    await ok(importHemis([], declaring(student)));
    expect((await student.attendance()).attendedPercent).toBe(100);
  });

  test('says what to do about an unknown HEMIS id or an incomplete declaration', async () => {
    const { body } = await importHemis([hemisItem(991, YESTERDAY), hemisItem(991, '2027-02-07')]);
    expect(body.problems).toHaveLength(1);
    expect(body.message).toMatch(/HEMIS id 991 \(KARIMOVA AZIZA\); import the students again/);
    expect((await importHemis([], 'absencesOnly')).body.message).toMatch(/needs groups, from/);
    const misspelt = await importHemis([], declaring({ group: 'XYZ' }));
    expect(misspelt.body.message).toBe('No group is named XYZ.');
  });

  test('a merged subject pools its hours, and its misspelt name still finds it', async () => {
    const rows = [{ date: '2027-02-07' }, { date: YESTERDAY, subject: 'Algbera' }];
    const student = await studentWith(uni, rows);
    await ok(student.importMarks(rows));
    const [right, wrong] = student.lessons.map(({ subjectId }) => subjectId);
    await ok(uni.office.post(`/office/subjects/${wrong}/merge`, { into: right }));
    expect((await student.attendance()).subjects).toMatchObject([{ unexcusedHours: 4 }]);
    expect(await ok(student.importMarks(rows))).toMatchObject({ unchanged: 2 });
  });
});
