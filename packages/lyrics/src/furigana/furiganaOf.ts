import type { FuriganaSegment } from '@hansojeol/study';
import { maxBy } from 'es-toolkit';
import { KANJI, toHiragana, withoutBracketedKana } from '../japanese';
import { splitByKanji } from './splitByKanji';

const READ = `${KANJI}\\p{Nd}`;
const NEEDS_READING = new RegExp(`([${READ}](?:[ヶヵ,.]?[${READ}]|\\p{VS})*)`, 'u');

/** Above any real word; the ways of sharing out a reading multiply with both. */
const MOST_RUNS = 11;
const LONGEST_READING = 40;

function overRun(run: string, reading: string): FuriganaSegment[] {
  const shares = run.length > 1 && splitByKanji(run, reading);
  return shares
    ? [...run].map((ruby, i) => ({ ruby, rt: shares[i] }))
    : [{ ruby: run, rt: reading }];
}

/** `runs` alternates kana and kanji, starting and ending with kana that may be empty. */
function align(
  [kana = '', kanji, ...runs]: string[],
  reading: string,
): FuriganaSegment[] | undefined {
  const sound = toHiragana(withoutBracketedKana(kana).normalize('NFKC')).replace(/[〜~]/g, 'ー');
  if (!reading.startsWith(sound)) return undefined;
  const plain = kana ? [{ ruby: kana }] : [];
  if (!kanji) return reading === sound ? plain : undefined;

  const isLast = runs.length === 1 && !runs[0];
  const ways: FuriganaSegment[][] = [];
  for (let end = reading.length; end > sound.length; end--) {
    const rest = align(runs, reading.slice(end));
    if (rest)
      ways.unshift([...plain, ...overRun(kanji, reading.slice(sound.length, end)), ...rest]);
    if (isLast || ways.length > 1) break;
  }
  // The kana of 物の怪 (もののけ) fit in two places; the kanji's own readings decide.
  return ways.length > 1
    ? maxBy(ways, way => way.filter(({ ruby, rt }) => rt && splitByKanji(ruby, rt)).length)
    : ways[0];
}

/** Puts each part of a reading over its own kanji, or over the whole word where none fits. */
export function furiganaOf(surface: string, reading: string): FuriganaSegment[] {
  const runs = surface.split(NEEDS_READING);
  if (runs.length === 1 || !reading || reading === surface) return [{ ruby: surface }];
  const fits = runs.length <= MOST_RUNS && reading.length <= LONGEST_READING;
  return (fits && align(runs, toHiragana(reading))) || [{ ruby: surface, rt: reading }];
}
