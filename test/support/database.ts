import { sql } from 'drizzle-orm';

/** Every row of every table, as JSON text by table name. */
export async function dumpTables(db) {
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const dump = {};
  for (const { tablename } of rows) {
    const table = await db.execute(
      sql`select to_jsonb(t)::text as row from ${sql.identifier(tablename)} t order by 1`,
    );
    dump[tablename] = table.rows.map(({ row }) => row).join('\n');
  }
  return dump;
}

export const everythingStored = async db => Object.values(await dumpTables(db)).join('\n');

/** A learner's review events, oldest first. */
export async function reviewLog(db, userId) {
  const { rows } = await db.execute(
    sql`select event from study_events where user_id = ${userId} and event->>'type' = 'review' order by event->'at'`,
  );
  return rows.map(({ event }) => event);
}
