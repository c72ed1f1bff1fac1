import { cardLayers } from './card';
import { CARD_SIZE, type CardFace } from './face';
import { GRADE_LOOKS, STAGE } from './looks';
import { cardOutline, RIM } from './rim';
import { circle, frame } from './shapes';
import { drawing, fill, stroke, transformed, type Circle, type Defs, type Size } from './svg';
import { lettering, type Setting } from './text/lettering';
import { achievement, cardName, TAGLINE } from './wording';
import { wordmark } from './wordmark';

export const STORY = { width: 1080, height: 1920, cardScale: 1.2 };
export const PREVIEW = { width: 1200, height: 630, cardScale: 0.64 };

type Place = Omit<Setting, 'fill'>;

function stage(defs: Defs, { grade }: CardFace, size: Size, light: Circle) {
  const { glow } = GRADE_LOOKS[grade];
  const halo = defs.radial(light, [
    [0.2, glow, 0.55],
    [0.55, glow, 0.2],
    [0.8, glow, 0.05],
    [1, glow, 0],
  ]);
  return fill(frame({ x: 0, y: 0, ...size }), STAGE.background) + fill(circle(light), halo);
}

/** The card, with two more fanned out behind it as in a hand. */
function heldCard(defs: Defs, face: CardFace, { x, y }: Circle, scale: number) {
  const { width, height } = CARD_SIZE;
  const { shade, color } = GRADE_LOOKS[face.grade];
  const centred = `translate(${-width / 2} ${-height / 2})`;
  const back = fill(cardOutline(0), shade) + stroke(cardOutline(RIM), color, 2, 0.6);
  const fanned = (side: number) =>
    transformed(`translate(${side * 58} 6) rotate(${side * 6}) scale(0.9) ${centred}`, back);
  return transformed(
    `translate(${x} ${y}) scale(${scale})`,
    fanned(-1),
    fanned(1),
    transformed(centred, stroke(cardOutline(0), '#000000', 12, 0.3), ...cardLayers(defs, face)),
  );
}

function headline(face: CardFace, place: Place) {
  const { y, size } = place;
  const { color } = GRADE_LOOKS[face.grade];
  return [
    lettering(cardName(face), { ...place, size: size * 0.625, fill: color }),
    ...achievement(face).map((line, index) =>
      lettering(line, { ...place, y: y + size * (1.45 + index * 1.28), fill: STAGE.text }),
    ),
  ].join('');
}

const signOff = ({ y, size, ...place }: Place) =>
  wordmark({ ...place, y, size, fill: STAGE.text }) +
  lettering(TAGLINE, { ...place, y: y + size * 1.1, size: size * 0.625, fill: STAGE.muted });

/** Instagram's own controls cover about 250 pixels at the top and at the bottom. */
export function storySvg(face: CardFace): string {
  const light = { x: 540, y: 1000, r: 860 };
  return drawing(STORY, defs => [
    stage(defs, face, STORY, light),
    headline(face, { x: light.x, y: 280, size: 56, align: 'centre' }),
    heldCard(defs, face, light, STORY.cardScale),
    signOff({ x: light.x, y: 1612, size: 48, align: 'centre' }),
  ]);
}

/** KakaoTalk crops it to 2:1, so the card stands clear of the top and the bottom. */
export function previewSvg(face: CardFace): string {
  const light = { x: 600, y: 315, r: 520 };
  return drawing(PREVIEW, defs => [
    stage(defs, face, PREVIEW, light),
    headline(face, { x: 48, y: 278, size: 34 }),
    heldCard(defs, face, light, PREVIEW.cardScale),
    signOff({ x: 1152, y: 308, size: 38, align: 'right' }),
  ]);
}
