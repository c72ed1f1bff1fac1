import { eq } from 'drizzle-orm';
import { forgetCounts } from '../limits/rateLimit';
import type { Services } from '../services';
import { recipientHashOf } from './codes';
import { signInCodes, users } from './tables';
import type { UserRow } from './users';

/** Every table that holds a learner's rows cascades from `users`. */
export async function deleteAccount({ db, kakao, log, authSecret }: Services, user: UserRow) {
  const recipientHash = recipientHashOf(authSecret, user);
  await db.delete(signInCodes).where(eq(signInCodes.recipientHash, recipientHash));
  await forgetCounts(db, authSecret, user.id);
  // Outside a transaction, so that years of history are deleted even if the request gives up.
  await db.delete(users).where(eq(users.id, user.id));
  // Whoever restores a backup needs to know which accounts to delete again.
  log.info({ userId: user.id }, 'account deleted');
  if (user.method === 'kakao') {
    // An outage at Kakao must not keep someone from leaving.
    await kakao?.unlink(user.subject).catch(err => log.warn({ err }, 'Kakao unlink failed'));
  }
}
