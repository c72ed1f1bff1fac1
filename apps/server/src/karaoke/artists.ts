import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { looseKey, nameKey } from '../catalog/nameKey';
import { artists } from '../catalog/tables';
import type { Queries } from '../database/connect';
import { BATCH_ROWS } from '../database/bulk';
import { leadArtistOf } from './matching/credits';

export const artistKeyOf = (listed: string) => looseKey(leadArtistOf(listed));

/** Artist ids by the key of each name and alias. A name wins over another artist's alias. */
async function artistIds(db: Queries): Promise<Map<string, string>> {
  const all = await db.select().from(artists);
  return new Map([
    ...all.flatMap(({ id, aliases }) => aliases.map(alias => [looseKey(alias), id] as const)),
    ...all.map(artist => [artist.looseKey, artist.id] as const),
  ]);
}

export async function artistFinder(db: Queries) {
  const ids = await artistIds(db);
  return (listed: string) => ids.get(artistKeyOf(listed));
}

/** Gives each row the id of its lead artist, and creates those that the catalogue lacks. */
export async function withArtistIds<Row extends { artist: string }>(tx: Queries, rows: Row[]) {
  const ids = await artistIds(tx);
  const created: (typeof artists.$inferInsert)[] = [];
  function create(listed: string) {
    const [id, name] = [randomUUID(), leadArtistOf(listed)];
    created.push({ id, name, nameKey: nameKey(name), looseKey: looseKey(name), isImported: true });
    ids.set(artistKeyOf(listed), id);
    return id;
  }
  const credited = rows.map(row => ({
    ...row,
    artistId: ids.get(artistKeyOf(row.artist)) ?? create(row.artist),
  }));
  for (const batch of chunk(created, BATCH_ROWS)) await tx.insert(artists).values(batch);
  return credited;
}
