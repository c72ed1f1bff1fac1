import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { hasKanji } from '../japanese';
import { readLines, type Resources } from './analyseLines';
import { GAP, type Piece } from './morpheme';
import { getSound } from './tokens/createToken';

const MOST_READINGS = 4;
/** Dearer than this, a reading is known only to JMdict, and as a rare one. */
const RARE = 13_000;

/** The likeliest reading, then those that differ from it in one word. */
export function listReadings(source: string, resources: Resources): string[] {
  const [state] = readLines([source], resources);
  if (!state) return [];
  const { line, pieces } = state;
  const sounds = pieces.map(piece =>
    piece.morpheme.tag === GAP
      ? source.slice(line.starts[piece.start], line.ends[piece.end - 1])
      : getSound(piece, line.text),
  );
  const isOpen = ({ morpheme, readBy }: Piece) =>
    readBy !== 'author' && hasKanji(morpheme.spelling);
  const changes = pieces.flatMap((piece, index) =>
    (isOpen(piece) ? piece.rivals : [])
      .filter(({ morpheme, cost }) => cost < RARE && !morpheme.form === !piece.morpheme.form)
      .map(({ morpheme, cost }) => ({ index, reading: morpheme.reading, cost })),
  );
  const others = uniqBy(sortBy(changes, ['cost']), ({ index, reading }) => index + reading)
    .filter(({ index, reading }) => reading !== sounds[index])
    .slice(0, MOST_READINGS - 1);
  return [sounds, ...others.map(({ index, reading }) => sounds.with(index, reading))].map(each =>
    each.join(''),
  );
}
