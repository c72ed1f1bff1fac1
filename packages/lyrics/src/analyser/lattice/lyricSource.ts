import { memoize } from 'es-toolkit';
import { hasKanji, hasKatakana } from '../../japanese';
import type { Lexicon } from '../../lexicon';
import { GAP, matchOf, type Candidate, type Morpheme } from '../morpheme';
import { EXTRA_ENDINGS } from '../rules/extraEndings';
import type { Ipadic } from './ipadic';
import type { Source } from './vocabulary';
import { prefixesOf } from './wordSource';

/** IPADIC learnt its costs from newspapers. These tags and forms are rarer in songs. */
const RARE_IN_SONGS: [RegExp, cost: number][] = [
  [/^(フィラー|その他)/, 3000],
  [/体言接続特殊２|連用ゴザイ接続/, 4000],
  [/^形容詞.* 文語基本形/, 1500],
  [/^助動詞 命令ｅ/, 4000],
  [/^名詞,接尾,(人名|地域)/, 1000],
  [/^動詞,自立 命令(ｅ|ｒｏ|ｉ)/, -1000],
];

const isName = ({ tag }: Morpheme) => tag.startsWith('名詞,固有名詞');

function unlistedCost(morpheme: Morpheme): number {
  if (isName(morpheme))
    return morpheme.spelling.length > 1 && hasKanji(morpheme.spelling) ? 2000 : 6000;
  if (hasKatakana(morpheme.spelling)) return 1000;
  if (morpheme.tag.startsWith('助詞')) return 8000;
  return hasKanji(morpheme.spelling) || /^(動詞,[非接]|助動詞)/.test(morpheme.tag) ? 0 : 3000;
}

function extraEndings(ipadic: Ipadic): Candidate[] {
  const auxiliary = (spelling: string) => {
    const found = ipadic
      .spelled(spelling)
      .find(({ morpheme }) => morpheme.tag === '助動詞' && morpheme.base === spelling);
    if (!found) throw new Error(`IPADIC has no auxiliary ${spelling}`);
    return found;
  };
  return EXTRA_ENDINGS.map(([spelling, base, follows, precedes, cost]) => ({
    morpheme: {
      ...auxiliary(precedes).morpheme,
      spelling,
      reading: spelling,
      base,
      baseReading: base,
      conjugation: '追加',
    },
    left: auxiliary(follows).left,
    right: auxiliary(precedes).right,
    cost,
  }));
}

/** IPADIC, repriced for lyrics, with the words and endings that it lacks. */
export function lyricSource(ipadic: Ipadic, lexicon: Lexicon, others: Source[]): Source {
  const endings = extraEndings(ipadic);
  const endingPrefixes = prefixesOf(endings.map(({ morpheme }) => morpheme.spelling));
  const rarity = memoize(
    (kind: string) => RARE_IN_SONGS.find(([pattern]) => pattern.test(kind))?.[1] ?? 0,
  );

  return {
    hasPrefix: prefix =>
      endingPrefixes.has(prefix) ||
      others.some(source => source.hasPrefix(prefix)) ||
      ipadic.hasPrefix(prefix),
    spelled(spelling) {
      const known = ipadic
        .spelled(spelling)
        .filter(({ morpheme }) => !morpheme.tag.startsWith(GAP) && !hasKanji(morpheme.reading));
      const added = others.flatMap(source => source.spelled(spelling));
      for (const candidate of known) {
        if (!matchOf(lexicon, candidate.morpheme))
          candidate.cost += unlistedCost(candidate.morpheme);
      }
      for (const candidate of added) {
        // Where IPADIC has the spelling, its own order of readings stands.
        const isAlike = ({ morpheme }: Candidate) =>
          !isName(morpheme) && !morpheme.form === !candidate.morpheme.form;
        if (hasKanji(spelling) && known.some(isAlike)) candidate.cost += 4000;
      }
      const candidates = [...known, ...added];
      for (const candidate of candidates)
        candidate.cost += rarity(`${candidate.morpheme.tag} ${candidate.morpheme.form}`);
      return [...candidates, ...endings.filter(({ morpheme }) => morpheme.spelling === spelling)];
    },
  };
}
