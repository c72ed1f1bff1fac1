import { glyphsOf, textOf, widthOf, type Glyph } from './glyphs';

const ELLIPSIS = '…';

/** Tried on the two characters around a break: how many ems of imbalance it is worth to avoid it. */
const BREAK_COSTS: [pair: RegExp, ems: number][] = [
  [/^[\p{Ps}\p{Pi}]|[\p{Pe}\p{Pf}\p{Po}ー〜々ぁぃぅぇぉっゃゅょァィゥェォッャュョ]$/u, 12],
  [/\p{Ps}$/u, 0],
  [/ |^[、。！？・」』）]/u, 1],
  [/^\p{sc=Hiragana}\P{sc=Hiragana}/u, 2],
  [/[\p{sc=Latin}\p{sc=Hangul}\d'’]{2}|\p{scx=Katakana}{2}|\p{sc=Hiragana}$/u, 8],
];
const OTHER_BREAK_COST = 5;

function countFitting(glyphs: Glyph[], ems: number) {
  let used = 0;
  const overflow = glyphs.findIndex(({ width }) => (used += width) > ems);
  return overflow < 0 ? glyphs.length : overflow;
}

function cutToFit(glyphs: Glyph[], ems: number) {
  if (widthOf(glyphs) <= ems) return textOf(glyphs);
  const count = countFitting(glyphs, ems - widthOf(glyphsOf(ELLIPSIS)));
  return textOf(glyphs.slice(0, count)).replace(/[ ,、・\p{Ps}]+$/u, '') + ELLIPSIS;
}

/** Two lines as even as a natural break allows. Only the second may overflow. */
function breakInTwo(glyphs: Glyph[], ems: number): Glyph[][] {
  const total = widthOf(glyphs);
  let best = { at: 0, cost: Infinity };
  for (let at = countFitting(glyphs, ems); at > 0; at--) {
    const first = widthOf(glyphs.slice(0, at));
    const pair = textOf(glyphs.slice(at - 1, at + 1));
    const cost =
      Math.abs(first - total / 2) +
      (total - first > ems ? OTHER_BREAK_COST : 0) +
      (BREAK_COSTS.find(([pattern]) => pattern.test(pair))?.[1] ?? OTHER_BREAK_COST);
    if (cost < best.cost) best = { at, cost };
  }
  return [glyphs.slice(0, best.at), glyphs.slice(best.at)].map(line => glyphsOf(textOf(line)));
}

export const fitLine = (text: string, size: number, width: number) =>
  cutToFit(glyphsOf(text), width / size);

const ONE_LINE = { largest: 60, smallest: 44 };
const TWO_LINES = { largest: 42, smallest: 32 };

/** A title shrinks, then takes a second line, shrinks again, and only then loses its end. */
export function fitTitle(title: string, width: number): { size: number; lines: string[] } {
  const drawn = glyphsOf(title);
  const glyphs = drawn.length > 0 ? drawn : glyphsOf('♪');
  const sizeOnOne = Math.min(ONE_LINE.largest, Math.floor(width / widthOf(glyphs)));
  if (sizeOnOne >= ONE_LINE.smallest) return { size: sizeOnOne, lines: [textOf(glyphs)] };

  const lines = breakInTwo(glyphs, width / TWO_LINES.smallest);
  const sizeOnTwo = Math.floor(width / Math.max(...lines.map(widthOf)));
  const size = Math.max(TWO_LINES.smallest, Math.min(TWO_LINES.largest, sizeOnTwo));
  return { size, lines: lines.map(line => cutToFit(line, width / size)) };
}
