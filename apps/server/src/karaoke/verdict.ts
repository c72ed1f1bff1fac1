import type { ListedSong } from './list/readRow';
import { artistKeyOf, leadArtistOf } from './matching/credits';
import { splitTitle } from './matching/titles';

export type Verdict = 'japanese' | 'notJapanese' | 'doubtful';

const JAPAN = /^(?:jpn?|ja|japan(?:ese)?|j-?pop|일본.*|제이팝|日本.*)$/i;
const ELSEWHERE =
  /^(?:kor?|kr|korean?|k-?pop|eng?|english|usa?|chn|cn|zh|china|chinese|한국.*|가요|팝송|영어|중국.*)$/i;

const KANA = /[ぁ-ゖァ-ヺｦ-ｯｱ-ﾝ]/;
const HANGUL = /[가-힣]/;
const HAN = /\p{sc=Han}/u;
/** Common characters of Chinese titles and names that Japanese does not use. */
const CHINESE =
  /[你妳您她们們这這说吗嗎呢啊吧爱为从让还过给对时间见开关门问风飞马鸟龙鸣际东乐车长张刘陈杨赵邓孙华丽红绿蓝忆忧伤梦亲离难欢谁请谢话语词边远运进选头发无岁听兰汤赐铃热爷缘约终经线结续绝]/u;

/** Common forms that only Japan uses. */
const JAPANESE_KANJI =
  /[々〆駅円応桜楽気帰経軽剣県険験広黒歳実渋焼図斉戦蔵続対沢単団伝読悩発払仏変辺歩満薬様頼竜両涙恵絵栄亜悪浜瀬峠畑込辻雫凪匂咲働]/;
/** Chinese names have two or three characters. */
const JAPANESE_NAME = /^(?=.*[藤田川崎島部浦橋野村井原郎郞])\p{sc=Han}{4,6}$/u;

const outsideBrackets = (name: string) => name.replace(/(?<=.)[(（].*/, '');

/**
 * Whether a row is a Japanese song. Its number does not tell, and kanji may be Chinese. A list
 * without writers gives no sign at all for a name in Latin letters, so the editor decides.
 */
function verdictOf(row: ListedSong, isJapaneseArtist: boolean): Verdict {
  if (JAPAN.test(row.country)) return 'japanese';
  if (ELSEWHERE.test(row.country)) return 'notJapanese';

  const title = outsideBrackets(row.title);
  const artist = leadArtistOf(row.artist);
  const tieIn = splitTitle(row.title).tieIn ?? '';
  const everything = row.title + row.artist + row.writers;
  if (KANA.test(title)) return 'japanese';
  if (HANGUL.test(title)) return KANA.test(row.title + artist) ? 'doubtful' : 'notJapanese';
  if (KANA.test(row.title + artist)) return 'japanese';
  if (HANGUL.test(outsideBrackets(artist) + row.writers + tieIn)) {
    return isJapaneseArtist || HAN.test(title) ? 'doubtful' : 'notJapanese';
  }
  if (isJapaneseArtist || KANA.test(row.writers)) return 'japanese';
  if (CHINESE.test(everything)) return 'notJapanese';
  if (JAPANESE_KANJI.test(title + artist) || JAPANESE_NAME.test(artist)) return 'japanese';
  if (HAN.test(tieIn) && /(?:OP|ED)$/.test(tieIn)) return 'japanese';
  if (HAN.test(title) && KANA.test(everything)) return 'japanese';
  return 'doubtful';
}

/** The catalogue vouches for its artists, and one plainly Japanese row for its artist's others. */
export function withVerdicts<Row extends ListedSong>(rows: Row[], knownArtistKeys: string[] = []) {
  const plain = rows.filter(row => verdictOf(row, false) === 'japanese');
  const vouched = new Set([...knownArtistKeys, ...plain.map(row => artistKeyOf(row.artist))]);
  return rows.map(row => ({
    ...row,
    verdict: verdictOf(row, vouched.has(artistKeyOf(row.artist))),
  }));
}
