import { and, desc, eq } from 'drizzle-orm';
import { noSuchSong } from '../../catalog/songs';
import { artists, lyricVersions, songs } from '../../catalog/tables';
import type { Queries } from '../../database/connect';
import { only } from '../../database/only';
import type { Services } from '../../services';
import { allOwnEntries } from '../lexicon/entries';
import { addDraft } from './store';
import { drafts } from './tables';
import type { Details } from './wire';

const NO_DETAILS: Details = {
  title: '',
  artist: '',
  aliases: [],
  artistAliases: { added: [], removed: [] },
  genre: null,
  artworkId: null,
  videoLink: '',
  checkedVideoId: null,
  externalTrackId: '',
  rightsNote: '',
};

export async function draftFromLyrics(
  { db, desk }: Services,
  editor: string,
  lyrics: Uint8Array | string,
) {
  const lines = await desk.worker.run('analyseLyrics', lyrics, await allOwnEntries(db));
  return addDraft(db, { details: NO_DETAILS, lines, updatedBy: editor });
}

/** The lines that learners see or, if the song was taken down, its latest. */
async function linesOf(db: Queries, songId: string, version: number | null) {
  const isShown = version === null ? undefined : eq(lyricVersions.version, version);
  const [found] = await db
    .select()
    .from(lyricVersions)
    .where(and(eq(lyricVersions.songId, songId), isShown))
    .orderBy(desc(lyricVersions.version))
    .limit(1);
  return found?.lines ?? [];
}

/** A song has at most one draft, which every editor shares. */
export async function draftOfSong(db: Queries, editor: string, songId: string) {
  const [found] = await db
    .select({ song: songs, artist: artists.name })
    .from(songs)
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .where(eq(songs.id, songId));
  if (!found) throw noSuchSong();
  const { song, artist } = found;
  const details: Details = {
    ...NO_DETAILS,
    title: song.title,
    artist,
    aliases: song.aliases,
    genre: song.genre,
    artworkId: song.artworkId,
    videoLink: song.videoId ? `https://youtu.be/${song.videoId}` : '',
    checkedVideoId: song.videoId,
    externalTrackId: song.externalTrackId ?? '',
    rightsNote: song.rightsNote ?? '',
  };
  const lines = await linesOf(db, songId, song.lyricsVersion);
  return db
    .insert(drafts)
    .values({ songId, baseVersion: song.lyricsVersion, details, lines, updatedBy: editor })
    .onConflictDoUpdate({ target: drafts.songId, set: { songId } })
    .returning({ id: drafts.id })
    .then(only);
}
