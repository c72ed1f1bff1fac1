import { beforeAll, describe, expect, test } from 'vitest';
import { inlineAnalysis } from '../../apps/server/src/editor/analysis';
import { parseCorrections } from '../../apps/server/src/editor/cli/correctionsFile';
import { correctLyrics } from '../../apps/server/src/editor/cli/correctLyrics';

describe('parseCorrections', () => {
  test('normalizes whitespace and Unicode in values', () => {
    const entry = { surface: ' 夢\u200b ', reading: 'ゆめ ', meaningKo: '단\n꿈'.normalize('NFD') };
    expect(parseCorrections(Buffer.from(JSON.stringify([entry])))).toEqual([
      { surface: '夢', reading: 'ゆめ', meaningKo: '단 꿈' },
    ]);
  });

  test.each([
    ['an empty file', '', /비어 있어요/],
    ['a trailing comma', '[\n{ "surface": "夢" },\n]', /3번째 줄/],
    ['a duplicate key', '[{ "surface": "夢",\n"surface": "空" }]', /2번째 줄/],
    ['an object instead of an array', '{ "surface": "夢" }', /목록으로/],
    ['a string instead of an entry', '["夢"]', /1번째 항목/],
    ['an unknown field', '[{ "surface": "夢", "meaning": "꿈" }]', /1번째 항목.*\(meaning\)/],
    ['a wrong type', '[{ "surface": "夢", "line": "3" }]', /1번째 항목: line/],
    ['romaji', '[{ "surface": "夢" }, { "surface": "空", "reading": "sora" }]', /2번째.*reading/],
    ['an oversized file', ' '.repeat(1024 * 1024 + 1), /1MB/],
  ])('refuses %s', (_, text, message) => {
    expect(() => parseCorrections(Buffer.from(text))).toThrow(message);
  });
});

describe('correctLyrics', () => {
  let lines;
  beforeAll(async () => {
    lines = await inlineAnalysis().analyse(
      ['夢を見た', '走った'].map(text => ({ text, translationKo: '', startMs: null, endMs: null })),
    );
  });

  test.each([
    [{ surface: '空' }, '2번째 항목: 가사에 없는 단어(空)'],
    [{ surface: '夢', line: 2 }, '2번째 항목: 가사 2번째 줄에 없는 단어(夢)'],
  ])('refuses %j, which matches nothing', (entry, message) => {
    expect(() => correctLyrics(lines, [{ surface: '夢' }, entry])).toThrow(message);
  });

  test("applies a missing word's entry to its inflected forms", () => {
    const unglossed = { ...lines[1], tokens: [{ ...lines[1].tokens[0], meaningKo: '' }] };
    const entry = { surface: '走る', reading: 'はしる', meaningKo: '내달리다' };
    expect(correctLyrics([unglossed], [entry])[0].tokens).toMatchObject([
      { reading: 'はしった', lemmaReading: 'はしる', meaningKo: '내달리다' },
    ]);
  });
});
