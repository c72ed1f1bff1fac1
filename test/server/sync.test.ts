import { localDateOf, SYNC_LIMITS, tablesOf } from '@hansojeol/study';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { History } from '../../dev/history';
import { startTestServer } from '../support/server';

const today = () => localDateOf(Date.now(), 'Asia/Seoul');

let server, song;
beforeAll(async () => {
  server = await startTestServer();
  song = await server.publish();
});
afterAll(() => server.stop());

const sync = async ({ token }, events = [], cursor = 0) =>
  (await server.call('POST /v1/sync', { token, json: { cursor, events } })).body;

test('the server folds events into the rows that the phone computed', async () => {
  const session = await server.signIn();
  const history = new History(today()).mark(song, '夢', '涙', '空').review('夢', 'good');
  await sync(session, history.events);
  expect(tablesOf((await sync(session)).rows)).toEqual(history.tables);
  expect((await server.call('GET /v1/me', session)).body.dueCount).toBe(2);
});

test('a repeated batch counts once, and still brings back its rows', async () => {
  const session = await server.signIn();
  const { events, tables } = new History(today()).mark(song, '夢').review('夢', 'good');
  const [first] = await Promise.all([sync(session, events), sync(session, [...events, ...events])]);
  const again = await sync(session, events, first.cursor);
  expect(again.accepted).toEqual(events.map(event => event.id));
  expect(tablesOf(again.rows)).toEqual(tables);
});

test('the later review wins whichever arrives first, and both are counted', async () => {
  const session = await server.signIn();
  const earlier = new History('2027-01-01').mark(song, '夢').review('夢', 'easy');
  const later = new History('2027-01-02').mark(song, '夢').review('夢', 'again');
  await sync(session, later.events);
  const tables = tablesOf((await sync(session, earlier.events)).rows);
  expect(tables.word.get('夢').progress.value).toMatchObject({ lapses: 1, dueDate: '2027-01-03' });
  expect([...tables.day.values()].map(day => day.reviewsDone)).toEqual([1, 1]);
});

test('a malformed event is rejected alone', async () => {
  const { events } = new History(today()).mark(song, '夢', '涙');
  const answer = await sync(await server.signIn(), events.with(1, { ...events[1], lemma: '\0' }));
  expect(answer.accepted).toEqual([events[0].id, events[2].id]);
  expect(answer.rejected).toEqual([{ id: events[1].id, reason: expect.any(String) }]);
});

test('a long history comes in pages', async () => {
  const session = await server.signIn();
  const history = new History(today());
  for (let batch = 0; batch < 3; batch++) {
    const forget = Array.from({ length: 900 }, (_, index) => `${batch} ${index}`);
    history.record({ type: 'searches', remember: [], forget });
  }
  const first = await sync(session, history.events);
  expect(first).toMatchObject({ more: false, rows: { length: 2700 } });
  const page = await sync(session);
  expect(page).toMatchObject({ more: true, rows: { length: SYNC_LIMITS.rows } });
  expect(await sync(session, [], page.cursor)).toMatchObject({
    more: false,
    rows: { length: 700 },
  });
});

test("nobody reads or changes another learner's rows, even with their event ids", async () => {
  const [owner, stranger] = [await server.signIn(), await server.signIn()];
  const { events, tables } = new History(today()).mark(song, '夢');
  await sync(owner, events);
  expect((await sync(stranger)).rows).toEqual([]);
  await sync(stranger, [{ ...events[1], lemma: '嘘' }]);
  expect(tablesOf((await sync(owner)).rows)).toEqual(tables);
  expect((await sync({})).error.code).toBe('unauthenticated');
});

test.each([
  ['broken JSON', '{', 400],
  ['a negative cursor', '{"cursor":-1,"events":[]}', 400],
  ['an event without an id', '{"cursor":0,"events":[{}]}', 400],
  ['deep nesting', `{"events":[],"cursor":${'['.repeat(200_000)}${']'.repeat(200_000)}}`, 400],
  ['too many events', JSON.stringify({ cursor: 0, events: Array(201).fill({ id: 'a' }) }), 400],
  ['too many bytes', ' '.repeat(SYNC_LIMITS.bytes + 1), 413],
])('a request with %s is refused', async (_, body, status) => {
  const { token } = await server.signIn();
  expect((await server.call('POST /v1/sync', { token, body })).status).toBe(status);
});
