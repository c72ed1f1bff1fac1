import { Refusal } from '@hansojeol/study';
import { eq, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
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
    keyPrefix: limit.name,
    points: limit.times,
    duration: limit.perMinutes * 60,
  });
  const key = keyedHash(authSecret, who);
  await limiter.consume(key).catch((outcome: unknown) => {
    throw outcome instanceof RateLimiterRes
      ? new RateLimited(outcome.msBeforeNext)
      : databaseUnavailable(outcome);
  });
  return { refund: () => limiter.reward(key) };
}

/** Removes the counts of `who` under every limit. Keys are `name:hash`. */
export async function forgetCounts(db: Queries, authSecret: string, who: string) {
  const hash = sql`split_part(${rateLimits.key}, ':', 2)`;
  await db.delete(rateLimits).where(eq(hash, keyedHash(authSecret, who)));
}
