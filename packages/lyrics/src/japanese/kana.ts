const KATAKANA_OFFSET = 0x60;

/** Letter for letter, so offsets hold and ー stays ー. */
export const toHiragana = (text: string) =>
  text.replace(/[ァ-ヴ]/g, kana => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));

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

const withMark = (reading: string, mark: string) =>
  (reading.charAt(0) + mark).normalize('NFC') + reading.slice(1);

/** As the second half of a compound: そら → ぞら. */
export const voiced = (reading: string) =>
  /^[かきくけこさしすせそたちつてとはひふへほ]/.test(reading)
    ? withMark(reading, '\u3099')
    : reading;

/** As after っ: ほん → ぽん. */
export const halfVoiced = (reading: string) =>
  /^[はひふへほ]/.test(reading) ? withMark(reading, '\u309a') : reading;

export const unvoiced = (reading: string) =>
  reading.charAt(0).normalize('NFD').charAt(0) + reading.slice(1);
