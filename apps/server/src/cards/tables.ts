import type { CardGrade, CardKind } from '@hansojeol/study';
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { bytes } from '../database/columns';

export const cardShares = pgTable(
  'card_shares',
  {
    slug: text().primaryKey(),
    userId: owner(),
    kind: text().$type<CardKind>().notNull(),
    /** No foreign key: a card for something that the catalogue lacks must not fail a sync. */
    refId: uuid().notNull(),
    grade: text().$type<CardGrade>().notNull(),
    signaturePng: bytes(),
    /** From the hash of the image, so that a repeated upload keeps its address. */
    signatureVersion: text(),
  },
  table => [unique().on(table.userId, table.kind, table.refId, table.grade)],
);
