import { Refusal } from '@hansojeol/study';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { readReleaseList, refuseBadRows } from '../../apps/server/src/karaoke/readReleaseList';
import { workbook } from './workbook';

async function read(file, options = {}) {
  const list = await readReleaseList(Buffer.from(file), { chain: 'tj', ...options });
  refuseBadRows(list);
  return list.rows.map(row => [row.chainSongNo, row.title, row.artist, row.releaseDate]);
}

const A = ['59001', '朝の窓', 'テスト合唱部', '2026-05-07'];
const B = ['59002', 'ねえ, 待って', '=TEST', '2026-04-21'];
const HEADER = '곡번호,곡명,가수,등록일';
const [LINE_A, LINE_B] = [A.join(), '59002,"ねえ, 待って",=TEST,2026-04-21'];
const CSV = `${HEADER}\n${LINE_A}\n${LINE_B}\n`;
const table = separator => [HEADER.split(','), A, B].map(row => row.join(separator)).join('\r\n');
const objects = (...keys) =>
  [A, B].map(row => Object.fromEntries(keys.map((key, i) => [key, row[i]])));
const cells = ([number, title, artist, date]) => [Number(number), title, artist, new Date(date)];

test.each([
  ['a byte order mark', `\ufeff${CSV}`],
  ['CP949', iconv.encode(CSV, 'cp949')],
  ["Excel's Unicode text", iconv.encode(table('\t'), 'utf-16')],
  ['more empty rows than the limit', CSV + ',\n'.repeat(200_001)],
  ['an unusual date header', CSV.replace('등록일', '신곡 수록 일자')],
  ['decomposed text', CSV.normalize('NFD')],
  ['semicolons under a sep= line', `sep=;\r\n${table(';')}`],
  [
    'a Markdown table',
    `| ${table(' | ').replaceAll('\r\n', ' |\n| ').replace('\n', '\n|--|--|--|--|\n')} |`,
  ],
  ['spaces after commas', CSV.replace(/,(?! )/g, ', ')],
  [
    'title rows, gaps and footers',
    `[TJ] 5월 신곡\n,,,\n${CSV.replaceAll('\n', '\n\n')}합계,2\n총 2곡\n※ 매주 갱신`,
  ],
  [
    'dates as headings instead of a column',
    `곡번호,곡명,가수\n■ 2026.05.07 (목)\n-----\n59001,朝の窓,テスト合唱部\n2026년 4월 21일,,\n59002,"ねえ, 待って",=TEST`,
  ],
  ['a heading between songs', `${HEADER}\n${LINE_A}\n4월 신곡,,,\n${LINE_B}`],
  [
    'a second header in another order',
    `${HEADER}\n${LINE_A}\n등록일,가수,곡명,곡번호\n2026-04-21,=TEST,"ねえ, 待って",59002`,
  ],
  ['English headers', CSV.replace(HEADER, 'Song No.,TITLE, Artist ,release_date')],
  ['glossed headers', CSV.replace(HEADER, 'TJ 번호,곡 제목(원제),가수/Artist,수록일')],
  ['번호 beside 곡번호', `번호,${HEADER}\n101,${LINE_A}\n102,${LINE_B}`],
  ['No beside 번호', `번호,No,곡명,가수,등록일\n1,${LINE_A}\n2,${LINE_B}`],
  [
    'both chains side by side',
    `금영,TJ,곡명,가수,등록일\n79001,${LINE_A}\n,${LINE_B}\n79003,-,夜,楽団,2026-01-01`,
  ],
  ['formatted numbers', CSV.replace('59001', '"59,001"').replace('59002', '59002.0')],
  ['full-width digits', CSV.replace(/\d/g, digit => '０１２３４５６７８９'[digit])],
  ['text guarded from Excel', CSV.replace('59001', '="59001"').replace('=TEST', "'=TEST")],
  ['a row pasted twice', CSV + LINE_A],
  [
    "TJ's envelope",
    JSON.stringify({
      codes: [{ depth: 2 }],
      resultData: { items: objects('pro', 'indexTitle', 'indexSong', 'publishdate') },
    }).replace(/"(\d+)"/g, '$1'),
  ],
  [
    'JSON of several brands',
    JSON.stringify([
      ...objects('no', 'title', 'singer', 'release').map(row => ({ brand: 'tj', ...row })),
      { brand: 'kumyoung', no: '79001', title: '夜', singer: '楽団' },
    ]),
  ],
  [
    'JSON lines',
    objects('chainSongNo', 'title', 'artist', 'releaseDate')
      .map(row => JSON.stringify(row))
      .join('\n'),
  ],
  [
    'a workbook of several sheets',
    workbook({
      안내: [['매주 갱신']],
      '5월': [['신곡'], [], HEADER.split(','), cells(A)],
      '4월': [HEADER.split(','), cells(B)],
      금영: [HEADER.split(','), cells(A.with(0, '79001'))],
    }),
  ],
])('reads %s', async (_, file) => {
  expect(await read(file)).toEqual([A, B]);
});

test('names that a spreadsheet or JSON holds as numbers or truth values are text', async () => {
  const expected = [['59001', '3.14', 'TRUE', '2026-05-07']];
  expect(
    await read(workbook({ 신곡: [HEADER.split(','), [59001, 3.14, true, 20260507]] })),
  ).toEqual(expected);
  expect(await read('[{"no":59001,"title":3.14,"singer":"TRUE","date":20260507}]')).toEqual(
    expected,
  );
});

test('a song whose names resemble a footnote or a total is kept', async () => {
  const file = '곡명,가수,곡번호\n#1,楽団,59001\nTotal,19,59002\n합계,2,2';
  const rows = await read(file, { date: '2026-05-07' });
  expect(rows.map(row => row[1])).toEqual(['#1', 'Total']);
});

test('a month that Excel made a number or a date still takes its day from --date', async () => {
  const months = [2026.1, new Date('2026-10-01')].map((month, i) => [
    79_001 + i,
    '朝',
    '楽団',
    month,
  ]);
  const file = workbook({ 신곡: [['곡번호', '곡명', '아티스트', '출시월'], ...months] });
  const rows = await read(file, { chain: 'ky', date: '2026-10-20' });
  expect(rows.map(row => row[3])).toEqual(['2026-10-20', '2026-10-20']);
});

test('pasted text keeps its quotation marks', async () => {
  const titles = ['朝 ("架空鉄道"ED)', '"朝"の歌', '朝 (ドラマ"甲","乙")'];
  const pasted = titles.map((title, i) => `5900${i}\t${title}\t楽団`);
  const rows = await read(['곡번호\t곡명\t가수', ...pasted].join('\n'), { date: '2026-05-07' });
  expect(rows.map(row => row[1])).toEqual(titles);
});

describe('dates', () => {
  const datesOf = async (spellings, date) => {
    const lines = spellings.map((spelling, i) => `5900${i},朝,楽団,"${spelling}"`);
    return (await read([HEADER, ...lines].join('\n'), { date })).map(row => row[3]);
  };

  test.each(
    `2026.05.07|2026. 5. 7.|2026/5/7|20260507|260507|26.05.07|26/05/07|'26.5.7|2026년 5월 7일 목요일|26년 5월 7일|2026年5月7日(木)|2026.05.07 (목)|2026-05-07 오전 12:00:00|2026. 5. 7. 오후 3:10|2026-05-07 0:00|2026-05-07T00:00:00|2026-05-06T15:00:00.000Z|46149|7-May-26|Thursday, May 7, 2026`.split(
      '|',
    ),
  )('%s is 7 May 2026', async spelling => {
    expect(await datesOf([spelling])).toEqual(['2026-05-07']);
  });

  test.each([
    [['5/7/2026', '4/21/2026'], undefined, ['2026-05-07', '2026-04-21']],
    [['07.05.2026', '21.04.2026'], undefined, ['2026-05-07', '2026-04-21']],
    [
      ['2026.11', '2026년 11월', '202611', 'Nov-26', '', '0000-00-00'],
      '2026-11-18',
      Array(6).fill('2026-11-18'),
    ],
    [
      ['2026.09', '2026.12', '2026-11-03'],
      '2026-11-18',
      ['2026-09-30', '2026-12-01', '2026-11-03'],
    ],
    [['2026.1'], '2026-10-20', ['2026-10-20']],
    [['2026.1', '2026.09'], '2026-11-18', ['2026-10-31', '2026-09-30']],
    [['12월 28일', '01월 04일'], '2027-01-07', ['2026-12-28', '2027-01-04']],
  ])('%j with --date %s', async (spellings, date, expected) => {
    expect(await datesOf(spellings, date)).toEqual(expected);
  });
});

test.each([
  ['an empty file', '', /곡이 하나도 없어요/],
  ['a header alone', HEADER, /곡이 하나도 없어요/],
  ['prose', '안녕하세요, 목록은 내일 보낼게요.', /머리글/],
  ['songs under no header', LINE_A, /머리글/],
  ['no number column', '곡명,가수,등록일\n朝,楽団,2026-05-07', /곡번호 열이 없어요/],
  ['only a rank column', '번호,곡명,가수\n1,朝,楽団\n2,夜,楽団', /순번/],
  ['an empty cell', `${CSV}\n59003,,楽団,2026-05-07`, /^5행: 곡명/],
  ['a cell left out', `${CSV}59003,楽団,2026-05-07`, /^4행: 가수 칸에 날짜/],
  ['a title alone', `${CSV},夜,,`, /^4행: 곡번호/],
  ['a number that is none', `${CSV}미정,夜,楽団,2026-05-07`, /^4행: 곡번호\('미정'\)/],
  ['an impossible date', CSV.replace('04-21', '02-30'), /^3행: 날짜\('2026-02-30'\)/],
  ['a mistyped century', CSV.replace('2026-04', '2206-04'), /^3행: 날짜\('2206-04-21'\)/],
  ['merged date cells', CSV.replace('2026-04-21', ''), /^3행: .*병합/],
  ['an ambiguous date', CSV.replace('2026-04-21', '3/4/2026'), /2026-03-04인지 2026-04-03인지/],
  ['a month without --date', CSV.replace('2026-04-21', '2026.04'), /^3행: .*--date/],
  ['an unquoted comma', CSV.replaceAll('"', ''), /^3행: .*큰따옴표/],
  ['an unclosed quotation', `${CSV}59003,"夜,楽団,2026-05-07\n${LINE_A}`, /^4행: 큰따옴표/],
  [
    'a quotation that swallows a row',
    `${HEADER}\n59003,"夜,楽団,2026-05-07\n59004,朝",楽団,2026-05-07`,
    /^2행: 큰따옴표/,
  ],
  ['one number for two songs', CSV.replace('59002', '59001'), /^3행: 2행과 곡번호/],
  [
    'letters that CP949 lost',
    iconv.encode(CSV.replace('朝の窓', '夜に隠れる'), 'cp949'),
    /^2행: .*UTF-8/,
  ],
  ['a formula error', CSV.replace('=TEST', '#NAME?'), /^3행: 가수 .*수식/],
  [
    'a title turned into a date',
    workbook({ 가: [], 나: [HEADER.split(','), cells(A).with(1, new Date(0))] }),
    /^'나' 시트 2행: 곡명 .*날짜/,
  ],
  ['an artist saved as a date', CSV.replace('=TEST', '07월 22일'), /^3행: 가수 .*날짜/],
  ['an endless title', CSV.replace('朝', '朝'.repeat(301)), /300자/],
  ['cut-off JSON', '[{"no":59001,', /JSON/],
  ['JSON in a code fence', '```json\n[{"no":59001}]\n```', /JSON이 1번째 줄/],
  ['deep JSON', '{"a":'.repeat(50_000), /JSON/],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /xlsx로 저장/],
  ['a damaged workbook', workbook({ 가: [A] }).subarray(0, 200), /손상/],
  ['a web page', '<!DOCTYPE html><table></table>', /웹 페이지/],
  ['too many rows', `${HEADER}${'\n1'.repeat(200_001)}`, /200,000행/],
])('refuses %s', async (_, file, message) => {
  await expect(read(file)).rejects.toThrow(message);
});

test('any names survive any separator, order of columns and line ending', async () => {
  const name = fc.stringMatching(/^[朝あA][朝あア한A1 ,;|"'()]{0,12}[朝あA"]$/);
  const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  const layout = fc.tuple(order, fc.constantFrom(...',;|\t'), fc.constantFrom('\n', '\r\n', '\r'));
  const property = fc.asyncProperty(
    fc.array(fc.tuple(name, name), { minLength: 1 }),
    layout,
    async (names, [columns, separator, ending]) => {
      const rows = names.map((pair, i) => [String(59_000 + i), ...pair, '2026-05-07']);
      const lines = [HEADER.split(','), ...rows].map(row =>
        columns.map(column => `"${row[column].replaceAll('"', '""')}"`).join(separator),
      );
      expect(await read(lines.join(ending))).toEqual(rows);
    },
  );
  await fc.assert(property, { seed: 1 });
});

test('a damaged file is read or refused, and never crashes the reader', async () => {
  const files = [CSV, JSON.stringify(objects('no', 'title', 'singer', 'release'))];
  const damage = fc.tuple(
    fc.nat(150),
    fc.nat(5),
    fc.string({ unit: 'binary-ascii', maxLength: 3 }),
  );
  const property = fc.asyncProperty(fc.constantFrom(...files), damage, (file, splice) =>
    read([...file].toSpliced(...splice).join('')).then(
      () => true,
      error => error instanceof Refusal,
    ),
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
