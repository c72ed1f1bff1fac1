import { memoize, range } from 'es-toolkit';
import { orderProbes, probeFor, SIDES, type Extent, type Probe, type Side } from './grams';
import type { Keys, SongKeys } from './keys';
import { parseQuery, type Form, type Query } from './query';

/** One way to take a query: what to ask the index, likeliest first, and how to judge its finds. */
export interface Lookup {
  probes: Probe[];
  mostSongs: number;
  /** Lower is better. Infinity is no match. */
  rank(keys: SongKeys): number;
}

export const SHORTLIST_SIZE = 60;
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

const probesOf = ({ forms }: Query, side: Side, extent: Extent) =>
  forms
    .filter(form => !(form.isGuess && extent === 'whole'))
    .map(form => probeFor(side, extent, form.key));

/** The query is a title, an artist, a tie-in or a number, or part of one. */
export function createOneNameLookup(text: string): Lookup {
  const query = parseQuery(text);
  return {
    probes: EXTENTS.flatMap(extent =>
      SIDES.flatMap(side => orderProbes(probesOf(query, side, extent))),
    ),
    mostSongs: SHORTLIST_SIZE,
    rank: keys => Math.min(rankIn(keys.title, query), rankInRest(keys, query)),
  };
}

const MAX_SPLITS = 30;
/** Enough characters for the gram that starts a name, in any script. */
const START_LENGTH = 12;

/** The query is a title with its artist or tie-in, in either order. */
export function createTwoNameLookup(text: string): Lookup {
  const isSpaced = /\s/.test(text);
  const pieces = isSpaced ? text.split(/(?<=\s)(?=\S)/) : [...text];
  const splits = range(1, Math.min(pieces.length, MAX_SPLITS)).map(index => ({
    first: pieces.slice(0, index).join(''),
    second: pieces.slice(index).join(''),
  }));
  const parseName = memoize(parseQuery);

  // With no space to show where the second name starts, the first must be complete.
  const buildProbes = (firstSide: Side, secondSide: Side) =>
    splits.flatMap(({ first, second }) => {
      const firstProbes = probesOf(parseName(first), firstSide, isSpaced ? 'part' : 'whole');
      const secondProbes = isSpaced
        ? probesOf(parseName(second), secondSide, 'part')
        : probesOf(parseName(second.slice(0, START_LENGTH)), secondSide, 'start').map(probe =>
            probe.slice(0, 1),
          );
      return firstProbes.flatMap(probe => secondProbes.map(other => [...probe, ...other]));
    });
  const probes = [...buildProbes('title', 'rest'), ...buildProbes('rest', 'title')];
  const rankPair = (keys: SongKeys, title: string, rest: string) =>
    rankIn(keys.title, parseName(title)) + rankInRest(keys, parseName(rest));
  return {
    probes: isSpaced && splits.length <= 2 ? orderProbes(probes) : probes,
    mostSongs: SHORTLIST_SIZE,
    rank: keys =>
      Math.min(
        ...splits.flatMap(({ first, second }) => [
          rankPair(keys, first, second),
          rankPair(keys, second, first),
        ]),
      ),
  };
}
