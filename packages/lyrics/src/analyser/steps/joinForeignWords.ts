import { toHiragana } from '../../japanese';
import { matchOf } from '../matchOf';
import { is, spanning, uninflected, UNKNOWN, type Piece } from '../morpheme';
import { joining, runFrom } from './step';

const KATAKANA_ONLY = /^[ァ-ヴー]+$/;

/** Keeps an unknown name whole where scraps of other words would spell it: タイ + ガ + トロン. */
export const joinForeignWords = joining((pieces, index, { text, lexicon }) => {
  const isKatakana = (piece?: Piece) =>
    !!piece && KATAKANA_ONLY.test(text.slice(piece.start, piece.end));
  const run = runFrom(pieces, index, isKatakana);
  if (run.length < 2 || isKatakana(pieces[index - 1])) return undefined;

  const words = run.filter(({ morpheme }) => !/^[ーッっ]+$/.test(morpheme.spelling));
  const isScrap = (piece: Piece) => piece.end - piece.start < 3 && !is(piece, /数量/);
  const isUnknown = (piece: Piece) => !is(piece, /^助|動詞/) && !matchOf(lexicon, piece.morpheme);
  const isLoanword = (piece: Piece) =>
    KATAKANA_ONLY.test(matchOf(lexicon, piece.morpheme)?.entry.lemma ?? '');
  const isSentence = words.some(
    piece => is(piece, /^(動詞|形容詞|名詞,代名詞)/) && piece.end - piece.start > 1,
  );
  const isChant = new Set(words.map(({ morpheme }) => morpheme.spelling)).size === 1;
  const hasStrayLetter =
    words.some(({ start, end }) => end - start === 1) && words.some(isLoanword);
  if (isChant || isSentence || !(hasStrayLetter || (words.some(isScrap) && words.some(isUnknown))))
    return undefined;

  const spelling = text.slice(run[0]?.start, run.at(-1)?.end);
  return spanning(run, uninflected(spelling, toHiragana(spelling), UNKNOWN));
});
