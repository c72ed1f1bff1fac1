import { expect, test } from 'vitest';
import {
  countLinesAbove,
  getLineOffset,
} from '../../apps/mobile/src/screens/song/lyrics/lyricLayout';

const layout = { viewportHeight: 600, headerHeight: 200, lineHeights: [80, 120, 80] };

test.each([
  [0, 200],
  [2, 400],
])('line %i starts at offset %i', (lineIndex, expectedOffset) => {
  expect(getLineOffset(layout, lineIndex)).toBe(expectedOffset);
});

test.each([
  [-30, 0],
  [279, 0],
  [280, 1],
  [450, 2],
  [900, 3],
])('at scroll offset %i, %i lines are above the viewport', (scrollOffset, expectedCount) => {
  expect(countLinesAbove(layout, scrollOffset)).toBe(expectedCount);
});
