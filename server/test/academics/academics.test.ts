import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { ok, openSocket, startUniversity, unique } from '../support/server';

const uni = await startUniversity();
const load = (kind, rows, query) => ok(uni.importFile(kind, rows, query));
const refusal = async (kind, rows) => (await uni.importFile(kind, rows)).body;
const subjectsOf = async (group) =>
  (await ok(uni.office.get(`/office/subjects?group=${group}`))).subjects;
const enrolmentsOf = async ({ studentNo }) =>
  (await ok(uni.office.get(`/office/students/${studentNo}/enrolments`))).enrolments;
const merge = (wrong, right) =>
  uni.office.post(`/office/subjects/${wrong.id}/merge`, { into: right.id });

/** The student's February, as "day subject room". */
async function agenda(student) {
  const { lessons } = await ok(student.get('/lessons?from=2027-02-01T00:00Z&to=2027-03-01T00:00Z'));
  return lessons.map(
    ({ start, subjectName, room }) => `${start.slice(8, 10)} ${subjectName} ${room}`,
  );
}
const weekly = (subject, room) =>
  ['02', '09', '16', '23'].map((day) => ({
    date: `2027-02-${day}`,
    subject,
    room,
    start: '10:00',
  }));

describe('semesters', () => {
  const third = { semester: 3, start: '01.02.2027', end: '29.05.2027' };

  test('are created, left alone, then corrected', async () => {
    const group = unique('g');
    expect(await load('semesters', [{ group, ...third }])).toMatchObject({
      created: 1,
      newGroups: [group],
    });
    expect(await load('semesters', [{ group, ...third }])).toMatchObject({ unchanged: 1 });
    const longer = { group, ...third, end: '2027-06-05' };
    expect(await load('semesters', [longer])).toMatchObject({ updated: 1, newGroups: [] });
    expect((await uni.office.get(`/office/semesters?group=${group}`)).body.semesters).toEqual([
      { number: 3, start: '2027-02-01', end: '2027-06-05' },
    ]);
  });

  test('may neither run backwards nor overlap a stored one', async () => {
    const group = unique('g');
    await load('semesters', [{ group, ...third }]);
    const fourth = { group, semester: 4, start: '2027-05-29', end: '2027-09-01' };
    expect(await refusal('semesters', [fourth])).toMatchObject({
      row: 2,
      cause: 'semester 4 starts on 2027-05-29, before semester 3 has ended on 2027-05-29',
    });
    expect(await refusal('semesters', [{ ...fourth, end: '2027-01-01' }])).toMatchObject({
      column: 'end',
    });
  });
});

describe('subjects', () => {
  test('new names are listed, an empty cell erases nothing, and the open app is told', async () => {
    const student = await uni.addStudent();
    const socket = await openSocket(uni.url, '/events', student.accessToken);
    onTestFinished(() => socket.close());
    const row = { group: student.group, subject: 'Oʻzbek tili', semester: 1 };
    expect(await load('subjects', [{ ...row, credits: '4,5', classroomHours: 60 }])).toMatchObject({
      created: 1,
      newSubjects: ['Oʻzbek tili'],
    });
    const respelt = { ...row, subject: "O'ZBEK  tili", credits: '', classroomHours: 90 };
    expect(await load('subjects', [respelt])).toMatchObject({ updated: 1, newSubjects: [] });
    expect(await load('subjects', [respelt])).toMatchObject({ unchanged: 1 });
    expect(await subjectsOf(student.group)).toMatchObject([{ credits: 4.5, classroomHours: 90 }]);
    await vi.waitFor(() =>
      expect(socket.messages).toContainEqual({ type: 'changed', topics: ['attendance'] }),
    );
  });

  test('a merge moves lessons, enrolments and grades, and catches later imports', async () => {
    const student = await uni.addStudent();
    const { group, studentNo } = student;
    const guest = await uni.addStudent();
    const { Algebra, Algebar } = await uni.addLessons(group, [
      { date: '2027-02-09' },
      { date: '2027-02-10', subject: 'Algebar' },
    ]);
    await load('subjects', [{ group, subject: 'Algebar', semester: 1, classroomHours: 60 }]);
    await load('enrolments', [{ studentNo: guest.studentNo, group, subject: 'Algebar' }]);
    await load('grades', [{ studentNo, subject: 'Algebar', semester: 1, score: 80 }]);
    expect(await agenda(guest)).toEqual(['10 Algebar 408']);

    expect(await ok(merge(Algebar, Algebra))).toMatchObject({ id: Algebra.id, classroomHours: 60 });
    for (const each of [student, guest]) {
      expect(await agenda(each)).toEqual(['09 Algebra 408', '10 Algebra 408']);
    }
    const grade = { studentNo, subject: 'Algebra', semester: 1, score: 80 };
    expect(await load('grades', [grade])).toMatchObject({ unchanged: 1 });

    await uni.addLessons(group, [{ date: '2027-02-10', subject: 'ALGEBAR' }]);
    await load('subjects', [{ group, subject: 'Algebar', semester: 2 }]);
    expect(await agenda(student)).toEqual(['09 Algebra 408', '10 Algebra 408']);
    expect((await subjectsOf(group)).map(({ name }) => name)).toEqual(['Algebra', 'Algebra']);
  });

  test('a chain of merges ends at the last name', async () => {
    const group = unique('g');
    const rows = ['A', 'B', 'C'].map((subject) => ({ group, subject, semester: 1 }));
    await load('subjects', rows);
    const [a, b, c] = await subjectsOf(group);
    await ok(merge(a, b));
    await ok(merge(b, c));
    expect(await load('subjects', rows)).toMatchObject({ created: 0, unchanged: 1 });
  });

  test('a merge that would lose a grade, or that crosses groups, is refused whole', async () => {
    const student = await uni.addStudent();
    const { group, studentNo } = student;
    const { A, B } = await uni.addLessons(group, [
      ...weekly('A', '1'),
      { date: '2027-02-03', subject: 'B' },
    ]);
    await load('grades', [
      { studentNo, subject: 'A', semester: 1, score: 80 },
      { studentNo, subject: 'B', semester: 1, score: 55 },
    ]);
    const before = await agenda(student);
    expect(await merge(A, B)).toMatchObject({ status: 409, body: { code: 'merge_conflict' } });
    const foreign = (await uni.addLessons(unique('g'), weekly('B', '1'))).B;
    expect((await merge(A, foreign)).status).toBe(400);
    expect((await merge(A, A)).status).toBe(400);
    expect(await agenda(student)).toEqual(before);
  });
});

describe('enrolments', () => {
  async function twoGroups() {
    const student = await uni.addStudent();
    const other = unique('g');
    await uni.addLessons(student.group, weekly('Algebra', 'own'));
    await uni.addLessons(other, weekly('Algebra', 'other'));
    const rooms = async () => (await agenda(student)).map((line) => line.split(' ')[2]);
    const row = { studentNo: student.studentNo, group: other, subject: 'algebra' };
    return { student, other, rooms, row };
  }

  test("replace the own group's subject from the first day to the last", async () => {
    const { rooms, row } = await twoGroups();
    const dated = [{ ...row, from: '09.02.2027', to: '16.02.2027' }];
    expect(await load('enrolments', dated)).toMatchObject({ created: 1, newSubjects: [] });
    expect(await load('enrolments', dated)).toMatchObject({ created: 0, unchanged: 1 });
    expect(await rooms()).toEqual(['own', 'other', 'other', 'own']);
  });

  test('the office ends one, which the same file does not undo, or removes it', async () => {
    const { student, rooms, row } = await twoGroups();
    await load('enrolments', [row]);
    const { id } = (await enrolmentsOf(student)).find(({ subject }) => subject);
    await ok(uni.office.patch(`/office/enrolments/${id}`, { to: '2027-02-09' }));
    await load('enrolments', [row]);
    expect(await rooms()).toEqual(['other', 'other', 'own', 'own']);
    await ok(uni.office.delete(`/office/enrolments/${id}`));
    expect(await rooms()).toEqual(['own', 'own', 'own', 'own']);
  });

  test('a new one ends the earlier one in that subject, and keeps its history', async () => {
    const { rooms, row } = await twoGroups();
    const third = unique('g');
    await uni.addLessons(third, weekly('Algebra', 'third'));
    await load('enrolments', [row]);
    expect(await load('enrolments', [{ ...row, group: third }])).toMatchObject({ ended: 1 });
    expect(await load('enrolments', [{ ...row, group: third }])).toMatchObject({ unchanged: 1 });
    expect(await rooms()).toEqual(['other', 'other', 'third', 'third']);
  });

  test('an unknown student or group is named', async () => {
    const { row } = await twoGroups();
    const { problems } = await refusal('enrolments', [
      { ...row, studentNo: 'nobody' },
      { ...row, group: 'nowhere' },
    ]);
    expect(problems).toMatchObject([
      { row: 2, column: 'studentNo' },
      { row: 3, column: 'group' },
    ]);
  });

  test('the day of a change of group can be corrected', async () => {
    const { student, other, rooms } = await twoGroups();
    await uni.addStudent({ studentNo: student.studentNo, group: other });
    expect(await rooms()).toEqual(['own', 'own', 'other', 'other']);
    const [first, second] = await enrolmentsOf(student);
    const correct = ({ id }, days) => uni.office.patch(`/office/enrolments/${id}`, days);
    await ok(correct(second, { from: '2027-02-08' }));
    expect(await rooms()).toEqual(['own', 'other', 'other', 'other']);
    expect(await enrolmentsOf(student)).toMatchObject([{ to: '2027-02-07' }, { to: null }]);
    expect((await correct(first, { from: '2027-02-01' })).status).toBe(400);
    expect((await correct(second, { to: '2027-03-01' })).status).toBe(400);
    expect((await uni.office.delete(`/office/enrolments/${second.id}`)).status).toBe(400);
  });
});
