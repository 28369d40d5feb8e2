import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openPortal } from '../../src/platform/portal';
import { PASSWORD } from '../support/client';
import { runPortal } from '../support/process';
import { scratchFolder, scratchServer, scratchStorage } from '../support/scratch';
import { openSocket } from '../support/server';

test.each([
  { demo: false, refusal: 'holds a real university' },
  { demo: true, refusal: 'holds the demo' },
])('a database that $refusal refuses the other mode', async ({ demo, refusal }) => {
  const config = { ...(await scratchStorage()), web: false };
  await (await openPortal({ ...config, demo })).close();
  await expect(openPortal({ ...config, demo: !demo })).rejects.toThrow(refusal);
});

test('SIGTERM lets a request under way finish, closes sockets and frees the database', async () => {
  const storage = await scratchStorage();
  const uni = await scratchServer(storage);
  const student = await uni.addStudent();
  const socket = await openSocket(uni.url, '/events', student.accessToken);

  const slow = request(`${uni.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  slow.flushHeaders();
  await once(slow, 'continue');
  const stopped = uni.stop('SIGTERM');
  await once(socket, 'close');
  slow.end(JSON.stringify({ login: student.studentNo, password: PASSWORD }));

  const [reply] = await once(slow, 'response');
  reply.resume();
  expect(reply.statusCode).toBe(200);
  expect(await stopped).toEqual([0, null]);
  expect(existsSync(join(storage.dataDir, 'db.lock'))).toBe(false);
});

test.each([
  [{ PORTAL_UTC_OFFSET: 'Tashkent' }, 'PORTAL_UTC_OFFSET: write it like +05:00'],
  [{ DATABASE_URL: 'postgres://portal:hunter2@127.0.0.1/x?host=/no/socket' }, 'DATABASE_URL'],
])('a bad setting is named, and its secret is not: %o', async (env, message) => {
  const args = ['serve', '--port', '0', '--data', scratchFolder()];
  const { code, output } = await runPortal(args, { env });
  expect(code).toBe(1);
  expect(output).toContain(message);
  expect(output).not.toContain('hunter2');
});
