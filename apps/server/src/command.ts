import { Refusal } from '@hansojeol/study';
import { SettingsError } from './settings';

/** Runs a program. A failure that its user can fix ends it with one sentence and no stack. */
export async function runCommand(program: () => Promise<unknown>) {
  try {
    await program();
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof SettingsError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
