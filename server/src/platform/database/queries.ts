import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { chunks } from '../chunks';
import { oncePer } from '../oncePer';
import type { Db, Tx } from './types';

const ROWS_PER_STATEMENT = 2000;

export { chunks };

/** Like `inArray`, but as one parameter, so the list may be empty or of any length. */
export const isAnyOf = (column: SQLWrapper, values: readonly (string | number)[]): SQL =>
  sql`${column} = any(${sql.param(values)})`;

/**
 * A prepared statement's list of ids, whose length the planner cannot see. Seeing it, PostgreSQL
 * would plan the statement anew on every call.
 */
export const listParameter = (name: string): SQL =>
  sql`(select ${sql.placeholder(name)}::text[])::text[]`;

/** A prepared statement that both reads and transactions use. */
export const perDb = <Statement>(prepare: (db: Db) => Statement) => oncePer(prepare);

/** Makes transactions that name the same thing take turns, on every server. */
export async function takeTurn(tx: Tx, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

type Field<Table extends PgTable> = keyof Table['$inferSelect'] & string;

interface WriteOptions<Table extends PgTable> {
  /** With a row of the same key already stored, update the fields given, or none. */
  onConflict?: { key: Field<Table>[]; update: Field<Table>[] };
  onProgress?: (done: number) => void;
}

/**
 * Inserts any number of rows, each batch as one JSON parameter, which is many times faster than a
 * parameter for each value. Every row has the fields of the first, and its own id.
 */
export async function writeRows<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  { onConflict, onProgress }: WriteOptions<Table> = {},
): Promise<void> {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const given = Object.entries(columns).filter(([field]) => field in (rows[0] ?? {}));
  const fields = given.map(([field]) => field);
  const name = (field: string) => `"${toSnakeCase(field)}"`;
  const shape = given.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const updates = onConflict?.update.map((field) => `${name(field)} = excluded.${name(field)}`);
  const resolution = updates?.length ? `update set ${updates.join()}` : 'nothing';
  const conflict =
    onConflict && `on conflict (${onConflict.key.map(name).join()}) do ${resolution}`;

  let done = 0;
  for (const batch of chunks(rows, ROWS_PER_STATEMENT)) {
    await db.execute(sql`
      insert into ${table} (${sql.raw(fields.map(name).join())})
      select * from json_to_recordset(${JSON.stringify(batch)}::text::json)
        as given(${sql.raw(shape.join())})
      ${sql.raw(conflict ?? '')}`);
    done += batch.length;
    onProgress?.(done);
  }
}
