import { hasKanji } from '../../japanese';
import { countedEntry, isCounter, type Lexicon } from '../../lexicon';
import { GAP, is, spanning, spellingOf, uninflected, type Piece } from '../morpheme';
import { COUNTS_BY_CONTEXT } from '../rules/counts';
import { joining, runFrom, surroundings } from '../step';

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

function counted(
  parts: Piece[],
  lexicon: Lexicon,
  numeral: string,
  counter?: { spelling: string; reading: string },
): Piece {
  const entry = countedEntry(lexicon, numeral, counter);
  return spanning(parts, uninflected(spellingOf(parts), entry.reading, COUNT, entry));
}

/** 十分 is "enough" unless the words around it make it ten minutes. Undefined for other spellings. */
const countsHere = (spelling: string, end: number, text: string) =>
  COUNTS_BY_CONTEXT.get(spelling)?.test(surroundings(text, end - spelling.length, end));

/** Makes one word of a number and its counter, and a gap of digits that count nothing. */
export const joinNumbers = joining(
  /[\d〇零一二三四五六七八九十百千万億兆何数幾]/,
  (pieces, index, { text, lexicon }) => {
    const digits = numeralAt(pieces, index);
    const numeral = spellingOf(digits);
    const next = pieces[index + digits.length];
    const spelling = next?.morpheme.spelling ?? '';
    const verdict = next && countsHere(numeral + spelling, next.end, text);

    if (!numeral) {
      return next && verdict
        ? counted([next], lexicon, spelling.slice(0, -1), {
            spelling: spelling.slice(-1),
            reading: '',
          })
        : undefined;
    }
    if (next && (verdict ?? (is(next, /助数詞/) || isCounter(spelling)))) {
      const count = counted([...digits, next], lexicon, numeral, next.morpheme);
      // The ビート of 8ビート keeps its sound, and means more as a word of its own.
      if (count.morpheme.entry?.meaningKo || hasKanji(spelling)) return count;
    }
    if (/^[\d,.]+$/.test(numeral)) return spanning(digits, uninflected(numeral, numeral, GAP));
    return digits.length > 1 ? counted(digits, lexicon, numeral) : undefined;
  },
);
