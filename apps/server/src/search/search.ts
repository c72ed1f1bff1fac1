import type { Song } from '@hansojeol/study';
import { desc, eq, inArray, sql } from 'drizzle-orm';
import { nameKey } from '../catalog/nameKey';
import { songColumns } from '../catalog/songs';
import { artists, songs } from '../catalog/tables';
import type { Database } from '../database/connect';
import { searchKeys } from './tables';

const MOST_RESULTS = 30;

export function searchSongs(db: Database, query: string): Promise<Song[]> {
  const key = nameKey(query);
  const matching = db
    .select({ id: searchKeys.songId })
    .from(searchKeys)
    .where(sql`strpos(${searchKeys.key}, ${key}) > 0`);
  return db
    .select(songColumns)
    .from(songs)
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .where(inArray(songs.id, matching))
    .orderBy(desc(eq(songs.titleKey, key)), desc(songColumns.hasAnalysis), songs.titleKey)
    .limit(MOST_RESULTS);
}
