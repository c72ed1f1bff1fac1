import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { advanceSongRevisions } from '../../apps/server/src/catalog/restore';
import { outrunLostCursors } from '../../apps/server/src/study/restore';
import { startTestServer } from '../support/server';
import { Phone } from './phones';

const TABLES = ['users', 'sessions', 'study_events', 'study_rows'];

test('a phone with a cursor from before a restore misses nothing written since', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const forEachTable = statement => server.db.execute(sql.raw(TABLES.map(statement).join(';')));
  const [session, song] = [await server.signIn(), await server.publish()];
  const [inDrawer, inUse] = [new Phone(session, song, 0), new Phone(session, song, 0)];
  await Promise.all([inDrawer.sync([server]), inUse.sync([server])]);
  await forEachTable(table => `create table backup_${table} as table ${table}`);

  // The same backup twice, so that the second restore has to pass the first one's cursors.
  for (const [hour, lemma] of [
    [1, '空'],
    [2, '涙'],
  ]) {
    inDrawer.review(5);
    await inDrawer.sync([server]);
    await forEachTable(table => `delete from ${table}`);
    await forEachTable(table => `insert into ${table} table backup_${table}`);
    await outrunLostCursors(server.db, Date.UTC(2027, 0, 4, hour));

    inUse.history.mark(song, lemma);
    inUse.review(40);
    await inUse.sync([server]);
    await inDrawer.sync([server]);
    expect(inDrawer.tables.word.has(lemma)).toBe(true);
    expect(inDrawer.tables).toEqual(inUse.tables);
  }
});

test('a song edited after a restore does not match an ETag issued before it', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const backup = await server.publish({ title: '朝の駅' });
  const lost = await server.publish({ title: '朝の駅', genre: 'anime' });
  await server.db.execute(sql`update songs set revision = ${backup.revision}`);
  await advanceSongRevisions(server.db);

  await server.publish({ title: '朝の駅', genre: 'vocaloid' });
  const headers = { 'If-None-Match': `W/"${lost.revision}"` };
  const response = await server.call(`GET /v1/songs/${lost.id}`, { headers });
  expect(response).toMatchObject({ status: 200, body: { genre: 'vocaloid' } });
});
