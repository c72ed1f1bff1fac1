import { crc32 } from 'node:zlib';
import { range, uniq } from 'es-toolkit';
import type { Keys, SongKeys } from './keys';

/** Grams that one song must all have. They are hashed, so whatever they find is checked again. */
export type Probe = number[];

/** The index tells a song's title from the rest: its artist and its notes. */
export const SIDES = ['title', 'rest'] as const;
export type Side = (typeof SIDES)[number];

export type Extent = 'whole' | 'start' | 'part';

const START = '\x02';
const END = '\x03';
const SEEDS = { title: 1, rest: 2 };

const gram = (side: Side, text: string) => crc32(text, SEEDS[side]) | 0;

/** Marks the songs with lyrics, which a common query must not crowd out. */
export const PUBLISHED = 0;

/** Marks one song in `SAMPLE_INTERVAL`. */
export const SAMPLED = 1;
const SAMPLE_INTERVAL = 32;

export const isSampled = (songId: string) => crc32(songId) % SAMPLE_INTERVAL === 0;

/**
 * Published songs come first. GIN reads every match before it returns one, so a single gram is
 * then tried on the sample. A very common gram fills the shortlist there, and its full probe
 * never runs.
 */
export const orderProbes = (probes: Probe[]) => [
  ...probes.map(probe => [...probe, PUBLISHED]),
  ...probes.flatMap(probe => (probe.length === 1 ? [[...probe, SAMPLED], probe] : [probe])),
];

/** An open syllable, or else one character. */
export const beatsOf = (key: string): string[] =>
  key.match(/[ㄱ-ㅎ][ㅏ-ㅣ]|[GDBJSNMRHYW][AIUEO]|./gu) ?? [];

const wholeGram = (side: Side, key: string) => gram(side, START + key + END);

export const skeletonGram = (side: Side, skeleton: string) => gram(side, END + skeleton);

const GRAM_BEATS = 3;

/** One sound or two initials are in most songs, so they are looked for only at a name's start. */
const TOO_COMMON = /^(?:[GDBJSNMRHYW]?[AIUEO]?[GDBJSNMRHYW]?|X|[ㄱ-ㅎ]{1,2}|[ㅏ-ㅣ])$/;

/** Every run of up to three beats, and also how the key starts and how it ends. */
function piecesOf(key: string): string[] {
  const beats = beatsOf(key);
  const pieces = [1, 2].map(length => beats.slice(-length).join('') + END);
  // Letter by letter, for a query that stops inside a syllable.
  let opening = START;
  for (const letter of beats.slice(0, GRAM_BEATS).join('')) pieces.push((opening += letter));
  for (const from of beats.keys()) {
    let run = '';
    for (const beat of beats.slice(from, from + GRAM_BEATS)) {
      if (!TOO_COMMON.test((run += beat))) pieces.push(run);
    }
  }
  return pieces;
}

export function gramsOf({ title, artist, note }: SongKeys): number[] {
  const gramsOn = (side: Side, { parts, skeletons }: Keys) => [
    ...parts.map(key => wholeGram(side, key)),
    ...uniq(parts.flatMap(piecesOf)).map(piece => gram(side, piece)),
    ...skeletons.map(skeleton => skeletonGram(side, skeleton)),
  ];
  return [...gramsOn('title', title), ...gramsOn('rest', artist), ...gramsOn('rest', note)];
}

/** Taken from the far end, which the opening gram says nothing of. More would narrow nothing. */
function runsIn(side: Side, beats: string[]): Probe {
  const ends = range(beats.length, GRAM_BEATS - 1, -2).slice(0, 4);
  return ends.map(end => gram(side, beats.slice(end - GRAM_BEATS, end).join('')));
}

/** A last consonant may be a final or the start of the next syllable, so no run can include it. */
const settledBeats = (key: string) =>
  beatsOf(key.replace(/(?<=[A-Zㅏ-ㅣ])[GDBJSNMRHYWㄱ-ㅎ]+$/, ''));

export function probeFor(side: Side, extent: Extent, key: string): Probe {
  if (extent === 'whole') return [wholeGram(side, key)];
  const beats = settledBeats(key);
  const head = beats.slice(0, GRAM_BEATS).join('');
  const isAnywhere = extent === 'part' && !TOO_COMMON.test(head);
  const first = isAnywhere ? head : START + beatsOf(key).slice(0, GRAM_BEATS).join('');
  return [gram(side, first), ...runsIn(side, beats.slice(1))];
}

/** Each leaves out another stretch of the key, where the mistake may be. */
export function probesAround(side: Side, key: string): Probe[] {
  const beats = beatsOf(key);
  const widest = Math.ceil(beats.length * 0.3);
  // Little is left of a short key, so a single slip gets narrower probes of its own.
  const gaps = (widest === 2 ? [1, 2] : [widest]).flatMap(width => {
    const last = beats.length - width;
    return [...range(0, last, Math.max(1, width - 1)), last].map(from => ({ from, width }));
  });
  return gaps.map(({ from, width }) => {
    const [before, after] = [beats.slice(0, from).join(''), beats.slice(from + width)];
    const ending = after.length > 0 ? [gram(side, after.slice(-2).join('') + END)] : [];
    return [...(before ? probeFor(side, 'start', before) : []), ...runsIn(side, after), ...ending];
  });
}
