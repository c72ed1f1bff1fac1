import {
  codeSignInSchema,
  kakaoSignInSchema,
  recipientSchema,
  Refusal,
  type Account,
  type SignInMethod,
} from '@hansojeol/study';
import { Hono } from 'hono';
import { atMostBytes, jsonBody } from '../http/body';
import { clientAddress } from '../http/clientAddress';
import { spend, type RateLimit } from '../limits/rateLimit';
import type { Services } from '../services';
import { studySummary } from '../study/summary';
import { redeemCode, sendCode } from './codes';
import { deleteAccount } from './deletion';
import { closeSession, openSession } from './sessions';
import { bearerToken, signedIn } from './signedIn';
import { identityOf, presentUser } from './users';

const KAKAO_TRIES: RateLimit = { name: 'kakao-tries', times: 300, perMinutes: 60 };

export function accountRoutes(services: Services) {
  const { sms, kakao, trustedProxies } = services;
  const offered: Record<SignInMethod, boolean> = { email: true, phone: !!sms, kakao: !!kakao };

  return new Hono()
    .post('/v1/auth/*', atMostBytes(4000))
    .get('/v1/auth/methods', c => c.json(offered))
    .post('/v1/auth/code', jsonBody(recipientSchema), async c => {
      await sendCode(services, identityOf(c.req.valid('json')), clientAddress(c, trustedProxies));
      return c.json({ sent: true });
    })
    .post('/v1/auth/session', jsonBody(codeSignInSchema), async c => {
      const { code, ...recipient } = c.req.valid('json');
      const identity = identityOf(recipient);
      await redeemCode(services, identity, code, clientAddress(c, trustedProxies));
      return c.json(await openSession(services, identity));
    })
    .post('/v1/auth/kakao', jsonBody(kakaoSignInSchema), async c => {
      if (!kakao) throw new Refusal('invalid', '카카오 계정으로는 로그인할 수 없어요.');
      await spend(services, KAKAO_TRIES, clientAddress(c, trustedProxies));
      const { id, email } = await kakao.identify(c.req.valid('json').accessToken);
      return c.json(await openSession(services, { method: 'kakao', subject: id, email }));
    })
    .delete('/v1/auth/session', async c => {
      await closeSession(services, bearerToken(c));
      return c.body(null, 204);
    })
    .get('/v1/me', signedIn(services), async c => {
      const summary = await studySummary(services, c.var.user.id);
      return c.json({ ...presentUser(c.var.user), ...summary, pushToken: null } satisfies Account);
    })
    .delete('/v1/me', signedIn(services), async c => {
      await deleteAccount(services, c.var.user);
      return c.body(null, 204);
    });
}
