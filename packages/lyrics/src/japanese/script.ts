import type { Script } from '@hansojeol/study';

/** For use inside the character class of a `u` pattern. */
export const KANJI = '\\p{sc=Han}〆';
export const HIRAGANA = 'ぁ-ゖゝゞ';
export const KATAKANA = 'ァ-ヺヽヾｦ-ｯｱ-ﾟ';

const anyOf = (characters: string) => {
  const pattern = new RegExp(`[${characters}]`, 'u');
  return (text: string) => pattern.test(text);
};

export const hasKanji = anyOf(KANJI);
export const hasHiragana = anyOf(HIRAGANA);
export const hasKatakana = anyOf(KATAKANA);

export const kanjiIn = (text: string) => [...text].filter(hasKanji);

export function scriptOf(text: string): Script {
  const [hiragana, katakana] = [hasHiragana(text), hasKatakana(text)];
  if (/\p{Nd}/u.test(text) || (hiragana && katakana)) return 'mixed';
  if (hasKanji(text)) return hiragana || katakana ? 'mixed' : 'kanji';
  return hiragana ? 'hiragana' : 'katakana';
}
