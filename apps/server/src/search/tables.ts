import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { songs } from '../catalog/tables';

export const searchKeys = pgTable('search_keys', {
  songId: uuid()
    .notNull()
    .references(() => songs.id, { onDelete: 'cascade' }),
  key: text().notNull(),
});
