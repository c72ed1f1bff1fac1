import { deckOf, dueItems, forecast, reviewItemOf, reviewItems, streakOf } from '@hansojeol/study';
import { createSelector } from '@reduxjs/toolkit';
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

export const selectItems = createSelector([table('word'), table('study')], (word, study) =>
  reviewItems({ word, study }),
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
