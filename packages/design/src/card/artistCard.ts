import { CARD_GRADES, type CardGrade } from '@hansojeol/study';
import { footer, names } from './caption';
import { emblem } from './emblem';
import { CARD_BOX, type CardFace } from './face';
import { GRADE_LOOKS, STAGE } from './looks';
import { picture } from './picture';
import { cardOutline, rim, RIM } from './rim';
import { boundsOf, circle, frame, inset, repeat, sparkle, star, wedge } from './shapes';
import { evenStops, fill, stroke, type Defs } from './svg';
import { lettering } from './text/lettering';

const DISC = { x: 275, y: 320, r: 222 };
export const LABEL = { ...DISC, r: 150 };
const LIGHT = { ...DISC, r: 430 };
const SEAL = { x: 440, y: 492, r: 50 };
const MARGIN = 56;
const SPARKLES = [
  { x: 464, y: 112, r: 26 },
  { x: 82, y: 524, r: 20 },
  { x: 84, y: 124, r: 16 },
  { x: 494, y: 160, r: 11 },
  { x: 116, y: 562, r: 10 },
  { x: 116, y: 88, r: 8 },
];

function record(defs: Defs, face: CardFace) {
  const { color, shade, lacquer } = GRADE_LOOKS[face.grade];
  const grooves = repeat(8, groove => circle({ ...DISC, r: LABEL.r + 14 + groove * 7 }));
  // Nested wedges stand in for a conic gradient, which SVG lacks.
  const sheen = (turn: number, paint: string, opacity: number) =>
    repeat(10, step => {
      const spread = 0.02 + step * 0.022;
      return fill(wedge(DISC, turn, spread) + wedge(DISC, turn + 0.5, spread), paint, opacity);
    });
  return [
    fill(circle({ ...DISC, y: DISC.y + 6, r: DISC.r + 5 }), '#000000', 0.35),
    fill(circle(DISC), color),
    sheen(0.125, shade, 0.12),
    sheen(0.375, '#FFFFFF', 0.14),
    stroke(grooves, shade, 1.5, 0.45),
    stroke(circle(DISC), color, 3),
    defs.clipped(circle(LABEL), picture(defs, face, boundsOf(LABEL))),
    stroke(circle(LABEL), lacquer, 7),
  ].join('');
}

function rankStars(grade: CardGrade, y: number) {
  const count = CARD_GRADES.indexOf(grade) + 1;
  return repeat(count, index =>
    star({ x: DISC.x + (index - (count - 1) / 2) * 38, y, r: 15 }, 5, 0.46),
  );
}

/** A framed award record, with the artwork as its label. */
export function artistCard(defs: Defs, face: CardFace): string[] {
  const { foil, pattern, corner, color, glow, lacquer, medal, sparkles } = GRADE_LOOKS[face.grade];
  const metal = defs.linear(CARD_BOX, evenStops(foil));
  const fading = (paint: string, opacity: number) =>
    defs.radial(LIGHT, [
      [0.42, paint, opacity],
      [1, paint, 0],
    ]);
  return [
    fill(cardOutline(RIM / 2), lacquer),
    fill(cardOutline(RIM / 2), fading(glow, 0.3)),
    fill(pattern(inset(CARD_BOX, RIM), DISC), fading(color, 0.24)),
    rim(metal),
    stroke(frame(inset(CARD_BOX, 26), corner === 'round' ? 10 : 24, corner), metal, 2, 0.8),
    fill(rankStars(face.grade, 63), color),
    record(defs, face),
    ...SPARKLES.slice(0, sparkles).map(spot => fill(sparkle(spot), STAGE.text)),
    fill(medal({ ...SEAL, r: SEAL.r + 8 }), lacquer),
    emblem(defs, face.grade, SEAL),
    lettering('나의 아티스트', { x: DISC.x, y: 606, size: 24, fill: color, align: 'centre' }),
    names(face, { margin: MARGIN, y: 676, align: 'centre', fill: STAGE.text }),
    stroke(`M${MARGIN} 754H${CARD_BOX.width - MARGIN}`, color, 1.5, 0.4),
    footer(face, { margin: MARGIN, y: 796, fill: color }),
  ];
}
