import { pickBy } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { sweep } from '../../apps/server/src/database/sweeper';
import { keyedHash } from '../../apps/server/src/hashes';
import { History } from '../../dev/history';
import { ACROSS, signaturePng, startCardServer } from '../cards/support';
import { editorAt } from '../desk/editor';
import { dumpTables } from '../support/database';

async function useEverything(server, song) {
  const session = await server.signIn();
  const { token, user } = session;
  const { events } = new History('2027-01-04')
    .mark(song, '夢', '涙')
    .review('夢', 'good')
    .record({ type: 'searches', remember: ['朝の駅'], forget: [] })
    .record({ type: 'setting', name: 'displayName', value: '노래하는 사람' })
    .record({ type: 'setlist', songId: song.id, position: 1 });
  await server.sync(session, events);
  const { id, share } = await server.earn(session, { refId: song.id });
  await server.sign(session, id, await signaturePng(ACROSS));
  await server.call(`PUT /v1/song-requests/${song.id}`, session);
  await server.call('POST /v1/word-reports', {
    token,
    json: { songId: song.id, lemma: '夢', fault: 'meaning' },
  });
  await server.call('POST /v1/auth/code', { json: { email: user.email } });
  await (await editorAt(server, user.email)).call(`POST /songs/${song.id}/draft`);
  return { ...session, share };
}

const rowsAdded = (before, after, table) =>
  after[table].split('\n').filter(row => !before[table].includes(row));
const tablesChanged = (before, after) =>
  Object.keys(pickBy(after, (rows, table) => rows !== before[table]));

test("deleting an account leaves none of its rows in any table, and all of another's", async () => {
  const server = await startCardServer();
  onTestFinished(server.stop);
  const songs = [await server.publish(), await server.publish()];
  await useEverything(server, songs[0]);
  const before = await dumpTables(server.db);

  const { token, user, share } = await useEverything(server, songs[1]);
  const { rows: personal } = await server.db.execute(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name in ('user_id', 'email', 'updated_by')`,
  );
  expect(tablesChanged(before, await dumpTables(server.db))).toEqual(
    expect.arrayContaining(personal.map(({ table_name }) => table_name)),
  );

  await server.call('DELETE /v1/me', { token });
  const after = await dumpTables(server.db);
  const traces = [
    user.id,
    user.email,
    share.shareSlug,
    keyedHash(server.services.authSecret, user.id),
  ];
  expect(pickBy(after, rows => traces.some(trace => rows.includes(trace)))).toEqual({});
  expect((await server.get(`/c/${share.shareSlug}`)).status).toBe(404);

  // What stays names nobody: an unsigned draft, a token's hash, and a day's count of sent codes.
  expect(tablesChanged(before, after)).toEqual(['drafts', 'rate_limits', 'sessions']);
  expect(rowsAdded(before, after, 'sessions')).toEqual([
    expect.stringContaining('"user_id": null'),
  ]);
  server.clock.aheadMs = 25 * 3_600_000;
  await sweep(server.services);
  expect((await dumpTables(server.db)).rate_limits).toBe('');
});
