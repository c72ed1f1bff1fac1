import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { limitPerProcess } from '../../apps/server/src/limits/rateLimit';
import { startTestServer, uniqueEmail } from '../support/server';

let servers;
beforeAll(async () => {
  servers = await Promise.all([0, 1, 2].map(trustedProxies => startTestServer({ trustedProxies })));
});
afterAll(() => Promise.all(servers.map(server => server.stop())));

const guess = (server, forwardedFor) =>
  server.call('POST /v1/auth/session', {
    json: { email: uniqueEmail(), code: '000000' },
    headers: { 'X-Forwarded-For': forwardedFor },
  });

async function useUpGuesses(server, forwardedFor) {
  await server.db.execute(sql`delete from rate_limits`);
  await guess(server, forwardedFor);
  await server.db.execute(sql`update rate_limits set points = 300`);
}

test.each([
  [0, '192.0.2.1', '192.0.2.2', 429],
  [1, '192.0.2.1', '192.0.2.2', 401],
  [1, '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  [1, '192.0.2.1:5000', '192.0.2.1:5001', 429],
  [1, '192.0.2.1', '::ffff:192.0.2.1', 429],
  [1, '::ffff:192.0.2.1', '::ffff:192.0.2.2', 401],
  [1, '2001:db8:0:1::1', '[2001:0DB8:0:1:a:b:c:d]:443', 429],
  [1, '2001:db8:0:1::1', '2001:db8:0:2::1', 401],
  [2, '192.0.2.1, 198.51.100.1', '192.0.2.2, 198.51.100.1', 401],
  [2, '192.0.2.1, 198.51.100.1', 'anything, 192.0.2.1, 198.51.100.2', 429],
])('behind %i proxies, once %j is limited, %j gets %i', async (proxies, first, second, status) => {
  await useUpGuesses(servers[proxies], first);
  expect((await guess(servers[proxies], second)).status).toBe(status);
});

test('a refusal says how long to wait', async () => {
  await useUpGuesses(servers[0], '');
  const { headers, body } = await guess(servers[0], '');
  expect(Math.ceil(headers.get('Retry-After') / 60)).toBe(60);
  expect(body.error.message).toContain('60분');
});

test('a limit within one process counts each learner apart', async () => {
  const count = limitPerProcess({ name: 'once', times: 1, perMinutes: 1 });
  await Promise.all([count('first'), count('second')]);
  await expect(count('first')).rejects.toMatchObject({ code: 'rate_limited' });
});
