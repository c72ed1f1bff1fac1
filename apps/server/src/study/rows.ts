import type { Row, RowKey, RowKind } from '@hansojeol/study';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { accountDeleted } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { Database, Queries } from '../database/connect';
import { only } from '../database/only';
import { studyRows } from './tables';

const { kind, id, value, version } = studyRows;

/** One transaction at a time per learner, so that row versions appear in order. */
export function withLearner<Result>(
  db: Database,
  userId: string,
  work: (tx: Queries, rowVersion: number) => Promise<Result>,
) {
  return db.transaction(async tx => {
    const [learner] = await tx
      .select({ rowVersion: users.rowVersion })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!learner) throw accountDeleted();
    return work(tx, learner.rowVersion);
  });
}

export async function rowsOfKinds(db: Queries, userId: string, kinds: RowKind[]) {
  const rows = await db
    .select({ kind, id, value })
    .from(studyRows)
    .where(and(eq(studyRows.userId, userId), inArray(kind, kinds)));
  return rows as Row[];
}

export async function rowsByKey(db: Queries, userId: string, keys: RowKey[]) {
  if (keys.length === 0) return [];
  const kinds = sql.param(keys.map(key => key.kind));
  const ids = sql.param(keys.map(key => key.id));
  const isWanted = sql`(${kind}, ${id}) in (select * from unnest(${kinds}::text[], ${ids}::text[]))`;
  const rows = await db
    .select({ kind, id, value })
    .from(studyRows)
    .where(and(eq(studyRows.userId, userId), isWanted));
  return rows as Row[];
}

export async function rowsChangedAfter(db: Queries, userId: string, cursor: number, most: number) {
  const rows = await db
    .select({ row: { kind, id, value }, version })
    .from(studyRows)
    .where(and(eq(studyRows.userId, userId), gt(version, cursor)))
    .orderBy(version)
    .limit(most);
  return rows as { row: Row; version: number }[];
}

/** Call it inside `withLearner`. The learner's phones get the rows when they next sync. */
export async function saveRows(tx: Queries, userId: string, rows: Row[]) {
  if (rows.length === 0) return;
  const { last } = await tx
    .update(users)
    .set({ rowVersion: sql`${users.rowVersion} + ${rows.length}` })
    .where(eq(users.id, userId))
    .returning({ last: users.rowVersion })
    .then(only);
  const first = last - rows.length + 1;
  await tx
    .insert(studyRows)
    .values(rows.map((row, index) => ({ ...row, userId, version: first + index })))
    .onConflictDoUpdate({
      target: [studyRows.userId, kind, id],
      set: { value: sql`excluded.value`, version: sql`excluded.version` },
    });
}
