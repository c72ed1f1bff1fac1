import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import type { Services } from '../services';
import { resumeSession } from './sessions';
import type { UserRow } from './users';

export const bearerToken = (c: Context) =>
  c.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? '';

/** Refuses guests, and gives the handler its caller as `c.var.user`. */
export const signedIn = (services: Services) =>
  createMiddleware<{ Variables: { user: UserRow } }>(async (c, next) => {
    c.set('user', await resumeSession(services, bearerToken(c)));
    c.header('Cache-Control', 'no-store');
    await next();
  });
