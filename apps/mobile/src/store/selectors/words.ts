import {
  deckOf,
  dueItems,
  forecast,
  reviewItemOf,
  streakOf,
  type Tables,
  type Word,
} from '@hansojeol/study';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit/array';
import { is } from 'immutable';
import { REMINDER_DAYS } from '../../device/localReminders';
import type { RootState } from '../store';
import { selectSettings } from './account';
import { table } from './table';

const selectToday = (state: RootState) => state.status.today;
export const selectDate = (state: RootState) => state.status.today.date;
export const selectTodaysStudy = (state: RootState) =>
  state.study.tables.day.get(selectDate(state));

export function selectItem({ study: { tables } }: RootState, lemma: string) {
  const word = tables.word.get(lemma);
  return word ? reviewItemOf(tables, word) : null;
}

/** Keeps its identity until a song is stopped or restarted. No other study affects an item. */
const selectStoppedStudies = createSelector(
  [table('study')],
  studies => studies.filter(({ status }) => status.value === 'stopped'),
  { memoizeOptions: { resultEqualityCheck: is } },
);

const getCachedItem = weakMapMemoize((study: Tables['study'], word: Word) =>
  reviewItemOf({ study }, word),
);

/** A mark or a grade derives one item again, and the others keep their identity. */
export const selectItems = createSelector([table('word'), selectStoppedStudies], (words, study) =>
  compact(
    words
      .valueSeq()
      .map(word => getCachedItem(study, word))
      .toArray(),
  ),
);

export const selectDueItems = createSelector([selectItems, selectToday], dueItems);

const selectNewWordAllowance = (state: RootState) =>
  selectSettings(state).dailyGoal - (selectTodaysStudy(state)?.firstReviews ?? 0);

export const selectDeck = createSelector([selectDueItems, selectNewWordAllowance], deckOf);

/** New words that are due but past today's goal. */
export const selectWaitingCount = (state: RootState) =>
  selectDueItems(state).length - selectDeck(state).length;

export const selectForecast = createSelector([selectItems, selectToday], (items, today) =>
  forecast(items, today, REMINDER_DAYS),
);

export const selectStreak = createSelector([table('day'), selectDate], (day, date) =>
  streakOf({ day }, date),
);
