import { countBy } from 'es-toolkit/array/countBy';
import { isCredit, isDebris } from './debris';
import { languageOf } from './languages';
import type { PlacedLine } from './passages';

const TITLE_AND_ARTIST = /\S\s[-–—]\s\S|^[^가-힣/／]+\s[/／]\s[^가-힣]+$/;
const POST_TITLE = /[\s[(【](?:가사|歌詞|lyrics)[\])】]?$/i;
const MAX_HEADING_LINES = 3;
/** It takes this many Korean lines to show that a post leaves no sung line without one. */
const TELLING_KOREAN_LINES = 6;
/** A timed file shows its heading during the first seconds of the introduction. */
const HEADING_UNTIL_MS = 5000;

const isEarly = ({ startMs }: PlacedLine) => (startMs ?? 0) <= HEADING_UNTIL_MS;

/** In a post that has Korean under every Japanese line, the opening paragraphs without any. */
function untranslatedOpening(lines: PlacedLine[]): PlacedLine[] {
  const languages = lines.map(({ text }) => languageOf(text));
  const end =
    1 +
    languages.findLastIndex(
      (each, index) => each === 'japanese' && languages[index + 1] !== 'korean',
    );
  const { japanese: titles = 0 } = countBy(languages.slice(0, end), each => each);
  const { japanese = 0, korean = 0 } = countBy(languages.slice(end), each => each);
  const standsApart =
    lines[end]?.startMs === null && lines[end]?.passage !== lines[end - 1]?.passage;
  const isEvident =
    titles <= MAX_HEADING_LINES && japanese > titles && korean >= TELLING_KOREAN_LINES;
  return standsApart && isEvident ? lines.slice(0, end) : [];
}

/** The lines that name the song: above the opening credits, set apart, or as "artist - title". */
export function headingOf(lines: PlacedLine[]): PlacedLine[] {
  const worded = lines.filter(({ text }) => !isDebris(text));
  const credit = lines.findIndex(({ text }) => isCredit(text));
  const above = lines.slice(0, Math.max(0, credit)).filter(line => worded.includes(line));
  const fits = above.length <= MAX_HEADING_LINES && above.length < worded.length / 2;
  if (above.length > 0 && fits && above.every(isEarly)) return above;

  const opening = untranslatedOpening(worded);
  if (opening.length > 0) return opening;

  const [first, ...rest] = worded;
  if (!first || !rest[0] || !isEarly(first)) return [];
  const standsOut =
    (first.passage !== rest[0].passage || languageOf(first.text) === 'japanese') &&
    TITLE_AND_ARTIST.test(first.text) &&
    !rest.some(({ text }) => TITLE_AND_ARTIST.test(text));
  return standsOut || POST_TITLE.test(first.text) ? [first] : [];
}
