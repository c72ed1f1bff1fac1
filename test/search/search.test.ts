import { assemble, disassemble } from 'es-hangul';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { publishSong } from '../../apps/server/src/catalog/publish';
import { inlineAnalysis } from '../../apps/server/src/editor/analysis';
import { searchSongs } from '../../apps/server/src/search/search';
import { importRows } from '../karaoke/lists';
import { startTestServer } from '../support/server';
import { TEN_WORD_LINES } from '../support/songs';

const analysis = inlineAnalysis();
let server;

const publish = record => publishSong(server.db, analysis, { record, lines: TEN_WORD_LINES });
const search = async query =>
  (await server.call(`GET /v1/songs?q=${encodeURIComponent(query)}`)).body.songs;
const titlesFor = async query => (await search(query)).map(song => song.title);

beforeAll(async () => {
  server = await startTestServer();
  await publish({
    title: '夜に隠れる',
    artist: 'YOFUKASHI',
    aliases: ['밤에 숨다'],
    artistAliases: ['밤샘 악단'],
  });
  const rows = [
    '夜に隠れる(架空鉄道の車掌 OP)|YOFUKASHI',
    '夜に隠れる猫|見本合唱団',
    '東京の月|見本合唱団',
    '君は切符|テストP(Feat.見本ボイス)',
    '鳥の歌|見本合唱団',
    '戀 人|見本合唱団',
    '流星列車|見本合唱団',
    'ブルーフレンド|The Tests',
    'Night Driver|The Tests',
    '残り1%|The Tests',
    'a_b|The Tests',
    'aab|The Tests',
    '☆★☆|The Tests',
    '花火|The Tests',
    '花火|YOFUKASHI',
    ...range(300).map(index => `星の道 その${index}|大勢楽団`),
    '星|見本合唱団',
  ];
  await importRows(
    server.db,
    rows.map((row, index) => `${59_001 + index}|${row}`),
    { analysis },
  );
});
afterAll(() => server.stop());

const FIRST_FOR = {
  夜に隠れる: `夜に隠れる, 隠れ, よるにかくれる, ﾖﾙﾆｶｸﾚﾙ, Yoru ni Kakureru, yorunik, 요루니카쿠레루, 요루니 가꾸레루,
    ㅇㄹㄴㅋㅋㄹㄹ, ㅇㄹㄴㄱ, 밤에 숨다, ㅂㅇㅅㄷ, 밤샘, 요후카시, ｙｏｆｕｋａｓｈｉ, 架空鉄道, 카쿠우테츠도,
    59001, TJ ５９００１, 요후카시 요루니, 밤에 숨다 - YOFUKASHI, 요루니카케레루, 요루니쿠레루, 夜に隠る`,
  東京の月: '토우쿄우노 츠키, 토오쿄오노쯔끼, 도쿄노 쓰키, tōkyō no tsuki, tokyonotuki, ㄷㅋㄴㅊㅋ',
  君は切符: '키미와 킷푸, 키미하 킵뿌, kimi wa kippu, 見本ボイス',
  鳥の歌: '우타, 歌',
  '戀 人': '恋人, 코이비토',
  流星列車: '유성열차, 류세렛샤',
  ブルーフレンド: '부루우후렌도, 블루 프렌드, ぶるーふれんど',
  'Night Driver': 'NIGHTDRIVER, driver, nigth driver, 나이트 드라이버',
  '残り1%': '%, 1％',
  a_b: '_, a_b',
  '☆★☆': '☆★',
  星: '星, 호시',
};

test.each(
  Object.entries(FIRST_FOR).flatMap(([title, queries]) =>
    queries.split(/,\s+/).map(query => [query, title]),
  ),
)('%s finds %s first', async (query, title) => {
  expect((await titlesFor(query))[0]).toBe(title);
});

test.each([
  ['요루니카쿠레루', '夜に隠れる'],
  ['밤에 숨다', '夜に隠れる'],
  ['키미와 킷푸', '君は切符'],
  ['토우쿄우노츠키', '東京の月'],
])('every keystroke of %s lists %s', async (query, title) => {
  const keys = [...disassemble(query)];
  for (const count of range(1, keys.length + 1)) {
    const typed = assemble(keys.slice(0, count));
    expect(await titlesFor(typed), typed).toContain(title);
  }
});

test.each([
  ['%', ['残り1%']],
  ['a_b', ['a_b']],
  ['a%b', []],
  ['夜に_れる', []],
  ['58001', []],
  ['전혀 없는 노래', []],
])('%s finds only %j', async (query, titles) => {
  expect(await titlesFor(query)).toEqual(titles);
});

test.each(['하나비 요후카시', '요후카시하나비', 'yofukashi 花火'])(
  '%s tells two songs of one title apart',
  async query => {
    expect(await search(query)).toMatchObject([{ title: '花火', artist: 'YOFUKASHI' }]);
  },
);

test('an unspaced query is split before a long romaji title', async () => {
  expect(await titlesFor('mihongasshoudanyorunikakureruneko')).toEqual(['夜に隠れる猫']);
});

test('among hundreds of matches the exact one leads, then the one with an analysis', async () => {
  await publish({ title: '星の道 その299', artist: '大勢楽団' });
  const titles = await titlesFor('星');
  expect(titles).toHaveLength(30);
  expect(titles.slice(0, 2)).toEqual(['星', '星の道 その299']);
  expect((await titlesFor('大勢楽団'))[0]).toBe('星の道 その299');
  expect((await titlesFor('大勢楽団 星の道'))[0]).toBe('星の道 その299');
});

test("a new alias finds all of the artist's songs, and a withdrawn one none", async () => {
  await publish({ title: '鳥の歌', artist: '見本合唱団', artistAliases: ['본보기 코러스'] });
  expect(await search('본보기 코러스')).toHaveLength(6);
  await publish({ title: '鳥の歌', artist: '見本合唱団', artistAliases: [] });
  expect(await search('본보기 코러스')).toEqual([]);
});

test('any text is a query', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'요룬ㄱㄳㅘㆍ \'"\\{},%_ーっんa1夜\u3164\u0301'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const property = fc.asyncProperty(
    fc.string({ unit, minLength: 1, maxLength: 100 }),
    async query => Array.isArray(await searchSongs(server.db, query)),
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
