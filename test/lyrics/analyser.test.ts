import { readFileSync } from 'node:fs';
import { forLearners } from '@hansojeol/lyrics/corrections';
import { Refusal, SONG_LIMITS } from '@hansojeol/study';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { analyser, analyseSong, lineOf, marked } from './analyserHelpers';

describe('any text at all', () => {
  const scraps = [
    ...'君愛々〆ヶっーゝゞんをはのキミッヴｷﾞﾟｰ〜~()（）《》 、。_1０一十何本人日a한\0\u3099\u200b\ufe0f\ud83c🌸𠮟𩸽⼈',
    ...[
      '\udf38',
      '運命',
      '(さだめ)',
      '忘れ',
      'られない',
      '\u{e0100}',
      'constructor',
      '1,000',
      '0.5',
    ],
  ];
  const texts = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 30 }),
    fc.string({ unit: fc.constantFrom(...scraps), maxLength: 20, size: 'max' }),
    fc.string({
      unit: fc.integer({ min: 0x3041, max: 0x30fe }).map(String.fromCharCode),
      size: 'medium',
    }),
  );

  function expectSound(text: string) {
    const analysed = lineOf(text);
    expect(analysed.text).toBe(text.normalize('NFC'));
    for (const line of [analysed, forLearners(analysed)]) {
      let [end, gaps] = [0, ''];
      for (const token of line.tokens) {
        expect(token.charStart).toBeGreaterThanOrEqual(end);
        expect(line.text.slice(token.charStart, token.charEnd)).toBe(token.surface);
        expect(token.furigana.map(({ ruby }) => ruby).join('')).toBe(token.surface);
        expect([token.surface, token.lemma, token.reading, token.lemmaReading]).not.toContain('');
        gaps += line.text.slice(end, token.charStart);
        end = token.charEnd;
      }
      if (line !== analysed)
        expect(gaps + line.text.slice(end)).not.toMatch(/[\p{sc=Han}ぁ-ゖァ-ヺｦ-ｯｱ-ﾝ]/u);
    }
  }

  test('gives ordered tokens whose offsets select them, and drops no Japanese', () => {
    fc.assert(fc.property(texts, expectSound), { seed: 5, numRuns: 1500 });
  });

  test.each(['ア', 'あ', 'ー', '一', '9', '々', '生', '空(そら)', 'あー', '生の'])(
    'holds for a full line of %s',
    unit => {
      expectSound(`${unit.repeat(SONG_LIMITS.lineLength).slice(0, SONG_LIMITS.lineLength - 1)}本`);
    },
  );
});

test('refuses a line or a song past the limits', () => {
  expect(() => analyseSong(['空', 'あ'.repeat(SONG_LIMITS.lineLength + 1)])).toThrow('2번째 줄');
  expect(() => analyseSong(Array(SONG_LIMITS.lines + 1).fill('空'))).toThrow(Refusal);
});

describe("an author's reading", () => {
  test.each([
    ['[運命](さだめ)の人', 'さだめ', 'うんめい'],
    ['今[未来]《あす》へ', 'あす', 'みらい'],
    ['[本気]（マジ）で', 'まじ', 'ほんき'],
    ['[辛(から)い]夜', 'からい', 'からい'],
    ['[煌(きら)めいて]', 'きらめいて', 'きらめく'],
    ['[微笑み](ほほえみ)', 'ほほえみ', 'ほほえみ'],
  ])('%s is sung %s and taught as %s', (text, reading, lemmaReading) => {
    expect(marked(text)).toMatchObject({ reading, lemmaReading });
  });

  test('is sung once, and reaches learners as furigana only', () => {
    const line = forLearners(lineOf('運命(さだめ)が煌(きら)めく'));
    expect(line).toMatchObject({ text: '運命が煌めく', hangul: '사다메가 키라메쿠' });
    expect(line.tokens).toMatchObject([
      { charStart: 0, furigana: [{ ruby: '運命', rt: 'さだめ' }] },
      { charStart: 2 },
      { charStart: 3, charEnd: 6, furigana: [{ ruby: '煌', rt: 'きら' }, { ruby: 'めく' }] },
    ]);
  });

  test.each([
    '走れ未来 (はしれ)',
    '叫べ未来(イェイ)',
    '好きだよ(すきだよね)',
    '君が大好き(だいすきだよ)',
  ])('%s keeps its backing vocals', text => {
    expect(forLearners(lineOf(text)).text).toBe(text);
  });
});

describe("the editor's entries", () => {
  const own = (lemma, reading, pos = 'noun') => ({
    entries: [{ lemma, reading, variants: [], pos, jlpt: 'N1', meaningKo: '내 뜻' }],
  });

  test.each([
    ['[キミ]の声', own('君', 'きみ'), 'きみ'],
    ['[星降町]の夜', own('星降町', 'ほしふりちょう', 'name'), 'ほしふりちょう'],
    ['また[ぴえった]', own('ぴえる', 'ぴえる', 'godan'), 'ぴえった'],
    ['[空色列車]に乗って', own('空色列車', 'そらいろれっしゃ'), 'そらいろれっしゃ'],
  ])('win in %s', (text, options, reading) => {
    expect(marked(text, options)).toMatchObject({ reading, meaningKo: '내 뜻', jlpt: 'N1' });
    expect(marked(text)?.meaningKo).not.toBe('내 뜻');
  });

  test("do not make a kanji's rare reading its usual one", () => {
    expect(marked('青い[空]', own('空', 'から')).reading).toBe('そら');
    expect(marked('朝の[光]', own('光', 'こう')).reading).toBe('ひかり');
  });

  test.each(['幻奏の夜', 'ヴェルナデッタと歩く', '𩸽を焼く', 'ぬゎをぽ', '三瓩の砂'])(
    'answer whatever %s lacks',
    text => {
      const lacking = options => lineOf(text, options).tokens.filter(({ meaningKo }) => !meaningKo);
      const entries = lacking({}).flatMap(
        ({ lemma, lemmaReading }) => own(lemma, lemmaReading).entries,
      );
      expect(entries).not.toEqual([]);
      expect(lacking({ entries })).toEqual([]);
    },
  );
});

test('reads titles for search, best first', () => {
  expect(analyser.readingsOf('望鄕の廣場 (Live)')[0]).toBe('ぼうきょうのひろば (Live)');
  expect(analyser.readingsOf('明日のソラ').slice(0, 2)).toEqual(['あしたのそら', 'あすのそら']);
  expect(analyser.readingsOf('Blue 7')).toEqual(['Blue 7']);
});

test('finds the model-labelled lemma of at least 96% of lyric-style words', () => {
  const lines = readFileSync(new URL('../fixtures/lyricStyle.jsonl', import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  const verdicts = lines.flatMap(({ text, words }) => {
    const { tokens } = lineOf(text);
    return words
      .filter(({ lemma }) => lemma)
      .map(({ start, lemma, lemmaAlt = [] }) =>
        [lemma, ...lemmaAlt].includes(tokens.find(({ charStart }) => charStart === start)?.lemma),
      );
  });
  expect(verdicts.filter(Boolean).length / verdicts.length).toBeGreaterThanOrEqual(0.96);
});
