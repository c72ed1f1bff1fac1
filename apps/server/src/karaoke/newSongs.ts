import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { nameKey } from '../catalog/nameKey';
import { songs } from '../catalog/tables';
import type { Queries } from '../database/connect';
import { withArtistIds } from './artists';
import { BATCH_ROWS } from './bulk';
import { SongMatcher, type Named } from './matching/songMatcher';
import { splitTitle, titleHeadsOf } from './matching/titles';

/** Gives each row without a song a new one with no analysis. Rows that name one song share it. */
export async function withSongs<Row extends Named & { songId?: string }>(tx: Queries, rows: Row[]) {
  const created: (Named & { id: string })[] = [];
  const matcher = new SongMatcher(created);
  function create({ title, artist }: Named) {
    const song = { id: randomUUID(), title: splitTitle(title).title, artist };
    created.push(song);
    matcher.add(song);
    return song;
  }
  const linked = rows.map(row => ({
    ...row,
    songId: row.songId ?? (matcher.find(row).same[0] ?? create(row)).id,
  }));

  for (const batch of chunk(await withArtistIds(tx, created), BATCH_ROWS)) {
    await tx.insert(songs).values(
      batch.map(({ id, artistId, title }) => ({
        id,
        artistId,
        title,
        titleKey: nameKey(title),
        titleHeads: titleHeadsOf([title]),
        isImported: true,
      })),
    );
  }
  return { linked, newSongIds: new Set(created.map(song => song.id)) };
}
