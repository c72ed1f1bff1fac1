import type { Song } from '@hansojeol/study';
import { eq, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { songColumns } from '../catalog/songs';
import { artists, songs } from '../catalog/tables';
import type { Database } from '../database/connect';
import { createOneNameLookup, createTwoNameLookup, SHORTLIST_SIZE } from './lookups';
import { createNearMissLookup } from './nearMiss';
import { searchEntries } from './tables';

const MOST_RESULTS = 30;
/** One probe must be able to fill a shortlist, or `orderProbes` could not skip the full probe. */
const HITS_PER_PROBE = sql.raw(String(SHORTLIST_SIZE));

/**
 * The probes run in order until they have found songs enough. A recursive union drops repeats as
 * they come, where `distinct` would first run every probe, and `materialized` hides a probe's
 * limit from the planner, which would otherwise bet on scanning the table.
 */
const shortlisted = sql`array(
  with recursive found as (
    select hit.song_id from unnest(${sql.placeholder('probes')}::text[]) probe, lateral (
      with hits as materialized (select song_id from ${searchEntries} where grams @> probe::int[])
      select song_id from hits limit ${HITS_PER_PROBE}
    ) hit
    union select song_id from found where false
  )
  select song_id from found limit ${sql.placeholder('mostSongs')})`;

const prepare = (db: Database) => ({
  shortlist: db
    .select({
      id: songs.id,
      title: songs.title,
      hasAnalysis: songColumns.hasAnalysis,
      keys: searchEntries.keys,
    })
    .from(searchEntries)
    .innerJoin(songs, eq(songs.id, searchEntries.songId))
    .where(sql`${searchEntries.songId} = any(${shortlisted})`)
    .prepare('search_shortlist'),
  results: db
    .select(songColumns)
    .from(songs)
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .where(sql`${songs.id} = any(${sql.placeholder('ids')})`)
    .prepare('search_results'),
});

const prepared = new WeakMap<Database, ReturnType<typeof prepare>>();

/** Best first. Among equal matches, a song with an analysis comes first, then a shorter title. */
export async function searchSongs(db: Database, query: string): Promise<Song[]> {
  const statements = prepared.get(db) ?? prepare(db);
  prepared.set(db, statements);

  for (const createLookup of [createOneNameLookup, createTwoNameLookup, createNearMissLookup]) {
    const lookup = createLookup(query);
    if (!lookup?.probes.length) continue;
    const { probes, mostSongs, rank } = lookup;
    const literals = new Set(probes.map(probe => `{${probe.join()}}`));
    const shortlist = await statements.shortlist.execute({ probes: [...literals], mostSongs });
    const matches = shortlist
      .map(song => ({ ...song, rank: rank(song.keys) }))
      .filter(song => song.rank < Infinity);
    if (matches.length === 0) continue;
    const ids = sortBy(matches, [
      'rank',
      song => !song.hasAnalysis,
      song => song.title.length,
      'title',
      'id',
    ])
      .slice(0, MOST_RESULTS)
      .map(song => song.id);
    return sortBy(await statements.results.execute({ ids }), [song => ids.indexOf(song.id)]);
  }
  return [];
}
