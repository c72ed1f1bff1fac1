import type { ReviewGrade, ReviewItem } from '@hansojeol/study';
import { shuffle } from 'es-toolkit/array';
import { useState } from 'react';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { undo } from '../../store/actions/record';
import { checkpoint } from '../../store/actions/songs';
import { gradeWord } from '../../store/actions/words';
import { selectDeck, selectItems } from '../../store/selectors/words';
import type { RootState } from '../../store/store';

export interface Answer {
  item: ReviewItem;
  grade: ReviewGrade;
}

const roundOf = (items: ReviewItem[], isGraded: boolean) => ({
  items,
  isGraded,
  answers: [] as Answer[],
  isOver: false,
});

function firstRound(state: RootState, practise?: string[]) {
  if (!practise) return roundOf(selectDeck(state), true);
  const items = selectItems(state).filter(({ songIds }) =>
    songIds.some(id => practise.includes(id)),
  );
  return roundOf(shuffle(items), false);
}

export type Round = ReturnType<typeof useRound>;

/** One pass through a deck that is fixed when it starts, even across midnight. */
export function useRound(practise?: string[]) {
  const { dispatch, getState } = useAppStore();
  const [round, setRound] = useState(() => firstRound(getState(), practise));
  const { items, isGraded, answers } = round;
  const isHeld = useAppSelector(state => state.study.held?.event.type === 'review');
  const current = items[answers.length];
  const misses = answers.filter(({ grade }) => grade === 'again').map(({ item }) => item);

  function end(given: Answer[]) {
    setRound({ ...round, answers: given, isOver: true });
    if (isGraded) dispatch(checkpoint(given.flatMap(({ item }) => item.songIds)));
  }

  function answer(grade: ReviewGrade) {
    if (!current || (isGraded && !dispatch(gradeWord(current.lemma, grade)))) return;
    const given = [...answers, { item: current, grade }];
    if (given.length === items.length) end(given);
    else setRound({ ...round, answers: given });
  }

  function takeBack() {
    if (isGraded && !dispatch(undo())) return;
    setRound({ ...round, answers: answers.slice(0, -1), isOver: false });
  }

  return {
    ...round,
    current,
    misses,
    answer,
    stop: () => end(answers),
    canUndo: answers.length > 0 && (isHeld || !isGraded),
    undo: takeBack,
    retryMisses: () => setRound(roundOf(shuffle(misses), false)),
  };
}
