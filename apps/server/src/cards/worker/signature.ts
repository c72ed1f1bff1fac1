import { SIGNATURE_INK, SIGNATURE_SIDE } from '@hansojeol/design/card';
import { Refusal } from '@hansojeol/study';
import sharp from 'sharp';

/** An iPhone may export at three times the size that was asked for. */
const MAX_SIDE = 3 * SIGNATURE_SIDE;
/** A quarter of the dot that one touch of the pen leaves. */
const MIN_INKED_PIXELS = (Math.PI * (SIGNATURE_INK.width / 2) ** 2) / 4;
const MAX_INKED_SHARE = 0.95;

const SQUARE = { width: SIGNATURE_SIDE, height: SIGNATURE_SIDE };

function refuseAsDamaged(cause: unknown): never {
  throw new Refusal('invalid', '사인 이미지가 손상되어 읽을 수 없어요.', { cause });
}

/** Keeps only the alpha channel of a PNG, resized to SIGNATURE_SIDE and coloured SIGNATURE_INK. */
export async function normaliseSignature(upload: Uint8Array): Promise<Uint8Array> {
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (Math.max(width, height) > MAX_SIDE) {
    throw new Refusal('too_large', `사인 이미지는 한 변이 ${MAX_SIDE}픽셀을 넘을 수 없어요.`);
  }
  if (width !== height) throw new Refusal('invalid', '사인 이미지는 정사각형이어야 해요.');

  const strokes = await image
    .ensureAlpha()
    .resize(SQUARE)
    .extractChannel('alpha')
    .raw()
    .toBuffer()
    .catch(refuseAsDamaged);
  const raw = { ...SQUARE, channels: 1 } as const;
  const inked = strokes.reduce((count, alpha) => count + (alpha >> 7), 0);
  if (inked < MIN_INKED_PIXELS)
    throw new Refusal('invalid', '사인이 비어 있으니 한 획 이상 그려 주세요.');
  if (inked > strokes.length * MAX_INKED_SHARE) {
    throw new Refusal('invalid', '사인 이미지는 배경이 투명해야 해요.');
  }
  const ink = sharp({ create: { ...SQUARE, channels: 3, background: SIGNATURE_INK.color } });
  return ink.joinChannel(strokes, { raw }).png().toBuffer();
}
