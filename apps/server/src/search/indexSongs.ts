import { hasKanji } from '@hansojeol/lyrics/japanese';
import { and, eq, exists, inArray, ne, sql } from 'drizzle-orm';
import { chunk, compact, groupBy, memoize, uniq } from 'es-toolkit';
import { artists, lyricVersions, songs } from '../catalog/tables';
import { BATCH_ROWS, bulkInsert, isAnyOf } from '../database/bulk';
import type { Queries } from '../database/connect';
import type { Analysis } from '../editor/analysis';
import { splitTitle } from '../karaoke/matching/titles';
import { karaokeReleases } from '../karaoke/tables';
import { gramsOf, isSampled, PUBLISHED, SAMPLED } from './grams';
import { joinKeys, keysOf } from './keys';
import { GRAM_INDEX, searchEntries } from './tables';

/** Songs by the same artists that have changed since they were indexed. */
async function outdatedBeside(tx: Queries, songIds: string[]) {
  const theirArtists = tx
    .select({ id: songs.artistId })
    .from(songs)
    .where(isAnyOf(songs.id, songIds));
  const outdated = await tx
    .select({ id: songs.id })
    .from(songs)
    .innerJoin(searchEntries, eq(searchEntries.songId, songs.id))
    .where(and(inArray(songs.artistId, theirArtists), ne(searchEntries.revision, songs.revision)));
  return outdated.map(song => song.id);
}

async function namesOf(tx: Queries, songIds: string[]) {
  const versions = tx.select().from(lyricVersions).where(eq(lyricVersions.songId, songs.id));
  const found = await tx
    .select({
      songId: songs.id,
      title: songs.title,
      aliases: songs.aliases,
      artist: artists.name,
      artistAliases: artists.aliases,
      revision: songs.revision,
      isPublished: exists(versions),
    })
    .from(songs)
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .where(isAnyOf(songs.id, songIds));
  const releases = await tx
    .select()
    .from(karaokeReleases)
    .where(isAnyOf(karaokeReleases.songId, songIds));
  const bySong = groupBy(releases, release => release.songId);

  return found.map(({ title, aliases, artist, artistAliases, ...song }) => {
    const listed = (bySong[song.songId] ?? []).map(row => ({ ...row, ...splitTitle(row.title) }));
    const distinct = (names: (string | null)[]) => uniq(compact(names));
    return {
      ...song,
      titles: distinct([title, ...aliases, ...listed.flatMap(row => [row.title, row.titleKo])]),
      credits: distinct([
        artist,
        ...artistAliases,
        ...listed.flatMap(row => [row.artist, row.artistKo]),
      ]),
      notes: distinct(listed.flatMap(row => [row.chainSongNo, row.tieIn])),
    };
  });
}

/** Kana need no dictionary, but a number among them does: 3つのねがい. */
const needsReading = (name: string) =>
  hasKanji(name) || (/\p{N}/u.test(name) && /[ぁ-ヺ]/.test(name));

/** Old rows space out a short title, and 戀 人 would be read as two words. */
const closedUp = (name: string) =>
  name.replace(/(?<=^\p{sc=Han}(?: \p{sc=Han})*) (?=\p{sc=Han}(?: |$))/gu, '');

async function writeEntries(tx: Queries, analysis: Analysis, songIds: string[]) {
  const named = await namesOf(tx, songIds);
  const unread = uniq(
    named.flatMap(song => [...song.titles, ...song.credits, ...song.notes]),
  ).filter(needsReading);
  const readings = unread.length > 0 ? await analysis.readingsOf(unread.map(closedUp)) : [];
  const readingsByName = new Map(unread.map((name, index) => [name, readings[index]]));
  const keysOfName = memoize((name: string) => keysOf(name, readingsByName.get(name) ?? []));
  const keysOfAll = (names: string[]) => joinKeys(names.map(name => keysOfName(name)));

  const entries = named.map(({ titles, credits, notes, isPublished, ...song }) => {
    const keys = {
      title: keysOfAll(titles),
      artist: keysOfAll(credits),
      note: { ...keysOfAll(notes), skeletons: [] },
    };
    const grams = gramsOf(keys).concat(
      isPublished ? PUBLISHED : [],
      isSampled(song.songId) ? SAMPLED : [],
    );
    return { ...song, keys, grams };
  });
  await tx.delete(searchEntries).where(isAnyOf(searchEntries.songId, songIds));
  if (entries.length > 0) await tx.execute(bulkInsert(searchEntries, entries));
}

/** Rewrites what exactly these songs can be found by. */
export async function indexOnly(tx: Queries, analysis: Analysis, songIds: string[]) {
  for (const batch of chunk(songIds, BATCH_ROWS)) await writeEntries(tx, analysis, batch);
  // GIN parks new entries in a list that every search reads in full. Only its owner may merge it.
  await tx.execute(sql`
    select gin_clean_pending_list(oid) from pg_class
    where oid = ${GRAM_INDEX}::regclass and pg_has_role(relowner, 'usage')`);
}

/** Call it after saving songs. An alias given to an artist reaches that artist's other songs too. */
export async function indexSongs(tx: Queries, analysis: Analysis, songIds: string[]) {
  await indexOnly(tx, analysis, uniq([...songIds, ...(await outdatedBeside(tx, songIds))]));
}
