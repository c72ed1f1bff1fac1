import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { saveSong } from '../../apps/server/src/catalog/saveSong';
import { songDetail } from '../../apps/server/src/catalog/songs';
import { artists, songs } from '../../apps/server/src/catalog/tables';
import { requestSong, songsRequestedBy } from '../../apps/server/src/feedback/songRequests';
import { previewImport } from '../../apps/server/src/karaoke/previewImport';
import { searchSongs } from '../../apps/server/src/search/search';
import { dumpTables } from '../support/database';
import { startTestServer } from '../support/server';
import { importRows, listOf } from './lists';

let server, db;
beforeAll(async () => void ({ db } = server = await startTestServer()));
beforeEach(() =>
  db.execute(sql`delete from karaoke_releases; delete from songs; delete from artists`),
);
afterAll(() => server.stop());

const allSongs = async () =>
  Promise.all((await db.select().from(songs)).map(({ id }) => songDetail(db, id)));
const numbersOf = song => song.karaoke.map(({ chain, chainSongNo }) => `${chain} ${chainSongNo}`);

test('both chains share one song with no analysis, and a new number raises its revision', async () => {
  await importRows(db, ['59001|朝の駅(架空鉄道 OP)|楽団(Feat.見本)']);
  const [before] = await allSongs();
  await importRows(db, ['79001|朝の驛 ("架空鉄道"OP)|楽団'], { chain: 'ky' });
  const after = await allSongs();
  expect(after).toMatchObject([
    { id: before.id, title: '朝の駅', artist: '楽団', hasAnalysis: false },
  ]);
  expect(numbersOf(after[0])).toEqual(['tj 59001', 'ky 79001']);
  expect(after[0].revision).toBeGreaterThan(before.revision);
});

test("importing again changes nothing, even when a month's page comes with a later --date", async () => {
  const rows = ['79001|朝の駅|楽団|2026.11', '79002|夜の駅|楽団|2026-11-02'];
  await importRows(db, rows, { date: '2026-11-04' });
  const before = await dumpTables(db);
  expect(await importRows(db, rows, { date: '2026-11-18' })).toMatchObject({
    added: 0,
    changed: 0,
    unchanged: 2,
  });
  expect(await dumpTables(db)).toEqual(before);
});

describe.each([
  ['a tie-in and old kanji', '朝の驛(架空鉄道 OP)|樂團', {}],
  ['a guest', '朝の駅|楽団(Feat.見本)', {}],
  ['the singer as a guest', '朝の駅|甲P(Feat.楽団)', {}],
  ["the title's alias", 'ASA NO EKI|楽団', { aliases: ['Asa no Eki'] }],
  ["the artist's alias", '朝の駅|ＧＡＫＵＤＡＮ', { artistAliases: ['Gakudan'] }],
])('a row with %s', (_, row, record) => {
  const publish = () => server.publish({ title: '朝の駅', artist: '楽団', ...record });

  test.each([
    ['after', publish, () => importRows(db, [`59001|${row}`])],
    ['before', () => importRows(db, [`59001|${row}`]), publish],
  ])('joins its song when imported %s publishing', async (_, first, second) => {
    await first();
    const [{ id }] = await allSongs();
    await second();
    expect(await allSongs()).toMatchObject([
      { id, title: '朝の駅', artist: '楽団', hasAnalysis: true },
    ]);
    expect(await searchSongs(db, '59001')).toMatchObject([{ id }]);
    expect(await db.$count(artists)).toBe(1);
  });
});

test('punctuation makes no second artist, but a long vowel does', async () => {
  await importRows(db, ['59001|朝|ザ・テスター', '59002|昼|ザ テスタ-', '59003|夜|ザ・テスタ']);
  expect(await db.$count(artists)).toBe(2);
});

test('a publication and an import at the same moment make one song', async () => {
  await Promise.all([
    importRows(db, ['59001|朝の駅!|楽団']),
    server.publish({ title: '朝の駅', artist: '楽団' }),
  ]);
  expect((await allSongs()).map(numbersOf)).toEqual([['tj 59001']]);
});

test("an alias merges what the chains spelled apart, and keeps learners' requests", async () => {
  await importRows(db, ['59001|朝の駅|楽団', '59002|夜の駅|楽団']);
  await importRows(db, ['79001|朝の駅|Gakudan', '79002|夜の駅|Gakudan', '79003|昼の駅|Gakudan'], {
    chain: 'ky',
  });
  const { user } = await server.signIn();
  await requestSong(db, user.id, (await searchSongs(db, '79001'))[0].id);

  const song = await server.publish({
    title: '朝の駅',
    artist: '楽団',
    artistAliases: ['Gakudan', '시험 악단'],
  });

  const found = await searchSongs(db, '시험 악단');
  expect(found.map(numbersOf).sort()).toEqual([
    ['ky 79003'],
    ['tj 59001', 'ky 79001'],
    ['tj 59002', 'ky 79002'],
  ]);
  expect(await db.$count(songs)).toBe(3);
  expect(await songsRequestedBy(db, user.id)).toMatchObject([{ id: song.id, hasAnalysis: true }]);
});

test("correcting a song's title takes in the imported song of that title", async () => {
  const { id } = await server.publish({ title: '朝の液', artist: '楽団' });
  await importRows(db, ['59001|朝の駅|楽団']);
  await saveSong(db, { title: '朝の駅', artist: '楽団' }, id);
  expect(await allSongs()).toMatchObject([{ id, karaoke: [{ chainSongNo: '59001' }] }]);
});

test('a corrected row moves its number, and takes only an imported song with it', async () => {
  const { id } = await server.publish({ title: '夜の駅', artist: '楽団' });
  await importRows(db, ['59001|朝の液|楽団', '59002|夜の駅|楽団']);
  const { revision } = await songDetail(db, id);
  expect(await importRows(db, ['59001|朝の駅|楽団', '59002|昼の駅|楽団'])).toMatchObject({
    changed: 2,
  });
  expect((await allSongs()).map(song => song.title).sort()).toEqual(['夜の駅', '昼の駅', '朝の駅']);
  expect(await songDetail(db, id)).toMatchObject({ karaoke: [], revision: revision + 1 });
});

test('rows that are not Japanese are counted, and doubtful ones wait for the editor', async () => {
  await server.publish({ title: '夜の駅', artist: 'KNOWN' });
  const rows = [
    '59001|朝の駅|楽団',
    '59002|아침|시험 악단',
    '59003|花火|TESTS',
    '59004|Morning|KNOWN',
  ];
  expect(await importRows(db, rows, { decisions: {} })).toMatchObject({
    added: 2,
    notJapanese: 1,
    doubtful: [{ row: 4, title: '花火' }],
  });
  await importRows(db, rows, { decisions: { rows: { 59003: { japanese: true } } } });
  expect(await importRows(db, rows, { decisions: {} })).toMatchObject({
    unchanged: 3,
    doubtful: [],
  });
});

test("the preview offers matches, and the editor's choices last", async () => {
  const record = { title: '朝の駅', artist: '楽団' };
  const { id } = await server.publish(record);
  const rows = ['59001|朝の駅|Gakudan', '59002|朝の駅(Another)|楽団'];
  expect(await previewImport(db, await listOf(rows))).toMatchObject([
    { status: 'new', song: null, candidates: [{ id }] },
    { status: 'new', song: { id }, candidates: [] },
  ]);
  const decisions = { rows: { 59001: { songId: id }, 59002: { songId: null } } };
  await importRows(db, rows, { decisions });
  expect(await importRows(db, rows, { decisions })).toMatchObject({ unchanged: 2, newSongs: 0 });
  await importRows(db, rows);
  expect(numbersOf(await server.publish(record))).toEqual(['tj 59001']);
});

test.each([
  ['a bad row', ['59002|夜|楽団|어제'], {}, '3행'],
  ['an unknown song', [], { decisions: { rows: { 59001: { songId: 'none' } } } }, '노래를 찾을 수'],
  [
    'a failure midway',
    [],
    { analysis: { readingsOf: () => Promise.reject(new Error('midway')) } },
    'midway',
  ],
])('%s leaves nothing written', async (_, more, options, message) => {
  const before = await dumpTables(db);
  await expect(importRows(db, ['59001|朝の駅|楽団', ...more], options)).rejects.toThrow(message);
  expect(await dumpTables(db)).toEqual(before);
});
