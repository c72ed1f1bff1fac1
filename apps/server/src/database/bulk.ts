import { sql, type Column } from 'drizzle-orm';

/** Few enough rows for one statement's parameters, and for other requests to get their turn. */
export const BATCH_ROWS = 500;

/** `inArray` for a list of any length: the list travels as one parameter. */
export const isAnyOf = (column: Column, values: string[]) =>
  sql`${column} = any(${sql.param(values)})`;
