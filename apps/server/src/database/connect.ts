import type { NodePgDatabase, NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { lacksTableOrColumn } from './failures';
import { requireMigrated } from './migrations';
import { drizzleOn, onOneConnection, openPool, type PoolLimits } from './pool';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction on it, so that functions compose inside their caller's. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

export async function connect(url: string, limits: PoolLimits = {}): Promise<Database> {
  const pool = await openPool(url, limits);
  const db = drizzleOn(pool);
  // Left to borrow the connection itself, Drizzle never gives it back when BEGIN fails.
  db.transaction = (work, config) =>
    onOneConnection(pool, connection => connection.transaction(work, config));
  return db;
}

export async function withDatabase<Result>(url: string, work: (db: Database) => Promise<Result>) {
  const db = await connect(url);
  try {
    return await work(db);
  } catch (error) {
    if (lacksTableOrColumn(error)) await requireMigrated(db);
    throw error;
  } finally {
    await db.$client.end();
  }
}
