import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { posix } from 'node:path';
import { imagePath } from '@hansojeol/design/card';
import { sql } from 'drizzle-orm';
import { after, chunk, range, without } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { withDatabase } from '../../apps/server/src/database/connect';
import { grantEditor } from '../../apps/server/src/editor/access/editors';
import { packagePath } from '../../apps/server/src/packagePath';
import { buildServer, runScript, startBuiltServer } from '../../dev/builtServer';
import { scratchDatabase } from '../../dev/databases';
import { codeIn, openInbox } from '../../dev/inbox';
import lockfile from '../../package-lock.json';
import { startCardServer } from '../cards/support';
import { reviewLog } from '../support/database';
import { expectedTables, Phone } from './phones';

// Every test of the built programs is in this file, because a build replaces dist/.

const mails = [];
let local, inbox, settings;
beforeAll(async () => {
  [local, inbox] = await Promise.all([
    startCardServer(),
    openInbox(mail => mails.push(mail)),
    buildServer(),
  ]);
  settings = {
    DATABASE_URL: local.databaseUrl,
    SMTP_URL: inbox.url,
    DATABASE_CONNECTIONS: '5',
    PGAPPNAME: 'built-server',
  };
});
afterAll(() => Promise.all([local.stop(), inbox.close()]));

async function start() {
  const server = await startBuiltServer(settings);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

const CLEAN_EXIT = { exitCode: 0, stderr: '' };
const oneSentence = words => ({
  exitCode: 1,
  stderr: expect.stringMatching(new RegExp(`^.*${words}.*\\.\\n$`)),
});

test('the build imports only production dependencies', () => {
  const code = readdirSync(packagePath('dist'))
    .filter(name => name.endsWith('.js'))
    .map(name => readFileSync(packagePath('dist', name), 'utf8'))
    .join('');
  const lockKeys = code
    .match(/(?<=")\.\.\/[^"]*node_modules\/(@[^/]+\/)?[^/]+/g)
    .map(path => posix.join('apps/server/dist', path));
  expect(lockKeys).toContain('node_modules/hono');
  expect(lockKeys.filter(key => lockfile.packages[key].dev)).toEqual([]);
});

describe('starting', () => {
  test.each([
    ['missing settings', () => ({ SMTP_URL: '', AUTH_SECRET: '' }), 'SMTP_URL.*AUTH_SECRET'],
    [
      'a missing database',
      () => ({ DATABASE_URL: local.databaseUrl.replace('_scratch_', '_absent_') }),
      'DATABASE_URL',
    ],
    ['a port in use', () => ({ PORT: new URL(local.url).port }), 'EADDRINUSE'],
  ])('with %s ends in one sentence', async (_, fault, words) => {
    expect(await runScript('start', { ...settings, ...fault() }).ended).toEqual(oneSentence(words));
  });

  test('needs a migrated database, and several runs may migrate it at once', async () => {
    const { db, url, drop } = await scratchDatabase();
    onTestFinished(drop);
    const applied = async () =>
      (await db.execute(sql`select hash from drizzle.__drizzle_migrations`)).rows;
    const migrations = await applied();
    await db.execute(sql`drop schema public, drizzle cascade; create schema public`);
    const empty = { ...settings, DATABASE_URL: url };

    expect(await runScript('start', empty).ended).toEqual(oneSentence('npm run migrate'));
    const command = withDatabase(url, db => grantEditor(db, 'editor@hansojeol.test'));
    await expect(command).rejects.toThrow('npm run migrate');

    const runs = await Promise.all(range(3).map(() => runScript('migrate', empty).ended));
    expect(runs.map(run => run.exitCode)).toEqual([0, 0, 0]);
    expect(await applied()).toEqual(migrations);
  });
});

test('a server that is asked to stop first answers the request under way', async () => {
  const server = await start();
  const lines = [];
  server.log.on('line', line => lines.push(JSON.parse(line)));
  const asking = request(`${server.url}/v1/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(asking, 'continue');

  const ended = server.stop();
  await once(server.log, 'line');
  const [response] = await once(asking.end('{"email":"late@learners.test"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(codeIn(mails.at(-1))).toHaveLength(6);
  expect(await ended).toEqual(CLEAN_EXIT);
  expect(lines.map(({ msg }) => msg)).toEqual(['stopping', 'request', 'stopped']);
});

test('the built server renders a card image in its worker', async () => {
  const server = await start();
  const song = await local.publish();
  const { share } = await local.earn(await local.signIn(), { refId: song.id });
  const response = await fetch(server.url + imagePath(share, 'preview.png'));
  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width: 1200 });
  expect(await server.stop()).toEqual(CLEAN_EXIT);
});

test('no review is lost or doubled while servers are killed and connections cut', async () => {
  const servers = await Promise.all([start(), start()]);
  const song = await local.publish();
  const sessions = await Promise.all(range(100).map(() => local.signIn()));
  // A learner's two phones start on different servers, and so race for the same rows.
  const phones = sessions.flatMap(session => [0, 1].map(turn => new Phone(session, song, turn)));

  async function killServer() {
    await servers[0].stop('SIGKILL');
    servers[0] = await start();
  }
  async function cutConnections() {
    const { rowCount } = await local.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${settings.PGAPPNAME}`);
    expect(rowCount).toBeGreaterThan(0);
  }
  for (const fault of [cutConnections, killServer, cutConnections, killServer]) {
    for (const phone of phones) phone.review(25);
    let onConfirmed;
    const inFullFlow = new Promise(resolve => (onConfirmed = after(50, resolve)));
    await Promise.all([
      inFullFlow.then(fault),
      ...phones.map(phone => phone.sync(servers, onConfirmed)),
    ]);
  }
  await Promise.all(phones.map(phone => phone.sync(servers)));

  const failures = phones.flatMap(phone => phone.failures);
  expect(failures).toContain('no answer');
  expect(without(failures, 'no answer', 'unavailable')).toEqual([]);
  const idsOf = events => events.map(({ id }) => id).sort();
  let stored = 0;
  for (const pair of chunk(phones, 2)) {
    const log = await reviewLog(local.db, pair[0].session.user.id);
    const events = pair.flatMap(phone => phone.history.events);
    expect(idsOf(log)).toEqual(idsOf(events.filter(({ type }) => type === 'review')));
    const expected = expectedTables(pair);
    expect(pair.map(phone => phone.tables)).toEqual([expected, expected]);
    stored += log.length;
  }
  expect(stored).toBe(20_000);
  // A pool that had leaked a connection could not close.
  expect(await Promise.all(servers.map(server => server.stop()))).toEqual([CLEAN_EXIT, CLEAN_EXIT]);
}, 180_000);
