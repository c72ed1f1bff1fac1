import { uniq } from 'es-toolkit';
import { looseKey } from '../../catalog/nameKey';

/** One level of nesting is allowed, and KY cuts long text off with `..` before the bracket ends. */
const LAST_BRACKET =
  /[(（[【]((?:[^()（）[\]【】]|[(（[【][^()（）[\]【】]*[)）\]】])*)(?:[)）\]】]|(?<=\.\.))$/;
const GUEST = /^(?:feat|ft|featuring|prod|produced|with|vo|cv)\b/i;
const UNBRACKETED_GUEST = /(?<=[^a-z])(?:feat[. ]|ft\.|featuring ).*/i;
const TIE_IN_SIGNS = [
  /(?<![A-Z])(?:OP|ED|OST|CM)(?![A-Za-z])|\b(?:op|ed|ost)$/,
  /主題歌|挿入歌|テーマ|ソング|アニメ|ドラマ|映画|劇場版|ゲーム/,
  /주제가|삽입곡|오프닝|엔딩|애니|드라마|영화|게임/,
  /["“「『]/,
];
const isTieIn = (note: string) => TIE_IN_SIGNS.some(sign => sign.test(note));
const VERSION =
  /(?<![a-z])(?:ver|version|(?:re)?mix|edit|size|live|acoustic|inst|instrumental|mr)\.?$|^(?:part|pt|vol|ver)\b|^[\dIVX ]+$|バージョン|ヴァージョン|サイズ|버전/i;
/** TJ also names a show with no mark at all: 開眼(ヒプノシスマイク). Hiragana would be a reading. */
const SHOW_NAME = /^(?=.*[\p{sc=Han}\p{sc=Katakana}]).{5,}$/u;

const HEAD_LENGTH = 8;

function lastBracket(text: string) {
  const found = LAST_BRACKET.exec(text);
  const before = text.slice(0, found?.index ?? 0).trim();
  return found && before ? { before, inside: (found[1] ?? '').trim() } : undefined;
}

/** アイドル(推しの子 OP) is the song アイドル, from 推しの子. Guests are no part of a title either. */
export function splitTitle(listed: string): { title: string; tieIn: string | null } {
  const bracket = lastBracket(listed);
  if (!bracket) return { title: listed, tieIn: null };
  const { before, inside } = bracket;
  const rest = splitTitle(before);
  const note = inside.normalize('NFKC');
  if (GUEST.test(note) && !isTieIn(note)) return rest;
  if (!VERSION.test(note) && (isTieIn(note) || SHOW_NAME.test(note))) {
    return { title: rest.title, tieIn: rest.tieIn ? `${rest.tieIn}, ${inside}` : inside };
  }
  return { title: rest.title + listed.slice(before.length), tieIn: rest.tieIn };
}

export interface TitleKeys {
  whole: string;
  /** Without a subtitle, reading or version in brackets. */
  main: string;
  isVersion: boolean;
  isCutOff: boolean;
}

export function titleKeysOf(listed: string): TitleKeys {
  const title = splitTitle(listed.trim()).title.normalize('NFKC').replace(UNBRACKETED_GUEST, '');
  const bracket = lastBracket(title.trim());
  const whole = looseKey(title);
  return {
    whole,
    main: bracket ? looseKey(bracket.before) : whole,
    isVersion: VERSION.test(bracket?.inside ?? ''),
    isCutOff: /[^.]\.\.$/.test(title) && whole.length >= HEAD_LENGTH,
  };
}

/** One side may leave a subtitle out. Another version has other words, so it is another song. */
export function isSameTitle(a: TitleKeys, b: TitleKeys): boolean {
  const shortens = (short: TitleKeys, long: TitleKeys) =>
    (short.whole === long.main && !long.isVersion) ||
    (short.isCutOff && long.whole.startsWith(short.whole));
  return a.whole === b.whole || shortens(a, b) || shortens(b, a);
}

/** What any two spellings of a title share, even when one is cut off. */
export const titleHeadsOf = (titles: string[]) =>
  uniq(titles.map(title => [...titleKeysOf(title).main].slice(0, HEAD_LENGTH).join('')));
