import type { Log } from '../log';
import { embeddedFolder } from '../paths';
import type { Database } from './types';

/** PostgreSQL if there is an address, else the embedded database. Neither is migrated yet. */
export async function openDatabase(
  dataDir: string,
  url: string | undefined,
  log: Log,
): Promise<Database> {
  return url
    ? (await import('./postgres')).openPostgres(url, log)
    : (await import('./embedded')).openEmbedded(embeddedFolder(dataDir), log);
}
