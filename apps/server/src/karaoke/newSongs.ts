import { sql } from 'drizzle-orm';
import { chunk, groupBy, omit, uniqBy } from 'es-toolkit';
import { nameKey } from '../catalog/nameKey';
import { songs } from '../catalog/tables';
import { BATCH_ROWS, bulkInsert } from '../database/bulk';
import type { Queries } from '../database/connect';
import { withArtistIds } from './artists';
import { SongMatcher } from './matching/songMatcher';
import { splitTitle, titleHeadsOf } from './matching/titles';
import type { PreviewRow } from './previewImport';

export type LinkedRow = PreviewRow & { songId: string };

function songOf(row: PreviewRow & { artistId: string }) {
  const { title } = splitTitle(row.title);
  return {
    title,
    artist: row.artist,
    artistId: row.artistId,
    titleKey: nameKey(title),
    titleHeads: titleHeadsOf([title]),
    // A song that the editor kept apart from its match must not be merged into it later.
    isImported: row.song === null,
  };
}

type Identity = { artistId: string; titleKey: string };

const identityOf = (song: Identity) => song.artistId + song.titleKey;

/** Makes each row a song with no analysis. Rows that name one song share it. */
export async function withNewSongs(tx: Queries, rows: PreviewRow[]) {
  const matcher = new SongMatcher<ReturnType<typeof songOf>>([]);
  const planned = (await withArtistIds(tx, rows)).map(row => ({
    row,
    song: matcher.find(row).same[0] ?? matcher.add(songOf(row)),
  }));
  const sharers = groupBy(planned, ({ song }) => identityOf(song));
  const distinct = uniqBy(
    planned.map(({ song }) => song),
    identityOf,
  );

  const linked: LinkedRow[] = [];
  for (const batch of chunk(distinct, BATCH_ROWS)) {
    const values = batch.map(song => omit(song, ['artist']));
    // No decision can make a second song of the very same title and artist.
    const { rows: saved } = await tx.execute<Identity & { songId: string }>(sql`
      ${bulkInsert(songs, values)}
      on conflict (artist_id, title_key) do update set title = songs.title
      returning id as "songId", artist_id as "artistId", title_key as "titleKey"`);
    for (const { songId, ...song } of saved) {
      for (const { row } of sharers[identityOf(song)] ?? []) linked.push({ ...row, songId });
    }
  }
  return linked;
}
