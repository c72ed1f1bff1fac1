import type { Context, Piece } from '../morpheme';

export type Step = (pieces: Piece[], context: Context) => Piece[];

/** A step that offers each place in turn to `join`, which may answer with one longer piece. */
export const joining =
  (join: (pieces: Piece[], index: number, context: Context) => Piece | undefined): Step =>
  (pieces, context) => {
    const joined: Piece[] = [];
    pieces.forEach((piece, index) => {
      if (piece.start >= (joined.at(-1)?.end ?? 0))
        joined.push(join(pieces, index, context) ?? piece);
    });
    return joined;
  };

/** The pieces from `index` on, for as long as they pass. */
export function runFrom(
  pieces: Piece[],
  index: number,
  passes: (piece: Piece) => boolean,
): Piece[] {
  const run: Piece[] = [];
  for (let piece = pieces[index]; piece && passes(piece); piece = pieces[index + run.length])
    run.push(piece);
  return run;
}

const REACH = 14;

/** The text around a word, with _ in its place, which is what context rules match. */
export const surroundings = (text: string, start: number, end: number) =>
  `${text.slice(Math.max(start - REACH, 0), start)}_${text.slice(end, end + REACH)}`;
