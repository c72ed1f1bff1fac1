import type { Song } from '@hansojeol/study';
import { and, count, desc, eq, isNull, min } from 'drizzle-orm';
import { noSuchSong, songColumns } from '../catalog/songs';
import { artists, songs } from '../catalog/tables';
import type { Queries } from '../database/connect';
import { songRequests } from './tables';

const MOST_RANKED = 50;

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

/** The songs without lyrics that most learners wait for. Of equals, the longest wait is first. */
export const mostRequestedSongs = (db: Queries) =>
  db
    .select({ ...songColumns, takenDownAt: songs.takenDownAt, learners: count() })
    .from(songRequests)
    .innerJoin(songs, eq(songs.id, songRequests.songId))
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .where(isNull(songs.lyricsVersion))
    .groupBy(songs.id, artists.id)
    .orderBy(desc(count()), min(songRequests.createdAt))
    .limit(MOST_RANKED);
