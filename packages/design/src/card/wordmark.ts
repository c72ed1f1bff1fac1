import { rounded, stroke, transformed } from './svg';
import { lettering, measure, SHARE_LEFT_OF_X, type Setting } from './text/lettering';

const NAME = '한소절';

// The app icon's ㅎ, 54 wide and 60 high: a reading, a lyric line and a whole note.
const STROKES = 'M20.5 4.5h13M5 19h44';
const WHOLE_NOTE =
  'M6.5 44.5a20.5 15.5 0 1 0 41 0a20.5 15.5 0 1 0 -41 0ZM21 35.9a7.9 10.4 -35 0 0 12 17.2a7.9 10.4 -35 0 0 -12 -17.2Z';

export function wordmark({ x, y, size, fill, align = 'left' }: Setting): string {
  const indent = size * 1.08;
  const left = x - (indent + measure(NAME, size)) * SHARE_LEFT_OF_X[align];
  const mark = transformed(
    `translate(${rounded(left)} ${rounded(y - size * 0.8)}) scale(${rounded(size / 67)})`,
    stroke(STROKES, fill, 9.5),
    `<path d="${WHOLE_NOTE}" fill="${fill}" fill-rule="evenodd"/>`,
  );
  return mark + lettering(NAME, { x: left + indent, y, size, fill });
}
