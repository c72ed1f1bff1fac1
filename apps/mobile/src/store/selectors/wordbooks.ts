import { isMarkedIn, type ReviewItem, type SongFacts } from '@hansojeol/study';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { table } from './table';
import { selectItems } from './words';

export interface Wordbook {
  song: SongFacts;
  items: ReviewItem[];
  isStopped: boolean;
}

function bySong(items: ReviewItem[]) {
  const groups = new Map<string, ReviewItem[]>();
  for (const item of items) {
    for (const songId of item.songIds) {
      if (!groups.get(songId)?.push(item)) groups.set(songId, [item]);
    }
  }
  return groups;
}

/** Most recently studied first, and stopped ones last. */
export const selectWordbooks = createSelector(
  [table('study'), table('song'), selectItems],
  (studies, songs, items): Wordbook[] => {
    const itemsBySong = bySong(items);
    return [...studies.values()]
      .sort((a, b) => b.status.at - a.status.at)
      .flatMap(({ songId, status }) => {
        const song = songs.get(songId)?.value;
        const isStopped = status.value === 'stopped';
        return song ? { song, items: itemsBySong.get(songId) ?? [], isStopped } : [];
      })
      .sort((a, b) => Number(a.isStopped) - Number(b.isStopped));
  },
);

const joinLemmas = weakMapMemoize((song: SongFacts) => song.lemmas.join());

/** The substring search rules out most songs several times faster than the array search. */
const hasLemma = (song: SongFacts, lemma: string) =>
  joinLemmas(song).includes(lemma) && song.lemmas.includes(lemma);

/** The learner's songs whose lyrics hold the word, marked there or not. */
export function songsHolding({ study: { tables } }: RootState, lemma: string): SongFacts[] {
  const word = tables.word.get(lemma);
  return [...tables.study.keys()]
    .flatMap(songId => tables.song.get(songId)?.value ?? [])
    .filter(song => hasLemma(song, lemma) || isMarkedIn(word, song.id));
}
