import type { SignInMethod } from '@hansojeol/study';
import { bigint, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    method: text().$type<SignInMethod>().notNull(),
    /** The e-mail address, the phone number or Kakao's user id. */
    subject: text().notNull(),
    email: text(),
    createdAt: instant().notNull().defaultNow(),
    /** The version of this learner's most recently changed study row. */
    rowVersion: bigint({ mode: 'number' }).notNull().default(0),
  },
  table => [unique().on(table.method, table.subject)],
);

/** A column whose rows go when their user is deleted. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted, which is how its other phones learn of that. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  recipientHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});
