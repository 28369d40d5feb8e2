import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A data folder and an empty database: on PostgreSQL if TEST_DATABASE_URL is set, else embedded. */
export async function createStorage() {
  const dataDir = mkdtempSync(join(tmpdir(), 'portal-test-'));
  const name = `portal_test_${randomUUID().replaceAll('-', '')}`;
  const env = {};
  if (POSTGRES_URL) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  } else {
    cpSync(inject('emptyDatabase'), dataDir, { recursive: true });
  }
  async function remove() {
    rmSync(dataDir, { recursive: true, force: true });
    if (POSTGRES_URL) await administer(`drop database ${name} with (force)`);
  }
  return { dataDir, env, remove };
}
