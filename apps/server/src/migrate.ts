import { program } from 'commander';
import { advanceSongRevisions } from './catalog/restore';
import { runCommand } from './command';
import { withDatabase } from './database/connect';
import { applyMigrations } from './database/migrations';
import { readDatabaseUrl } from './settings';
import { outrunLostCursors } from './study/restore';

const { restored } = program
  .option('--restored', 'the database comes from a backup: make every phone sync afresh')
  .parse()
  .opts<{ restored?: boolean }>();

await runCommand(() =>
  withDatabase(readDatabaseUrl(), async db => {
    await applyMigrations(db);
    console.error('The database is up to date.');
    if (!restored) return;
    await outrunLostCursors(db, Date.now());
    await advanceSongRevisions(db);
    console.error('Every phone will fetch its rows and songs again.');
  }),
);
