import { readLyrics } from '@hansojeol/lyrics/files';
import { Refusal } from '@hansojeol/study';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cueTiming, lrcStamp, TELLING_VERSES, VERSES, type Verse } from './fanVerses';

const RUNS = { seed: 20270107, numRuns: 150 };

const startOf = (index: number) => 5000 + index * 4130;
const endOf = (index: number) => startOf(index) + 3000;
const columnsOf = (lines: string[][]) =>
  lines[0].map((_, column) => lines.map(rows => rows[column]));
const cue = (text: string, index: number, mark?: string) =>
  `${index + 1}\n${cueTiming(startOf(index), endOf(index), mark)}\n${text}\n\n`;

/** Each layout is given the song's lines, every one as its rows in the chosen order. */
const UNTIMED: Record<string, (lines: string[][]) => string> = {
  'row under row': lines => lines.flat().join('\n'),
  'a paragraph a line': lines => lines.map(rows => rows.join('\n')).join('\n\n'),
  'a paragraph a row': lines => lines.flat().join('\n\n'),
  'a block a language': lines =>
    columnsOf(lines)
      .map(rows => rows.join('\n'))
      .join('\n\n'),
  'stanza by stanza': lines =>
    [lines.slice(0, 3), lines.slice(3)]
      .map(stanza => columnsOf(stanza).flat().join('\n'))
      .join('\n\n'),
};

const TIMED: typeof UNTIMED = {
  'LRC with equal stamps': lines =>
    lines.flatMap((rows, index) => rows.map(row => lrcStamp(startOf(index)) + row)).join('\n'),
  'LRC with a block a language': lines =>
    columnsOf(lines)
      .flatMap(rows => rows.map((row, index) => lrcStamp(startOf(index)) + row))
      .join('\n'),
  'LRC side by side': lines =>
    lines.map((rows, index) => lrcStamp(startOf(index)) + rows.join(' / ')).join('\n'),
  SRT: lines => lines.map((rows, index) => cue(rows.join('\n'), index)).join(''),
  'SRT with a track a language': lines =>
    columnsOf(lines)
      .flatMap(rows => rows.map((row, index) => cue(row, index)))
      .join(''),
  WebVTT: lines =>
    `WEBVTT\n\n${lines.map((rows, index) => cue(rows.join('\n'), index, '.')).join('')}`,
};

const orders = fc.constantFrom<(keyof Verse)[]>(
  ['text'],
  ['text', 'meaning'],
  ['meaning', 'text'],
  ['text', 'sound'],
  ['text', 'sound', 'meaning'],
  ['text', 'meaning', 'sound'],
  ['sound', 'text', 'meaning'],
);

const songs = fc
  .tuple(
    fc.array(fc.constantFrom(...TELLING_VERSES), { minLength: 5, maxLength: 10 }),
    fc.array(fc.constantFrom(...VERSES), { maxLength: 4 }),
  )
  .map(parts => parts.flat())
  .chain(verses => fc.shuffledSubarray(verses, { minLength: verses.length }));

const expected = (song: Verse[], translated: boolean, timed: boolean) =>
  song.map(({ text, meaning }, index) => ({
    text,
    translationKo: translated ? meaning : '',
    startMs: timed ? startOf(index) : null,
  }));

test.each(Object.entries({ ...UNTIMED, ...TIMED }))('any song survives as %s', (name, write) => {
  fc.assert(
    fc.property(songs, orders, fc.constantFrom('\n', '\r\n', ' \n'), (song, order, lineEnd) => {
      const text = write(song.map(verse => order.map(part => verse[part])));
      expect(readLyrics(text.replaceAll('\n', lineEnd))).toMatchObject(
        expected(song, order.includes('meaning'), name in TIMED),
      );
    }),
    RUNS,
  );
});

test.each<[string, (index: number) => string]>([
  ['no stamp', () => ''],
  ['a slightly later stamp', index => lrcStamp(startOf(index) + 10)],
  ['a stamp a little to either side', index => lrcStamp(startOf(index) + (index % 2 ? 80 : -80))],
  ['the time its line ends', index => lrcStamp(endOf(index))],
  ['the stamp of the next line', index => lrcStamp(startOf(index + 1))],
])('an LRC translation may have %s', (_, stampOf) => {
  fc.assert(
    fc.property(songs, song => {
      const lines = song.map(
        (v, index) => `${lrcStamp(startOf(index))}${v.text}\n${stampOf(index)}${v.meaning}`,
      );
      expect(readLyrics(lines.join('\n'))).toMatchObject(expected(song, true, true));
    }),
    RUNS,
  );
});

test('any input gives clean lines or a refusal', () => {
  const scraps = fc.constantFrom(
    ...'\n|\n|\n\n| |\t|[|]|(|)|/|♪|\u200b|\u3099|WEBVTT|NOTE|1|Oh|&#0;|&#10;|<i>|<ruby>|<rt>'.split(
      '|',
    ),
    ...['[00:01.00]', '[00:09.00]', '<00:02.00>', '[offset:5000]', `\n${cueTiming(1000, 2000)}\n`],
    ...VERSES.slice(9).flatMap(verse => Object.values(verse)),
  );
  const inputs = fc.oneof(
    {
      arbitrary: fc.array(scraps, { maxLength: 40, size: 'max' }).map(parts => parts.join('')),
      weight: 8,
    },
    { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
    { arbitrary: fc.uint8Array(), weight: 1 },
  );
  const linesOf = (input: string | Uint8Array) => {
    try {
      return readLyrics(input);
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
  };
  fc.assert(
    fc.property(inputs, input => {
      for (const { text, startMs, endMs } of linesOf(input)) {
        expect(text).toMatch(/^[^\p{Cc}\p{Cf}]+$/u);
        expect(text).toBe(text.normalize('NFC').trim());
        expect(startMs ?? 0).toBeGreaterThanOrEqual(0);
        expect(endMs ?? Infinity).toBeGreaterThan(startMs ?? 0);
      }
    }),
    { ...RUNS, numRuns: 1500 },
  );
});
