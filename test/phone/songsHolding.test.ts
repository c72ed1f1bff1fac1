import { expect, test } from 'vitest';
import { fetchSong } from '../../apps/mobile/src/store/actions/songs';
import { songsHolding } from '../../apps/mobile/src/store/selectors/wordbooks';
import { memoryBackend, sessionFor } from '../fakes/backend';
import { phoneOn } from './phone';

async function findSongTitles(lemma) {
  const backend = memoryBackend();
  const phone = phoneOn(backend, sessionFor());
  phone.mark(await phone.dispatch(fetchSong(backend.analysed.id)), '夢');
  return songsHolding(phone.state, lemma).map(song => song.title);
}

test('a studied song is found by an unmarked lemma', async () => {
  expect(await findSongTitles('約束')).toEqual(['朝の駅']);
});

test('a substring of a lemma finds no song', async () => {
  expect(await findSongTitles('約')).toEqual([]);
});
