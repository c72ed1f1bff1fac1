import type { Lexicon } from '../lexicon';
import type { Morpheme } from './morpheme';

let slotCount = 0;

/**
 * Caches a result for each morpheme under the lexicon it was last used with. Results are stored on
 * the morpheme, because WeakMaps of this size are slow to fill and to collect.
 */
export function memoizePerMorpheme<Result, Rest extends unknown[]>(
  compute: (lexicon: Lexicon, morpheme: Morpheme, ...rest: Rest) => Result,
): typeof compute {
  const slot = slotCount++;
  return (lexicon, morpheme, ...rest) => {
    // A copy made by spreading inherits its original's cache, which `owner` detects.
    if (morpheme.cache?.owner !== morpheme || morpheme.cache.lexiconId !== lexicon.id)
      morpheme.cache = { owner: morpheme, lexiconId: lexicon.id, results: new Array(slotCount) };
    const { results } = morpheme.cache;
    if (!(slot in results)) results[slot] = compute(lexicon, morpheme, ...rest);
    return results[slot] as Result;
  };
}
