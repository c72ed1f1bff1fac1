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

type Replacer = (match: string, offset: number, line: string) => string;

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

const lengthenVowel =
  (spellings: Record<Vowel, string>): Replacer =>
  (marks, offset, line) => {
    const vowel = vowelOf(line.charAt(offset - 1));
    return vowel ? spellings[vowel] + omitted(marks.slice(1)) : marks;
  };

const restoreDiphthong = (vowel: Vowel) => (slurred: string) =>
  `${withVowel(slurred.charAt(0), vowel)}い`;

const SLURRED_AI_OI = /(?<=[ぁ-ヴ一-鿿])[けげせぜてでねべめれ][えぇー]/g;
const SLURRED_UI = /[りみち][いぃー](?=[なよぜわ]?(?![ぁ-ゖ])|んだ|けど|から)/g;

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

function foldKatakana(run: string): string {
  const isForeign = FOREIGN_SOUND.test(run.slice(0, -1)) && run.length < 12 && !run.includes('ヲ');
  return isForeign ? run : toHiragana(run);
}

const HABITS: [pattern: RegExp, replacer: Replacer, cost: number, only?: RegExp][] = [
  [/[ァ-ヴー]+/g, foldKatakana, 1500], // ナミダ, 愛シテル
  [DECORATION, omitted, 1500],
  [STRETCH, lengthenVowel({ a: 'あ', i: 'い', u: 'う', e: 'い', o: 'う' }), 1000], // ありがとー
  [STRETCH, lengthenVowel({ a: 'あ', i: 'い', u: 'う', e: 'え', o: 'お' }), 1500], // おーきな
  [/〜/g, () => 'ー', 500], // ラ〜メン
  [SLURRED_AI_OI, restoreDiphthong('a'), 2000, ADJECTIVE], // やべえ
  [SLURRED_AI_OI, restoreDiphthong('o'), 2000, ADJECTIVE], // すげー
  [SLURRED_UI, restoreDiphthong('u'), 2000, ADJECTIVE], // だりぃ
  [/(?<=[悪良痛怖寒暑高安若])か(?=ない|ね[えぇー])/g, () => 'く', 1000, ADJECTIVE], // 悪かない
  [ANY_OLD_KANA, old => OLD_KANA[old] ?? old, 2500], // ゐる, しづか
];

/** The line itself, then each different respelling of it. */
export function listRespellings(line: string): Respelling[] {
  const respellings: Respelling[] = [{ text: line, cost: 0, only: undefined }];
  for (const [pattern, replacer, cost, only] of HABITS) {
    // `replace` with a callback is slow even where nothing matches.
    if (line.search(pattern) < 0) continue;
    const text = line.replace(pattern, replacer);
    if (respellings.every(other => other.text !== text)) respellings.push({ text, cost, only });
  }
  return respellings;
}
