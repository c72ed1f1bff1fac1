import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { SYNC_LIMITS } from '@hansojeol/study';
import { chunk, cloneDeep, noop } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { History } from '../../dev/history';
import { startTestServer } from '../support/server';

const NESTING_DEPTH = 1800;
const PLACEHOLDER = 'placeholder';

// JSON source text, because some of these values have no JavaScript equivalent that serialises.
const JSON_VALUES = {
  NUL: '"a\\u0000"',
  'a lone surrogate': '"\\ud83d"',
  'a prototype key': '"__proto__"',
  'an overflowing number': '1e999',
  null: 'null',
  'an object without toString': '{"toString":1,"constructor":1,"__proto__":null}',
  'deep nesting': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
};

const URL_VALUES = {
  NUL: 'a%00',
  'a lone surrogate': '%ED%A0%BD',
  'a truncated escape': '%E3%8',
  'SQL wildcards': "%25_%5C'",
  '3,000 characters': 'a'.repeat(3000),
};

const URL_TEMPLATES = [
  'GET /v1/songs?q={}',
  'GET /v1/songs/{}',
  'GET /v1/artwork/{}',
  'GET /v1/karaoke?from={}&to=2027-01-01',
  'GET /v1/karaoke?from=2027-01-01&to=2027-01-01&chain={}',
  'GET /v1/karaoke?from=2027-01-01&to=2027-01-01&after={}',
  'PUT /v1/song-requests/{}',
  'DELETE /v1/song-requests/{}',
  'PUT /v1/cards/{}/signature',
  'GET /c/{}',
  'GET /c/{}/card.jpg',
  'GET /c/{}/signature.png?v={}',
  'GET /fonts/{}',
];

let server, song;
beforeAll(async () => {
  server = await startTestServer();
  song = await server.publish();
});
afterAll(() => server.stop());

const getValidBodies = () => [
  ['POST /v1/auth/code', { email: 'fan@learners.test' }],
  ['POST /v1/auth/code', { phone: '010-0000-0001' }],
  ['POST /v1/auth/session', { email: 'fan@learners.test', code: '123456' }],
  ['POST /v1/auth/kakao', { accessToken: 'token' }],
  ['POST /v1/songs/revisions', { ids: [song.id] }],
  ['POST /v1/word-reports', { songId: song.id, lemma: '夢', fault: 'meaning' }],
  [`PUT /v1/cards/song.${song.id}.gold/signature`, { png: 'AAAA' }],
  ['POST /v1/sync', { cursor: 0, events: [] }],
];

const getEventOfEachType = () =>
  new History('2027-01-04')
    .mark(song, '夢')
    .review('夢', 'good')
    .record({ type: 'unmark', lemma: '夢', songIds: [song.id] })
    .record({ type: 'study', songId: song.id, status: 'stopped' })
    .record({ type: 'award', kind: 'song', refId: song.id, grade: 'gold' })
    .record({ type: 'setting', name: 'timezone', value: 'Asia/Seoul' })
    .record({ type: 'searches', remember: ['朝'], forget: ['夜'] })
    .record({ type: 'setlist', songId: song.id, position: 1 })
    .record({ type: 'offset', songId: song.id, offsetMs: 100 }).events;

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

const replaceField = (value, path, json) =>
  JSON.stringify(set(cloneDeep(value), path, PLACEHOLDER)).replace(`"${PLACEHOLDER}"`, json);

describe.each(Object.entries(JSON_VALUES))('%s', (_, json) => {
  test('in any field of a request body is refused', async () => {
    const { token } = await server.signIn();
    for (const [route, validBody] of getValidBodies()) {
      for (const path of listPaths(validBody)) {
        const body = replaceField(validBody, path, json);
        const { status } = await server.call(route, { token, body });
        expect(status, `${route} ${path}`).toBeOneOf([400, 404]);
      }
    }
  });

  test('in any field of an event does not fail the batch', async () => {
    const { token } = await server.signIn();
    const events = getEventOfEachType().flatMap(event =>
      listPaths(event)
        .filter(([key]) => key !== 'id')
        .map(path => replaceField({ ...event, id: randomUUID() }, path, json)),
    );
    for (const batch of chunk(events, SYNC_LIMITS.events)) {
      const body = `{"cursor":0,"events":[${batch}]}`;
      const response = await server.call('POST /v1/sync', { token, body });
      expect(response.status).toBe(200);
      expect([...response.body.accepted, ...response.body.rejected]).toHaveLength(batch.length);
    }
    expect((await server.call('GET /v1/me', { token })).status).toBe(200);
  });
});

test.each(Object.entries(URL_VALUES))('%s in a URL is never a server error', async (_, value) => {
  const { token } = await server.signIn();
  for (const template of URL_TEMPLATES) {
    const { status } = await server.call(template.replaceAll('{}', value), { token });
    expect(status, template).toBeLessThan(500);
  }
});

test('an oversized body without Content-Length gets 413', async () => {
  const response = await fetch(`${server.url}/v1/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: new Blob([' '.repeat(5000)]).stream(),
    duplex: 'half',
  });
  expect(response.status).toBe(413);
});

test('a client that disconnects during its upload is logged as 400', async () => {
  const upload = request(`${server.url}/delete-account`, {
    method: 'POST',
    headers: { 'Content-Length': 100, Expect: '100-continue' },
  }).on('error', noop);
  await once(upload, 'continue');
  upload.destroy();
  await expect
    .poll(() => JSON.parse(server.logLines.at(-1)), { timeout: 10_000 })
    .toMatchObject({ route: '/delete-account', status: 400 });
});
