import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { songColumns } from '../../catalog/songs';
import { artists, songs } from '../../catalog/tables';
import type { Queries } from '../../database/connect';
import { karaokeReleases } from '../tables';
import { titleHeadsOf } from './titles';

/** A chain's credit may name guests that the song's own artist leaves out. */
const otherCredits = sql<string[]>`${artists.aliases} || array(
  select ${karaokeReleases.artist} from ${karaokeReleases} where ${karaokeReleases.songId} = ${songs.id} limit 4)`;

/** Songs under all their names. Those with an analysis come first, and so win a tie. */
export const knownSongs = (db: Queries, where: SQL | undefined) =>
  db
    .select({
      id: songs.id,
      title: songs.title,
      artist: artists.name,
      aliases: songs.aliases,
      artistAliases: otherCredits,
      hasAnalysis: songColumns.hasAnalysis,
      isImported: songs.isImported,
    })
    .from(songs)
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .where(where)
    .orderBy(desc(songColumns.hasAnalysis), songs.isImported, songs.id);

export type KnownSong = Awaited<ReturnType<typeof knownSongs>>[number];

/** Every song that one of these titles could mean, and some more. */
export const songsTitledLike = (db: Queries, titles: string[]) =>
  knownSongs(
    db,
    sql`${songs.id} = any(array(
      select alike.id from unnest(${sql.param(titleHeadsOf(titles))}::text[]) head
      join ${songs} alike on alike.title_heads @> array[head]))`,
  );
