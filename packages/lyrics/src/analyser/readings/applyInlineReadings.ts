import { cutsOf, splitByKanji } from '../../furigana';
import { hasHiragana, hasKanji } from '../../japanese';
import { is, NOUN, readingOf, spanning, spellingOf, uninflected, type Piece } from '../morpheme';
import { readAs } from './substitutes';
import type { InlineReading } from '../normalise';

/** The first of the pieces that a reading covers: one in 今運命(さだめ), three in 超電磁砲(レールガン). */
function firstCovered(
  pieces: Piece[],
  last: number,
  { end, reading }: InlineReading,
  text: string,
): number {
  const isKanjiOnly = (index: number) =>
    /^\p{sc=Han}+$/u.test(pieces[index]?.morpheme.spelling ?? '');
  const from = (index: number) => text.slice(pieces[index]?.start, end);

  for (let first = last; first >= 0 && from(first).length <= reading.length; first--) {
    const isRead = readingOf(pieces.slice(first, last + 1)) === reading;
    if (isRead || splitByKanji(from(first), reading)) return first;
  }
  let first = last;
  const isTooShort = () => reading.length > 3 * from(first).length + 1;
  while (
    isKanjiOnly(first - 1) &&
    (isTooShort() || is(pieces[first], /接尾/) || (first < last && is(pieces[first - 1], /接頭/)))
  )
    first--;
  return first;
}

function withReading(piece: Piece, { end, reading }: InlineReading): Piece {
  const { spelling } = piece.morpheme;
  const before = piece.sung ?? piece.morpheme.reading;
  const covered = spelling.slice(0, end - piece.start);
  const cuts = cutsOf(spelling, before);

  // In 思い出(で) the reading is of the last kanji only; in 思い出(おもいで) it is of the whole.
  const lead = /^.*[ぁ-ゖ](?=\p{sc=Han}+$)/u.exec(covered)?.[0] ?? '';
  const head =
    lead && !reading.slice(0, -1).includes(lead.slice(-1))
      ? before.slice(0, cuts.get(lead.length) ?? 0)
      : '';
  const upTo = cuts.get(covered.length);
  const tail = upTo
    ? before.slice(upTo)
    : [...spelling.slice(covered.length)].filter(hasHiragana).join('');
  const isConfirmed = [...cuts.values()].some(from => before.slice(from, upTo) === reading);
  const sung = isConfirmed ? before : head + reading + tail;

  // 辛(から)い names another word, while 運命(さだめ) only sings 運命 differently.
  const isRegular = isConfirmed || !hasKanji(covered.slice(-1)) || splitByKanji(covered, reading);
  const named = isRegular || piece.readBy === 'guess' ? readAs(piece, sung) : undefined;
  if (named) return { ...piece, morpheme: named, readBy: 'author', sung: undefined };
  const morpheme = piece.readBy === 'guess' ? uninflected(spelling, sung, NOUN) : piece.morpheme;
  return { ...piece, morpheme, readBy: 'author', sung };
}

/** An author's reading wins over every other. */
export function applyInlineReadings(
  pieces: Piece[],
  readings: InlineReading[],
  text: string,
): Piece[] {
  return readings.reduce((current, inline) => {
    const last = current.findIndex(piece => piece.end >= inline.end);
    const first = firstCovered(current, last, inline, text);
    const parts = current.slice(first, last + 1);
    if (parts.length > 1 && readingOf(parts) === inline.reading) return current;
    const word =
      (parts.length === 1 && parts[0]) ||
      spanning(parts, uninflected(spellingOf(parts), readingOf(parts), NOUN));
    return current.toSpliced(first, parts.length, withReading(word, inline));
  }, pieces);
}
