import { createSelector } from '@reduxjs/toolkit';
import { table } from './table';

/** Newest first. */
export const selectRecentSearches = createSelector([table('search')], searches =>
  [...searches.entries()]
    .filter(([, { value }]) => value)
    .sort(([, a], [, b]) => b.at - a.at)
    .map(([query]) => query),
);
