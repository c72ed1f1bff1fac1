import { and, eq, notExists, sql } from 'drizzle-orm';
import { artists, songs } from '../catalog/tables';
import { isAnyOf } from '../database/bulk';
import type { Queries } from '../database/connect';
import { songRequests } from '../feedback/tables';
import { karaokeReleases } from './tables';

/** An artist that only karaoke lists named goes with their last song. */
export async function dropIdleArtists(tx: Queries) {
  const theirSongs = tx.select().from(songs).where(eq(songs.artistId, artists.id));
  await tx.delete(artists).where(and(eq(artists.isImported, true), notExists(theirSongs)));
}

/** Deletes imported songs, each leaving its numbers and learners' requests to its heir. */
export async function mergeSongs(tx: Queries, heirs: Map<string, string>) {
  if (heirs.size === 0) return;
  const twinIds = [...heirs.keys()];
  const merges = sql`unnest(${sql.param(twinIds)}::uuid[], ${sql.param([...heirs.values()])}::uuid[])
    as merges (twin, heir)`;
  await tx.execute(
    sql`update ${karaokeReleases} set song_id = heir from ${merges} where song_id = twin`,
  );
  await tx.execute(sql`
    insert into ${songRequests} (user_id, song_id, created_at)
    select user_id, heir, created_at from ${songRequests} join ${merges} on song_id = twin
    on conflict do nothing`);
  await tx.delete(songs).where(isAnyOf(songs.id, twinIds));
}

/** An imported song whose last row now means another song, as after a corrected typo, joins it. */
export async function dropUnlisted(tx: Queries, successors: Map<string, string>) {
  if (successors.size === 0) return;
  const itsRows = tx.select().from(karaokeReleases).where(eq(karaokeReleases.songId, songs.id));
  const unlisted = await tx
    .select({ id: songs.id })
    .from(songs)
    .where(
      and(
        isAnyOf(songs.id, [...successors.keys()]),
        eq(songs.isImported, true),
        notExists(itsRows),
      ),
    );
  const ids = new Set(unlisted.map(song => song.id));
  await mergeSongs(tx, new Map([...successors].filter(([id]) => ids.has(id))));
  await dropIdleArtists(tx);
}
