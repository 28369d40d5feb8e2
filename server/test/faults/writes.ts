import { clientOf, ok, universityAt } from '../support/client';
import { addInvoice, clickAt, officeView, paymeAt } from '../support/providers';

const QUESTION = { text: '2 + 2', options: [{ text: '4', correct: true }, { text: '5' }] };
const QUESTIONS_PER_ROUND = 4;
const countOf = (items, matches) => items.filter(matches).length;

/** A student with a test under way and a chat, who can go through `rounds` rounds of writes. */
export async function busyStudent(uni, rounds) {
  const student = await uni.addStudent();
  const { Algebra: subject } = await uni.addLessons(student.group, [{ date: '2027-02-10' }]);
  const questions = Array(rounds * QUESTIONS_PER_ROUND).fill(QUESTION);
  const topic = await ok(
    uni.office.post(`/office/subjects/${subject.id}/topics`, {
      title: 'Limits',
      test: { durationSec: 3600, questions },
    }),
  );
  const attempt = await ok(student.post(`/topics/${topic.id}/attempts`));
  const thread = await ok(student.post('/chat/threads', { teacherName: 'N. Karimova' }));
  return { student, subject, attempt, thread };
}

function studentWrites({ student, attempt, thread }, assignment, round) {
  const at = (url) => clientOf(url, student.accessToken);
  const read = (url, path) => ok(at(url).get(path));
  const messages = `/chat/threads/${thread.id}/messages`;
  const answer = ({ id }) => ({
    send: (url) => ok(at(url).put(`/tests/${attempt.id}/answers/${id}`, { choice: ['a'] })),
    copies: async (url) =>
      countOf((await read(url, `/tests/${attempt.id}`)).answers, (it) => it.questionId === id),
  });
  const submission = (text) => ({
    send: (url) =>
      ok(at(url).post(`/assignments/${assignment.id}/submissions`, { text }, keyed(text))),
    copies: async (url) =>
      countOf((await read(url, `/assignments/${assignment.id}`)).submissions, withText(text)),
  });
  const message = (text) => ({
    send: (url) => ok(at(url).post(messages, { text, clientId: text })),
    copies: async (url) => countOf((await read(url, messages)).messages, withText(text)),
  });
  const texts = [`${round}a`, `${round}b`];
  const questions = attempt.questions.slice(round * QUESTIONS_PER_ROUND);
  return [
    ...texts.map(submission),
    ...texts.map(message),
    ...questions.slice(0, QUESTIONS_PER_ROUND).map(answer),
  ];
}

const keyed = (key) => ({ 'idempotency-key': key });
const withText = (text) => (item) => item.text === text;

/** The last callback of a payment that has been prepared. */
async function paymentWrite(uni, student, provider) {
  const invoice = await addInvoice(uni, student);
  const server = { url: uni.url };
  const payme = paymeAt(server).attempt(invoice, Date.now());
  const click = clickAt(server).attempt(invoice);
  await (provider === 'payme' ? payme.create() : click.prepare());
  const ALREADY_PAID = -4;
  const isPaid = async () =>
    provider === 'payme'
      ? (await payme.perform()).state === 2
      : [0, ALREADY_PAID].includes((await click.complete()).error);
  return {
    async send(url) {
      server.url = url;
      if (!(await isPaid())) throw new Error('The callback was refused.');
    },
    async copies(url) {
      const { state, payments } = await officeView(universityAt(url), invoice);
      return state === 'paid' ? payments.length : 0;
    },
  };
}

/**
 * Answers, submissions, messages and both providers' callbacks, ready to go. Each can be sent to
 * any server, any number of times, and can count its stored copies.
 */
export async function roundOfWrites(uni, busy, round) {
  const assignment = await ok(
    uni.office.post('/office/assignments', {
      subjectId: busy.subject.id,
      title: `Round ${round}`,
      deadline: '2099-01-01T00:00:00Z',
      maxScore: 10,
    }),
  );
  const writes = [
    await paymentWrite(uni, busy.student, 'payme'),
    await paymentWrite(uni, busy.student, 'click'),
    ...studentWrites(busy, assignment, round),
  ];
  // Each kind has its turn at the front.
  return writes.map((_, index) => writes[(index + round) % writes.length]);
}

/** Sends them all at once, and calls `interrupt` as soon as `count` are acknowledged. */
export async function sendUntil(writes, url, count, interrupt) {
  const acknowledged = [];
  const outcomes = await Promise.allSettled(
    writes.map(async (write) => {
      await write.send(url);
      if (acknowledged.push(write) === count) await interrupt();
    }),
  );
  return { acknowledged, failures: outcomes.flatMap(({ reason }) => reason ?? []) };
}

export const copiesOf = (writes, url) => Promise.all(writes.map((write) => write.copies(url)));
export const oneEach = (writes) => writes.map(() => 1);
