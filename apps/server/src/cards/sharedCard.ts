import { coverSong } from '@hansojeol/design/card';
import type { CardIdentity, LocalDate, SettingName } from '@hansojeol/study';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { artists, songs } from '../catalog/tables';
import type { Queries } from '../database/connect';
import { studyRows } from '../study/tables';
import { sharedCardId } from './shares';
import { cardShares } from './tables';

/** What a link shows. Names and artwork are the catalogue's, whatever a phone has claimed. */
export interface SharedCard extends CardIdentity {
  slug: string;
  userId: string;
  title: string;
  artist: string;
  earnedOn: LocalDate;
  songArtworkId: string | null;
  signatureVersion: string | null;
  displayName: string | null;
}

const { slug, userId, kind, refId, grade, signatureVersion } = cardShares;
const cardRow = alias(studyRows, 'card_row');
const nameRow = alias(studyRows, 'name_row');

const isItsSong = and(eq(kind, 'song'), eq(songs.id, refId));
const isItsArtist = eq(
  artists.id,
  sql`case when ${kind} = 'artist' then ${refId} else ${songs.artistId} end`,
);
const isItsCardRow = and(
  eq(cardRow.userId, userId),
  eq(cardRow.kind, 'card'),
  eq(cardRow.id, sharedCardId),
);
const isItsOwnersName = and(
  eq(nameRow.userId, userId),
  eq(nameRow.kind, 'setting'),
  eq(nameRow.id, 'displayName' satisfies SettingName),
);

/** Every request asks afresh, in one prepared statement, so a deleted account's cards go at once. */
export function createCardFinder(db: Queries) {
  const query = db
    .select({
      slug,
      userId,
      kind,
      refId,
      grade,
      signatureVersion,
      title: sql<string>`coalesce(${songs.title}, ${artists.name})`,
      artist: sql<string>`case when ${kind} = 'song' then ${artists.name} else '' end`,
      earnedOn: sql<LocalDate>`${cardRow.value} ->> 'earnedOn'`,
      songArtworkId: songs.artworkId,
      displayName: sql<string | null>`${nameRow.value} ->> 'value'`,
    })
    .from(cardShares)
    .innerJoin(cardRow, isItsCardRow)
    .leftJoin(songs, isItsSong)
    .innerJoin(artists, isItsArtist)
    .leftJoin(nameRow, isItsOwnersName)
    .where(eq(slug, sql.placeholder('shareSlug')))
    .prepare('shared_card');
  return async (shareSlug: string): Promise<SharedCard | undefined> =>
    (await query.execute({ shareSlug }))[0];
}

export async function artworkIdOf(db: Queries, card: SharedCard): Promise<string | null> {
  if (card.kind === 'song') return card.songArtworkId;
  const held = await db
    .select({
      kind,
      refId,
      earnedAt: sql<number>`${cardRow.value} -> 'earnedAt'`,
      artistId: songs.artistId,
      artworkId: songs.artworkId,
    })
    .from(cardShares)
    .innerJoin(cardRow, isItsCardRow)
    .innerJoin(songs, isItsSong)
    .where(and(eq(userId, card.userId), eq(songs.artistId, card.refId)));
  return coverSong(card, held, id => held.find(song => song.refId === id))?.artworkId ?? null;
}
