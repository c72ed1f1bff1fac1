const LINE_BREAK = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/g;
const HTML_BREAK = /<br ?\/?>\n?/gi;
/** Korean sites pad empty lines with the Hangul filler or the blank Braille cell. */
const BLANK = /&nbsp;|[\u00a0\u2800\u3164]/g;
/** A joiner before an emoji is part of that emoji. */
const INVISIBLE = /(?![\t\n]|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}]/gu;

/** The text in NFC, with one kind of line break and nothing invisible in it. */
export const cleanText = (text: string): string =>
  text
    .replace(LINE_BREAK, '\n')
    .replace(HTML_BREAK, '\n')
    .replace(BLANK, ' ')
    .replace(INVISIBLE, '')
    .normalize('NFC');
