import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { DrizzleQueryError, getTableName, sql } from 'drizzle-orm';
import type { Database, Db } from '../database/types';
import { officeKeyFile } from '../officeKey';
import { mediaFolder, MIGRATIONS_FOLDER } from '../paths';
import { facts } from '../tables';
import type { Transfer } from './backUp';
import { migrationsApplied, tableFile, type Manifest } from './manifest';
import { copyFile, copyMedia, measureMedia } from './media';
import { loadTable, select, tableNames, withoutForeignKeys } from './rows';

const JOURNAL = 'meta/_journal.json';
const NAME_AN_EMPTY_ONE = 'Restore into a new --data folder, or an empty DATABASE_URL.';

const damaged = (what: string, cause?: unknown) =>
  new Error(`The backup is damaged: ${what} is not whole. No record was restored.`, { cause });

/** A database that a server has only started on holds nothing but its own facts. */
async function refuseIfUsed(db: Db) {
  for (const table of await tableNames(db)) {
    if (table === getTableName(facts)) continue;
    const rows = await select(db, sql`select 1 from ${sql.identifier(table)} limit 1`);
    if (rows.length > 0) throw new Error(`This database already holds data. ${NAME_AN_EMPTY_ONE}`);
  }
}

/** Gives the database the tables that it had when the backup was made. */
async function migrateUpTo(database: Database, count: number) {
  const journal = JSON.parse(readFileSync(join(MIGRATIONS_FOLDER, JOURNAL), 'utf8'));
  const { entries } = journal as { entries: unknown[] };
  if (count > entries.length) throw new Error('This backup is from a newer release.');
  if (count < (await migrationsApplied(database.db))) {
    throw new Error(`This database has newer tables than the backup. ${NAME_AN_EMPTY_ONE}`);
  }
  const folder = mkdtempSync(join(tmpdir(), 'portal-migrations-'));
  cpSync(MIGRATIONS_FOLDER, folder, { recursive: true });
  writeFileSync(join(folder, JOURNAL), JSON.stringify({ entries: entries.slice(0, count) }));
  await database.migrate(folder).finally(() => rmSync(folder, { recursive: true }));
}

/** The records arrive in one transaction, after the files, so a failed restore can be repeated. */
export async function restore(transfer: Transfer, manifest: Manifest): Promise<void> {
  const { database, dataDir, backup, onStep } = transfer;
  await refuseIfUsed(database.db);
  const media = await measureMedia(mediaFolder(backup));
  if (!isDeepStrictEqual(media, manifest.media)) throw damaged('its media folder');
  await migrateUpTo(database, manifest.migrations);
  onStep('Restoring files');
  await copyMedia(mediaFolder(backup), mediaFolder(dataDir));

  await database.transaction(async (tx) => {
    await tx.delete(facts);
    await withoutForeignKeys(tx, async () => {
      for (const [table, count] of Object.entries(manifest.rowCounts)) {
        onStep(`Restoring ${table}`);
        const loaded = await loadTable(tx, table, tableFile(backup, table)).catch((cause) => {
          throw cause instanceof DrizzleQueryError ? cause.cause : damaged(table, cause);
        });
        if (loaded !== count) throw damaged(table);
      }
    });
    for (const { name, value } of manifest.sequences) {
      await tx.execute(sql`select setval(${name}::text::regclass, ${value}::text::bigint)`);
    }
  });
  await database.migrate(MIGRATIONS_FOLDER);
  await database.db.execute(sql`analyze`);
  if (existsSync(officeKeyFile(backup)) && !existsSync(officeKeyFile(dataDir))) {
    await copyFile(officeKeyFile(backup), officeKeyFile(dataDir));
  }
}
