import { Refusal } from '@hansojeol/study';
import { SettingsError } from './settings';

/** Runs a program. A failure that its user can fix ends it with one sentence and no stack. */
export async function runCommand(program: () => Promise<unknown>) {
  try {
    await program();
  } catch (error) {
    // Imported late, so that commands without a database do not wait for its driver to load.
    const { databaseUnavailable, isOutage } = await import('./database/failures');
    const failure = isOutage(error) ? databaseUnavailable(error) : error;
    if (!(failure instanceof Refusal || failure instanceof SettingsError)) throw error;
    console.error(failure.message);
    process.exit(1);
  }
}
