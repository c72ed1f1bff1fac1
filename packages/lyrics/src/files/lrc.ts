import { decodeHTMLStrict } from 'entities';
import { Lrc } from 'lrc-kit';
import { isDebris } from './debris';
import { checkRowCount } from './limits';
import { inTimeOrder, paragraphsOf, untimed, type Passage, type TimedPassage } from './passages';

/** Also with hours or a decimal comma, which lrc-kit does not read. */
const STAMP = /\[ *(?:(\d{1,2}):(?=\d+:\d+[.,]))?(\d{1,3}):(\d{1,2})(?:[.,:](\d{1,6}))? *\]/g;
const LABEL_BEFORE_STAMP = /^\[[^\]\d][^\]]*\]\s*(?=\[\d)/;
/** As in a video's transcript or comments: "1:05 …". */
const BARE_STAMP = /^\(?(\d{1,2}:\d\d(?:\.\d{1,3})?)\)?(?=\s)/gm;
const STAMP_ABOVE_ITS_LINE = /^(\[[\d:.]+\])\n(?=[^[\n])/gm;
const STAMPED = /^\[\d{1,4}:\d{1,2}\.\d+\]/;
const WORD_TAG = / ?[<[](\d{1,4}:\d{1,2}(?:[.:]\d+)?)[>\]] ?/g;
const LAST_WORD_TAG = new RegExp(`${WORD_TAG.source}$`);
/** Who sings, in duet files: male, female, duet, or a numbered voice. */
const VOICE = /^(?:[MFD]|v\d):\s*/;
/** A title shown this early is a heading, not a song that opens with its own name. */
const HEADING_BEFORE_MS = 1000;

const inStandardForm = (line: string) =>
  line
    .trim()
    .replace(
      STAMP,
      (_, hours = '0', minutes: string, seconds: string, fraction = '0') =>
        `[${Number(hours) * 60 + Number(minutes)}:${seconds}.${fraction}]`,
    )
    .replace(LABEL_BEFORE_STAMP, '');

const isStamped = (line: string) => STAMPED.test(line);

/** The lines of the file, with each stamp in standard form at the start of what it times. */
function standardLines(text: string): string[] {
  const bareStamps = text.match(BARE_STAMP)?.length ?? 0;
  const isTranscript = bareStamps > 2 && bareStamps >= text.split(/\n+/).length / 5;
  const lines = (isTranscript ? text.replace(BARE_STAMP, '[$1]') : text)
    .split('\n')
    .map(inStandardForm);
  const standard = lines.join('\n').replace(STAMP_ABOVE_ITS_LINE, '$1');
  const lostItsBreaks = lines.filter(isStamped).length === 1;
  return standard.split(lostItsBreaks ? /\n| (?=\[[\d:.]+\]\S)/ : '\n');
}

// lrc-kit's own handling of word tags drops the spaces between words, and skips a line at 00:00.
const parse = (text: string) => Lrc.parse(text, { enhanced: false });

const withoutMarkup = (content: string) =>
  decodeHTMLStrict(content)
    .replace(WORD_TAG, tag => (tag.includes(' ') ? ' ' : ''))
    .trim()
    .replace(VOICE, '');

function readTags(lines: string[]) {
  const { info } = parse(
    lines
      .filter(line => !isStamped(line))
      .join('\n')
      .replaceAll('][', ']\n['),
  );
  const tags = new Map(Object.entries(info).map(([key, value]) => [key.toLowerCase(), value]));
  const offset = /^[+-]?\d{1,7}/.exec(tags.get('offset') ?? '');
  return { names: [tags.get('ti'), tags.get('ar')], offsetMs: Number(offset?.[0] ?? 0) };
}

/** One passage for each stamp, holding its line and the unstamped lines under it. */
function readStamped(lines: string[], { names, offsetMs }: ReturnType<typeof readTags>) {
  const toMs = (seconds: number) => Math.max(0, Math.round(seconds * 1000) - offsetMs);
  const passages: TimedPassage[] = [];
  let latest: TimedPassage[] = [];
  let rowCount = 0;

  for (const line of lines.filter(Boolean)) {
    if (isStamped(line)) {
      latest = parse(line).lyrics.map(({ timestamp, content }) => {
        const startMs = toMs(timestamp);
        const text = withoutMarkup(content);
        const [lastTag] = parse(`[${LAST_WORD_TAG.exec(content)?.[1] ?? ''}]`).lyrics;
        const endMs = lastTag && toMs(lastTag.timestamp) > startMs ? toMs(lastTag.timestamp) : null;
        const isHeading = startMs < HEADING_BEFORE_MS && names.includes(text);
        return { startMs, lines: isHeading ? [] : [{ text, startMs, endMs }] };
      });
      passages.push(...latest);
    } else {
      for (const passage of latest) passage.lines.push(untimed(line));
    }
    rowCount += latest.length;
    checkRowCount(rowCount);
  }
  return passages;
}

/** A stamp with nothing to sing marks where the line before it ends. */
function endAtMarker(passage: Passage, next: Passage = []): Passage {
  const markerMs = next.every(({ text }) => isDebris(text)) ? next[0]?.startMs : null;
  return passage.map(line =>
    line.startMs === null ? line : { ...line, endMs: line.endMs ?? markerMs ?? null },
  );
}

/** Gives undefined for text without time stamps. */
export function readLrc(text: string): Passage[] | undefined {
  const lines = standardLines(text);
  const start = lines.findIndex(isStamped);
  if (start < 0) return undefined;
  const end = [...lines, ''].indexOf('', lines.findLastIndex(isStamped));
  const timed = inTimeOrder(readStamped(lines.slice(start, end), readTags(lines)));
  return [
    ...paragraphsOf(lines.slice(0, start)),
    ...timed.map((passage, index) => endAtMarker(passage, timed[index + 1])),
    ...paragraphsOf(lines.slice(end)),
  ];
}
