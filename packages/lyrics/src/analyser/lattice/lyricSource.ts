import { hasKanji, hasKatakana } from '../../japanese';
import { difficultyOf, type Lexicon } from '../../lexicon';
import { matchOf } from '../matchOf';
import { describe, GAP, uninflected, type Candidate, type Morpheme } from '../morpheme';
import { COSTS_IN_SONGS } from '../rules/costs';
import { EXTRA, EXTRA_ENDINGS } from '../rules/extraEndings';
import type { Ipadic } from './ipadic';
import type { Source } from './vocabulary';
import { prefixesOf } from './wordSource';

const isName = ({ tag }: Morpheme) => tag.startsWith('名詞,固有名詞');

function unlistedCost({ spelling, tag }: Morpheme): number {
  if (tag.includes('固有名詞')) return /^\p{sc=Han}{2,3}$/u.test(spelling) ? 2000 : 7000;
  // 紅蓮の炎 is better read word by word.
  if (/\p{sc=Han}の\p{sc=Han}/u.test(spelling)) return 7000;
  if (hasKatakana(spelling)) return 1000;
  if (tag.startsWith('助詞')) return 8000;
  if (/^(接頭詞|名詞,接尾,一般)/.test(tag)) return 2000;
  return hasKanji(spelling) || /^(動詞,[非接]|助動詞)/.test(tag) ? 0 : 3500;
}

/** Songs keep to the lexicon's words, and leave only the easier ones in kana. */
function rarityCost(morpheme: Morpheme, lexicon: Lexicon): number {
  const entry = isName(morpheme)
    ? lexicon
        .spelled(morpheme.spelling)
        .find(({ pos, reading }) => pos === 'name' && reading === morpheme.reading)
    : matchOf(lexicon, morpheme)?.entry;
  if (!entry) return unlistedCost(morpheme);
  const { base, tag } = morpheme;
  if (!hasKanji(entry.lemma) || hasKanji(base) || hasKatakana(base) || /非自立|接尾/.test(tag))
    return 0;
  return (
    500 * difficultyOf(entry) +
    (entry.variants.includes(base) ? -1000 : 1500) -
    500 * Math.max(morpheme.spelling.length - 2, 0)
  );
}

/** Most morphemes match no row, which one pattern tells quickly. */
const HAS_COST_IN_SONGS = new RegExp(COSTS_IN_SONGS.map(([{ source }]) => source).join('|'));

function repriced({ morpheme, left, right, cost }: Candidate, by: number): Candidate {
  const description = describe(morpheme);
  const row =
    HAS_COST_IN_SONGS.test(description) &&
    COSTS_IN_SONGS.find(([pattern]) => pattern.test(description));
  const [, inSongs = 0, exceptBefore] = row || [];
  const surcharge = exceptBefore && { cost: inSongs, exceptBefore };
  return { morpheme, left, right, cost: cost + by + (surcharge ? 0 : inSongs), surcharge };
}

/** Where IPADIC has a word of that spelling, its own order of readings stands. */
function latecomerCost({ spelling, form }: Morpheme, known: Candidate[]): number {
  const isKnown = known.some(({ morpheme }) => !isName(morpheme) && !morpheme.form === !form);
  return isKnown && hasKanji(spelling) ? 4000 : 0;
}

function extraEndings(ipadic: Ipadic): Candidate[] {
  const described = (start: string) => {
    const [spelling = ''] = start.split(' ');
    const found = ipadic
      .spelled(spelling)
      .find(({ morpheme }) => describe(morpheme).startsWith(start));
    if (!found) throw new Error(`IPADIC has no ${start}`);
    return found;
  };
  return EXTRA_ENDINGS.map(([spelling, , follows, precedes, cost]) => ({
    morpheme: { ...uninflected(spelling, spelling, '助動詞'), conjugation: EXTRA, form: '基本形' },
    left: described(follows).left,
    right: described(precedes).right,
    cost,
  }));
}

/** IPADIC, repriced for lyrics, with the words and endings that it lacks. */
export function lyricSource(
  ipadic: Ipadic,
  lexicon: Lexicon,
  listed: Source,
  lastResort: Source,
): Source {
  const endings = extraEndings(ipadic);
  const endingPrefixes = prefixesOf(endings.map(({ morpheme }) => morpheme.spelling));

  return {
    hasPrefix: prefix =>
      listed.hasPrefix(prefix) ||
      ipadic.hasPrefix(prefix) ||
      endingPrefixes.has(prefix) ||
      lastResort.hasPrefix(prefix),
    spelled(spelling) {
      const known = ipadic
        .spelled(spelling)
        .filter(({ morpheme }) => !morpheme.tag.startsWith(GAP) && !hasKanji(morpheme.reading));
      const added = [...listed.spelled(spelling), ...lastResort.spelled(spelling)];
      if (endingPrefixes.has(spelling))
        added.push(...endings.filter(({ morpheme }) => morpheme.spelling === spelling));
      return [
        ...known.map(candidate => repriced(candidate, rarityCost(candidate.morpheme, lexicon))),
        ...added.map(candidate => repriced(candidate, latecomerCost(candidate.morpheme, known))),
      ];
    },
  };
}
