import { cardLayers } from './card';
import { CARD_BOX, CARD_RADIUS, type CardFace } from './face';
import { GRADE_LOOKS, STAGE } from './looks';
import { circle, frame } from './shapes';
import { drawing, fill, transformed, type Circle, type Defs, type Size } from './svg';
import { lettering, type Setting } from './text/lettering';
import { achievement, cardName, TAGLINE } from './wording';
import { wordmark } from './wordmark';

export const STORY_SIZE = { width: 1080, height: 1920 };
export const PREVIEW_SIZE = { width: 1200, height: 630 };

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

/** The card, tilted as if held up, with another from the collection behind it. */
function heldCard(defs: Defs, face: CardFace, { x, y }: Circle, scale: number) {
  const tilted = (degrees: number, ...layers: string[]) =>
    transformed(
      `translate(${x} ${y}) rotate(${degrees}) scale(${scale}) translate(${-CARD_BOX.width / 2} ${-CARD_BOX.height / 2})`,
      ...layers,
    );
  const shadow = fill(frame({ ...CARD_BOX, x: 5, y: 9 }, CARD_RADIUS), '#000000', 0.3);
  return (
    tilted(4, fill(frame(CARD_BOX, CARD_RADIUS), GRADE_LOOKS[face.grade].shade)) +
    tilted(-3, shadow, ...cardLayers(defs, face))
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
  const light = { x: 540, y: 1004, r: 860 };
  return drawing(STORY_SIZE, defs => [
    stage(defs, face, STORY_SIZE, light),
    headline(face, { x: light.x, y: 280, size: 56, align: 'centre' }),
    heldCard(defs, face, light, 1.16),
    signOff({ x: light.x, y: 1610, size: 48, align: 'centre' }),
  ]);
}

/** KakaoTalk crops it to 2:1, so the card stands clear of the top and the bottom. */
export function previewSvg(face: CardFace): string {
  const light = { x: 600, y: 315, r: 520 };
  return drawing(PREVIEW_SIZE, defs => [
    stage(defs, face, PREVIEW_SIZE, light),
    headline(face, { x: 56, y: 274, size: 36 }),
    heldCard(defs, face, light, 0.63),
    signOff({ x: 1144, y: 308, size: 40, align: 'right' }),
  ]);
}
