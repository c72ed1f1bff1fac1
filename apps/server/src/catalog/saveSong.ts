import { field, Refusal } from '@hansojeol/study';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { only } from '../database/only';
import { nameKey } from './nameKey';
import { songRecordSchema, type SongRecord } from './songRecord';
import { noSuchSong } from './songs';
import { artists, songs } from './tables';

export const nextRevision = sql`${songs.revision} + 1`;

const tidy = (name: string) => name.normalize('NFC').trim();

const saveArtist = (tx: Queries, name: string, aliases?: string[]) =>
  tx
    .insert(artists)
    .values({ name: tidy(name), nameKey: nameKey(name), aliases })
    .onConflictDoUpdate({ target: artists.nameKey, set: { aliases: aliases ?? artists.aliases } })
    .returning({ artistId: artists.id })
    .then(only);

/** Updates the song with this id or else with this title and artist, or creates it. */
export async function saveSong(tx: Queries, record: SongRecord, songId?: string): Promise<string> {
  const { artist, artistAliases, title, ...rest } = field.parse(songRecordSchema, record);
  const { artistId } = await saveArtist(tx, artist, artistAliases);
  const titleKey = nameKey(title);
  const values = { ...rest, artistId, title: tidy(title), titleKey };
  const changes = { ...values, revision: nextRevision };

  if (!songId) {
    const saved = await tx
      .insert(songs)
      .values(values)
      .onConflictDoUpdate({ target: [songs.artistId, songs.titleKey], set: changes })
      .returning({ id: songs.id });
    return only(saved).id;
  }

  const isNamesake = and(eq(songs.artistId, artistId), eq(songs.titleKey, titleKey));
  if (await tx.$count(songs, and(isNamesake, ne(songs.id, songId)))) {
    throw new Refusal('conflict', '제목과 아티스트가 같은 노래가 이미 있어요.');
  }
  const { rowCount } = await tx.update(songs).set(changes).where(eq(songs.id, songId));
  if (!rowCount) throw noSuchSong();
  return songId;
}
