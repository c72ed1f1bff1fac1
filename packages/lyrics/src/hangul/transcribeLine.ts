import type { Token } from '@hansojeol/study';
import { BRACKETED_KANA } from '../japanese';
import { kanaToHangul } from './kanaToHangul';

type SungToken = Pick<Token, 'surface' | 'reading' | 'charStart' | 'charEnd' | 'isParticle'>;

/** The (さだめ) of 運命(さだめ), which the token's reading already says. */
const INLINE_READING = new RegExp(`^\\s?${BRACKETED_KANA.source}`, 'u');
/** The few words that end in a は which is not the particle of こんにちは or 実は. */
const ENDS_IN_HA = /^は$|(?:[はあわっ]|いろ|[こと]の)は$/;
/** The particle inside a merged phrase: ではない, とはいえ, 泣いてはいけない. */
const INNER_WA = /(?<=[でてにとく])は(?=な[いくかけら]|あ[るりっ]|い[えけなら])/g;
/** Sounds that lean on the syllable before them, as in 好き|って and 行く|ん|だ. */
const LEANING = /^[っんーッンぁぃぅぇぉァィゥェォ]/;
const OPENING_MARK = /[\p{Ps}\p{Pi}"]$/u;
const IRREGULAR_SPACE = /\s{2,}|[^\S ]/g;

function getSungKana({ surface, reading, isParticle }: SungToken): string {
  const kana = reading || surface;
  if (!/[はハへヘ]/.test(kana)) return kana;
  const phrase = surface.search(INNER_WA) < 0 ? kana : kana.replace(INNER_WA, 'わ');
  if (isParticle) return phrase.replace(/^[へヘ]/, 'え').replace(/[はハ](?=[ぁーっ]*$)/, 'わ');
  return surface.endsWith('は') && !ENDS_IN_HA.test(surface) ? phrase.replace(/は$/, 'わ') : phrase;
}

/** Whether `line`, which ends in `lastPart`, ends in an opening bracket or quotation mark. */
const opensQuote = (line: string, lastPart: string) =>
  OPENING_MARK.test(lastPart) && (!lastPart.endsWith('"') || line.split('"').length % 2 === 0);

/** The text between two tokens. */
function getGap(text: string, start: number, end: number): string {
  if (start >= end) return '';
  const between = text.slice(start, end);
  const gap = start > 0 ? between.replace(INLINE_READING, '') : between;
  return /^[\p{sc=Latin}\p{Nd}\p{Ps}\p{Pi}]/u.test(gap) ? ` ${gap}` : gap;
}

/** The line as it is sung, in Hangul, spaced by phrase with each particle attached to its word. */
export function transcribeLine(text: string, tokens: SungToken[]): string {
  let line = '';
  let position = 0;
  let previousKana = '';
  for (const token of tokens) {
    const gap = getGap(text, position, token.charStart);
    const kana = getSungKana(token);
    line += gap;
    const isAttached =
      token.isParticle || LEANING.test(kana) || opensQuote(line, gap || previousKana);
    line += isAttached ? kana : ` ${kana}`;
    position = token.charEnd;
    previousKana = kana;
  }
  line += getGap(text, position, text.length);
  return kanaToHangul(line).replace(IRREGULAR_SPACE, ' ').trim();
}
