import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY, MINUTE, toIso } from '@portal/contract/time';
import { noteOutage } from '../../src/exams/outages';
import { NOW, ok, startUniversity } from '../support/server';
import { framesFor, PHOTO } from './portraits';

const uni = await startUniversity({
  env: { PORTAL_FACE_THREADS: '1', PORTAL_FACE_QUEUE: '1', PORTAL_LOG_LEVEL: 'silent' },
});
const { office } = uni;
const START = Date.parse(NOW) + 30 * MINUTE;
const PHONE = { platform: 'android', rooted: false };
const QUESTIONS = ['2 + 2', '1 + 3'].map((text) => ({
  text,
  options: [{ text: '4', correct: true }, { text: '5' }],
}));
const black = () => PHOTO.black;

/** A student with an hour's online exam at 11:00. */
async function candidate({ photo = true, exam = {} } = {}) {
  const { studentNo, group } = await uni.addStudent();
  const { Algebra } = await uni.addLessons(group, [{ date: '2027-02-08' }]);
  if (photo) await ok(office.upload(`/office/students/${studentNo}/photo`, 'a.jpg', PHOTO.own));
  const usual = { subjectId: Algebra.id, startsAt: toIso(START), durationSec: 3600 };
  const created = await ok(
    office.post('/office/exams', { ...usual, questions: QUESTIONS, ...exam }),
  );
  const path = `/exams/${created.id}`;
  const me = {
    created,
    path,
    officePath: `/office${path}/students/${studentNo}`,
    student: await uni.signIn(studentNo),
    /** Moves the clock to this many minutes after the start, and does what has come due. */
    async at(minutes) {
      uni.setTime(START + minutes * MINUTE);
      await uni.portal.jobs.run('run exam re-checks');
      if ((await me.student.get('/me')).status === 401) me.student = await uni.signIn(studentNo);
    },
    exam: () => ok(me.student.get(path)),
    prompt: (device = PHONE) => me.student.post(`${path}/prompt`, device),
    check: async (pictureFor) =>
      ok(me.student.post(`${path}/check`, framesFor(await ok(me.prompt()), pictureFor))),
    report: () => ok(office.get(me.officePath)),
    titles: async () =>
      (await ok(me.student.get('/notifications?locale=en'))).notifications.map((it) => it.title),
  };
  return me;
}

test('an exam, from the face check to its result', async () => {
  const me = await candidate({ exam: { recheckEverySec: 40_000 } });
  expect(await me.exam()).toMatchObject({ state: 'scheduled', isOnline: true, testId: null });
  expect(await me.titles()).toContain('Exam scheduled');
  await me.at(-10.5);
  expect((await me.prompt()).body.code).toBe('exam_not_open');

  await me.at(-10);
  const { outcome, exam } = await me.check();
  const testPath = `/tests/${exam.testId}`;
  expect(outcome).toBe('pass');
  expect(await ok(me.student.get(testPath))).toMatchObject({ held: true, questions: [] });
  expect((await office.patch(`/office${me.path}`, { durationSec: 60 })).status).toBe(409);

  await me.at(0);
  const running = await ok(me.student.get(testPath));
  expect(running.serverDeadline).toBe(toIso(START + 60 * MINUTE));
  expect(running.questions).toHaveLength(2);
  await ok(me.student.put(`${testPath}/answers/1`, { choice: ['a'] }));
  await ok(me.student.put(`${testPath}/answers/2`, { choice: ['b'] }));
  await ok(me.student.post(`${me.path}/events`, { kind: 'left', at: toIso(START) }));
  expect((await office.post(`/office${me.path}/release`)).body.code).toBe('exam_running');
  await ok(office.put(`${me.officePath}/time`, { grantedSec: 300 }));
  expect((await ok(me.student.get(testPath))).serverDeadline).toBe(toIso(START + 65 * MINUTE));

  await me.at(66);
  const hidden = await ok(me.student.get(testPath));
  expect(hidden).toMatchObject({ state: 'submitted', score: null });
  expect(JSON.stringify([running, hidden])).not.toContain('correct');
  expect(await me.exam()).toMatchObject({ state: 'submitted', result: null });
  await ok(office.post(`/office${me.path}/release`));
  expect(await me.exam()).toMatchObject({ state: 'graded', result: 50 });
  expect((await ok(me.student.get(testPath))).questions[0].correct).toEqual(['a']);
  const { log } = await me.report();
  expect(log.map(({ kind }) => kind)).toEqual(['faceCheck', 'left', 'timeGranted']);
  expect(log[0].frames).toBeUndefined();
});

test('three failures lock it, a repeated request counts once, and the office unlocks', async () => {
  const me = await candidate();
  await me.at(-5);
  const frames = framesFor(await ok(me.prompt()), black);
  await ok(me.student.post(`${me.path}/check`, frames));
  const repeated = await ok(me.student.post(`${me.path}/check`, frames));
  expect(repeated).toMatchObject({ outcome: 'noFace', exam: { checksLeft: 2 } });
  await me.check(black);
  expect((await me.check(black)).exam).toMatchObject({ obstacle: 'locked', testId: null });
  expect((await me.prompt()).body.code).toBe('exam_locked');

  const [frame] = (await me.report()).log[0].frames;
  expect(await ok(office.get(`/office${frame}`))).toEqual(PHOTO.black);
  expect((await me.student.get(frame)).status).toBe(404);
  await ok(office.post(`${me.officePath}/unlock`));
  expect((await me.check()).exam.testId).not.toBeNull();

  uni.setTime(START + 31 * DAY);
  await uni.portal.jobs.run('forget old frames');
  await uni.portal.jobs.run('remove abandoned files');
  expect((await office.get(`/office${frame}`)).status).toBe(404);
});

test('a re-check pauses the exam; a pass resumes it, and silence flags it', async () => {
  const me = await candidate({ exam: { recheckEverySec: 600 } });
  await me.at(-1);
  const answerPath = `/tests/${(await me.check()).exam.testId}/answers/1`;
  const answer = async () => (await me.student.put(answerPath, { choice: ['a'] })).status;
  await me.at(4);
  expect([await answer(), (await me.prompt()).body.code]).toEqual([200, 'check_not_due']);

  await me.at(16);
  expect(await answer()).toBe(423);
  expect((await me.check(black)).exam.pausedUntil).not.toBeNull();
  expect((await me.check()).exam).toMatchObject({ pausedUntil: null, flagged: false });
  expect(await answer()).toBe(200);

  await me.at(33);
  await me.at(34.9);
  expect([await answer(), (await me.report()).flags]).toEqual([423, 0]);
  await me.at(35.5);
  expect([await answer(), (await me.exam()).flagged]).toEqual([200, true]);
  expect((await me.report()).log.at(-1)).toMatchObject({ reason: 'recheckUnanswered' });
});

test('a re-check that our own outage left unanswered is asked again, with no flag', async () => {
  onTestFinished(() => {
    uni.setTime(NOW);
    noteOutage(uni.portal);
  });
  const me = await candidate({ exam: { recheckEverySec: 600 } });
  await me.at(-1);
  await me.check();
  await me.at(16);
  await me.at(17);
  noteOutage(uni.portal);
  await me.at(18.5);
  expect(await me.exam()).toMatchObject({ flagged: false, pausedUntil: expect.any(String) });
  await me.at(21);
  expect((await me.exam()).flagged).toBe(true);
});

test('entering from another sign-in brings a re-check at once', async () => {
  const me = await candidate();
  await me.at(1);
  await me.check();
  const other = await uni.signIn(me.student.studentNo);
  await ok(other.post(`${me.path}/events`, { kind: 'entered', at: toIso(START) }));
  expect((await me.exam()).pausedUntil).not.toBeNull();
});

test('another sign-in that does not announce itself is paused and logged too, once', async () => {
  const me = await candidate({ exam: { recheckEverySec: 40_000 } });
  await me.at(1);
  const testPath = `/tests/${(await me.check()).exam.testId}`;
  const other = await uni.signIn(me.student.studentNo);
  expect(await ok(other.get(testPath))).toMatchObject({ held: true, questions: [] });
  expect((await me.report()).log[1]).toMatchObject({ kind: 'entered', otherDevice: true });

  await me.at(3.5);
  expect((await ok(other.get(testPath))).questions).toHaveLength(2);
  expect((await me.report()).flags).toBe(1);
});

test('another sign-in in the last minutes is paused too, and flagged unless it passes', async () => {
  const me = await candidate({ exam: { recheckEverySec: 40_000 } });
  await me.at(50);
  const testPath = `/tests/${(await me.check()).exam.testId}`;
  await me.at(59);
  const other = await uni.signIn(me.student.studentNo);
  expect(await ok(other.get(testPath))).toMatchObject({ held: true, questions: [] });
  await me.at(62);
  expect(await me.report()).toMatchObject({ state: 'submitted', flags: 1 });
});

test('a pass on one phone does not open the questions to the other that entered', async () => {
  const me = await candidate({ exam: { recheckEverySec: 40_000 } });
  await me.at(1);
  const testPath = `/tests/${(await me.check()).exam.testId}`;
  const helper = await uni.signIn(me.student.studentNo);
  await ok(helper.get(testPath));
  expect((await me.check()).outcome).toBe('pass');
  expect((await ok(me.student.get(testPath))).questions).toHaveLength(2);
  expect((await helper.get(testPath)).status).toBe(401);
});

test('a busy server costs no attempt, and only its own delay extends the deadline', async () => {
  const both = [await candidate(), await candidate()];
  for (const me of both) await me.at(20);
  const bodies = await Promise.all(both.map(async (me) => framesFor(await ok(me.prompt()))));
  const send = (index) => both[index].student.post(`${both[index].path}/check`, bodies[index]);
  const refused = (await Promise.all([send(0), send(1)])).findIndex((it) => it.status === 503);
  const me = both[refused];
  expect((await me.exam()).checksLeft).toBe(3);

  const { exam } = await ok(send(refused));
  const { serverDelayMs } = await me.report();
  const { serverDeadline } = await ok(me.student.get(`/tests/${exam.testId}`));
  expect(serverDelayMs).toBeGreaterThanOrEqual(5000);
  expect(serverDeadline).toBe(toIso(START + 60 * MINUTE + serverDelayMs));
});

test('a rooted phone, a browser and a stranger cannot start', async () => {
  const me = await candidate();
  await me.at(0);
  expect((await me.prompt({ ...PHONE, rooted: true })).body.code).toBe('rooted_device');
  expect((await me.prompt({ ...PHONE, platform: 'web' })).body.code).toBe('browser_refused');
  const stranger = await uni.addStudent();
  const replies = await Promise.all([
    stranger.get(me.path),
    stranger.post(`${me.path}/prompt`, PHONE),
    stranger.post(`${me.path}/events`, { kind: 'left', at: toIso(START) }),
    stranger.post('/demo/photo', {}),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('a missing photo and a bar by absences are told beforehand', async () => {
  const me = await candidate({ photo: false });
  const { studentNo, group } = me.student;
  expect(me.created.students).toMatchObject([{ studentNo, hasPhoto: false }]);
  expect((await me.exam()).obstacle).toBe('noPhoto');
  await uni.portal.jobs.run('warn of missing photos');
  expect((await me.titles()).filter((title) => title.includes('photo'))).toHaveLength(1);
  expect(JSON.stringify(await ok(office.get('/office/missing-photos')))).toContain(studentNo);

  const subject = { group, subject: 'Algebra', semester: 1, classroomHours: 8 };
  await ok(uni.importFile('subjects', [subject]));
  const absence = { studentNo, date: '2027-02-08', start: '10:00', status: 'absent' };
  await ok(uni.importFile('attendance', [absence]));
  await me.at(0);
  expect((await me.exam()).obstacle).toBe('barred');
  expect((await me.prompt()).body.code).toBe('exam_barred');
});

/** A student who failed Algebra, and whose retake is approved and seated at its exam. */
async function retaker({ feeUzs = 1000, exam = {}, photo = false } = {}) {
  const me = await candidate({ photo, exam: { isRetake: true, ...exam } });
  const { studentNo } = me.student;
  expect((await me.student.get(me.path)).status).toBe(404);
  await ok(uni.importFile('grades', [{ studentNo, subject: 'Algebra', semester: 1, score: 40 }]));
  const { id } = await ok(me.student.post('/retakes', { subjectId: me.created.subjectId }));
  const decide = (decision) =>
    ok(office.post(`/office/retakes/${id}/decision`, { decision, amountUzs: feeUzs }));
  const { invoiceId } = await decide('approved');
  const pay = (documentNo) =>
    ok(
      office.post(`/office/invoices/${invoiceId}/bank-payment`, { amountUzs: feeUzs, documentNo }),
    );
  const paid = invoiceId && (await pay('1'));
  const seatedAt = async () => {
    await uni.portal.jobs.run('seat late payers');
    return (await ok(me.student.get('/retakes'))).retakes[0].examId;
  };
  expect(await seatedAt()).toBe(me.created.id);
  const refund = () => ok(office.post(`/office/payments/${paid.payments[0].id}/refund`));
  return { me, decide, pay, refund, seatedAt };
}

test('a refund takes the seat at the retake exam away, and paying again gives it back', async () => {
  const { me, pay, refund, seatedAt } = await retaker();
  const range = `from=${toIso(START)}&to=${toIso(START + MINUTE)}`;
  const inTimetable = async () =>
    (await ok(me.student.get(`/lessons?${range}`))).lessons.some(({ type }) => type === 'exam');
  await refund();
  expect([(await me.student.get(me.path)).status, await inTimetable()]).toEqual([404, false]);
  await pay('2');
  expect([await seatedAt(), await inTimetable()]).toEqual([me.created.id, true]);
});

test('a face check under way during the refund does not bring the seat back', async () => {
  const { me, refund } = await retaker({ photo: true });
  await me.at(-5);
  const frames = framesFor(await ok(me.prompt()), black);
  // A failed check's frames are written between its verdict and its transaction.
  const { files } = uni.portal;
  const write = files.write.bind(files);
  vi.spyOn(files, 'write').mockImplementationOnce((...file) => refund().then(() => write(...file)));
  expect((await me.student.post(`${me.path}/check`, frames)).status).toBe(404);
  expect((await ok(office.get(`/office${me.path}`))).students).toEqual([]);
});

test('a free retake that is rejected after all loses its seat', async () => {
  const { me, decide } = await retaker({ feeUzs: 0 });
  await decide('rejected');
  expect((await me.student.get(me.path)).status).toBe(404);
});

test('a missed retake that is refunded and paid again gets the next exam', async () => {
  const { me, pay, refund, seatedAt } = await retaker();
  await me.at(61);
  await refund();
  await pay('2');
  const next = { isRetake: true, startsAt: toIso(START + DAY), durationSec: 3600 };
  const { id } = await ok(
    office.post('/office/exams', { ...next, subjectId: me.created.subjectId }),
  );
  expect(await seatedAt()).toBe(id);
});

test('a paid retake gets its exam, whose result reaches Grades until it is voided', async () => {
  const { me } = await retaker({ exam: { questions: null } });
  const { studentNo } = me.student;
  const score = async () => (await ok(me.student.get('/grades'))).grades[0].score;

  await me.at(61);
  await ok(office.put(`/office${me.path}/results`, { results: [{ studentNo, score: 75 }] }));
  expect([await score(), (await me.exam()).result]).toEqual([40, null]);
  await ok(office.post(`/office${me.path}/release`));
  expect([await score(), (await me.exam()).result]).toEqual([75, 75]);
  await ok(office.post(`${me.officePath}/void`, { reason: 'Notes were found' }));
  expect([await score(), (await me.exam()).state]).toEqual([40, 'voided']);
});

describe('the exams table', () => {
  const usual = { subject: 'Algebra', date: '2027-02-16', start: '09:00', end: '11:00' };

  test('puts exams in the timetable, and a second import changes only what differs', async () => {
    const student = await uni.addStudent();
    const row = { ...usual, group: student.group, room: '101' };
    const load = (change, query) => ok(uni.importFile('exams', [{ ...row, ...change }], query));
    expect(await load()).toMatchObject({ created: 1, newSubjects: ['Algebra'] });
    expect(await load()).toMatchObject({ created: 0, unchanged: 1 });
    expect(await load({ room: '202' })).toMatchObject({ updated: 1 });
    const range = 'from=2027-02-16T00:00:00Z&to=2027-02-17T00:00:00Z';
    const { lessons } = await ok(student.get(`/lessons?${range}`));
    expect(lessons).toMatchObject([
      { type: 'exam', room: '202', start: '2027-02-16T04:00:00.000Z' },
    ]);

    expect((await load({ date: '2027-02-18' }, 'dryRun')).alsoScheduled).toHaveLength(1);
    await load({ date: '2027-02-18' }, 'missing=cancel');
    const { exams } = await ok(student.get('/exams'));
    expect(exams.map(({ state }) => state)).toEqual(['cancelled', 'scheduled']);
  });

  test.each([
    ['group', { group: 'nobody' }],
    ['end', { end: '08:00' }],
  ])('a bad %s refuses the file', async (column, change) => {
    const { group } = await uni.addStudent();
    const { status, body } = await uni.importFile('exams', [{ ...usual, group, ...change }]);
    expect([status, body.row, body.column]).toEqual([422, 2, column]);
  });
});
