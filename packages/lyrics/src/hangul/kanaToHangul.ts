import { toHiragana, unvoiced, voiced } from '../japanese';
import { SYLLABLES } from './syllables';

const FIRST_SYLLABLE = 0xac00;
const FINAL_COUNT = 28;
/** What each final consonant adds to the code of an open syllable. */
const FINALS = { ㄴ: 4, ㅁ: 16, ㅅ: 19, ㅇ: 21 };
/** The sound on which each of Hangul's 21 vowels ends, in Unicode order. */
const HELD_VOWELS = '아에아에오에오에오아에에오우오에이우우이이';

const MORAIC_N = 'ん'.charCodeAt(0);
const SMALL_TSU = 'っ'.charCodeAt(0);
const LONG_VOWEL = 'ー'.charCodeAt(0);

const packUnits = (first: number, second = 0) => first * 0x10000 + second;

/** `SYLLABLES` as numbers, so that a lookup allocates no string. */
const SYLLABLE_UNITS = new Map(
  [...SYLLABLES].map(([kana, hangul]) => [
    packUnits(kana.charCodeAt(0), kana.codePointAt(1)),
    hangul.charCodeAt(0),
  ]),
);

const isSyllable = (unit: number) => unit >= FIRST_SYLLABLE;

function getHeldVowel(syllable: number): number {
  const vowel = Math.floor((syllable - FIRST_SYLLABLE) / FINAL_COUNT);
  return HELD_VOWELS.charCodeAt(vowel % HELD_VOWELS.length);
}

function getNasalFinal(nextUnit = 0): number {
  const next = String.fromCharCode(nextUnit);
  if (/[가-깋카-킿]/.test(next)) return FINALS.ㅇ;
  return /[마-빟파-핗]/.test(next) ? FINALS.ㅁ : FINALS.ㄴ;
}

/** Composed hiragana, with repeat marks spelled out. */
function normaliseKana(run: string): string {
  if (/^[ぁ-ゖー]*$/.test(run)) return run;
  return toHiragana(run.normalize('NFKC'))
    .replace(/(.)ゝ/g, (_, mora: string) => mora + unvoiced(mora))
    .replace(/(.)ゞ/g, (_, mora: string) => mora + voiced(mora));
}

/** One UTF-16 unit per mora: its open syllable, or the kana itself if it has none. */
function convertMorae(kana: string): number[] {
  const morae: number[] = [];
  for (let index = 0; index < kana.length; index++) {
    const unit = kana.charCodeAt(index);
    const digraph =
      index + 1 < kana.length && SYLLABLE_UNITS.get(packUnits(unit, kana.charCodeAt(index + 1)));
    if (digraph) index++;
    morae.push(digraph || (SYLLABLE_UNITS.get(packUnits(unit)) ?? unit));
  }
  return morae;
}

function spellRun(run: string): string {
  const morae = convertMorae(normaliseKana(run));
  let hangul = '';
  for (let index = 0; index < morae.length; index++) {
    let mora = morae[index] ?? 0;
    if (mora === MORAIC_N) hangul += '응';
    if (!isSyllable(mora)) continue;
    if (morae[index + 1] === LONG_VOWEL) {
      hangul += String.fromCharCode(mora);
      mora = getHeldVowel(mora);
      while (morae[index + 1] === LONG_VOWEL) index++;
    }
    if (morae[index + 1] === SMALL_TSU) mora += FINALS.ㅅ;
    if (morae[index + 1] === MORAIC_N) {
      index++;
      mora += getNasalFinal(morae[index + 1]);
    }
    hangul += String.fromCharCode(mora);
  }
  return hangul;
}

/** Spells kana as Korean fans do, one syllable to a beat. Everything else is left as it is. */
export const kanaToHangul = (kana: string): string =>
  kana.replace(/[\u3099\u309aぁ-ゖゝゞァ-ヶーヽヾｦ-ﾟ]+/g, spellRun);
