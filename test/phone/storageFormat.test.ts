import { parseEvent } from '@hansojeol/study';
import { beforeEach, expect, test } from 'vitest';
import { readClock } from '../../apps/mobile/src/store/actions/clock';
import { cachedSong } from '../../apps/mobile/src/store/actions/songs';
import { sightingsOf } from '../../apps/mobile/src/store/actions/words';
import {
  selectSettings,
  selectUnsentSignatures,
} from '../../apps/mobile/src/store/selectors/account';
import { selectCards } from '../../apps/mobile/src/store/selectors/cards';
import { selectRecentSearches } from '../../apps/mobile/src/store/selectors/searches';
import { selectSetList } from '../../apps/mobile/src/store/selectors/setList';
import { selectItem, selectStreak } from '../../apps/mobile/src/store/selectors/words';
import { memoryBackend } from '../fakes/backend';
import storageV1 from '../fixtures/phone-storage/v1.json';
import { phoneOn } from './phone';

// The fixture holds a synced row of every kind and a queued event of every type.
// Never edit it: a new format adds its own fixture and a migration from this one.
let phone;
beforeEach(() => {
  phone = phoneOn(memoryBackend(), null, storageV1);
  phone.device.setTime('2027-01-05T21:00+09:00');
  phone.dispatch(readClock());
});

const getReviewItem = lemma => selectItem(phone.state, lemma);

test('the session is restored', () => {
  expect(phone.state.account.session).toMatchObject({
    token: 'test-token',
    user: { email: 'fan@learners.test' },
  });
});

test('a schedule includes both the synced and the queued review', () => {
  expect(getReviewItem('夢')).toMatchObject({
    dueDate: '2027-01-08',
    schedule: { intervalDays: 3, repetitions: 2 },
  });
});

test('a removed word stays removed', () => {
  expect(getReviewItem('窓')).toBeNull();
});

test("a stopped song's word stays suspended", () => {
  expect(getReviewItem('涙').state).toBe('suspended');
});

test('a word keeps its reading, meaning and source line', () => {
  expect(phone.dispatch(sightingsOf(getReviewItem('約束')))).toMatchObject([
    { reading: 'やくそく', meaningKo: '약속', line: { text: '夢の約束' } },
  ]);
});

test('the streak is restored', () => {
  expect(phone.select(selectStreak).current).toBe(2);
});

test('the cards are restored', () => {
  expect(phone.select(selectCards).map(card => card.grade)).toEqual(['silver', 'bronze']);
});

test('an unsent signature stays queued', () => {
  expect(phone.select(selectUnsentSignatures)).toHaveLength(1);
});

test('the settings are restored', () => {
  expect(phone.select(selectSettings)).toMatchObject({ dailyGoal: 35, theme: 'dark' });
});

test('the recent searches keep their order', () => {
  expect(phone.select(selectRecentSearches)).toEqual(['涙', '아사노에키']);
});

test('the set list keeps its order', () => {
  expect(phone.select(selectSetList).map(song => song.title)).toEqual(['朝の駅', '涙の記憶']);
});

test('the timing offsets are restored', () => {
  const offsets = phone.state.study.tables.offset;
  expect(phone.select(selectSetList).map(song => offsets.get(song.id).value)).toEqual([500, -1000]);
});

test('cached lyrics are readable', () => {
  const [song] = phone.select(selectSetList);
  const { lines } = phone.dispatch(cachedSong(song.id));
  expect(lines.map(line => line.text)).toEqual(['朝の駅と窓', '夢の約束']);
});

test("every type of queued event passes the server's validation", () => {
  const parsedTypes = phone.state.study.outbox.map(({ event }) => parseEvent(event).type);
  expect(new Set(parsedTypes).size).toBe(10);
});
