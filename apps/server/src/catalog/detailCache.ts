import { field } from '@hansojeol/study';
import { eq, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
import { ENCODERS, type Bytes, type Encoding } from '../http/encodings';
import { serialiseDetail } from './detailJson';
import { noSuchSong, songDetail } from './songs';
import { songs } from './tables';

const CACHE_BYTES = 24_000_000;

const selectRevision = prepared('song_revision', db =>
  db
    .select({ revision: songs.revision })
    .from(songs)
    .where(eq(songs.id, sql.placeholder('id'))),
);

/** Asked on every request, so that a change made through any process is seen at once. */
export async function currentRevision(db: Database, id: string) {
  const [song] = field.ID_PATTERN.test(id) ? await selectRevision(db).execute({ id }) : [];
  if (!song) throw noSuchSong();
  return song.revision;
}

/** Song details, ready to send. Callers at one time share the work of encoding one. */
export function createDetailCache(db: Database) {
  const cache = new LRUCache<string, Bytes, { id: string; encoding: Encoding }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: bytes => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: { id, encoding } }) =>
      ENCODERS[encoding](serialiseDetail(await songDetail(db, id))),
  });

  return async (id: string, revision: number, accepted: string[]) => {
    const keyOf = (encoding: Encoding) => `${id} ${revision} ${encoding}`;
    const encodedAs = async (encoding: Encoding) => ({
      encoding,
      bytes: await cache.forceFetch(keyOf(encoding), { context: { id, encoding } }),
    });
    if (accepted.includes('br')) {
      if (cache.has(keyOf('br')) || !accepted.includes('gzip')) return encodedAs('br');
      // Brotli is a quarter smaller, but too slow to keep this caller waiting for.
      encodedAs('br').catch(noop);
    }
    return encodedAs(accepted.includes('gzip') ? 'gzip' : 'identity');
  };
}
