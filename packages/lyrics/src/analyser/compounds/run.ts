import { GAP, is, spellingOf, type Piece } from '../morpheme';

/** Neighbouring pieces that may be one word. */
export interface Run {
  parts: Piece[];
  first: Piece;
  last: Piece;
  /** The spelling of all but the last part. */
  lead: string;
  previous: Piece | undefined;
  next: Piece | undefined;
}

const MOST_PIECES = 6;

export const isWord = (piece?: Piece): piece is Piece => !!piece && piece.morpheme.tag !== GAP;

/** In 夢見 + た the ending shows that 見 is a verb, not the end of a noun. */
export const isBeforeEnding = ({ next }: Run) =>
  is(next, /^(助動詞|助詞,接続助詞|動詞,[非接])/) &&
  !/ダ|デス/.test(next?.morpheme.conjugation ?? '');

/** The runs that start at `index`, longest first. `canGrow` says whether a word could start so. */
export function runsAt(
  pieces: Piece[],
  index: number,
  canGrow: (lead: string, last: Piece) => boolean,
): Run[] {
  const [previous, first] = [pieces[index - 1], pieces[index]];
  const runs: Run[] = [];
  if (!isWord(first)) return runs;
  let lead = first.morpheme.spelling;
  for (let end = index + 2; end - index <= MOST_PIECES; end++) {
    const last = pieces[end - 1];
    if (!isWord(last) || !canGrow(lead, last)) break;
    const parts = pieces.slice(index, end);
    runs.unshift({ parts, first, last, lead, previous, next: pieces[end] });
    lead = spellingOf(parts);
  }
  return runs;
}
