import { field, type Chain } from '@hansojeol/study';
import { and, eq } from 'drizzle-orm';
import { chunk, partition, pick, uniq } from 'es-toolkit';
import { nameKey } from '../catalog/nameKey';
import { nextRevision } from '../catalog/saveSong';
import { noSuchSong } from '../catalog/songs';
import { songs } from '../catalog/tables';
import type { Queries } from '../database/connect';
import type { Analysis } from '../editor/analysis';
import type { OnProgress } from '../editor/cli/progress';
import { indexSongs } from '../search/indexSongs';
import { artistKeyOf } from './artists';
import { BATCH_ROWS, isAnyOf } from './bulk';
import { splitTitle } from './matching/titles';
import { withSongs } from './newSongs';
import { previewImport, RELEASE_FACTS, type PreviewRow } from './previewImport';
import { refuseBadRows, type ReleaseList } from './readReleaseList';
import { karaokeReleases } from './tables';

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

function decide(row: PreviewRow, { all, rows }: Decisions): PreviewRow & { songId?: string } {
  const { japanese = all || undefined, songId: chosen } = rows?.[row.chainSongNo] ?? {};
  const { song } = row;
  // The catalogue cannot hold a second song of the very same title and artist.
  const isNamesake =
    song &&
    nameKey(song.title) === nameKey(splitTitle(row.title).title) &&
    artistKeyOf(song.artist) === artistKeyOf(row.artist);
  const songId = chosen === null && !isNamesake ? undefined : (chosen ?? song?.id);
  const ruling = japanese ? 'japanese' : 'notJapanese';
  return {
    ...row,
    songId,
    verdict: japanese === undefined ? row.verdict : ruling,
    status: row.status === 'unchanged' && songId !== song?.id ? 'changed' : row.status,
  };
}

async function refuseUnknownSongs(tx: Queries, { rows = {} }: Decisions) {
  const ids = uniq(Object.values(rows).flatMap(({ songId }) => songId ?? []));
  const areIds = ids.every(id => field.ID_PATTERN.test(id));
  if (!areIds || (await tx.$count(songs, isAnyOf(songs.id, ids))) < ids.length) throw noSuchSong();
}

/** Returns the songs that gained or lost a release. */
async function replaceReleases(
  tx: Queries,
  chain: Chain,
  rows: (PreviewRow & { songId: string })[],
) {
  const numbers = rows.filter(row => row.status === 'changed').map(row => row.chainSongNo);
  const replaced = await tx
    .delete(karaokeReleases)
    .where(and(eq(karaokeReleases.chain, chain), isAnyOf(karaokeReleases.chainSongNo, numbers)))
    .returning({ songId: karaokeReleases.songId });
  await tx
    .insert(karaokeReleases)
    .values(
      rows.map(row => ({ chain, ...pick(row, ['chainSongNo', 'songId', ...RELEASE_FACTS]) })),
    );
  return uniq([...replaced, ...rows].map(row => row.songId));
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
  return db.transaction(async tx => {
    await refuseUnknownSongs(tx, decisions);
    const rows = (await previewImport(tx, list)).map(row => decide(row, decisions));
    const [taken, skipped] = partition(rows, row => row.verdict === 'japanese');
    const [unchanged, written] = partition(taken, row => row.status === 'unchanged');
    const { linked, newSongIds } = await withSongs(tx, written);

    let done = rows.length - written.length;
    onProgress?.(done, rows.length);
    for (const batch of chunk(linked, BATCH_ROWS)) {
      const touched = await replaceReleases(tx, list.chain, batch);
      const older = touched.filter(id => !newSongIds.has(id));
      await tx.update(songs).set({ revision: nextRevision }).where(isAnyOf(songs.id, older));
      await indexSongs(tx, analysis, touched);
      onProgress?.((done += batch.length), rows.length);
    }

    const [added, changed] = partition(written, row => row.status === 'new');
    const [doubtful, notJapanese] = partition(skipped, row => row.verdict === 'doubtful');
    return {
      added: added.length,
      changed: changed.length,
      unchanged: unchanged.length,
      newSongs: newSongIds.size,
      notJapanese: notJapanese.length,
      doubtful,
    };
  });
}
