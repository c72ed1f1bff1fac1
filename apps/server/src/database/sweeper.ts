import { inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { isSpent } from '../accounts/sessions';
import { sessions, signInCodes } from '../accounts/tables';
import { deskSessions } from '../editor/access/tables';
import { rateLimits } from '../limits/tables';
import type { Services } from '../services';
import { BATCH_ROWS } from './bulk';
import type { Queries } from './connect';

const EVERY_MS = 10 * 60_000;

/** In short statements that skip locked rows, so that no request or other sweeper waits. */
async function deleteAll(db: Queries, table: PgTable, isExpired: SQL | undefined) {
  const ctid = sql`ctid`;
  const batch = db
    .select({ ctid })
    .from(table)
    .where(isExpired)
    .limit(BATCH_ROWS)
    .for('update', { skipLocked: true });
  const { rowCount } = await db.delete(table).where(inArray(ctid, batch));
  if (rowCount === BATCH_ROWS) await deleteAll(db, table, isExpired);
}

export async function sweep({ db, now }: Pick<Services, 'db' | 'now'>) {
  const present = new Date(now());
  await deleteAll(db, signInCodes, lt(signInCodes.expiresAt, present));
  await deleteAll(db, sessions, isSpent(now()));
  await deleteAll(db, deskSessions, lt(deskSessions.expiresAt, present));
  await deleteAll(db, rateLimits, lt(rateLimits.expire, now()));
}

/** Clears expired rows now and every ten minutes, until the function it returns is called. */
export function startSweeper(services: Pick<Services, 'db' | 'now' | 'log'>) {
  const run = () => sweep(services).catch(err => services.log.warn({ err }, 'sweep failed'));
  let latest = run();
  const timer = setInterval(() => (latest = run()), EVERY_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
}
