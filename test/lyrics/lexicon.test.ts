import { readdirSync, readFileSync } from 'node:fs';
import { loadDictionary } from '@hansojeol/lyrics/dictionary';
import { hasKanji, toHiragana } from '@hansojeol/lyrics/japanese';
import { createLexicon, lookUp, readShippedEntries, spellingsOf } from '@hansojeol/lyrics/lexicon';
import { describe, expect, test } from 'vitest';

const entries = await readShippedEntries();
const dictionary = loadDictionary();

const ENDINGS = {
  godan: /[うくぐすつぬぶむる]$/,
  ichidan: /る$/,
  'irregular-verb': /[るづ]$/,
  'i-adjective': /い$/,
};

describe('every entry', () => {
  test.each([
    [
      'is spelled in Japanese',
      entry =>
        spellingsOf(entry).every(text => /^[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}ー〆]+$/u.test(text)),
    ],
    ['is in NFC', entry => JSON.stringify(entry).normalize('NFC') === JSON.stringify(entry)],
    [
      'lists no spelling twice',
      entry => new Set(spellingsOf(entry)).size === spellingsOf(entry).length,
    ],
    ['is read in hiragana', ({ reading }) => /^[ぁ-ゖー]+$/.test(reading)],
    [
      'is read as its kana say',
      ({ lemma, reading }) => hasKanji(lemma) || toHiragana(lemma) === reading,
    ],
    ['ends as its part of speech does', ({ pos, reading }) => ENDINGS[pos]?.test(reading) ?? true],
    [
      'has a short meaning in Korean',
      ({ meaningKo }) =>
        /^(?=.*[가-힣])[^\p{sc=Han}\p{sc=Hira}\p{sc=Kana}]{1,45}$/u.test(meaningKo),
    ],
    [
      'is read as JMdict reads each of its spellings',
      entry =>
        spellingsOf(entry)
          .map(dictionary.spelled)
          .every(words => !words.length || words.some(({ reading }) => reading === entry.reading)),
    ],
  ])('%s', (_, holds) => {
    expect(entries.length).toBeGreaterThan(22_000);
    expect(entries.filter(entry => !holds(entry))).toEqual([]);
  });

  test('stands once in its file, in order of reading, lemma and part of speech', () => {
    const folder = new URL('../../packages/lyrics/lexicon/', import.meta.url);
    for (const file of [
      'grammar.tsv',
      ...readdirSync(new URL('words', folder)).map(name => `words/${name}`),
    ]) {
      const [header, ...rows] = readFileSync(new URL(file, folder), 'utf8')
        .trimEnd()
        .split('\n')
        .map(row => row.split('\t'));
      const keys = rows.map(([lemma, reading, , pos]) => [reading, lemma, pos].join('\t'));
      expect(header).toEqual(['lemma', 'reading', 'variants', 'pos', 'level', 'meaningKo']);
      expect(rows.filter(row => row.length !== header.length)).toEqual([]);
      expect(keys.filter((key, index) => index && key <= keys[index - 1])).toEqual([]);
    }
  });

  test('is in the same file as all other words whose reading starts with its kana', () => {
    const wordsDirectory = new URL('../../packages/lyrics/lexicon/words/', import.meta.url);
    const initials = readdirSync(wordsDirectory).flatMap(fileName => {
      const text = readFileSync(new URL(fileName, wordsDirectory), 'utf8');
      const [, ...rows] = text.trimEnd().split('\n');
      const readings = rows.map(row => row.split('\t')[1]);
      return [...new Set(readings.map(reading => reading[0]))];
    });
    expect(initials.filter((kana, index) => initials.indexOf(kana) !== index)).toEqual([]);
  });
});

describe('look-up', () => {
  const rows = [
    '笑う わらう godan',
    '終わる おわる godan',
    '揺らめく ゆらめく godan',
    '満つ みつ godan',
    '見る みる ichidan',
    '念じる ねんじる ichidan',
    '儚い はかない i-adjective',
    '涙 なみだ noun',
    '空 そら noun',
    '夕焼け ゆうやけ noun',
    '蛙 かえる noun',
    '彼女 かのじょ pronoun',
    'ふわり ふわり adverb',
  ].map(row => row.split(' '));
  const lexicon = createLexicon(
    rows.map(([lemma, reading, pos]) => ({
      lemma,
      reading,
      pos,
      variants: [],
      jlpt: 'N3',
      meaningKo: '뜻',
    })),
    dictionary,
  );

  test.each([
    ['終る', 'おわる', 'godan', '終わる'],
    ['泪', 'なみだ', 'noun', '涙'],
    ['夕やけ', 'ゆうやけ', 'noun', '夕焼け'],
    ['なみだ', 'なみだ', 'noun', '涙'],
    ['笑える', 'わらえる', 'ichidan', '笑う 가능'],
    ['見れる', 'みれる', 'ichidan', '見る 가능'],
    ['笑わせる', 'わらわせる', 'ichidan', '笑う 사역'],
    ['念ずる', 'ねんずる', 'irregular-verb', '念じる'],
    ['揺らめき', 'ゆらめき', 'noun', '揺らめく 명사형'],
    ['儚さ', 'はかなさ', 'noun', '儚い 명사형'],
    ['お空', 'おそら', 'noun', '空 공손'],
    ['彼女ら', 'かのじょら', 'pronoun', '彼女 복수'],
    ['空', 'ぞら', 'suffix', '空'],
    ['ふわりと', 'ふわりと', 'adverb', 'ふわり'],
  ])('%s (%s, %s) is %s', (spelling, reading, pos, expected) => {
    const { entry, forms } = lookUp(lexicon, { spelling, reading, pos: [pos] });
    expect([entry.lemma, ...forms].join(' ')).toBe(expected);
  });

  test.each([
    ['空', 'から', 'noun'],
    ['未知', 'みち', 'noun'],
    ['かえる', 'かえる', 'godan'],
  ])('%s (%s, %s) is not mistaken for a listed word', (spelling, reading, pos) => {
    expect(lookUp(lexicon, { spelling, reading, pos: [pos] })).toBeUndefined();
  });
});
