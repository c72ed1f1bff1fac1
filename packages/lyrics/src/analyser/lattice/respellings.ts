import { toHiragana, vowelOf, withVowel, type Vowel } from '../../japanese';

/** Stands where a respelling leaves a character out, so that offsets stay the same. */
export const OMITTED = '\0';

/** The line as it would be in standard spelling, supposing one habit of lyricists. */
export interface Respelling {
  text: string;
  /** Added for each word that needs the supposition. */
  cost: number;
  /** The tags of the words that it can apply to. */
  only?: RegExp;
}

const STRETCH = /(?<=[ぁ-ゖ])[ー〜ぁぃぅぇぉ]+/g;

const DECORATION = new RegExp(
  [
    '(?<=[ぁ-ゖ一-鿿])[ー〜ぁぃぅぇぉ]+', // ずーっと, ねむぅい
    '(?<=[ァ-ヴ])(?:〜+|ー+(?![ァ-ヴー]))|(?<=ー)ー+', // キラキラ〜
    'っ(?=[っがぎぐげござじずぜぞだでどばびぶべぼ])', // すっごい
    '(?<=[かがさただなはまやらわ])あ+(?!ー*[ぁ-ゖ一-鿿])|(?<=[こぞとのもよろ])お+(?!ー*[ぁ-ゖ一-鿿])', // 好きだああ
    '(?<=[すず])う(?=っ)|(?<=だ)あ(?=い)', // ずうっと
  ].join('|'),
  'g',
);

const omitted = (text: string) => OMITTED.repeat(text.length);

const lengthened = (spellings: Record<Vowel, string>) => (text: string) =>
  text.replace(STRETCH, (marks, at: number) => {
    const vowel = vowelOf(text.charAt(at - 1));
    return vowel ? spellings[vowel] + omitted(marks.slice(1)) : marks;
  });

const unslurred = (vowel: Vowel) => (text: string) =>
  text.replace(
    /(?<=\p{L})([けげせぜてでねべめれ])[えぇー]/gu,
    (_, kana: string) => `${withVowel(kana, vowel)}い`,
  );

const SLURRED_UI = /([りみち])[いぃー](?=[なよぜわ]?(?![ぁ-ゖ])|んだ|けど|から)/g;

const OLD_KANA: Record<string, string> = {
  ゐ: 'い',
  ゑ: 'え',
  づ: 'ず',
  ぢ: 'じ',
  やう: 'よう',
  らう: 'ろう',
  ほひ: 'おい',
  てをり: 'ており',
  てをる: 'ておる',
};
const ANY_OLD_KANA = new RegExp(Object.keys(OLD_KANA).join('|'), 'g');

const ADJECTIVE = /^(形容詞|助動詞)/;

/** Sounds that only loanwords have. */
export const FOREIGN_SOUND = /[ヴァィゥェォ]|[テデフ][ャュョ]/;

const HABITS: (Omit<Respelling, 'text'> & { respell(text: string): string })[] = [
  // ナミダ, 愛シテル
  {
    cost: 1500,
    respell: text =>
      text.replace(/[ァ-ヴー]+/g, run =>
        FOREIGN_SOUND.test(run.slice(0, -1)) && run.length < 12 && !run.includes('ヲ')
          ? run
          : toHiragana(run),
      ),
  },
  { cost: 1500, respell: text => text.replace(DECORATION, omitted) },
  // ありがとー, おーきな, ラ〜メン
  { cost: 1000, respell: lengthened({ a: 'あ', i: 'い', u: 'う', e: 'い', o: 'う' }) },
  { cost: 1500, respell: lengthened({ a: 'あ', i: 'い', u: 'う', e: 'え', o: 'お' }) },
  { cost: 500, respell: text => text.replaceAll('〜', 'ー') },
  // やべえ, すげー
  { cost: 2000, respell: unslurred('a'), only: ADJECTIVE },
  { cost: 2000, respell: unslurred('o'), only: ADJECTIVE },
  // だりぃ, ねみい
  {
    cost: 2000,
    respell: text => text.replace(SLURRED_UI, (_, kana: string) => `${withVowel(kana, 'u')}い`),
    only: ADJECTIVE,
  },
  // ゐる, しづか
  { cost: 2500, respell: text => text.replace(ANY_OLD_KANA, old => OLD_KANA[old] ?? old) },
];

/** The line itself, then each different respelling of it. */
export function respellingsOf(line: string): Respelling[] {
  const respellings: Respelling[] = [{ text: line, cost: 0, only: undefined }];
  for (const { respell, cost, only } of HABITS) {
    const text = respell(line);
    if (respellings.every(other => other.text !== text)) respellings.push({ text, cost, only });
  }
  return respellings;
}
