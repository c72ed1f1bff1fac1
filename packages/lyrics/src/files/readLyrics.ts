import { Refusal, type LyricLine } from '@hansojeol/study';
import { Lrc } from 'lrc-kit';
import { decodeText } from './decodeText';

export type SourceLine = Pick<LyricLine, 'text' | 'translationKo' | 'startMs' | 'endMs'>;

export const MAX_LYRIC_FILE_BYTES = 1024 * 1024;

/** The sung lines of a lyric file or of pasted text. */
export function readLyrics(input: Uint8Array | string): SourceLine[] {
  const text = (typeof input === 'string' ? input : decodeText(input)).normalize('NFC');
  const timed = Lrc.parse(text).lyrics.map(({ content, timestamp }) => ({
    content,
    startMs: Math.round(timestamp * 1000),
  }));
  const rows = timed.length ? timed : text.split('\n').map(content => ({ content, startMs: null }));
  const lines: SourceLine[] = [];
  for (const { content, startMs } of rows) {
    const previous = lines.at(-1);
    if (previous && /[가-힣]/.test(content)) previous.translationKo = content.trim();
    else if (/^[^[]/.test(content.trim()))
      lines.push({ text: content.trim(), translationKo: '', startMs, endMs: null });
  }
  if (lines.length === 0) throw new Refusal('invalid', '가사 줄을 하나도 찾지 못했어요.');
  return lines;
}
