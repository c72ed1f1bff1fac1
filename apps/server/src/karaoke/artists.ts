import { randomUUID } from 'node:crypto';
import { desc, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { nameKey } from '../catalog/nameKey';
import { artists } from '../catalog/tables';
import type { Queries } from '../database/connect';
import { BATCH_ROWS, bulkInsert } from '../database/bulk';
import { artistKeyOf, leadArtistOf } from './matching/credits';

/** Artist ids by the key of each name and alias. A name wins over an alias, and A over A feat. B. */
export async function artistIds(db: Queries): Promise<Map<string, string>> {
  const all = await db
    .select()
    .from(artists)
    .orderBy(desc(sql`length(${artists.nameKey})`));
  return new Map([
    ...all.flatMap(({ id, aliases }) => aliases.map(alias => [artistKeyOf(alias), id] as const)),
    ...all.map(artist => [artist.matchKey, artist.id] as const),
  ]);
}

/** Gives each row the id of its lead artist, and creates those that the catalogue lacks. */
export async function withArtistIds<Row extends { artist: string }>(tx: Queries, rows: Row[]) {
  const ids = await artistIds(tx);
  const created: (typeof artists.$inferInsert)[] = [];
  function create(listed: string) {
    const [id, name] = [randomUUID(), leadArtistOf(listed)];
    created.push({
      id,
      name,
      nameKey: nameKey(name),
      matchKey: artistKeyOf(name),
      isImported: true,
    });
    ids.set(artistKeyOf(listed), id);
    return id;
  }
  const credited = rows.map(row => ({
    ...row,
    artistId: ids.get(artistKeyOf(row.artist)) ?? create(row.artist),
  }));
  for (const batch of chunk(created, BATCH_ROWS)) await tx.execute(bulkInsert(artists, batch));
  return credited;
}
