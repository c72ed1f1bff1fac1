import type { CardImageName } from '@hansojeol/design/card';
import { LRUCache } from 'lru-cache';
import { findArtwork } from '../catalog/artwork';
import { plainHash } from '../hashes';
import type { Services } from '../services';
import type { ImageQueue } from './imageQueue';
import { artworkIdOf, type SharedCard } from './sharedCard';
import { findSignature } from './shares';

const CACHE_BYTES = 16_000_000;

type Bytes = Buffer<ArrayBuffer>;

/** Images are cached by all that they show, so none goes stale; callers at one time share a render. */
export function createCardImages({ db, imageWorkers }: Services, enqueue: ImageQueue) {
  const cache = new LRUCache<string, Bytes, () => Promise<Bytes>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: bytes => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: (_version, _stale, { context: render }) => enqueue(render),
  });

  return async (card: SharedCard, name: CardImageName) => {
    const { slug, title, artist, earnedOn, signatureVersion } = card;
    const artworkId = await artworkIdOf(db, card);
    const version = plainHash(
      JSON.stringify([name, slug, title, artist, earnedOn, artworkId, signatureVersion]),
    );
    async function render() {
      const image = await imageWorkers.run('renderCard', name, {
        ...card,
        artwork: artworkId ? await findArtwork(db, artworkId) : undefined,
        signature: signatureVersion ? await findSignature(db, slug, signatureVersion) : undefined,
      });
      return Buffer.from(image);
    }
    return { version, bytes: () => cache.forceFetch(version, { context: render }) };
  };
}
