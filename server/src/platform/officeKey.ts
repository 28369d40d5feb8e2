import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { readSettings, type Environment } from './config';
import { randomSecret } from './secrets';

export const officeKeyFile = (dataDir: string) => join(dataDir, 'office-key');

export function findOfficeKey(env: Environment, dataDir: string): string | undefined {
  const { PORTAL_OFFICE_KEY } = readSettings(env, { PORTAL_OFFICE_KEY: z.string().optional() });
  const file = officeKeyFile(dataDir);
  return PORTAL_OFFICE_KEY ?? (existsSync(file) ? readFileSync(file, 'utf8').trim() : undefined);
}

export function ensureOfficeKey(env: Environment, dataDir: string): string {
  const known = findOfficeKey(env, dataDir);
  if (known) return known;
  const key = randomSecret();
  writeFileSync(officeKeyFile(dataDir), `${key}\n`, { mode: 0o600, flush: true });
  return key;
}
