import { CARD_GRADES, cardId, songsAtGrade, SONGS_PER_ARTIST_CARD } from '@hansojeol/study';
import { createSelector } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit/array';
import { table } from './table';

/** Newest first. */
export const selectCards = createSelector([table('card')], cards =>
  [...cards.values()].sort((a, b) => b.earnedAt - a.earnedAt),
);

/** For each artist with a song card, the next artist card and how many songs count. Nearest first. */
export const selectArtistProgress = createSelector(
  [table('card'), table('song'), selectCards],
  (card, song, cards) => {
    const songs = cards.flatMap(({ refId }) => song.get(refId)?.value ?? []);
    return uniqBy(songs, ({ artistId }) => artistId)
      .flatMap(({ artistId, artist }) => {
        const best = CARD_GRADES.findLastIndex(grade =>
          card.has(cardId({ kind: 'artist', refId: artistId, grade })),
        );
        const grade = CARD_GRADES[best + 1];
        if (!grade) return [];
        const { size } = songsAtGrade({ card, song }, artistId, grade);
        return { artistId, artist, grade, songs: Math.min(size, SONGS_PER_ARTIST_CARD) };
      })
      .sort((a, b) => b.songs - a.songs);
  },
);
