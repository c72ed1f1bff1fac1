import { and, eq, ne } from 'drizzle-orm';
import { artists, songs } from '../catalog/tables';
import { isAnyOf } from '../database/bulk';
import type { Queries } from '../database/connect';
import { artistKeyOf, leadArtistOf } from './matching/credits';
import { knownSongs, songsTitledLike, type KnownSong } from './matching/knownSongs';
import { SongMatcher, type Named } from './matching/songMatcher';
import { mergeSongs } from './mergeSongs';

// A twin is a song that a karaoke list created, and that an editor has since saved in other words.

async function twinFinder(tx: Queries, wanted: Named[]) {
  const titles = wanted.flatMap(({ title, aliases = [] }) => [title, ...aliases]);
  const alike = await songsTitledLike(tx, titles);
  const matcher = new SongMatcher(alike.filter(song => song.isImported));
  return (song: Named) => matcher.find(song).same;
}

export const findTwin = async (tx: Queries, song: Named) => (await twinFinder(tx, [song]))(song)[0];

const songsBy = (tx: Queries, artistId: string) => knownSongs(tx, eq(songs.artistId, artistId));

async function absorbTwins(tx: Queries, artistId: string) {
  const edited = (await songsBy(tx, artistId)).filter(song => !song.isImported);
  const twinsOf = await twinFinder(tx, edited);
  const heirs = new Map(
    edited.toReversed().flatMap(song => twinsOf(song).map(twin => [twin.id, song.id] as const)),
  );
  await mergeSongs(tx, heirs);
  return [...heirs.values()];
}

/** Takes over the songs that were imported under another of the artist's names. */
async function adoptStrays(tx: Queries, artist: typeof artists.$inferSelect) {
  // The songs of A are not those of A feat. B.
  const names = [artist.name, ...artist.aliases].filter(name => leadArtistOf(name) === name);
  const keys = names.map(artistKeyOf);
  const isStray = and(
    isAnyOf(artists.matchKey, keys),
    ne(artists.id, artist.id),
    eq(artists.isImported, true),
  );
  const strays = await knownSongs(tx, isStray);
  if (strays.length === 0) return [];

  const own = new SongMatcher<KnownSong>(await songsBy(tx, artist.id));
  const heirs = new Map<string, string>();
  const adopted: string[] = [];
  for (const stray of strays.map(song => ({ ...song, artist: artist.name }))) {
    const [heir] = own.find(stray).same;
    if (heir) heirs.set(stray.id, heir.id);
    else {
      adopted.push(stray.id);
      own.add(stray);
    }
  }
  await mergeSongs(tx, heirs);
  await tx.update(songs).set({ artistId: artist.id }).where(isAnyOf(songs.id, adopted));
  return [...adopted, ...heirs.values()];
}

/** Gathers what karaoke lists hold of an artist. Returns the songs that changed. */
export const gatherImported = async (tx: Queries, artist: typeof artists.$inferSelect) => [
  ...(await absorbTwins(tx, artist.id)),
  ...(await adoptStrays(tx, artist)),
];
