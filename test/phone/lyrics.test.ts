import fc from 'fast-check';
import { expect, test } from 'vitest';
import { piecesOf } from '../../apps/mobile/src/screens/song/lyrics/pieces';
import { lineSungAt } from '../../apps/mobile/src/screens/song/video/timing';

function wrappable(text) {
  const tokens = [...text.matchAll(/[夢空]/g)].map(({ 0: surface, index }) => ({
    surface,
    charStart: index,
    charEnd: index + 1,
  }));
  return piecesOf({ text, tokens }).map(
    ({ before, token, after }) => before + (token?.surface ?? '') + after,
  );
}

test.each([
  ['夢、「空」！', ['夢、', '「空」！']],
  ['Oh my 夢 (so far)', ['Oh ', 'my ', '夢 ', '(so ', 'far)']],
])('%s may wrap only between %j', (text, pieces) => {
  expect(wrappable(text)).toEqual(pieces);
});

test('the pieces of any line add up to the line', () => {
  const lines = fc.string({ unit: fc.constantFrom(...'夢空「」(、!a 　🌸') });
  const isWhole = fc.property(lines, text => void expect(wrappable(text).join('')).toBe(text));
  fc.assert(isWhole, { seed: 1, numRuns: 1000 });
});

test.each([
  [999, null],
  [1000, 0],
  [2500, null],
  [3000, 2],
  [90_000, 2],
])('at %i ms the sung line is %s', (ms, index) => {
  const lines = [
    { startMs: 1000, endMs: 2000 },
    { startMs: null, endMs: null },
    { startMs: 3000, endMs: null },
  ];
  expect(lineSungAt(lines, ms)).toBe(index);
});
