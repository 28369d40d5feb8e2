import { expect, test, vi } from 'vitest';
import { clientOf } from '../support/client';
import { PROVIDER_ENV } from '../support/providers';
import { scratchFolder, scratchServer } from '../support/scratch';
import { POSTGRES_URL } from '../support/storage';
import { POSTGRES_PROGRAMS, privateCluster } from './cluster';
import { busyStudent, copiesOf, oneEach, roundOfWrites, sendUntil } from './writes';

// A clean stop and a crash, twice each.
const STOPS = ['fast', 'immediate', 'fast', 'immediate'];
const READERS = 8;

test.runIf(POSTGRES_URL && POSTGRES_PROGRAMS)(
  'while PostgreSQL is away the server says so, and it then recovers with nothing lost',
  async () => {
    const cluster = await privateCluster();
    const env = { ...PROVIDER_ENV, DATABASE_URL: cluster.url, PORTAL_LOG_LEVEL: 'silent' };
    const uni = await scratchServer({ dataDir: scratchFolder(), env });
    const busy = await busyStudent(uni, STOPS.length);
    const student = clientOf(uni.url, busy.student.accessToken);

    const outcomes = new Set();
    let reading = true;
    const readers = Array.from({ length: READERS }, async () => {
      while (reading) {
        const { status, body } = await student.get('/assignments');
        outcomes.add(body.code ?? status);
      }
    });
    try {
      for (const [round, mode] of STOPS.entries()) {
        const writes = await roundOfWrites(uni, busy, round);
        const { acknowledged } = await sendUntil(writes, uni.url, 2, () => cluster.stop(mode));
        const refusal = { status: 503, body: { code: 'unavailable' } };
        expect(await uni.anyone.get('/health')).toMatchObject(refusal);
        expect(await student.patch('/me', { locale: 'ru' })).toMatchObject(refusal);

        await cluster.start();
        const healthy = async () => expect((await uni.anyone.get('/health')).status).toBe(200);
        await vi.waitFor(healthy, 30_000);
        expect(await copiesOf(acknowledged, uni.url)).toEqual(oneEach(acknowledged));
        await Promise.all(writes.map((write) => write.send(uni.url)));
        expect(await copiesOf(writes, uni.url)).toEqual(oneEach(writes));
      }
    } finally {
      reading = false;
      await Promise.all(readers);
    }
    expect(outcomes).toEqual(new Set([200, 'unavailable']));
  },
);
