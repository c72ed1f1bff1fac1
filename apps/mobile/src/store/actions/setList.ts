import type { Song } from '@hansojeol/study';
import { selectSetListOrder } from '../selectors/setList';
import type { Thunk } from '../thunk';
import { record } from './record';
import { noteSong } from './songs';

// Each song keeps its own position, so that two phones' changes to the list both survive.
const place = (songId: string, position: number) => record({ type: 'setlist', songId, position });

export const addToSetList =
  (song: Song): Thunk<boolean> =>
  (dispatch, getState) => {
    const last = selectSetListOrder(getState()).at(-1);
    return dispatch(noteSong(song)) && dispatch(place(song.id, (last?.position ?? 0) + 1));
  };

export const removeFromSetList = (songId: string) =>
  record({ type: 'setlist', songId, position: null }, { canUndo: true });

export const moveInSetList =
  (songId: string, steps: number): Thunk =>
  (dispatch, getState) => {
    const order = [...selectSetListOrder(getState())];
    const from = order.findIndex(entry => entry.songId === songId);
    if (from < 0) return;
    order.splice(Math.max(0, from + steps), 0, ...order.splice(from, 1));
    order.forEach((entry, index) => {
      if (entry.position !== index + 1) dispatch(place(entry.songId, index + 1));
    });
  };
