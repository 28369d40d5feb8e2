import { createReadStream, createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline as pipe } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/types';

// A table's file is gzipped lines, each a JSON string: a row in PostgreSQL's own text form, which
// is exact for every type.
const BATCH_ROWS = 1000;

// Newer versions of Node also end a line at these two characters.
const toLine = (text: string) =>
  `${JSON.stringify(text).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;

export const select = async <Row>(db: Db, query: SQL) => (await db.execute(query)).rows as Row[];

export async function tableNames(db: Db): Promise<string[]> {
  const query = sql`select tablename::text from pg_tables where schemaname = 'public' order by 1`;
  return (await select<{ tablename: string }>(db, query)).map(({ tablename }) => tablename);
}

/** Returns how many rows it wrote. */
export async function dumpTable(tx: Db, table: string, file: string): Promise<number> {
  let count = 0;
  async function* lines() {
    await tx.execute(sql`
      declare dump no scroll cursor for
      select whole_row::text as text from ${sql.identifier(table)} as whole_row`);
    for (;;) {
      const rows = await select<{ text: string }>(tx, sql.raw(`fetch ${BATCH_ROWS} from dump`));
      if (rows.length === 0) break;
      count += rows.length;
      yield rows.map(({ text }) => toLine(text)).join('');
    }
    await tx.execute(sql`close dump`);
  }
  await pipeline(lines, createGzip(), createWriteStream(file, { mode: 0o600, flush: true }));
  return count;
}

/** Returns how many rows it read. */
export async function loadTable(tx: Db, table: string, file: string): Promise<number> {
  const stored = await select<{ name: string }>(
    tx,
    sql`select column_name::text as name from information_schema.columns
        where table_schema = 'public' and table_name = ${table} and is_generated = 'NEVER'`,
  );
  const columns = sql.join(
    stored.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  const insert = (rows: string[]) =>
    tx.execute(sql`
      insert into ${sql.identifier(table)} (${columns}) overriding system value
      select ${columns} from unnest(${sql.param(rows)}::text[]::public.${sql.identifier(table)}[])`);

  let count = 0;
  const batch: string[] = [];
  // A failure of the pipe ends the loop by throwing.
  for await (const line of createInterface(
    pipe(createReadStream(file), createGunzip(), () => {}),
  )) {
    count++;
    if (batch.push(JSON.parse(line) as string) === BATCH_ROWS) await insert(batch.splice(0));
  }
  await insert(batch);
  return count;
}

/** Lets tables be filled in any order. Putting the keys back checks every reference. */
export async function withoutForeignKeys(tx: Db, work: () => Promise<void>): Promise<void> {
  const keys = await select<{ remove: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname,
            pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { remove } of keys) await tx.execute(sql.raw(remove));
  await work();
  for (const { add } of keys) await tx.execute(sql.raw(add));
}
