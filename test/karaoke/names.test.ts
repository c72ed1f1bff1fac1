import { expect, test } from 'vitest';
import { SongMatcher } from '../../apps/server/src/karaoke/matching/songMatcher';
import { splitTitle } from '../../apps/server/src/karaoke/matching/titles';
import { withVerdicts } from '../../apps/server/src/karaoke/verdict';

test.each([
  ['朝の駅(架空鉄道 OP)', '朝の駅', '架空鉄道 OP'],
  ['朝の駅（架空鉄道ＥＤ）', '朝の駅', '架空鉄道ＥＤ'],
  ['朝の駅 (ドラマ"見本町")', '朝の駅', 'ドラマ"見本町"'],
  ['朝の駅(ためし書き学園)', '朝の駅', 'ためし書き学園'],
  ['朝の駅(試作ロボ(2期) OST)', '朝の駅', '試作ロボ(2期) OST'],
  ['朝の駅 (アニメ"試作ロボと七つの..', '朝の駅', 'アニメ"試作ロボと七つの..'],
  ['朝の駅(TV Size)(架空鉄道 OP)', '朝の駅(TV Size)', '架空鉄道 OP'],
  ['朝の駅(架空鉄道 OP) (Piano Ver.)', '朝の駅 (Piano Ver.)', '架空鉄道 OP'],
  ['朝の駅(Feat.見本ボイス)', '朝の駅', null],
  ['朝の駅(RED STOP)', '朝の駅(RED STOP)', null],
  ['運命(さだめ)', '運命(さだめ)', null],
  ['(OP)', '(OP)', null],
])('%s is the song %s from %s', (listed, title, tieIn) => {
  expect(splitTitle(listed)).toEqual({ title, tieIn });
});

const named = text => ({ title: text.split('|')[0], artist: text.split('|')[1] });
const finds = (known, wanted) =>
  new SongMatcher(known.map(named)).find(named(wanted)).same.length > 0;

test.each([
  ['恋の広場|楽団', '戀の廣 場 (架空鉄道 ED)|樂團', true],
  ['Night Bus!|The Tests', 'ＮＩＧＨＴ ＢＵＳ|THE TESTS', true],
  ['ワンダー|楽団', 'ﾜﾝﾀﾞ-|楽団', true],
  ['朝 feat. 見本|楽団', '朝|楽団（Ｆｅａｔ．見本）', true],
  ['朝|甲×乙', '朝|乙,甲(produced by 丙)', true],
  ['朝|見本ボイス', '朝|甲P(Feat.見本ボイス)', true],
  ['朝|楽団', '朝(Morning)|楽団', true],
  ['冷めた珈琲を温め直すあいだに|楽団', '冷めた珈琲を温め直す..|楽団', true],
  ['朝|楽団', '朝|合唱団', false],
  ['朝|楽団', '朝の駅|楽団', false],
  ['朝|楽団', '朝(English Ver.)|楽団', false],
  ['朝(Red)|楽団', '朝(Blue)|楽団', false],
  ['朝|甲P(Feat.見本ボイス)', '朝|乙P(Feat.見本ボイス)', false],
  ['☆|楽団', '♪|楽団', false],
])('%s and %s are one song: %s', (a, b, expected) => {
  expect([finds([a], b), finds([b], a)]).toEqual([expected, expected]);
});

test('a singer who is a guest on two songs of one title means neither', () => {
  expect(finds(['朝|甲P(Feat.見本)', '朝|乙P(Feat.見本)'], '朝|見本')).toBe(false);
});

const verdictsOf = (...rows) =>
  withVerdicts(
    rows.map(row => ({
      ...named(row),
      writers: row.split('|')[2] ?? '',
      country: row.split('|')[3] ?? '',
    })),
  ).map(row => row.verdict);

test.each([
  ['朝の駅|TESTS', 'japanese'],
  ['Morning(ためし書き学園 OP)|TESTS', 'japanese'],
  ['花火|テスト楽団', 'japanese'],
  ['Morning|TESTS||JPN', 'japanese'],
  ['始発駅|試験楽団', 'japanese'],
  ['아침의 역|시험 악단', 'notJapanese'],
  ['Morning|TESTS|시험 작사단', 'notJapanese'],
  ['梦的车站|测试乐团', 'notJapanese'],
  ['花火|TESTS', 'doubtful'],
  ['Morning|TESTS', 'doubtful'],
  ['Morning|TESTS(Feat.テスト楽団)', 'doubtful'],
  ['아사노 에키|テスト楽団', 'doubtful'],
])('%s is %s', (row, verdict) => {
  expect(verdictsOf(row)).toEqual([verdict]);
});

test('a plainly Japanese row vouches for its artist, but not for their Korean songs', () => {
  expect(verdictsOf('花火|TESTS', '朝の駅|TESTS', '아침|TESTS')).toEqual([
    'japanese',
    'japanese',
    'notJapanese',
  ]);
});
