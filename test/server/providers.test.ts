import { Hono } from 'hono';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { kakaoApi } from '../../apps/server/src/accounts/kakao';
import { smsGateway } from '../../apps/server/src/accounts/sms';
import { serveLocally } from '../fakes/httpService';
import { startTestServer } from '../support/server';

const BIG_ID = '9007199254740993';
const verified = { email: 'fan@learners.test', is_email_valid: true, is_email_verified: true };
const TOKENS = {
  ours: { id: 1, app: 77, account: verified },
  bare: { id: BIG_ID, app: 77 },
  lapsed: { id: 3, app: 77, account: { ...verified, is_email_valid: false } },
  foreign: { id: 4, app: 78 },
  expired: { status: 401, code: -401 },
  maintenance: { status: 503, code: -9798 },
};

const received = { unlinked: [], texts: [] };
const gateway = { status: 200 };
const holder = c => TOKENS[c.req.header('Authorization').replace('Bearer ', '')];

// Built from Kakao's documented fields and codes; it cannot show that Kakao agrees.
const providers = new Hono()
  .get('/v1/user/access_token_info', c => {
    const { id, app, status, code } = holder(c);
    return code ? c.json({ code, msg: 'no' }, status) : c.body(`{"id":${id},"app_id":${app}}`);
  })
  .get('/v2/user/me', c => c.json({ kakao_account: holder(c).account }))
  .post('/v1/user/unlink', async c => {
    received.unlinked.push([c.req.header('Authorization'), (await c.req.parseBody()).target_id]);
    return c.json({});
  })
  .post('/sms', async c => {
    received.texts.push({ ...(await c.req.json()), authorization: c.req.header('Authorization') });
    return c.body(null, gateway.status);
  });

let outside, server;
beforeAll(async () => {
  outside = await serveLocally(providers);
  server = await startTestServer({
    kakao: kakaoApi({ appId: '77', adminKey: 'admin', origin: outside.origin }),
    sms: smsGateway(`${outside.origin}/sms`, 'key'),
  });
});
afterAll(() => Promise.all([server.stop(), outside.close()]));

const signIn = accessToken => server.call('POST /v1/auth/kakao', { json: { accessToken } });
const askCode = () => server.call('POST /v1/auth/code', { json: { phone: '01000000002' } });

describe('Kakao', () => {
  test.each([
    ['ours', verified.email],
    ['bare', null],
    ['lapsed', null],
  ])('the token "%s" signs in with the address %s', async (token, email) => {
    expect((await signIn(token)).body.user).toMatchObject({ method: 'kakao', email });
  });

  test.each([
    ['foreign', 'wrong_credentials'],
    ['expired', 'wrong_credentials'],
    ['maintenance', 'unavailable'],
    ['line\nbreak', 'invalid'],
  ])('the token %j is refused as %s', async (token, code) => {
    expect((await signIn(token)).body.error.code).toBe(code);
  });

  test('an unreachable Kakao asks for a retry', async () => {
    const gone = await serveLocally(new Hono());
    await gone.close();
    const identifying = kakaoApi({ appId: '77', origin: gone.origin }).identify('ours');
    await expect(identifying).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('a Kakao account never opens the e-mail account of the same address', async () => {
    const { user } = await server.signIn(verified.email);
    expect((await signIn('ours')).body.user.id).not.toBe(user.id);
  });

  test('deleting the account unlinks it, by every digit of its id', async () => {
    await server.call('DELETE /v1/me', (await signIn('bare')).body);
    expect(received.unlinked).toEqual([['KakaoAK admin', BIG_ID]]);
  });
});

test('the SMS gateway gets the number, the code and its key, and its failure is reported', async () => {
  await askCode();
  expect(received.texts).toEqual([
    { to: '+821000000002', text: expect.stringMatching(/\d{6}/), authorization: 'Bearer key' },
  ]);
  gateway.status = 502;
  expect((await askCode()).body.error.code).toBe('unavailable');
});

test('a method is offered only where it is configured', async () => {
  const offered = async () => (await server.call('GET /v1/auth/methods')).body;
  expect(await offered()).toEqual({ email: true, phone: true, kakao: true });
  await server.stop();
  server = await startTestServer({ sms: undefined });
  expect(await offered()).toEqual({ email: true, phone: false, kakao: false });
  expect([(await askCode()).status, (await signIn('ours')).status]).toEqual([400, 400]);
});
