import type { Song } from '@hansojeol/study';
import { and, desc, eq } from 'drizzle-orm';
import { noSuchSong, songColumns } from '../catalog/songs';
import { artists, songs } from '../catalog/tables';
import type { Queries } from '../database/connect';
import { songRequests } from './tables';

export async function requestSong(db: Queries, userId: string, songId: string) {
  if (!(await db.$count(songs, eq(songs.id, songId)))) throw noSuchSong();
  await db.insert(songRequests).values({ userId, songId }).onConflictDoNothing();
}

export async function withdrawRequest(db: Queries, userId: string, songId: string) {
  await db
    .delete(songRequests)
    .where(and(eq(songRequests.userId, userId), eq(songRequests.songId, songId)));
}

/** Newest first. */
export const songsRequestedBy = (db: Queries, userId: string): Promise<Song[]> =>
  db
    .select(songColumns)
    .from(songRequests)
    .innerJoin(songs, eq(songs.id, songRequests.songId))
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .where(eq(songRequests.userId, userId))
    .orderBy(desc(songRequests.createdAt));
