import { minBy } from 'es-toolkit';
import { hasKanji } from '../../japanese';
import { difficultyOf } from '../../lexicon';
import { matchOf, perMorpheme } from '../matchOf';
import { GAP, is, POTENTIAL_VERB, type Context, type Morpheme, type Piece } from '../morpheme';
import { NOUN_READINGS } from '../rules/nounReadings';
import { READINGS_AFTER_NAMES, USUAL_READINGS } from '../rules/usualReadings';
import { VERB_READINGS } from '../rules/verbReadings';
import { surroundings, type Step } from './step';

const AFFIX = /接尾|接頭/;
const COMPOUNDING = /^(名詞,(一般|サ変|固有|形容動詞|未知|接尾|数)|接頭詞)/;

export const okuriganaOf = ({ spelling }: Morpheme) => /[ぁ-ゖ]*$/.exec(spelling)?.[0] ?? '';

/** Other morphemes with the piece's spelling that could stand in its place. */
export function substitutesFor({ morpheme, rivals }: Piece): Morpheme[] {
  const formOf = ({ form }: Morpheme) => form.slice(0, 2);
  const misfit = (other: Morpheme) =>
    Number(AFFIX.test(other.tag) !== AFFIX.test(morpheme.tag)) +
    2 * Number(other.tag.includes('固有'));
  return rivals
    .map(rival => rival.morpheme)
    .filter(other => formOf(other) === formOf(morpheme))
    .sort((a, b) => misfit(a) - misfit(b));
}

export const readAs = (piece: Piece, reading: string) =>
  piece.morpheme.reading === reading
    ? piece.morpheme
    : substitutesFor(piece).find(other => other.reading === reading);

function byContext(piece: Piece, stem: string, okurigana: string, text: string) {
  const rules = (piece.morpheme.form ? VERB_READINGS : NOUN_READINGS)[stem];
  if (!rules) return undefined;
  const around = surroundings(text, piece.start, piece.start + stem.length);
  for (const [reading, pattern] of Object.entries(rules)) {
    const morpheme = pattern.test(around) && readAs(piece, reading + okurigana);
    if (morpheme) return morpheme;
  }
  return undefined;
}

/** IPADIC's first reading is sometimes one that neither the lexicon nor JMdict thinks usual. */
const byCurrency = perMorpheme((lexicon, morpheme, piece: Piece, { dictionary }: Context) => {
  const rarity = (each: Morpheme) => {
    const match = matchOf(lexicon, each);
    const isCommon = dictionary
      .spelled(each.base)
      .some(word => word.isCommon && word.reading === each.baseReading);
    const inLexicon = match
      ? difficultyOf(match.entry) + (match.entry.lemma === each.base ? 0 : 4)
      : 10;
    return inLexicon + (isCommon ? 0 : 4) + (each === morpheme ? 0 : 2.5);
  };
  const substitutes = substitutesFor(piece).filter(
    ({ tag, reading, conjugation }) =>
      reading !== morpheme.reading && !AFFIX.test(tag) && conjugation !== POTENTIAL_VERB,
  );
  return substitutes.length ? minBy([morpheme, ...substitutes], rarity) : undefined;
});

function isInCompound(pieces: Piece[], index: number): boolean {
  const [previous, piece, next] = [pieces[index - 1], pieces[index], pieces[index + 1]];
  if (!piece || piece.morpheme.form) return false;
  if (is(piece, /接尾/))
    return (
      is(previous, /^(名詞|動詞|形容詞)/) ||
      /[\p{L}\d」』)]$/u.test(previous?.morpheme.tag === GAP ? previous.morpheme.spelling : '')
    );
  if (is(piece, /接頭/)) return is(next, /^名詞/) || /^\w/.test(next?.morpheme.spelling ?? '');
  return (
    piece.morpheme.spelling.length === 1 && (is(previous, COMPOUNDING) || is(next, COMPOUNDING))
  );
}

/** Settles heteronyms: by the words around them, or else by what is usual. */
export const chooseReadings: Step = (pieces, context) =>
  pieces.map((piece, index) => {
    const { spelling } = piece.morpheme;
    if (piece.rivals.length < 2 || !hasKanji(spelling)) return piece;
    const okurigana = okuriganaOf(piece.morpheme);
    const stem = spelling.slice(0, spelling.length - okurigana.length);

    const [title] =
      (is(pieces[index - 1], /固有名詞|未知/) && READINGS_AFTER_NAMES.get(spelling)) || [];
    const settled =
      (title && readAs(piece, title)) || byContext(piece, stem, okurigana, context.text);
    if (settled) return { ...piece, morpheme: settled, readBy: 'context' };
    if (isInCompound(pieces, index)) return piece;

    const usual = USUAL_READINGS.get(stem)
      ?.map(reading => readAs(piece, reading + okurigana))
      .find(Boolean);
    const morpheme = usual ?? byCurrency(context.lexicon, piece.morpheme, piece, context);
    return morpheme ? { ...piece, morpheme } : piece;
  });
