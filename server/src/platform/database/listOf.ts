import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * Rows as one value, so that several lists come back from one statement. It is also read several
 * times faster than the same rows one by one. `rest` is the query from its `from` on.
 */
export function listOf<Fields extends Record<string, PgColumn>>(fields: Fields, rest: SQL) {
  const columns = Object.entries(fields);
  const values = sql.join(Object.values(fields), sql`, `);
  const toRow = (cells: unknown[]) => {
    const row: Record<string, unknown> = {};
    columns.forEach(([name, column], index) => {
      row[name] = cells[index] === null ? null : column.mapFromDriverValue(cells[index]);
    });
    return row as SelectResultFields<Fields>;
  };
  return sql`to_json(array(select json_build_array(${values}) ${rest}))`.mapWith(
    (rows: unknown[][]) => rows.map(toRow),
  );
}
