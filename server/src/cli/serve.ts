import type { AddressInfo } from 'node:net';
import { InvalidArgumentError, type Command } from 'commander';
import { instantInputSchema } from '@portal/contract/common';
import { DEMO_PASSWORD, DEMO_STUDENT } from '../demo/university';
import { officeKeyFile } from '../platform/officeKey';
import { DEFAULT_PORT, defaultDataDir, renewDemoFolder } from './folders';

const SHUTDOWN_GRACE_MS = 10_000;

interface ServeOptions {
  port: number;
  host: string;
  data?: string;
  web?: true;
  demo?: true;
  now?: number;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('Not a port.');
  return Number(text);
}

function parseInstant(text: string): number {
  const { data } = instantInputSchema.safeParse(text);
  if (!data) throw new InvalidArgumentError('Write it like 2027-02-09T10:30+05:00.');
  return Date.parse(data);
}

async function serve({ port, host, data, now, ...flags }: ServeOptions) {
  const demo = flags.demo ?? false;
  const web = demo || (flags.web ?? false);
  if (now !== undefined && !demo) throw new Error('--now works only with --demo.');
  if (demo && !data) renewDemoFolder(now ?? Date.now());
  const dataDir = data ?? defaultDataDir(demo);

  console.log(demo ? 'Opening the demo university…' : 'Opening the database…');
  const { createServer } = await import('../server');
  const server = await createServer({ dataDir, demo, web, startAt: now, env: process.env });
  await server.app.listen({ port, host }).catch(async (error: unknown) => {
    await server.close();
    throw error;
  });

  const stop = () => {
    setTimeout(() => server.app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    void server.close().then(() => process.exit(0));
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);

  const bound = (server.app.server.address() as AddressInfo).port;
  const address = `http://${host.includes(':') ? `[${host}]` : host}:${bound}`;
  if (!process.env.PORTAL_OFFICE_KEY) console.log(`Office key: in ${officeKeyFile(dataDir)}`);
  if (web) console.log(`App:        ${address}/app/`);
  if (demo) console.log(`Sign in:    ${DEMO_STUDENT.studentNo} / ${DEMO_PASSWORD}`);
  console.log(`Listening on ${address}`);
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the server')
    .option('--port <number>', 'port to listen on', parsePort, DEFAULT_PORT)
    .option('--host <host>', 'address to listen on', '127.0.0.1')
    .option('--data <folder>', 'data folder (default: portal-data, or portal-demo)')
    .option('--web', 'also serve the web build of the app, under /app/')
    .option('--demo', 'serve the demo university, its payment sandbox and the web app')
    .option('--now <instant>', "start the demo's clock at this instant", parseInstant)
    .action(serve);
}
