import type { CardGrade, CardKind, LocalDate } from '@hansojeol/study';

export interface CardFace {
  kind: CardKind;
  grade: CardGrade;
  /** The song's title, or the artist's name on an artist card. */
  title: string;
  /** Empty on an artist card. */
  artist: string;
  earnedOn: LocalDate;
  /** An image's address, as is the next. */
  artwork: string | null;
  signature: string | null;
}

/** A photocard, in tenths of a millimetre. */
export const CARD_SIZE = { width: 550, height: 850 };
export const CARD_RADIUS = 32;
export const CARD_BOX = { x: 0, y: 0, ...CARD_SIZE };
