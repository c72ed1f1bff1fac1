import { dueItems, localDateOf, reviewItems, settingsOf, tablesOf } from '@hansojeol/study';
import type { Services } from '../services';
import { rowsOfKinds } from './rows';

/** A learner's settings, and how many words are due in their own time zone. */
export async function studySummary({ db, now }: Pick<Services, 'db' | 'now'>, userId: string) {
  const tables = tablesOf(await rowsOfKinds(db, userId, ['word', 'study', 'setting']));
  const settings = settingsOf(tables.setting);
  const today = { date: localDateOf(now(), settings.timezone), clockAgrees: true };
  return { ...settings, dueCount: dueItems(reviewItems(tables), today).length };
}
