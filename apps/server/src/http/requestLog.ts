import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

/** Logs the route's pattern rather than the address, which may hold a query or a share slug. */
export const logRequests = (log: Logger) =>
  createMiddleware(async (c, next) => {
    const start = performance.now();
    await next();
    const ms = Math.round(performance.now() - start);
    log.info({ method: c.req.method, route: routePath(c), status: c.res.status, ms }, 'request');
  });
