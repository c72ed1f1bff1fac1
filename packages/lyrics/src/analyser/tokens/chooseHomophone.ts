import { uniqBy } from 'es-toolkit/array/uniqBy';
import { hasKanji } from '../../japanese';
import { isAffix, isGrammar, type Match } from '../../lexicon';
import { matchOf } from '../matchOf';
import { memoizePerMorpheme } from '../memoizePerMorpheme';
import { UNKNOWN, type Context, type Piece } from '../morpheme';
import { HOMOPHONE_CLUES } from '../rules/homophones';
import { surroundings } from '../step';

/** Every word that the kana could be, across conjugations: まっ(て) is 待つ or 舞う. */
const listHomophones = memoizePerMorpheme((lexicon, morpheme, { rivals }: Piece): Match[] => {
  const alike = rivals
    .map(rival => rival.morpheme)
    .filter(({ tag, form }) => form && form === morpheme.form && tag === morpheme.tag);
  const matches: Match[] = [];
  for (const each of [morpheme, ...alike]) {
    const match = matchOf(lexicon, each);
    if (!match) continue;
    for (const entry of [match.entry, ...match.others])
      matches.push({ entry, others: [], forms: match.forms });
  }
  return uniqBy(matches, ({ entry }) => entry.lemma).filter(
    ({ entry }) => !isAffix(entry.pos) && !isGrammar(entry.pos),
  );
});

/** The entry for a word's head. Among homophones the words around it decide, or `others` stay open. */
export function chooseHomophone(head: Piece, { text, lexicon }: Context): Match | undefined {
  const { morpheme, start, end } = head;
  const match = matchOf(lexicon, morpheme);
  if (
    !match ||
    hasKanji(morpheme.spelling) ||
    isGrammar(match.entry.pos) ||
    isAffix(match.entry.pos)
  )
    return match;
  // Kana left over from a failed parse sound like many words and are none of them.
  if (morpheme.tag === UNKNOWN) return hasKanji(match.entry.lemma) ? undefined : match;

  const homophones = listHomophones(lexicon, morpheme, head);
  const { entry, forms } = match;
  if (homophones.length < 2) return { entry, others: [], forms };
  const around = surroundings(text, start, end);
  const isHelper = morpheme.tag === '動詞,非自立' && /[てで]_/.test(around);
  const clued =
    !isHelper && homophones.find(other => HOMOPHONE_CLUES[other.entry.lemma]?.test(around));
  return clued || { entry, others: homophones.slice(1).map(other => other.entry), forms };
}
