import { once } from 'node:events';
import { afterAll, beforeEach } from 'vitest';
import WebSocket from 'ws';
import { createServer } from '../../src/server';
import { OFFICE_KEY, universityAt } from './client';
import { createStorage } from './storage';

export { clientOf, ok, PASSWORD, unique } from './client';

/** Tuesday, 10:30 university time. */
export const NOW = '2027-02-09T10:30:00+05:00';

/**
 * The real server on a real database, for one test file: `const uni = await startUniversity()`.
 * Its clock goes back to `now` before each test. Access tokens expire on that clock too.
 */
export async function startUniversity({ now = NOW, env = {}, demo = false } = {}) {
  const storage = await createStorage();
  const server = await createServer({
    dataDir: storage.dataDir,
    demo,
    web: false,
    startAt: Date.parse(now),
    env: { PORTAL_OFFICE_KEY: OFFICE_KEY, PORTAL_LOG_LEVEL: 'debug', ...storage.env, ...env },
  });
  const url = await server.app.listen({ port: 0, host: '127.0.0.1' });
  const setTime = (instant) => server.portal.clock.set(new Date(instant).getTime());
  beforeEach(() => setTime(now));
  afterAll(async () => {
    await server.close();
    await storage.remove();
  });
  return { ...universityAt(url), portal: server.portal, app: server.app, setTime };
}

/** Opens a socket as the app does. Its `messages` fill as they arrive. */
export async function openSocket(url, path, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}${path}`, ['bearer', token]);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  await once(socket, 'open');
  return Object.assign(socket, { messages });
}
