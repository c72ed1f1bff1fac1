import { beforeEach, expect, test } from 'vitest';
import { fetchSong, setStudyStatus } from '../../apps/mobile/src/store/actions/songs';
import { selectItems } from '../../apps/mobile/src/store/selectors/words';
import { memoryBackend, sessionFor } from '../fakes/backend';
import { phoneOn } from './phone';

let phone;
let song;

const findItem = lemma => phone.select(selectItems).find(item => item.lemma === lemma);

beforeEach(async () => {
  const backend = memoryBackend();
  phone = phoneOn(backend, sessionFor());
  song = await phone.dispatch(fetchSong(backend.analysed.id));
  phone.mark(song, '夢');
});

test("marking a word keeps the other items' identity", () => {
  const cachedItem = findItem('夢');
  phone.mark(song, '涙');
  expect(findItem('夢')).toBe(cachedItem);
});

test('a grade replaces the cached item', () => {
  expect(findItem('夢').schedule.intervalDays).toBe(0);
  phone.grade('夢');
  expect(findItem('夢').schedule.intervalDays).toBe(1);
});

test('stopping a song suspends its cached items', () => {
  expect(findItem('夢').state).toBe('learning');
  phone.dispatch(setStudyStatus(song.id, 'stopped'));
  expect(findItem('夢').state).toBe('suspended');
});

test('restarting a song restores its cached items', () => {
  phone.dispatch(setStudyStatus(song.id, 'stopped'));
  expect(findItem('夢').state).toBe('suspended');
  phone.dispatch(setStudyStatus(song.id, 'active'));
  expect(findItem('夢').state).toBe('learning');
});
