import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { SettingsError } from '../settings';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction on it, so that functions compose inside their caller's. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

export async function connect(url: string): Promise<Database> {
  // An address without a user means the account's own name, as it does to psql.
  if (!url.includes('@')) pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000 });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', noop).on('connect', client => client.on('error', noop));
  try {
    await pool.query('select 1');
  } catch (cause) {
    await pool.end();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SettingsError(`PostgreSQL did not answer at DATABASE_URL (${message || code}).`, {
      cause,
    });
  }
  return drizzle(pool, { casing: 'snake_case' });
}

export async function withDatabase<Result>(url: string, work: (db: Database) => Promise<Result>) {
  const db = await connect(url);
  try {
    return await work(db);
  } finally {
    await db.$client.end();
  }
}
