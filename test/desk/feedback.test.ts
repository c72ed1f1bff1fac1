import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { saveSong } from '../../apps/server/src/catalog/saveSong';
import { everythingStored } from '../support/database';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const greyedSong = title => saveSong(server.db, { title, artist: 'テスト楽団' });
const request = (songId, { token }) => server.call(`PUT /v1/song-requests/${songId}`, { token });
const requested = async ({ token }) =>
  (await server.call('GET /v1/song-requests', { token })).body.songs;
const report = (json, { token }) => server.call('POST /v1/word-reports', { token, json });

test('a request is kept once, turns ready when the song is published, and can be dismissed', async () => {
  const [learner, other] = [await server.signIn(), await server.signIn()];
  const id = await greyedSong('待ち人');
  for (let times = 0; times < 2; times++) expect((await request(id, learner)).status).toBe(204);
  expect(await requested(learner)).toMatchObject([{ id, hasAnalysis: false }]);
  expect(await requested(other)).toEqual([]);

  await server.publish({ title: '待ち人' });
  await server.call(`DELETE /v1/song-requests/${id}`, other);
  expect(await requested(learner)).toMatchObject([{ id, hasAnalysis: true }]);
  expect((await server.call(`DELETE /v1/song-requests/${id}`, learner)).status).toBe(204);
  expect(await requested(learner)).toEqual([]);
});

test('guests, unknown songs and words that the song lacks are refused', async () => {
  const learner = await server.signIn();
  const { id: songId } = await server.publish();
  const answers = await Promise.all([
    request(songId, {}),
    report({ songId, lemma: '夢', fault: 'meaning' }, {}),
    request(randomUUID(), learner),
    request('not-an-id', learner),
    report({ songId, lemma: '<b>広告</b>', fault: 'meaning' }, learner),
    report({ songId, lemma: '夢', fault: 'ugly' }, learner),
  ]);
  expect(answers.map(answer => answer.status)).toEqual([401, 401, 404, 400, 404, 400]);
});

test.each([
  ['requests', 50, (songId, learner) => request(songId, learner)],
  ['reports', 100, (songId, learner) => report({ songId, lemma: '夢', fault: 'level' }, learner)],
])('%s stop after %i a day', async (_, limit, send) => {
  const learner = await server.signIn();
  const { id } = await server.publish();
  const answers = await Promise.all(Array.from({ length: limit + 1 }, () => send(id, learner)));
  expect(answers.map(({ status }) => status).filter(status => status !== 204)).toEqual([429]);
});

test('deleting an account removes its requests and reports', async () => {
  const learner = await server.signIn();
  const { id: songId } = await server.publish();
  await request(await greyedSong('置き手紙'), learner);
  expect((await report({ songId, lemma: '夢', fault: 'reading' }, learner)).status).toBe(204);
  await server.call('DELETE /v1/me', learner);
  expect(await everythingStored(server.db)).not.toContain(learner.user.id);
});
