import { toHiragana, withModernKanji } from '@hansojeol/lyrics/japanese';

/** Two titles, or two artists, are the same when only width, case, spacing or old kanji differ. */
export const nameKey = (name: string) =>
  withModernKanji(name.normalize('NFKC')).toLowerCase().replace(/\s/g, '');

/**
 * Also blind to what each chain and typist writes in their own way: accents, the kind of kana,
 * punctuation, and ー, for which TJ has a hyphen. A name of marks alone keeps them.
 */
export function looseKey(name: string): string {
  const key = toHiragana(nameKey(name)).replace(/[à-ž]/g, char => char.normalize('NFD').charAt(0));
  return key.replace(/[^\p{L}\p{N}%_+]|ー/gu, '') || key;
}
