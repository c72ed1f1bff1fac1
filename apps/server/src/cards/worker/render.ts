import { imageSides, type CardFace, type CardImageName } from '@hansojeol/design/card';
import sharp, { type Sharp } from 'sharp';
import { RENDITIONS, type ImageFormat } from '../renditions';
import { rasteriseSvg } from './rasterise';

/** Images are bytes rather than URLs, so that rendering has nothing to fetch. */
interface RenderInput extends Omit<CardFace, 'artwork' | 'signature'> {
  artwork?: Uint8Array;
  signature?: Uint8Array;
}

const ENCODER_OPTIONS = {
  jpeg: { quality: 90, chromaSubsampling: '4:4:4', optimiseCoding: false },
  png: { compressionLevel: 2 },
};

const encodeImage = (image: Sharp, format: ImageFormat) =>
  image.toFormat(format, ENCODER_OPTIONS[format]).toBuffer();

async function toDataUrl(image: Uint8Array | undefined, format: ImageFormat, width: number) {
  if (!image) return null;
  const scaled = await encodeImage(sharp(image).resize(Math.round(width)), format);
  return `data:image/${format};base64,${scaled.toString('base64')}`;
}

export async function renderCard(name: CardImageName, card: RenderInput): Promise<Uint8Array> {
  const { toSvg, width, cardScale, format } = RENDITIONS[name];
  const sides = imageSides(card.kind);
  const [artwork, signature] = await Promise.all([
    toDataUrl(card.artwork, 'jpeg', sides.artwork * cardScale),
    toDataUrl(card.signature, 'png', sides.signature * cardScale),
  ]);
  return encodeImage(rasteriseSvg(toSvg({ ...card, artwork, signature }), width), format);
}
