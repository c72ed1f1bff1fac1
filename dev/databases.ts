import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { connect, withDatabase } from '../apps/server/src/database/connect';
import { applyMigrations } from '../apps/server/src/database/migrations';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/hansojeol_dev';

function siblingOf(url: string, name: string) {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}

const nameIn = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

/** Connects to a database, after creating it if it is missing, and migrates it. */
export async function openDatabase(url: string) {
  await withDatabase(siblingOf(url, 'postgres'), async admin => {
    const found = await admin.execute(sql`select from pg_database where datname = ${nameIn(url)}`);
    if (!found.rowCount) await admin.execute(sql`create database ${sql.identifier(nameIn(url))}`);
  });
  const db = await connect(url);
  await applyMigrations(db);
  return db;
}

/** An empty, migrated database beside the development one, for one test file or benchmark. */
export async function scratchDatabase() {
  const name = `hansojeol_scratch_${randomUUID().slice(0, 8)}`;
  const url = siblingOf(DEV_DATABASE_URL, name);
  const db = await openDatabase(url);
  async function drop() {
    await db.$client.end();
    await withDatabase(siblingOf(url, 'postgres'), admin =>
      admin.execute(sql`drop database ${sql.identifier(name)} with (force)`),
    );
  }
  return { db, url, drop };
}
