import {
  CARD_SIZE,
  cardSvg,
  PREVIEW,
  previewSvg,
  STORY,
  storySvg,
  type CardFace,
  type CardImageName,
} from '@hansojeol/design/card';

export type ImageFormat = 'jpeg' | 'png';

interface Rendition {
  toSvg(face: CardFace): string;
  width: number;
  cardScale: number;
  format: ImageFormat;
}

const PAGE_SCALE = 1.4;

export const RENDITIONS: Record<CardImageName, Rendition> = {
  'card.jpg': {
    toSvg: cardSvg,
    width: CARD_SIZE.width * PAGE_SCALE,
    cardScale: PAGE_SCALE,
    format: 'jpeg',
  },
  'preview.png': { toSvg: previewSvg, ...PREVIEW, format: 'png' },
  'story.png': { toSvg: storySvg, ...STORY, format: 'png' },
};
