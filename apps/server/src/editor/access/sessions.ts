import { randomBytes } from 'node:crypto';
import { Refusal } from '@hansojeol/study';
import { and, eq, gt, lte } from 'drizzle-orm';
import { plainHash } from '../../hashes';
import type { Services } from '../../services';
import { deskSessions, editors } from './tables';

type Needs = Pick<Services, 'db' | 'now'>;

export const DESK_SESSION_SECONDS = 7 * 86_400;

const hasToken = (token: string) => eq(deskSessions.tokenHash, plainHash(token));

/** For someone who has proved the address to be theirs. */
export async function openDeskSession({ db, now }: Needs, email: string): Promise<string> {
  if (!(await db.$count(editors, eq(editors.email, email)))) {
    throw new Refusal('forbidden', '편집자 권한이 없는 주소예요.');
  }
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now() + DESK_SESSION_SECONDS * 1000);
  await db.delete(deskSessions).where(lte(deskSessions.expiresAt, new Date(now())));
  await db.insert(deskSessions).values({ tokenHash: plainHash(token), email, expiresAt });
  return token;
}

/** The address of the editor whose token this is, while it lasts. */
export async function editorWith({ db, now }: Needs, token: string): Promise<string | null> {
  const [session] = await db
    .select()
    .from(deskSessions)
    .where(and(hasToken(token), gt(deskSessions.expiresAt, new Date(now()))));
  return session?.email ?? null;
}

export async function closeDeskSession({ db }: Needs, token: string) {
  await db.delete(deskSessions).where(hasToken(token));
}
