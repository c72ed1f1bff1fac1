import type { Lexicon } from '../../lexicon';
import { memoizePerMorpheme } from '../memoizePerMorpheme';
import { GAP, is, type Piece } from '../morpheme';
import {
  AFTER_ELIDED_IRU,
  AFTER_NA_ADJECTIVE,
  AFTER_TE,
  CONNECTIVE,
  ENDINGS,
  FINAL_FORMS,
  NEGATIVE,
  PASSIVE,
  POTENTIAL,
  PROGRESSIVE,
  SPECIAL_ENDINGS,
} from '../rules/endings';
import { EXTRA, EXTRA_ENDINGS } from '../rules/extraEndings';

/** What one tap selects: a head with its endings. */
export interface Word {
  head: Piece;
  endings: Piece[];
  /** Where it ends, with any stretched sound that trails it. */
  end: number;
  forms: string[];
}

const TRAILING_SOUND = /^[ー〜っッぁぃぅぇぉァィゥェォ]+$/;
const COPULA = /特殊・(ダ|デス)/;

const findEndingName = memoizePerMorpheme((_, { spelling, base, tag, conjugation }) => {
  const kind = `${spelling} ${conjugation}`;
  return (
    SPECIAL_ENDINGS.find(([pattern]) => pattern.test(kind))?.[1] ??
    ENDINGS.find(([pattern, names]) => names.has(base) && pattern.test(tag))?.[1].get(base)
  );
});

function getEndingName(last: Piece, next: Piece, lexicon: Lexicon): string | undefined {
  const { spelling, base, conjugation } = next.morpheme;
  if (!last.morpheme.form) {
    const takesIn =
      is(last, /^名詞,(形容動詞語幹|接尾,助動詞語幹)/) && is(next, /^助動詞|副詞化|接尾/);
    return takesIn ? AFTER_NA_ADJECTIVE.get(spelling) : undefined;
  }
  if (conjugation === EXTRA) return EXTRA_ENDINGS.find(([ending]) => ending === spelling)?.[1];
  if (base === 'う' && COPULA.test(last.morpheme.conjugation)) return '추측';
  // ませんでした and ずに add no step of their own.
  const pair = last.morpheme.spelling + spelling;
  if (pair === 'んでし' || pair === 'ずに') return '';
  if (last.morpheme.spelling === 'ない' && spelling === 'で' && is(last, /^助動詞/))
    return CONNECTIVE;
  if (base === 'ない' && last.morpheme.form === '連用テ接続') return NEGATIVE;
  return findEndingName(lexicon, next.morpheme);
}

/** られる is passive or potential. It is nearly always potential when denied, and always without its ら. */
function passiveName(last: Piece, next: Piece, after?: Piece): string {
  if (!/^(一段|カ変)/.test(last.morpheme.conjugation) || is(last, /接尾/)) return PASSIVE;
  const isDenied =
    /^(ない|ぬ|ん|ます)$/.test(after?.morpheme.base ?? '') &&
    after?.morpheme.spelling !== 'ます' &&
    after?.morpheme.spelling !== 'まし';
  return isDenied || next.morpheme.base === 'れる' || is(last, /非自立/)
    ? POTENTIAL
    : `${PASSIVE}·${POTENTIAL}`;
}

/** Adds the piece to the word if it is one of its endings. */
function attachEnding(
  word: Word,
  next: Piece,
  after: Piece | undefined,
  lexicon: Lexicon,
): boolean {
  const last = word.endings.at(-1) ?? word.head;
  const { base } = next.morpheme;
  const isAfterTe = word.forms.at(-1) === CONNECTIVE;
  const helper = isAfterTe && AFTER_TE.get(base);
  const elided = isAfterTe && is(next, /^助動詞/) && AFTER_ELIDED_IRU.get(next.morpheme.spelling);
  const name = helper || elided || getEndingName(last, next, lexicon);
  if (name === undefined) return false;
  if (helper || elided) word.forms.pop();
  if (elided) word.forms.push(PROGRESSIVE);
  if (name) word.forms.push(name === PASSIVE ? passiveName(last, next, after) : name);
  word.endings.push(next);
  return true;
}

const findFinalFormName = memoizePerMorpheme((_, { tag, form }) => {
  const kind = `${tag} ${form}`;
  return FINAL_FORMS.find(([pattern]) => pattern.test(kind))?.[1];
});

/** Gathers morphemes into words, names the steps of each inflection and leaves the gaps out. */
export function groupWords(pieces: Piece[], lexicon: Lexicon): Word[] {
  const words: Word[] = [];
  pieces.forEach((piece, index) => {
    const word = words.at(-1);
    const continues =
      word?.end === piece.start &&
      (TRAILING_SOUND.test(piece.morpheme.spelling) ||
        attachEnding(word, piece, pieces[index + 1], lexicon));
    if (continues) word.end = piece.end;
    else if (piece.morpheme.tag !== GAP)
      words.push({ head: piece, endings: [], end: piece.end, forms: [] });
  });
  for (const { head, endings, forms } of words) {
    const { morpheme } = endings.at(-1) ?? head;
    const name = morpheme.form && findFinalFormName(lexicon, morpheme);
    if (name) forms.push(name);
  }
  return words;
}
