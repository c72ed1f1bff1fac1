import type { FuriganaSegment } from '@hansojeol/study';
import { maxBy } from 'es-toolkit/array/maxBy';
import { hasKanjiOrDigit, KANJI, toHiragana, withoutBracketedKana } from '../japanese';
import { splitByKanji } from './splitByKanji';

const READ = `${KANJI}\\p{Nd}`;
const NEEDS_READING = new RegExp(`([${READ}](?:[ヶヵ,.]?[${READ}]|\\p{VS})*)`, 'u');

/** Above any real word; the ways of sharing out a reading multiply with both. */
const MOST_RUNS = 11;
const LONGEST_READING = 40;

function annotateRun(run: string, reading: string): FuriganaSegment[] {
  const shares = run.length > 1 && splitByKanji(run, reading);
  if (!shares) return [{ ruby: run, rt: reading }];
  const segments: FuriganaSegment[] = [];
  for (const ruby of run) segments.push({ ruby, rt: shares[segments.length] });
  return segments;
}

const readKana = (kana: string) =>
  /^[ぁ-ゖ]*$/.test(kana)
    ? kana
    : toHiragana(withoutBracketedKana(kana).normalize('NFKC')).replace(/[〜~]/g, 'ー');

/** From `index` on, `runs` alternates kana and kanji, with kana that may be empty at both ends. */
function alignRuns(runs: string[], index: number, reading: string): FuriganaSegment[] | undefined {
  const kana = runs[index] ?? '';
  const kanji = runs[index + 1];
  const sound = readKana(kana);
  if (!reading.startsWith(sound)) return undefined;
  const plain = kana ? [{ ruby: kana }] : [];
  if (!kanji) return reading === sound ? plain : undefined;

  const isLastKanji = index + 3 === runs.length;
  const ways: FuriganaSegment[][] = [];
  for (let end = reading.length; end > sound.length && ways.length < 2; end--) {
    const rest = alignRuns(runs, index + 2, reading.slice(end));
    if (!rest) continue;
    const way = [...plain, ...annotateRun(kanji, reading.slice(sound.length, end)), ...rest];
    if (isLastKanji) return way;
    ways.unshift(way);
  }
  // The kana of 物の怪 (もののけ) fit in two places; the kanji's own readings decide.
  return ways.length > 1
    ? maxBy(ways, way => way.filter(({ ruby, rt }) => rt && splitByKanji(ruby, rt)).length)
    : ways[0];
}

/** Puts each part of a reading over its own kanji, or over the whole word where none fits. */
export function alignFurigana(surface: string, reading: string): FuriganaSegment[] {
  if (!hasKanjiOrDigit(surface) || !reading || reading === surface) return [{ ruby: surface }];
  const runs = surface.split(NEEDS_READING);
  const fits = runs.length <= MOST_RUNS && reading.length <= LONGEST_READING;
  return (fits && alignRuns(runs, 0, toHiragana(reading))) || [{ ruby: surface, rt: reading }];
}
