import { hasKanji } from '../../japanese';
import { countedEntry, isCounter } from '../../lexicon';
import { GAP, is, spanning, spellingOf, uninflected, type Piece } from '../morpheme';
import { COUNTS_BY_CONTEXT } from '../rules/counts';
import { joining, runFrom, surroundings } from './step';

const COUNT = '名詞,副詞可能,数量';

const isNumeral = ({ morpheme }: Piece) =>
  /^(?:\d[\d,.]*|[何数幾]?[〇零一二三四五六七八九十百千万億兆]+)$/.test(morpheme.spelling);

function numeralAt(pieces: Piece[], index: number): Piece[] {
  const first = pieces[index];
  const isVague = first && /^[何数幾]$/.test(first.morpheme.spelling) && !is(first, /接尾/);
  return isVague
    ? [first, ...runFrom(pieces, index + 1, isNumeral)]
    : runFrom(pieces, index, isNumeral);
}

/** Makes one word of a number and its counter, and a gap of digits that count nothing. */
export const joinNumbers = joining((pieces, index, { text, lexicon }) => {
  const counted = (
    parts: Piece[],
    numeral: string,
    unit?: { spelling: string; reading: string },
  ) => {
    const entry = countedEntry(lexicon, numeral, unit);
    return spanning(parts, uninflected(spellingOf(parts), entry.reading, COUNT, entry));
  };

  const digits = numeralAt(pieces, index);
  const next = pieces[index + digits.length];
  if (!digits.length) {
    // 十分 is "enough" unless the words around it make it ten minutes.
    const spelling = next?.morpheme.spelling ?? '';
    const isCount =
      next && COUNTS_BY_CONTEXT.get(spelling)?.test(surroundings(text, next.start, next.end));
    return isCount
      ? counted([next], spelling.slice(0, -1), { spelling: spelling.slice(-1), reading: '' })
      : undefined;
  }

  const numeral = spellingOf(digits);
  if (next && (is(next, /助数詞/) || isCounter(next.morpheme.spelling))) {
    const clue = COUNTS_BY_CONTEXT.get(numeral + next.morpheme.spelling);
    if (clue && !clue.test(surroundings(text, next.start - numeral.length, next.end)))
      return undefined;
    const count = counted([...digits, next], numeral, next.morpheme);
    // The ビート of 8ビート keeps its sound, and means more as a word of its own.
    if (count.morpheme.entry?.meaningKo || hasKanji(next.morpheme.spelling)) return count;
  }
  if (/^[\d,.]+$/.test(numeral)) return spanning(digits, uninflected(numeral, numeral, GAP));
  return digits.length > 1 ? counted(digits, numeral) : undefined;
});
