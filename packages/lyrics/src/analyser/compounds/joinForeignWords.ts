import { sumBy } from 'es-toolkit/math/sumBy';
import { toHiragana } from '../../japanese';
import { difficultyOf, type Lexicon, type LexiconEntry } from '../../lexicon';
import { matchOf } from '../matchOf';
import { is, spanning, uninflected, UNKNOWN, type Piece } from '../morpheme';
import { joining, runFrom } from '../step';

const KATAKANA_ONLY = /^[ァ-ヴー]+$/;

const LONGEST_NAME = 9;

const lengthOf = ({ start, end }: Piece) => end - start;

const isKatakana = (piece: Piece | undefined, text: string) =>
  !!piece && KATAKANA_ONLY.test(text.slice(piece.start, piece.end));

const isLoanword = (entry?: LexiconEntry) => KATAKANA_ONLY.test(entry?.lemma ?? '');

/** Short words turn up in any name by chance, unless they are everyday Japanese ones. */
const isScrap = (entry?: LexiconEntry) =>
  !entry ||
  (entry.reading.length < 4 && (isLoanword(entry) || difficultyOf(entry) > entry.reading.length));

function areScraps(pieces: Piece[], lexicon: Lexicon): boolean {
  const words = pieces.filter(piece => !is(piece, /^助|,(非自立|接尾)/));
  const entries = words.map(({ morpheme }) => matchOf(lexicon, morpheme)?.entry);
  const isChant = new Set(pieces.map(({ morpheme }) => morpheme.spelling)).size === 1;
  const isInflected =
    words.length === 1 && entries[0] && is(pieces[0], /^(動詞|形容詞),自立|形容動詞/);
  if (isChant || isInflected || sumBy(pieces, lengthOf) > LONGEST_NAME) return false;
  // The シップ of パートナーシップ is no 湿布.
  const isHalfLoan =
    words.length === pieces.length &&
    entries.some(isLoanword) &&
    entries.some(entry => entry && !isLoanword(entry));
  // The ル of インストルメンタル is no verb ending.
  const hasStrayEnding = pieces.some(
    (piece, index) =>
      piece.morpheme.conjugation.startsWith('文語') && !pieces[index - 1]?.morpheme.form,
  );
  return (
    hasStrayEnding ||
    isHalfLoan ||
    (pieces.some(piece => lengthOf(piece) < 3) && (!words.length || entries.some(isScrap)))
  );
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
