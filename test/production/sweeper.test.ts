import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { sweep } from '../../apps/server/src/database/sweeper';
import { grantEditor } from '../../apps/server/src/editor/access/editors';
import { openDeskSession } from '../../apps/server/src/editor/access/sessions';
import { dumpTables } from '../support/database';
import { startTestServer } from '../support/server';

const DAY = 86_400_000;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(() => void (server.clock.aheadMs = 0));

async function tablesLeftAfter(days) {
  server.clock.aheadMs = days * DAY;
  await Promise.all([sweep(server.services), sweep(server.services)]);
  const dump = await dumpTables(server.db);
  return ['sign_in_codes', 'rate_limits', 'desk_sessions', 'sessions'].filter(name => dump[name]);
}

test('each kind of row goes once it has expired, and no sooner', async () => {
  const { email } = (await server.signIn()).user;
  await server.call('POST /v1/auth/code', { json: { email } });
  await grantEditor(server.db, email);
  await openDeskSession(server.services, email);
  await server.db.execute(
    sql`insert into rate_limits select generate_series(1, 2200), 1, ${Date.now() + DAY}`,
  );

  expect(await tablesLeftAfter(0)).toHaveLength(4);
  expect(await tablesLeftAfter(0.5)).toEqual(['rate_limits', 'desk_sessions', 'sessions']);
  expect(await tablesLeftAfter(2)).toEqual(['desk_sessions', 'sessions']);
  expect(await tablesLeftAfter(89)).toEqual(['sessions']);
  expect(await tablesLeftAfter(91)).toEqual([]);
});

test('a phone left in a drawer hears of the deletion for two years', async () => {
  const session = await server.signIn();
  await server.call('DELETE /v1/me', session);
  await tablesLeftAfter(729);
  expect((await server.call('GET /v1/me', session)).body.error.code).toBe('account_deleted');
  expect(await tablesLeftAfter(731)).toEqual([]);
});
