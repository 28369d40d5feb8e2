import { existsSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import type { Database, Db } from '../database/types';
import { officeKeyFile } from '../officeKey';
import { mediaFolder } from '../paths';
import { migrationsApplied, tableFile, writeManifest, type Manifest } from './manifest';
import { copyFile, copyMedia, measureMedia } from './media';
import { dumpTable, select, tableNames } from './rows';

export interface Transfer {
  database: Database;
  dataDir: string;
  /** The backup's folder. */
  backup: string;
  onStep(text: string): void;
}

const sequencesOf = (db: Db) =>
  select<Manifest['sequences'][number]>(
    db,
    sql`select quote_ident(sequencename) as name, last_value::text as value from pg_sequences
        where schemaname = 'public' and last_value is not null order by 1`,
  );

/** Writes the database as it stood at one moment, and every file that it then named. */
export async function backUp({ database, dataDir, backup, onStep }: Transfer): Promise<Manifest> {
  if ((await migrationsApplied(database.db)) === 0) throw new Error('This database is empty.');
  await mkdir(backup, { recursive: true, mode: 0o700 });
  if ((await readdir(backup)).length > 0) throw new Error(`${backup} is not empty. Name another.`);

  // Once before the moment, for files that are deleted after it, and once after, for new ones.
  const copyFiles = () => copyMedia(mediaFolder(dataDir), mediaFolder(backup));
  onStep('Copying files');
  await copyFiles();
  const manifest = await database.transaction(async (tx): Promise<Manifest> => {
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    const migrations = await migrationsApplied(tx);
    await copyFiles();
    const rowCounts: Manifest['rowCounts'] = {};
    for (const table of await tableNames(tx)) {
      onStep(`Copying ${table}`);
      rowCounts[table] = await dumpTable(tx, table, tableFile(backup, table));
    }
    const media = await measureMedia(mediaFolder(backup));
    return { format: 1, migrations, rowCounts, sequences: await sequencesOf(tx), media };
  });
  const keyFile = officeKeyFile(dataDir);
  if (existsSync(keyFile)) await copyFile(keyFile, officeKeyFile(backup));
  writeManifest(backup, manifest);
  return manifest;
}
