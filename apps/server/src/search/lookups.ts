import { range, uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import {
  beatsOf,
  probeFor,
  probesAround,
  publishedFirst,
  skeletonGram,
  type Extent,
  type Probe,
  type Side,
} from './grams';
import type { Keys, SongKeys } from './keys';
import { parseQuery, skeletonOfQuery, type Form, type Query } from './query';

/** One way to take a query: what to ask the index, likeliest first, and how to judge its finds. */
export interface Lookup {
  probes: Probe[];
  /** Lower is better. Infinity is no match. */
  rank(keys: SongKeys): number;
}

const SIDES: Side[] = ['title', 'rest'];
const EXTENTS: Extent[] = ['whole', 'start', 'part'];

/** How much of a name matches counts most, then which name it is, then how it was spelled. */
const EXTENT_RANK = { whole: 0, start: 100, part: 200 };
const FIELD_RANK = { title: 0, artist: 10, note: 20 };

function extentRank(part: string, { key, isGuess }: Form): number {
  if (part === key && !isGuess) return EXTENT_RANK.whole;
  if (part.startsWith(key)) return EXTENT_RANK.start;
  return part.includes(key) ? EXTENT_RANK.part : Infinity;
}

function rankIn({ parts, spelled }: Keys, query: Query): number {
  let best = Infinity;
  for (const form of query.forms) {
    for (const part of parts) best = Math.min(best, extentRank(part, form));
  }
  if (best === Infinity) return best;
  if ([...parts, ...spelled].some(key => key.includes(query.written))) return best;
  return best + (spelled.some(key => key.includes(query.spelled)) ? 1 : 2);
}

const rankInRest = ({ artist, note }: SongKeys, query: Query) =>
  Math.min(rankIn(artist, query) + FIELD_RANK.artist, rankIn(note, query) + FIELD_RANK.note);

/** The query is a title, an artist, a tie-in or a number, or part of one. */
function asOneName(text: string): Lookup {
  const query = parseQuery(text);
  const probesOf = (extent: Extent, side: Side) =>
    query.forms.map(({ key }) => probeFor(side, extent, key));
  return {
    probes: EXTENTS.flatMap(extent =>
      SIDES.flatMap(side => publishedFirst(probesOf(extent, side))),
    ),
    rank: keys => Math.min(rankIn(keys.title, query), rankInRest(keys, query)),
  };
}

const MOST_CUTS = 16;

/** Between words or, where there is no space, between any two characters. */
function halvesOf(text: string): [string, string][] {
  const pieces = /\s/.test(text) ? text.split(/(?<=\s)(?=\S)/) : [...text];
  const isName = (half: string) =>
    /\p{sc=Han}|[\p{L}\p{N}].*[\p{L}\p{N}]/u.test(half) || /\s/.test(text);
  const spare = Math.max(0, Math.floor((pieces.length - MOST_CUTS) / 2));
  return range(1 + spare, pieces.length - spare)
    .map((cut): [string, string] => [pieces.slice(0, cut).join(''), pieces.slice(cut).join('')])
    .filter(halves => halves.every(isName));
}

/** The query is a title with its artist or tie-in, in either order. */
function asTwoNames(text: string): Lookup {
  const pairs = halvesOf(text).flatMap(([first, second]) => {
    const [a, b] = [parseQuery(first), parseQuery(second)];
    return [
      { title: a, rest: b },
      { title: b, rest: a },
    ];
  });
  // Every name in kana or Hangul is also indexed by its sound, which halves the probes.
  const probesOf = (side: Side, { forms }: Query) =>
    forms
      .filter(({ key }) => forms.length === 1 || !/^[ぁ-ゖㄱ-ㅣ]*[ぁ-ゖㅏ-ㅣ][ㄱ-ㅎ]*$/.test(key))
      .map(({ key }) => probeFor(side, 'part', key));
  return {
    probes: publishedFirst(
      pairs.flatMap(({ title, rest }) =>
        probesOf('title', title).flatMap(probe =>
          probesOf('rest', rest).map(other => [...probe, ...other]),
        ),
      ),
    ),
    rank: keys =>
      Math.min(
        ...pairs.map(({ title, rest }) => rankIn(keys.title, title) + rankInRest(keys, rest)),
      ),
  };
}

/** The share of a name's letters that may be wrong. */
const MOST_WRONG = 0.34;
const FEWEST_BEATS = 3;

/** The query is a whole title or artist with a slip, another reading or Korean vowels in it. */
function asNearMiss(text: string): Lookup {
  const { written, sound } = parseQuery(text);
  // A number that is one off is another song, and % and _ must not pass for any letter.
  if (/^\d+$|\d{4}|[%_]/.test(written)) return { probes: [], rank: () => Infinity };
  const wanted = uniq([sound, written]).filter(key => beatsOf(key).length >= FEWEST_BEATS);
  const skeleton = /[가-힣ァ-ヺ]/.test(text) ? skeletonOfQuery(text) : '';

  function wrongShare({ parts, skeletons }: Keys): number {
    const shares = wanted.flatMap(key =>
      parts.map(part => distance(key, part) / Math.max(key.length, part.length)),
    );
    const share = Math.min(1, ...shares);
    const counted = skeletons.includes(skeleton) ? share / Math.min(skeleton.length, 3) : share;
    return counted <= MOST_WRONG ? counted : Infinity;
  }
  return {
    probes: SIDES.flatMap(side => [
      ...(skeleton ? [[skeletonGram(side, skeleton)]] : []),
      ...wanted.flatMap(key => probesAround(side, key)),
    ]),
    rank: ({ title, artist }) => Math.min(wrongShare(title), wrongShare(artist)),
  };
}

/** Each is tried only if those before it find nothing. */
export const LOOKUPS = [asOneName, asTwoNames, asNearMiss];
