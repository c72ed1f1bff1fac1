import { SYNC_LIMITS, syncRequestSchema } from '@hansojeol/study';
import { Hono } from 'hono';
import { signedIn } from '../accounts/signedIn';
import { atMostBytes, jsonBody } from '../http/body';
import { compressedJson } from '../http/encodings';
import { limitPerProcess, type RateLimit } from '../limits/rateLimit';
import type { Services } from '../services';
import { sync } from './sync';

const SYNCS: RateLimit = { name: 'syncs', times: 600, perMinutes: 1 };

export function studyRoutes(services: Services) {
  const countSync = limitPerProcess(SYNCS);

  return new Hono().post(
    '/v1/sync',
    signedIn(services),
    atMostBytes(SYNC_LIMITS.bytes),
    jsonBody(syncRequestSchema),
    async c => {
      await countSync(c.var.user.id);
      return compressedJson(c, await sync(services, c.var.user.id, c.req.valid('json')));
    },
  );
}
