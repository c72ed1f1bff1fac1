import type { Script } from '@hansojeol/study';

/** For use inside the character class of a `u` pattern. */
export const KANJI = '\\p{sc=Han}〆';
export const HIRAGANA = 'ぁ-ゖゝゞ';
export const KATAKANA = 'ァ-ヺヽヾｦ-ｯｱ-ﾟ';

/** 一 to 鿿 */
export const isCommonKanjiUnit = (unit: number) => unit >= 0x4e00 && unit <= 0x9fff;
/** ぁ to ゖ */
export const isHiraganaUnit = (unit: number) => unit >= 0x3041 && unit <= 0x3096;
/** ァ to ヴ */
export const isKatakanaUnit = (unit: number) => unit >= 0x30a1 && unit <= 0x30f4;

const HAS_KANJI = 1;
const HAS_HIRAGANA = 2;
const HAS_KATAKANA = 4;
const HAS_DIGIT = 8;

const SCRIPT_PATTERNS = [
  { flag: HAS_KANJI, pattern: new RegExp(`[${KANJI}]`, 'u') },
  { flag: HAS_HIRAGANA, pattern: new RegExp(`[${HIRAGANA}]`, 'u') },
  { flag: HAS_KATAKANA, pattern: new RegExp(`[${KATAKANA}]`, 'u') },
  { flag: HAS_DIGIT, pattern: /\p{Nd}/u },
];

const LONG_VOWEL_UNIT = 'ー'.charCodeAt(0);

const matchScriptFlags = (text: string) =>
  SCRIPT_PATTERNS.reduce(
    (flags, { flag, pattern }) => (pattern.test(text) ? flags | flag : flags),
    0,
  );

/** Nearly all words consist of the common ranges, which need no regular expression. */
function getScriptFlags(text: string): number {
  let flags = 0;
  for (let index = 0; index < text.length; index++) {
    const unit = text.charCodeAt(index);
    if (isHiraganaUnit(unit)) flags |= HAS_HIRAGANA;
    else if (isCommonKanjiUnit(unit)) flags |= HAS_KANJI;
    else if (isKatakanaUnit(unit)) flags |= HAS_KATAKANA;
    else if (unit !== LONG_VOWEL_UNIT) return matchScriptFlags(text);
  }
  return flags;
}

export const hasKanji = (text: string) => (getScriptFlags(text) & HAS_KANJI) !== 0;
export const hasHiragana = (text: string) => (getScriptFlags(text) & HAS_HIRAGANA) !== 0;
export const hasKatakana = (text: string) => (getScriptFlags(text) & HAS_KATAKANA) !== 0;
export const hasKanjiOrDigit = (text: string) =>
  (getScriptFlags(text) & (HAS_KANJI | HAS_DIGIT)) !== 0;

export const kanjiIn = (text: string) => [...text].filter(hasKanji);

export function getScript(text: string): Script {
  const flags = getScriptFlags(text);
  if (flags === HAS_KANJI) return 'kanji';
  if (flags === HAS_HIRAGANA) return 'hiragana';
  return flags === HAS_KATAKANA || !flags ? 'katakana' : 'mixed';
}
