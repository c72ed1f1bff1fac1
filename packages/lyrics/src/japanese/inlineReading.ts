import { HIRAGANA, KATAKANA } from './script';

/** Kana in brackets, as authors give a reading: 運命(さだめ). Backing vocals look the same. */
export const BRACKETED_KANA = new RegExp(`[(（《〈][${HIRAGANA}${KATAKANA}ーｰ・]+[)）》〉]`, 'gu');

export const withoutBracketedKana = (text: string) => text.replace(BRACKETED_KANA, '');

/** Searches first, because matchAll is slow even on the many lines that have none. */
export const bracketedKanaIn = (text: string) =>
  text.search(BRACKETED_KANA) < 0 ? [] : [...text.matchAll(BRACKETED_KANA)];
