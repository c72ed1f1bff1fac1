import { alignFurigana } from './alignFurigana';

/** Every offset at which a spelling can be cut, with the matching offset into its reading. */
export function cutsOf(spelling: string, reading: string): Map<number, number> {
  const cuts = new Map<number, number>();
  let [written, sounded] = [0, 0];
  for (const { ruby, rt } of alignFurigana(spelling, reading)) {
    for (const part of rt ? [ruby] : ruby) {
      written += part.length;
      sounded += (rt ?? part).length;
      cuts.set(written, sounded);
    }
  }
  return cuts;
}
