import { sum } from 'es-toolkit/math';

/** Measured heights. A line that is not mounted yet has a height of 0. */
export interface LyricLayout {
  viewportHeight: number;
  headerHeight: number;
  lineHeights: number[];
}

export const createLyricLayout = (lineCount: number): LyricLayout => ({
  viewportHeight: 0,
  headerHeight: 0,
  lineHeights: new Array<number>(lineCount).fill(0),
});

export const getLineOffset = ({ headerHeight, lineHeights }: LyricLayout, lineIndex: number) =>
  headerHeight + sum(lineHeights.slice(0, lineIndex));

/** The number of lines that end at or above `scrollOffset`. */
export function countLinesAbove({ headerHeight, lineHeights }: LyricLayout, scrollOffset: number) {
  let lineBottom = headerHeight;
  for (const [index, height] of lineHeights.entries()) {
    lineBottom += height;
    if (lineBottom > scrollOffset) return index;
  }
  return lineHeights.length;
}
