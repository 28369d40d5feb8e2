import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MINUTE, SECOND } from '@portal/contract/time';
import type { Log } from '../log';
import type { Database, Db, Listener } from './types';

const POOL_SIZE = 20;
// A new connection must prepare every statement again, which a sudden rush would wait for.
const KEEP_IDLE_FOR = 30 * MINUTE;
const CONNECT_TIMEOUT = 10 * SECOND;
// The system would wait two hours to notice that an idle LISTEN connection has silently died.
const PROBE_AFTER = 2 * SECOND;
const RECONNECT_AFTER = SECOND / 5;
const MIGRATION_LOCK = 7_270_001;

/** Servers that start together take turns. Closing the connection frees the lock. */
async function migrateOnce(pool: pg.Pool, migrationsFolder: string) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    client.release(true);
  }
}

/** Keeps one connection listening, and returns the function that stops it. */
async function keepListening(options: pg.ClientConfig, channel: string, listener: Listener) {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    client = new pg.Client(options);
    // Every failure is followed by 'end', which is where it is handled.
    client.on('error', () => {});
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    client.once('end', () => {
      if (stopped) return;
      listener.onGap();
      retry = setTimeout(() => connect().then(listener.onGap, () => client.end()), RECONNECT_AFTER);
    });
    await client.connect();
    await client.query(`listen ${channel}`);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const options = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_AFTER,
  };
  const pool = new pg.Pool({ ...options, max: POOL_SIZE, idleTimeoutMillis: KEEP_IDLE_FOR });
  const logLoss = (err: Error) => log.warn({ err }, 'a database connection was lost');
  pool.on('error', () => {});
  // Without a handler, a connection that dies inside a transaction would end the process.
  pool.on('connect', (client) => client.on('error', logLoss));
  const probe = await pool.connect().catch((cause: Error & { code?: string }) => {
    throw new Error(`DATABASE_URL does not answer: ${cause.message || cause.code}`, { cause });
  });
  probe.release();

  const onClient = (client: pg.Pool | pg.PoolClient) =>
    drizzle({ client, casing: 'snake_case' }) as unknown as Db;
  let stopListening: (() => Promise<void>) | undefined;
  return {
    db: onClient(pool),
    migrate: (folder) => migrateOnce(pool, folder),
    // Drizzle would keep the connection for ever if BEGIN itself failed.
    async transaction(work) {
      const client = await pool.connect();
      try {
        return await onClient(client).transaction(work);
      } finally {
        client.release();
      }
    },
    async listen(channel, listener) {
      stopListening = await keepListening(options, channel, listener);
    },
    async close() {
      await stopListening?.();
      await pool.end();
    },
  };
}
