import { expect, test } from 'vitest';
import { PROVIDER_ENV } from '../support/providers';
import { scratchServer, scratchStorage } from '../support/scratch';
import { busyStudent, copiesOf, oneEach, roundOfWrites, sendUntil } from './writes';

const KILLS = 20;

test(`${KILLS} kills lose nothing acknowledged, and retries double nothing`, async () => {
  const { dataDir, env } = await scratchStorage();
  const start = () => scratchServer({ dataDir, env: { ...env, ...PROVIDER_ENV } });
  let uni = await start();
  const busy = await busyStudent(uni, KILLS);
  const all = [];
  let cutOff = 0;

  for (let round = 0; round < KILLS; round++) {
    const writes = await roundOfWrites(uni, busy, round);
    const kill = () => uni.stop('SIGKILL');
    const { acknowledged, failures } = await sendUntil(writes, uni.url, 1 + (round % 7), kill);
    cutOff += failures.length;

    uni = await start();
    expect(await copiesOf(acknowledged, uni.url)).toEqual(oneEach(acknowledged));
    await Promise.all(writes.map((write) => write.send(uni.url)));
    all.push(...writes);
  }
  expect(await copiesOf(all, uni.url)).toEqual(oneEach(all));
  expect(cutOff).toBeGreaterThan(0);
}, 600_000);
