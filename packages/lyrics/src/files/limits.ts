import { Refusal, SONG_LIMITS } from '@hansojeol/study';
import type { SourceLine } from './passages';

/** A sung line may come with its romaji, pronunciation, translation and an end marker. */
const ROWS_PER_LINE = 5;
/** A line of the file may hold a time tag for each of its characters. */
const MAX_FILE_LINE_LENGTH = SONG_LIMITS.lineLength * 12;

function refuseIf(exceeded: boolean, message: string): void {
  if (exceeded) throw new Refusal('too_large', message);
}

const TOO_MANY_LINES = `가사가 ${SONG_LIMITS.lines}줄을 넘어서 가져올 수 없어요.`;

const tooLong = (subject: string, limit: number) =>
  `${subject} ${limit}자를 넘어서 가져올 수 없어요.`;

/** Stops early, before any parsing, at a line that no markup could account for. */
export function checkFileLines(text: string): void {
  const index = text.split('\n').findIndex(line => line.length > MAX_FILE_LINE_LENGTH);
  refuseIf(index >= 0, tooLong(`${index + 1}번째 줄이`, SONG_LIMITS.lineLength));
}

/** Stops early, before any pairing, at more rows than the longest song could have. */
export const checkRowCount = (rows: number) =>
  refuseIf(rows > SONG_LIMITS.lines * ROWS_PER_LINE, TOO_MANY_LINES);

export const checkLineCount = (lines: number) =>
  refuseIf(lines > SONG_LIMITS.lines, TOO_MANY_LINES);

export function checkLengths(lines: SourceLine[]): void {
  const { lineLength, translationLength } = SONG_LIMITS;
  for (const [index, { text, translationKo }] of lines.entries()) {
    const place = `가사 ${index + 1}번째 줄`;
    refuseIf(text.length > lineLength, tooLong(`${place}이`, lineLength));
    refuseIf(
      translationKo.length > translationLength,
      tooLong(`${place}의 해석이`, translationLength),
    );
  }
}
