import { Refusal } from '@hansojeol/study';
import { eq, sql } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Queries } from '../database/connect';
import { databaseUnavailable } from '../database/failures';
import { keyedHash } from '../hashes';
import type { Services } from '../services';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  times: number;
  perMinutes: number;
}

function waitText(seconds: number) {
  const minutes = Math.ceil(seconds / 60);
  return minutes > 90 ? `${Math.ceil(minutes / 60)}시간` : `${minutes}분`;
}

export class RateLimited extends Refusal {
  readonly waitSeconds: number;

  constructor(waitMs: number) {
    const seconds = Math.max(1, Math.ceil(waitMs / 1000));
    super('rate_limited', `요청이 너무 많아요. ${waitText(seconds)} 뒤에 다시 시도해 주세요.`);
    this.waitSeconds = seconds;
  }
}

const optionsFor = ({ name, times, perMinutes }: RateLimit) => ({
  keyPrefix: name,
  points: times,
  duration: perMinutes * 60,
});

function refuse(outcome: unknown): never {
  throw outcome instanceof RateLimiterRes
    ? new RateLimited(outcome.msBeforeNext)
    : databaseUnavailable(outcome);
}

/** Counts one use by `who`, across all server processes, and refuses once the limit is spent. */
export async function spend(
  { db, authSecret }: Pick<Services, 'db' | 'authSecret'>,
  limit: RateLimit,
  who: string,
) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    ...optionsFor(limit),
  });
  const key = keyedHash(authSecret, who);
  await limiter.consume(key).catch(refuse);
  return { refund: () => limiter.reward(key) };
}

/** For a limit that guards only the database's capacity, and so should not write to it. */
export function limitPerProcess(limit: RateLimit) {
  const limiter = new RateLimiterMemory(optionsFor(limit));
  return (who: string) => limiter.consume(who).catch(refuse);
}

/** Removes the counts of `who` under every limit. Keys are `name:hash`. */
export async function forgetCounts(db: Queries, authSecret: string, who: string) {
  const hash = sql`split_part(${rateLimits.key}, ':', 2)`;
  await db.delete(rateLimits).where(eq(hash, keyedHash(authSecret, who)));
}
