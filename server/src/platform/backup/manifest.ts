import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../database/types';
import { select } from './rows';

const manifestSchema = z.object({
  format: z.literal(1),
  /** How many migrations the database had had. */
  migrations: z.int().positive(),
  rowCounts: z.record(z.string().regex(/^\w+$/), z.int()),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  media: z.object({ files: z.int(), bytes: z.int() }),
});
export type Manifest = z.infer<typeof manifestSchema>;

const manifestFile = (backup: string) => join(backup, 'manifest.json');
export const tableFile = (backup: string, table: string) => join(backup, `${table}.jsonl.gz`);

export function writeManifest(backup: string, manifest: Manifest): void {
  const text = `${JSON.stringify(manifest, null, 2)}\n`;
  writeFileSync(manifestFile(backup), text, { mode: 0o600, flush: true });
}

export function readManifest(backup: string): Manifest {
  if (!existsSync(manifestFile(backup))) {
    throw new Error(`${backup} is not a finished backup: it has no manifest.json.`);
  }
  const { data } = manifestSchema.safeParse(JSON.parse(readFileSync(manifestFile(backup), 'utf8')));
  if (!data) throw new Error(`${manifestFile(backup)} is damaged, or from a newer release.`);
  return data;
}

export async function migrationsApplied(db: Db): Promise<number> {
  const journal = await select(db, sql`select 1 from pg_tables where schemaname = 'drizzle'`);
  if (journal.length === 0) return 0;
  return (await select(db, sql`select id from drizzle.__drizzle_migrations`)).length;
}
