import { isHiraganaUnit, voiced } from '../../japanese';
import type { Morpheme, Piece } from '../morpheme';

export const isAffixed = ({ tag }: Morpheme) => /接尾|接頭/.test(tag);

function getStemLength(spelling: string): number {
  let length = spelling.length;
  while (length > 0 && isHiraganaUnit(spelling.charCodeAt(length - 1))) length--;
  return length;
}

export const getOkurigana = ({ spelling }: Morpheme) => spelling.slice(getStemLength(spelling));

export const getStem = ({ spelling }: Morpheme) => spelling.slice(0, getStemLength(spelling));

export const hasOtherReading = ({ morpheme, rivals }: Piece) =>
  rivals.some(rival => rival.morpheme.reading !== morpheme.reading);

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
  const substitutes = substitutesFor(piece).filter(substitute => substitute.reading === reading);
  if (voiced(morpheme.reading) !== reading) return substitutes[0];
  // A voiced noun keeps its own entry, unless it is a suffix with another: 戻り川, but 先生方.
  return substitutes.find(other => isAffixed(other) || other.form) ?? { ...morpheme, reading };
}
