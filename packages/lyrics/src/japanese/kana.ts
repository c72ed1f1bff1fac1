import { isKatakanaUnit } from './script';

const KATAKANA_OFFSET = 0x60;

/** Letter for letter, so offsets hold and ー stays ー. */
export function toHiragana(text: string): string {
  let folded = '';
  for (let index = 0; index < text.length; index++) {
    const unit = text.charCodeAt(index);
    if (isKatakanaUnit(unit))
      folded += text.slice(folded.length, index) + String.fromCharCode(unit - KATAKANA_OFFSET);
  }
  return folded ? folded + text.slice(folded.length) : text;
}

const ROWS = {
  a: 'あかがさざただなはばぱまやらわぁゃ',
  i: 'いきぎしじちぢにひびぴみいりいぃぃ',
  u: 'うくぐすずつづぬふぶぷむゆるうぅゅ',
  e: 'えけげせぜてでねへべぺめえれえぇぇ',
  o: 'おこごそぞとどのほぼぽもよろをぉょ',
};
export type Vowel = keyof typeof ROWS;
const VOWELS: Vowel[] = ['a', 'i', 'u', 'e', 'o'];

export const vowelOf = (kana: string) =>
  kana ? VOWELS.find(vowel => ROWS[vowel].includes(kana)) : undefined;

/** Changes the vowel of the last kana: 歩け, u → 歩く. */
export function withVowel(text: string, vowel: Vowel): string {
  const last = text.slice(-1);
  const from = vowelOf(last);
  return from ? text.slice(0, -1) + ROWS[vowel].charAt(ROWS[from].indexOf(last)) : text;
}

/** Each voiced kana comes straight after its plain one in Unicode, and ぱ after ば. */
const shifted = (reading: string, by: number) =>
  String.fromCharCode(reading.charCodeAt(0) + by) + reading.slice(1);

/** As the second half of a compound: そら → ぞら. */
export const voiced = (reading: string) =>
  /^[かきくけこさしすせそたちつてとはひふへほ]/.test(reading) ? shifted(reading, 1) : reading;

/** As after っ: ほん → ぽん. */
export const halfVoiced = (reading: string) =>
  /^[はひふへほ]/.test(reading) ? shifted(reading, 2) : reading;

export const unvoiced = (reading: string) =>
  reading.charAt(0).normalize('NFD').charAt(0) + reading.slice(1);
