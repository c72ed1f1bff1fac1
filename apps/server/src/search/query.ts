import { removeLastCharacter } from 'es-hangul';
import { uniqBy } from 'es-toolkit';
import { looseKey } from '../catalog/nameKey';
import { asTyped } from './keys';
import {
  inHangul,
  shortened,
  skeletonOf,
  soundOf,
  withFinalsSounded,
  withPlainConsonants,
} from './sounds';

/** One thing that a query may mean. */
export interface Form {
  key: string;
  /** It takes the last syllable for unfinished, so it is never an exact match. */
  isGuess: boolean;
}

export interface Query {
  written: string;
  spelled: string;
  sound: string;
  forms: Form[];
}

const NUMBER_WITH_CHAIN = /^(?:tj|ky|태진|금영)?(\d+)번?$/;

/** NFKC would turn the loose consonants of ㅇㅇㅅㅂ into other characters. */
const sparingJamo = (text: string, change: (run: string) => string) =>
  text.replace(/[^ㄱ-ㅣ]+/g, change);

function keyOf(text: string): string {
  const key = sparingJamo(text, looseKey);
  return /[ㄱ-ㅣ]/.test(key) ? key.replace(/[^\p{L}\p{N}%_+]/gu, '') : key;
}

const hangulOf = (text: string) => keyOf(sparingJamo(text, inHangul));
const shortSoundOf = (hangul: string) => shortened(soundOf(hangul));

/** On the way to 요루니 a keyboard shows 요룬, on the way to 키미와 키미오, and romaji stops at `yorun`. */
function unfinished(text: string): string[] {
  const romaji = /(?<=[aiueon] ?)[^aiueo\P{sc=Latin}]{1,3}$/iu.exec(text);
  if (romaji) {
    return [hangulOf(text.slice(0, romaji.index))].filter(stem => /^[가-힣]{2,}$/.test(stem));
  }
  if (!/[가-힣]$/.test(text)) return [];
  const lastKey = asTyped(text).slice(-1);
  const stem = hangulOf(removeLastCharacter(text.slice(-1)));
  const before = hangulOf(text.slice(0, -1));
  if (/[ㄱ-ㅎ]/.test(lastKey)) return [before + stem + lastKey];
  return before.length > 1 && /[ㅗㅜ]/.test(lastKey) ? [before + stem] : [];
}

export function parseQuery(typed: string): Query {
  // The 천지인 keyboard builds a vowel from dots, and shows them meanwhile.
  const text = typed
    .normalize('NFC')
    .replace(/(?<=.)[ㆍᆞᆢ]+$/, '')
    .trim();
  const written = asTyped(keyOf(text));
  const hangul = hangulOf(text);
  const sound = /^[ㄱ-ㅎ]+$/.test(written) ? withPlainConsonants(written) : shortSoundOf(hangul);
  const number = NUMBER_WITH_CHAIN.exec(keyOf(text))?.[1] ?? '';
  const forms = [
    ...[written, sound, number].map(key => ({ key, isGuess: false })),
    ...unfinished(text).map(guess => ({ key: shortSoundOf(guess), isGuess: true })),
  ].filter(form => form.key);
  return { written, sound, spelled: asTyped(hangul), forms: uniqBy(forms, form => form.key) };
}

export const skeletonOfQuery = (text: string) =>
  skeletonOf(soundOf(withFinalsSounded(hangulOf(text))));
