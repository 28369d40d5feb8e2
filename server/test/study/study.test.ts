import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { youtubeIdOf } from '@portal/contract/study';
import { DAY } from '@portal/contract/time';
import { drawHandout, drawOscillation, drawTones } from '../../src/demo/studyContent/media';
import { keepFiles, uploadIdOf } from '../../src/uploads';
import { ok, startUniversity } from '../support/server';

const uni = await startUniversity();
const { office } = uni;

const lecture = (title = 'Lecture', body = 'Text') => ({ kind: 'lecture', title, body });
const QUESTION = { text: '2 + 2', options: [{ text: '4', correct: true }, { text: '5' }] };
const quiz = (rules) => ({ durationSec: 60, questions: [QUESTION], ...rules });
const upload = async (content) => (await ok(office.upload('/office/uploads', 'file', content))).url;

/** A new student whose one subject has these topics. */
async function enrol(...contents) {
  const student = await uni.addStudent();
  const { Algebra: subject } = await uni.addLessons(student.group, [{ date: '2027-02-09' }]);
  const add = (topic) =>
    office.post(`/office/subjects/${subject.id}/topics`, { title: 'Topic', ...topic });
  const topics = [];
  for (const content of contents) topics.push(await ok(add(content)));
  const path = () => ok(student.get(`/subjects/${subject.id}`));
  const start = ({ id }) => student.post(`/topics/${id}/attempts`);
  return {
    student,
    subject,
    topics,
    add,
    path,
    start,
    states: async () => (await path()).topics.map(({ state }) => state),
    save: ({ id }, progress) => student.put(`/materials/${id}/progress`, progress),
    async take(topic, option) {
      const { id } = await ok(start(topic));
      await ok(student.put(`/tests/${id}/answers/1`, { choice: [option] }));
      return ok(student.post(`/tests/${id}/submit`));
    },
  };
}

describe('the path', () => {
  test('materials finish a topic without a test, and only a pass finishes one with it', async () => {
    const { student, topics, states, save, take } = await enrol(
      { materials: [lecture('One'), lecture('Two')] },
      { materials: [lecture()], test: quiz() },
      { materials: [lecture()] },
    );
    await ok(save(topics[0].materials[0], { finished: true }));
    expect(await states()).toEqual(['open', 'locked', 'locked']);
    await ok(save(topics[0].materials[1], { finished: true }));
    await ok(save(topics[1].materials[0], { finished: true }));
    expect(await states()).toEqual(['done', 'open', 'locked']);
    await take(topics[1], 'a');
    expect(await states()).toEqual(['done', 'done', 'open']);
    expect((await ok(student.get('/subjects'))).subjects).toMatchObject([{ mastery: 67 }]);
  });

  test('a subject with no topics has an empty path', async () => {
    expect(await (await enrol()).path()).toMatchObject({ name: 'Algebra', mastery: 0, topics: [] });
  });

  test('the list opens on the current semester, though a later one has subjects', async () => {
    const student = await uni.addStudent({ semester: 2 });
    const rows = [1, 2, 3].map((semester) => ({
      group: student.group,
      subject: `S${semester}`,
      semester,
    }));
    await ok(uni.importFile('subjects', rows));
    expect(await ok(student.get('/subjects'))).toMatchObject({
      semesters: [1, 2, 3],
      subjects: [{ name: 'S2' }],
    });
    expect((await ok(student.get('/subjects?semester=1'))).subjects).toMatchObject([
      { name: 'S1' },
    ]);
  });

  test('a locked topic gives nothing away, and no topic does to another group', async () => {
    const [image, pdf] = [
      await upload(await drawOscillation()),
      await upload(await drawHandout([['A', 'B']])),
    ];
    const { student, topics, save } = await enrol(
      { materials: [lecture()] },
      {
        materials: [lecture('Text', `![Graph](${image})`), { kind: 'pdf', title: 'PDF', url: pdf }],
        test: quiz(),
      },
    );
    const { id, materials } = topics[1];
    const statusesFor = async (caller) =>
      (
        await Promise.all([
          caller.get(`/topics/${id}`),
          caller.post(`/topics/${id}/attempts`),
          caller.get(`/materials/${materials[0].id}`),
          caller.put(`/materials/${materials[0].id}/progress`, { finished: true }),
          caller.get(image),
          caller.get(`${pdf}/link`),
        ])
      ).map(({ status }) => status);
    expect(await statusesFor(student)).toEqual([403, 403, 403, 403, 404, 404]);
    await ok(save(topics[0].materials[0], { finished: true }));
    expect(await statusesFor(student)).toEqual(Array(6).fill(200));
    expect(await statusesFor(await uni.addStudent())).toEqual(Array(6).fill(404));
  });
});

describe('materials', () => {
  test('audio is served by byte range, and the place saved last stands', async () => {
    const url = await upload(drawTones());
    const { student, topics, save } = await enrol({
      materials: [{ kind: 'audio', title: 'A', url }],
    });
    const part = await student.get(url, { range: 'bytes=8-11' });
    expect([part.status, part.body.toString()]).toEqual([206, 'WAVE']);

    const [audio] = topics[0].materials;
    await ok(save(audio, { positionSec: 12, savedAt: '2027-02-09T05:20:00Z' }));
    await ok(save(audio, { positionSec: 30, finished: true, savedAt: '2027-02-09T05:10:00Z' }));
    const otherDevice = await uni.signIn(student.studentNo);
    const read = () => ok(otherDevice.get(`/materials/${audio.id}`));
    expect(await read()).toMatchObject({ positionSec: 12, finished: true });

    await ok(save(audio, { positionSec: 1, savedAt: '2099-01-01T00:00:00Z' }));
    await ok(save(audio, { positionSec: 2, finished: false }));
    expect(await read()).toMatchObject({ positionSec: 2, finished: true });
  });

  test.each([
    ['https://www.youtube.com/watch?list=x&v=abcDEF_12-3&t=5', 'abcDEF_12-3'],
    ['youtu.be/abcDEF_12-3?si=x', 'abcDEF_12-3'],
    ['https://m.youtube.com/shorts/abcDEF_12-3', 'abcDEF_12-3'],
    ['https://youtube.com.example/watch?v=abcDEF_12-3', undefined],
    ["https://youtu.be/abc'DEF_12-3", undefined],
  ])('the YouTube id of %s', (url, id) => expect(youtubeIdOf(url)).toBe(id));
});

describe('topic tests', () => {
  test('right answers come only when no attempt remains; the office can give attempts back', async () => {
    const { student, topics, start, take } = await enrol({ test: quiz({ maxAttempts: 2 }) });
    const [topic] = topics;
    const first = await take(topic, 'b');
    expect(first).toMatchObject({ score: 0, questions: [], topicId: topic.id });

    const [last, again] = await Promise.all([ok(start(topic)), ok(start(topic))]);
    expect(again.id).toBe(last.id);
    const seen = [
      last,
      await ok(student.get(`/tests/${first.id}`)),
      await ok(student.get(`/topics/${topic.id}`)),
    ];
    expect(JSON.stringify(seen)).not.toMatch(/correct|questionSetId/);

    expect((await take(topic, 'b')).questions).toMatchObject([{ correct: ['a'] }]);
    expect((await start(topic)).body.code).toBe('no_attempts_left');
    await ok(office.post(`/office/topics/${topic.id}/reset`, { studentNo: student.studentNo }));
    expect((await take(topic, 'a')).score).toBe(100);
    const { attempts } = await ok(office.get(`/office/topics/${topic.id}/attempts`));
    expect(attempts.map(({ state }) => state).sort()).toEqual(['graded', 'voided', 'voided']);
  });

  test('an attempt keeps its questions through an edit, and passes at its deadline', async () => {
    const { student, topics, start, states } = await enrol({ test: quiz() });
    const { id } = await ok(start(topics[0]));
    const swapped = { ...QUESTION, options: QUESTION.options.toReversed() };
    await ok(
      office.patch(`/office/topics/${topics[0].id}`, { test: quiz({ questions: [swapped] }) }),
    );
    await ok(student.put(`/tests/${id}/answers/1`, { choice: ['a'] }));
    uni.setTime('2027-02-09T10:35:00+05:00');
    await uni.portal.jobs.run('grade overdue attempts');
    expect(await states()).toEqual(['done']);
  });
});

describe('the office', () => {
  test('an edit keeps progress, and topics move and go', async () => {
    const { topics, path, add, save, states } = await enrol(
      { title: 'A', materials: [lecture('One'), lecture('Two'), lecture('Three')] },
      { title: 'B', test: quiz() },
    );
    const [one, two] = topics[0].materials;
    for (const material of [one, two]) await ok(save(material, { finished: true }));
    const materials = [{ ...lecture('Renamed'), id: two.id }, lecture('One', 'New text')];
    await ok(office.patch(`/office/topics/${topics[0].id}`, { materials }));
    expect(await states()).toEqual(['done', 'open']);

    await ok(add({ title: 'C', order: 1, test: quiz() }));
    await ok(office.patch(`/office/topics/${topics[1].id}`, { order: 1, title: 'First' }));
    await ok(office.delete(`/office/topics/${topics[0].id}`));
    expect((await path()).topics).toMatchObject([
      { order: 1, title: 'First' },
      { order: 2, title: 'C' },
    ]);
  });

  test('a topic that could not be studied is refused, and nothing is stored', async () => {
    const { add, path } = await enrol();
    const sound = await upload(drawTones());
    for (const [topic, message] of [
      [{}, /a material or a test/],
      [{ materials: [{ kind: 'pdf', title: 'P', url: sound }] }, /its file is audio\/wav/],
      [{ materials: [lecture('L', '![x](/uploads/missing)')] }, /not among your uploads/],
      [{ materials: [{ kind: 'youtube', title: 'Y', url: 'film' }] }, /YouTube/],
      [
        { test: quiz({ questions: [{ text: 'Q', options: [{ text: 'a' }, { text: 'b' }] }] }) },
        /correct/,
      ],
    ]) {
      expect((await add(topic)).body.message).toMatch(message);
    }
    expect((await path()).topics).toEqual([]);
  });

  test('merging two subjects puts one path after the other', async () => {
    const topic = (title) => ({ title, test: quiz() });
    const { student, subject, path } = await enrol(topic('A1'), topic('A2'));
    const { Algebr } = await uni.addLessons(student.group, [
      { date: '2027-02-10', subject: 'Algebr' },
    ]);
    await ok(office.post(`/office/subjects/${Algebr.id}/topics`, topic('B1')));
    await ok(office.post(`/office/subjects/${Algebr.id}/merge`, { into: subject.id }));
    expect((await path()).topics.map(({ title }) => title)).toEqual(['A1', 'A2', 'B1']);
  });
});

test('a file that a topic gives up is deleted, unless something else holds it', async () => {
  const sheet = await drawHandout([['Sheet', 'Text']]);
  const urls = await Promise.all([1, 2, 3, 4, 5].map(() => upload(sheet)));
  const [deleted, replaced, inOtherTopic, inOtherRecord, retained] = urls;
  const holding = (...held) => ({
    materials: held.map((url) => ({ kind: 'pdf', title: url, url })),
  });
  const { topics } = await enrol(
    holding(deleted, inOtherTopic, inOtherRecord),
    holding(replaced, retained),
    holding(inOtherTopic),
  );
  await uni.portal.transaction((tx) => keepFiles(tx, null, [inOtherRecord]));
  await ok(office.delete(`/office/topics/${topics[0].id}`));
  await ok(office.patch(`/office/topics/${topics[1].id}`, holding(retained)));
  uni.setTime(uni.portal.clock.now() + 8 * DAY);
  await uni.portal.jobs.run('remove abandoned files');
  const onDisk = urls.filter((url) => existsSync(uni.portal.files.pathOf(uploadIdOf(url))));
  expect(onDisk).toEqual([inOtherTopic, inOtherRecord, retained]);
});
