import { SYNC_LIMITS, syncRequestSchema } from '@hansojeol/study';
import { Hono } from 'hono';
import { signedIn } from '../accounts/signedIn';
import { atMostBytes, jsonBody } from '../http/body';
import { spend, type RateLimit } from '../limits/rateLimit';
import type { Services } from '../services';
import { sync } from './sync';

const SYNCS: RateLimit = { name: 'syncs', times: 600, perMinutes: 1 };

export const studyRoutes = (services: Services) =>
  new Hono().post(
    '/v1/sync',
    signedIn(services),
    atMostBytes(SYNC_LIMITS.bytes),
    jsonBody(syncRequestSchema),
    async c => {
      await spend(services, SYNCS, c.var.user.id);
      return c.json(await sync(services, c.var.user.id, c.req.valid('json')));
    },
  );
