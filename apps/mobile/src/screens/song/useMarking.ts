import { isMarkedIn, type SongDetail, type WordPlace } from '@hansojeol/study';
import { useCallback } from 'react';
import { withUndo } from '../../components/notify';
import { useSignInGate } from '../../hooks/useSignInGate';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { markWord, unmarkWord } from '../../store/actions/words';
import { pendingMarkSet } from '../../store/slices/account';
import type { RootState } from '../../store/store';

export const isMarkedHere = (state: RootState, songId: string, lemma: string) =>
  isMarkedIn(state.study.tables.word.get(lemma), songId);

export const useIsMarked = (songId: string, lemma: string) =>
  useAppSelector(state => isMarkedHere(state, songId, lemma));

/** `toggle` keeps its identity, so that lyric lines need not render again. */
export function useMarking(song: SongDetail) {
  const { dispatch, getState } = useAppStore();
  const { pass, prompt } = useSignInGate(
    '모르는 단어를 담아 두면 잊을 때쯤 복습으로 다시 보여 드려요.',
  );

  const toggle = useCallback(
    (place: WordPlace) => {
      const { lemma } = place.token;
      if (!pass(() => dispatch(pendingMarkSet({ songId: song.id, place })))) return;
      if (isMarkedHere(getState(), song.id, lemma)) {
        dispatch(withUndo(unmarkWord(lemma, [song.id]), '이 노래의 단어장에서 뺐어요.'));
      } else {
        dispatch(markWord(song, place));
      }
    },
    [dispatch, getState, pass, song],
  );

  return { toggle, prompt };
}
