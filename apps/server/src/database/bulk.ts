import { sql, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapKeys, memoize } from 'es-toolkit';

/** Few enough rows that other requests get their turn between two statements. */
export const BATCH_ROWS = 1000;

/** `inArray` for a list of any length: the list travels as one parameter. */
export const isAnyOf = (column: Column, values: string[]) =>
  sql`${column} = any(${sql.param(values)})`;

const columnName = memoize(toSnakeCase);

/**
 * An insert of one or more rows with the same keys. They travel as one parameter, because
 * Drizzle takes longer to build thousands of them than PostgreSQL takes to store the rows.
 */
export function bulkInsert<Table extends PgTable>(table: Table, rows: Table['$inferInsert'][]) {
  const names = Object.keys(rows[0] ?? {}).map(key => sql.identifier(columnName(key)));
  const columns = sql.join(names, sql`, `);
  const records = rows.map(row => mapKeys(row, (_, key) => columnName(String(key))));
  return sql`insert into ${table} (${columns}) select ${columns}
    from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}
