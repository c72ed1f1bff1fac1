import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { field } from '@hansojeol/study';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connect';
import { noSuchSong, songDetail } from './songs';
import { songs } from './tables';

const CACHE_BYTES = 24_000_000;

async function encode(db: Database, id: string) {
  const detail = await songDetail(db, id);
  const json = Buffer.from(JSON.stringify(detail));
  const gzipped = await promisify(gzip)(json, { level: constants.Z_BEST_COMPRESSION });
  return { revision: detail.revision, json, gzipped };
}

/**
 * Song details, ready to send. Every request checks the revision, so a change made through
 * any process is seen at once.
 */
export function createDetailCache(db: Database) {
  const cache = new LRUCache<string, Awaited<ReturnType<typeof encode>>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ json, gzipped }) => json.length + gzipped.length,
  });
  const currentRevision = db
    .select({ revision: songs.revision })
    .from(songs)
    .where(eq(songs.id, sql.placeholder('id')))
    .prepare('song_revision');

  return async (id: string) => {
    const [song] = field.ID_PATTERN.test(id) ? await currentRevision.execute({ id }) : [];
    if (!song) throw noSuchSong();
    const cached = cache.get(id);
    if (cached?.revision === song.revision) return cached;
    const fresh = await encode(db, id);
    cache.set(id, fresh);
    return fresh;
  };
}
