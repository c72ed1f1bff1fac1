import { index, integer, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { songs } from '../catalog/tables';
import type { SongKeys } from './keys';

export const GRAM_INDEX = 'search_entries_grams_index';

export const searchEntries = pgTable(
  'search_entries',
  {
    songId: uuid()
      .primaryKey()
      .references(() => songs.id, { onDelete: 'cascade' }),
    keys: json().$type<SongKeys>().notNull(),
    grams: integer().array().notNull(),
    /** The song's revision when this was written. */
    revision: integer().notNull(),
  },
  table => [index(GRAM_INDEX).using('gin', table.grams)],
);
