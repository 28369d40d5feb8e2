import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { addInvoice, paymeAt, PROVIDER_ENV } from '../support/providers';
import { scratchServer, scratchStorage } from '../support/scratch';
import { clientOf, ok, openSocket } from '../support/server';
import { POSTGRES_URL } from '../support/storage';
import { busyStudent, copiesOf, oneEach, roundOfWrites } from './writes';

const LESSONS = '/lessons?from=2027-02-01T00:00:00Z&to=2027-03-01T00:00:00Z';
const soon = (check) => vi.waitFor(check, 20_000);

/** Both start at once on an empty database, and share its media folder. */
async function twoServers() {
  const { dataDir, env } = await scratchStorage();
  const start = () => scratchServer({ dataDir, env: { ...env, ...PROVIDER_ENV } });
  const [first, second] = await Promise.all([start(), start()]);
  const database = new pg.Client(env.DATABASE_URL);
  await database.connect();
  onTestFinished(() => database.end());
  const listeners = `from pg_stat_activity where datname = current_database() and query like 'listen %'`;

  async function dropListeners() {
    await soon(async () => expect((await database.query(`select ${listeners}`)).rowCount).toBe(2));
    await database.query(`select pg_terminate_backend(pid) ${listeners}`);
  }
  return { first, second, dropListeners };
}

describe.runIf(POSTGRES_URL)('two servers on one database', () => {
  test.each([
    { when: 'at once', dropped: false },
    { when: 'although its LISTEN connection drops', dropped: true },
  ])("the second shows the first's changes $when", async ({ dropped }) => {
    const { first, second, dropListeners } = await twoServers();
    const { student, thread } = await busyStudent(first, 1);
    const there = clientOf(second.url, student.accessToken);

    /** Reads on the second server, so that it has something to go stale, then changes the first. */
    async function afterChange(path, change, check) {
      await ok(there.get(path));
      if (dropped) await dropListeners();
      await change();
      await soon(async () => check(await there.get(path)));
    }

    const events = await openSocket(second.url, '/events', student.accessToken);
    await afterChange(
      LESSONS,
      () => first.addLessons(student.group, [{ date: '2027-02-10', room: '101' }]),
      ({ body }) => expect(body.lessons).toMatchObject([{ room: '101' }]),
    );

    const invoice = await addInvoice(first, student);
    const payme = paymeAt(first).attempt(invoice, Date.now());
    await afterChange(
      `/invoices/${invoice.id}`,
      () => payme.create().then(payme.perform),
      ({ body }) => expect(body.state).toBe('paid'),
    );

    const messages = `/chat/threads/${thread.id}/messages`;
    const socket = await openSocket(second.url, '/chat', student.accessToken);
    await afterChange(
      messages,
      () => ok(first.office.post(`/office${messages}`, { text: 'Salom' })),
      ({ body }) => expect(body.messages).toMatchObject([{ text: 'Salom' }]),
    );
    // After a gap the server closes its sockets, and the app catches up as it connects again.
    if (dropped) await soon(() => expect([socket.readyState, events.readyState]).toEqual([3, 3]));
    else {
      await soon(() => expect(socket.messages).toMatchObject([{ message: { text: 'Salom' } }]));
      const topics = events.messages.flatMap((event) => event.topics);
      expect(topics).toEqual(expect.arrayContaining(['timetable', 'invoices']));
    }

    const file = await ok(student.upload('/uploads', 'a.pdf', '%PDF-1.4\nshared'));
    expect(String(await ok(there.get(file.url)))).toBe('%PDF-1.4\nshared');

    await afterChange(
      '/me',
      () => ok(first.anyone.post('/auth/logout', { refreshToken: student.refreshToken })),
      ({ status }) => expect(status).toBe(401),
    );
    await soon(() => expect([socket.readyState, events.readyState]).toEqual([3, 3]));
  });

  test('a write sent to both at once happens once', async () => {
    const { first, second } = await twoServers();
    const writes = await roundOfWrites(first, await busyStudent(first, 1), 0);
    await Promise.all(writes.flatMap((write) => [write.send(first.url), write.send(second.url)]));
    expect(await copiesOf(writes, second.url)).toEqual(oneEach(writes));
  });
});
