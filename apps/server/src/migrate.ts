import { runCommand } from './command';
import { withDatabase } from './database/connect';
import { applyMigrations } from './database/migrations';
import { readDatabaseUrl } from './settings';

await runCommand(async () => {
  await withDatabase(readDatabaseUrl(), applyMigrations);
  console.error('The database is up to date.');
});
