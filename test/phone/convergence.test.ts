import { applyEvent, putRow, REVIEW_GRADES, tablesOf } from '@hansojeol/study';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Unreachable } from '../../apps/mobile/src/api/backend';
import { undo } from '../../apps/mobile/src/store/actions/record';
import { rememberSearch } from '../../apps/mobile/src/store/actions/searches';
import { addToSetList } from '../../apps/mobile/src/store/actions/setList';
import { changeSetting } from '../../apps/mobile/src/store/actions/settings';
import { checkpoint, setStudyStatus } from '../../apps/mobile/src/store/actions/songs';
import { syncNow } from '../../apps/mobile/src/store/actions/sync';
import { unmarkWord } from '../../apps/mobile/src/store/actions/words';
import { sync } from '../../apps/server/src/study/sync';
import { reviewLog } from '../support/database';
import { startTestServer } from '../support/server';
import { phoneOn, plain } from './phone';

const DAY = 86_400_000;
const PHONES = 3;

let server, songs;
beforeAll(async () => {
  server = await startTestServer();
  songs = [await server.publish(), await server.publish(), await server.publish()];
});
afterAll(() => server.stop());

const overWire = value => JSON.parse(JSON.stringify(value));

function unreliablePhone(session) {
  const link = {
    loses: null,
    async sync(_, request) {
      if (link.loses === 'request') throw new Unreachable();
      const response = await sync(server.services, session.user.id, overWire(request));
      if (link.loses === 'response') throw new Unreachable();
      return overWire(response);
    },
  };
  return Object.assign(phoneOn(link, session), { link });
}

async function syncLosing(phone, loses) {
  phone.link.loses = loses;
  await phone.dispatch(syncNow());
  phone.link.loses = null;
}

const STEPS = {
  mark: (phone, { song, lemma }) => phone.mark(song, lemma),
  review: (phone, { lemma, n }) => phone.grade(lemma, REVIEW_GRADES[n % 4]),
  unmark: (phone, { song, lemma }) => phone.dispatch(unmarkWord(lemma, [song.id])),
  stop: (phone, { song, n }) =>
    phone.dispatch(setStudyStatus(song.id, n % 2 ? 'stopped' : 'active')),
  checkpoint: (phone, { song }) => phone.dispatch(checkpoint([song.id])),
  setting: (phone, { n }) => phone.dispatch(changeSetting('dailyGoal', n + 1)),
  search: (phone, { lemma }) => phone.dispatch(rememberSearch(lemma)),
  setList: (phone, { song }) => phone.dispatch(addToSetList(song)),
  wrongClock: (phone, { n }) => (phone.device.aheadMs = [0, 1, 365, -365][n % 4] * DAY),
  undo(phone, { done }) {
    const { held } = phone.state.study;
    if (phone.dispatch(undo())) done.delete(held.event.id);
  },
  sync: phone => syncLosing(phone, null),
  loseRequest: phone => syncLosing(phone, 'request'),
  loseResponse: phone => syncLosing(phone, 'response'),
  reviewDuringSync(phone, { lemma }) {
    const syncing = phone.dispatch(syncNow());
    phone.grade(lemma);
    return syncing;
  },
  restart: phone => phone.restart(),
  async crashWhileSaving(phone, { n }) {
    phone.device.writesLeft = n;
    await phone.dispatch(syncNow());
    phone.restart();
  },
};

const step = fc.record({
  name: fc.constantFrom(
    ...Object.keys(STEPS),
    'mark',
    'mark',
    'review',
    'review',
    'review',
    'crashWhileSaving',
  ),
  phone: fc.nat(PHONES - 1),
  song: fc.nat(2),
  lemma: fc.constantFrom('夢', '涙'),
  n: fc.nat(14),
});

const reviewsIn = ({ day }) =>
  [...day.values()].reduce((sum, { reviewsDone }) => sum + reviewsDone, 0);

async function converges(steps) {
  const session = await server.signIn();
  const phones = Array.from({ length: PHONES }, () => unreliablePhone(session));
  const done = new Map();
  const noteEvents = phone =>
    phone.state.study.outbox.forEach(({ event }) => done.set(event.id, event));
  const reviewIds = () =>
    [...done.values()].filter(({ type }) => type === 'review').map(({ id }) => id);
  phones.forEach(noteEvents);

  for (const { name, phone: index, song, ...rest } of steps) {
    await STEPS[name](phones[index], { ...rest, song: songs[song], done });
    noteEvents(phones[index]);
    expect(reviewsIn(phones[index].state.study.tables)).toBeLessThanOrEqual(reviewIds().length);
  }
  for (const phone of [...phones, ...phones]) await phone.sync();

  const logged = await reviewLog(server.db, session.user.id);
  expect(logged.map(({ id }) => id).sort()).toEqual(reviewIds().sort());

  const expected = tablesOf([]);
  for (const event of done.values())
    applyEvent(expected, event).forEach(row => putRow(expected, row));
  const onServer = plain(
    tablesOf((await sync(server.services, session.user.id, { cursor: 0, events: [] })).rows),
  );
  expect({ ...onServer, share: {} }).toEqual(plain(expected));

  for (const phone of phones) {
    const shown = () => ({ ...plain(phone.state.study.tables), snapshot: {} });
    expect(shown()).toEqual({ ...onServer, snapshot: {} });
    phone.restart();
    expect(shown()).toEqual({ ...onServer, snapshot: {} });
    expect(phone.state.study.outbox.size).toBe(0);
  }
}

test(
  'phones converge through losses, crashes and wrong clocks, with no review lost or doubled',
  () =>
    fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), converges), {
      seed: 2027,
      numRuns: 80,
    }),
  180_000,
);
