import { GRADE_THRESHOLDS, type CardGrade } from '@hansojeol/study';
import { footer, names } from './caption';
import { emblem } from './emblem';
import { CARD_BOX, type CardFace } from './face';
import { GRADE_LOOKS } from './looks';
import { picture } from './picture';
import { cardOutline, rim, RIM } from './rim';
import { circle, frame, inset, sparkle } from './shapes';
import { evenStops, fill, stroke, type Defs } from './svg';

export const WINDOW = { x: 24, y: 24, width: 502, height: 560 };
const WINDOW_CORNERS = { round: 16, cut: 36, scooped: 34 };
const MARGIN = 40;
const SEAL = { x: 456, y: 552, r: 50 };
const SPARKLES = [
  { x: 474, y: 86, r: 30 },
  { x: 438, y: 128, r: 14 },
  { x: 70, y: 500, r: 26 },
  { x: 104, y: 540, r: 13 },
  { x: 494, y: 150, r: 9 },
  { x: 58, y: 446, r: 9 },
];

/** A player's seek bar, played as far as the comprehension that the grade stands for. */
function seekBar(grade: CardGrade, y: number) {
  const { ink } = GRADE_LOOKS[grade];
  const length = CARD_BOX.width - 2 * MARGIN - 4;
  const played = (length * GRADE_THRESHOLDS[grade]) / 100;
  const start = MARGIN + 2;
  return [
    stroke(`M${start} ${y}h${length}`, ink, 4, 0.2),
    stroke(`M${start} ${y}h${played}`, ink, 4),
    fill(circle({ x: start + played, y, r: 8 }), ink),
  ].join('');
}

/** The artwork in a frame of foil, over what a music player would show. */
export function songCard(defs: Defs, face: CardFace): string[] {
  const { foil, pattern, corner, shade, ink, medal, sparkles } = GRADE_LOOKS[face.grade];
  const metal = defs.linear(CARD_BOX, evenStops(foil));
  const opening = (by: number) => frame(inset(WINDOW, by), WINDOW_CORNERS[corner], corner);
  return [
    fill(cardOutline(0), metal),
    fill(pattern(inset(CARD_BOX, RIM), SEAL), '#FFFFFF', 0.18),
    rim(metal),
    stroke(cardOutline(1), shade, 2, 0.55),
    stroke(cardOutline(RIM), '#FFFFFF', 2, 0.6),
    defs.clipped(opening(0), picture(defs, face, WINDOW)),
    stroke(opening(0), shade, 3),
    ...SPARKLES.slice(0, sparkles).map(spot => fill(sparkle(spot), '#FFFFFF', 0.95)),
    fill(medal({ ...SEAL, y: SEAL.y + 4, r: SEAL.r + 2 }), ink, 0.28),
    emblem(defs, face.grade, SEAL),
    names(face, { margin: MARGIN, y: 678, align: 'left', fill: ink }),
    seekBar(face.grade, 774),
    footer(face, { margin: MARGIN, y: 817, fill: ink }),
  ];
}
