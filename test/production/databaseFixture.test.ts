import { readFileSync } from 'node:fs';
import { imagePath, sharePath } from '@hansojeol/design/card';
import { tablesOf } from '@hansojeol/study';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { applyMigrations } from '../../apps/server/src/database/migrations';
import { dumpTables, reviewLog } from '../support/database';
import { startTestServer } from '../support/server';

const DUMP = readFileSync(
  new URL('../fixtures/database/0000_initial.sql', import.meta.url),
  'utf8',
);

// The values with which the dump was made.
const DUMPED_AT = Date.parse('2027-01-09T13:07:00Z');
const AUTH_SECRET = 'a secret that only ever guards local data';
const SONG_ID = '6436d984-e698-479e-877a-7439bed4a949';
const USER_ID = '61f03944-1317-4af0-9b46-6516c8d156db';
const PENDING_SIGN_IN = { email: 'fan@learners.test', code: '078287' };
const LEARNER = { token: 'learner-token' };
const EDITOR = { headers: { Cookie: 'desk_session=editor-token' } };

let server, tablesBeforeMigration;
beforeAll(async () => {
  server = await startTestServer({ now: () => DUMPED_AT, authSecret: AUTH_SECRET });
  await server.db.execute('drop schema public, drizzle cascade; create schema public');
  await server.db.execute(DUMP);
  tablesBeforeMigration = await dumpTables(server.db);
  await applyMigrations(server.db);
});
afterAll(() => server.stop());

const getBody = async (path, caller?) => (await server.call(`GET ${path}`, caller)).body;

async function getImageMetadata(path) {
  const response = await fetch(server.url + path);
  return sharp(await response.arrayBuffer()).metadata();
}

async function syncTables(events = []) {
  const { body } = await server.call('POST /v1/sync', { ...LEARNER, json: { cursor: 0, events } });
  return tablesOf(body.rows);
}

test('the dump has a row in each of its tables', () => {
  expect(Object.values(tablesBeforeMigration).filter(rows => rows !== '')).toHaveLength(
    DUMP.match(/CREATE TABLE public\./g).length,
  );
});

describe('after migration, the learner', () => {
  test('is still signed in', async () => {
    expect(await getBody('/v1/me', LEARNER)).toMatchObject({
      id: USER_ID,
      displayName: '노래하는 사람',
      dueCount: 2,
    });
  });

  test('can redeem a code that was sent before it', async () => {
    const { body } = await server.call('POST /v1/auth/session', { json: PENDING_SIGN_IN });
    expect(body.user.id).toBe(USER_ID);
  });

  test.each([
    ['word', '夢', { progress: { value: { intervalDays: 1, dueDate: '2027-01-05' } } }],
    ['word', '駅', { links: { [SONG_ID]: { value: null } } }],
    ['snapshot', `${SONG_ID}/夢`, { value: { meaningKo: '꿈', line: { text: '夢の約束' } } }],
    ['song', SONG_ID, { value: { title: '朝の駅' } }],
    ['study', SONG_ID, { status: { value: 'active' } }],
    ['setlist', SONG_ID, { value: 1 }],
    ['offset', SONG_ID, { value: 500 }],
    ['day', '2027-01-04', { reviewsDone: 1, wordsAdded: 3 }],
    ['card', `song.${SONG_ID}.bronze`, { earnedOn: '2027-01-04' }],
    ['setting', 'displayName', { value: '노래하는 사람' }],
    ['search', '朝の駅', { value: true }],
  ])('downloads the %s row %s', async (kind, id, expected) => {
    expect((await syncTables())[kind].get(id)).toMatchObject(expected);
  });

  test('can resend a stored review without it counting twice', async () => {
    const reviews = await reviewLog(server.db, USER_ID);
    expect(reviews).toHaveLength(1);
    expect((await syncTables(reviews)).day.get('2027-01-04').reviewsDone).toBe(1);
  });

  test('keeps a signed card with its page and images', async () => {
    const share = (await syncTables()).share.get(`song.${SONG_ID}.bronze`);
    expect(await getBody(sharePath(share))).toContain('朝の駅');
    expect(await getImageMetadata(share.signatureUrl)).toMatchObject({ width: 1080 });
    expect(await getImageMetadata(imagePath(share, 'preview.png'))).toMatchObject({ width: 1200 });
  });

  test('keeps a song request', async () => {
    expect(await getBody('/v1/song-requests', LEARNER)).toMatchObject({
      songs: [{ title: '夜の窓' }],
    });
  });
});

describe('after migration, a guest', () => {
  test.each([
    ['/v1/songs?q=朝の駅', { songs: [{ id: SONG_ID }] }],
    [`/v1/songs/${SONG_ID}`, { lines: [{ text: '朝の駅と窓' }, { text: '夢の約束' }] }],
    ['/v1/karaoke?from=2027-01-01&to=2027-01-31', { releases: [{ chainSongNo: '1001' }] }],
  ])('reads %s', async (path, expected) => {
    expect(await getBody(path)).toMatchObject(expected);
  });

  test("gets a song's artwork", async () => {
    const { artworkUrl } = await getBody(`/v1/songs/${SONG_ID}`);
    expect(await getImageMetadata(artworkUrl)).toMatchObject({ format: 'jpeg', width: 720 });
  });
});

test.each([
  ['/drafts', [{ details: { title: '朝の駅' }, updatedBy: 'editor@hansojeol.test' }]],
  ['/lexicon/entries?q=', { entries: [{ lemma: '夜汽車', meaningKo: '밤 기차' }] }],
  ['/lexicon/dictionaries', [{ title: '시험 사전' }]],
  [
    '/lexicon/suggestions?q=星屑',
    expect.arrayContaining([expect.objectContaining({ source: '시험 사전', meaningKo: '잔별' })]),
  ],
  ['/reports', [{ lemma: '夢', faults: ['meaning'] }]],
])('after migration, an editor reads %s', async (path, expected) => {
  expect(await getBody(`/desk/api${path}`, EDITOR)).toMatchObject(expected);
});
