import { addDays } from '@hansojeol/study';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SAMPLE_SONGS } from '../../dev/samples/catalogue';
import { importSampleReleases } from '../../dev/samples/releases';
import { noAnalysis, startTestServer } from '../support/server';
import { importRows } from './lists';

const TODAY = '2027-01-07';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await importSampleReleases(server.db, noAnalysis, TODAY);
  await importRows(server.db, [
    '1001|朝(架空鉄道 OP)|楽団(Feat.見本)|2020-05-01',
    '1002|昼|楽団|2020-05-31',
    '1003|夕|楽団|2020-03-09',
  ]);
  await importRows(server.db, ['2001|夜|楽団|2020-05-15', '2002|暁|楽団|2020-06-02'], {
    chain: 'ky',
  });
});
afterAll(() => server.stop());

const page = async query => (await server.call(`GET /v1/karaoke?${query}`)).body;

test('a guest gets a month, newest first, with the nearest dates on both sides', async () => {
  expect(await page('from=2020-05-01&to=2020-05-31')).toMatchObject({
    releases: [
      { chainSongNo: '1002', releaseDate: '2020-05-31', tieIn: null },
      { chain: 'ky', chainSongNo: '2001' },
      {
        title: '朝',
        tieIn: '架空鉄道 OP',
        artist: '楽団(Feat.見本)',
        song: { artist: '楽団', karaoke: [{ chainSongNo: '1001' }] },
      },
    ],
    next: null,
    earlier: '2020-03-09',
    later: '2020-06-02',
  });
});

test('one chain has its own releases and nearest dates', async () => {
  expect(await page('from=2020-05-01&to=2020-05-01&chain=ky')).toEqual({
    releases: [],
    next: null,
    earlier: null,
    later: '2020-05-15',
  });
});

test('pages hold every sample release once, even while newer ones arrive', async () => {
  const range = `from=${addDays(TODAY, -70)}&to=${TODAY}`;
  const pages = [await page(range)];
  await importRows(server.db, [`99999|新曲|楽団|${TODAY}`]);
  while (pages.at(-1).next) pages.push(await page(`${range}&after=${pages.at(-1).next}`));

  const releases = pages.flatMap(({ releases }) => releases);
  expect(pages.map(({ releases }) => releases.length)).toEqual([50, 50, 50, 4]);
  expect(new Set(releases.map(release => release.chainSongNo)).size).toBe(154);
  expect(releases.every(({ song }) => song.karaoke.length === 2)).toBe(true);
  expect(releases.map(({ song }) => song.title)).toEqual(
    expect.arrayContaining(SAMPLE_SONGS.map(song => song.title)),
  );
});

test.each([
  ['to=2020-05-31', 'from'],
  ['from=2020-05-01&to=2020-02-30', 'to'],
  ['from=2020-05-02&to=2020-05-01', '시작 날짜'],
  ['from=2020-05-01&to=2020-05-31&chain=dam', 'chain'],
  ['from=2020-05-01&to=2020-05-31&after=2020-13-01.tj.1', 'after'],
])('%s is refused for its %s', async (query, cause) => {
  expect((await page(query)).error).toEqual({
    code: 'invalid',
    message: expect.stringContaining(cause),
  });
});
