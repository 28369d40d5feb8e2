import { mkdir } from 'node:fs/promises';
import { Clock } from './clock';
import { readPlatformSettings, type Config, type PlatformSettings } from './config';
import { openDatabase } from './database/open';
import type { Database, Db, Tx } from './database/types';
import { Events } from './events';
import { settleFact } from './facts';
import { FileStore } from './fileStore';
import { Jobs } from './jobs';
import { createLog, type Log } from './log';
import { oncePer } from './oncePer';
import { mediaFolder, MIGRATIONS_FOLDER } from './paths';
import { createSigner, randomSecret, type Signer } from './secrets';
import { Signals } from './signals';

/** What every feature is given. */
export interface Portal {
  config: Config;
  settings: PlatformSettings;
  clock: Clock;
  log: Log;
  /** Never use it inside a transaction: the embedded database has one connection, and would hang. */
  db: Db;
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  events: Events;
  signals: Signals;
  jobs: Jobs;
  files: FileStore;
  sign: Signer;
  onClose(action: () => unknown): void;
  close(): Promise<void>;
}

/** State that a feature keeps for each running server, such as a cache; made on first use. */
export const perPortal = <State>(create: (portal: Portal) => State) => oncePer(create);

async function openInMode(config: Config, url: string | undefined, log: Log): Promise<Database> {
  const database = await openDatabase(config.dataDir, url, log);
  await database.migrate(MIGRATIONS_FOLDER);
  const wanted = config.demo ? 'demo' : 'real';
  if ((await settleFact(database.db, 'mode', wanted)) === wanted) return database;
  await database.close();
  throw new Error(
    config.demo
      ? 'This database holds a real university, so --demo refuses it.'
      : 'This database holds the demo. Start it with --demo, or choose another.',
  );
}

export async function openPortal(config: Config): Promise<Portal> {
  const settings = readPlatformSettings(config.env);
  const log = createLog(settings.logLevel);
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const database = await openInMode(config, settings.databaseUrl, log);
  const signals = new Signals(database);
  await signals.start();
  const jobs = new Jobs(log);
  const closers: (() => unknown)[] = [];

  return {
    config,
    settings,
    log,
    signals,
    jobs,
    db: database.db,
    clock: new Clock(settings.utcOffset, config.startAt),
    events: new Events(),
    files: new FileStore(mediaFolder(config.dataDir)),
    sign: createSigner(await settleFact(database.db, 'secret', randomSecret())),
    async transaction(work) {
      const actions: (() => void)[] = [];
      const afterCommit = (action: () => void) => void actions.push(action);
      const result = await database.transaction((tx) => work(Object.assign(tx, { afterCommit })));
      actions.forEach((action) => action());
      return result;
    },
    onClose: (action) => void closers.push(action),
    async close() {
      await jobs.stop();
      for (const action of closers) await action();
      await database.close();
    },
  };
}
