import {
  markAction,
  reviewAction,
  snapshotId,
  type ReviewGrade,
  type ReviewItem,
  type Snapshot,
  type SongDetail,
  type WordPlace,
} from '@hansojeol/study';
import { selectItem } from '../selectors/words';
import { pendingMarkSet } from '../slices/account';
import { holdReleased } from '../slices/study';
import { diskOf, type Thunk } from '../thunk';
import { record } from './record';
import { checkpoint, noteSong } from './songs';

export const markWord =
  (song: SongDetail, place: WordPlace): Thunk<boolean> =>
  (dispatch, getState) =>
    dispatch(noteSong(song)) && dispatch(record(markAction(getState().study.tables, song, place)));

export const unmarkWord = (lemma: string, songIds: string[]) =>
  record({ type: 'unmark', lemma, songIds }, { canUndo: true });

/**
 * Returns whether a guest's mark was completed. The checkpoint comes first: after that one
 * mark the song would stand near 100% and earn gold.
 */
export const enterSong =
  (song: SongDetail): Thunk<boolean> =>
  (dispatch, getState) => {
    const { session, pendingMark } = getState().account;
    if (!session) return false;
    dispatch(checkpoint([song.id]));
    if (pendingMark?.songId !== song.id) return false;
    dispatch(pendingMarkSet(null));
    return dispatch(markWord(song, pendingMark.place));
  };

/** Returns whether the session may go on, as it may past a word that another phone removed. */
export const gradeWord =
  (lemma: string, grade: ReviewGrade): Thunk<boolean> =>
  (dispatch, getState) => {
    const item = selectItem(getState(), lemma);
    if (item) return dispatch(record(reviewAction(item, grade), { canUndo: true }));
    dispatch(holdReleased());
    return true;
  };

export interface Sighting extends Snapshot {
  songId: string;
}

/** The word as each of its songs had it, the source song first. */
export const sightingsOf =
  ({ lemma, songIds, sourceSongId }: ReviewItem): Thunk<Sighting[]> =>
  (_, getState, services) =>
    [...new Set([sourceSongId, ...songIds])].flatMap(songId => {
      const id = snapshotId(songId, lemma);
      const snapshot =
        getState().study.tables.snapshot.get(id) ??
        diskOf(getState(), services).rows.read('snapshot', id);
      return snapshot ? { ...snapshot.value, songId } : [];
    });
