import { uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { beatsOf, probesAround, SIDES, skeletonGram } from './grams';
import type { Keys } from './keys';
import type { Lookup } from './lookups';
import { parseQuery, skeletonOfQuery } from './query';

/** The share of a name's letters that may be wrong. */
const MAX_ERROR_RATE = 0.34;
const MIN_BEATS = 3;
/** These probes are loose, so most of what they find is no match. */
const SHORTLIST_SIZE = 200;

/** The query is a whole title or artist with a slip, another reading or Korean vowels in it. */
export function createNearMissLookup(text: string): Lookup | undefined {
  const { written, sound } = parseQuery(text);
  // A number that is one off is another song, and % and _ must not pass for any letter.
  if (/^\d+$|\d{4}|[%_]/.test(written)) return undefined;
  const queryKeys = uniq([sound, written]).filter(key => beatsOf(key).length >= MIN_BEATS);
  const skeleton = /[가-힣ァ-ヺ]/.test(text) ? skeletonOfQuery(text) : '';

  function getErrorRate({ parts, skeletons }: Keys): number {
    const shares = queryKeys.flatMap(key =>
      parts.map(part => distance(key, part) / Math.max(key.length, part.length)),
    );
    const share = Math.min(1, ...shares);
    // The more consonants agree, the less the vowels matter.
    const counted = skeletons.includes(skeleton) ? share / skeleton.length : share;
    return counted <= MAX_ERROR_RATE ? counted : Infinity;
  }
  return {
    probes: SIDES.flatMap(side => [
      ...(skeleton ? [[skeletonGram(side, skeleton)]] : []),
      ...queryKeys.flatMap(key => probesAround(side, key)),
    ]),
    mostSongs: SHORTLIST_SIZE,
    rank: ({ title, artist }) => Math.min(getErrorRate(title), getErrorRate(artist)),
  };
}
