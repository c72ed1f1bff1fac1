import { stripVTControlCharacters } from 'node:util';

/** One trimmed line of NFC text, without the control and format characters that pasting adds. */
export const normalizeText = (text: string) =>
  stripVTControlCharacters(text)
    .replace(/[\t\n\r\u00a0]+/g, ' ')
    .replace(/(?!\u200d)[\p{Cc}\p{Cf}]/gu, '')
    .trim()
    .normalize('NFC');
