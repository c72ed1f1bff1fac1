import { CARD_SIZE, type CardFace } from './face';
import { GRADE_LOOKS } from './looks';
import { fitLine, fitTitle } from './text/fit';
import { lettering, measure } from './text/lettering';
import { wordmark } from './wordmark';

const ARTIST_SIZE = 28;
const ARTIST_LINE = 42;
const TITLE_LEADING = 1.22;
const FOOTER_SIZE = 24;
const QUIETER = 0.88;

interface Place {
  margin: number;
  y: number;
}

/** The title over the artist, centred on `y` as one block. */
export function names(
  { title, artist }: CardFace,
  { margin, y, align, fill }: Place & { align: 'left' | 'centre'; fill: string },
): string {
  const width = CARD_SIZE.width - 2 * margin;
  const x = align === 'left' ? margin : CARD_SIZE.width / 2;
  const { size, lines } = fitTitle(title, width);
  const byline = fitLine(artist, ARTIST_SIZE, width);
  const titleHeight = lines.length * size * TITLE_LEADING;
  const top = y - (titleHeight + (byline ? ARTIST_LINE : 0)) / 2;
  return [
    ...lines.map((line, index) =>
      lettering(line, { x, y: top + size * (1 + index * TITLE_LEADING), size, fill, align }),
    ),
    lettering(byline, {
      x,
      y: top + titleHeight + 34,
      size: ARTIST_SIZE,
      fill,
      opacity: QUIETER,
      align,
    }),
  ].join('');
}

/** The grade, the date and the wordmark, on the baseline `y`. */
export function footer(
  { grade, earnedOn }: CardFace,
  { margin, y, fill }: Place & { fill: string },
): string {
  const { name } = GRADE_LOOKS[grade];
  const type = { y, size: FOOTER_SIZE, fill };
  return [
    lettering(name, { ...type, x: margin }),
    lettering(earnedOn.replaceAll('-', '.'), {
      ...type,
      x: margin + measure(name, FOOTER_SIZE) + 14,
      opacity: QUIETER,
    }),
    wordmark({ ...type, x: CARD_SIZE.width - margin, align: 'right' }),
  ].join('');
}
