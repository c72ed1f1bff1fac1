import type { Queries } from './connect';

/**
 * A statement for a hot path, which Drizzle builds and PostgreSQL plans only once. Drizzle ties
 * a prepared statement to its session, so transactions need one for each connection.
 */
export function prepared<Statement>(
  name: string,
  build: (db: Queries) => { prepare(name: string): Statement },
) {
  const bySession = new WeakMap<object, Statement>();
  return (db: Queries) => {
    const statement = bySession.get(db._.session) ?? build(db).prepare(name);
    bySession.set(db._.session, statement);
    return statement;
  };
}
