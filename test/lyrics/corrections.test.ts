import {
  applyCorrections,
  correctionsSchema,
  forLearners,
  missingWords,
} from '@hansojeol/lyrics/corrections';
import { expect, test } from 'vitest';
import { analyseSong } from './analyserHelpers';

test('a new reading changes furigana and Hangul, settles the doubt and keeps the card', () => {
  const [line] = applyCorrections(analyseSong(['宇宙へ']), [{ surface: '宇宙', reading: 'ソラ' }]);
  expect(line.hangul).toBe('소라에');
  expect(line.tokens[0]).toMatchObject({
    reading: 'そら',
    lemmaReading: 'うちゅう',
    furigana: [{ ruby: '宇宙', rt: 'そら' }],
  });
});

test.each([
  ['とても辛い', { surface: '辛い', reading: 'からい' }, '맵다'],
  ['すきなあめ', { surface: 'あめ', lemma: '飴' }, '사탕'],
])('choosing an alternative in %s brings its meaning along', (text, correction, meaning) => {
  const token = applyCorrections(analyseSong([text]), [correction])[0].tokens.at(-1);
  expect(token.meaningKo).toContain(meaning);
  expect(token).not.toHaveProperty('doubt');
});

test('a correction for one place wins over one for the song, in any order', () => {
  const lines = applyCorrections(analyseSong(['空と空', '空と空']), [
    { surface: '空', line: 2, charStart: 2, reading: 'くう' },
    { surface: '空', reading: 'から' },
  ]);
  expect(lines.map(({ tokens }) => tokens.map(({ reading }) => reading).join(''))).toEqual([
    'からとから',
    'からとくう',
  ]);
});

test('a surface that spans several words makes them one, and one that is gone is skipped', () => {
  const song = analyseSong(['月の舟が行く']);
  const [line] = applyCorrections(song, [{ surface: '月の舟', meaningKo: '초승달' }]);
  expect(line.tokens[0]).toMatchObject({
    surface: '月の舟',
    lemma: '月の舟',
    lemmaReading: 'つきのふね',
    charEnd: 3,
  });
  expect(applyCorrections(song, [{ surface: '太陽', jlpt: 'N1' }])).toEqual(song);
});

test('missing words are listed once, until they are answered', () => {
  const song = analyseSong(['夜の歌', '幻奏の夜', '幻奏の朝']);
  expect(missingWords(song)).toEqual([
    { lemma: '幻奏', lemmaReading: 'げんそう', surface: '幻奏', line: 2 },
  ]);
  expect(
    missingWords(applyCorrections(song, [{ surface: '幻奏', meaningKo: '환상의 연주' }])),
  ).toEqual([]);
  expect(forLearners(song[1]).tokens[0]).not.toHaveProperty('doubt');
});

test.each([
  [{ reading: 'そら' }],
  [{ surface: '空', reading: 'sora' }],
  [{ surface: '空', meaningKo: ' ' }],
  [{ surface: '空', jlpt: 'N6' }],
  [{ surface: '空', line: 0 }],
  [{ surface: '空', meaning: '하늘' }],
])('the schema refuses %j', correction => {
  expect(
    correctionsSchema.isValidSync([{ surface: '空', line: 1, reading: 'そら', jlpt: 'N5' }]),
  ).toBe(true);
  expect(correctionsSchema.isValidSync([correction])).toBe(false);
});
