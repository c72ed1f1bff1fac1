import type { CardKind } from '@hansojeol/study';
import { artistCard, LABEL } from './artistCard';
import { CARD_SIZE, type CardFace } from './face';
import { STAGE } from './looks';
import { inset } from './shapes';
import { songCard, WINDOW } from './songCard';
import { boxAttributes, drawing, image, type Defs } from './svg';

const LAYOUTS = { song: songCard, artist: artistCard };

const SIGNATURE_BOX = { x: 40, y: 72, width: 470, height: 470 };
const EDGE_OFFSETS = [
  [-2, -2],
  [2.6, -2],
  [-2, 3],
  [2.6, 3],
];

/** The strokes, nudged four ways, mask a dark edge that keeps white ink legible on white art. */
function autograph(defs: Defs, href: string) {
  const strokes = defs.add('g', '', image(href, SIGNATURE_BOX));
  const area = boxAttributes(inset(SIGNATURE_BOX, -4));
  const edge = defs.add(
    'mask',
    `maskUnits="userSpaceOnUse" ${area}`,
    EDGE_OFFSETS.map(([x, y]) => `<use href="${strokes}" x="${x}" y="${y}"/>`).join(''),
  );
  return `<rect ${area} fill="${STAGE.background}" fill-opacity="0.85" mask="url(${edge})"/><use href="${strokes}"/>`;
}

/** How large a card draws its two square images, for a renderer that scales them beforehand. */
export const imageSides = (kind: CardKind) => ({
  artwork: kind === 'song' ? WINDOW.height : 2 * LABEL.r,
  signature: SIGNATURE_BOX.width,
});

export const cardLayers = (defs: Defs, face: CardFace) => [
  ...LAYOUTS[face.kind](defs, face),
  face.signature ? autograph(defs, face.signature) : '',
];

/** Every result has ids of its own: keep one per mounted card, and never show one twice. */
export const cardSvg = (face: CardFace) => drawing(CARD_SIZE, defs => cardLayers(defs, face));
