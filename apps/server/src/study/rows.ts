import { SYNC_LIMITS, type Row, type RowKey, type RowKind } from '@hansojeol/study';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { accountDeleted } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { Database, Queries } from '../database/connect';
import { prepared } from '../database/prepared';
import { studyRows } from './tables';

const { kind, id, value, version } = studyRows;
const { placeholder } = sql;

const isLearner = eq(users.id, placeholder('userId'));
const isTheirs = eq(studyRows.userId, placeholder('userId'));

const lockLearner = prepared('lock_learner', db =>
  db.select({ rowVersion: users.rowVersion }).from(users).where(isLearner).for('no key update'),
);

/** One transaction at a time per learner, so that row versions appear in order. */
export function withLearner<Result>(
  db: Database,
  userId: string,
  work: (tx: Queries, rowVersion: number) => Promise<Result>,
) {
  return db.transaction(async tx => {
    const [learner] = await lockLearner(tx).execute({ userId });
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

// One lookup a key. A plain join, planned for the average learner, reads all of a veteran's rows.
const selectByKey = prepared('rows_by_key', db => {
  const found = db
    .select({ kind, id, value })
    .from(studyRows)
    .where(and(isTheirs, eq(kind, sql`wanted.row_kind`), eq(id, sql`wanted.row_id`)))
    .limit(1)
    .as('found');
  return db
    .select({ kind: found.kind, id: found.id, value: found.value })
    .from(
      sql`unnest(${placeholder('kinds')}::text[], ${placeholder('ids')}::text[]) as wanted(row_kind, row_id)`,
    )
    .crossJoinLateral(found);
});

export async function rowsByKey(db: Queries, userId: string, keys: RowKey[]) {
  if (keys.length === 0) return [];
  const [kinds, ids] = [keys.map(key => key.kind), keys.map(key => key.id)];
  return (await selectByKey(db).execute({ userId, kinds, ids })) as Row[];
}

const selectChanged = prepared('rows_changed', db =>
  db
    .select({ row: { kind, id, value }, version })
    .from(studyRows)
    .where(and(isTheirs, gt(version, placeholder('cursor'))))
    .orderBy(version)
    .limit(SYNC_LIMITS.rows),
);

/** One page, oldest first. */
export async function rowsChangedAfter(db: Queries, userId: string, cursor: number) {
  return (await selectChanged(db).execute({ userId, cursor })) as { row: Row; version: number }[];
}

const upsertRows = prepared('save_rows', db => {
  const count = placeholder('count');
  const learner = db.$with('learner').as(
    db
      .update(users)
      .set({ rowVersion: sql`${users.rowVersion} + ${count}` })
      .where(isLearner)
      .returning({ id: users.id, rowVersion: users.rowVersion }),
  );
  return db
    .with(learner)
    .insert(studyRows)
    .select(
      sql`select ${learner.id}, item->>'kind', item->>'id', item->'value', ${learner.rowVersion} - ${count} + place
        from ${learner}, jsonb_array_elements(${placeholder('rows')}) with ordinality as given(item, place)`,
    )
    .onConflictDoUpdate({
      target: [studyRows.userId, kind, id],
      set: { value: sql`excluded.value`, version: sql`excluded.version` },
    });
});

/** Call it inside `withLearner`. The learner's phones get the rows when they next sync. */
export async function saveRows(tx: Queries, userId: string, rows: Row[]) {
  if (rows.length === 0) return;
  await upsertRows(tx).execute({ userId, rows: JSON.stringify(rows), count: rows.length });
}
