import { hasKanji, hasKatakana } from '../../japanese';
import { difficultyOf, type Lexicon } from '../../lexicon';
import { combinePatterns } from '../combinePatterns';
import { matchOf } from '../matchOf';
import { describe, GAP, type Candidate, type Morpheme } from '../morpheme';
import { COSTS_IN_SONGS } from '../rules/costs';
import type { Ipadic } from './ipadic';
import { createRuleSource } from './ruleSource';
import type { Source } from './vocabulary';

const isName = ({ tag }: Morpheme) => tag.startsWith('名詞,固有名詞');

const isReadableWord = ({ morpheme }: Candidate) =>
  !morpheme.tag.startsWith(GAP) && !hasKanji(morpheme.reading);

function getUnlistedCost({ spelling, tag }: Morpheme): number {
  if (tag.includes('固有名詞')) return /^\p{sc=Han}{2,3}$/u.test(spelling) ? 2000 : 7000;
  // 紅蓮の炎 is better read word by word.
  if (/\p{sc=Han}の\p{sc=Han}/u.test(spelling)) return 7000;
  // Newspapers write 播種 as は種 and 目途 as 目と; in lyrics those kana are particles or endings.
  if (
    tag.startsWith('名詞') &&
    /^[はがをにのともでへ]\p{sc=Han}|^\p{sc=Han}[はがをにのともでへろよ]$/u.test(spelling)
  )
    return 7000;
  // 輝ける, 夢にも and 今上 have meanings when they are read word by word.
  if (tag === '連体詞' || (tag.startsWith('副詞') && /[にで][もは]$/.test(spelling))) return 7000;
  if (spelling.startsWith('今')) return 7000;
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
  if (!entry) return getUnlistedCost(morpheme);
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
const HAS_COST_IN_SONGS = combinePatterns(COSTS_IN_SONGS.map(([pattern]) => pattern));

function adjustCost(candidate: Candidate, adjustment: number): Candidate {
  const { morpheme, left, right, surcharge } = candidate;
  const cost = candidate.cost + adjustment;
  const description = describe(morpheme);
  const row =
    !surcharge &&
    HAS_COST_IN_SONGS.test(description) &&
    COSTS_IN_SONGS.find(row => row[0].test(description));
  if (!row) return { morpheme, left, right, cost, surcharge };
  const [, rowCost, exception] = row;
  return exception
    ? { morpheme, left, right, cost, surcharge: { cost: rowCost, exception } }
    : { morpheme, left, right, cost: cost + rowCost, surcharge };
}

/** Where IPADIC has a word of that spelling, its own order of readings stands. */
function getDuplicateCost({ spelling, form }: Morpheme, knownWords: Candidate[]): number {
  const isKnown = hasKanji(spelling) && knownWords.some(({ morpheme }) => !morpheme.form === !form);
  return isKnown ? 4000 : 0;
}

/** IPADIC, repriced for lyrics, with the words and endings that it lacks. */
export function createLyricSource(
  ipadic: Ipadic,
  lexicon: Lexicon,
  listed: Source,
  lastResort: Source,
): Source {
  const rules = createRuleSource(ipadic);
  const addedSources = [listed, lastResort, rules];

  return {
    hasPrefix: prefix =>
      listed.hasPrefix(prefix) ||
      ipadic.hasPrefix(prefix) ||
      rules.hasPrefix(prefix) ||
      lastResort.hasPrefix(prefix),
    spelled(spelling) {
      const known = ipadic.spelled(spelling).filter(isReadableWord);
      const knownWords = known.filter(({ morpheme }) => !isName(morpheme));
      const candidates: Candidate[] = [];
      for (const candidate of known)
        candidates.push(adjustCost(candidate, rarityCost(candidate.morpheme, lexicon)));
      for (const source of addedSources) {
        for (const candidate of source.spelled(spelling))
          candidates.push(adjustCost(candidate, getDuplicateCost(candidate.morpheme, knownWords)));
      }
      return candidates;
    },
  };
}
