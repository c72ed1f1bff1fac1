import type { Context, Piece } from './morpheme';

export type Step = (pieces: Piece[], context: Context) => Piece[];

/**
 * A step that offers each place in turn to `join`, which may answer with one longer piece.
 * Lines that do not match `sign` have nothing to join.
 */
export const joining =
  (
    sign: RegExp,
    join: (pieces: Piece[], index: number, context: Context) => Piece | undefined,
  ): Step =>
  (pieces, context) => {
    if (!sign.test(context.text)) return pieces;
    const joined: Piece[] = [];
    let end = 0;
    for (let index = 0, piece = pieces[0]; piece; piece = pieces[++index]) {
      if (piece.start < end) continue;
      const whole = join(pieces, index, context) ?? piece;
      joined.push(whole);
      end = whole.end;
    }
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
