import { isCredit, isDebris } from './debris';
import type { PlacedLine } from './passages';

const TITLE_AND_ARTIST = /\S\s[-–—/／]\s\S/;
const POST_TITLE = /[\s[(【](?:가사|歌詞|lyrics)[\])】]?$/i;
const MAX_HEADING_LINES = 3;
/** A timed file shows its heading during the first seconds of the introduction. */
const HEADING_UNTIL_MS = 5000;

const isEarly = ({ startMs }: PlacedLine) => (startMs ?? 0) <= HEADING_UNTIL_MS;

/** The lines that name the song: those above the opening credits, or a lone "artist - title". */
export function headingOf(lines: PlacedLine[]): PlacedLine[] {
  const worded = lines.filter(({ text }) => !isDebris(text));
  const credit = lines.findIndex(({ text }) => isCredit(text));
  const above = lines.slice(0, Math.max(0, credit)).filter(line => worded.includes(line));
  const fits = above.length <= MAX_HEADING_LINES && above.length < worded.length / 2;
  if (above.length > 0 && fits && above.every(isEarly)) return above;

  const [first, ...rest] = worded;
  if (!first || !rest[0] || !isEarly(first)) return [];
  const standsOut =
    first.passage !== rest[0].passage &&
    TITLE_AND_ARTIST.test(first.text) &&
    !rest.some(({ text }) => TITLE_AND_ARTIST.test(text));
  return standsOut || POST_TITLE.test(first.text) ? [first] : [];
}
