import { kanaToHangul } from '@hansojeol/lyrics/hangul';
import { disassembleCompleteCharacter } from 'es-hangul';
import { memoize } from 'es-toolkit';
import { toHiragana } from 'wanakana';

// A sound is written in capitals, which no written key has: 요루니카케루 is YORUNIGAGERU.

type Rule = [from: RegExp, to: string];

const rewrite = (text: string, rules: Rule[]) =>
  rules.reduce((sofar, [from, to]) => sofar.replace(from, to), text);

const byJamo = (groups: Record<string, string>) =>
  new Map(Object.entries(groups).flatMap(([sound, all]) => [...all].map(jamo => [jamo, sound])));

/** Koreans write one kana as 카, 까 or 가. */
const CONSONANTS = byJamo({
  G: 'ㄱㄲㅋ',
  D: 'ㄷㄸㅌ',
  B: 'ㅂㅃㅍ',
  J: 'ㅈㅉㅊ',
  S: 'ㅅㅆ',
  N: 'ㄴ',
  M: 'ㅁ',
  R: 'ㄹ',
  H: 'ㅎ',
});
const VOWELS = byJamo({
  A: 'ㅏㅓ',
  I: 'ㅣ',
  U: 'ㅜㅡ',
  E: 'ㅔㅐㅖㅒ',
  O: 'ㅗ',
  YA: 'ㅑ',
  YU: 'ㅠ',
  YO: 'ㅛㅕ',
});
/** X is ん. The finals that spell っ come and go, so they count for nothing. */
const FINALS = byJamo({ X: 'ㄴㅁㅇ', L: 'ㄹ' });

const IN_ONE_SYLLABLE: Rule[] = [
  [/^H[OU](?=[AIE])/, 'BU'], // 화이타 and 파이타
  [/^OA/, 'WA'],
  [/^UA/, 'O'],
  [/[OU](?=[AIE])/, ''],
  [/JY/, 'J'], // 쟈 and 자
];

const syllableSound = memoize((syllable: string) => {
  const {
    choseong = '',
    jungseong = '',
    jongseong = '',
  } = disassembleCompleteCharacter(syllable) ?? {};
  // The official spelling of つ is 쓰.
  const consonant = choseong + jungseong === 'ㅆㅡ' ? 'J' : CONSONANTS.get(choseong);
  const vowels = [...jungseong].map(jamo => VOWELS.get(jamo));
  return rewrite([consonant, ...vowels, FINALS.get(jongseong.charAt(0))].join(''), IN_ONE_SYLLABLE);
});

const BETWEEN_SYLLABLES: Rule[] = [
  [/L(?=R)/g, ''], // 블루 and 부루
  [/L/g, 'RU'], // 아이돌 and 아이도루
];

/** The sound of the Hangul in a text, and of a consonant that still waits for its vowel. */
export function soundOf(hangul: string): string {
  const sound = hangul
    .replace(/(?<=[가-힣])[ㄱ-ㅎ]$/, jamo => CONSONANTS.get(jamo) ?? '')
    .replace(/[가-힣]/g, syllable => syllableSound(syllable));
  return rewrite(sound, BETWEEN_SYLLABLES);
}

/** 토우쿄우, 토오쿄오 and 도쿄 are one word, and so are 콘니치와 and 코니치와. */
export const shortened = (sound: string) =>
  sound.replace(/X(?=[NM])/g, '').replace(/AA+|II+|UU+|E[EI]+|O[OU]+/g, long => long.charAt(0));

const TO_KEYBOARD_ROMAJI: Rule[] = [
  [/l/g, 'r'],
  [/m(?=[bmp])/g, 'n'],
  [/tch/g, 'cch'],
  [/oh(?![aiueoy])/g, 'o'],
];

/** Leaves alone a word that is no romaji. */
function romajiToKana(word: string): string {
  const romaji = rewrite(word, TO_KEYBOARD_ROMAJI);
  const kana = /[aiueon]$/.test(romaji) && !/[qx]/.test(romaji) ? toHiragana(romaji) : word;
  return /[a-z]/.test(kana) ? word : kana;
}

/** Spells the kana and the romaji of a text in Hangul, so that all three can be compared. */
export function inHangul(text: string): string {
  const plain = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
  return kanaToHangul(plain.toLowerCase().replace(/[a-z]+/g, romajiToKana));
}

const TO_SKELETON: Rule[] = [
  [/[ts]ion/g, 'SN'],
  [/r(?![aiueoy])|gh|(?<=[^aiueo])(?<!c)h/g, ''],
  [/t?ch|[jz]|ts|d?ge$/g, 'J'],
  [/c(?=[eiy])|s/g, 'S'],
  [/x/g, 'GS'],
  [/[cgkq]/g, 'G'],
  [/[dt]/g, 'D'],
  [/[bfpv]|H(?=U)/g, 'B'],
  [/[lr]/g, 'R'],
  [/h/g, 'H'],
  [/[mnMX]/g, 'N'],
  [/[aiueoywAIUEOYW]/g, ''],
  [/(.)\1+/g, '$1'],
  [/NG/g, 'N'],
];

/**
 * The consonants of a sound or of English. Korean and Japanese borrow a word with different
 * vowels, so this is all that 프렌드, フレンド and friend share.
 */
export const skeletonOf = (sound: string) => rewrite(sound, TO_SKELETON);

/** In a loanword a final is a consonant of its own: 포켓 is ポケット. */
export const withFinalsSounded = (hangul: string) =>
  rewrite(hangul.normalize('NFD'), [
    [/\u11a8/g, '그'],
    [/\u11b8/g, '브'],
    [/\u11ba(?![ᄉᄎ])/g, '드'],
  ]).normalize('NFC');

const PLAIN_CONSONANTS = byJamo({ ㄱ: 'ㄲㅋ', ㄷ: 'ㄸㅌ', ㅂ: 'ㅃㅍ', ㅈ: 'ㅉㅊ', ㅅ: 'ㅆ' });

export const withPlainConsonants = (initials: string) =>
  initials.replace(/./g, jamo => PLAIN_CONSONANTS.get(jamo) ?? jamo);
