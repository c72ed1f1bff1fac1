import { crc32 } from 'node:zlib';
import type { Keys, SongKeys } from './keys';

/** Grams that one song must all have. They are hashed, so whatever they find is checked again. */
export type Probe = number[];

/** The index tells a song's title from the rest: its artist and its notes. */
export type Side = 'title' | 'rest';

export type Extent = 'whole' | 'start' | 'part';

const START = '\x02';
const END = '\x03';
const SEEDS = { title: 1, rest: 2 };

const gram = (side: Side, text: string) => crc32(text, SEEDS[side]) | 0;

/** Marks the songs with lyrics, which a common query must not crowd out. */
export const PUBLISHED = 0;

export const publishedFirst = (probes: Probe[]) => [
  ...probes.map(probe => [...probe, PUBLISHED]),
  ...probes,
];

/** An open syllable, or else one character. */
export const beatsOf = (key: string): string[] =>
  key.match(/[ㄱ-ㅎ][ㅏ-ㅣ]|[GDBJSNMRHYW][AIUEO]|./gu) ?? [];

const pairsIn = (side: Side, beats: string[]) =>
  beats.slice(1).map((beat, index) => gram(side, `${beats[index]} ${beat}`));

/** One sound or one consonant is in nearly every song, so it is looked for only at the start. */
const standsAlone = (beat: string) => !/^(?:[A-Z]+|[ㄱ-ㅎ])$/.test(beat);

const wholeGram = (side: Side, key: string) => gram(side, START + key + END);

export const skeletonGram = (side: Side, skeleton: string) => gram(side, END + skeleton);

export function gramsOf({ title, artist, note }: SongKeys): number[] {
  const grams = new Set<number>();
  function add(side: Side, { parts, skeletons }: Keys) {
    for (const skeleton of skeletons) grams.add(skeletonGram(side, skeleton));
    for (const key of parts) {
      grams.add(wholeGram(side, key));
      let previous = START;
      for (const beat of [...beatsOf(key), END]) {
        grams.add(gram(side, `${previous} ${beat}`));
        // For a query that stops at the consonant of its last syllable.
        if (beat.length > 1) grams.add(gram(side, `${previous} ${beat.charAt(0)}`));
        if (beat !== END && standsAlone(beat)) grams.add(gram(side, beat));
        previous = beat;
      }
    }
  }
  add('title', title);
  add('rest', artist);
  add('rest', note);
  return [...grams];
}

/** More grams than these would cost time and narrow nothing. */
const MOST_GRAMS = 12;

const trimmed = (grams: Probe) =>
  grams.toSpliced(MOST_GRAMS / 2, Math.max(0, grams.length - MOST_GRAMS));

export function probeFor(side: Side, extent: Extent, key: string): Probe {
  if (extent === 'whole') return [wholeGram(side, key)];
  const beats = beatsOf(key);
  if (extent === 'part' && beats.length > 1) return trimmed(pairsIn(side, beats));
  if (extent === 'part' && standsAlone(key)) return [gram(side, key)];
  return trimmed(pairsIn(side, [START, ...beats]));
}

/** Each leaves out another stretch of the key, where the mistake may be. */
export function probesAround(side: Side, key: string): Probe[] {
  const beats = beatsOf(key);
  const pairs = pairsIn(side, [START, ...beats, END]);
  const width = Math.ceil(beats.length * 0.3);
  const step = Math.max(1, width - 1);
  const probes: Probe[] = [];
  for (let from = 0; from + width < beats.length + step; from += step) {
    probes.push(trimmed(pairs.toSpliced(Math.min(from, beats.length - width), width + 1)));
  }
  return probes;
}
