import { uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { beatsOf, probesAround, SIDES, skeletonGram } from './grams';
import type { Keys } from './keys';
import type { Lookup } from './lookups';
import { parseQuery, skeletonOfQuery } from './query';

/** The share of a name's letters that may be wrong. */
const MOST_WRONG = 0.34;
const FEWEST_BEATS = 3;
/** These probes are loose, so most of what they find is no match. */
const MOST_SONGS = 200;

/** The query is a whole title or artist with a slip, another reading or Korean vowels in it. */
export function asNearMiss(text: string): Lookup | undefined {
  const { written, sound } = parseQuery(text);
  // A number that is one off is another song, and % and _ must not pass for any letter.
  if (/^\d+$|\d{4}|[%_]/.test(written)) return undefined;
  const wanted = uniq([sound, written]).filter(key => beatsOf(key).length >= FEWEST_BEATS);
  const skeleton = /[가-힣ァ-ヺ]/.test(text) ? skeletonOfQuery(text) : '';

  function wrongShare({ parts, skeletons }: Keys): number {
    const shares = wanted.flatMap(key =>
      parts.map(part => distance(key, part) / Math.max(key.length, part.length)),
    );
    const share = Math.min(1, ...shares);
    // The more consonants agree, the less the vowels matter.
    const counted = skeletons.includes(skeleton) ? share / skeleton.length : share;
    return counted <= MOST_WRONG ? counted : Infinity;
  }
  return {
    probes: SIDES.flatMap(side => [
      ...(skeleton ? [[skeletonGram(side, skeleton)]] : []),
      ...wanted.flatMap(key => probesAround(side, key)),
    ]),
    mostSongs: MOST_SONGS,
    rank: ({ title, artist }) => Math.min(wrongShare(title), wrongShare(artist)),
  };
}
