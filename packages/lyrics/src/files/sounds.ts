import { distance } from 'fastest-levenshtein';
import { kanaToHangul } from '../hangul';

/** What a Japanese line shows of its sound without a dictionary. */
export interface WrittenSound {
  /** Its kana, as folded Hangul syllables. */
  syllables: string;
  /** How many of its characters (kanji, digits, English) have a sound that is not shown. */
  unread: number;
}

export interface SpelledSound {
  syllables: string;
  /** The share of its syllables that no Japanese word has: 를, 어, 했. */
  koreanShare: number;
}

/** Jamo that fans use for one another (카/까/가, 스/수, 쟈/자), and finals, which they often omit. */
const FOLDS: [RegExp, string][] = [
  [/[ᄁᄏ]/g, 'ᄀ'],
  [/[ᄄᄐ]/g, 'ᄃ'],
  [/[ᄈᄑ]/g, 'ᄇ'],
  [/[ᄍᄎ]|ᄊ(?=\u1173)/g, 'ᄌ'],
  [/ᄊ/g, 'ᄉ'],
  [/\u1173|\u1172/g, '\u116e'],
  [/\u1163/g, '\u1161'],
  [/\u116d/g, '\u1169'],
  [/[\u11a8-\u11c2]/g, ''],
];

/** ㅐ ㅒ ㅓ ㅕ ㅙ ㅚ ㅝ ㅢ, and ㅡ except in 스, 즈 and 츠. */
const KOREAN_VOWEL = /[\u1162\u1164\u1165\u1167\u116b\u116c\u116f\u1174]|(?<![ᄉᄊᄌᄍᄎ])\u1173/;
/** Any final but the ㄱ ㄴ ㅁ ㅂ ㅅ ㅇ that spell っ and ん. */
const KOREAN_FINAL = /(?![\u11a8\u11ab\u11b7\u11b8\u11ba\u11bc])[\u11a8-\u11c2]/;

const MAX_SYLLABLES_PER_KANJI = 5;
/** The likeness from which Hangul counts as a spelling of the line. */
export const ALIKE = 0.6;

const syllablesOf = (text: string) => text.replace(/[^가-힣]/g, '');

const fold = (syllables: string) =>
  FOLDS.reduce((jamo, [from, to]) => jamo.replace(from, to), syllables.normalize('NFD'))
    .normalize('NFC')
    // Without the analyser, は and へ may or may not be particles.
    .replaceAll('와', '하')
    .replaceAll('헤', '에');

export const writtenSound = (japanese: string): WrittenSound => ({
  syllables: fold(syllablesOf(kanaToHangul(japanese.replace(/[ーんンっッ]/g, '')))),
  unread: japanese.match(/(?![ぁ-ー])[\p{L}\p{N}]/gu)?.length ?? 0,
});

export function spelledSound(hangul: string): SpelledSound {
  const syllables = syllablesOf(hangul);
  const korean = [...syllables]
    .map(syllable => syllable.normalize('NFD'))
    .filter(jamo => KOREAN_VOWEL.test(jamo) || KOREAN_FINAL.test(jamo));
  return { syllables: fold(syllables), koreanShare: korean.length / (syllables.length || 1) };
}

/** Up to 1: the share of the line's kana heard in the Hangul, less what only Korean could be. */
export function likeness(written: WrittenSound, spelled: SpelledSound): number {
  const kana = written.syllables.length;
  const { length } = spelled.syllables;
  const penalty = 1.5 * spelled.koreanShare;
  const longest = 2 * kana + MAX_SYLLABLES_PER_KANJI * written.unread;
  if (length === 0 || length > longest || 1 - penalty < ALIKE) return 0;
  const heard = Math.max(kana, length) - distance(written.syllables, spelled.syllables);
  return (kana === 0 ? 1 : heard / kana) - penalty;
}
