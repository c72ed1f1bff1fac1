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
import { rasterise } from './rasterise';

/** Bytes rather than addresses, so that rendering has nothing to fetch. */
type Face = Omit<CardFace, 'artwork' | 'signature'> & { artwork?: Buffer; signature?: Buffer };

type Format = keyof typeof ENCODINGS;

interface Rendition {
  svg(face: CardFace): string;
  width: number;
  cardScale: number;
  format: Format;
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

async function encode(image: Buffer, format: Format, side?: number) {
  const { default: sharp } = await import('sharp');
  return Buffer.from(
    await sharp(image).resize(side).toFormat(format, ENCODINGS[format]).toBuffer(),
  );
}

async function withImagesEmbedded(face: Face, cardScale: number): Promise<CardFace> {
  async function embed(part: 'artwork' | 'signature', format: Format) {
    if (!face[part]) return null;
    const scaled = await encode(
      face[part],
      format,
      Math.round(imageSides(face.kind)[part] * cardScale),
    );
    return `data:image/${format};base64,${scaled.toString('base64')}`;
  }
  const [artwork, signature] = await Promise.all([
    embed('artwork', 'jpeg'),
    embed('signature', 'png'),
  ]);
  return { ...face, artwork, signature };
}

export async function renderCard(name: CardImageName, face: Face): Promise<Buffer<ArrayBuffer>> {
  const { svg, width, cardScale, format } = RENDITIONS[name];
  const png = await rasterise(withImagesEmbedded(face, cardScale).then(svg), {
    font: { loadSystemFonts: false, fontFiles: CARD_FONTS.map(fontPath) },
    fitTo: { mode: 'width', value: width },
    background: STAGE.background,
    imageRendering: NEAREST_PIXEL,
  });
  return format === 'png' ? png : encode(png, format);
}
