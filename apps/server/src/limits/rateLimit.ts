import { Refusal } from '@hansojeol/study';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { keyedHash } from '../hashes';
import type { Services } from '../services';

export interface RateLimit {
  name: string;
  times: number;
  perMinutes: number;
}

function waitText(ms: number) {
  const minutes = Math.max(1, Math.ceil(ms / 60_000));
  return minutes > 90 ? `${Math.ceil(minutes / 60)}시간` : `${minutes}분`;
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
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const wait = waitText(outcome.msBeforeNext);
    throw new Refusal('rate_limited', `요청이 너무 많아요. ${wait} 뒤에 다시 시도해 주세요.`);
  });
  return { refund: () => limiter.reward(key) };
}
