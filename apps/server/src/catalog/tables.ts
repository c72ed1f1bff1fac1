import type { Genre, LyricLine } from '@hansojeol/study';
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant } from '../database/columns';

export const artists = pgTable('artists', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** See `nameKey`. */
  nameKey: text().notNull().unique(),
  /** See `artistKeyOf`. */
  matchKey: text().notNull().default(''),
  /** Known only from karaoke lists. */
  isImported: boolean().notNull().default(false),
  aliases: text().array().notNull().default([]),
});

export const artworks = pgTable('artworks', {
  /** The hash of the image, so that its address can be cached for good. */
  id: text().primaryKey(),
  jpeg: bytes().notNull(),
});

export const songs = pgTable(
  'songs',
  {
    id: uuid().primaryKey().defaultRandom(),
    artistId: uuid()
      .notNull()
      .references(() => artists.id),
    title: text().notNull(),
    titleKey: text().notNull(),
    aliases: text().array().notNull().default([]),
    /** See `titleHeadsOf`: how a karaoke row finds the songs that it may mean. */
    titleHeads: text().array().notNull().default([]),
    /** Made from a karaoke row, and never yet saved by an editor. */
    isImported: boolean().notNull().default(false),
    genre: text().$type<Genre>().notNull().default('other'),
    artworkId: text().references(() => artworks.id),
    videoId: text(),
    externalTrackId: text(),
    rightsNote: text(),
    /** The lyric version that learners see; null while the song has no analysis. */
    lyricsVersion: integer(),
    takenDownAt: instant(),
    /** Raise it with any change to the song's detail: every cache is keyed on it. */
    revision: integer().notNull().default(1),
  },
  table => [
    unique().on(table.artistId, table.titleKey),
    index().using('gin', table.titleHeads).with({ fastupdate: false }),
  ],
);

export const lyricVersions = pgTable(
  'lyric_versions',
  {
    songId: uuid()
      .notNull()
      .references(() => songs.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    lines: json().$type<LyricLine[]>().notNull(),
    publishedAt: instant().notNull().defaultNow(),
  },
  table => [primaryKey({ columns: [table.songId, table.version] })],
);
