import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { packagePath } from '../packagePath';
import { SettingsError } from '../settings';
import type { Database } from './connect';
import { lacksTableOrColumn } from './failures';
import { onOneConnection } from './pool';

const config = { migrationsFolder: packagePath('migrations') };
const LOCK = sql`hashtext('migrations'), 0`;

/** Runs that overlap take turns, and the later ones find nothing left to do. */
export const applyMigrations = (db: Database) =>
  onOneConnection(db.$client, async connection => {
    await connection.execute(sql`select pg_advisory_lock(${LOCK})`);
    try {
      await migrate(connection, config);
    } finally {
      await connection.execute(sql`select pg_advisory_unlock(${LOCK})`);
    }
  });

/** A database that is ahead passes, so that the old release can restart during an upgrade. */
export async function requireMigrated(db: Database) {
  const newest = readMigrationFiles(config).at(-1)?.folderMillis;
  const applied = await db
    .execute(sql`select from drizzle.__drizzle_migrations where created_at >= ${newest}`)
    .catch((error: unknown) => {
      if (!lacksTableOrColumn(error)) throw error;
    });
  if (!applied?.rowCount) {
    throw new SettingsError('The database is not up to date: run `npm run migrate` first.');
  }
}
