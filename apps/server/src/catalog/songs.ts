import { kanjiGlosses } from '@hansojeol/lyrics/kanji';
import { Refusal, type KaraokeNumber, type SongDetail } from '@hansojeol/study';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { karaokeReleases } from '../karaoke/tables';
import { artists, lyricVersions, songs } from './tables';

const { chain, chainSongNo } = karaokeReleases;

/** The wire's Song, for a select from `songs` joined to `artists`. */
export const songColumns = {
  id: songs.id,
  title: songs.title,
  artist: artists.name,
  artistId: songs.artistId,
  artworkUrl: sql<string | null>`'/v1/artwork/' || ${songs.artworkId}`,
  videoId: songs.videoId,
  genre: songs.genre,
  hasAnalysis: sql<boolean>`${songs.lyricsVersion} is not null`,
  externalTrackId: songs.externalTrackId,
  revision: songs.revision,
  karaoke: sql<KaraokeNumber[]>`to_json(array(
    select json_build_object('chain', ${chain}, 'chainSongNo', ${chainSongNo})
    from ${karaokeReleases} where ${karaokeReleases.songId} = ${songs.id}
    order by ${chain} desc, ${chainSongNo} limit 20))`,
};

const isShownVersion = and(
  eq(lyricVersions.songId, songs.id),
  eq(lyricVersions.version, songs.lyricsVersion),
);

export const noSuchSong = () => new Refusal('not_found', '노래를 찾을 수 없어요.');

export async function songDetail(db: Queries, id: string): Promise<SongDetail> {
  const [song] = await db
    .select({ ...songColumns, lines: lyricVersions.lines })
    .from(songs)
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .leftJoin(lyricVersions, isShownVersion)
    .where(eq(songs.id, id));
  if (!song) throw noSuchSong();
  const lines = song.lines ?? [];
  const lemmas = lines.flatMap(line => line.tokens.map(token => token.lemma));
  return { ...song, lines, kanji: kanjiGlosses(lemmas.join('')) };
}

/** Somewhere to start for a learner with no song in mind. */
export const newestSongs = (db: Queries) =>
  db
    .select(songColumns)
    .from(songs)
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .innerJoin(lyricVersions, isShownVersion)
    .orderBy(desc(lyricVersions.publishedAt))
    .limit(20);

/** By song id; a song that does not exist is left out. */
export async function songRevisions(db: Queries, ids: string[]): Promise<Record<string, number>> {
  const rows = await db
    .select({ id: songs.id, revision: songs.revision })
    .from(songs)
    .where(inArray(songs.id, ids));
  return Object.fromEntries(rows.map(({ id, revision }) => [id, revision]));
}
