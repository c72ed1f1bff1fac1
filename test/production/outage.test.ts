import { afterAll, beforeAll, expect, test } from 'vitest';
import { connect } from '../../apps/server/src/database/connect';
import { scratchDatabase } from '../../dev/databases';
import { startTestServer, uniqueEmail } from '../support/server';
import { openRelay } from './relay';

const CONNECTIONS = 4;

let scratch, relay, db, server, session;
beforeAll(async () => {
  scratch = await scratchDatabase();
  relay = await openRelay(scratch.url);
  db = await connect(relay.url, { connections: CONNECTIONS, patienceMs: 3000 });
  server = await startTestServer({ db });
  session = await server.signIn();
});
afterAll(async () => {
  await Promise.all([server.stop(), db.$client.end()]);
  relay.close();
  await scratch.drop();
});

const sync = () => server.call('POST /v1/sync', { ...session, json: { cursor: 0, events: [] } });

const callEverything = () =>
  Promise.all([
    server.call('GET /health'),
    server.call('GET /v1/songs?q=a'),
    server.call('POST /v1/auth/code', { json: { email: uniqueEmail() } }),
    sync(),
  ]);

const expectAllWell = async () =>
  expect((await callEverything()).map(({ status }) => status)).toEqual([200, 200, 200, 200]);

test.each(['cut', 'silent'])('a database that is %s means 503 until it is back', async state => {
  await expectAllWell();
  relay.state = state;
  for (const { status, headers, body } of await callEverything()) {
    expect([status, headers.get('Retry-After'), body.error.code]).toEqual([
      503,
      '5',
      'unavailable',
    ]);
  }
  relay.state = 'up';
  await expectAllWell();
});

test('transactions that fail at BEGIN do not use up the pool', async () => {
  relay.state = 'cut at BEGIN';
  for (let tries = 0; tries < CONNECTIONS; tries++) expect((await sync()).status).toBe(503);
  relay.state = 'up';
  await expectAllWell();
});
