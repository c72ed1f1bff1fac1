import { randomUUID } from 'node:crypto';
import { imagePath, sharePath, storyPath } from '@hansojeol/design/card';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { publicName } from '../../apps/server/src/cards/publicName';
import { saveArtwork } from '../../apps/server/src/catalog/artwork';
import { History } from '../../dev/history';
import { ACROSS, countPixels, plainPng, signaturePng, startCardServer } from './support';

let server, song;
beforeAll(async () => {
  server = await startCardServer();
  song = await server.publish({ title: '三番線' });
});
afterAll(() => server.stop());

const pageOf = async share => String((await server.get(sharePath(share))).bytes);
const tag = (page, name) => page.match(new RegExp(`"${name}"\\s+content="(.*?)"`))?.[1];

const rename = (session, value) =>
  server.sync(
    session,
    new History('2027-01-07').record({ type: 'setting', name: 'displayName', value }).events,
  );

test('a card comes back with its slug, and the cursor moves past both rows', async () => {
  const session = await server.signIn();
  const { share, answer } = await server.earn(session, { refId: song.id });
  expect(share).toEqual({ shareSlug: expect.stringMatching(/^[\da-f]{32}$/), signatureUrl: null });
  expect(answer).toMatchObject({ cursor: 2, more: false });
  expect((await server.sync(session)).rows).toEqual(answer.rows);
});

test('two phones earning one card make one link, dated by the earlier', async () => {
  const session = await server.signIn();
  const earn = on => server.earn(session, { refId: song.id, on });
  const [first, second] = await Promise.all([earn('2027-01-07'), earn('2027-01-06')]);
  await earn('2027-01-02');
  const shares = (await server.sync(session)).rows.filter(row => row.kind === 'share');
  expect([second.share, ...shares.map(row => row.value)]).toEqual([first.share, first.share]);
  expect(await pageOf(first.share)).toContain('2027년 1월 2일');
});

test.each(['song', 'artist'])('a card for an unknown %s syncs, and has no page', async kind => {
  const { share, answer } = await server.earn(await server.signIn(), { kind, refId: randomUUID() });
  expect(answer.accepted).toHaveLength(1);
  expect((await server.get(sharePath(share))).status).toBe(404);
});

test("the page has preview tags and the catalogue's names, and no script, lyrics or address", async () => {
  const session = await server.signIn('jiwoo@learners.test');
  await server.sync(
    session,
    new History('2027-01-07').mark({ ...song, title: '가짜' }, '約束').events,
  );
  const { share } = await server.earn(session, { refId: song.id });
  const page = await pageOf(share);
  expect(tag(page, 'og:title')).toBe('三番線 - テスト楽団 · 실버 노래 카드');
  expect(tag(page, 'og:description')).toContain('60% 이상');
  expect(tag(page, 'og:url')).toBe(server.url + sharePath(share));
  expect(tag(page, 'twitter:card')).toBe('summary_large_image');
  expect(page).toMatch(/alt="三番線 - テスト楽団, 2027년 1월 7일에 받은 실버/);
  expect(page).not.toMatch(/<script|가짜|約束|jiwoo|learners/);

  const preview = await (await fetch(tag(page, 'og:image'))).arrayBuffer();
  expect(await sharp(preview).metadata()).toMatchObject({ width: 1200, height: 630 });
});

test('markup in a title, an artist or a name stays text', async () => {
  const session = await server.signIn();
  const marked = await server.publish({ title: '"><i>t', artist: '</title><i>a' });
  await rename(session, '<i>민');
  const page = await pageOf((await server.earn(session, { refId: marked.id })).share);
  expect(page).not.toContain('<i>');
  expect(page).toContain('&lt;i&gt;민 님의 실버 노래 카드');
  expect(tag(page, 'og:title')).toContain('&quot;&gt;&lt;i&gt;t - &lt;/title&gt;');
});

test.each([
  [' 민지 ', '민지'],
  ['민지1004', '민지1004'],
  ['이영일', '이영일'],
  ['Mr.Kim', 'Mr.Kim'],
  [' ', null],
  ['minji@learners.test', null],
  ['minji＠learners', null],
  ['minji example.com', null],
  ['010-1234-5678', null],
  ['+82 10 1234 5678', null],
  ['０１０１２３４５６７８', null],
  ['공일공 일이삼사 오육칠팔', null],
])('the name %j is shown as %j', (name, shown) => {
  expect(publicName(name)).toBe(shown);
});

test('a name that is a phone number stays off the page', async () => {
  const session = await server.signIn();
  expect((await rename(session, '010-1234-5678')).accepted).toHaveLength(1);
  expect(await pageOf((await server.earn(session, { refId: song.id })).share)).not.toMatch(
    /1234-|님의/,
  );
});

test("an artist card wears the current artwork of the learner's earliest song card", async () => {
  const publish = async (title, color) =>
    server.publish({
      title,
      artist: '色の楽団',
      artworkId: await saveArtwork(server.db, await plainPng(color)),
    });
  const session = await server.signIn();
  const [later, earlier] = [await publish('後', 'blue'), await publish('先', 'red')];
  await server.earn(session, { refId: later.id, on: '2027-01-05' });
  await server.earn(session, { refId: earlier.id, on: '2027-01-03' });
  const { share } = await server.earn(session, { kind: 'artist', refId: later.artistId });
  const redPixels = async () =>
    countPixels(
      (await server.get(imagePath(share, 'card.jpg'))).bytes,
      (r, g, b) => r - g - b > 200,
    );

  expect(tag(await pageOf(share), 'og:title')).toBe('色の楽団 · 실버 아티스트 카드');
  expect(await redPixels()).toBeGreaterThan(100_000);
  await publish('先', 'green');
  expect(await redPixels()).toBe(0);
});

test('deleting the account removes the page and every image at once, cached or not', async () => {
  const session = await server.signIn();
  const { id } = await server.earn(session, { refId: song.id });
  const { body: share } = await server.sign(session, id, await signaturePng(ACROSS));
  const paths = [storyPath(share), sharePath(share), share.signatureUrl];
  const before = await Promise.all(paths.map(path => server.get(path)));
  for (const { status, headers } of before) {
    expect([status, headers.get('Cache-Control')]).toEqual([200, 'no-cache']);
  }
  const cached = { 'If-None-Match': before[0].headers.get('ETag') };
  expect((await server.get(storyPath(share), cached)).status).toBe(304);

  await server.call('DELETE /v1/me', session);
  for (const path of [...paths, imagePath(share, 'preview.png')]) {
    expect((await server.get(path, cached)).status).toBe(404);
  }
});

test.each(['/c/0123abcd', '/c/%00', '/c/', '/c/0123abcd/constructor'])(
  '%s is a friendly page',
  async path => {
    const { status, headers, bytes } = await server.get(path);
    expect([status, headers.get('Content-Type')]).toEqual([404, expect.stringContaining('html')]);
    expect(String(bytes)).toContain('카드를 찾을 수 없어요');
  },
);
