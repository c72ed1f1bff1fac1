import { field, type Chain } from '@hansojeol/study';
import { and, eq, sql } from 'drizzle-orm';
import { chunk, partition, pick, sortBy, uniq } from 'es-toolkit';
import { lockCatalogue, raiseRevisions } from '../catalog/saveSong';
import { noSuchSong } from '../catalog/songs';
import { artists, songs } from '../catalog/tables';
import { BATCH_ROWS, bulkInsert, isAnyOf } from '../database/bulk';
import type { Queries } from '../database/connect';
import type { Analysis } from '../editor/analysis';
import type { OnProgress } from '../editor/cli/progress';
import { indexOnly } from '../search/indexSongs';
import { searchEntries } from '../search/tables';
import { dropUnlisted } from './mergeSongs';
import { withNewSongs, type LinkedRow } from './newSongs';
import { previewImport, RELEASE_FACTS, type PreviewRow } from './previewImport';
import { refuseBadRows, type ReleaseList } from './readReleaseList';
import { karaokeReleases } from './tables';
import type { Verdict } from './verdict';

export interface RowDecision {
  /** Takes or skips the row, whatever its verdict. */
  japanese?: boolean;
  /** The song that the row is, or null for a new song of its own. */
  songId?: string | null;
}

export interface Decisions {
  /** Every row is Japanese. */
  all?: boolean;
  /** By song number. */
  rows?: Record<string, RowDecision>;
}

export interface ImportSummary {
  added: number;
  changed: number;
  unchanged: number;
  newSongs: number;
  notJapanese: number;
  /** Left out until the editor decides. */
  doubtful: PreviewRow[];
}

function verdictOn(row: PreviewRow, { all, rows }: Decisions): Verdict {
  const decided = rows?.[row.chainSongNo]?.japanese;
  if (decided === false) return 'notJapanese';
  return decided || all ? 'japanese' : row.verdict;
}

async function linkToSongs(tx: Queries, rows: PreviewRow[], decisions: Decisions) {
  const toOlder: LinkedRow[] = [];
  const songless: PreviewRow[] = [];
  for (const row of rows) {
    const { songId = row.song?.id } = decisions.rows?.[row.chainSongNo] ?? {};
    if (songId) toOlder.push({ ...row, songId });
    else songless.push(row);
  }
  const isNews = (row: LinkedRow) => row.status !== 'unchanged' || row.songId !== row.song?.id;
  const toNew = (await withNewSongs(tx, songless)).filter(isNews);
  return {
    // Together, an artist's rows need that name read only once.
    written: sortBy([...toOlder.filter(isNews), ...toNew], ['artist']),
    newSongIds: new Set(toNew.map(row => row.songId)),
  };
}

async function refuseUnknownSongs(tx: Queries, { rows = {} }: Decisions) {
  const ids = uniq(Object.values(rows).flatMap(({ songId }) => songId ?? []));
  const areIds = ids.every(id => field.ID_PATTERN.test(id));
  if (!areIds || (await tx.$count(songs, isAnyOf(songs.id, ids))) < ids.length) throw noSuchSong();
}

/** Returns, for each song that a rewritten row had, the song that the row has now. */
async function replaceReleases(tx: Queries, chain: Chain, rows: LinkedRow[]) {
  const songIds = new Map(rows.map(row => [row.chainSongNo, row.songId]));
  const numbers = rows.filter(row => row.status !== 'new').map(row => row.chainSongNo);
  const replaced = await tx
    .delete(karaokeReleases)
    .where(and(eq(karaokeReleases.chain, chain), isAnyOf(karaokeReleases.chainSongNo, numbers)))
    .returning();
  const releases = rows.map(row => ({
    chain,
    ...pick(row, ['chainSongNo', 'songId', ...RELEASE_FACTS]),
  }));
  await tx.execute(bulkInsert(karaokeReleases, releases));
  return replaced.map(old => [old.songId, songIds.get(old.chainSongNo) ?? old.songId] as const);
}

/** Writes the whole list or, if any row is bad, none of it. */
export async function importReleases(
  db: Queries,
  analysis: Analysis,
  list: ReleaseList,
  decisions: Decisions = {},
  onProgress?: OnProgress,
): Promise<ImportSummary> {
  refuseBadRows(list);
  onProgress?.(0, list.rows.length);
  return db.transaction(async tx => {
    await lockCatalogue(tx);
    await refuseUnknownSongs(tx, decisions);
    const rows = await previewImport(tx, list);
    const rowsThatAre = (verdict: Verdict) =>
      rows.filter(row => verdictOn(row, decisions) === verdict);
    const taken = rowsThatAre('japanese');
    const { written, newSongIds } = await linkToSongs(tx, taken, decisions);

    const successors = new Map<string, string>();
    let done = rows.length - written.length;
    for (const batch of chunk(written, BATCH_ROWS)) {
      const moves = await replaceReleases(tx, list.chain, batch);
      for (const [from, to] of moves) successors.set(from, to);
      const touched = uniq([...moves.flat(), ...batch.map(row => row.songId)]);
      await raiseRevisions(
        tx,
        touched.filter(id => !newSongIds.has(id)),
      );
      await indexOnly(tx, analysis, touched);
      onProgress?.((done += batch.length), rows.length);
    }
    await dropUnlisted(tx, successors);
    // Until autovacuum came round, queries would be planned for the tables as they were.
    if (written.length > BATCH_ROWS) {
      await tx.execute(
        sql`analyze ${artists}, ${songs}, ${karaokeReleases}, ${searchEntries} (song_id)`,
      );
    }
    onProgress?.(rows.length, rows.length);

    const [added, changed] = partition(written, row => row.status === 'new');
    return {
      added: added.length,
      changed: changed.length,
      unchanged: taken.length - written.length,
      newSongs: newSongIds.size,
      notJapanese: rowsThatAre('notJapanese').length,
      doubtful: rowsThatAre('doubtful'),
    };
  });
}
