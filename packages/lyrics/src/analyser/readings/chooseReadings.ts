import { minBy } from 'es-toolkit/array/minBy';
import { getKanjiReadings } from '../../furigana';
import { hasKanji } from '../../japanese';
import { difficultyOf } from '../../lexicon';
import { matchOf } from '../matchOf';
import { memoizePerMorpheme } from '../memoizePerMorpheme';
import {
  GAP,
  is,
  POTENTIAL_VERB,
  replaceMorpheme,
  type Context,
  type Morpheme,
  type Piece,
} from '../morpheme';
import { NOUN_READINGS } from '../rules/nounReadings';
import { READINGS_AFTER_NAMES, USUAL_READINGS } from '../rules/usualReadings';
import { VERB_READINGS } from '../rules/verbReadings';
import { surroundings, type Step } from '../step';
import {
  hasOtherReading,
  isAffixed,
  getOkurigana,
  readAs,
  getStem,
  substitutesFor,
} from './substitutes';

const COMPOUNDING = /^(名詞,(一般|サ変|固有|形容動詞|未知|接尾|数)|接頭詞)/;

const indexRules = (table: typeof NOUN_READINGS) =>
  new Map(Object.entries(table).map(([stem, rules]) => [stem, Object.entries(rules)]));
const NOUN_RULES = indexRules(NOUN_READINGS);
const VERB_RULES = indexRules(VERB_READINGS);

function readByContext(piece: Piece, stem: string, okurigana: string, text: string) {
  const rules = (piece.morpheme.form ? VERB_RULES : NOUN_RULES).get(stem);
  if (!rules) return undefined;
  const around = surroundings(text, piece.start, piece.start + stem.length);
  for (const [reading, pattern] of rules) {
    const morpheme = pattern.test(around) && readAs(piece, reading + okurigana);
    if (morpheme) return morpheme;
  }
  return undefined;
}

function getRarity(morpheme: Morpheme, { lexicon, dictionary }: Context): number {
  const { base, baseReading } = morpheme;
  const entry = matchOf(lexicon, morpheme)?.entry;
  const word = dictionary.spelled(base).find(({ reading }) => reading === baseReading);
  const lexiconRarity = (entry ? difficultyOf(entry) : 7) + (entry?.lemma === base ? 0 : 4);
  return lexiconRarity + (word?.isCommon ? 0 : 4) + (word || entry ? 0 : 3);
}

/** IPADIC's first reading is sometimes one that neither the lexicon nor JMdict thinks usual. */
const findCommonerReading = memoizePerMorpheme((_, morpheme, piece: Piece, context: Context) => {
  const rarityLimit = getRarity(morpheme, context) - 2;
  if (rarityLimit <= 0) return undefined;
  const words = substitutesFor(piece).filter(
    other => !isAffixed(other) && other.conjugation !== POTENTIAL_VERB,
  );
  const best = minBy(words, other => getRarity(other, context));
  return best && getRarity(best, context) < rarityLimit ? best : undefined;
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
    const { spelling, reading } = piece.morpheme;
    if (spelling === reading || !piece.rivals.length || !hasKanji(spelling)) return piece;
    if (!hasOtherReading(piece) && !NOUN_RULES.has(spelling)) return piece;
    // Only the editor's own words come out of the lattice with an entry.
    if (piece.rivals[0]?.morpheme.entry) return piece;
    const okurigana = getOkurigana(piece.morpheme);
    const stem = getStem(piece.morpheme);

    const [title] =
      (is(pieces[index - 1], /固有名詞|未知/) && READINGS_AFTER_NAMES.get(spelling)) || [];
    const settled =
      (title && readAs(piece, title)) || readByContext(piece, stem, okurigana, context.text);
    if (settled) return replaceMorpheme(piece, settled, 'context');
    const isUnlistedNoun =
      is(piece, /^名詞,一般/) &&
      !matchOf(context.lexicon, piece.morpheme) &&
      !getKanjiReadings(spelling).on.includes(reading);
    if (isInCompound(pieces, index) && !isUnlistedNoun) return piece;

    const usual = USUAL_READINGS.get(stem)
      ?.map(reading => readAs(piece, reading + okurigana))
      .find(Boolean);
    const morpheme = usual ?? findCommonerReading(context.lexicon, piece.morpheme, piece, context);
    return morpheme && morpheme !== piece.morpheme ? replaceMorpheme(piece, morpheme) : piece;
  });
