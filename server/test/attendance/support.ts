import { addDays } from '@portal/contract/time';
import { ok } from '../support/client';

/** The day before the tests' today. */
export const YESTERDAY = '2027-02-08';

/** One lesson on each of the `count` days that end with `last`. */
export const daily = (count, fields = {}, last = YESTERDAY) =>
  Array.from({ length: count }, (_, index) => ({
    date: addDays(last, index + 1 - count),
    ...fields,
  }));

/** A new student with these lessons, and the ways to mark and read them. */
export async function studentWith(uni, lessons, { hours = {}, ...fields } = {}) {
  const student = await uni.addStudent(fields);
  const { group, studentNo } = student;
  const subjects = Object.entries(hours).map(([subject, classroomHours]) => ({
    group,
    subject,
    classroomHours,
    semester: fields.semester ?? 1,
  }));
  if (subjects.length > 0) await ok(uni.importFile('subjects', subjects));
  if (lessons.length > 0) await uni.addLessons(group, lessons);

  const attendance = (query = '') => ok(student.get(`/attendance${query}`));
  return {
    ...student,
    attendance,
    lessons: (await ok(student.get('/timetable'))).lessons,
    subject: async (name = 'Algebra', query = '') =>
      (await attendance(query)).subjects.find(({ subjectName }) => subjectName === name),
    /** Imports a mark for each of these rows of the timetable. */
    importMarks: (rows, mark = {}, query = '') =>
      uni.importFile(
        'attendance',
        rows.map((row) => ({ studentNo, start: '10:00', status: 'absent', ...row, ...mark })),
        query,
      ),
    register: (lesson, mark) =>
      uni.office.put(`/office/lessons/${lesson.id}/attendance`, {
        marks: [{ studentNo, ...mark }],
      }),
    explain: (scope, headers) =>
      student.post('/excuses', { category: 'illness', text: 'Gripp', ...scope }, headers),
    notices: async () => (await ok(student.get('/notifications?locale=en'))).notifications,
  };
}

export const decide = (uni, { id }, state, comment) =>
  ok(uni.office.put(`/office/excuses/${id}/decision`, { state, comment }));

export const PDF = '%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n';
