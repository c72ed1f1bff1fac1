/** Lowest first. */
export const CARD_GRADES = ['bronze', 'silver', 'gold'] as const;
export type CardGrade = (typeof CARD_GRADES)[number];

export const CARD_KINDS = ['song', 'artist'] as const;
export type CardKind = (typeof CARD_KINDS)[number];

/** The comprehension, in whole percent, that each grade needs. */
export const GRADE_THRESHOLDS: Record<CardGrade, number> = { bronze: 30, silver: 60, gold: 90 };

export const gradeAt = (percent: number): CardGrade | null =>
  CARD_GRADES.findLast(grade => percent >= GRADE_THRESHOLDS[grade]) ?? null;

export interface CardIdentity {
  kind: CardKind;
  /** A song id or an artist id. */
  refId: string;
  grade: CardGrade;
}

/** Derived rather than random, so that two phones earning the same card make one. */
export const cardId = ({ kind, refId, grade }: CardIdentity) => `${kind}.${refId}.${grade}`;
