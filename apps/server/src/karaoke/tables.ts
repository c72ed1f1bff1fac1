import type { Chain } from '@hansojeol/study';
import { date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { songs } from '../catalog/tables';

export const karaokeReleases = pgTable(
  'karaoke_releases',
  {
    chain: text().$type<Chain>().notNull(),
    chainSongNo: text().notNull(),
    /** As the chain lists it, and so is the artist. */
    title: text().notNull(),
    artist: text().notNull(),
    releaseDate: date().notNull(),
    songId: uuid().references(() => songs.id),
  },
  table => [primaryKey({ columns: [table.chain, table.chainSongNo] }), index().on(table.songId)],
);
