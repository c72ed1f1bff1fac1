import { uniqBy } from 'es-toolkit';
import type { DraftLine, DraftToken } from '../../../../drafts/wire';

/** Indexes into a draft's lines and a line's tokens. */
export interface Place {
  line: number;
  token: number;
}

export function concernOf(word: DraftToken) {
  if (!word.meaningKo) return 'missing';
  return word.doubt && 'doubtful';
}

export const wordsIn = (lines: DraftLine[]) =>
  lines.flatMap(({ tokens, written }, line) =>
    tokens.map((word, token) => ({ line, token, word, written })),
  );

/** Where the editor has to look: each doubt once per repeated line, and each missing word once. */
export const stopsIn = (lines: DraftLine[]) =>
  uniqBy(
    wordsIn(lines).filter(({ word }) => concernOf(word)),
    ({ word, written, token }) => (word.meaningKo ? `${token} ${written}` : word.lemma),
  );

const order = (a: Place, b: Place) => a.line - b.line || a.token - b.token;

export const isSamePlace = (a: Place, b?: Place) => b !== undefined && order(a, b) === 0;

/** Both go round at the ends of the song. */
export const placeAfter = (places: Place[], from?: Place) =>
  places.find(place => from && order(place, from) > 0) ?? places[0];

export const placeBefore = (places: Place[], from?: Place) =>
  places.findLast(place => from && order(place, from) < 0) ?? places.at(-1);
