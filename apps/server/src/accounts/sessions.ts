import { randomBytes } from 'node:crypto';
import { Refusal, type Session } from '@hansojeol/study';
import { and, eq, isNotNull, lt, or, sql } from 'drizzle-orm';
import { prepared } from '../database/prepared';
import { plainHash } from '../hashes';
import type { Services } from '../services';
import { sessions, users } from './tables';
import { findOrCreateUser, presentUser, type Identity, type UserRow } from './users';

type Needs = Pick<Services, 'db' | 'now'>;

export const SESSION_DAYS = 90;
/** For this long after its last use, a phone can still learn that its account was deleted. */
export const DELETION_NOTICE_YEARS = 2;

const DAY_MS = 86_400_000;
const LIFETIME_MS = SESSION_DAYS * DAY_MS;
const NOTICE_MS = DELETION_NOTICE_YEARS * 365 * DAY_MS;

export const accountDeleted = () => new Refusal('account_deleted', '삭제된 계정이에요.');

const hasToken = (token: string) => eq(sessions.tokenHash, plainHash(token));

export async function openSession({ db, now }: Needs, identity: Identity): Promise<Session> {
  const user = await findOrCreateUser(db, identity);
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now() + LIFETIME_MS);
  await db.insert(sessions).values({ tokenHash: plainHash(token), userId: user.id, expiresAt });
  return { token, user: presentUser(user) };
}

const selectSession = prepared('session', db =>
  db
    .select({ expiresAt: sessions.expiresAt, user: users })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

/** Whose token this is. Use keeps a session alive, at the cost of one write a day. */
export async function resumeSession({ db, now }: Needs, token: string): Promise<UserRow> {
  const [session] = await selectSession(db).execute({ tokenHash: plainHash(token) });
  if (session && !session.user) throw accountDeleted();
  const remainingMs = (session?.expiresAt.getTime() ?? 0) - now();
  if (!session?.user || remainingMs <= 0)
    throw new Refusal('unauthenticated', '로그인이 필요해요.');
  if (remainingMs < LIFETIME_MS - DAY_MS) {
    await db
      .update(sessions)
      .set({ expiresAt: new Date(now() + LIFETIME_MS) })
      .where(hasToken(token));
  }
  return session.user;
}

export async function closeSession({ db }: Needs, token: string) {
  await db.delete(sessions).where(hasToken(token));
}

/** Matches the sessions that have nothing left to tell a phone. */
export const isSpent = (now: number) =>
  or(
    and(isNotNull(sessions.userId), lt(sessions.expiresAt, new Date(now))),
    lt(sessions.expiresAt, new Date(now + LIFETIME_MS - NOTICE_MS)),
  );
