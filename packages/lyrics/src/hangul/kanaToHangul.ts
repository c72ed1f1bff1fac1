import { toHiragana, unvoiced, voiced } from '../japanese';
import { SYLLABLES } from './syllables';

const FIRST_SYLLABLE = 0xac00;
const FINAL_COUNT = 28;
/** What each final consonant adds to the code of an open syllable. */
const FINALS = { ㄴ: 4, ㅁ: 16, ㅅ: 19, ㅇ: 21 };
/** The sound on which each of Hangul's 21 vowels ends, in Unicode order. */
const HELD_VOWELS = '아에아에오에오에오아에에오우오에이우우이이';

const withFinal = (syllable: string, final: keyof typeof FINALS) =>
  String.fromCharCode(syllable.charCodeAt(0) + FINALS[final]);

const isOpen = (syllable: string) => (syllable.charCodeAt(0) - FIRST_SYLLABLE) % FINAL_COUNT === 0;

function heldVowel(syllable: string): string {
  const vowel = Math.floor((syllable.charCodeAt(0) - FIRST_SYLLABLE) / FINAL_COUNT);
  return HELD_VOWELS.charAt(vowel % HELD_VOWELS.length);
}

function nasalBefore(next: string): keyof typeof FINALS {
  if (/[가-깋카-킿]/.test(next)) return 'ㅇ';
  return /[마-빟파-핗]/.test(next) ? 'ㅁ' : 'ㄴ';
}

const spellRepeats = (kana: string) =>
  kana
    .replace(/(.)ゝ/g, (_, beat: string) => beat + unvoiced(beat))
    .replace(/(.)ゞ/g, (_, beat: string) => beat + voiced(beat));

const spellBeat = (beat: string) =>
  SYLLABLES.get(beat) ?? [...beat].map(char => SYLLABLES.get(char) ?? char).join('');

function spellRun(run: string): string {
  return spellRepeats(toHiragana(run.normalize('NFKC')))
    .replace(/.[ぁぃぅぇぉゃゅょゎ]?/g, spellBeat)
    .replace(/([가-힣])ー+/g, (_, syllable: string) => syllable + heldVowel(syllable))
    .replace(/([가-힣])?ん(?=(.?))/g, (_, syllable: string | undefined, next: string) =>
      syllable ? withFinal(syllable, nasalBefore(next)) : '응',
    )
    .replace(/([가-힣])っ/g, (_, syllable: string) =>
      isOpen(syllable) ? withFinal(syllable, 'ㅅ') : syllable,
    )
    .replace(/[^가-힣]/g, '');
}

/** Spells kana as Korean fans do, one syllable to a beat. Everything else is left as it is. */
export const kanaToHangul = (kana: string): string =>
  kana.replace(/[\u3099\u309aぁ-ゖゝゞァ-ヶーヽヾｦ-ﾟ]+/g, spellRun);
