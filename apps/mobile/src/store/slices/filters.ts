import type { CardKind, Chain, Jlpt } from '@hansojeol/study';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Choices that outlive a screen but not the app. Null means that none is made. */
export interface Filters {
  level: Jlpt | null;
  isQuickMarking: boolean;
  translationOverride: boolean | null;
  wordOrder: 'level' | 'due';
  cardKind: CardKind | null;
  chain: Chain | null;
  releaseSpan: 'day' | 'month';
}

const initialState: Filters = {
  level: null,
  isQuickMarking: false,
  translationOverride: null,
  wordOrder: 'due',
  cardKind: null,
  chain: null,
  releaseSpan: 'day',
};

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    filtersChanged: (state, { payload }: PayloadAction<Partial<Filters>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { filtersChanged } = filtersSlice.actions;
