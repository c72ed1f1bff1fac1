import type { Song } from '@hansojeol/study';
import { and, eq } from 'drizzle-orm';
import { pick, uniqBy } from 'es-toolkit';
import { songs } from '../catalog/tables';
import type { Queries } from '../database/connect';
import { artistIds } from './artists';
import { isAnyOf } from '../database/bulk';
import type { ListedRow } from './list/readRow';
import { knownSongs, songsTitledLike } from './matching/knownSongs';
import { isSameSong, SongMatcher } from './matching/songMatcher';
import type { ReleaseList } from './readReleaseList';
import { karaokeReleases } from './tables';
import { withVerdicts, type Verdict } from './verdict';

export type SongChoice = Pick<Song, 'id' | 'title' | 'artist' | 'hasAnalysis'>;

export interface PreviewRow extends ListedRow {
  verdict: Verdict;
  status: 'new' | 'changed' | 'unchanged';
  /** The song that the row joins. With none, it becomes a song with no analysis. */
  song: SongChoice | null;
  /** Other songs that the editor might mean. */
  candidates: SongChoice[];
}

type Stored = typeof karaokeReleases.$inferSelect;

export const RELEASE_FACTS = ['title', 'artist', 'titleKo', 'artistKo', 'releaseDate'] as const;

const choiceOf = (song: SongChoice) => pick(song, ['id', 'title', 'artist', 'hasAnalysis']);

/** What a list leaves unsaid stays: KY's page of the month, brought weekly, redates nothing. */
const keptFrom = (stored: Stored, row: ListedRow) => ({
  releaseDate: stored.releaseDate.startsWith(row.listedDate) ? stored.releaseDate : row.releaseDate,
  titleKo: row.titleKo || stored.titleKo,
  artistKo: row.artistKo || stored.artistKo,
});

async function storedReleases(db: Queries, { chain, rows }: ReleaseList) {
  const numbers = rows.map(row => row.chainSongNo);
  const stored = await db
    .select()
    .from(karaokeReleases)
    .where(and(eq(karaokeReleases.chain, chain), isAnyOf(karaokeReleases.chainSongNo, numbers)));
  const songIds = stored.map(release => release.songId);
  const linked = await knownSongs(db, isAnyOf(songs.id, songIds));
  const byId = new Map(linked.map(song => [song.id, song]));
  return new Map(stored.map(row => [row.chainSongNo, { ...row, song: byId.get(row.songId) }]));
}

/** What importing the list would do with each of its good rows. It writes nothing. */
export async function previewImport(db: Queries, list: ReleaseList): Promise<PreviewRow[]> {
  const artists = await artistIds(db);
  const releases = await storedReleases(db, list);
  const titles = list.rows.map(row => row.title);
  const matcher = new SongMatcher(await songsTitledLike(db, titles));

  return withVerdicts(list.rows, [...artists.keys()]).map(listed => {
    const stored = releases.get(listed.chainSongNo);
    // A link, which an editor may have chosen, lasts while the number means the same song.
    const staysLinked = stored && isSameSong(stored, listed);
    const row = staysLinked ? { ...listed, ...keptFrom(stored, listed) } : listed;
    const { same, namesakes } = matcher.find(row);
    const song = staysLinked ? stored.song : same[0];
    const others = [...same, ...namesakes].filter(({ id }) => id !== song?.id);
    const isUnchanged = RELEASE_FACTS.every(fact => stored?.[fact] === row[fact]);
    const storedStatus = isUnchanged ? 'unchanged' : 'changed';
    return {
      ...row,
      verdict: staysLinked ? 'japanese' : row.verdict,
      status: stored ? storedStatus : 'new',
      song: song ? choiceOf(song) : null,
      candidates: uniqBy(others, ({ id }) => id).map(choiceOf),
    };
  });
}
