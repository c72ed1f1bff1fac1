import { Refusal } from '@hansojeol/study';
import { decodeHTMLStrict } from 'entities';
import { memoize } from 'es-toolkit/function/memoize';
import { parseSync, type Cue } from 'subtitle';
import { checkRowCount } from './limits';
import { inTimeOrder, type FileLine, type Passage, type TimedPassage } from './passages';

const TIME = String.raw`((?:\d{1,2}:)?\d{1,2}:\d{1,2})(?:[,.:](\d{1,3}))?`;
const TIMING = new RegExp(String.raw`^[ \t]*${TIME}[ \t]*--?>[ \t]*${TIME}(?:[ \t].*)?$`, 'm');
const TIMING_ATTEMPT = /^\d+:.*-->|-->\s*\d+:|^\d+:\d+:\d+[,.]\d+/;
const VTT_HEADER = /^\s*WEBVTT/;
const VTT_ASIDE = /^(?:NOTE|STYLE|REGION)(?:\s|$)/;

const RUBY = /<ruby[^<>]*>(.{0,500}?)<\/ruby>/gi;
const RUBY_BRACKET = /<rp>[^<]*<\/rp>/gi;
const RUBY_READING = /<rt[^<>]*>([^<]*)(?:<\/rt>)?/gi;
const TAG = /<\/?(?:[bcisuv]|em|strong|font|span|lang|ruby|rb)(?:[ .][^<>]*)?>|<[\d:.]+>/gi;
/** Positions and colours left over from an ASS file: {\an8}. */
const ASS_OVERRIDE = /\{\\[^{}]*\}/g;
/** Nobody sings a line this fast; such a cue only carries the line before it on. */
const FLICKER_MS = 100;

/** `subtitle` wants exactly this form, and would read 01,5 as 1,005 ms. */
function inStandardForm(line: string, index: number): string {
  const [, start, startFraction = '', end, endFraction = ''] = TIMING.exec(line) ?? [];
  if (start)
    return `${start},${startFraction.padEnd(3, '0')} --> ${end},${endFraction.padEnd(3, '0')}`;
  if (TIMING_ATTEMPT.test(line)) {
    throw new Refusal('invalid', `자막 파일 ${index + 1}번째 줄의 시간 표시가 잘못되었어요.`);
  }
  return line.trim();
}

/** `subtitle` throws on, or takes for lyrics, whatever is not a cue: styles, notes, cue names. */
function onlyCues(text: string): string {
  const fromTiming = (part: string) => part.slice(Math.max(0, part.search(TIMING)));
  const standard = text.split('\n').map(inStandardForm).join('\n');
  if (!TIMING.test(standard)) return '';
  const blocks = fromTiming(standard).split(/\n{2,}/);
  const cues = VTT_HEADER.test(text)
    ? blocks.filter(block => !VTT_ASIDE.test(block)).map(fromTiming)
    : blocks;
  // Indented, a lyric that begins with NOTE is not taken for a comment.
  return cues.join('\n\n').replace(/^NOTE/gm, ' NOTE');
}

function inlineReading(_: string, ruby: string): string {
  const reading = [...ruby.matchAll(RUBY_READING)].map(([, kana]) => kana).join('');
  const base = ruby.replace(RUBY_BRACKET, '').replace(RUBY_READING, '');
  return reading ? `${base}(${reading})` : base;
}

const textsOf = (cue: Cue) =>
  decodeHTMLStrict(cue.text.replace(RUBY, inlineReading).replace(TAG, '').replace(ASS_OVERRIDE, ''))
    .split(/\n|\\N/)
    .map(text => text.trim())
    .filter(Boolean);

/** Karaoke colouring and rolling captions draw one sung line again in cue after cue. */
function redraws(cue: Cue, earlier: Cue): boolean {
  const flickers = [cue, earlier].some(({ start, end }) => end - start < FLICKER_MS);
  const recoloured = cue.text !== earlier.text && textsOf(cue).join() === textsOf(earlier).join();
  return (
    cue.start > earlier.start && cue.start - earlier.end < FLICKER_MS && (flickers || recoloured)
  );
}

export const isCaptions = (text: string) => VTT_HEADER.test(text) || TIMING.test(text);

/** Reads SRT and WebVTT. */
export function readCaptions(text: string): Passage[] {
  const cues = parseSync(onlyCues(text)).flatMap(node => (node.type === 'cue' ? [node.data] : []));
  const passages: TimedPassage[] = [];
  const lastShown = new Map<string, { cue: Cue; line: FileLine }>();
  let rowCount = 0;

  for (const cue of cues) {
    const times = { startMs: cue.start, endMs: cue.end > cue.start ? cue.end : null };
    const fresh: FileLine[] = [];
    const carried: FileLine[] = [];
    const texts = textsOf(cue);
    checkRowCount(rowCount + texts.length);
    const isRedrawOf = memoize((earlier: Cue) => redraws(cue, earlier));
    for (const text of texts) {
      const shown = lastShown.get(text);
      const line = shown && isRedrawOf(shown.cue) ? shown.line : { text, ...times };
      (line === shown?.line ? carried : fresh).push(line);
      lastShown.set(text, { cue, line });
    }
    if (fresh.length > 0) passages.push({ startMs: cue.start, lines: fresh });
    else for (const line of carried) line.endMs = times.endMs ?? line.endMs;
    rowCount += fresh.length;
  }
  return inTimeOrder(passages);
}
