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
    /** The list's own Hangul spellings, where it has them. */
    titleKo: text().notNull().default(''),
    artistKo: text().notNull().default(''),
    releaseDate: date().notNull(),
    songId: uuid()
      .notNull()
      .references(() => songs.id),
  },
  table => [
    primaryKey({ columns: [table.chain, table.chainSongNo] }),
    index().on(table.songId),
    index().on(table.releaseDate, table.chain, table.chainSongNo),
  ],
);
