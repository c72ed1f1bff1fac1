import { randomUUID } from 'node:crypto';
import { tablesOf } from '@hansojeol/study';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { saveArtwork } from '../../apps/server/src/catalog/artwork';
import { showVersion, takeDown } from '../../apps/server/src/catalog/publish';
import { videoIdOf } from '../../apps/server/src/catalog/songRecord';
import { History } from '../../dev/history';
import { dumpTables } from '../support/database';
import { startTestServer } from '../support/server';
import { line, TEN_WORD_LINES, word } from '../support/songs';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const detail = (song, headers) => server.call(`GET /v1/songs/${song.id}`, { headers });

test('a guest reads a song, and an ETag spares the second download', async () => {
  const song = await server.publish();
  const { body, headers } = await detail(song);
  expect(body).toMatchObject({
    hasAnalysis: true,
    lines: TEN_WORD_LINES,
    kanji: { 約: '맺을 약' },
  });
  expect((await detail(song, { 'If-None-Match': headers.get('ETag') })).status).toBe(304);
});

test('republishing keeps the song, its unsaid details and its earlier version', async () => {
  const first = await server.publish({ title: 'Night Bus', genre: 'anime' });
  const { headers } = await detail(first);
  await server.publish({ title: 'ｎｉｇｈｔ bus', lines: TEN_WORD_LINES.slice(1) });
  const { body } = await detail(first, { 'If-None-Match': headers.get('ETag') });
  expect(body).toMatchObject({ genre: 'anime', lines: { length: 3 } });
  const asked = await server.call('POST /v1/songs/revisions', {
    json: { ids: [first.id, randomUUID()] },
  });
  expect(asked.body.revisions).toEqual({ [first.id]: body.revision });

  await showVersion(server.db, first.id, 1);
  expect((await detail(first)).body.lines).toEqual(TEN_WORD_LINES);
});

test('a word without a meaning is listed, and nothing is published', async () => {
  const before = await dumpTables(server.db);
  const lines = [line([word('夢', 'ゆめ', '꿈'), word('魑魅', 'ちみ', '')])];
  await expect(server.publish({ artist: '新人', lines })).rejects.toThrow('魑魅(ちみ)');
  expect(await dumpTables(server.db)).toEqual(before);
});

test('taking a song down removes its lines, even from late marks, and keeps the words', async () => {
  const song = await server.publish();
  const { token } = await server.signIn();
  const sync = json => server.call('POST /v1/sync', { token, json });
  const history = new History('2027-01-01').mark(song, '夢').review('夢', 'good');
  const { cursor } = (await sync({ cursor: 0, events: history.events })).body;
  await detail(song);

  await takeDown(server.db, song.id);
  const { body } = await sync({ cursor, events: history.mark(song, '涙').events.slice(-1) });

  expect((await detail(song)).body).toMatchObject({ hasAnalysis: false, lines: [], kanji: {} });
  const snapshots = [...tablesOf(body.rows).snapshot.values()];
  expect(snapshots.map(({ value }) => value.line)).toEqual([null, null]);
  const { study_events, study_rows } = await dumpTables(server.db);
  expect(study_events + study_rows).not.toMatch(/夢の約束|涙と記憶/);
  const { rows } = (await sync({ cursor: 0, events: [] })).body;
  expect(tablesOf(rows).word).toEqual(history.tables.word);
});

test('artwork is served as a square JPEG, and a file that is no picture is refused', async () => {
  const wide = sharp({ create: { width: 90, height: 30, channels: 3, background: 'teal' } });
  const artworkId = await saveArtwork(server.db, await wide.png().toBuffer());
  const { artworkUrl } = await server.publish({ artworkId });
  const served = await (await fetch(server.url + artworkUrl)).arrayBuffer();
  expect(await sharp(served).metadata()).toMatchObject({ format: 'jpeg', width: 720, height: 720 });
  await expect(saveArtwork(server.db, Buffer.from('text'))).rejects.toMatchObject({
    code: 'invalid',
  });
});

test.each([
  'sample00001',
  'https://youtu.be/sample00001?si=abc',
  'https://www.youtube.com/watch?v=sample00001&t=3s',
  'm.youtube.com/watch?list=a&v=sample00001',
  'https://music.youtube.com/watch?v=sample00001',
  'https://www.youtube.com/shorts/sample00001',
  'https://www.youtube-nocookie.com/embed/sample00001',
])('%s names its video', link => {
  expect(videoIdOf(link)).toBe('sample00001');
});

test.each([
  ['/v1/songs', 400],
  ['/v1/songs?q=%20%E3%80%80', 400],
  ['/v1/songs?q=%00', 400],
  [`/v1/songs?q=${'a'.repeat(101)}`, 400],
  [`/v1/songs?q=${'🌸'.repeat(100)}`, 200],
  ['/v1/songs?q=a&q=b', 200],
  ['/v1/songs/not-an-id', 404],
  ['/v1/songs/00000000-0000-4000-8000-000000000000', 404],
  ['/v1/artwork/%00', 404],
  ['/nowhere', 404],
  ['/health', 200],
])('GET %s answers %i', async (path, status) => {
  expect((await server.call(`GET ${path}`)).status).toBe(status);
});

test.each([
  ['br', 'br'],
  ['gzip', 'gzip'],
  ['gzip, br', 'gzip'],
  ['identity', null],
])('the first request for a song that accepts %j is encoded as %j', async (accepted, expected) => {
  const song = await server.publish();
  const { headers, body } = await server.call(`GET /v1/songs/${song.id}`, {
    headers: { 'Accept-Encoding': accepted },
  });
  expect(headers.get('Content-Encoding')).toBe(expected);
  expect(body).toEqual(song);
});
