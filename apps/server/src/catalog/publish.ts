import { Refusal, type LyricLine } from '@hansojeol/study';
import { and, eq } from 'drizzle-orm';
import type { Database, Queries } from '../database/connect';
import type { Analysis } from '../editor/analysis';
import { indexSongs } from '../search/indexSongs';
import { blankSourceLines } from '../study/sourceLines';
import { publishingBlockers } from './publishable';
import { nextRevision, saveSong } from './saveSong';
import type { SongRecord } from './songRecord';
import { noSuchSong } from './songs';
import { lyricVersions, songs } from './tables';

export interface Publication {
  record: SongRecord;
  lines: LyricLine[];
  /** The song to republish, where its title or artist may have changed. */
  songId?: string;
}

/** Makes one of a song's stored versions the one that learners see. */
export async function showVersion(db: Queries, songId: string, version: number) {
  const isWanted = and(eq(lyricVersions.songId, songId), eq(lyricVersions.version, version));
  if (!(await db.$count(lyricVersions, isWanted)))
    throw new Refusal('not_found', '없는 버전이에요.');
  await db
    .update(songs)
    .set({ lyricsVersion: version, takenDownAt: null, revision: nextRevision })
    .where(eq(songs.id, songId));
}

export async function publishSong(db: Queries, analysis: Analysis, publication: Publication) {
  const { record, lines } = publication;
  const [blocker] = publishingBlockers(lines);
  if (blocker) throw new Refusal('invalid', blocker);

  return db.transaction(async tx => {
    // Saving locks the song's row, so two publications cannot take the same version.
    const songId = await saveSong(tx, record, publication.songId);
    const version = 1 + (await tx.$count(lyricVersions, eq(lyricVersions.songId, songId)));
    await tx.insert(lyricVersions).values({ songId, version, lines });
    await showVersion(tx, songId, version);
    await indexSongs(tx, analysis, [songId]);
    return { songId, version };
  });
}

/** Withdraws the lyrics from everyone. Learners keep their words, schedules and cards. */
export async function takeDown(db: Database, songId: string) {
  const { rowCount } = await db
    .update(songs)
    .set({ lyricsVersion: null, takenDownAt: new Date(), revision: nextRevision })
    .where(eq(songs.id, songId));
  if (!rowCount) throw noSuchSong();
  await blankSourceLines(db, songId);
}
