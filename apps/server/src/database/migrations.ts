import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { packagePath } from '../packagePath';
import type { Database } from './connect';

export const applyMigrations = (db: Database) =>
  migrate(db, { migrationsFolder: packagePath('migrations') });
