import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../../src/platform/database/embedded';
import { createLog } from '../../src/platform/log';
import { MIGRATIONS_FOLDER } from '../../src/platform/paths';

/** Creating an embedded database takes seconds, so each test file copies this one. */
export default async function setup({ provide }) {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'portal-empty-'));
  const database = await openEmbedded(join(folder, 'db'), createLog('error'));
  await database.migrate(MIGRATIONS_FOLDER);
  await database.close();
  provide('emptyDatabase', folder);
  return () => rmSync(folder, { recursive: true, force: true });
}
