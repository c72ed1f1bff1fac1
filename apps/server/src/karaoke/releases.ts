import type { ReleasePage, ReleaseQuery } from '@hansojeol/study';
import { and, between, desc, eq, gt, lt, max, min, sql } from 'drizzle-orm';
import { songColumns } from '../catalog/songs';
import { artists, songs } from '../catalog/tables';
import type { Queries } from '../database/connect';
import { only } from '../database/only';
import { splitTitle } from './matching/titles';
import { karaokeReleases } from './tables';

const PAGE_SIZE = 50;

const { releaseDate, chain, chainSongNo, title, artist } = karaokeReleases;

/** A cursor is the last release sent: 2026-05-07.tj.52503. */
function isPast(cursor: string) {
  return sql`(${releaseDate}, ${chain}, ${chainSongNo}) < ${cursor.split('.')}`;
}

export async function releasePage(db: Queries, query: ReleaseQuery): Promise<ReleasePage> {
  const ofChain = query.chain && eq(chain, query.chain);
  const unsent = query.after ? isPast(query.after) : undefined;
  const [rows, earlier, later] = await Promise.all([
    db
      .select({ chain, chainSongNo, title, artist, releaseDate, song: songColumns })
      .from(karaokeReleases)
      .innerJoin(songs, eq(songs.id, karaokeReleases.songId))
      .innerJoin(artists, eq(artists.id, songs.artistId))
      .where(and(between(releaseDate, query.from, query.to), ofChain, unsent))
      .orderBy(desc(releaseDate), desc(chain), desc(chainSongNo))
      .limit(PAGE_SIZE + 1),
    db
      .select({ date: max(releaseDate) })
      .from(karaokeReleases)
      .where(and(lt(releaseDate, query.from), ofChain)),
    db
      .select({ date: min(releaseDate) })
      .from(karaokeReleases)
      .where(and(gt(releaseDate, query.to), ofChain)),
  ]);
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    releases: rows.slice(0, PAGE_SIZE).map(row => ({ ...row, ...splitTitle(row.title) })),
    next: last ? [last.releaseDate, last.chain, last.chainSongNo].join('.') : null,
    earlier: only(earlier).date,
    later: only(later).date,
  };
}
