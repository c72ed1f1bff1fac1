import type { LyricLine } from '@hansojeol/study';

export type Cue = Pick<LyricLine, 'startMs' | 'endMs'>;

/** 1:05.3 */
export function clockText(ms: number): string {
  const tenths = Math.round(ms / 100);
  return `${Math.floor(tenths / 600)}:${((tenths % 600) / 10).toFixed(1).padStart(4, '0')}`;
}

/** An end matters only before a pause. Any other would turn into a gap when a neighbour moves. */
const withUsefulEnds = <Line extends Cue>(lines: Line[]) =>
  lines.map((line, index) => {
    const { startMs, endMs } = line;
    const nextStart = lines[index + 1]?.startMs ?? Infinity;
    const isUseful = startMs !== null && endMs !== null && startMs < endMs && endMs < nextStart;
    return isUseful ? line : { ...line, endMs: null };
  });

const retime = <Line extends Cue>(
  lines: Line[],
  from: number,
  to: number,
  change: (cue: Cue) => Partial<Cue>,
) =>
  withUsefulEnds(
    withUsefulEnds(lines).map((line, index) =>
      index >= from && index <= to ? { ...line, ...change(line) } : line,
    ),
  );

/** Null clears the line's time. */
export const stamp = <Line extends Cue>(lines: Line[], index: number, startMs: number | null) =>
  retime(lines, index, index, () => ({ startMs }));

export const stampEnd = <Line extends Cue>(lines: Line[], index: number, endMs: number) =>
  retime(lines, index, index, () => ({ endMs }));

/** The lines keep their spacing: they stop together when the earliest reaches the video's start. */
function move<Line extends Cue>(lines: Line[], from: number, to: number, byMs: number) {
  const starts = lines.slice(from, to + 1).flatMap(({ startMs }) => startMs ?? []);
  const by = Math.max(byMs, -Math.min(...starts));
  const moved = (ms: number | null) => (ms === null ? null : ms + by);
  return retime(lines, from, to, ({ startMs, endMs }) => ({
    startMs: moved(startMs),
    endMs: moved(endMs),
  }));
}

export const nudge = <Line extends Cue>(lines: Line[], index: number, byMs: number) =>
  move(lines, index, index, byMs);

export const shiftFrom = <Line extends Cue>(lines: Line[], index: number, byMs: number) =>
  move(lines, index, lines.length, byMs);

/** The index of the line being sung, or -1. */
export function sungAt(lines: Cue[], ms: number): number {
  const index = lines.findLastIndex(({ startMs }) => startMs !== null && startMs <= ms);
  return ms < (lines[index]?.endMs ?? Infinity) ? index : -1;
}
