import {
  CARD_FONTS,
  CARD_SIZE,
  cardSvg,
  imageSides,
  PREVIEW,
  previewSvg,
  STAGE,
  STORY,
  storySvg,
  type CardFace,
  type CardImageName,
} from '@hansojeol/design/card';
import { fontPath } from '../pages/fonts';

/** Bytes rather than addresses, so that rendering has nothing to fetch. */
type Face = Omit<CardFace, 'artwork' | 'signature'> & { artwork?: Buffer; signature?: Buffer };

interface Rendition {
  svg(face: CardFace): string;
  width: number;
  cardScale: number;
  format: keyof typeof ENCODINGS;
}

const PAGE_SCALE = 1.4;

const ENCODINGS = {
  jpeg: { quality: 90, chromaSubsampling: '4:4:4', optimiseCoding: false },
  png: { compressionLevel: 3 },
};

export const RENDITIONS: Record<CardImageName, Rendition> = {
  'card.jpg': {
    svg: cardSvg,
    width: CARD_SIZE.width * PAGE_SCALE,
    cardScale: PAGE_SCALE,
    format: 'jpeg',
  },
  'preview.png': { svg: previewSvg, ...PREVIEW, format: 'png' },
  'story.png': { svg: storySvg, ...STORY, format: 'png' },
};

// sharp scales an image many times faster than resvg, which then has only to copy its pixels.
const NEAREST_PIXEL = 1;

export async function renderCard(name: CardImageName, face: Face): Promise<Buffer<ArrayBuffer>> {
  const [{ default: sharp }, { renderAsync }] = await Promise.all([
    import('sharp'),
    import('@resvg/resvg-js'),
  ]);
  const { svg, width, cardScale, format } = RENDITIONS[name];

  async function embed(part: 'artwork' | 'signature', type: Rendition['format']) {
    if (!face[part]) return null;
    const scaled = await sharp(face[part])
      .resize(Math.round(imageSides(face.kind)[part] * cardScale))
      .toFormat(type, ENCODINGS[type])
      .toBuffer();
    return `data:image/${type};base64,${scaled.toString('base64')}`;
  }

  const [artwork, signature] = await Promise.all([
    embed('artwork', 'jpeg'),
    embed('signature', 'png'),
  ]);
  const { pixels, height } = await renderAsync(svg({ ...face, artwork, signature }), {
    font: { loadSystemFonts: false, fontFiles: CARD_FONTS.map(fontPath) },
    fitTo: { mode: 'width', value: width },
    background: STAGE.background,
    imageRendering: NEAREST_PIXEL,
  });
  // resvg's own encoder would run on the main thread.
  const image = sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha();
  return Buffer.from(await image.toFormat(format, ENCODINGS[format]).toBuffer());
}
