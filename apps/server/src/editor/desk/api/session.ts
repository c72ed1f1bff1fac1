import { codeSignInSchema, recipientSchema } from '@hansojeol/study';
import { Hono } from 'hono';
import { deleteCookie, setCookie } from 'hono/cookie';
import type { CookieOptions } from 'hono/utils/cookie';
import { redeemCode, sendCode } from '../../../accounts/codes';
import { identityOf } from '../../../accounts/users';
import { atMostBytes, jsonBody } from '../../../http/body';
import { clientAddress } from '../../../http/clientAddress';
import type { Services } from '../../../services';
import {
  closeDeskSession,
  DESK_SESSION_SECONDS,
  editorWith,
  openDeskSession,
} from '../../access/sessions';
import { SESSION_COOKIE, sessionToken } from './guards';

export function sessionApi(services: Services) {
  const { publicUrl, trustedProxies } = services;
  const cookie: CookieOptions = {
    path: '/desk',
    httpOnly: true,
    sameSite: 'Strict',
    secure: publicUrl.startsWith('https:'),
  };

  return new Hono()
    .use(atMostBytes(4000))
    .get('/', async c => c.json({ editor: await editorWith(services, sessionToken(c)) }))
    .post('/code', jsonBody(recipientSchema), async c => {
      await sendCode(services, identityOf(c.req.valid('json')), clientAddress(c, trustedProxies));
      return c.body(null, 204);
    })
    .post('/', jsonBody(codeSignInSchema), async c => {
      const { code, ...recipient } = c.req.valid('json');
      const identity = identityOf(recipient);
      await redeemCode(services, identity, code, clientAddress(c, trustedProxies));
      const token = await openDeskSession(services, identity.subject);
      setCookie(c, SESSION_COOKIE, token, { ...cookie, maxAge: DESK_SESSION_SECONDS });
      return c.json({ editor: identity.subject });
    })
    .delete('/', async c => {
      await closeDeskSession(services, sessionToken(c));
      deleteCookie(c, SESSION_COOKIE, cookie);
      return c.body(null, 204);
    });
}
