import {
  cardsAtCheckpoint,
  cardsForGrade,
  factsOf,
  MAX_TIMING_OFFSET_MS,
  type CardIdentity,
  type Song,
  type SongDetail,
  type SongStudy,
} from '@hansojeol/study';
import { clamp } from 'es-toolkit/math';
import { songDisk } from '../disk/songDisk';
import { isOnSetList } from '../selectors/setList';
import { diskOf, type Thunk } from '../thunk';
import { record } from './record';

/** Makes sure that the learner's rows describe the song as it is now. */
export const noteSong =
  (song: Song | SongDetail): Thunk<boolean> =>
  (dispatch, getState) => {
    const known = getState().study.tables.song.get(song.id)?.value;
    const lines = 'lines' in song ? song.lines : [];
    // A song seen only in a list is noted as outdated, so that its words follow with its lyrics.
    const revision = 'lines' in song ? song.revision : 0;
    if (known && known.revision >= revision) return true;
    const facts = factsOf({ ...song, lines, revision });
    // Comprehension outlives a take-down.
    const lemmas = known && lines.length === 0 ? known.lemmas : facts.lemmas;
    return dispatch(record({ type: 'song', song: { ...facts, lemmas } }));
  };

export const cachedSong =
  (id: string): Thunk<SongDetail | undefined> =>
  (_dispatch, _getState, services) =>
    songDisk(services).read(id);

export const fetchSong =
  (id: string, signal?: AbortSignal): Thunk<Promise<SongDetail>> =>
  async (dispatch, getState, services) => {
    const song = await services.backend.song(id, signal);
    songDisk(services).save(song, other => isOnSetList(getState(), other));
    if (getState().study.tables.song.has(id)) dispatch(noteSong(song));
    return song;
  };

export const setStudyStatus = (songId: string, status: SongStudy['status']['value']) =>
  record({ type: 'study', songId, status });

export const setTimingOffset = (songId: string, ms: number) =>
  record({
    type: 'offset',
    songId,
    offsetMs: clamp(ms, -MAX_TIMING_OFFSET_MS, MAX_TIMING_OFFSET_MS),
  });

const award =
  (cards: CardIdentity[]): Thunk =>
  dispatch => {
    for (const card of cards) dispatch(record({ type: 'award', ...card }));
  };

/** Awards what these songs have earned. Opening a song and ending a review call it. */
export const checkpoint =
  (songIds: Iterable<string>): Thunk =>
  (dispatch, getState, services) => {
    // Words still on their way would count as understood, and a card is never taken back.
    if (diskOf(getState(), services).rows.position().more) return;
    for (const songId of new Set(songIds)) {
      dispatch(award(cardsAtCheckpoint(getState().study.tables, songId)));
    }
  };

export const knowEveryWord =
  (song: SongDetail): Thunk =>
  (dispatch, getState) => {
    if (dispatch(noteSong(song)) && dispatch(setStudyStatus(song.id, 'active'))) {
      dispatch(award(cardsForGrade(getState().study.tables, song.id, 'gold')));
    }
  };
