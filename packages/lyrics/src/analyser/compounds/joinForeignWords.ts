import { toHiragana } from '../../japanese';
import type { Lexicon } from '../../lexicon';
import { matchOf } from '../matchOf';
import { is, spanning, uninflected, UNKNOWN, type Piece } from '../morpheme';
import { joining, runFrom } from '../step';

const KATAKANA_ONLY = /^[ァ-ヴー]+$/;

const lengthOf = ({ start, end }: Piece) => end - start;

const isKatakana = (piece: Piece | undefined, text: string) =>
  !!piece && KATAKANA_ONLY.test(text.slice(piece.start, piece.end));

function areScraps(words: Piece[], lexicon: Lexicon): boolean {
  const isSentence = words.some(
    word => is(word, /^(動詞|形容詞|名詞,代名詞)/) && lengthOf(word) > 1,
  );
  const isChant = new Set(words.map(({ morpheme }) => morpheme.spelling)).size === 1;
  if (isSentence || isChant) return false;
  const shortest = Math.min(...words.map(lengthOf));
  return words.some(word => {
    const entry = matchOf(lexicon, word.morpheme)?.entry;
    return entry
      ? shortest === 1 && KATAKANA_ONLY.test(entry.lemma)
      : shortest < 3 && !is(word, /^助|動詞/);
  });
}

/** Keeps an unknown name whole where scraps of other words would spell it: ゴム + ラ + ピン. */
export const joinForeignWords = joining(/[ァ-ヴー]{2}/, (pieces, index, { text, lexicon }) => {
  if (!isKatakana(pieces[index + 1], text) || isKatakana(pieces[index - 1], text)) return undefined;
  const run = runFrom(pieces, index, piece => isKatakana(piece, text));
  const words = run.filter(({ morpheme }) => !/^[ーッっ]+$/.test(morpheme.spelling));
  if (words.length < 2 || !areScraps(words, lexicon)) return undefined;
  const spelling = text.slice(run[0]?.start, run.at(-1)?.end);
  return spanning(run, uninflected(spelling, toHiragana(spelling), UNKNOWN));
});
