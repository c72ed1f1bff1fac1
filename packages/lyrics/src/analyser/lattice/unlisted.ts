import { hasKanji, HIRAGANA, KANJI, KATAKANA, toHiragana } from '../../japanese';
import { candidateOf, GAP, NUMERAL, uninflected, UNKNOWN, type Candidate } from '../morpheme';
import { CLASS } from './ipadic';
import { FOREIGN_SOUND } from './respellings';

type Price = [kind: number, cost: number];

/** A sung phrase may stop as a sentence does, pause as at a comma, or run on into the next. */
export const PAUSE: Price[] = [
  [CLASS.edge, 0],
  [CLASS.comma, 3000],
  [CLASS.period, 3000],
];

/** The longer a run of katakana that could be Japanese, the likelier that it is several words. */
function katakanaCost(run: string): number {
  const looksForeign = FOREIGN_SOUND.test(run) || /ー./.test(run);
  const doubtfulLetters = Math.max(run.length - (looksForeign ? 7 : 2), 0);
  return 9500 + 300 * run.length + 3000 * doubtfulLetters + (run.includes('ヲ') ? 20_000 : 0);
}

const sticky = (pattern: string) => new RegExp(pattern, 'uy');
const JAPANESE = KANJI + HIRAGANA + KATAKANA;

/** What text can be when it is no listed word. The first row that matches counts. */
const KINDS: [RegExp, tag: string, prices: (text: string) => Price[]][] = [
  [sticky(`[${HIRAGANA}][ゃゅょ]?|[${KANJI}]`), UNKNOWN, () => [[CLASS.noun, 16_000]]],
  [sticky(`[${KATAKANA}][${KATAKANA}ー]*`), UNKNOWN, run => [[CLASS.noun, katakanaCost(run)]]],
  [sticky('\\d+(?:,\\d{3})*(?:\\.\\d+)?'), NUMERAL, () => [[CLASS.numeral, 0]]],
  [
    sticky(`[^\\P{L}ー${JAPANESE}]+`),
    GAP,
    () => [
      [CLASS.noun, 0],
      [CLASS.suruNoun, 0],
      [CLASS.interjection, 0],
    ],
  ],
  [sticky('[、,]'), GAP, () => [[CLASS.comma, 0]]],
  [
    sticky('[。.!?]+'),
    GAP,
    () => [
      [CLASS.period, 0],
      [CLASS.edge, 0],
    ],
  ],
  [
    sticky('[\\p{Ps}\\p{Pi}]'),
    GAP,
    () => [
      [CLASS.opening, 0],
      [CLASS.edge, 1000],
    ],
  ],
  [
    sticky('[\\p{Pe}\\p{Pf}"]'),
    GAP,
    () => [
      [CLASS.closing, 0],
      [CLASS.edge, 1000],
    ],
  ],
  [sticky('[ー〜]'), GAP, () => [[CLASS.edge, 5000]]],
  [sticky('\\s+'), GAP, () => PAUSE],
  [sticky('[^]'), GAP, () => [[CLASS.symbol, 0], ...PAUSE]],
];

/** Candidates for whatever stands at `start`, so that every line has a path through it. */
export function listUnlisted(line: string, start: number): Candidate[] {
  for (const [pattern, tag, prices] of KINDS) {
    pattern.lastIndex = start;
    if (!pattern.test(line)) continue;
    const text = line.slice(start, pattern.lastIndex);
    const morpheme = uninflected(text, hasKanji(text) ? '' : toHiragana(text), tag);
    return prices(text).map(([kind, cost]) => candidateOf(morpheme, kind, cost));
  }
  return [];
}
