import { ok, unique } from '../support/server';

/** A university time in February 2027, as the API writes it. */
export const at = (day, time) =>
  new Date(`2027-02-${String(day).padStart(2, '0')}T${time}+05:00`).toISOString();

export const WHOLE_YEAR = 'from=2026-09-01T00:00:00Z&to=2027-09-01T00:00:00Z';

export const lessonsOf = async (student, range = WHOLE_YEAR) =>
  (await ok(student.get(`/lessons?${range}`))).lessons;

/** The student's timetable notices, oldest first. */
export const noticesOf = async (student) =>
  (await ok(student.get('/notifications'))).notifications
    .filter(({ type }) => type === 'timetable')
    .reverse();

/** A new group with one student, and its shorthands. */
export async function classOf(uni, fields = {}) {
  const student = await uni.addStudent({ group: unique('g'), locale: 'en', ...fields });
  const { group } = student;
  const usual = { start: '10:00', end: '11:20', group, subject: 'Algebra', type: 'lecture' };
  const row = (values) => ({ ...usual, room: '408', teacher: `Teacher of ${group}`, ...values });
  return {
    student,
    group,
    row,
    send: (rows, query) => uni.importFile('timetable', rows.map(row), query),
    lessons: () => lessonsOf(student),
    notices: () => noticesOf(student),
    edit: ({ id }, change, query = '') =>
      uni.office.patch(`/office/lessons/${id}?${query}`, change),
    setSemester: (semester, start, end) =>
      ok(uni.importFile('semesters', [{ group, semester, start, end }])),
    subjects: async () => (await ok(uni.office.get(`/office/subjects?group=${group}`))).subjects,
  };
}
