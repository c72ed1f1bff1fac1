import { checkUploadSize, field, Refusal } from '@hansojeol/study';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { cleanText } from './cleanText';
import { decodeText } from './decodeText';
import { markEnglishCopies } from './englishCopies';
import { readPassages } from './formats';
import { checkFileLines, checkLengths, checkLineCount } from './limits';
import type { SourceLine } from './passages';
import { withoutPronunciation } from './pronunciation';
import { withoutRomaji } from './romaji';
import { isJapanese, isKorean, rowsOf, type Row } from './rows';
import { withTranslations } from './translations';

function readText(input: Uint8Array | string): string {
  checkUploadSize('lyrics', Buffer.byteLength(input));
  const raw = typeof input === 'string' ? input : decodeText(input);
  if (!field.isStorable(raw)) {
    throw new Refusal('invalid', '텍스트가 아닌 내용이 들어 있어서 읽을 수 없어요.');
  }
  const text = cleanText(raw);
  if (!text.trim()) throw new Refusal('invalid', '내용이 비어 있어서 가져올 가사가 없어요.');
  checkFileLines(text);
  return text;
}

/** Tracks that were merged into one file may both hold a line, which is still sung only once. */
const withoutDoubles = (rows: Row[]) =>
  uniqBy(rows, row => (isKorean(row) || row.startMs === null ? row : `${row.startMs} ${row.text}`));

/** The sung lines of a lyric file or of pasted text, with any translations and times it gives. */
export function readLyrics(input: Uint8Array | string): SourceLine[] {
  const rows = rowsOf(readPassages(readText(input)));
  if (rows.length === 0) throw new Refusal('invalid', '가사 줄을 하나도 찾지 못했어요.');
  if (rows.some(({ text }) => text.includes('\ufffd'))) {
    throw new Refusal(
      'invalid',
      '깨진 글자(\ufffd)가 들어 있으니 원본을 UTF-8로 다시 저장해 주세요.',
    );
  }
  if (rows.some(isKorean) && !rows.some(isJapanese)) {
    throw new Refusal('invalid', '한국어만 있고 일본어 가사 줄은 하나도 없어요.');
  }
  const sungOnce = withoutDoubles(markEnglishCopies(withoutRomaji(rows)));
  checkLineCount(sungOnce.filter(row => !isKorean(row)).length);
  const lines = withTranslations(withoutPronunciation(sungOnce));
  checkLengths(lines);
  return lines;
}
