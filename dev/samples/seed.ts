import { KARAOKE_TIME_ZONE, localDateOf } from '@hansojeol/study';
import { eq } from 'drizzle-orm';
import { users } from '../../apps/server/src/accounts/tables';
import { findOrCreateUser, identityOf } from '../../apps/server/src/accounts/users';
import { grantEditor } from '../../apps/server/src/editor/access/editors';
import type { Services } from '../../apps/server/src/services';
import { SAMPLE_EDITOR, SAMPLE_LEARNER } from '../logins';
import { SAMPLE_SONGS } from './catalogue';
import { sampleHistory } from './learner';
import { publishSample } from './publish';
import { importSampleReleases } from './releases';

/** Returns the songs in the catalogue's order. */
export async function seedCatalogue({ db, now, desk }: Services) {
  await importSampleReleases(db, desk.worker, localDateOf(now(), KARAOKE_TIME_ZONE));
  const songs = [];
  for (const sample of SAMPLE_SONGS) songs.push(await publishSample(db, desk.worker, sample));
  return songs;
}

/** Fills a database with the samples, once. The learner comes last, and marks it as done. */
export async function seedSamples(services: Services, timeZone: string) {
  const { db, now } = services;
  if (await db.$count(users, eq(users.email, SAMPLE_LEARNER))) return;
  await grantEditor(db, SAMPLE_EDITOR);
  const songs = await seedCatalogue(services);
  const learner = await findOrCreateUser(db, identityOf({ email: SAMPLE_LEARNER }));
  await sampleHistory(songs, localDateOf(now(), timeZone)).upload(services, learner.id);
}
