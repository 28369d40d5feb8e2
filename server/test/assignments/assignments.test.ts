import { expect, test } from 'vitest';
import { ok, startUniversity } from '../support/server';

const uni = await startUniversity();
const PDF = Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\n%%EOF');
// Within an access token's life, as the tests move the clock past it.
const SOON = '2027-02-09T10:35:00+05:00';
const AFTER = '2027-02-09T10:36:00+05:00';

async function classroom() {
  const student = await uni.addStudent({ locale: 'en' });
  const { Algebra } = await uni.addLessons(student.group, [{ date: '2027-02-10' }]);
  const usual = { subjectId: Algebra.id, title: 'Limits', deadline: SOON, maxScore: 10 };
  const trySet = (fields) => uni.office.post('/office/assignments', { ...usual, ...fields });
  return { student, trySet, set: (fields = {}) => ok(trySet(fields)) };
}
const submit = (student, { id }, body = { text: 'x = 4' }, headers = {}) =>
  student.post(`/assignments/${id}/submissions`, body, headers);
const detail = (student, { id }) => ok(student.get(`/assignments/${id}`));
const feedOf = async (student) => (await ok(student.get('/notifications'))).notifications;
const change = ({ id }, fields) => uni.office.patch(`/office/assignments/${id}`, fields);

test('the list has overdue work first, then the nearest deadline', async () => {
  const { student, set } = await classroom();
  await set({ title: 'far', deadline: '2027-03-01T10:00:00Z' });
  await submit(student, await set({ title: 'done' }));
  await set({ title: 'near', deadline: '2027-02-10T10:00:00Z' });
  await set({ title: 'missed' });
  await change(await set({ title: 'last year' }), { deadline: '2026-03-01T10:00:00Z' });
  uni.setTime(AFTER);
  const { assignments } = await ok(student.get('/assignments'));
  expect(assignments.map(({ title, state }) => `${title} ${state}`)).toEqual([
    'missed overdue',
    'near open',
    'far open',
    'done submitted',
  ]);
});

test('work is set, handed in and graded, and the student hears of each step', async () => {
  const { student, set } = await classroom();
  const assignment = await set({ brief: 'Solve <b>all</b>' });
  const file = await ok(student.upload('/uploads', 'yechim.pdf', PDF));
  const { id } = await ok(submit(student, assignment, { text: ' x = 4 ', files: [file.url] }));

  const waiting = `/office/assignments/${assignment.id}/submissions?ungraded=true`;
  expect((await ok(uni.office.get(waiting))).submissions).toMatchObject([
    { id, studentNo: student.studentNo, attempt: 1, text: 'x = 4', files: [file], late: false },
  ]);
  expect(await ok(uni.office.get(`/office${file.url}`))).toEqual(PDF);

  const grade = (review) => uni.office.patch(`/office/submissions/${id}`, review);
  expect((await grade({ score: 11 })).body.message).toBe('score: must be at most 10');
  await ok(grade({ score: 0, feedback: 'Show the steps' }));
  await ok(grade({ score: 0 }));
  expect((await ok(uni.office.get(waiting))).submissions).toEqual([]);
  expect(await detail(student, assignment)).toMatchObject({
    state: 'graded',
    score: 0,
    brief: 'Solve <b>all</b>',
    submissions: [{ feedback: 'Show the steps' }],
  });
  const targetRoute = `/assignment/${assignment.id}`;
  expect(await feedOf(student)).toMatchObject([
    { title: 'Work reviewed: Limits', body: 'Score: 0 / 10. Show the steps', targetRoute },
    { title: 'New assignment: Limits', body: 'Algebra. Due 9 February, 10:35', targetRoute },
  ]);

  await ok(submit(student, assignment, { text: 'With steps' }));
  const again = await detail(student, assignment);
  expect([again.state, again.submissions.map(({ score }) => score)]).toEqual([
    'submitted',
    [null, 0],
  ]);
});

test("late work is refused, or marked late, by the server's clock", async () => {
  const { student, set } = await classroom();
  const [strict, lenient] = [await set(), await set({ allowLate: true })];
  uni.setTime(AFTER);
  expect(await submit(student, strict)).toMatchObject({
    status: 409,
    body: { code: 'submission_closed' },
  });
  expect((await ok(submit(student, lenient))).late).toBe(true);

  await ok(change(lenient, { deadline: '2027-02-12T18:00:00+05:00' }));
  expect(await detail(student, lenient)).toMatchObject({ late: false, allowLate: true });
  expect((await feedOf(student))[0]).toMatchObject({ body: 'Algebra. Due 12 February, 18:00' });
  await ok(change(lenient, { deadline: '2027-02-08T18:00:00+05:00' }));
  expect((await detail(student, lenient)).late).toBe(false);
});

test('a retried submission is stored once, even when the retry comes after the deadline', async () => {
  const { student, set } = await classroom();
  const assignment = await set();
  const send = () => ok(submit(student, assignment, undefined, { 'idempotency-key': 'k1' }));
  const replies = await Promise.all([send(), send(), send()]);
  uni.setTime(AFTER);
  const { submissions } = await detail(student, assignment);
  expect(submissions).toMatchObject([{ clientId: 'k1', late: false }]);
  expect([...replies, await send()]).toEqual(Array(4).fill(submissions[0]));
});

test('a submission is checked for content, count and whose files it names', async () => {
  const { student, set } = await classroom();
  const assignment = await set();
  const other = await uni.addStudent({ group: student.group });
  const { url } = await ok(other.upload('/uploads', 'theirs.pdf', PDF));
  const codeFor = async (body) => (await submit(student, assignment, body)).body.code;
  expect(await codeFor({ text: ' \n' })).toBe('invalid_request');
  expect(await codeFor({ text: 'x'.repeat(50_001) })).toBe('invalid_request');
  expect(await codeFor({ files: Array(11).fill(url) })).toBe('invalid_request');
  expect(await codeFor({ files: [url] })).toBe('unknown_file');
  await ok(submit(other, assignment));
  expect((await detail(student, assignment)).submissions).toEqual([]);

  await Promise.all(Array.from({ length: 30 }, () => ok(submit(student, assignment))));
  expect(await codeFor({ text: 'once more' })).toBe('too_many_submissions');
});

test("an assignment and its attachment open only to the subject's students", async () => {
  const { student, set } = await classroom();
  const { url } = await ok(uni.office.upload('/office/uploads', 'brief.pdf', PDF));
  const assignment = await set({ attachments: [url] });
  expect(await ok(student.get(url))).toEqual(PDF);
  const stranger = await uni.addStudent();
  const replies = [
    await stranger.get(url),
    await stranger.get(`/assignments/${assignment.id}`),
    await submit(stranger, assignment),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await feedOf(stranger)).toEqual([]);
});

test('work handed in stays with a student who moves to another group', async () => {
  const { student, set } = await classroom();
  const [sent] = [await set(), await set({ title: 'Never sent' })];
  await ok(submit(student, sent));
  const { studentNo, fullName, faculty } = student;
  await ok(uni.importFile('students', [{ studentNo, fullName, faculty, group: 'Elsewhere' }]));
  expect((await ok(student.get('/assignments'))).assignments).toMatchObject([{ id: sent.id }]);
  expect((await detail(student, sent)).submissions).toHaveLength(1);
});

test("the office's slips are refused, and lose no work", async () => {
  const { student, set, trySet } = await classroom();
  expect((await trySet({ deadline: '2026-02-20T10:00:00Z' })).body.message).toMatch(/passed/);
  expect((await trySet({ allowlate: true })).status).toBe(400);
  expect((await trySet({ subjectId: 'none' })).status).toBe(404);

  const [used, unused] = [await set(), await set()];
  const { id } = await ok(submit(student, used));
  await ok(uni.office.patch(`/office/submissions/${id}`, { score: 9.5 }));
  expect((await change(used, { maxScore: 5 })).body.code).toBe('score_above_maximum');
  expect((await uni.office.delete(`/office/assignments/${used.id}`)).status).toBe(409);
  await ok(uni.office.delete(`/office/assignments/${unused.id}`));
  const left = await ok(uni.office.get(`/office/assignments?subjectId=${used.subjectId}`));
  expect(left.assignments).toEqual([used]);
});

test('an announcement reaches its audience alone, and opens whole', async () => {
  const { student, set } = await classroom();
  const stranger = await uni.addStudent();
  const body = `${'Long text. '.repeat(100)}\n\nThe end.`;
  const title = { uz: 'Eʼlon', ru: 'Объявление', en: 'Notice' };
  const announce = (to) => uni.office.post('/office/announcements', { to, title, body });

  for (const to of [
    { groups: [student.group.toUpperCase()] },
    { studentNos: [student.studentNo, student.studentNo] },
    { subjectId: (await set()).subjectId },
  ]) {
    const { id, recipients } = await ok(announce(to));
    const [notice] = await feedOf(student);
    expect([recipients, notice.title, notice.targetRoute]).toEqual([
      1,
      'Notice',
      `/announcement/${id}`,
    ]);
    expect(notice.body).toHaveLength(161);
    expect(await ok(student.get(`/announcements/${id}?locale=ru`))).toMatchObject({
      title: title.ru,
      body,
    });
    expect((await stranger.get(`/announcements/${id}`)).status).toBe(404);
  }
  expect((await announce(undefined)).status).toBe(400);
  expect((await announce({ groups: ['XX-1'] })).body.message).toBe('No such group: XX-1.');
  await ok(announce('everyone'));
  expect(await feedOf(stranger)).toHaveLength(1);
});
