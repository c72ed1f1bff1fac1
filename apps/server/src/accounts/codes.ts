import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, Refusal } from '@hansojeol/study';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { keyedHash } from '../hashes';
import { spend, type RateLimit } from '../limits/rateLimit';
import type { Services } from '../services';
import { signInCodes } from './tables';
import type { Identity } from './users';

const TRIES_PER_CODE = 5;

// Many phones share one address on a mobile network, so a client's limits are the looser ones.
const SENDS_BY_CLIENT: RateLimit = { name: 'sends-by-client', times: 100, perMinutes: 60 };
const TRIES_BY_CLIENT: RateLimit = { name: 'tries-by-client', times: 300, perMinutes: 60 };
const SENDS_AT_ONCE: RateLimit = { name: 'sends-at-once', times: 5, perMinutes: 10 };
const SENDS_A_DAY: RateLimit = { name: 'sends-a-day', times: 20, perMinutes: 24 * 60 };

export const recipientHashOf = (authSecret: string, { method, subject }: Identity) =>
  keyedHash(authSecret, `${method}:${subject}`);

/** The message says what its code was asked for. Either kind proves the same thing. */
const CODE_NAMES = { signIn: '인증 코드', deletion: '계정 삭제 인증 코드' };
type Purpose = keyof typeof CODE_NAMES;

function deliver({ mailer, sms }: Services, identity: Identity, code: string, purpose: Purpose) {
  const { method, subject: to } = identity;
  const name = CODE_NAMES[purpose];
  if (method === 'phone') return sms?.send({ to, text: `[한소절] ${name}: ${code}` });
  const text = [
    `한소절 ${name}: ${code}`,
    `${CODE_LIFETIME_MINUTES}분 안에 입력해 주세요.`,
    '요청한 적이 없다면 이 메일은 무시해도 괜찮아요.',
  ].join('\n\n');
  return mailer.send({ to, subject: `한소절 ${name}를 보내드려요`, text });
}

/** Never reads the users, so neither its answer nor its timing tells who has an account. */
export async function sendCode(
  services: Services,
  identity: Identity,
  client: string,
  purpose: Purpose = 'signIn',
) {
  const { db, authSecret, now } = services;
  if (identity.method === 'phone' && !services.sms) {
    throw new Refusal('invalid', '휴대폰 번호로는 로그인할 수 없어요.');
  }
  const recipientHash = recipientHashOf(authSecret, identity);
  await spend(services, SENDS_BY_CLIENT, client);
  const spent = [
    await spend(services, SENDS_AT_ONCE, recipientHash),
    await spend(services, SENDS_A_DAY, recipientHash),
  ];

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await deliver(services, identity, code, purpose);
  } catch (cause) {
    await Promise.allSettled(spent.map(({ refund }) => refund()));
    const message = '인증 코드를 보내지 못했어요. 잠시 뒤에 다시 시도해 주세요.';
    throw new Refusal('unavailable', message, { cause });
  }

  // Stored only once sent, so that a failed resend leaves the earlier code working.
  const fresh = {
    codeHash: keyedHash(authSecret, recipientHash + code),
    tries: 0,
    expiresAt: new Date(now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await db
    .insert(signInCodes)
    .values({ recipientHash, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.recipientHash, set: fresh });
}

/** Uses the code up, or refuses. Each step is one statement, so racing guesses all count. */
export async function redeemCode(
  services: Services,
  identity: Identity,
  code: string,
  client: string,
) {
  const { db, authSecret, now } = services;
  await spend(services, TRIES_BY_CLIENT, client);
  const recipientHash = recipientHashOf(authSecret, identity);
  const theirs = eq(signInCodes.recipientHash, recipientHash);
  const isLive = and(
    lt(signInCodes.tries, TRIES_PER_CODE),
    gt(signInCodes.expiresAt, new Date(now())),
  );
  const matches = eq(signInCodes.codeHash, keyedHash(authSecret, recipientHash + code));

  const tried = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(theirs, isLive));
  if (tried.rowCount && (await db.delete(signInCodes).where(and(theirs, matches))).rowCount) return;
  throw new Refusal('wrong_credentials', '코드가 맞지 않거나 만료됐어요. 다시 확인해 주세요.');
}
