import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  clockText,
  nudge,
  shiftFrom,
  stamp,
  stampEnd,
  sungAt,
} from '../../apps/server/src/editor/desk/client/draft/timing/cues';
import {
  translate,
  translateAll,
} from '../../apps/server/src/editor/desk/client/draft/translations/translate';
import {
  placeAfter,
  placeBefore,
  stopsIn,
} from '../../apps/server/src/editor/desk/client/draft/words/stops';
import {
  optionsFor,
  withChanges,
  wordOf,
} from '../../apps/server/src/editor/desk/client/draft/words/wordOptions';
import { likelyPartOfSpeech } from '../../apps/server/src/editor/lexicon/partsOfSpeech';
import { line, word } from '../support/songs';

const draftLine = (...words) => ({ ...line(words), written: line(words).text });
const dream = word('夢', 'ゆめ', '꿈');
const unknown = word('魑魅', 'ちび', '', 'none');
const tomorrow = word('明日', 'あした', '내일', 'N5', {
  doubt: {
    kind: 'heteronym',
    alternatives: [{ reading: 'あす', lemmaReading: 'あす', jlpt: 'N4' }],
  },
});

describe('timing', () => {
  // The first line runs into the second, and a pause follows the second.
  const cues = [
    { startMs: 1000, endMs: 3000 },
    { startMs: 3000, endMs: 4000 },
    { startMs: 9000, endMs: null },
  ];
  const spans = lines =>
    lines.map(({ startMs, endMs }) => `${startMs ?? ''}-${endMs ?? ''}`).join(' ');

  test.each([
    ['a nudge leaves no gap', nudge(cues, 1, 100), '1000- 3100-4100 9000-'],
    ['a shift moves the rest', shiftFrom(cues, 1, 500), '1000- 3500-4500 9500-'],
    ['a shift stops at zero', shiftFrom(cues, 0, -5000), '0- 2000-3000 8000-'],
    ['a stamp past the end drops the end', stamp(cues, 1, 5000), '1000- 5000- 9000-'],
    ['clearing', stamp(cues, 1, null), '1000- - 9000-'],
    ['an end before a pause', stampEnd(cues, 2, 12_000), '1000- 3000-4000 9000-12000'],
  ])('%s', (_, changed, expected) => expect(spans(changed)).toBe(expected));

  test('no run of edits gives a negative time or an end before its start', () => {
    const edit = fc.tuple(
      fc.constantFrom(stamp, stampEnd, nudge, shiftFrom),
      fc.integer({ min: 0, max: 3 }),
      fc.integer({ min: -9000, max: 9000 }),
    );
    const property = fc.property(fc.array(edit), edits =>
      edits
        .reduce(
          (lines, [act, index, ms]) => act(lines, index, act === stamp ? Math.abs(ms) : ms),
          cues,
        )
        .every(({ startMs, endMs }) => startMs >= 0 && (endMs === null || endMs > startMs)),
    );
    fc.assert(property, { seed: 8 });
  });

  test('the sung line and the clock', () => {
    expect([0, 1000, 3500, 5000, 99_000].map(ms => sungAt(cues, ms))).toEqual([-1, 0, 1, -1, 2]);
    expect([0, 5300, 59_960, 754_000].map(clockText)).toEqual([
      '0:00.0',
      '0:05.3',
      '1:00.0',
      '12:34.0',
    ]);
  });
});

describe('translations', () => {
  const english = { ...draftLine(), text: 'Hey', translationKo: '헤이' };
  const lines = [
    draftLine(dream),
    english,
    draftLine(tomorrow),
    draftLine(dream),
    draftLine(dream),
  ];
  const texts = changed => changed.map(each => each.translationKo).join(' ');

  test('a repeated line is translated once', () => {
    expect(texts(translate(lines, '夢', '꿈'))).toBe('꿈 헤이  꿈 꿈');
  });

  test.each([
    ['every line', '가\n나\n다\n라\n마', '가 나 다 라 마'],
    ['no English', '가\r\n나\r\n\r\n다\r\n라\r\n', '가 헤이 나 다 라'],
    ['no repeats', '[1절]\n가\n 나 \n다', '가 나 다 가 가'],
    ['neither', '가\n나', '가 헤이 나 가 가'],
  ])('a block with %s', (_, block, expected) =>
    expect(texts(translateAll(lines, block))).toBe(expected),
  );

  test('a block that fits no way, or two ways, is refused', () => {
    expect(() => translateAll(lines, '가')).toThrow(
      '가사는 5줄(반복을 빼면 3줄)인데 해석은 1줄이에요.',
    );
    expect(() => translateAll(lines.slice(0, 4), '가\n나\n다')).toThrow('어느 줄을 뺀');
  });
});

describe('words', () => {
  test('a doubt stops the editor once per distinct line, and a missing word once', () => {
    const chorus = draftLine(dream, tomorrow, unknown);
    const stops = stopsIn([chorus, chorus, draftLine(unknown, tomorrow)]);
    expect(stops.map(stop => [stop.line, stop.token])).toEqual([
      [0, 1],
      [0, 2],
      [2, 1],
    ]);
    expect(placeAfter(stops, { line: 1, token: 0 })).toBe(stops[2]);
    expect(placeAfter(stops, stops[2])).toBe(stops[0]);
    expect(placeBefore(stops, stops[0])).toBe(stops[2]);
  });

  test("a guessed word's sound is typed once, but a known word may be sung otherwise", () => {
    const sung = token => withChanges(token, wordOf(token), { reading: 'ちみ' }).lemmaReading;
    expect([sung(unknown), sung(dream)]).toEqual(['ちみ', 'ゆめ']);
  });

  test('options list each word once, and take a level from another dictionary', () => {
    const listed = (lemma, reading, meaningKo, jlpt) => ({
      source: '사전',
      lemma,
      reading,
      meaningKo,
      jlpt,
    });
    expect(
      optionsFor(tomorrow, [
        listed('明日', 'あした', '내일', 'N5'),
        listed('明日', 'あす', '내일', 'N4'),
      ]),
    ).toMatchObject([{ source: '지금' }, { source: '분석기', word: { reading: 'あす' } }]);
    const [option] = optionsFor(unknown, [
      listed('魑魅', 'ちみ', '도깨비', null),
      listed('魑魅', 'ちみ', null, 'N1'),
    ]);
    expect(option.word).toEqual({
      reading: 'ちみ',
      lemma: '魑魅',
      lemmaReading: 'ちみ',
      meaningKo: '도깨비',
      jlpt: 'N1',
    });
  });

  test.each([
    ['揺蕩う', 'godan'],
    ['バズる', 'godan'],
    ['綻びる', 'ichidan'],
    ['エモい', 'i-adjective'],
    ['魑魅', 'noun'],
    ['ゆらゆら', 'noun'],
  ])('%s is taken for %s', (lemma, pos) =>
    expect(likelyPartOfSpeech({ lemma, isParticle: false })).toBe(pos),
  );
});
