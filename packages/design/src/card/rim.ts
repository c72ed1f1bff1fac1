import { CARD_BOX, CARD_RADIUS } from './face';
import { frame, inset } from './shapes';
import { stroke } from './svg';

/** Just wide enough to hide the corners of a plain box inset by as much. */
export const RIM = 10;

export const cardOutline = (insetBy: number) =>
  frame(inset(CARD_BOX, insetBy), CARD_RADIUS - insetBy);

export const rim = (paint: string) => stroke(cardOutline(RIM / 2), paint, RIM);
