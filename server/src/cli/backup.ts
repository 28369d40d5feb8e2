import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import type { Transfer } from '../platform/backup/backUp';
import type { Manifest } from '../platform/backup/manifest';
import { readPlatformSettings } from '../platform/config';
import { FolderInUse } from '../platform/database/folderLock';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import { embeddedFolder } from '../platform/paths';
import { defaultDataDir } from './folders';

interface Options {
  data: string;
}

const STOP_THE_SERVER =
  'Stop that server, run this command again, then start it. Only one process can open the embedded database.';

async function withTransfer<T>(
  backup: string,
  dataDir: string,
  work: (transfer: Transfer) => Promise<T>,
) {
  const { databaseUrl, logLevel } = readPlatformSettings(process.env);
  const database = await openDatabase(dataDir, databaseUrl, createLog(logLevel)).catch((error) => {
    throw error instanceof FolderInUse ? new Error(`${error.message} ${STOP_THE_SERVER}`) : error;
  });
  const onStep = (text: string) => console.error(`${text}…`);
  return work({ database, dataDir, backup, onStep }).finally(() => database.close());
}

function describe({ rowCounts, media }: Manifest): string {
  const records = Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
  return `${records} records and ${media.files} files`;
}

async function backUpTo(backup: string, { data }: Options) {
  // A wrong folder would otherwise give a backup without the files, or of a new, empty database.
  if (!existsSync(process.env.DATABASE_URL ? data : embeddedFolder(data))) {
    throw new Error(`No server has used ${data}. Give the --data and DATABASE_URL that it has.`);
  }
  const { backUp } = await import('../platform/backup/backUp');
  console.log(`Backed up ${describe(await withTransfer(backup, data, backUp))} to ${backup}.`);
}

async function restoreFrom(backup: string, { data }: Options) {
  const { readManifest } = await import('../platform/backup/manifest');
  const { restore } = await import('../platform/backup/restore');
  const manifest = readManifest(backup);
  await withTransfer(backup, data, (transfer) => restore(transfer, manifest));
  console.log(`Restored ${describe(manifest)}.`);
}

export function addBackupCommands(program: Command): void {
  const dataOption = [
    '--data <folder>',
    "the server's data folder",
    defaultDataDir(false),
  ] as const;
  program
    .command('backup <folder>')
    .description('copy the database and the media files into a new folder')
    .option(...dataOption)
    .action(backUpTo);
  program
    .command('restore <folder>')
    .description('fill an empty database and its data folder from a backup')
    .option(...dataOption)
    .action(restoreFrom);
}
