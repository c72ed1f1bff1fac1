import type { AnalysedLine } from '@hansojeol/lyrics/analyser';
import { integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { songs } from '../../catalog/tables';
import { instant } from '../../database/columns';
import type { Details } from './wire';

/** Work in progress, which learners never see. Publishing a draft ends it. */
export const drafts = pgTable('drafts', {
  id: uuid().primaryKey().defaultRandom(),
  songId: uuid()
    .unique()
    .references(() => songs.id, { onDelete: 'set null' }),
  /** The version of that song that learners saw when the draft began. */
  baseVersion: integer(),
  revision: integer().notNull().default(1),
  details: json().$type<Details>().notNull(),
  lines: json().$type<AnalysedLine[]>().notNull(),
  /** The lines that new lyrics replaced, until the next change. */
  replacedLines: json().$type<AnalysedLine[]>(),
  /** Lexicon entries newer than this may answer some of its missing words. */
  lookedUpAt: instant().notNull().defaultNow(),
  updatedBy: text().notNull(),
  updatedAt: instant().notNull().defaultNow(),
});
