import { randomUUID } from 'node:crypto';
import { uniq } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { grantEditor, revokeEditor } from '../../apps/server/src/editor/access/editors';
import { deskApi } from '../../apps/server/src/editor/desk/api/deskApi';
import { everythingStored } from '../support/database';
import { startTestServer, uniqueEmail } from '../support/server';

const Origin = 'https://hansojeol.test';

let server;
beforeAll(async () => void (server = await startTestServer({ publicUrl: Origin })));
afterAll(() => server.stop());

const call = (route, headers, json) =>
  server.call(route.replace(' ', ' /desk/api'), { headers: { Origin, ...headers }, json });

async function signIn(email) {
  await call('POST /session/code', {}, { email });
  const answer = await call('POST /session', {}, { email, code: server.codeFor(email) });
  const cookie = answer.headers.get('Set-Cookie');
  return { ...answer, email, cookie, Cookie: cookie?.split(';')[0] };
}

async function editor() {
  const email = uniqueEmail();
  await grantEditor(server.db, ` ${email.toUpperCase()} `);
  return signIn(email);
}

test('an editor signs in with a mailed code, and gets a cookie that scripts and other sites cannot use', async () => {
  const { cookie, Cookie, email } = await editor();
  expect(cookie).toMatch(/Path=\/desk; HttpOnly; Secure; SameSite=Strict/);
  expect((await call('GET /session', { Cookie })).body).toEqual({ editor: email });
  expect(await everythingStored(server.db)).not.toContain(Cookie.split('=')[1]);
});

test('a right code is not enough without the role, nor the role with a wrong code', async () => {
  expect(await signIn(uniqueEmail())).toMatchObject({ status: 403, cookie: null });
  const { email } = await editor();
  const usedUp = await call('POST /session', {}, { email, code: server.codeFor(email) });
  expect(usedUp.status).toBe(401);
});

test("no call answers a guest or a learner's token, even an editor's own", async () => {
  const { email, Cookie } = await editor();
  const { token } = await server.signIn(email);
  const routes = deskApi(server.services)
    .routes.filter(({ method, path }) => method !== 'ALL' && !path.startsWith('/session'))
    .map(({ method, path }) => `${method} ${path.replace(':id', randomUUID())}`);
  expect(routes.length).toBeGreaterThan(20);
  for (const route of uniq(routes)) {
    for (const headers of [
      {},
      { Authorization: `Bearer ${token}` },
      { Cookie: `desk_session=${token}` },
    ]) {
      expect((await call(route, headers)).status, route).toBe(401);
    }
  }
  expect((await server.call('GET /v1/me', { token: Cookie.split('=')[1] })).status).toBe(401);
});

test.each([
  [{ Origin: 'https://elsewhere.test' }],
  [{ Origin: 'https://blog.hansojeol.test', 'Sec-Fetch-Site': 'same-site' }],
  [{ Origin: 'null' }],
  [{ Origin: '' }],
])('a change sent with %j is refused', async headers => {
  const { Cookie } = await editor();
  const { id } = await server.publish();
  expect((await call(`DELETE /songs/${id}/version`, { Cookie, ...headers })).status).toBe(403);
  expect((await server.call(`GET /v1/songs/${id}`)).body.hasAnalysis).toBe(true);
});

test.each([
  ['signing out', ({ Cookie }) => call('DELETE /session', { Cookie })],
  ['losing the role', ({ email }) => revokeEditor(server.db, email)],
  ['a week', () => (server.clock.aheadMs += 7 * 86_400_000)],
])('%s ends the session', async (_, end) => {
  const session = await editor();
  const drafts = async () => (await call('GET /drafts', { Cookie: session.Cookie })).status;
  expect(await drafts()).toBe(200);
  await end(session);
  expect(await drafts()).toBe(401);
});

test.each(['/desk', '/desk/', '/desk/songs'])(
  '%s allows no inline script and no framing',
  async path => {
    const { status, headers } = await server.call(`GET ${path}`);
    expect(status).toBe(200);
    expect(headers.get('Content-Security-Policy')).toMatch(
      /default-src 'none'.*frame-ancestors 'none'/,
    );
    expect(headers.get('Content-Security-Policy')).not.toContain('unsafe');
  },
);
