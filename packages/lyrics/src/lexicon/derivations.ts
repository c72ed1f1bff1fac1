import { unvoiced, withVowel } from '../japanese';
import type { PartOfSpeech } from './entry';

/** How a word that needs no entry of its own comes from one that has. */
interface Derivation {
  of: PartOfSpeech[];
  /** What the derived word's reading looks like. */
  shape: RegExp;
  /** Applied to both the spelling and the reading. */
  undo(text: string): string;
  from: PartOfSpeech[];
  /** The step's name on the Word Sheet. */
  form?: string;
}

const dropping =
  (count: number, ending = '') =>
  (text: string) =>
    text.slice(0, -count) + ending;
const godanBefore = (count: number) => (text: string) =>
  withVowel(text.slice(0, text.length - count), 'u');

const NOUNS: PartOfSpeech[] = ['noun', 'suru-noun', 'na-adjective', 'pronoun'];

// prettier-ignore
export const DERIVATIONS: Derivation[] = [
  // 笑える, 見れる, 愛せる
  { of: ['ichidan'], shape: /[えけげせてねべめれ]る$/, undo: godanBefore(1), from: ['godan'], form: '가능' },
  { of: ['ichidan'], shape: /れる$/, undo: dropping(2, 'る'), from: ['ichidan'], form: '가능' },
  { of: ['ichidan'], shape: /せる$/, undo: dropping(2, 'する'), from: ['irregular-verb'], form: '가능' },
  { of: ['ichidan'], shape: /これる$/, undo: text => text.replace(/これる$/, 'くる').replace(/来れる$/, '来る'), from: ['irregular-verb'], form: '가능' },
  // 包まれる, 響かせる, 滲ます
  { of: ['ichidan'], shape: /[わかがさたなばまら]れる$/, undo: godanBefore(2), from: ['godan'], form: '수동' },
  { of: ['ichidan'], shape: /[わかがさたなばまら]せる$/, undo: godanBefore(2), from: ['godan'], form: '사역' },
  { of: ['godan'], shape: /[わかがたなばまら]す$/, undo: godanBefore(1), from: ['godan'], form: '사역' },
  // 属す and 属する, 念ずる and 念じる
  { of: ['godan'], shape: /す$/, undo: dropping(1, 'する'), from: ['irregular-verb'] },
  { of: ['irregular-verb'], shape: /する$/, undo: dropping(1), from: ['godan'] },
  { of: ['irregular-verb'], shape: /ずる$/, undo: dropping(2, 'じる'), from: ['ichidan'] },
  { of: ['ichidan'], shape: /じる$/, undo: dropping(2, 'ずる'), from: ['irregular-verb'] },
  // 思ふ
  { of: ['godan'], shape: /ふ$/, undo: dropping(1, 'う'), from: ['godan'] },
  // 揺らめき, 震え
  { of: NOUNS, shape: /[いきぎしちにびみり]$/, undo: godanBefore(0), from: ['godan'], form: '명사형' },
  { of: NOUNS, shape: /.[えけげせぜてでねべめれきぎじちびみり]$/, undo: text => `${text}る`, from: ['ichidan'], form: '명사형' },
  // 儚さ, 悲しげ, 淡く, 青
  { of: NOUNS, shape: /..[さみ]$/, undo: dropping(1, 'い'), from: ['i-adjective'], form: '명사형' },
  { of: NOUNS, shape: /..さ$/, undo: dropping(1), from: ['na-adjective'], form: '명사형' },
  { of: NOUNS, shape: /..げ$/, undo: dropping(1, 'い'), from: ['i-adjective'], form: '~한 듯' },
  { of: ['adverb', 'noun'], shape: /.く$/, undo: dropping(1, 'い'), from: ['i-adjective'], form: '부사형' },
  { of: ['adnominal', 'noun'], shape: /.き$/, undo: dropping(1, 'い'), from: ['i-adjective'], form: '수식(문어)' },
  // ふわりと and ふわり, 微かに
  { of: ['adverb'], shape: /...と$/, undo: dropping(1), from: ['adverb', 'na-adjective'] },
  { of: ['adverb'], shape: /..[^と]$/, undo: text => `${text}と`, from: ['adverb'] },
  { of: ['adverb'], shape: /..に$/, undo: dropping(1), from: ['na-adjective', 'adverb'], form: '부사형' },
  { of: ['adverb'], shape: /..[もは]$/, undo: dropping(1), from: ['adverb'], form: '강조' },
  { of: ['adnominal'], shape: /..な$/, undo: dropping(1), from: ['na-adjective'], form: '수식' },
  // おかけ, お空, 彼女ら, 僕たち
  { of: NOUNS, shape: /^お.+[えけげせてねべめれきちびみり]$/, undo: text => `${text.slice(1)}る`, from: ['ichidan'], form: '공손' },
  { of: NOUNS, shape: /^[おご]../, undo: text => text.replace(/^[おご御]/, ''), from: NOUNS, form: '공손' },
  { of: NOUNS, shape: /^お.+[いきぎしちびみり]$/, undo: text => withVowel(text.slice(1), 'u'), from: ['godan'], form: '공손' },
  { of: ['pronoun'], shape: /..(ら|たち)$/, undo: text => text.replace(/(ら|等|たち|達)$/, ''), from: ['pronoun'], form: '복수' },
  // The 空 of 茜空, and メロディ and メロディー
  { of: ['suffix'], shape: /^[がぎぐげござじずぜぞだぢづでどばびぶべぼ]/, undo: unvoiced, from: ['suffix', ...NOUNS] },
  { of: NOUNS, shape: /...ー$/, undo: dropping(1), from: NOUNS },
  { of: NOUNS, shape: /...[ぃたださらり]$/, undo: text => `${text}ー`, from: NOUNS },
];
