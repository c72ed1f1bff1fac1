import { Refusal } from '@hansojeol/study';
import { isCaptions, readCaptions } from './captions';
import { readLrc } from './lrc';
import { paragraphsOf, type Passage } from './passages';

/** Text formats whose markup would otherwise be taken for lyrics. */
const UNREAD_FORMATS = {
  SMI: /<sami>|<sync\s+start/i,
  ASS: /^\[Script Info\]/i,
  SBV: /^\d+:\d\d:\d\d\.\d+,\d+:\d\d/,
  HTML: /^<(?:!doctype html|html)/i,
  XML: /^<(?:\?xml|tt\s)/,
  RTF: /^\{\\rtf/,
  PDF: /^%PDF-/,
  JSON: /^(?:\[\s*)?\{\s*"[^"]*"\s*:/,
};

/** Splits text into passages by the format that its content shows. */
export function readPassages(text: string): Passage[] {
  const unread = Object.entries(UNREAD_FORMATS).find(([, sign]) => sign.test(text.trimStart()));
  if (unread) {
    throw new Refusal(
      'invalid',
      `${unread[0]} 형식은 읽을 수 없으니 텍스트, LRC, SRT, VTT 중 하나로 저장해 주세요.`,
    );
  }
  if (isCaptions(text)) return readCaptions(text);
  return readLrc(text) ?? paragraphsOf(text.split('\n'));
}
