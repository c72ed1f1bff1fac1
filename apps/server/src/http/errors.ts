import { Refusal, type RefusalBody, type RefusalCode } from '@hansojeol/study';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import { databaseUnavailable, isOutage } from '../database/failures';
import { RateLimited } from '../limits/rateLimit';

const STATUS: Record<RefusalCode, ContentfulStatusCode> = {
  invalid: 400,
  wrong_credentials: 401,
  unauthenticated: 401,
  account_deleted: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** Node's error for a request whose client disconnected before sending the whole body. */
const isAbortedRequest = (error: NodeJS.ErrnoException) =>
  error.code === 'ECONNRESET' && error.message === 'aborted';

function toRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return databaseUnavailable(error);
  if (error instanceof HTTPException && error.status === 403) {
    return new Refusal('forbidden', '허용되지 않은 요청이에요.');
  }
  if ((error instanceof HTTPException && error.status < 500) || isAbortedRequest(error)) {
    return new Refusal('invalid', '요청 본문을 읽을 수 없어요.');
  }
  return new Refusal('internal', '서버에 문제가 생겼어요. 잠시 뒤에 다시 시도해 주세요.');
}

/** Logs a failed request and sets its answer's status and headers. The body is the caller's. */
export function refuse(c: Context, error: Error, log: Logger): Refusal {
  const refusal = toRefusal(error);
  const status = STATUS[refusal.code];
  if (status >= 500) log.error({ err: error }, 'request failed');
  else if (refusal.cause) log.warn({ err: error }, 'request refused');

  c.status(status);
  c.header('Cache-Control', 'no-store');
  if (refusal instanceof RateLimited) c.header('Retry-After', String(refusal.waitSeconds));
  if (refusal.code === 'unavailable') c.header('Retry-After', '5');
  return refusal;
}

export function answerError(c: Context, error: Error, log: Logger) {
  const { code, message } = refuse(c, error, log);
  return c.json({ error: { code, message } } satisfies RefusalBody);
}
