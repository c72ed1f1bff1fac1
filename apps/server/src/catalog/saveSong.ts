import { field, Refusal } from '@hansojeol/study';
import { and, eq, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { isAnyOf } from '../database/bulk';
import type { Queries } from '../database/connect';
import { only } from '../database/only';
import { artistKeyOf } from '../karaoke/matching/credits';
import { titleHeadsOf } from '../karaoke/matching/titles';
import { dropIdleArtists, mergeSongs } from '../karaoke/mergeSongs';
import { findTwin, gatherImported } from '../karaoke/twins';
import { nameKey } from './nameKey';
import { songRecordSchema, type SongRecord } from './songRecord';
import { noSuchSong } from './songs';
import { artists, songs } from './tables';

export const nextRevision = sql`${songs.revision} + 1`;

export const raiseRevisions = (tx: Queries, songIds: string[]) =>
  tx.update(songs).set({ revision: nextRevision }).where(isAnyOf(songs.id, songIds));

/** Writers of songs take turns, or an import and an editor could each create the same one. */
export const lockCatalogue = (tx: Queries) =>
  tx.execute(sql`select pg_advisory_xact_lock('songs'::regclass::oid::bigint)`);

const tidy = (name: string) => name.normalize('NFC').trim();

async function saveArtist(tx: Queries, name: string, aliases?: string[]) {
  const spelling = { name: tidy(name), nameKey: nameKey(name), matchKey: artistKeyOf(name) };
  const [former] = await tx.select().from(artists).where(eq(artists.nameKey, spelling.nameKey));
  if (!former) {
    const values = { ...spelling, aliases };
    return only(await tx.insert(artists).values(values).returning());
  }

  // An editor's spelling replaces a chain's, and then stays.
  const artist = await tx
    .update(artists)
    .set({ ...(former.isImported && spelling), aliases, isImported: false })
    .where(eq(artists.id, former.id))
    .returning()
    .then(only);
  // The new revisions also tell `indexSongs` which songs the new names must find.
  if (artist.name !== former.name || !isEqual(artist.aliases, former.aliases)) {
    await tx.update(songs).set({ revision: nextRevision }).where(eq(songs.artistId, artist.id));
  }
  return artist;
}

async function writeSong(
  tx: Queries,
  artist: typeof artists.$inferSelect,
  details: Omit<SongRecord, 'artist' | 'artistAliases'>,
  songId?: string,
) {
  const title = tidy(details.title);
  const values = {
    ...details,
    title,
    titleKey: nameKey(title),
    artistId: artist.id,
    isImported: false,
  };
  const headsWith = (kept: string[]) => titleHeadsOf([title, ...(details.aliases ?? kept)]);
  const [namesake] = await tx
    .select()
    .from(songs)
    .where(and(eq(songs.artistId, artist.id), eq(songs.titleKey, values.titleKey)));
  const names = { ...details, artist: artist.name, artistAliases: artist.aliases };
  const id = songId ?? (namesake ?? (await findTwin(tx, names)))?.id;
  if (!id) {
    const song = { ...values, titleHeads: headsWith([]) };
    return only(await tx.insert(songs).values(song).returning()).id;
  }

  const [former] = await tx.select().from(songs).where(eq(songs.id, id));
  if (!former) throw noSuchSong();
  if (namesake && namesake.id !== id) {
    if (!namesake.isImported) {
      throw new Refusal('conflict', '제목과 아티스트가 같은 노래가 이미 있어요.');
    }
    await mergeSongs(tx, new Map([[namesake.id, id]]));
  }
  await tx
    .update(songs)
    .set({ ...values, titleHeads: headsWith(former.aliases), revision: nextRevision })
    .where(eq(songs.id, id));
  return id;
}

/**
 * Updates the song with this id, or else with this title and artist, or else the one that a
 * karaoke list made of it. Failing those, it creates the song.
 */
export async function saveSong(db: Queries, record: SongRecord, songId?: string): Promise<string> {
  const { artist: name, artistAliases, ...details } = field.parse(songRecordSchema, record);
  return db.transaction(async tx => {
    await lockCatalogue(tx);
    const artist = await saveArtist(tx, name, artistAliases);
    const id = await writeSong(tx, artist, details, songId);
    await raiseRevisions(tx, await gatherImported(tx, artist));
    await dropIdleArtists(tx);
    return id;
  });
}
