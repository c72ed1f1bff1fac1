import { beforeEach, expect, test } from 'vitest';
import { readClock } from '../../apps/mobile/src/store/actions/clock';
import { dropDownloads } from '../../apps/mobile/src/store/actions/learner';
import { retryRejected, undo } from '../../apps/mobile/src/store/actions/record';
import { addToSetList } from '../../apps/mobile/src/store/actions/setList';
import { cachedSong, checkpoint, fetchSong } from '../../apps/mobile/src/store/actions/songs';
import { MOST_CACHED_SONGS } from '../../apps/mobile/src/store/disk/songDisk';
import { selectDueItems, selectItems } from '../../apps/mobile/src/store/selectors/words';
import { memoryBackend, sessionFor } from '../fakes/backend';
import { songDetail } from '../support/songs';
import { phoneOn } from './phone';

let backend, phone, song, storage;
beforeEach(async () => {
  backend = memoryBackend();
  const session = sessionFor();
  phone = phoneOn(backend, session);
  storage = name => phone.device.storage.open(`${name}.v1.${session.user.id}`);
  song = await phone.dispatch(fetchSong(backend.analysed.id));
  phone.mark(song, '夢', '涙');
  await phone.sync();
  phone.grade('夢');
});

const reviewed = () =>
  backend.events.filter(({ type }) => type === 'review').map(({ lemma }) => lemma);

test.each([
  ['timeout', 'unreachable'],
  [500, 'failed'],
])('after a %s the review is still queued, even across a restart', async (failure, status) => {
  backend.failure = failure;
  await phone.sync();
  expect(phone.state.status.sync).toBe(status);
  expect(phone.dispatch(undo())).toBe(false);
  phone.restart();
  backend.failure = null;
  await phone.sync();
  expect(reviewed()).toEqual(['夢']);
});

test('a full phone refuses the grade aloud, still opens, and loses nothing', async () => {
  phone.device.isFull = true;
  expect(phone.grade('涙')).toBe(false);
  expect(phone.state.status.failedSaves).toBe(1);
  await phone.sync();
  phone.restart();
  expect(phone.select(selectDueItems)).toMatchObject([{ lemma: '涙' }]);

  phone.device.isFull = false;
  phone.grade('涙');
  await phone.sync();
  expect([reviewed(), phone.state.study.outbox.size]).toEqual([['夢', '涙'], 0]);
});

test('a damaged row is fetched again from the start', async () => {
  storage('rows').set('word/涙', '{"lemma":');
  phone.restart();
  expect(storage('rows').getString('cursor')).toBeUndefined();
  await phone.sync();
  expect([phone.select(selectItems).length, reviewed()]).toEqual([2, ['夢']]);
});

test('a damaged cached song counts as not cached', () => {
  phone.device.storage.open('content.v1').set(`lyrics/${song.id}`, '{"lines":7}');
  expect(phone.dispatch(cachedSong(song.id))).toBeUndefined();
});

test('a damaged outbox entry is set aside and blocks nothing behind it', async () => {
  storage('queue').set('out/0', '{"type":"rev');
  phone.restart();
  await phone.sync();
  expect(reviewed()).toEqual(['夢']);
  expect(phone.state.study.rejected).toMatchObject([{ text: '{"type":"rev' }]);
});

test('an event that the server rejects is kept, and can be sent again', async () => {
  const { sync } = backend;
  backend.sync = async (token, { events }) => ({
    ...(await sync(token, { events: [] })),
    rejected: events.map(({ id }) => ({ id, reason: '모르는 기록이에요.' })),
  });
  await phone.sync();
  phone.restart();
  expect([phone.state.study.outbox.size, phone.state.study.rejected.length]).toEqual([0, 1]);

  backend.sync = sync;
  phone.dispatch(retryRejected());
  await phone.sync();
  expect([reviewed(), phone.state.study.rejected]).toEqual([['夢'], []]);
});

test('a clock a year ahead is noticed, and its reviews come back once it is right', async () => {
  phone.device.aheadMs = 365 * 86_400_000;
  phone.grade('涙');
  await phone.sync();
  expect(phone.state.status.today.clockAgrees).toBe(false);

  phone.device.aheadMs = 0;
  phone.dispatch(readClock());
  await phone.sync();
  expect(phone.select(selectDueItems)).toMatchObject([{ lemma: '涙' }]);
  phone.grade('涙');
  expect(phone.select(selectDueItems)).toEqual([]);
});

test('dropping every download keeps the outbox', async () => {
  phone.dispatch(dropDownloads());
  await phone.sync();
  expect([phone.select(selectItems).length, reviewed()]).toEqual([2, ['夢']]);
});

test('no card is awarded before the first sync has downloaded the marked words', () => {
  const secondPhone = phoneOn(backend, phone.state.account.session);
  secondPhone.mark(song, '空');
  secondPhone.dispatch(checkpoint([song.id]));
  expect(secondPhone.state.study.tables.card.size).toBe(0);
});

test("the lyric cache drops its oldest songs, but never the set list's", async () => {
  phone.dispatch(addToSetList(song));
  const others = Array.from({ length: MOST_CACHED_SONGS + 1 }, () => songDetail());
  backend.songs.push(...others);
  for (const { id } of others) {
    phone.device.aheadMs += 1000;
    await phone.dispatch(fetchSong(id));
  }
  const isCached = ({ id }) => phone.dispatch(cachedSong(id)) !== undefined;
  expect([song, others[0], others[1]].map(isCached)).toEqual([true, false, true]);
});
