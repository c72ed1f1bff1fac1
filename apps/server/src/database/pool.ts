import { userInfo } from 'node:os';
import { drizzle, type NodePgClient, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { SettingsError } from '../settings';
import { databaseUnavailable } from './failures';

export interface PoolLimits {
  connections?: number;
  /** How long a statement may go unanswered. Without it, as long as it takes. */
  patienceMs?: number;
}

const CONNECT_TIMEOUT_MS = 5000;

/** An address without a user means the account's own name, as to psql. pg only tries $USER. */
function withUser(url: string) {
  if (/@|[?&]user=/.test(url) || process.env.PGUSER) return url;
  return `${url}${url.includes('?') ? '&' : '?'}user=${encodeURIComponent(userInfo().username)}`;
}

export async function openPool(url: string, { connections, patienceMs }: PoolLimits) {
  const pool = new pg.Pool({
    connectionString: withUser(url),
    max: connections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Statements sent together share a round trip. Only in this mode does pg also close a
    // connection that timed out, which would otherwise rejoin the pool in mid-transaction.
    pipeline: true,
    query_timeout: patienceMs,
    // PostgreSQL gives up too, so that a process that vanished holds no learner's lock.
    lock_timeout: patienceMs,
    idle_in_transaction_session_timeout: patienceMs,
  });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', noop).on('connect', client => client.on('error', noop));
  try {
    await pool.query('select 1');
    return pool;
  } catch (cause) {
    await pool.end();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SettingsError(`PostgreSQL did not answer at DATABASE_URL (${message || code}).`, {
      cause,
    });
  }
}

export const drizzleOn = <Client extends NodePgClient>(client: Client) =>
  drizzle({ client, casing: 'snake_case' });

// One for a connection's whole life, so that statements prepared on it are built once.
const drizzles = new WeakMap<pg.PoolClient, NodePgDatabase>();

export async function onOneConnection<Result>(
  pool: pg.Pool,
  work: (connection: NodePgDatabase) => Promise<Result>,
) {
  const client = await pool.connect().catch(cause => {
    throw databaseUnavailable(cause);
  });
  const connection = drizzles.get(client) ?? drizzleOn(client);
  drizzles.set(client, connection);
  try {
    return await work(connection);
  } finally {
    client.release();
  }
}
