import { Refusal } from '@hansojeol/study';
import sharp from 'sharp';

const MAX_INPUT_PIXELS = 50_000_000;
const SIDE = 720;

/** Converts any usual picture to a square JPEG without metadata. */
export async function encodeArtwork(image: Uint8Array): Promise<Uint8Array> {
  try {
    return await sharp(image, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(SIDE, SIDE)
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch (cause) {
    const message = '앨범 이미지를 읽을 수 없으니 5천만 화소 이하의 JPG나 PNG로 올려 주세요.';
    throw new Refusal('invalid', message, { cause });
  }
}
