import type { LyricLine } from '@hansojeol/study';

type Timed = Pick<LyricLine, 'startMs' | 'endMs'>;

/** -1 before the first. */
export const lastLineStartedBy = (lines: Timed[], ms: number) =>
  lines.findLastIndex(({ startMs }) => startMs !== null && startMs <= ms);

/** The last line that has started, unless it has also ended. */
export function lineSungAt(lines: Timed[], ms: number): number | null {
  const index = lastLineStartedBy(lines, ms);
  return index >= 0 && ms < (lines[index]?.endMs ?? Infinity) ? index : null;
}

export const endOfLine = (lines: Timed[], index: number) =>
  lines[index]?.endMs ??
  lines.slice(index + 1).find(({ startMs }) => startMs !== null)?.startMs ??
  Infinity;
