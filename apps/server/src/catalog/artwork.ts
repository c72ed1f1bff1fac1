import { checkUploadSize } from '@hansojeol/study';
import { eq } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { plainHash } from '../hashes';
import { artworks } from './tables';

async function encodeInProcess(image: Uint8Array) {
  // Imported lazily, so that the server process never loads sharp.
  const { encodeArtwork } = await import('./encodeArtwork');
  return encodeArtwork(image);
}

/** Returns the stored image's id. A server passes an `encode` that runs in an image worker. */
export async function saveArtwork(db: Queries, image: Uint8Array, encode = encodeInProcess) {
  checkUploadSize('artwork', image.length);
  const jpeg = await encode(image);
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
