import {
  canonicalEmail,
  canonicalPhone,
  type Recipient,
  type SignInMethod,
  type User,
} from '@hansojeol/study';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { only } from '../database/only';
import { users } from './tables';

export type UserRow = typeof users.$inferSelect;

/** Who someone proved to be. Accounts are never merged by e-mail address. */
export interface Identity {
  method: SignInMethod;
  subject: string;
  email: string | null;
}

export function identityOf(recipient: Recipient): Identity {
  if ('phone' in recipient) {
    return { method: 'phone', subject: canonicalPhone(recipient.phone), email: null };
  }
  const email = canonicalEmail(recipient.email);
  return { method: 'email', subject: email, email };
}

export async function findUser(db: Queries, { method, subject }: Identity) {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.method, method), eq(users.subject, subject)));
  return user;
}

export const findOrCreateUser = (db: Queries, identity: Identity): Promise<UserRow> =>
  db
    .insert(users)
    .values(identity)
    .onConflictDoUpdate({ target: [users.method, users.subject], set: { email: identity.email } })
    .returning()
    .then(only);

export const presentUser = ({ id, method, subject, email, createdAt }: UserRow): User => ({
  id,
  method,
  email,
  phone: method === 'phone' ? subject : null,
  createdAt: createdAt.toISOString(),
});
