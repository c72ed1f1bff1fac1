import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';

export const editors = pgTable('editors', {
  email: text().primaryKey(),
  grantedAt: instant().notNull().defaultNow(),
});

/** Apart from learners' sessions, so that neither kind of token can stand in for the other. */
export const deskSessions = pgTable('desk_sessions', {
  tokenHash: text().primaryKey(),
  email: text()
    .notNull()
    .references(() => editors.email, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});
