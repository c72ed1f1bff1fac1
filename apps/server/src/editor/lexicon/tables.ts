import type { PartOfSpeech } from '@hansojeol/lyrics/lexicon';
import type { Jlpt } from '@hansojeol/study';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';

/** The editors' own lexicon, which wins over the shipped one. */
export const ownEntries = pgTable(
  'own_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    lemma: text().notNull(),
    reading: text().notNull(),
    /** さ the particle and さ the suffix are separate entries. */
    role: text().$type<'word' | 'affix' | 'grammar'>().notNull(),
    variants: text().array().notNull(),
    pos: text().$type<PartOfSpeech>().notNull(),
    jlpt: text().$type<Jlpt>().notNull(),
    meaningKo: text().notNull(),
    updatedAt: instant().notNull().defaultNow(),
  },
  table => [unique().on(table.lemma, table.reading, table.role)],
);

export const dictionaries = pgTable('dictionaries', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  title: text().notNull().unique(),
  revision: text().notNull(),
  attribution: text().notNull(),
  words: integer().notNull(),
});

export const dictionaryWords = pgTable(
  'dictionary_words',
  {
    dictionaryId: integer()
      .notNull()
      .references(() => dictionaries.id, { onDelete: 'cascade' }),
    term: text().notNull(),
    reading: text().notNull(),
    meaningKo: text(),
    jlpt: text().$type<Jlpt>(),
  },
  table => [index().on(table.term)],
);
