import type { LyricLine } from '@hansojeol/study';

export type SourceLine = Pick<LyricLine, 'text' | 'translationKo' | 'startMs' | 'endMs'>;

/** A line of the file without its format's markup, in whatever language. */
export type FileLine = Omit<SourceLine, 'translationKo'>;

/** Lines that the file keeps together: a paragraph, a cue, or whatever shares a time stamp. */
export type Passage = FileLine[];

/** A line with the index of its passage. */
export type PlacedLine = FileLine & { passage: number };

export interface TimedPassage {
  startMs: number;
  lines: Passage;
}

/** A translation that was timed separately starts up to this far from its original. */
const SAME_MOMENT_MS = 400;

export const untimed = (text: string): FileLine => ({ text, startMs: null, endMs: null });

export function paragraphsOf(lines: string[]): Passage[] {
  const paragraphs: Passage[] = [];
  for (const [index, line] of lines.entries()) {
    if (!line.trim()) continue;
    if (!lines[index - 1]?.trim()) paragraphs.push([]);
    paragraphs.at(-1)?.push(untimed(line));
  }
  return paragraphs;
}

/** Sorts by time and merges what starts together, which keeps the order it had in the file. */
export function inTimeOrder(passages: TimedPassage[]): Passage[] {
  const moments = new Map<number, TimedPassage>();
  let moment: TimedPassage | undefined;
  for (const { startMs } of passages.toSorted((a, b) => a.startMs - b.startMs)) {
    if (!moment || startMs - moment.startMs > SAME_MOMENT_MS) moment = { startMs, lines: [] };
    moments.set(startMs, moment);
  }
  for (const { startMs, lines } of passages) moments.get(startMs)?.lines.push(...lines);
  return [...new Set(moments.values())].map(({ lines }) => lines);
}
