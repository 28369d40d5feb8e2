import { expect, test } from 'vitest';
import { gpaOf } from '../../src/grades/scale';
import { ok, startUniversity, unique } from '../support/server';

const uni = await startUniversity();

const importScores = ({ studentNo }, scores, semester = 1) =>
  uni.importFile(
    'grades',
    Object.entries(scores).map(([subject, score]) => ({ studentNo, subject, semester, score })),
  );
const noticesOf = async (student) => (await ok(student.get('/notifications'))).notifications;

test('a score takes the mark of the highest threshold that it reaches', async () => {
  const student = await uni.addStudent();
  await ok(importScores(student, { A: 90, B: 89.9, C: 70, D: 60, E: '59,5' }));
  await ok(importScores(student, { A: 100 }, 2));
  const { grades, gpa, semesters } = await ok(student.get('/grades'));
  expect(grades.map(({ letter }) => letter)).toEqual(['5', '4', '4', '3', '2', '5']);
  expect(grades.filter(({ failed }) => failed)).toMatchObject([{ subjectName: 'E', score: 59.5 }]);
  expect(semesters).toEqual([
    { semester: 1, gpa: 3.6 },
    { semester: 2, gpa: 5 },
  ]);
  expect(gpa).toBe(3.83);
});

test('GPA weighs marks by credits only when all are known', () => {
  const five = { mark: 5, credits: 6 };
  expect(gpaOf([five, { mark: 3, credits: 2 }])).toBe(4.5);
  expect(gpaOf([five, { mark: 3, credits: null }])).toBe(4);
  expect(gpaOf([])).toBeNull();
});

test('a file makes one notification, and the same file again makes none', async () => {
  const student = await uni.addStudent({ locale: 'en' });
  const scores = { Algebra: 80, Fizika: 91 };
  expect(await ok(importScores(student, scores))).toMatchObject({ created: 2 });
  expect(await ok(importScores(student, scores))).toMatchObject({ created: 0, unchanged: 2 });
  expect(await noticesOf(student)).toMatchObject([
    { title: 'New grades', body: 'Algebra: 80; Fizika: 91', targetRoute: '/grades?semester=1' },
  ]);
});

test('a bad row refuses the whole file and names its place', async () => {
  const { studentNo, get } = await uni.addStudent();
  const good = { studentNo, subject: 'Algebra', semester: 1, score: 80 };
  for (const [fault, column] of [
    [{ studentNo: 'nobody' }, 'studentNo'],
    [{ subject: 'Fizika', score: 101 }, 'score'],
    [{ subject: 'ALGEBRA', score: 81 }, 'score'],
  ]) {
    const { status, body } = await uni.importFile('grades', [good, { ...good, ...fault }]);
    expect({ status, ...body }).toMatchObject({ status: 422, row: 3, column });
  }
  expect((await ok(get('/grades'))).grades).toEqual([]);
});

test('a new subject in a semester that has others is imported with a warning', async () => {
  const student = await uni.addStudent();
  await uni.addLessons(student.group, [{ date: '2027-02-09' }]);
  expect(await ok(importScores(student, { Algebra: 80, Algebar: 70 }))).toMatchObject({
    created: 2,
    newSubjects: ['Algebar'],
    warnings: [expect.stringMatching(/^row 3, .*"Algebar".*"Algebra"/)],
  });
  expect((await ok(importScores(student, { Tarix: 80 }, 2))).warnings).toBeUndefined();
});

test('two scores under two spellings of one subject refuse the file', async () => {
  const student = await uni.addStudent();
  const lessons = ['Algebra', 'Algebar'].map((subject) => ({ date: '2027-02-09', subject }));
  const { Algebra, Algebar } = await uni.addLessons(student.group, lessons);
  await ok(uni.office.post(`/office/subjects/${Algebar.id}/merge`, { into: Algebra.id }));
  const { body } = await importScores(student, { Algebra: 80, Algebar: 40 });
  expect(body).toMatchObject({ code: 'bad_file', row: 3, column: 'score' });
});

test('after a move to another group, a corrected score replaces the old one', async () => {
  const student = await uni.addStudent();
  await ok(importScores(student, { Algebra: 50 }));
  await uni.addStudent({ studentNo: student.studentNo, group: unique('g') });
  expect(await ok(importScores(student, { algebra: 75 }))).toMatchObject({ updated: 1 });
  expect((await ok(student.get('/grades'))).grades).toMatchObject([{ score: 75, failed: false }]);
});

test("the office sets and removes a grade, in the student's own subjects only", async () => {
  const [student, other] = [await uni.addStudent(), await uni.addStudent()];
  const { Algebra } = await uni.addLessons(student.group, [{ date: '2027-02-09' }]);
  const path = ({ studentNo }) => `/office/students/${studentNo}/grades/${Algebra.id}`;
  expect((await uni.office.put(path(other), { score: 70 })).status).toBe(404);
  expect((await student.put(path(student), { score: 100 })).status).toBe(401);
  await ok(uni.office.put(path(student), { score: 70 }));
  expect((await ok(student.get('/grades'))).gpa).toBe(4);
  expect(await noticesOf(student)).toHaveLength(1);
  await ok(uni.office.delete(path(student)));
  expect(await ok(student.get('/grades'))).toEqual({ grades: [], gpa: null, semesters: [] });
});
