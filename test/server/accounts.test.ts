import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { smtpMailer } from '../../apps/server/src/accounts/mail';
import { openInbox } from '../../dev/inbox';
import { everythingStored } from '../support/database';
import { startTestServer, uniqueEmail } from '../support/server';

const MINUTE = 60_000;
const DAY = 86_400_000;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.aheadMs = 0;
  await server.db.execute(sql`truncate rate_limits`);
});

const askCode = json => server.call('POST /v1/auth/code', { json });
const redeem = json => server.call('POST /v1/auth/session', { json });
const otherThan = code => (code === '111111' ? '222222' : '111111');

async function mailed(email = uniqueEmail()) {
  await askCode({ email });
  return { email, code: server.codeFor(email) };
}

describe('a mailed code', () => {
  test('signs in once', async () => {
    const proof = await mailed();
    const { body } = await redeem(proof);
    const me = await server.call('GET /v1/me', body);
    expect(me.body).toMatchObject({ email: proof.email, dueCount: 0, dailyGoal: 20 });
    expect((await redeem(proof)).status).toBe(401);
  });

  test('is redeemed by only one of several racing requests', async () => {
    const proof = await mailed();
    const answers = await Promise.all([1, 2, 3, 4].map(() => redeem(proof)));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test('expires after ten minutes', async () => {
    const proof = await mailed();
    server.clock.aheadMs = 11 * MINUTE;
    expect((await redeem(proof)).body.error.code).toBe('wrong_credentials');
  });

  test('dies after five wrong tries', async () => {
    const { email, code } = await mailed();
    for (let tries = 0; tries < 5; tries++) await redeem({ email, code: otherThan(code) });
    expect((await redeem({ email, code })).status).toBe(401);
  });

  test('reaches one account however the address is typed', async () => {
    const { user } = await server.signIn('mixed.case@learners.test');
    await askCode({ email: ' Mixed.Case@Learners.test ' });
    const code = server.codeFor(user.email);
    expect((await redeem({ email: user.email.toUpperCase(), code })).body.user.id).toBe(user.id);
  });

  test('is answered alike for a member and a stranger', async () => {
    const { user } = await server.signIn();
    const member = await askCode({ email: user.email });
    const stranger = await askCode({ email: uniqueEmail() });
    expect([member.status, member.body]).toEqual([stranger.status, stranger.body]);
  });

  test('is sent five times in a row at most', async () => {
    const email = uniqueEmail();
    const answers = await Promise.all(Array.from({ length: 7 }, () => askCode({ email })));
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('still works after a resend met a dead mail server', async () => {
    const proof = await mailed();
    const closed = await openInbox(() => {});
    await closed.close();
    const { mailer } = server.services;
    server.services.mailer = smtpMailer(closed.url, 'hello@hansojeol.test');
    for (let sends = 0; sends < 6; sends++) {
      expect((await askCode({ email: proof.email })).body.error.code).toBe('unavailable');
    }
    server.services.mailer = mailer;
    expect((await redeem(proof)).status).toBe(200);
  });
});

test('a phone number signs in however it is typed', async () => {
  await askCode({ phone: '010-0000-0001' });
  const code = server.codeFor('+821000000001');
  const { body } = await redeem({ phone: '+82 10 0000 0001', code });
  expect(body.user).toMatchObject({ phone: '+821000000001', email: null });
});

test('codes and tokens are stored hashed, and no log line holds them or the address', async () => {
  const proof = await mailed();
  expect(await everythingStored(server.db)).not.toMatch(
    new RegExp(`"${proof.code}"|${proof.email}`),
  );
  const { token } = (await redeem(proof)).body;
  expect(await everythingStored(server.db)).not.toContain(token);
  expect(server.logLines.join()).not.toMatch(new RegExp(`${token}|@learners`));
});

test.each([
  ['no address', '{}', 400],
  ['two addresses', '{"email":"a@learners.test,b@learners.test"}', 400],
  ['a header in the address', '{"email":"a@learners.test\\nBcc: b@learners.test"}', 400],
  ['a list for an address', '{"email":["a@learners.test"]}', 400],
  ['a landline', '{"phone":"02-000-0000"}', 400],
  ['an inherited key', '{"email":"a@learners.test","constructor":1}', 400],
  ['broken JSON', '{"email":', 400],
  ['null', 'null', 400],
  ['too many bytes', JSON.stringify({ email: 'a'.repeat(5000) }), 413],
])('a request with %s is refused and sends nothing', async (_, body, status) => {
  const sent = server.messages.length;
  const answer = await server.call('POST /v1/auth/code', { body });
  expect(answer).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(/요\.$/) } },
  });
  expect(server.messages).toHaveLength(sent);
});

describe('a session', () => {
  const statusAfter = async (session, days) => {
    server.clock.aheadMs = days * DAY;
    return (await server.call('GET /v1/me', session)).status;
  };

  test('lasts while it is used, and expires after 90 idle days', async () => {
    const session = await server.signIn();
    expect(await statusAfter(session, 80)).toBe(200);
    expect(await statusAfter(session, 160)).toBe(200);
    expect(await statusAfter(session, 251)).toBe(401);
  });

  test('ends on sign-out', async () => {
    const session = await server.signIn();
    await server.call('DELETE /v1/auth/session', session);
    expect((await server.call('GET /v1/me', session)).body.error.code).toBe('unauthenticated');
  });
});
