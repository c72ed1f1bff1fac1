import type { Row, RowKind, StudyEvent } from '@hansojeol/study';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../database/columns';

/** Everything a learner ever did. The events of type `review` are the review log. */
export const studyEvents = pgTable(
  'study_events',
  {
    userId: owner(),
    id: uuid().notNull(),
    event: jsonb().$type<StudyEvent>().notNull(),
    receivedAt: instant().notNull().defaultNow(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

/** What those events add up to: the same rows that the phone keeps. */
export const studyRows = pgTable(
  'study_rows',
  {
    userId: owner(),
    kind: text().$type<RowKind>().notNull(),
    id: text().notNull(),
    value: jsonb().$type<Row['value']>().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index().on(table.userId, table.version),
    index('study_rows_learners_of_song')
      .on(table.id)
      .where(sql`${table.kind} = 'study'`),
  ],
);
