import { voiced } from '../../japanese';
import type { Morpheme, Piece } from '../morpheme';

export const isAffixed = ({ tag }: Morpheme) => /接尾|接頭/.test(tag);

export const okuriganaOf = ({ spelling }: Morpheme) => /[ぁ-ゖ]*$/.exec(spelling)?.[0] ?? '';

export const stemOf = ({ spelling }: Morpheme) => spelling.replace(/[ぁ-ゖ]+$/, '');

const misfit = (other: Morpheme, morpheme: Morpheme) =>
  Number(isAffixed(other) !== isAffixed(morpheme)) + 2 * Number(other.tag.includes('固有'));

/** The morphemes with the piece's spelling and other readings that could stand in its place. */
export const substitutesFor = ({ morpheme, rivals }: Piece): Morpheme[] =>
  rivals
    .map(rival => rival.morpheme)
    .filter(
      ({ reading, form }) =>
        reading !== morpheme.reading && form.slice(0, 2) === morpheme.form.slice(0, 2),
    )
    .sort((a, b) => misfit(a, morpheme) - misfit(b, morpheme));

export function readAs(piece: Piece, reading: string): Morpheme | undefined {
  const { morpheme } = piece;
  if (morpheme.reading === reading) return morpheme;
  const other = substitutesFor(piece).find(substitute => substitute.reading === reading);
  return other ?? (voiced(morpheme.reading) === reading ? { ...morpheme, reading } : undefined);
}
