import type { WordFault } from '@hansojeol/study';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { songs } from '../catalog/tables';
import { instant } from '../database/columns';

const aboutSong = () => ({
  userId: owner(),
  songId: uuid()
    .notNull()
    .references(() => songs.id, { onDelete: 'cascade' }),
  createdAt: instant().notNull().defaultNow(),
});

/** A request outlives the song's publication, until its learner has seen that the song is ready. */
export const songRequests = pgTable('song_requests', aboutSong(), table => [
  primaryKey({ columns: [table.userId, table.songId] }),
  index().on(table.songId),
]);

export const wordReports = pgTable(
  'word_reports',
  { ...aboutSong(), lemma: text().notNull(), fault: text().$type<WordFault>().notNull() },
  table => [
    primaryKey({ columns: [table.userId, table.songId, table.lemma, table.fault] }),
    index().on(table.songId),
  ],
);
