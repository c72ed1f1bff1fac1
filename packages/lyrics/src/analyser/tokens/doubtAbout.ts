import type { Token } from '@hansojeol/study';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { getKanjiReadings } from '../../furigana';
import { hasKanji, unvoiced } from '../../japanese';
import {
  difficultyOf,
  isAffix,
  isGrammar,
  spellingsOf,
  type LexiconEntry,
  type Match,
} from '../../lexicon';
import { matchOf } from '../matchOf';
import { memoizePerMorpheme } from '../memoizePerMorpheme';
import { is, type Context, type Morpheme, type Piece } from '../morpheme';
import { EVEN_READINGS, USUAL_READINGS } from '../rules/usualReadings';
import type { Doubt } from '../types';
import { getOkurigana, getStem, hasOtherReading, substitutesFor } from '../readings/substitutes';

const MOST_ALTERNATIVES = 4;

const asAlternative = ({ lemma, reading, meaningKo, jlpt }: LexiconEntry) => ({
  lemma,
  lemmaReading: reading,
  meaningKo,
  jlpt,
});

/** A rival two levels harder than the chosen word is too unlikely to ask about. */
const isLikely = (rival: LexiconEntry, chosen: LexiconEntry) =>
  !isAffix(rival.pos) && !isGrammar(rival.pos) && difficultyOf(rival) <= difficultyOf(chosen) + 1;

function otherGuesses({ morpheme }: Piece): Partial<Token>[] {
  const { on, kun } = getKanjiReadings(morpheme.spelling);
  return uniq([...on, ...kun.map(reading => reading.replace(/\..*/, ''))])
    .filter(reading => reading !== morpheme.reading)
    .map(reading => ({ reading }));
}

const isIn = (table: Map<string, string[]>, morpheme: Morpheme) =>
  table.get(getStem(morpheme))?.some(stem => stem + getOkurigana(morpheme) === morpheme.reading);

const listRivalReadings = memoizePerMorpheme(
  (lexicon, morpheme, head: Piece, chosen: LexiconEntry) => {
    if (!hasOtherReading(head)) return [];
    const isEven = isIn(EVEN_READINGS, morpheme);
    if (!isEven && (morpheme.spelling.length === 1 || isIn(USUAL_READINGS, morpheme))) return [];
    const rivals = substitutesFor(head).flatMap(other => {
      const entry =
        unvoiced(other.reading) !== unvoiced(morpheme.reading) && matchOf(lexicon, other)?.entry;
      const isRival =
        entry &&
        (isEven
          ? isIn(EVEN_READINGS, other)
          : entry.lemma === other.base && isLikely(entry, chosen));
      return isRival ? { ...asAlternative(entry), reading: other.reading } : [];
    });
    return uniqBy(rivals, ({ reading }) => reading);
  },
);

function otherReadings(head: Piece, chosen: LexiconEntry, tail: string, { lexicon }: Context) {
  if (head.readBy || head.rivals.length < 2 || is(head, /接尾|接頭|非自立/)) return [];
  return listRivalReadings(lexicon, head.morpheme, head, chosen).map(other => ({
    ...other,
    reading: other.reading + tail,
  }));
}

const isSeenInKana = (entry: LexiconEntry) => spellingsOf(entry).includes(entry.reading);

function otherWords(head: Piece, { entry, others }: Match) {
  // A word that is normally written in kana (する, こと) needs no second look.
  if (!others.length || !hasKanji(entry.lemma) || is(head, /非自立|接尾|代名詞/)) return [];
  return others
    .filter(other => other.pos === entry.pos)
    .filter(other =>
      isSeenInKana(entry) && !isSeenInKana(other)
        ? difficultyOf(other) <= difficultyOf(entry)
        : isLikely(other, entry),
    )
    .map(asAlternative);
}

const doubt = (kind: Doubt['kind'], alternatives: Partial<Token>[]): Doubt => ({
  kind,
  alternatives: alternatives.slice(0, MOST_ALTERNATIVES),
});

/** Flags a word only where an editor might well decide otherwise. `tail` is how its endings sound. */
export function doubtAbout(
  head: Piece,
  match: Match | undefined,
  tail: string,
  context: Context,
): Doubt | undefined {
  const { spelling, reading } = head.morpheme;

  if (head.readBy === 'guess') return doubt('guessed', otherGuesses(head));
  if (head.sung) {
    const isWord =
      head.sung === reading || context.lexicon.read(head.sung).length > 0 || head.morpheme.form;
    return isWord ? undefined : doubt('inline', [{ reading: reading + tail }]);
  }
  if (!match) return undefined;
  const isWritten = hasKanji(spelling);
  const alternatives = isWritten
    ? otherReadings(head, match.entry, tail, context)
    : otherWords(head, match);
  return alternatives.length
    ? doubt(isWritten ? 'heteronym' : 'homophone', alternatives)
    : undefined;
}
