import { eq, inArray } from 'drizzle-orm';
import { nameKey } from '../catalog/nameKey';
import { artists, songs } from '../catalog/tables';
import type { Queries } from '../database/connect';
import type { Analysis } from '../editor/analysis';
import { searchKeys } from './tables';

/** Rewrites what these songs can be found by. */
export async function indexSongs(tx: Queries, analysis: Analysis, songIds: string[]) {
  const found = await tx
    .select()
    .from(songs)
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .where(inArray(songs.id, songIds));
  await tx.delete(searchKeys).where(inArray(searchKeys.songId, songIds));
  for (const { songs: song, artists: artist } of found) {
    const readings = await analysis.readingsOf([song.title, artist.name]);
    const names = [song.title, artist.name, ...song.aliases, ...artist.aliases, ...readings.flat()];
    await tx
      .insert(searchKeys)
      .values(names.map(name => ({ songId: song.id, key: nameKey(name) })));
  }
}
