import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Database } from '../database/connect';
import { studyRows } from './tables';

/**
 * After a restore, phones hold cursors from the lost future and would skip whatever is written
 * below them. Moving every row past any such cursor makes each phone fetch them all again.
 */
export function outrunLostCursors(db: Database, now: number) {
  // Microseconds: no learner writes that fast, so a second restore also passes the first's cursors.
  const newest = now * 1000;
  return db.transaction(async tx => {
    await tx.execute(sql`lock table ${users} in exclusive mode`);
    await tx
      .update(studyRows)
      .set({ version: sql`${studyRows.version} - ${users.rowVersion} + ${newest}` })
      .from(users)
      .where(eq(users.id, studyRows.userId));
    await tx.update(users).set({ rowVersion: newest });
  });
}
