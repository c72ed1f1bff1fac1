import type { Token } from '@hansojeol/study';
import { uniq, uniqBy } from 'es-toolkit';
import { readingsOfKanji } from '../../furigana';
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
import { is, type Context, type Piece } from '../morpheme';
import { EVEN_READINGS, USUAL_READINGS } from '../rules/usualReadings';
import type { Doubt } from '../types';
import { okuriganaOf, substitutesFor } from './chooseReadings';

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
  const { on, kun } = readingsOfKanji(morpheme.spelling);
  return uniq([...on, ...kun.map(reading => reading.replace(/\..*/, ''))])
    .filter(reading => reading !== morpheme.reading)
    .map(reading => ({ reading }));
}

function otherReadings(head: Piece, chosen: LexiconEntry, tail: string, { lexicon }: Context) {
  const { spelling, reading } = head.morpheme;
  if (head.readBy || head.rivals.length < 2 || is(head, /接尾|接頭|非自立/)) return [];
  const okurigana = okuriganaOf(head.morpheme);
  const stem = spelling.slice(0, spelling.length - okurigana.length);
  const lists = (table: Map<string, string[]>, sound: string) =>
    table.get(stem)?.some(each => each + okurigana === sound);
  const isEven = lists(EVEN_READINGS, reading);
  if (!isEven && (spelling.length === 1 || lists(USUAL_READINGS, reading))) return [];
  const others = substitutesFor(head).flatMap(other => {
    const entry = unvoiced(other.reading) !== unvoiced(reading) && matchOf(lexicon, other)?.entry;
    const isRival =
      entry &&
      (isEven
        ? lists(EVEN_READINGS, other.reading)
        : entry.lemma === other.base && isLikely(entry, chosen));
    return isRival ? { ...asAlternative(entry), reading: other.reading + tail } : [];
  });
  return uniqBy(others, other => other.reading);
}

function otherWords(head: Piece, { entry, others }: Match) {
  // A word that is normally written in kana (する, こと) needs no second look.
  if (!hasKanji(entry.lemma) || is(head, /非自立|接尾|代名詞/)) return [];
  const isSeenInKana = (each: LexiconEntry) => spellingsOf(each).includes(each.reading);
  const isRival = (other: LexiconEntry) =>
    isSeenInKana(entry) && !isSeenInKana(other)
      ? difficultyOf(other) <= difficultyOf(entry)
      : isLikely(other, entry);
  return others.filter(other => other.pos === entry.pos && isRival(other)).map(asAlternative);
}

/** Flags a word only where an editor might well decide otherwise. `tail` is how its endings sound. */
export function doubtAbout(
  head: Piece,
  match: Match | undefined,
  tail: string,
  context: Context,
): Doubt | undefined {
  const doubt = (kind: Doubt['kind'], alternatives: Partial<Token>[]) => ({
    kind,
    alternatives: alternatives.slice(0, MOST_ALTERNATIVES),
  });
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
