import { checkUploadSize, Refusal } from '@hansojeol/study';
import { eq } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { plainHash } from '../hashes';
import { artworks } from './tables';

const MAX_ARTWORK_PIXELS = 50_000_000;
const SIDE = 720;

/** Stores any usual picture as a square JPEG without its metadata, and returns its id. */
export async function saveArtwork(db: Queries, image: Uint8Array): Promise<string> {
  checkUploadSize('artwork', image.length);
  const { default: sharp } = await import('sharp');
  let jpeg;
  try {
    jpeg = await sharp(image, { limitInputPixels: MAX_ARTWORK_PIXELS, autoOrient: true })
      .resize(SIDE, SIDE)
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch (cause) {
    const message = '앨범 이미지를 읽을 수 없으니 5천만 화소 이하의 JPG나 PNG로 올려 주세요.';
    throw new Refusal('invalid', message, { cause });
  }
  const id = plainHash(jpeg).slice(0, 22);
  await db
    .insert(artworks)
    .values({ id, jpeg: Buffer.from(jpeg) })
    .onConflictDoNothing();
  return id;
}

export async function findArtwork(db: Queries, id: string) {
  const [artwork] = await db.select().from(artworks).where(eq(artworks.id, id));
  return artwork?.jpeg;
}
