import { eq } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { editors } from '../editor/access/tables';
import { drafts } from '../editor/drafts/tables';
import { forgetCounts } from '../limits/rateLimit';
import type { Services } from '../services';
import { recipientHashOf } from './codes';
import { signInCodes, users } from './tables';
import type { UserRow } from './users';

/** The desk knows people by address rather than by account. Their work stays, unsigned. */
async function forgetEditor(db: Queries, email: string) {
  await db.delete(editors).where(eq(editors.email, email));
  await db.update(drafts).set({ updatedBy: '이전 편집자' }).where(eq(drafts.updatedBy, email));
}

/** Every table that holds a learner's rows cascades from `users`. */
export async function deleteAccount({ db, kakao, log, authSecret }: Services, user: UserRow) {
  const recipientHash = recipientHashOf(authSecret, user);
  await db.delete(signInCodes).where(eq(signInCodes.recipientHash, recipientHash));
  await forgetCounts(db, authSecret, user.id);
  if (user.method === 'email') await forgetEditor(db, user.subject);
  // Outside a transaction, so that years of history are deleted even if the request gives up.
  await db.delete(users).where(eq(users.id, user.id));
  // Whoever restores a backup needs to know which accounts to delete again.
  log.info({ userId: user.id }, 'account deleted');
  if (user.method === 'kakao') {
    // An outage at Kakao must not keep someone from leaving.
    await kakao?.unlink(user.subject).catch(err => log.warn({ err }, 'Kakao unlink failed'));
  }
}
