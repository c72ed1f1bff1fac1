import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { table } from './table';

export const isOnSetList = (state: RootState, songId: string) =>
  typeof state.study.tables.setlist.get(songId)?.value === 'number';

export const selectSetListOrder = createSelector([table('setlist')], places =>
  [...places.entries()]
    .flatMap(([songId, { value }]) => (value === null ? [] : { songId, position: value }))
    .sort((a, b) => a.position - b.position || (a.songId < b.songId ? -1 : 1)),
);

export const selectSetList = createSelector([selectSetListOrder, table('song')], (order, songs) =>
  order.flatMap(({ songId }) => songs.get(songId)?.value ?? []),
);
