import { and, desc, eq, max, sql } from 'drizzle-orm';
import { nameKey } from '../catalog/nameKey';
import { noSuchSong, songColumns } from '../catalog/songs';
import { artists, lyricVersions, songs } from '../catalog/tables';
import type { Database, Queries } from '../database/connect';
import { searchSongs } from '../search/search';

const MOST_RECENT = 50;
const MOST_HINTS = 5;

const byArtist = eq(artists.id, songs.artistId);

export interface SongName {
  title: string;
  artist: string;
}

export async function songIdByName(db: Queries, { title, artist }: SongName) {
  const [song] = await db
    .select({ id: songs.id })
    .from(songs)
    .innerJoin(artists, byArtist)
    .where(and(eq(songs.titleKey, nameKey(title)), eq(artists.nameKey, nameKey(artist))));
  return song?.id;
}

export function recentlyPublished(db: Queries) {
  const latest = db
    .select({ songId: lyricVersions.songId, at: max(lyricVersions.publishedAt).as('at') })
    .from(lyricVersions)
    .groupBy(lyricVersions.songId)
    .as('latest');
  return db
    .select(songColumns)
    .from(songs)
    .innerJoin(artists, byArtist)
    .innerJoin(latest, eq(latest.songId, songs.id))
    .orderBy(desc(latest.at))
    .limit(MOST_RECENT);
}

export async function songWithHistory(db: Queries, id: string) {
  const { lyricsVersion, takenDownAt, rightsNote } = songs;
  const [song] = await db
    .select({ ...songColumns, lyricsVersion, takenDownAt, rightsNote })
    .from(songs)
    .innerJoin(artists, byArtist)
    .where(eq(songs.id, id));
  if (!song) throw noSuchSong();
  const { version, publishedAt, lines } = lyricVersions;
  const versions = await db
    .select({ version, publishedAt, lineCount: sql<number>`json_array_length(${lines})` })
    .from(lyricVersions)
    .where(eq(lyricVersions.songId, id))
    .orderBy(desc(version));
  return { ...song, versions };
}

export async function artistNamed(db: Queries, name: string) {
  const [artist] = await db
    .select()
    .from(artists)
    .where(eq(artists.nameKey, nameKey(name)));
  return artist;
}

/**
 * The artist with exactly this name, and others that a learner's search for it would find,
 * so that nobody gets a second record under another spelling.
 */
export async function artistsLike(db: Database, name: string) {
  const same = await artistNamed(db, name);
  if (same) return { aliases: same.aliases, similar: [] };
  const found = await searchSongs(db, name);
  const others = found.filter(song => !nameKey(song.title).includes(nameKey(name)));
  return {
    aliases: null,
    similar: [...new Set(others.map(song => song.artist))].slice(0, MOST_HINTS),
  };
}
